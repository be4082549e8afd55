import { BUFFER_MIN, roundUpToSlotStep, SLOT_STEP_MIN } from '../availability/openSlots.ts';
import { subtractIntervals } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { DayLayout, isShortTask } from './dayLayout.ts';
import { getSessionMin, roundUpToStep } from './gapFilling.ts';
import { MAX_SESSION_MIN } from './taskProgress.ts';

/** Exactly one of the ids is set. */
export type PlanItem = { taskId?: string; goalId?: string };

export type SessionTask = {
  id: string;
  /** The minutes that remain. */
  estimateMin: number;
  dueTime: number;
  hasHardDeadline?: boolean;
  isSplittable?: boolean;
};

/** Returns `intervals` itself when nothing is cut, because `DayLayout` caches by identity. */
function clipIntervals(intervals: Interval[], endTime: number): Interval[] {
  return intervals.some(({ end }) => end > endTime)
    ? subtractIntervals(intervals, [{ start: endTime, end: Infinity }])
    : intervals;
}

/** A layout that tracks how much of each task it holds. */
export class SessionLayout extends DayLayout<PlanItem> {
  taskMin = 0;
  private readonly plannedMins = new Map<string, number>();
  private readonly holeMins = new Map<Interval[], number>();
  private readonly capMin: number;

  constructor(capMin: number) {
    super();
    this.capMin = capMin;
  }

  getPlannedMin({ id }: SessionTask): number {
    return this.plannedMins.get(id) ?? 0;
  }

  addSession(task: SessionTask, durationMin: number, openIntervals: Interval[]): boolean {
    const isShort = isShortTask(durationMin, task.isSplittable);
    const request = { durationMin, openIntervals, dueTime: task.dueTime, isShort };
    if (durationMin <= 0 || !this.addItem({ taskId: task.id }, request)) return false;
    this.plannedMins.set(task.id, this.getPlannedMin(task) + durationMin);
    this.taskMin += durationMin;
    this.holeMins.clear();
    return true;
  }

  /** Adds sessions of even length until `task` has `targetMin`, shortening those that do not fit. */
  addSessions(
    task: SessionTask,
    targetMin: number,
    intervals: Interval[],
    canSplit = task.isSplittable,
  ): void {
    const openIntervals = task.hasHardDeadline ? clipIntervals(intervals, task.dueTime) : intervals;
    for (;;) {
      const plannedMin = this.getPlannedMin(task);
      const remainingMin = task.estimateMin - plannedMin;
      const missingMin = Math.min(targetMin - plannedMin, this.capMin - this.taskMin);
      if (missingMin <= 0) return;
      if (!canSplit) {
        if (remainingMin <= missingMin) this.addSession(task, remainingMin, openIntervals);
        return;
      }
      const evenMin = roundUpToStep(missingMin / Math.ceil(missingMin / MAX_SESSION_MIN));
      const addUpTo = (limitMin: number): boolean => {
        const stepMin = limitMin === missingMin ? 1 : SLOT_STEP_MIN;
        return this.addSession(task, getSessionMin(remainingMin, limitMin, stepMin), openIntervals);
      };
      const limitMin = Math.min(evenMin, missingMin);
      if (!addUpTo(limitMin) && !addUpTo(Math.min(limitMin, this.getLongestHoleMin(openIntervals))))
        return;
    }
  }

  private getLongestHoleMin(openIntervals: Interval[]): number {
    let holeMin = this.holeMins.get(openIntervals);
    if (holeMin === undefined) {
      const holes = subtractIntervals(openIntervals, this.listBlocks(), BUFFER_MIN * MINUTE_MS);
      holeMin = Math.max(
        0,
        ...holes.map(({ start, end }) => Math.floor((end - roundUpToSlotStep(start)) / MINUTE_MS)),
      );
      this.holeMins.set(openIntervals, holeMin);
    }
    return holeMin;
  }
}
