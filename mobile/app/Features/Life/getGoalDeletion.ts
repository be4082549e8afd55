import type { Deletion } from '@Components/Editor/useConfirmDeletion';
import { GOAL_EDITOR_TEXT as TEXT } from '@Constants/Text/editors';
import type { Goal } from '@daylark/core';

export function getGoalDeletion({ id, title }: Goal): Deletion {
  return {
    edit: { type: 'deleteGoal', id, fields: {} },
    title: TEXT.deleteTitle,
    text: TEXT.deleteText(title),
    deletedText: TEXT.deleted,
  };
}
