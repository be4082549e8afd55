import { filterRecords, getUser, type RecordSet, type RecordTable } from '../records/recordSet.ts';
import type { Task } from '../schemas/entities/life.ts';
import type { BlockStatus } from '../schemas/entities/plan.ts';
import { getWeekStart } from '../time/dates.ts';
import { getWorkDayInterval } from '../time/hours.ts';
import type { LocalDate } from '../time/types.ts';
import { listBookedBlocks, sumBlockMinutes } from './bookedBlocks.ts';
import {
  draftDailyPlan,
  type PlanDraft,
  type PlanGoal,
  type PlanItem,
  type UnplannedItem,
} from './dailyPlan.ts';
import { compareByCreation, createDueByPredicate } from './dueDates.ts';
import { getGoalProgress, listGoalBlocks } from './goalProgress.ts';
import { getDayContext } from './planDay.ts';

type PlanDateOptions = { now: number; date: LocalDate };

const todoTaskCache = new WeakMap<RecordTable<'task'>, Task[]>();

/** Oldest first. */
export function listTodoTasks(table: RecordTable<'task'>): readonly Task[] {
  let tasks = todoTaskCache.get(table);
  if (!tasks) {
    tasks = filterRecords(table, ({ status }) => status === 'todo').sort(compareByCreation);
    todoTaskCache.set(table, tasks);
  }
  return tasks;
}

/** The ids of the tasks and goals that have a block of `status` in the plan for `date`. */
function getPlanItemIds(records: RecordSet, date: LocalDate, status: BlockStatus): Set<string> {
  const [plan] = filterRecords(records.dailyPlan, (dailyPlan) => dailyPlan.date === date);
  if (!plan) return new Set();
  const blocks = filterRecords(
    records.block,
    (block) => block.status === status && block.planId === plan.id,
  );
  return new Set(blocks.flatMap(({ taskId, goalId }) => taskId ?? goalId ?? []));
}

function listPlanGoals(records: RecordSet, date: LocalDate): PlanGoal[] {
  const weekStart = getWeekStart(date);
  const goals = filterRecords(
    records.goal,
    (goal) =>
      goal.status === 'active' &&
      (goal.deadline === null || date <= goal.deadline) &&
      listGoalBlocks(records, goal, { firstDate: date, dayCount: 1 }).length === 0,
  );
  return goals.sort(compareByCreation).map((goal) => ({
    ...goal,
    remainingMin: getGoalProgress(records, goal, weekStart).remainingMin,
  }));
}

/** Tasks that are already booked on `date` count toward the cap. */
function getRemainingTaskCapMin(records: RecordSet, date: LocalDate): number {
  const user = getUser(records);
  if (user.dailyTaskCapMin === null) return Infinity;
  const blocks = listBookedBlocks(records, getWorkDayInterval(date, user));
  return user.dailyTaskCapMin - sumBlockMinutes(blocks.filter(({ taskId }) => taskId !== null));
}

/** Keeps the goals, and the tasks that are due on or before `date`. */
function filterDueItems<Item extends PlanItem>(
  records: RecordSet,
  date: LocalDate,
  items: readonly Item[],
): Item[] {
  const isDue = createDueByPredicate(date, getUser(records));
  return items.filter(({ taskId }) => {
    const task = taskId === undefined ? undefined : records.task.get(taskId);
    return !task || isDue(task);
  });
}

/**
 * Drafts what remains of `date`, without the items dismissed in that date's plan. `unplannedItems`
 * holds only what is due or behind. A partial `records` needs the calendars, the events within a
 * buffer of `getPlanRange`, the open tasks and goals, that date's plan and that week's blocks.
 */
export function draftPlanForDate(records: RecordSet, { now, date }: PlanDateOptions): PlanDraft {
  const dismissedIds = getPlanItemIds(records, date, 'dismissed');
  const { blocks, unplannedItems } = draftDailyPlan({
    ...getDayContext(records, { now, date }),
    tasks: listTodoTasks(records.task).filter(
      ({ id, startDate }) => (startDate === null || startDate <= date) && !dismissedIds.has(id),
    ),
    goals: listPlanGoals(records, date).filter(({ id }) => !dismissedIds.has(id)),
    taskCapMin: getRemainingTaskCapMin(records, date),
  });
  return { blocks, unplannedItems: filterDueItems(records, date, unplannedItems) };
}

/** What is due or behind but absent from the stored draft for `date`, except dismissed items. */
export function listUnplannedItems(records: RecordSet, options: PlanDateOptions): UnplannedItem[] {
  const { blocks, unplannedItems } = draftPlanForDate(records, options);
  const plannableItems = filterDueItems(records, options.date, blocks).map(
    ({ start, end, ...item }): UnplannedItem => ({ ...item, cause: 'notDrafted' }),
  );
  const proposedIds = getPlanItemIds(records, options.date, 'proposed');
  return [...plannableItems, ...unplannedItems].filter(
    ({ taskId, goalId }) => !proposedIds.has(taskId ?? goalId ?? ''),
  );
}
