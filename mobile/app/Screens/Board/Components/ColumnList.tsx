import { EmptyState } from '@Components/EmptyState';
import { BOARD_TEXT as TEXT } from '@Constants/Text/boards';
import { type Block, type BoardColumn, type BoardItem, isGoalItem } from '@daylark/core';
import { GoalCard } from '@Features/Life/GoalCard';
import { ItemList } from '@Features/Life/ItemList';
import { TaskRow } from '@Features/Tasks/TaskRow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { memo, type ReactElement, type Ref } from 'react';
import type { FlatList } from 'react-native';

type ColumnListProps = {
  column: BoardColumn;
  items: BoardItem[];
  taskBlocks: ReadonlyMap<string, Block>;
  listRef?: Ref<FlatList<BoardItem>>;
  onMove: (item: BoardItem) => void;
};

export const ColumnList = memo(function ColumnList({
  column,
  items,
  taskBlocks,
  listRef,
  onMove,
}: ColumnListProps): ReactElement {
  const goals = useRecordTable('goal');

  function renderItem({ item }: { item: BoardItem }): ReactElement {
    if (isGoalItem(item)) return <GoalCard summary={item} onMove={onMove} />;
    const goalTitle = (item.goalId && goals.get(item.goalId)?.title) ?? null;
    return (
      <TaskRow task={item} parentName={goalTitle} block={taskBlocks.get(item.id)} onMove={onMove} />
    );
  }

  return (
    <ItemList
      ref={listRef}
      role="group"
      aria-label={TEXT.columnNames[column]}
      data={items}
      renderItem={renderItem}
      ListEmptyComponent={
        <EmptyState
          pose={column === 'todo' ? 'default' : 'sleeping'}
          {...TEXT.emptyColumns[column]}
        />
      }
    />
  );
});
