import { type EditorForm, useEditorForm } from '@Components/Editor/useEditorForm';
import { GOAL_EDITOR_TEXT } from '@Constants/Text/editors';
import { getDefaultBoard, type Goal, GOAL_DEFAULTS, goalSchema } from '@daylark/core';
import { useRecords } from '@Hooks/useRecords';

type GoalValues = Omit<Goal, 'id' | 'createdAt' | 'previousTargets'>;

export function useGoalForm(
  goal: Goal | undefined,
  initialFields: Partial<Goal> = {},
): EditorForm<GoalValues> {
  const records = useRecords();
  const source = goal ?? initialFields;

  return useEditorForm<GoalValues>({
    recordId: goal?.id,
    initialValues: {
      title: source.title ?? '',
      boardId: source.boardId ?? getDefaultBoard(records).id,
      weeklyTargetMin: source.weeklyTargetMin ?? GOAL_DEFAULTS.weeklyTargetMin,
      sessionMin: source.sessionMin ?? GOAL_DEFAULTS.sessionMin,
      windows: source.windows ?? [],
      deadline: source.deadline ?? null,
      status: source.status ?? 'active',
    },
    schema: goalSchema,
    toCreateEdit: (id, fields) => ({ type: 'createGoal', id, fields }),
    toUpdateEdit: (id, fields) => ({ type: 'updateGoal', id, fields }),
    savedText: GOAL_EDITOR_TEXT.saved,
  });
}
