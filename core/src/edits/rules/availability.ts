import { getUnavailableIntervals } from '../../availability/index.ts';
import { APPROVAL_GRACE_MIN } from '../../planning/index.ts';
import { DomainError } from '../../schemas/index.ts';
import {
  type Instant,
  type Interval,
  intervalsOverlap,
  MINUTE_MS,
  toInterval,
} from '../../time/index.ts';
import type { EditContext } from '../editContext.ts';

type Slot = { start: Instant; end: Instant };

export const START_GRACE_MS = APPROVAL_GRACE_MIN * MINUTE_MS;

/** The smallest interval that contains all of `slots`, which must not be empty. */
function getEnclosingInterval(slots: readonly Slot[]): Interval {
  return slots
    .map((slot) => toInterval(slot))
    .reduce((range, { start, end }) => ({
      start: Math.min(range.start, start),
      end: Math.max(range.end, end),
    }));
}

/** Such a slot is time that the user has spent, so nothing that overlaps it by now can take it. */
export function hasStartedBeforeArrival(context: EditContext, { start }: Interval): boolean {
  return context.isDelayed && start <= context.arrivedAt;
}

/** Whether none of `slots` is past, overlaps unavailable time or overlaps another of them. */
export function areSlotsFree(context: EditContext, slots: readonly Slot[]): boolean {
  const { now } = context;
  const range = getEnclosingInterval(slots);
  const unavailableIntervals = getUnavailableIntervals(context.toRecordSet(), { range, now });
  const intervals = slots
    .map((slot) => toInterval(slot))
    .sort((left, right) => left.start - right.start);
  return intervals.every(
    (interval, index) =>
      interval.end > now &&
      interval.start >= (intervals[index - 1]?.end ?? now - START_GRACE_MS) &&
      (hasStartedBeforeArrival(context, interval) ||
        !unavailableIntervals.some((unavailable) => intervalsOverlap(interval, unavailable))),
  );
}

export function assertSlotsFree(context: EditContext, slots: readonly Slot[], field: string): void {
  if (!areSlotsFree(context, slots)) {
    throw new DomainError('slot_taken', `${field}: a slot is past or no longer free.`, field);
  }
}
