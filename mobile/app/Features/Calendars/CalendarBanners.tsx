import { Banner } from '@Components/Banner';
import { CALENDAR_ACCOUNTS_TEXT } from '@Constants/Text/calendarAccounts';
import { SPACING } from '@Constants/Theme';
import { type CalendarEvent, filterRecords, type RecordSet } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { formatAge } from '@Utils/formatAge';
import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useCalendarAccounts } from './hooks/useCalendarAccounts';
import { ReconnectBanner } from './ReconnectBanner';
import { getSyncAgeMs, MAX_SYNC_AGE_MS } from './syncAge';
import { WriteProblemBanner } from './WriteProblemBanner';

const TEXT = CALENDAR_ACCOUNTS_TEXT.inactivePhone;

function listWriteProblems(events: RecordSet['event']): CalendarEvent[] {
  return filterRecords(
    events,
    ({ writeStatus }) => writeStatus === 'failed' || writeStatus === 'overridden',
  ).sort((left, right) => left.start.localeCompare(right.start) || left.id.localeCompare(right.id));
}

/** Renders nothing while every calendar is healthy. Write problems show one at a time. */
export function CalendarBanners({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const events = useRecordTable('event');
  const { reconnectableAccounts, remoteDeviceAccounts } = useCalendarAccounts();
  const [problemEvent, ...laterEvents] = useMemo(() => listWriteProblems(events), [events]);
  const inactiveDevices = remoteDeviceAccounts
    .map((account) => ({ ...account, ageMs: getSyncAgeMs(account, now) }))
    .filter(({ ageMs }) => ageMs > MAX_SYNC_AGE_MS);
  if (reconnectableAccounts.length + inactiveDevices.length === 0 && !problemEvent) return null;

  return (
    <View style={[styles.container, style]}>
      {reconnectableAccounts.map((account) => (
        <ReconnectBanner key={account.id} account={account} />
      ))}
      {inactiveDevices.map(({ id, name, ageMs }) => (
        <Banner
          key={id}
          tone="warning"
          icon="cellphone"
          text={TEXT.formatBanner(name, formatAge(ageMs))}
          actionLabel={TEXT.action}
          onAction={() => navigation.navigate('CalendarAccounts')}
        />
      ))}
      {problemEvent && (
        <WriteProblemBanner event={problemEvent} remainingCount={laterEvents.length} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
