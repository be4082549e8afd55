import { EmptyState } from '@Components/EmptyState';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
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
import { DateHeader } from './Components/DateHeader';
import { DayOverview } from './Components/DayOverview';
import { OfferConflictPrompt } from './Components/OfferConflictPrompt';
import { SessionPrompt } from './Components/SessionPrompt';
import { ThemeSwitch } from './Components/ThemeSwitch';
import { TimeZonePrompt } from './Components/TimeZonePrompt';
import { useOpenTasks } from './hooks/useOpenTasks';
import { styles } from './styles';

function TaskSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function HomeScreen(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const bottomInset = useBottomInset(true);
  const { syncCalendars, isSyncing } = useSync();
  const { tasks, missedBlocksByTaskId } = useOpenTasks();
  const [isQuickAddVisible, setIsQuickAddVisible] = useState(false);
  const openQuickAdd = (): void => setIsQuickAddVisible(true);

  return (
    <Screen
      isTab
      scroll={false}
      title={HOME_TEXT.title}
      left={
        <IconButton
          icon="cog-outline"
          label={HOME_TEXT.settings}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      right={<ThemeSwitch />}
    >
      <FlatList
        data={tasks}
        renderItem={({ item }) => <TaskRow task={item} block={missedBlocksByTaskId.get(item.id)} />}
        initialNumToRender={6}
        windowSize={5}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
        refreshControl={
          <ThemedRefreshControl refreshing={isSyncing} onRefresh={() => void syncCalendars()} />
        }
        ItemSeparatorComponent={TaskSeparator}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncBanner />
            <CalendarBanners />
            <DateHeader onQuickAdd={openQuickAdd} />
            <TimeZonePrompt />
            <MisplacedBlocksBanner />
            <DayOverview />
            <OfferConflictPrompt />
            <SessionPrompt />
            <Agenda />
            <AwaitingOffers />
            <SectionHeader
              title={HOME_TEXT.tasks.title}
              right={tasks.length > 0 ? HOME_TEXT.tasks.count(tasks.length) : null}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            compact
            pose="sleeping"
            title={HOME_TEXT.tasks.emptyTitle}
            text={HOME_TEXT.tasks.emptyText}
            actionLabel={HOME_TEXT.tasks.add}
            onAction={openQuickAdd}
          />
        }
      />
      <QuickAddSheet visible={isQuickAddVisible} onClose={() => setIsQuickAddVisible(false)} />
    </Screen>
  );
}
