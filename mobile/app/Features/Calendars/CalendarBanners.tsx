import { Banner } from '@Components/Banner';
import { CALENDAR_ACCOUNTS_TEXT } from '@Constants/Text/calendarAccounts';
import { SPACING } from '@Constants/Theme';
import {
  type CalendarEvent,
  listStaleAccounts,
  listUnsettledEvents,
  type RecordSet,
} from '@daylark/core';
import { isOverridden } from '@Features/Events/OverriddenEditBanner';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { formatAge } from '@Utils/formatAge';
import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useCalendarAccounts } from './hooks/useCalendarAccounts';
import { ReconnectBanner } from './ReconnectBanner';
import { WriteProblemBanner } from './WriteProblemBanner';

const TEXT = CALENDAR_ACCOUNTS_TEXT.stale;

function listWriteProblems(events: RecordSet['event']): CalendarEvent[] {
  return listUnsettledEvents(events)
    .filter((event) => event.writeStatus === 'failed' || isOverridden(event))
    .sort(
      (left, right) => left.start.localeCompare(right.start) || left.id.localeCompare(right.id),
    );
}

/** Renders nothing while every calendar is healthy. Write problems show one at a time. */
export function CalendarBanners({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const events = useRecordTable('event');
  const calendarAccount = useRecordTable('calendarAccount');
  const { reconnectableAccounts } = useCalendarAccounts();
  const [problemEvent, ...laterEvents] = useMemo(() => listWriteProblems(events), [events]);
  const staleAccounts = listStaleAccounts({ calendarAccount }, { now }).filter(
    ({ account }) => !reconnectableAccounts.includes(account),
  );
  if (reconnectableAccounts.length + staleAccounts.length === 0 && !problemEvent) return null;

  return (
    <View style={[styles.container, style]}>
      {reconnectableAccounts.map((account) => (
        <ReconnectBanner key={account.id} account={account} />
      ))}
      {staleAccounts.map(({ account, ageMs }) => (
        <Banner
          key={account.id}
          tone="warning"
          icon={account.provider === 'device' ? 'cellphone' : 'calendar-alert'}
          text={TEXT.formatBanner(account, ageMs === null ? null : formatAge(ageMs))}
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
