import type { Option } from '@Components/OptionSheet';
import { BOARD_TEXT as TEXT } from '@Constants/Text/boards';
import { GOAL_TEXT } from '@Constants/Text/goals';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import {
  type BoardColumn,
  type BoardItem,
  createBoardMoveEdits,
  createColumnMoveEdits,
  createGoalStatusEdits,
  createTaskStatusEdit,
  type Edit,
  getItemColumn,
  getItemRecord,
  isGoalItem,
} from '@daylark/core';
import { useSubmitWithUndo } from '@Features/Life/hooks/useSubmitWithUndo';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { showNotice } from '@Utils/showNotice';
import { useCallback, useState } from 'react';

/** The user picks a destination and then, if it is Scheduled, a time. */
type MoveState = { item: BoardItem; step: 'destination' | 'time' };

export type ItemMove = {
  state: MoveState | null;
  startMove: (item: BoardItem) => void;
  endMove: () => void;
  moveToColumn: (item: BoardItem, column: BoardColumn) => void;
  moveToBoard: (item: BoardItem, board: Option) => void;
  /** Reopens a done task or resumes a paused goal together with `scheduleEdit`. */
  submitSchedule: (item: BoardItem, scheduleEdit: Edit) => boolean;
};

function formatMoveNotice(item: BoardItem, column: 'todo' | 'done'): string {
  if (column === 'done') return isGoalItem(item) ? GOAL_TEXT.statusNotices.done : TASKS_TEXT.done;
  if (getItemColumn(item) === 'scheduled') return TEXT.unscheduled;
  return isGoalItem(item) ? GOAL_TEXT.statusNotices.active : TEXT.moved(TEXT.columnNames.todo);
}

function createActivationEdits(item: BoardItem): Edit[] {
  if (isGoalItem(item)) {
    return item.state === 'paused' ? createGoalStatusEdits(item.goal, 'active').edits : [];
  }
  return item.status === 'done' ? [createTaskStatusEdit(item.id, 'todo')] : [];
}

export function useItemMove(): ItemMove {
  const records = useRecords();
  const now = useNow();
  const submitEdit = useSubmitEdit();
  const submitWithUndo = useSubmitWithUndo();
  const [state, setState] = useState<MoveState | null>(null);

  function startScheduling(item: BoardItem): void {
    // Reopening a goal restores its released sessions, which Find time must then count.
    if (isGoalItem(item) && item.state === 'done') {
      submitWithUndo(createGoalStatusEdits(item.goal, 'active'), GOAL_TEXT.statusNotices.active);
    }
    setState({ item, step: 'time' });
  }

  return {
    state,
    startMove: useCallback((item) => setState({ item, step: 'destination' }), []),
    endMove: () => setState(null),
    moveToColumn: (item, column) => {
      setState(null);
      if (column === getItemColumn(item)) return;
      if (column === 'scheduled') return startScheduling(item);
      const change = createColumnMoveEdits(records, item, { column, now });
      if (change.edits.length > 0) submitWithUndo(change, formatMoveNotice(item, column));
      else showNotice({ text: TEXT.targetAlreadyMet, tone: 'info' });
    },
    moveToBoard: (item, { value: boardId, label }) => {
      setState(null);
      if (boardId === getItemRecord(item).boardId) return;
      submitWithUndo(createBoardMoveEdits(item, boardId), TEXT.moved(label));
    },
    submitSchedule: (item, scheduleEdit) =>
      submitEdit([...createActivationEdits(item), scheduleEdit]),
  };
}
