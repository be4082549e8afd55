import { TimeZoneField } from '@Components/Fields/TimeZoneField';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { useNow } from '@Hooks/useNow';
import type { UserSettingsProps } from '@Types/userSettings';
import type { ReactElement } from 'react';

import { ClockFormatControl } from './ClockFormatControl';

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
      <ClockFormatControl settings={settings} onChange={onChange} />
    </>
  );
}
