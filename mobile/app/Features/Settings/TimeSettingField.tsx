import { TimeField } from '@Components/Fields/TimeField';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import type { UserSettingsProps } from '@Types/userSettings';
import type { ReactElement } from 'react';

type TimeSettingFieldProps = UserSettingsProps & { name: 'workStart' | 'workEnd' | 'planTime' };

export function TimeSettingField({
  name,
  settings,
  onChange,
}: TimeSettingFieldProps): ReactElement {
  return (
    <TimeField
      label={SETTINGS_TEXT[name]}
      value={settings[name]}
      clockFormat={settings.clockFormat}
      onChange={(wallTime) => wallTime && onChange({ [name]: wallTime })}
    />
  );
}
