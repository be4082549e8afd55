import { Button } from '@Components/Button';
import { CALENDAR_ACCOUNTS_TEXT } from '@Constants/Text/calendarAccounts';
import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import type { CalendarAccount } from '@daylark/core';
import { useAccountActions } from '@Features/Calendars/hooks/useAccountActions';
import { useCalendarAccounts } from '@Features/Calendars/hooks/useCalendarAccounts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusLine } from './StatusLine';

export function AccountWarning({ account }: { account: CalendarAccount }): ReactElement {
  const { reconnectableAccounts } = useCalendarAccounts();
  const { reconnectAccount, isRunning } = useAccountActions();
  const needsReauth = account.status === 'needsReauth';
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <StatusLine
          icon="calendar-alert"
          color="warning"
          text={SLOT_MESSAGE_TEXT.freshness.formatAccountWarning(account.provider, needsReauth)}
        />
      </View>
      {reconnectableAccounts.includes(account) && (
        <Button
          variant="text"
          size="small"
          label={CALENDAR_ACCOUNTS_TEXT.reconnect.action}
          loading={isRunning}
          onPress={() => reconnectAccount(account)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  status: { flex: 1 },
});
