import { sumMinutes } from '../time/intervals.ts';
import { roundUpToStep } from './gapFilling.ts';
import type { WorkloadDay } from './planDay.ts';
import { MAX_SESSION_MIN, MIN_SESSION_MIN } from './taskProgress.ts';
import type { WorkloadTask } from './workload.ts';

export const MAX_SHARE_MIN = 180;

const MIN_SHARE_MIN = 60;

type ShareTask = Pick<WorkloadTask, 'remainingMin' | 'dueTime' | 'isSplittable'>;

/**
 * Returns a function that gives a task's minutes for `days[dayIndex]`: all of a short task, and of
 * a long one the steady share that finishes it before the work day on which it is due.
 */
export function createShareGetter(
  days: readonly WorkloadDay[],
): (task: ShareTask, dayIndex?: number) => number {
  const roomMins = days.map(({ isWorkDay, relaxedIntervals, taskCapMin }) =>
    isWorkDay ? Math.max(0, Math.min(MAX_SHARE_MIN, sumMinutes(relaxedIntervals), taskCapMin)) : 0,
  );
  return ({ remainingMin, dueTime, isSplittable }, dayIndex = 0) => {
    if (!isSplittable || remainingMin <= MAX_SESSION_MIN) return remainingMin;
    const dueIndex = days.findIndex(({ end }) => end >= dueTime);
    if (dueIndex < 0) return MAX_SESSION_MIN;
    const laterMins = roomMins
      .slice(dayIndex + 1, dueIndex)
      .filter((roomMin) => roomMin >= MIN_SESSION_MIN);
    const laterMin = laterMins.reduce((sum, roomMin) => sum + roomMin, 0);
    const evenMin = remainingMin / (laterMins.length + 1);
    const shareMin = roundUpToStep(Math.max(MIN_SHARE_MIN, evenMin, remainingMin - laterMin));
    return Math.min(shareMin, remainingMin, MAX_SHARE_MIN);
  };
}
