import { EmptyState } from '@Components/EmptyState';
import { DateSheet } from '@Components/Fields/DateSheet';
import { IconButton } from '@Components/IconButton';
import { HoldOverlay } from '@Components/Offers/HoldOverlay';
import { DayStrip } from '@Components/Schedule/DayStrip';
import { EventDetailsSheet } from '@Components/Schedule/EventDetailsSheet';
import { TimeGrid } from '@Components/Schedule/TimeGrid';
import { Screen } from '@Components/Screen';
import { SyncBanner } from '@Components/Sync/SyncBanner';
import { CALENDAR_TEXT as TEXT } from '@Constants/Text/calendar';
import { formatMonth, toEpoch, toInstant } from '@daylark/core';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useNow } from '@Hooks/useNow';
import { useSync } from '@Hooks/useSync';
import { useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useMemo, useState } from 'react';
import { RefreshControl, View } from 'react-native';

import { DayBar } from './Components/DayBar';
import { FREE_LABEL_WIDTH, FreeTimeOverlay } from './Components/FreeTimeOverlay';
import { useDaySchedule } from './hooks/useDaySchedule';
import { useGridScroll } from './hooks/useGridScroll';
import { useSelectedDate } from './hooks/useSelectedDate';
import { useStyles } from './styles';

export function CalendarScreen(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation<RootNavigation>();
  const bottomInset = useBottomInset(true);
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const { pullChanges, isSyncing } = useSync();
  const [date, selectDate] = useSelectedDate();
  const dates = useMemo(() => [date], [date]);
  const { weekDates, colorsByDate, items, holds, freeTime } = useDaySchedule(date, now);
  const gridScroll = useGridScroll({ date, items, now, user });
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const [openItemId, setOpenItemId] = useState<string | null>(null);

  function createEventAt(time: number): void {
    navigation.navigate('EventEditor', { initialFields: { start: toInstant(time) } });
  }

  function createEvent(): void {
    if (date === today) navigation.navigate('EventEditor');
    else createEventAt(toEpoch(date, user.workStart, user.timeZone));
  }

  return (
    <Screen
      isTab
      scroll={false}
      title={formatMonth(date)}
      left={
        <IconButton
          icon="calendar-month-outline"
          label={TEXT.pickDate}
          onPress={() => setIsDateSheetOpen(true)}
        />
      }
      right={<IconButton icon="plus" label={TEXT.addEvent} onPress={createEvent} />}
    >
      <DayStrip
        dates={weekDates}
        selectedDate={date}
        today={today}
        dotColors={colorsByDate}
        onSelect={selectDate}
        style={styles.weekStrip}
      />
      <DayBar
        date={date}
        today={today}
        itemCount={items.length}
        freeMin={freeTime?.freeMin ?? 0}
        onSelect={selectDate}
      />
      <SyncBanner style={styles.syncBanner} />
      <TimeGrid
        {...gridScroll}
        dates={dates}
        items={items}
        now={now}
        timeFormat={user}
        bottomInset={bottomInset}
        onPressItem={(item) => setOpenItemId(item.id)}
        onLongPressTime={createEventAt}
        renderOverlay={({ day, getFrame }) => (
          <>
            {freeTime && <FreeTimeOverlay intervals={freeTime.freeIntervals} getFrame={getFrame} />}
            {holds.length > 0 && (
              <HoldOverlay day={day} holds={holds} leftInset={FREE_LABEL_WIDTH} />
            )}
          </>
        )}
        refreshControl={
          <RefreshControl
            refreshing={isSyncing}
            onRefresh={() => void pullChanges()}
            tintColor={colors.textMuted}
            colors={[colors.primary]}
          />
        }
      />
      {items.length === 0 && holds.length === 0 && (
        <View style={[styles.emptyState, { bottom: bottomInset }]}>
          <EmptyState compact pose="sleeping" title={TEXT.emptyTitle} text={TEXT.emptyText} />
        </View>
      )}
      <DateSheet
        visible={isDateSheetOpen}
        onClose={() => setIsDateSheetOpen(false)}
        title={TEXT.pickDate}
        value={date}
        today={today}
        onSelect={selectDate}
      />
      <EventDetailsSheet eventId={openItemId} onClose={() => setOpenItemId(null)} />
    </Screen>
  );
}
