import { formatRelativeDate, type LocalDate } from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

import { DateSheet } from './DateSheet';
import { PickerField, type PickerFieldBaseProps } from './PickerField';
import type { ClearableProps } from './types';

type DateFieldProps = PickerFieldBaseProps &
  ClearableProps<LocalDate> & { today: LocalDate; minDate?: LocalDate };

export function DateField({
  value,
  today,
  minDate,
  clearable,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const user = useUser();
  return (
    <PickerField
      {...fieldProps}
      icon="calendar-blank-outline"
      text={value && formatRelativeDate(value, today, user)}
      onClear={clearable ? () => onChange(null) : undefined}
      renderSheet={(visibility) => (
        <DateSheet
          {...visibility}
          title={fieldProps.label}
          value={value}
          today={today}
          minDate={minDate}
          onSelect={onChange}
        />
      )}
    />
  );
}
