import { generateSlots } from '../availability/openSlots.ts';
import type { ScheduleItem } from '../availability/scheduleItems.ts';
import { getSlotStatus } from '../offers/index.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import {
  getDurationMin,
  intervalsOverlap,
  mergeIntervals,
  padInterval,
  subtractIntervals,
} from '../time/intervals.ts';
import { DAY_WINDOWS, type Interval } from '../time/types.ts';
import { DAY_MS, MINUTE_MS } from '../time/units.ts';
import { getWorkDate, getWorkDay } from '../time/workWeek.ts';
import { createOpenTimeFinder, type OpenTime, type OpenTimeFinder } from './openTime.ts';
import { overlapsNight } from './slotCost.ts';
import { isSlotRange } from './slotMessage.ts';
import { createCustomRange } from './slotQuery.ts';
import type { SlotQuery, SlotSearch } from './types.ts';

export type SlotProblem = {
  slot: Interval;
  status: 'taken' | 'past';
  conflicts: ScheduleItem[];
  /** The nearest free slot, which overlaps no other, or the longest free part of a range. */
  replacement: Interval | null;
};

type ReplacementContext = {
  records: RecordSet;
  search: SlotSearch;
  findOpenTime: OpenTimeFinder;
  /** The selected slots that are still free and the replacements found so far. */
  usedSlots: Interval[];
};

/** How many days from a selected slot are searched when the query's own range has no replacement. */
const REPLACEMENT_DAY_COUNT = 14;

/** Most replacements lie within these bounds, which saves reading the rest of a long range. */
function getNearbyBounds(selectedSlot: Interval): Interval {
  return padInterval(selectedSlot, DAY_MS);
}

/** The queries in which to look for a replacement of `selectedSlot`, in order of preference. */
function listReplacementQueries(selectedSlot: Interval, context: ReplacementContext): SlotQuery[] {
  const { records, search, findOpenTime } = context;
  const query = { ...search.query, durationMin: getDurationMin(selectedSlot) };
  const user = getUser(records);
  const date = getWorkDate(Math.max(selectedSlot.start, search.now), user);
  const laterQuery = {
    ...query,
    range: createCustomRange(date, REPLACEMENT_DAY_COUNT),
    includesWeekends: query.includesWeekends || !getWorkDay(date, user).isWorkDay,
  };
  const isInQuery = findOpenTime(query, getNearbyBounds(selectedSlot)).days.some(({ range }) =>
    intervalsOverlap(range, selectedSlot),
  );
  if (isInQuery || selectedSlot.start < search.now) return [query, laterQuery];
  // The selected slot was added by hand outside the query, whose dates and hours therefore do not apply.
  return [{ ...laterQuery, windows: [...DAY_WINDOWS] }, query];
}

function findNearestSlot(
  selectedSlot: Interval,
  openTime: OpenTime,
  context: ReplacementContext,
): Interval | null {
  const { recipientTimeZone } = context.search.query;
  const allowsNight = overlapsNight(selectedSlot, recipientTimeZone);
  const usedSlots = [...openTime.offeredSlots, ...context.usedSlots];
  const intervals = subtractIntervals(openTime.proposableIntervals, usedSlots);
  const slots = generateSlots(intervals, getDurationMin(selectedSlot)).filter(
    (slot) => allowsNight || !overlapsNight(slot, recipientTimeZone),
  );
  if (slots.length === 0) return null;
  const getDistance = ({ start }: Interval): number => Math.abs(start - selectedSlot.start);
  return slots.reduce((nearest, slot) =>
    getDistance(slot) <= getDistance(nearest) ? slot : nearest,
  );
}

/** The longest part of `range` that can still be offered. */
function findLongestRemainder(range: Interval, context: ReplacementContext): Interval | undefined {
  const { search, findOpenTime, usedSlots } = context;
  const [query = search.query] = listReplacementQueries(range, context);
  const { proposableIntervals, offeredSlots } = findOpenTime(query, range);
  const openIntervals = subtractIntervals(proposableIntervals, [...offeredSlots, ...usedSlots]);
  return mergeIntervals(generateSlots(openIntervals, search.query.durationMin)).sort(
    (first, second) => getDurationMin(second) - getDurationMin(first),
  )[0];
}

function findReplacement(selectedSlot: Interval, context: ReplacementContext): Interval | null {
  const { findOpenTime, search } = context;
  if (isSlotRange(selectedSlot, search.query.durationMin)) {
    const { start } = selectedSlot;
    const firstSlot = { start, end: start + search.query.durationMin * MINUTE_MS };
    return findLongestRemainder(selectedSlot, context) ?? findReplacement(firstSlot, context);
  }
  for (const query of listReplacementQueries(selectedSlot, context)) {
    const slot =
      findNearestSlot(selectedSlot, findOpenTime(query, getNearbyBounds(selectedSlot)), context) ??
      findNearestSlot(selectedSlot, findOpenTime(query), context);
    if (slot) return slot;
  }
  return null;
}

/**
 * The selected slots that are taken or past, in time order; empty when all can be sent. A selected slot inside a
 * buffer or a hold is not a problem, because the user may choose such a time deliberately.
 */
export function checkSelectedSlots(
  records: RecordSet,
  selectedSlots: readonly Interval[],
  search: SlotSearch,
): SlotProblem[] {
  const checks = [...selectedSlots]
    .sort((first, second) => first.start - second.start)
    .map((slot) => ({ slot, ...getSlotStatus(records, slot, search.now) }));
  const usedSlots = checks.filter(({ status }) => status === 'free').map(({ slot }) => slot);
  const context = {
    records,
    search,
    usedSlots,
    findOpenTime: createOpenTimeFinder(records, search),
  };

  const problems: SlotProblem[] = [];
  for (const { slot, status, conflicts } of checks) {
    if (status === 'free') continue;
    const replacement = findReplacement(slot, context);
    if (replacement) usedSlots.push(replacement);
    problems.push({ slot, status, conflicts, replacement });
  }
  return problems;
}
