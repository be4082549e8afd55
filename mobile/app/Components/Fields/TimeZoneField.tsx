import { formatUtcOffset } from '@daylark/core';
import type { ReactElement } from 'react';

import { PickerField, type PickerFieldBaseProps } from './PickerField';
import { TimeZoneSheet } from './TimeZoneSheet';

type TimeZoneFieldProps = PickerFieldBaseProps & {
  value: string;
  /** The city that is shown for `value`. */
  city: string;
  /** The epoch milliseconds at which UTC offsets are shown. */
  now: number;
  onChange: (timeZone: string, city: string) => void;
};

export function TimeZoneField({
  value,
  city,
  now,
  onChange,
  ...fieldProps
}: TimeZoneFieldProps): ReactElement {
  return (
    <PickerField
      {...fieldProps}
      hasChevron
      icon="earth"
      text={`${city} (${formatUtcOffset(now, value)})`}
      renderSheet={(visibility) => (
        <TimeZoneSheet
          {...visibility}
          title={fieldProps.label}
          value={value}
          now={now}
          onSelect={onChange}
        />
      )}
    />
  );
}
