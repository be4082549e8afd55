import type { ScheduleItem } from '../availability/scheduleItems.ts';
import { getSlotStatus } from '../offers/index.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import { getWorkDate } from '../time/hours.ts';
import { getDurationMin, intervalsOverlap } from '../time/intervals.ts';
import { DAY_WINDOWS, type Interval } from '../time/types.ts';
import { overlapsNight } from './slotCost.ts';
import { listSlotDays } from './slotDays.ts';
import { createCustomRange, isWeekendOnlyRange } from './slotQuery.ts';
import type { ShareSlot, SlotDay, SlotQuery, SlotSearch } from './types.ts';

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
  listDays: (query: SlotQuery) => SlotDay[];
  /** The picks that are still free and the replacements found so far. */
  usedSlots: Interval[];
};

/** How many days from a pick are searched when the query's own range has no replacement. */
const REPLACEMENT_DAY_COUNT = 14;

/** Memoizes `listSlotDays`, because the picks of one message mostly share their queries. */
function createDayLister(records: RecordSet, search: SlotSearch): ReplacementContext['listDays'] {
  const cache = new Map<string, SlotDay[]>();
  return (query) => {
    const key = JSON.stringify(query);
    const days = cache.get(key) ?? listSlotDays(records, { ...search, query });
    cache.set(key, days);
    return days;
  };
}

/** The queries in which to look for a replacement of `pick`, in order of preference. */
function listReplacementQueries(pick: Interval, context: ReplacementContext): SlotQuery[] {
  const { records, search, listDays } = context;
  const query = { ...search.query, durationMin: getDurationMin(pick) };
  const date = getWorkDate(Math.max(pick.start, search.now), getUser(records));
  const laterQuery = {
    ...query,
    range: createCustomRange(date, REPLACEMENT_DAY_COUNT),
    includesWeekends:
      query.includesWeekends || isWeekendOnlyRange(createCustomRange(date, 1), date),
  };
  const isInQuery = listDays(query).some(({ range }) => intervalsOverlap(range, pick));
  if (isInQuery || pick.start < search.now) return [query, laterQuery];
  // The pick was added by hand outside the query, whose dates and hours therefore do not apply.
  return [{ ...laterQuery, windows: [...DAY_WINDOWS] }, query];
}

function findReplacement(pick: Interval, context: ReplacementContext): Interval | null {
  const allowsNight = overlapsNight(pick, context.search.query.recipientTimeZone);
  const isUsable = (slot: ShareSlot): boolean =>
    slot.isProposable &&
    slot.offer === null &&
    (allowsNight || !slot.isRecipientNight) &&
    !context.usedSlots.some((usedSlot) => intervalsOverlap(usedSlot, slot));
  const getDistance = ({ start }: Interval): number => Math.abs(start - pick.start);

  for (const query of listReplacementQueries(pick, context)) {
    const slots = context.listDays(query).flatMap((day) => day.slots.filter(isUsable));
    if (slots.length === 0) continue;
    const { start, end } = slots.reduce((nearest, slot) =>
      getDistance(slot) <= getDistance(nearest) ? slot : nearest,
    );
    return { start, end };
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
  const context = { records, search, usedSlots, listDays: createDayLister(records, search) };

  const problems: PickProblem[] = [];
  for (const { slot, status, conflicts } of checks) {
    if (status === 'free') continue;
    const replacement = findReplacement(slot, context);
    if (replacement) usedSlots.push(replacement);
    problems.push({ slot, status, conflicts, replacement });
  }
  return problems;
}
