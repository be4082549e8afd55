import { TimeField } from '@Components/Fields/TimeField';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import type { UserSettingsProps } from '@Types/userSettings';
import type { ReactElement } from 'react';

export function PlanTimeField({ settings, onChange }: UserSettingsProps): ReactElement {
  return (
    <TimeField
      label={SETTINGS_TEXT.planTime}
      value={settings.planTime}
      clockFormat={settings.clockFormat}
      onChange={(planTime) => planTime && onChange({ planTime })}
    />
  );
}
