import { filterRecords, getUser, type RecordSet, type RecordTable } from '../records/recordSet.ts';
import { listComingOccurrences } from '../repeats/taskRepeats.ts';
import type { Task } from '../schemas/entities/life.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { addDays, countDaysBetween } from '../time/dates.ts';
import type { LocalDate } from '../time/types.ts';
import { getWorkDate, getWorkDayInterval, type WorkSettings } from '../time/workWeek.ts';
import { compareByCreation, getDueTime, groupByDueTime } from './dueDates.ts';
import { type Forecast, FORECAST_DAY_COUNT, type ForecastTask, forecastWork } from './forecast.ts';
import { listWorkloadDays, type WorkloadDay } from './planDay.ts';
import { computeTaskProgress, groupBlocksByTask, isTaskSplittable } from './taskProgress.ts';

/** `dueTime` is `Infinity` for an undated task. */
export type WorkloadTask = ForecastTask & { task: Task; blocks: readonly Block[] };

export type Workload = {
  /** From the first date to the last due date within `FORECAST_DAY_COUNT` days. */
  days: WorkloadDay[];
  /** The open tasks by due time, then oldest first. */
  tasks: WorkloadTask[];
  forecast: Forecast;
};

export type WorkloadOptions = {
  now: number;
  /** The first date; defaults to today. */
  date?: LocalDate;
  /** The least number of `days`. */
  dayCount?: number;
  /** Days off to treat as work days. */
  extraWorkDates?: readonly LocalDate[];
  /** The tasks that get no time on the first date. */
  excludedIds?: ReadonlySet<string>;
};

/** Bounds the forecast's cost; 50 daily tasks reach it. */
const MAX_COMING_TASK_COUNT = 3000;

const NO_BLOCKS: readonly Block[] = [];

const openTaskCache = new WeakMap<RecordTable<'task'>, Task[]>();
const workloadCache = new WeakMap<RecordSet, { now: number; workload: Workload }>();

/** Oldest first. */
export function listUnfinishedTasks(table: RecordTable<'task'>): readonly Task[] {
  let tasks = openTaskCache.get(table);
  if (!tasks) {
    tasks = filterRecords(table, ({ status }) => status !== 'done').sort(compareByCreation);
    openTaskCache.set(table, tasks);
  }
  return tasks;
}

/**
 * The occurrences that finishing the repeating `tasks` will create. They exist only in the
 * forecast, where they take time from the days after `date`.
 */
function listComingTasks(
  tasks: readonly Task[],
  user: WorkSettings,
  { now, date }: { now: number; date: LocalDate },
): ForecastTask[] {
  const { timeZone } = user;
  const maxDate = addDays(date, FORECAST_DAY_COUNT - 1);
  const minTime = getWorkDayInterval(addDays(date, 1), user).start;
  const comingTasks: ForecastTask[] = [];
  for (const task of tasks) {
    const { recurrence, estimateMin } = task;
    if (!recurrence || !estimateMin) continue;
    for (const { id, due, startDate } of listComingOccurrences(task, { now, timeZone, maxDate })) {
      comingTasks.push({
        id,
        remainingMin: estimateMin,
        earliestTime: Math.max(minTime, getWorkDayInterval(startDate, user).start),
        dueTime: getDueTime(due, timeZone),
        isSplittable: isTaskSplittable(task),
      });
    }
    if (comingTasks.length >= MAX_COMING_TASK_COUNT) break;
  }
  return comingTasks.filter(({ dueTime }) => dueTime > minTime);
}

function computeWorkload(records: RecordSet, options: WorkloadOptions): Workload {
  const user = getUser(records);
  const { now, date = getWorkDate(now, user), excludedIds } = options;
  const firstDay = getWorkDayInterval(date, user);
  const openTasks = listUnfinishedTasks(records.task);
  const blocksByTaskId = groupBlocksByTask(records, openTasks);
  const tasks: WorkloadTask[] = [];
  for (const { dueTime, tasks: dueTasks } of groupByDueTime(openTasks, user.timeZone)) {
    for (const task of dueTasks) {
      const { id, startDate } = task;
      const blocks = blocksByTaskId.get(id) ?? NO_BLOCKS;
      const { remainingMin } = computeTaskProgress(task, blocks, now);
      let earliestTime = excludedIds?.has(id) ? firstDay.end : firstDay.start;
      if (startDate && startDate > date) earliestTime = getWorkDayInterval(startDate, user).start;
      const isSplittable = isTaskSplittable(task);
      tasks.push({ id, task, blocks, remainingMin, earliestTime, dueTime, isSplittable });
    }
  }

  const startTime = Math.max(now, firstDay.start);
  const horizon = getWorkDayInterval(addDays(date, FORECAST_DAY_COUNT - 1), user).end;
  const comingTasks = listComingTasks(openTasks, user, { now, date });
  const forecastTasks = [...comingTasks, ...tasks].filter(
    ({ remainingMin, dueTime }) => remainingMin > 0 && dueTime > startTime && dueTime <= horizon,
  );
  if (comingTasks.length > 0) forecastTasks.sort((left, right) => left.dueTime - right.dueTime);
  const lastDueTime = forecastTasks[forecastTasks.length - 1]?.dueTime;
  const lastDate = lastDueTime ? getWorkDate(lastDueTime - 1, user) : date;
  const dayCount = Math.max(countDaysBetween(date, lastDate) + 1, options.dayCount ?? 1);
  const days = listWorkloadDays(records, { ...options, date, dayCount });
  return { days, tasks, forecast: forecastWork(days, forecastTasks) };
}

/**
 * Reads the open tasks and the coming days from `records`, and forecasts them. Callers that pass
 * only `now` share one result.
 */
export function getWorkload(records: RecordSet, options: WorkloadOptions): Workload {
  const { now, date, dayCount, extraWorkDates, excludedIds } = options;
  if (date ?? dayCount ?? extraWorkDates ?? excludedIds) return computeWorkload(records, options);
  let entry = workloadCache.get(records);
  if (entry?.now !== now) entry = { now, workload: computeWorkload(records, options) };
  workloadCache.set(records, entry);
  return entry.workload;
}
