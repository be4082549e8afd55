import {
  applyChanges,
  type RecordSet,
  selectByField,
  toDeletion,
  toUpsert,
} from '../records/recordSet.ts';
import type { Task } from '../schemas/entities/life.ts';
import { sumMinutes, toInstant } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { draftDailyPlan } from './dailyPlan.ts';
import { FORECAST_DAY_COUNT } from './forecast.ts';
import type { WorkloadDay } from './planDay.ts';
import type { TaskSlot } from './taskSlots.ts';
import { getWorkload, type WorkloadTask } from './workload.ts';
import { createShareGetter } from './workShare.ts';

/** `records` without the task's upcoming blocks and their events. */
export function releaseTaskBlocks(records: RecordSet, taskId: string, now: number): RecordSet {
  const nowInstant = toInstant(now);
  const changes = selectByField(records.block, 'taskId', [taskId])
    .filter(({ status, end }) => status === 'approved' && end > nowInstant)
    .flatMap(({ id, eventId }) => [toDeletion('block', id), toDeletion('event', eventId ?? id)]);
  return applyChanges(records, changes);
}

/** The earliest sessions that give the task up to `targetMin` on `day`. */
export function layOutTask(
  day: WorkloadDay,
  { id, task, remainingMin, isSplittable }: WorkloadTask,
  targetMin: number,
): Interval[] {
  const { due, hasHardDeadline } = task;
  const tasks = [
    { id, due, hasHardDeadline, isSplittable, estimateMin: remainingMin, requiredMin: targetMin },
  ];
  return draftDailyPlan({ ...day, tasks, goals: [] }).blocks.map(({ start, end }) => ({
    start,
    end,
  }));
}

/**
 * "Schedule it" for a long task: sessions in time order that replace its upcoming blocks. They give
 * it a steady share of each work day, and leave other deadlines the time that they need.
 */
export function proposeTaskSessions(
  storedRecords: RecordSet,
  { task, now, includesDaysOff }: { task: Task; now: number; includesDaysOff?: boolean },
): TaskSlot[] {
  const records = applyChanges(releaseTaskBlocks(storedRecords, task.id, now), [
    toUpsert('task', task),
  ]);
  const workload = getWorkload(records, { now, dayCount: FORECAST_DAY_COUNT });
  const { tasks, forecast } = workload;
  // Only this task may use the days off, so the forecast of the others does not count on them.
  const days = includesDaysOff
    ? workload.days.map((day) => ({ ...day, isWorkDay: true }))
    : workload.days;
  const entry = tasks.find(({ id }) => id === task.id);
  if (!entry) return [];
  const getShareMin = createShareGetter(days);
  const otherSessions = forecast.sessions.filter(({ taskId }) => taskId !== task.id);
  const ownSessions = forecast.sessions
    .filter(({ taskId }) => taskId === task.id)
    .sort((first, second) => first.start - second.start);
  const isForecast = ownSessions.length > 0 || forecast.availableMins.has(task.id);

  const sessions: Interval[] = [];
  let { remainingMin } = entry;
  for (const [dayIndex, day] of days.entries()) {
    if (remainingMin === 0) break;
    if (!day.isWorkDay || day.end <= entry.earliestTime) continue;
    const takenSessions = otherSessions.filter((session) => session.dayIndex === dayIndex);
    const openDay = {
      ...day,
      busyIntervals: [...day.busyIntervals, ...takenSessions],
      taskCapMin: day.taskCapMin - sumMinutes(takenSessions),
    };
    // The steady share must not fall behind the forecast's latest schedule.
    const laterMin = sumMinutes(ownSessions.filter((session) => session.dayIndex > dayIndex));
    const isBeforeDue = (days[dayIndex - 1]?.end ?? now) < entry.dueTime;
    const leastMin = isForecast && isBeforeDue ? remainingMin - laterMin : 0;
    const rest = { ...entry, remainingMin };
    const targetMin = Math.max(leastMin, getShareMin(rest, dayIndex));
    const daySessions = layOutTask(openDay, rest, targetMin);
    sessions.push(...daySessions);
    remainingMin -= sumMinutes(daySessions);
  }

  const isOnTime = remainingMin === 0 && sessions.every(({ end }) => end <= entry.dueTime);
  return (isOnTime || ownSessions.length === 0 ? sessions : ownSessions).map(({ start, end }) => ({
    start,
    end,
    isAfterDue: end > entry.dueTime,
  }));
}
