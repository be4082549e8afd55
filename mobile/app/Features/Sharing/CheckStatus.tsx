import { Button } from '@Components/Button';
import { CALENDAR_ACCOUNTS_TEXT } from '@Constants/Text/calendarAccounts';
import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { useAccountActions } from '@Features/Calendars/hooks/useAccountActions';
import { useCalendarAccounts } from '@Features/Calendars/hooks/useCalendarAccounts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarCheck, CheckWarning } from './hooks/useCalendarCheck';
import { StatusLine } from './StatusLine';

type CheckStatusProps = {
  check: CalendarCheck;
  /** Whether the times on screen are free. Otherwise only warnings show. */
  isFree?: boolean;
};

const TEXT = SLOT_MESSAGE_TEXT.check;

function WarningRow({ warning: { account, text } }: { warning: CheckWarning }): ReactElement {
  const { reconnectableAccounts } = useCalendarAccounts();
  const { reconnectAccount, isRunning } = useAccountActions();
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <StatusLine
          icon={account ? 'calendar-alert' : 'cloud-off-outline'}
          color="warning"
          text={text}
        />
      </View>
      {account && reconnectableAccounts.some(({ id }) => id === account.id) && (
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

/** The state of `useCalendarCheck`: running, passed, or a line for each source that did not answer. */
export function CheckStatus({ check, isFree = true }: CheckStatusProps): ReactElement | null {
  const { isChecking, ageMs, warnings } = check;
  if (warnings.length > 0) {
    return (
      <>
        {warnings.map((warning) => (
          <WarningRow key={warning.account?.id ?? 'server'} warning={warning} />
        ))}
      </>
    );
  }
  if (!isFree) return null;
  if (isChecking || ageMs === null) return <StatusLine icon="sync" text={TEXT.running} />;
  return <StatusLine icon="check-circle" color="success" text={TEXT.formatPassed(ageMs)} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  status: { flex: 1 },
});
