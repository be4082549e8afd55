import { Screen } from '@Components/Screen';
import { SegmentedControl } from '@Components/SegmentedControl';
import { BOARD_TEXT as TEXT } from '@Constants/Text/boards';
import { COMPACT_FONT_SCALE, SPACING } from '@Constants/Theme';
import { type Board, type BoardItem, TASK_STATUSES } from '@daylark/core';
import { SyncBanner } from '@Features/Sync/SyncBanner';
import { type ReactElement, useRef } from 'react';
import { type FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBoardItems } from '../hooks/useBoardItems';
import { useColumnPager } from '../hooks/useColumnPager';
import { useItemMove } from '../hooks/useItemMove';
import { BoardMenu } from './BoardMenu';
import { BoardSummary } from './BoardSummary';
import { ColumnList } from './ColumnList';
import { MoveSheets } from './MoveSheets';
import { QuickAddBar } from './QuickAddBar';

/** In points at a font scale of 1. Below it, the counts would cut off the columns' names. */
const MIN_WIDTH_FOR_COUNTS = 300;

/** One column to a page. Only the pages in view mount their lists. */
export function BoardColumns({ board }: { board: Board }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const showsCounts = width / Math.min(fontScale, COMPACT_FONT_SCALE) >= MIN_WIDTH_FOR_COUNTS;
  const { pagerRef, selectedColumn, adjacentColumn, selectColumn, handleScroll } =
    useColumnPager(width);
  const { columns, taskBlocks, pinTask } = useBoardItems(board.id);
  const move = useItemMove();
  const todoListRef = useRef<FlatList<BoardItem>>(null);

  function revealTask(taskId: string): void {
    pinTask(taskId);
    selectColumn('todo');
    todoListRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      scroll={false}
      title={board.name}
      right={<BoardMenu board={board} />}
      footer={<QuickAddBar boardId={board.id} onAdded={revealTask} />}
    >
      <View style={styles.header}>
        <SyncBanner />
        <BoardSummary
          areaId={board.areaId}
          doneCount={columns.done.length}
          openCount={columns.todo.length + columns.scheduled.length}
        />
        <SegmentedControl
          label={TEXT.columns}
          options={TASK_STATUSES.map((value) => ({
            value,
            label: showsCounts
              ? TEXT.columnTab(TEXT.columnNames[value], columns[value].length)
              : TEXT.columnNames[value],
          }))}
          value={selectedColumn}
          onChange={selectColumn}
        />
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {TASK_STATUSES.map((column) => (
          <View key={column} style={[styles.page, { width }]}>
            {(column === selectedColumn || column === adjacentColumn) && (
              <ColumnList
                column={column}
                items={columns[column]}
                taskBlocks={taskBlocks}
                listRef={column === 'todo' ? todoListRef : undefined}
                onMove={move.startMove}
              />
            )}
          </View>
        ))}
      </ScrollView>
      <MoveSheets move={move} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.screen,
  },
  page: { height: '100%' },
});
