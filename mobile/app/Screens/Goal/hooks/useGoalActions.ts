import { useConfirmDeletion } from '@Components/Editor/useConfirmDeletion';
import { GOAL_TEXT } from '@Constants/Text/goals';
import { createGoalStatusEdits, type Goal, type GoalStatus } from '@daylark/core';
import { getGoalDeletion } from '@Features/Life/getGoalDeletion';
import { useSubmitWithUndo } from '@Features/Life/hooks/useSubmitWithUndo';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';

type GoalActions = {
  editGoal: () => void;
  deleteGoal: () => void;
  addTask: () => void;
  setStatus: (status: GoalStatus) => void;
};

export function useGoalActions(goal: Goal): GoalActions {
  const { id: goalId, boardId } = goal;
  const navigation = useNavigation<RootNavigation>();
  const confirmDeletion = useConfirmDeletion();
  const submitWithUndo = useSubmitWithUndo();

  return {
    editGoal: () => navigation.navigate('GoalEditor', { goalId }),
    deleteGoal: () => void confirmDeletion(getGoalDeletion(goal)),
    addTask: () => navigation.navigate('TaskEditor', { initialFields: { goalId, boardId } }),
    setStatus: (status) =>
      submitWithUndo(createGoalStatusEdits(goal, status), GOAL_TEXT.statusNotices[status]),
  };
}
