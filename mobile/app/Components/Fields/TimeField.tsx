import { type ClockFormat, formatWallTime, type WallTime } from '@daylark/core';
import type { ReactElement } from 'react';

import { PickerField, type PickerFieldBaseProps } from './PickerField';
import { TimeSheet } from './TimeSheet';
import type { ClearableProps } from './types';

type TimeFieldProps = PickerFieldBaseProps &
  ClearableProps<WallTime> & { clockFormat: ClockFormat };

export function TimeField({
  value,
  clockFormat,
  clearable,
  onChange,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  return (
    <PickerField
      {...fieldProps}
      icon="clock-outline"
      text={value && formatWallTime(value, clockFormat)}
      onClear={clearable ? () => onChange(null) : undefined}
      renderSheet={(visibility) => (
        <TimeSheet
          {...visibility}
          title={fieldProps.label}
          value={value}
          clockFormat={clockFormat}
          onSelect={onChange}
        />
      )}
    />
  );
}
