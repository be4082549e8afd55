import { getUser } from '../../records/index.ts';
import { emptySchema, type Goal, goalSchema, type GoalStatus } from '../../schemas/index.ts';
import { getWeekStart, toLocalDate } from '../../time/index.ts';
import { getDefaultBoard, GOAL_DEFAULTS } from '../defaults.ts';
import { defineEdit } from '../defineEdit.ts';
import type { EditContext } from '../editContext.ts';
import { listSubjectBlocks, renameFutureEvents } from '../rules/blocks.ts';
import { deleteGoals } from '../rules/cascades.ts';
import { releaseBlocks, restoreBlocks } from '../rules/completion.ts';
import { assertParentsExist } from '../rules/tasks.ts';

/** Exceeds the number of weeks that a goal's chart shows. */
const MAX_PREVIOUS_TARGET_COUNT = 12;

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

/** Only a week's first change is recorded, since the later ones replace a target of that week. */
function recordPreviousTarget(context: EditContext, previous: Goal): void {
  const { timeZone } = getUser(context.initialRecords);
  const weekStart = getWeekStart(toLocalDate(context.now, timeZone));
  const targets = { [weekStart]: previous.weeklyTargetMin, ...previous.previousTargets };
  const recentTargets = Object.entries(targets).sort().slice(-MAX_PREVIOUS_TARGET_COUNT);
  context.updateRecord('goal', previous.id, { previousTargets: Object.fromEntries(recentTargets) });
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
      previousTargets: {},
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
    const previous = context.getRecord('goal', id);
    assertParentsExist(context, fields);
    const goal = context.updateRecord('goal', id, fields);
    if (goal.weeklyTargetMin !== previous.weeklyTargetMin) recordPreviousTarget(context, previous);
    if (goal.title !== previous.title) {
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
