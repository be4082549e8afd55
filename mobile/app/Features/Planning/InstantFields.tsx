import { FieldRow } from '@Components/Editor/FieldRow';
import { DateField } from '@Components/Fields/DateField';
import { TimeField } from '@Components/Fields/TimeField';
import {
  type Instant,
  type LocalDate,
  toEpoch,
  toInstant,
  toLocalDate,
  toWallTime,
  type WallTime,
} from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

type InstantFieldsProps = {
  dateLabel: string;
  timeLabel: string;
  value: Instant;
  minDate?: LocalDate;
  error?: string;
  onChange: (value: Instant) => void;
};

/** A date and a time in the user's zone. */
export function InstantFields(props: InstantFieldsProps): ReactElement {
  const { dateLabel, timeLabel, value, minDate, error, onChange } = props;
  const { timeZone, clockFormat } = useUser();
  const today = useToday();
  const date = toLocalDate(Date.parse(value), timeZone);
  const time = toWallTime(Date.parse(value), timeZone);

  function changeValue(nextDate: LocalDate, nextTime: WallTime): void {
    if (nextDate === date && nextTime === time) return;
    onChange(toInstant(toEpoch(nextDate, nextTime, timeZone)));
  }

  return (
    <FieldRow>
      <DateField
        label={dateLabel}
        value={date}
        today={today}
        minDate={minDate}
        onChange={(nextDate) => changeValue(nextDate ?? date, time)}
      />
      <TimeField
        label={timeLabel}
        value={time}
        clockFormat={clockFormat}
        error={error}
        onChange={(nextTime) => changeValue(date, nextTime ?? time)}
      />
    </FieldRow>
  );
}
