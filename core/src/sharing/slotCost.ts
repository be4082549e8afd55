import { containsInterval, getDurationMin, intervalsOverlap } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { DAY_MIN, HOUR_MS, MINUTE_MS } from '../time/units.ts';
import { getUtcOffsetMin } from '../time/zones.ts';

export type CostContext = {
  now: number;
  timeZone: string;
  recipientTimeZone: string | null;
  isDayOff: boolean;
  /** Whether the searched hours are the working hours of a work day. */
  isWorkPeriod: boolean;
  draftBlocks: readonly Interval[];
};

/**
 * The weights of the ranking, in descending order. The unit is one day of delay: a slot with a cost
 * of 2 ranks equal to a slot with a cost of 0 that is two days later.
 */
export const COSTS = {
  notPreselectable: 1000,
  alreadyOffered: 300,
  proposedBlock: 50,
  unusualStart: 45,
  sameDay: 30,
  recipientOffHours: 10,
  shortNotice: 7,
  maxSplit: 6,
  splitPerHour: 6,
  adjacentSlot: 6,
  sameTimeOfDay: 4,
  similarTimeOfDay: 3,
  veryShortNotice: 3,
  lunch: 3,
  quarterHour: 2,
  recipientEarlyPerHour: 2,
  leisureOnWorkDay: 2,
  recipientLatePerHour: 1,
  delayPerDay: 1,
  longStretch: 1,
  halfHour: 0.5,
} as const;

// Minutes of the local day.
const WAKING_MINUTES = { start: 7 * 60, end: 22 * 60 };
const SOCIAL_MINUTES = { start: 8 * 60, end: 21 * 60 };
export const OFFICE_MINUTES = { start: 9 * 60, end: 18 * 60 };
const LUNCH_MINUTES = { start: 12 * 60, end: 13.5 * 60 };
const COMMUTE_MINUTES = { start: 17 * 60, end: 18 * 60 };
const FIRST_USUAL_START = { workDay: 9 * 60, dayOff: 10 * 60 };
const LAST_USUAL_START = 20 * 60;

/** The recipient may not read the message before a slot that starts this soon. */
const SHORT_NOTICE_MS = 12 * HOUR_MS;
const VERY_SHORT_NOTICE_MS = 2 * HOUR_MS;
/** A shorter remainder counts as none, so 11:30 is an edge after an event that ends at 11:00. */
const EDGE_TOLERANCE_MS = 30 * MINUTE_MS;
const LONG_STRETCH_MS = 4 * HOUR_MS;

function toLocalMinutes(slot: Interval, timeZone: string): Interval {
  const start = (slot.start / MINUTE_MS + getUtcOffsetMin(slot.start, timeZone)) % DAY_MIN;
  return { start, end: start + getDurationMin(slot) };
}

/** Whether any part of `slot` falls between 22:00 and 07:00 in `timeZone`. */
export function overlapsNight(slot: Interval, timeZone: string | null): boolean {
  return timeZone !== null && !containsInterval(WAKING_MINUTES, toLocalMinutes(slot, timeZone));
}

/**
 * Whether `slot` starts early, late, or between the afternoon and the evening. It does not apply
 * to a work period, whose hours the user set, or across time zones, where such a start may be the
 * one that suits both people.
 */
export function hasUnusualStart(slot: Interval, context: CostContext): boolean {
  const { timeZone, recipientTimeZone, isDayOff, isWorkPeriod } = context;
  if (isWorkPeriod) return false;
  const { start } = toLocalMinutes(slot, timeZone);
  const isUnusual =
    start < FIRST_USUAL_START[isDayOff ? 'dayOff' : 'workDay'] ||
    start > LAST_USUAL_START ||
    (start >= COMMUTE_MINUTES.start && start < COMMUTE_MINUTES.end);
  return isUnusual && toLocalMinutes(slot, recipientTimeZone ?? timeZone).start === start;
}

function getSenderClockCost(slot: Interval, timeZone: string): number {
  const minutes = toLocalMinutes(slot, timeZone);
  const lunchCost = intervalsOverlap(minutes, LUNCH_MINUTES) ? COSTS.lunch : 0;
  if (minutes.start % 60 === 0) return lunchCost;
  return lunchCost + (minutes.start % 30 === 0 ? COSTS.halfHour : COSTS.quarterHour);
}

function getRecipientClockCost(slot: Interval, timeZone: string): number {
  const minutes = toLocalMinutes(slot, timeZone);
  const earlyHours = Math.max(0, OFFICE_MINUTES.start - minutes.start) / 60;
  const lateHours = Math.max(0, minutes.end - OFFICE_MINUTES.end) / 60;
  return (
    earlyHours * COSTS.recipientEarlyPerHour +
    lateHours * COSTS.recipientLatePerHour +
    (containsInterval(SOCIAL_MINUTES, minutes) ? 0 : COSTS.recipientOffHours)
  );
}

function getNoticeCost(noticeMs: number): number {
  if (noticeMs >= SHORT_NOTICE_MS) return 0;
  return COSTS.shortNotice + (noticeMs < VERY_SHORT_NOTICE_MS ? COSTS.veryShortNotice : 0);
}

/** The cost of taking `slot` out of the free `stretch`; lowest at the edge of a short one. */
export function getFragmentationCost(slot: Interval, stretch: Interval): number {
  const remainderMs = Math.min(slot.start - stretch.start, stretch.end - slot.end);
  const splitHours = remainderMs < EDGE_TOLERANCE_MS ? 0 : remainderMs / HOUR_MS;
  const lengthRatio = Math.min(1, (stretch.end - stretch.start) / LONG_STRETCH_MS);
  return (
    Math.min(COSTS.maxSplit, splitHours * COSTS.splitPerHour) + lengthRatio * COSTS.longStretch
  );
}

/** How inconvenient the time of `slot` is for the sender and the recipient. */
export function getTimingCost(slot: Interval, context: CostContext): number {
  const { now, timeZone, recipientTimeZone, draftBlocks } = context;
  const overlapsProposedBlock = draftBlocks.some((block) => intervalsOverlap(block, slot));
  return (
    getSenderClockCost(slot, timeZone) +
    (recipientTimeZone === null ? 0 : getRecipientClockCost(slot, recipientTimeZone)) +
    getNoticeCost(slot.start - now) +
    (overlapsProposedBlock ? COSTS.proposedBlock : 0)
  );
}
