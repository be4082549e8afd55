import { TimeZoneField } from '@Components/Fields/TimeZoneField';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { useNow } from '@Hooks/useNow';
import { useTimeZoneCity } from '@Hooks/useTimeZoneCity';
import type { UserSettingsProps } from '@Types/userSettings';
import type { ReactElement } from 'react';

import { ClockFormatControl } from './ClockFormatControl';

export function ClockFields({ settings, onChange }: UserSettingsProps): ReactElement {
  const now = useNow();
  const [city, selectCity] = useTimeZoneCity(settings.timeZone);
  return (
    <>
      <TimeZoneField
        label={SETTINGS_TEXT.timeZone}
        value={settings.timeZone}
        city={city}
        now={now}
        onChange={(timeZone, pickedCity) => {
          selectCity({ timeZone, city: pickedCity });
          onChange({ timeZone });
        }}
      />
      <ClockFormatControl settings={settings} onChange={onChange} />
    </>
  );
}
