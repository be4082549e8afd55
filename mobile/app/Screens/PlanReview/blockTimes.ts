import { OFFERS_TEXT } from '@Constants/Text/offers';
import { PLAN_TEXT } from '@Constants/Text/plan';
import {
  addDays,
  APPROVAL_GRACE_MIN,
  type DraftBlock,
  findConflicts,
  findDayIntervals,
  generateSlots,
  getBlockSubject,
  getDayContext,
  getDueTime,
  getPlanItemId,
  getUser,
  getWorkDayInterval,
  type Interval,
  intervalsOverlap,
  listHolds,
  type LocalDate,
  MINUTE_MS,
  toEpoch,
  toWallTime,
  type User,
  type WallTime,
} from '@daylark/core';

import type { PlanReview } from './hooks/usePlanReview';

const TEXT = PLAN_TEXT.editor;
const MAX_START_COUNT = 10;

type BlockContext = { review: PlanReview; block: DraftBlock; now: number };

/** With hours that cross midnight, an early time lies on the next calendar date. */
export function resolveStart(time: WallTime, date: LocalDate, user: User): number {
  const start = toEpoch(date, time, user.timeZone);
  return start < getWorkDayInterval(date, user).start
    ? toEpoch(addDays(date, 1), time, user.timeZone)
    : start;
}

/** The block's own start, each gap's first, and the gaps' hours or half hours. Other draft blocks give way. */
export function listFreeStarts(
  durationMin: number,
  { review, block, now }: BlockContext,
): number[] {
  const { records } = review.draft;
  const windows = records.goal.get(block.goalId ?? '')?.windows;
  const gaps = findDayIntervals(getDayContext(records, { now, date: review.date }), windows);
  const { timeZone } = getUser(records);
  const listStarts = (minutePattern: RegExp): number[] =>
    gaps.flatMap((gap) =>
      generateSlots([gap], durationMin)
        .map(({ start }) => start)
        .filter(
          (start, index) =>
            index === 0 || start === block.start || minutePattern.test(toWallTime(start, timeZone)),
        ),
    );
  const halfHourStarts = listStarts(/:[03]0$/);
  return halfHourStarts.length > MAX_START_COUNT ? listStarts(/:00$/) : halfHourStarts;
}

/** `error` says why `block` cannot take `interval`, and `hint` what else would move. */
export function checkBlockTime(
  interval: Interval,
  { review, block, now }: BlockContext,
): { error?: string; hint?: string } {
  const { records } = review.draft;
  const user = getUser(records);
  if (interval.start <= now - APPROVAL_GRACE_MIN * MINUTE_MS || interval.end <= now)
    return { error: TEXT.past };
  if (interval.end > getWorkDayInterval(review.date, user).end) return { error: TEXT.nextDay };
  const task = records.task.get(block.taskId ?? '');
  if (task?.due && task.hasHardDeadline && interval.end > getDueTime(task.due, user.timeZone)) {
    return { error: TEXT.afterDeadline };
  }
  const [conflict] = findConflicts(records, interval);
  if (conflict) return { error: TEXT.taken(conflict.title) };
  const hold = listHolds(records, { range: interval, now }).find((held) =>
    intervalsOverlap(held, interval),
  );
  if (hold) return { error: TEXT.taken(OFFERS_TEXT.heldFor(hold.offer.label)) };

  const overlapped = review.includedBlocks.filter(
    (other) => other !== block && intervalsOverlap(other, interval),
  );
  const titles = new Map(
    overlapped.map((other) => [getPlanItemId(other), getBlockSubject(records, other).title]),
  );
  return titles.size > 0 ? { hint: TEXT.displaces([...titles.values()].join(', ')) } : {};
}
