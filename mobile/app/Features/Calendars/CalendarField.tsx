import { SelectField } from '@Components/Fields/SelectField';
import { EVENT_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import { filterRecords } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import type { ReactElement } from 'react';

type CalendarFieldProps = {
  value: string;
  /** True for a provider's event, which cannot move to another calendar. */
  isFixed: boolean;
  /** Replaces the provider's reason why the calendar is fixed. */
  fixedHint?: string;
  error?: string;
  onChange: (calendarId: string) => void;
};

export function CalendarField({
  isFixed,
  fixedHint = TEXT.fixedCalendar,
  ...fieldProps
}: CalendarFieldProps): ReactElement {
  const calendars = useRecordTable('calendar');
  const isHidden = calendars.get(fieldProps.value)?.visible === false;
  const hints = [isFixed && fixedHint, isHidden && TEXT.hiddenCalendar].filter(Boolean);
  const options = filterRecords(
    calendars,
    ({ id, writable }) => id === fieldProps.value || (writable && !isFixed),
  )
    .sort((first, second) => first.name.localeCompare(second.name))
    .map(({ id, name, color }) => ({ value: id, label: name, color }));

  return (
    <SelectField
      label={TEXT.calendar}
      hint={hints.join(' ') || undefined}
      options={options}
      {...fieldProps}
    />
  );
}
