import { formatRelativeDate, type LocalDate } from '@daylark/core';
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
  return (
    <PickerField
      {...fieldProps}
      icon="calendar-blank-outline"
      text={value && formatRelativeDate(value, today)}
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
