import { AppText } from '@Components/AppText';
import { FieldRow } from '@Components/Editor/FieldRow';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { formatDuration, getDurationMin, getUsualHours, getWorkPeriod } from '@daylark/core';
import type { UserSettingsProps } from '@Types/userSettings';
import type { ReactElement } from 'react';

import { TimeSettingField } from './TimeSettingField';

export function WorkHoursFields(props: UserSettingsProps): ReactElement {
  const workHours = getUsualHours(props.settings);
  // UTC has no DST, so any of its days gives the usual duration.
  const durationMin = getDurationMin(getWorkPeriod({ now: 0, timeZone: 'UTC', workHours }));
  const formatSummary =
    workHours.end > workHours.start
      ? SETTINGS_TEXT.workDuration
      : SETTINGS_TEXT.overnightWorkDuration;

  return (
    <>
      <FieldRow>
        <TimeSettingField name="workStart" {...props} />
        <TimeSettingField name="workEnd" {...props} />
      </FieldRow>
      <AppText variant="label" color="success">
        {formatSummary(formatDuration(durationMin))}
      </AppText>
    </>
  );
}
