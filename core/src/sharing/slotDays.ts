import { getBusyIntervals } from '../availability/busyIntervals.ts';
import { BUFFER_MIN, findOpenIntervals, generateSlots } from '../availability/openSlots.ts';
import { selectNearRange } from '../availability/rangeIndex.ts';
import { listOfferedSlots } from '../offers/index.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import { getWeekday, toEpochDay } from '../time/dates.ts';
import {
  getWindowRanges,
  getWorkDate,
  getWorkHours,
  resolveTimeRange,
  toWeeklyHours,
} from '../time/hours.ts';
import {
  containsInterval,
  intervalsOverlap,
  subtractIntervals,
  toInterval,
} from '../time/intervals.ts';
import type { Interval, LocalDate, WeeklyHours } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { MIN_NOTICE_MIN } from './preselection.ts';
import {
  type CostContext,
  COSTS,
  getFragmentationCost,
  getTimingCost,
  overlapsNight,
} from './slotCost.ts';
import { listQueryDates } from './slotQuery.ts';
import { selectSpreadSlots } from './slotSpread.ts';
import type { ShareSlot, SlotDay, SlotSearch } from './types.ts';

const FEATURED_SLOT_COUNT = 3;

const BUFFER_MS = BUFFER_MIN * MINUTE_MS;

type SearchContext = CostContext & {
  durationMin: number;
  freeIntervals: Interval[];
  /** `freeIntervals` less buffers. */
  openIntervals: Interval[];
  /** `openIntervals` less the minimum notice, holds and their buffers. */
  proposableIntervals: Interval[];
  offeredSlots: ReturnType<typeof listOfferedSlots>;
};

function getBoundingInterval(intervals: readonly Interval[]): Interval {
  return {
    start: Math.min(...intervals.map(({ start }) => start)),
    end: Math.max(...intervals.map(({ end }) => end)),
  };
}

function filterOverlapping<Item extends Interval>(items: readonly Item[], range: Interval): Item[] {
  return items.filter((item) => intervalsOverlap(item, range));
}

function clipIntervals(intervals: readonly Interval[], range: Interval): Interval[] {
  return filterOverlapping(intervals, range).map(({ start, end }) => ({
    start: Math.max(start, range.start),
    end: Math.min(end, range.end),
  }));
}

function createSearchContext(
  records: RecordSet,
  { query, now, offerId }: SlotSearch,
  { range, weeklyHours }: { range: Interval; weeklyHours: WeeklyHours },
): SearchContext {
  const { timeZone } = getUser(records);
  const paddedRange = { start: range.start - BUFFER_MS, end: range.end + BUFFER_MS };
  const busyIntervals = getBusyIntervals(records, paddedRange);
  const offeredSlots = listOfferedSlots(records, { range: paddedRange, now }).filter(
    ({ offer }) => offer.id !== offerId,
  );
  const holds = offeredSlots.filter(({ isHeld }) => isHeld);
  const options = { now, timeZone, range, weeklyHours, busyIntervals };
  const openIntervals = findOpenIntervals(options);
  const noticeRange = { start: now + MIN_NOTICE_MIN * MINUTE_MS, end: Infinity };
  return {
    now,
    timeZone,
    recipientTimeZone: query.recipientTimeZone,
    durationMin: query.durationMin,
    freeIntervals: findOpenIntervals({ ...options, bufferMin: 0 }),
    openIntervals,
    proposableIntervals: clipIntervals(
      subtractIntervals(openIntervals, holds, BUFFER_MS),
      noticeRange,
    ),
    offeredSlots,
    draftBlocks: selectNearRange(records.block, range)
      .filter(({ status }) => status === 'proposed')
      .map(toInterval),
  };
}

function toShareSlot(slot: Interval, context: SearchContext): ShareSlot {
  const offer = context.offeredSlots.find((other) => intervalsOverlap(other, slot))?.offer ?? null;
  const stretch = context.proposableIntervals.find((other) => containsInterval(other, slot));
  const isRecipientNight = overlapsNight(slot, context.recipientTimeZone);
  const cost =
    getTimingCost(slot, context) +
    (stretch && !isRecipientNight ? getFragmentationCost(slot, stretch) : COSTS.notPreselectable) +
    (offer ? COSTS.alreadyOffered : 0);
  const isProposable = stretch !== undefined;
  return { start: slot.start, end: slot.end, offer, isRecipientNight, isProposable, cost };
}

function listDaySlots(range: Interval, context: SearchContext): ShareSlot[] {
  const { durationMin } = context;
  // With 24-hour working hours, a slot that starts inside `range` may end after it.
  const slotRange = { start: range.start, end: range.end + durationMin * MINUTE_MS - 1 };
  const dayContext = {
    ...context,
    proposableIntervals: filterOverlapping(context.proposableIntervals, slotRange),
    draftBlocks: filterOverlapping(context.draftBlocks, slotRange),
    offeredSlots: filterOverlapping(context.offeredSlots, slotRange),
  };
  const slots = generateSlots(clipIntervals(context.openIntervals, slotRange), durationMin);
  return slots.map((slot) => toShareSlot(slot, dayContext));
}

function buildSlotDay(date: LocalDate, range: Interval, context: SearchContext): SlotDay {
  const freeIntervals = clipIntervals(context.freeIntervals, range);
  const freeMs = freeIntervals.reduce((sum, { start, end }) => sum + (end - start), 0);
  const slots = listDaySlots(range, context);
  const candidates = slots.map((slot) => ({ slot, dayOffset: 0 }));
  return {
    date,
    range,
    freeIntervals,
    freeMin: Math.floor(freeMs / MINUTE_MS),
    slots,
    featuredSlots: selectSpreadSlots(candidates, FEATURED_SLOT_COUNT),
  };
}

/**
 * One entry for each searched date, including a date that has no slot. A time that is offered to
 * someone else is listed and marked, so that the user can choose to offer it twice.
 */
export function listSlotDays(records: RecordSet, search: SlotSearch): SlotDay[] {
  const { query, now } = search;
  const user = getUser(records);
  const dates = listQueryDates(query, getWorkDate(now, user));
  if (dates.length === 0) return [];

  const dayHours = query.windows.length > 0 ? getWindowRanges(query.windows) : [getWorkHours(user)];
  const days = dates.map((date) => {
    const epochDay = toEpochDay(date);
    const intervals = dayHours.map((hours) => resolveTimeRange(epochDay, hours, user.timeZone));
    return { date, range: getBoundingInterval(intervals) };
  });
  const context = createSearchContext(records, search, {
    range: getBoundingInterval(days.map(({ range }) => range)),
    weeklyHours: toWeeklyHours(dayHours, dates.map(getWeekday)),
  });
  return days.map(({ date, range }) => buildSlotDay(date, range, context));
}
