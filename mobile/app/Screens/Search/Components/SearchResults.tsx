import { AppText } from '@Components/AppText';
import { EmptyState } from '@Components/EmptyState';
import { SEARCH_TEXT as TEXT } from '@Constants/Text/search';
import { SPACING } from '@Constants/Theme';
import { type BoardItem, getItemRecord, isGoalItem } from '@daylark/core';
import { formatCounts } from '@Features/Life/formatLife';
import { GoalCard } from '@Features/Life/GoalCard';
import { getBoardLabel, useBoardOptions } from '@Features/Life/hooks/useBoardOptions';
import { ItemList } from '@Features/Life/ItemList';
import { TaskRow } from '@Features/Tasks/TaskRow';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSearchResults } from '../hooks/useSearchResults';

export const SearchResults = memo(function SearchResults({
  query,
}: {
  query: string;
}): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const paddingBottom = useBottomInset();
  const boardOptions = useBoardOptions();
  const { items, goalCount, taskCount } = useSearchResults(query);

  function renderItem({ item }: { item: BoardItem }): ReactElement {
    const boardLabel = getBoardLabel(boardOptions, getItemRecord(item).boardId);
    if (isGoalItem(item)) return <GoalCard summary={item} caption={boardLabel} />;
    return <TaskRow task={item} parentName={boardLabel} />;
  }

  const resultCount = (
    <AppText aria-live="polite" variant="label" color="textMuted" style={styles.count}>
      {formatCounts({ goal: goalCount, task: taskCount })}
    </AppText>
  );
  const emptyState = query ? (
    <EmptyState
      pose="sleeping"
      title={TEXT.noMatchTitle}
      text={TEXT.noMatchText}
      actionLabel={TEXT.addAsTask}
      onAction={() => navigation.navigate('TaskEditor', { initialFields: { title: query } })}
    />
  ) : (
    <EmptyState title={TEXT.promptTitle} text={TEXT.promptText} />
  );

  return (
    <ItemList
      data={items}
      renderItem={renderItem}
      paddingBottom={paddingBottom}
      ListHeaderComponent={items.length > 0 ? resultCount : null}
      ListEmptyComponent={emptyState}
    />
  );
});

const styles = StyleSheet.create({ count: { paddingBottom: SPACING.sm } });
