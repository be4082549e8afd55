import { generateSlots } from '../availability/openSlots.ts';
import type { ScheduleItem } from '../availability/scheduleItems.ts';
import { getSlotStatus } from '../offers/index.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import { getWorkDate } from '../time/hours.ts';
import {
  getDurationMin,
  intervalsOverlap,
  padInterval,
  subtractIntervals,
} from '../time/intervals.ts';
import { DAY_WINDOWS, type Interval } from '../time/types.ts';
import { DAY_MS } from '../time/units.ts';
import { createOpenTimeFinder, type OpenTime, type OpenTimeFinder } from './openTime.ts';
import { overlapsNight } from './slotCost.ts';
import { createCustomRange, isWeekendOnlyRange } from './slotQuery.ts';
import type { SlotQuery, SlotSearch } from './types.ts';

export type PickProblem = {
  slot: Interval;
  status: 'taken' | 'past';
  conflicts: ScheduleItem[];
  /** The nearest free slot of the same length. It overlaps no other pick or replacement. */
  replacement: Interval | null;
};

type ReplacementContext = {
  records: RecordSet;
  search: SlotSearch;
  findOpenTime: OpenTimeFinder;
  /** The picks that are still free and the replacements found so far. */
  usedSlots: Interval[];
};

/** How many days from a pick are searched when the query's own range has no replacement. */
const REPLACEMENT_DAY_COUNT = 14;

/** Most replacements lie within these bounds, which saves reading the rest of a long range. */
function getNearbyBounds(pick: Interval): Interval {
  return padInterval(pick, DAY_MS);
}

/** The queries in which to look for a replacement of `pick`, in order of preference. */
function listReplacementQueries(pick: Interval, context: ReplacementContext): SlotQuery[] {
  const { records, search, findOpenTime } = context;
  const query = { ...search.query, durationMin: getDurationMin(pick) };
  const date = getWorkDate(Math.max(pick.start, search.now), getUser(records));
  const laterQuery = {
    ...query,
    range: createCustomRange(date, REPLACEMENT_DAY_COUNT),
    includesWeekends:
      query.includesWeekends || isWeekendOnlyRange(createCustomRange(date, 1), date),
  };
  const isInQuery = findOpenTime(query, getNearbyBounds(pick)).days.some(({ range }) =>
    intervalsOverlap(range, pick),
  );
  if (isInQuery || pick.start < search.now) return [query, laterQuery];
  // The pick was added by hand outside the query, whose dates and hours therefore do not apply.
  return [{ ...laterQuery, windows: [...DAY_WINDOWS] }, query];
}

function findNearestSlot(
  pick: Interval,
  openTime: OpenTime,
  context: ReplacementContext,
): Interval | null {
  const { recipientTimeZone } = context.search.query;
  const allowsNight = overlapsNight(pick, recipientTimeZone);
  const usedSlots = [...openTime.offeredSlots, ...context.usedSlots];
  const intervals = subtractIntervals(openTime.proposableIntervals, usedSlots);
  const slots = generateSlots(intervals, getDurationMin(pick)).filter(
    (slot) => allowsNight || !overlapsNight(slot, recipientTimeZone),
  );
  if (slots.length === 0) return null;
  const getDistance = ({ start }: Interval): number => Math.abs(start - pick.start);
  return slots.reduce((nearest, slot) =>
    getDistance(slot) <= getDistance(nearest) ? slot : nearest,
  );
}

function findReplacement(pick: Interval, context: ReplacementContext): Interval | null {
  const { findOpenTime } = context;
  for (const query of listReplacementQueries(pick, context)) {
    const slot =
      findNearestSlot(pick, findOpenTime(query, getNearbyBounds(pick)), context) ??
      findNearestSlot(pick, findOpenTime(query), context);
    if (slot) return slot;
  }
  return null;
}

/**
 * The picks that are taken or past, in time order; empty when all can be sent. A pick inside a
 * buffer or a hold is not a problem, because the user may choose such a time deliberately.
 */
export function checkPicks(
  records: RecordSet,
  picks: readonly Interval[],
  search: SlotSearch,
): PickProblem[] {
  const checks = [...picks]
    .sort((first, second) => first.start - second.start)
    .map((slot) => ({ slot, ...getSlotStatus(records, slot, search.now) }));
  const usedSlots = checks.filter(({ status }) => status === 'free').map(({ slot }) => slot);
  const context = {
    records,
    search,
    usedSlots,
    findOpenTime: createOpenTimeFinder(records, search),
  };

  const problems: PickProblem[] = [];
  for (const { slot, status, conflicts } of checks) {
    if (status === 'free') continue;
    const replacement = findReplacement(slot, context);
    if (replacement) usedSlots.push(replacement);
    problems.push({ slot, status, conflicts, replacement });
  }
  return problems;
}
