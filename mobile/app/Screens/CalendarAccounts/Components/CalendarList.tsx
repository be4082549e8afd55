import { AppText } from '@Components/AppText';
import { CALENDAR_ACCOUNTS_TEXT as TEXT } from '@Constants/Text/calendarAccounts';
import type { CalendarAccount } from '@daylark/core';
import { listAccountCalendars } from '@Features/Calendars/listAccountCalendars';
import { useRecordTable } from '@Hooks/useRecordTable';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from '../styles';
import { CalendarRow } from './CalendarRow';

export function CalendarList({ account }: { account: CalendarAccount | null }): ReactElement {
  const styles = useStyles();
  const calendars = listAccountCalendars(useRecordTable('calendar'), account);
  if (calendars.length === 0) {
    return (
      <AppText variant="label" color="textMuted">
        {TEXT.calendar.none}
      </AppText>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.columnLabels}>
        <AppText variant="caption" color="textMuted">
          {TEXT.columns.visible}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {TEXT.columns.busy}
        </AppText>
      </View>
      {calendars.map((calendar) => (
        <CalendarRow key={calendar.id} calendar={calendar} />
      ))}
    </View>
  );
}
