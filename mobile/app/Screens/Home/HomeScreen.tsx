import { EmptyState } from '@Components/EmptyState';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { ThemedRefreshControl } from '@Components/ThemedRefreshControl';
import { HOME_TEXT } from '@Constants/Text/home';
import { CalendarBanners } from '@Features/Calendars/CalendarBanners';
import { MisplacedBlocksBanner } from '@Features/Planning/MisplacedBlocksBanner';
import { SyncBanner } from '@Features/Sync/SyncBanner';
import { QuickAddSheet } from '@Features/Tasks/QuickAddSheet';
import { TaskRow } from '@Features/Tasks/TaskRow';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useSync } from '@Hooks/useSync';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Agenda } from './Components/Agenda';
import { AwaitingOffers } from './Components/AwaitingOffers';
import { DayOverview } from './Components/DayOverview';
import { DueSoonHeader } from './Components/DueSoonHeader';
import { OfferConflictPrompt } from './Components/OfferConflictPrompt';
import { SessionPrompt } from './Components/SessionPrompt';
import { TimeZonePrompt } from './Components/TimeZonePrompt';
import { useDateTitle } from './hooks/useDateTitle';
import { useDueSoon } from './hooks/useDueSoon';
import { styles } from './styles';

/** Rows are added in pages, since a list mounts every row while its header fills the window. */
const PAGE_SIZE = 10;

export function HomeScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const bottomInset = useBottomInset(true);
  const { syncCalendars, isSyncing } = useSync();
  const title = useDateTitle();
  const { rows, risks } = useDueSoon();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [isQuickAddVisible, setIsQuickAddVisible] = useState(false);
  const openQuickAdd = (): void => setIsQuickAddVisible(true);

  return (
    <Screen
      isTab
      scroll={false}
      title={title}
      left={
        <IconButton
          icon="cog-outline"
          label={HOME_TEXT.settings}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      right={<IconButton icon="plus" label={HOME_TEXT.quickAdd} onPress={openQuickAdd} />}
    >
      <FlatList
        data={rows.slice(0, rowCount)}
        keyExtractor={({ task }) => task.id}
        renderItem={({ item }) => <TaskRow {...item} parentName={null} />}
        initialNumToRender={6}
        windowSize={5}
        onEndReached={() => setRowCount(Math.min(rowCount, rows.length) + PAGE_SIZE)}
        onEndReachedThreshold={1}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        refreshControl={
          <ThemedRefreshControl refreshing={isSyncing} onRefresh={() => void syncCalendars()} />
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncBanner />
            <CalendarBanners />
            <TimeZonePrompt />
            <MisplacedBlocksBanner />
            <DayOverview />
            <OfferConflictPrompt />
            <SessionPrompt />
            <Agenda />
            <AwaitingOffers />
            <DueSoonHeader risks={risks} />
          </View>
        }
        ListEmptyComponent={
          risks.length > 0 ? null : (
            <EmptyState
              compact
              pose="sleeping"
              title={HOME_TEXT.tasks.emptyTitle}
              text={HOME_TEXT.tasks.emptyText}
              actionLabel={HOME_TEXT.tasks.add}
              onAction={openQuickAdd}
            />
          )
        }
      />
      <QuickAddSheet visible={isQuickAddVisible} onClose={() => setIsQuickAddVisible(false)} />
    </Screen>
  );
}
