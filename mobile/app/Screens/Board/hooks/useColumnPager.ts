import { type BoardColumn, TASK_STATUSES } from '@daylark/core';
import { type RefObject, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

type ColumnPager = {
  pagerRef: RefObject<ScrollView | null>;
  selectedColumn: BoardColumn;
  /** The other column that is partly visible during a swipe. */
  adjacentColumn: BoardColumn | undefined;
  selectColumn: (column: BoardColumn) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** The fraction of a page that absorbs sub-pixel rounding of the scroll offset. */
const PAGE_TOLERANCE = 0.01;

export function useColumnPager(pageWidth: number): ColumnPager {
  const pagerRef = useRef<ScrollView>(null);
  const [selectedColumn, setSelectedColumn] = useState<BoardColumn>('todo');
  const [adjacentColumn, setAdjacentColumn] = useState<BoardColumn>();

  return {
    pagerRef,
    selectedColumn,
    adjacentColumn,
    selectColumn: (column) => {
      setSelectedColumn(column);
      pagerRef.current?.scrollTo({ x: TASK_STATUSES.indexOf(column) * pageWidth, animated: false });
    },
    handleScroll: ({ nativeEvent }) => {
      const position = nativeEvent.contentOffset.x / pageWidth;
      const index = Math.round(position);
      const isSwiping = Math.abs(position - index) > PAGE_TOLERANCE;
      setSelectedColumn(TASK_STATUSES[index] ?? selectedColumn);
      setAdjacentColumn(isSwiping ? TASK_STATUSES[index + Math.sign(position - index)] : undefined);
    },
  };
}
