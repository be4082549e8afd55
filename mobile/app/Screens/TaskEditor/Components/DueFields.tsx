import { CLEARABLE_FIELD_WIDTH, FieldRow } from '@Components/Editor/FieldRow';
import { DateField } from '@Components/Fields/DateField';
import { TimeField } from '@Components/Fields/TimeField';
import { TASK_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import {
  getDueDate,
  isDateOnly,
  type LocalDate,
  type Task,
  toEpoch,
  toInstant,
  toWallTime,
  type WallTime,
} from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

type DueFieldsProps = { value: Task['due']; error?: string; onChange: (due: Task['due']) => void };

export function DueFields({ value, error, onChange }: DueFieldsProps): ReactElement {
  const { timeZone, clockFormat } = useUser();
  const today = useToday();
  const date = value && getDueDate(value, timeZone);
  const time = value && !isDateOnly(value) ? toWallTime(Date.parse(value), timeZone) : null;

  function changeDue(nextDate: LocalDate | null, nextTime: WallTime | null): void {
    onChange(nextDate && nextTime ? toInstant(toEpoch(nextDate, nextTime, timeZone)) : nextDate);
  }

  return (
    <FieldRow minFieldWidth={CLEARABLE_FIELD_WIDTH}>
      <DateField
        clearable
        label={TEXT.dueDate}
        placeholder={TEXT.noDueDate}
        value={date}
        today={today}
        error={error}
        onChange={(nextDate) => changeDue(nextDate, time)}
      />
      <TimeField
        clearable
        label={TEXT.dueTime}
        placeholder={TEXT.anyTime}
        value={time}
        clockFormat={clockFormat}
        onChange={(nextTime) => changeDue(date ?? today, nextTime)}
      />
    </FieldRow>
  );
}
