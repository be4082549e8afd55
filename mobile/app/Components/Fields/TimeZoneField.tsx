import { formatUtcOffset } from '@daylark/core';
import { getTimeZoneCity } from '@Utils/timeZones';
import type { ReactElement } from 'react';

import { PickerField, type PickerFieldBaseProps } from './PickerField';
import { TimeZoneSheet } from './TimeZoneSheet';

type TimeZoneFieldProps = PickerFieldBaseProps & {
  value: string | null;
  /** The epoch milliseconds at which UTC offsets are shown. */
  now: number;
  onChange: (timeZone: string) => void;
};

export function TimeZoneField({
  value,
  now,
  onChange,
  ...fieldProps
}: TimeZoneFieldProps): ReactElement {
  return (
    <PickerField
      {...fieldProps}
      hasChevron
      icon="earth"
      text={value && `${getTimeZoneCity(value)} (${formatUtcOffset(now, value)})`}
      renderSheet={(visibility) => (
        <TimeZoneSheet
          {...visibility}
          title={fieldProps.label}
          value={value}
          now={now}
          onSelect={(timeZone) => onChange(timeZone)}
        />
      )}
    />
  );
}
