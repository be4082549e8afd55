import {
  filterRecords,
  getUser,
  type RecordSet,
  type RecordTable,
  selectByField,
} from '../records/recordSet.ts';
import type { Task } from '../schemas/entities/life.ts';
import type { BlockStatus } from '../schemas/entities/plan.ts';
import { getWeekStart } from '../time/dates.ts';
import type { LocalDate } from '../time/types.ts';
import { getWorkDay, getWorkDayInterval } from '../time/workWeek.ts';
import { getMissedTaskBlocks } from './blockStatus.ts';
import { listBookedBlocks, sumBlockMinutes } from './bookedBlocks.ts';
import {
  draftDailyPlan,
  type PlanDraft,
  type PlanGoal,
  type PlanItem,
  type UnplannedItem,
} from './dailyPlan.ts';
import { compareByCreation, createDueByPredicate, getDueDate, isTaskOverdue } from './dueDates.ts';
import { getGoalProgress, listGoalBlocks } from './goalProgress.ts';
import { getDayContext, getPlanRange, isDayUsable } from './planDay.ts';

/** `scheduled`: the user did not ask for this date's draft. `allTasks`: plan a day off in full. */
export type DraftMode = 'scheduled' | 'allTasks';

type PlanDateOptions = { now: number; date: LocalDate; mode?: DraftMode };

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

/** Returns a test that accepts the goals, and the tasks that are due on or before `date`. */
function createDueItemPredicate(records: RecordSet, date: LocalDate): (item: PlanItem) => boolean {
  const isDue = createDueByPredicate(date, getUser(records));
  return ({ taskId }) => {
    const task = taskId === undefined ? undefined : records.task.get(taskId);
    return !task || isDue(task);
  };
}

function isDueOn({ due }: Task, date: LocalDate, timeZone: string): boolean {
  return due !== null && getDueDate(due, timeZone) === date;
}

/**
 * Whether the draft for `date` takes only the tasks due that day. That holds for the scheduled
 * draft of a day off, and for its redrafts until the user has planned another task.
 */
export function isDayOffDraft(
  records: RecordSet,
  { date, mode }: Pick<PlanDateOptions, 'date' | 'mode'>,
): boolean {
  const user = getUser(records);
  if (mode === 'allTasks' || getWorkDay(date, user).isWorkDay) return false;
  const [plan] = filterRecords(records.dailyPlan, (dailyPlan) => dailyPlan.date === date);
  if (!plan || (mode !== 'scheduled' && plan.announcedAt === null)) return mode === 'scheduled';
  return selectByField(records.block, 'planId', [plan.id]).every(({ taskId }) => {
    const task = taskId ? records.task.get(taskId) : undefined;
    return !task || isDueOn(task, date, user.timeZone);
  });
}

/** Every task and goal that needs time on `date` is in exactly one of the three lists. */
function draftAllItems(
  records: RecordSet,
  { now, date, mode }: PlanDateOptions,
): PlanDraft & { dismissedItems: PlanItem[] } {
  const dismissedIds = getPlanItemIds(records, date, 'dismissed');
  const isDismissed = ({ id }: { id: string }): boolean => dismissedIds.has(id);
  const context = getDayContext(records, { now, date });
  const dayStart = { now: Math.max(now, getPlanRange(context).start), timeZone: context.timeZone };
  const isExpired = (task: Task): boolean => task.hasHardDeadline && isTaskOverdue(task, dayStart);
  const isDayOff = isDayOffDraft(records, { date, mode });
  const tasks = listTodoTasks(records.task).filter(
    (task) =>
      (task.startDate === null || task.startDate <= date) &&
      !isExpired(task) &&
      (!isDayOff || isDueOn(task, date, context.timeZone)),
  );
  const goals = listPlanGoals(records, date).filter(
    ({ remainingMin, windows }) => remainingMin > 0 && isDayUsable(context, windows),
  );
  const draft = draftDailyPlan({
    ...context,
    tasks: tasks.filter((task) => !isDismissed(task)),
    goals: goals.filter((goal) => !isDismissed(goal)),
    hardDeadlineTaskIds: new Set(tasks.filter((task) => task.hasHardDeadline).map(({ id }) => id)),
    taskCapMin: getRemainingTaskCapMin(records, date),
  });
  const dismissedItems = [
    ...tasks.filter(isDismissed).map(({ id }) => ({ taskId: id })),
    ...goals.filter(isDismissed).map(({ id }) => ({ goalId: id })),
  ];
  return { ...draft, dismissedItems };
}

/**
 * Drafts what remains of `date`, without the items dismissed in that date's plan. `unplannedItems`
 * holds only what is due or behind. A partial `records` needs the calendars, the events within a
 * buffer of `getPlanRange`, the open tasks and goals, that date's plan and that week's blocks.
 */
export function draftPlanForDate(records: RecordSet, options: PlanDateOptions): PlanDraft {
  const { blocks, unplannedItems } = draftAllItems(records, options);
  const isDue = createDueItemPredicate(records, options.date);
  return { blocks, unplannedItems: unplannedItems.filter(isDue) };
}

/**
 * What the stored plan for `date` lacks: the items that are due, behind, missed today or dismissed.
 * With `includesBacklog`, the other open tasks follow them.
 */
export function listUnplannedItems(
  records: RecordSet,
  options: PlanDateOptions & { includesBacklog?: boolean },
): UnplannedItem[] {
  const { blocks, unplannedItems, dismissedItems } = draftAllItems(records, options);
  const proposedIds = getPlanItemIds(records, options.date, 'proposed');
  const items = [
    ...blocks.map(({ start, end, ...item }): UnplannedItem => ({ ...item, cause: 'notDrafted' })),
    ...unplannedItems,
    ...dismissedItems.map((item): UnplannedItem => ({ ...item, cause: 'dismissed' })),
  ].filter(({ taskId, goalId }) => !proposedIds.has(taskId ?? goalId ?? ''));

  const isDue = createDueItemPredicate(records, options.date);
  const missedBlocks = getMissedTaskBlocks(records, options.now);
  const isBacklog = (item: UnplannedItem): boolean =>
    item.cause !== 'dismissed' && !isDue(item) && !missedBlocks.has(item.taskId ?? '');
  return [
    ...items.filter((item) => !isBacklog(item)),
    ...(options.includesBacklog ? items.filter(isBacklog) : []),
  ];
}
