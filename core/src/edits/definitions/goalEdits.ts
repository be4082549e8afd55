import { emptySchema, type Goal, goalSchema, type GoalStatus } from '../../schemas/index.ts';
import { getDefaultBoard, GOAL_DEFAULTS } from '../defaults.ts';
import { defineEdit } from '../defineEdit.ts';
import type { EditContext } from '../editContext.ts';
import { listSubjectBlocks, renameFutureEvents } from '../rules/blocks.ts';
import { deleteGoals } from '../rules/cascades.ts';
import { releaseBlocks, restoreBlocks } from '../rules/completion.ts';
import { assertParentsExist } from '../rules/tasks.ts';

/** Finishing frees future sessions. Pausing withdraws proposals and keeps approved sessions. */
function setGoalStatus(context: EditContext, goal: Goal, status: GoalStatus): void {
  if (status === goal.status) return;
  context.updateRecord('goal', goal.id, { status });
  if (status === 'done') releaseBlocks(context, listSubjectBlocks(context, 'goalId', goal.id));
  if (goal.status === 'done') restoreBlocks(context, listSubjectBlocks(context, 'goalId', goal.id));
  if (status !== 'paused') return;
  for (const block of listSubjectBlocks(context, 'goalId', goal.id)) {
    if (block.status === 'proposed') context.deleteRecord('block', block.id);
  }
}

const createGoal = defineEdit({
  entity: 'goal',
  method: 'POST',
  path: '/v1/goals',
  schema: goalSchema,
  applyRule(context, id, fields) {
    assertParentsExist(context, fields);
    context.insertRecord('goal', {
      id,
      boardId: getDefaultBoard(context.initialRecords).id,
      ...GOAL_DEFAULTS,
      windows: [],
      deadline: null,
      status: 'active',
      createdAt: context.nowInstant,
      ...fields,
    });
  },
});

const updateGoal = defineEdit({
  entity: 'goal',
  method: 'PATCH',
  path: '/v1/goals/:id',
  schema: goalSchema.partial(),
  applyRule(context, id, { status, ...fields }) {
    const previousTitle = context.getRecord('goal', id).title;
    assertParentsExist(context, fields);
    const goal = context.updateRecord('goal', id, fields);
    if (goal.title !== previousTitle) {
      renameFutureEvents(context, listSubjectBlocks(context, 'goalId', id), goal.title);
    }
    if (status) setGoalStatus(context, goal, status);
  },
});

const deleteGoal = defineEdit({
  entity: 'goal',
  method: 'DELETE',
  path: '/v1/goals/:id',
  schema: emptySchema,
  applyRule(context, id) {
    deleteGoals(context, [context.getRecord('goal', id)]);
  },
});

export const goalEdits = { createGoal, updateGoal, deleteGoal };
