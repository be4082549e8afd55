import { AppText } from '@Components/AppText';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { SPACING } from '@Constants/Theme';
import { formatDuration, getDurationMin, getWorkHours, getWorkPeriod } from '@daylark/core';
import type { UserSettingsProps } from '@Types/userSettings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeSettingField } from './TimeSettingField';

export function WorkHoursFields(props: UserSettingsProps): ReactElement {
  const workHours = getWorkHours(props.settings);
  // UTC has no DST, so any of its days gives the usual duration.
  const durationMin = getDurationMin(getWorkPeriod({ now: 0, timeZone: 'UTC', workHours }));
  const formatSummary =
    workHours.end > workHours.start
      ? SETTINGS_TEXT.workDuration
      : SETTINGS_TEXT.overnightWorkDuration;

  return (
    <>
      <View style={styles.row}>
        <View style={styles.column}>
          <TimeSettingField name="workStart" {...props} />
        </View>
        <View style={styles.column}>
          <TimeSettingField name="workEnd" {...props} />
        </View>
      </View>
      <AppText variant="label" color="success">
        {formatSummary(formatDuration(durationMin))}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});
