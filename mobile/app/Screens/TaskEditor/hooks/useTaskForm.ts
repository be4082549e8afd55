import { type EditorForm, useEditorForm } from '@Components/Editor/useEditorForm';
import { TASK_EDITOR_TEXT } from '@Constants/Text/editors';
import { getDefaultBoard, type Task, taskSchema } from '@daylark/core';
import { useRecords } from '@Hooks/useRecords';

type TaskValues = Pick<
  Task,
  'title' | 'notes' | 'due' | 'startDate' | 'estimateMin' | 'boardId' | 'goalId' | 'status'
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
      startDate: source.startDate ?? null,
      estimateMin: source.estimateMin ?? null,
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
