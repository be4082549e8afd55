import { type EditorForm, useEditorForm } from '@Components/Editor/useEditorForm';
import { TASK_EDITOR_TEXT } from '@Constants/Text/editors';
import {
  DEFAULT_TASK_ESTIMATE_MIN,
  getDefaultBoard,
  type Task,
  taskSchema,
  toInstant,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useMemo } from 'react';

type TaskValues = Pick<
  Task,
  | 'title'
  | 'notes'
  | 'due'
  | 'recurrence'
  | 'startDate'
  | 'estimateMin'
  | 'boardId'
  | 'goalId'
  | 'status'
  | 'isSingleSession'
  | 'hasHardDeadline'
>;

export function useTaskForm(
  task: Task | undefined,
  initialFields: Partial<Task> = {},
): EditorForm<TaskValues> {
  const records = useRecords();
  const source = task ?? initialFields;

  return useEditorForm<TaskValues>({
    recordId: task?.id,
    initialValues: {
      title: source.title ?? '',
      notes: source.notes ?? null,
      due: source.due ?? null,
      recurrence: source.recurrence ?? null,
      startDate: source.startDate ?? null,
      estimateMin: source.estimateMin ?? (task ? null : DEFAULT_TASK_ESTIMATE_MIN),
      isSingleSession: source.isSingleSession ?? false,
      hasHardDeadline: source.hasHardDeadline ?? false,
      boardId: source.boardId ?? getDefaultBoard(records).id,
      goalId: source.goalId ?? null,
      status: source.status ?? 'todo',
    },
    schema: taskSchema,
    toCreateEdit: (id, fields) => ({ type: 'createTask', id, fields }),
    toUpdateEdit: (id, fields) => ({ type: 'updateTask', id, fields }),
    savedText: TASK_EDITOR_TEXT.saved,
  });
}

/** The task as the planner would see it after a save. Typing a title or notes keeps its identity. */
export function usePlannedTask(
  task: Task | undefined,
  { id, values }: EditorForm<TaskValues>,
): Task {
  const now = useNow();
  const serializedValues = JSON.stringify({
    ...values,
    title: undefined,
    notes: undefined,
    recurrence: undefined,
  });
  return useMemo(
    () => ({
      title: '',
      notes: null,
      sourceImportId: null,
      eventId: null,
      recurrence: null,
      recurrenceTimeZone: null,
      createdAt: toInstant(now),
      completedAt: null,
      ...task,
      ...(JSON.parse(serializedValues) as Omit<TaskValues, 'title' | 'notes' | 'recurrence'>),
      id,
    }),
    [task, now, id, serializedValues],
  );
}
