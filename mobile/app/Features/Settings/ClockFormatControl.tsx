import { SegmentedControl } from '@Components/SegmentedControl';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { CLOCK_FORMATS } from '@daylark/core';
import type { UserSettingsProps } from '@Types/userSettings';
import type { ReactElement } from 'react';

const CLOCK_OPTIONS = CLOCK_FORMATS.map((value) => ({
  value,
  label: SETTINGS_TEXT.clockFormats[value],
}));

export function ClockFormatControl({ settings, onChange }: UserSettingsProps): ReactElement {
  return (
    <SegmentedControl
      label={SETTINGS_TEXT.clockFormat}
      options={CLOCK_OPTIONS}
      value={settings.clockFormat}
      onChange={(clockFormat) => onChange({ clockFormat })}
    />
  );
}
