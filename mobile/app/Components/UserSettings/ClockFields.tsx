import { TimeZoneField } from '@Components/Fields/TimeZoneField';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { CLOCK_FORMATS } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import type { UserSettingsProps } from '@Types/userSettings';
import type { ReactElement } from 'react';

const CLOCK_OPTIONS = CLOCK_FORMATS.map((value) => ({
  value,
  label: SETTINGS_TEXT.clockFormats[value],
}));

export function ClockFields({ settings, onChange }: UserSettingsProps): ReactElement {
  const now = useNow();
  return (
    <>
      <TimeZoneField
        label={SETTINGS_TEXT.timeZone}
        value={settings.timeZone}
        now={now}
        onChange={(timeZone) => onChange({ timeZone })}
      />
      <SegmentedControl
        label={SETTINGS_TEXT.clockFormat}
        options={CLOCK_OPTIONS}
        value={settings.clockFormat}
        onChange={(clockFormat) => onChange({ clockFormat })}
      />
    </>
  );
}
