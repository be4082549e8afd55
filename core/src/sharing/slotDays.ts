import { generateSlots } from '../availability/openSlots.ts';
import { selectNearRange } from '../availability/rangeIndex.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import {
  containsInterval,
  intervalsOverlap,
  subtractIntervals,
  toInterval,
} from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { getWorkDay } from '../time/workWeek.ts';
import { createOpenTimeFinder, type OpenTime } from './openTime.ts';
import {
  type CostContext,
  COSTS,
  getFragmentationCost,
  getTimingCost,
  hasUnusualStart,
  overlapsNight,
} from './slotCost.ts';
import { selectSpreadSlots } from './slotSpread.ts';
import type { ShareSlot, SlotDay, SlotSearch } from './types.ts';

const FEATURED_SLOT_COUNT = 3;

type DayContext = CostContext &
  Pick<OpenTime, 'proposableIntervals' | 'offeredSlots'> & { baseCost: number };

function filterOverlapping<Item extends Interval>(items: readonly Item[], range: Interval): Item[] {
  return items.filter((item) => intervalsOverlap(item, range));
}

/** `filterOverlapping` by binary search. `intervals` must be sorted and disjoint. */
function sliceOverlapping(intervals: readonly Interval[], range: Interval): Interval[] {
  let low = 0;
  let high = intervals.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((intervals[middle] as Interval).end <= range.start) low = middle + 1;
    else high = middle;
  }
  while ((intervals[high]?.start ?? Infinity) < range.end) high += 1;
  return intervals.slice(low, high);
}

function clipIntervals(intervals: readonly Interval[], range: Interval): Interval[] {
  return sliceOverlapping(intervals, range).map(({ start, end }) => ({
    start: Math.max(start, range.start),
    end: Math.min(end, range.end),
  }));
}

function toShareSlot(slot: Interval, context: DayContext): ShareSlot {
  const { start, end } = slot;
  const offer = context.offeredSlots.find((other) => intervalsOverlap(other, slot))?.offer ?? null;
  const stretch = context.proposableIntervals.find((other) => containsInterval(other, slot));
  const isProposable = stretch !== undefined;
  const isRecipientNight = overlapsNight(slot, context.recipientTimeZone);
  const isUnusualStart = hasUnusualStart(slot, context);
  const cost =
    context.baseCost +
    getTimingCost(slot, context) +
    (isProposable && !isRecipientNight ? 0 : COSTS.notPreselectable) +
    (stretch && context.isWorkPeriod ? getFragmentationCost(slot, stretch) : 0) +
    (isUnusualStart ? COSTS.unusualStart : 0) +
    (offer ? COSTS.alreadyOffered : 0);
  return { start, end, offer, isRecipientNight, isUnusualStart, isProposable, cost };
}

/**
 * One entry for each searched date, including a date that has no slot. A time that is offered to
 * someone else is listed and marked, so that the user can choose to offer it twice.
 */
export function listSlotDays(records: RecordSet, search: SlotSearch): SlotDay[] {
  const { durationMin, windows, recipientTimeZone } = search.query;
  const user = getUser(records);
  const { timeZone } = user;
  const openTime = createOpenTimeFinder(records, search)(search.query);
  const allFreeIntervals = subtractIntervals(openTime.hourIntervals, openTime.busyIntervals);
  const draftBlocks = selectNearRange(records.block, openTime.range)
    .filter(({ status }) => status === 'proposed')
    .map(toInterval);

  return openTime.days.map(({ date, range }) => {
    // With 24-hour working hours, a slot that starts inside `range` may end after it.
    const slotRange = { start: range.start, end: range.end + durationMin * MINUTE_MS - 1 };
    const isDayOff = !getWorkDay(date, user).isWorkDay;
    const context: DayContext = {
      now: search.now,
      timeZone,
      recipientTimeZone,
      isDayOff,
      baseCost: search.query.isLeisure && !isDayOff ? COSTS.leisureOnWorkDay : 0,
      isWorkPeriod: windows.length === 0 && !isDayOff,
      draftBlocks: filterOverlapping(draftBlocks, slotRange),
      proposableIntervals: sliceOverlapping(openTime.proposableIntervals, slotRange),
      offeredSlots: filterOverlapping(openTime.offeredSlots, slotRange),
    };
    const slots = generateSlots(clipIntervals(openTime.openIntervals, slotRange), durationMin).map(
      (slot) => toShareSlot(slot, context),
    );
    const freeIntervals = clipIntervals(allFreeIntervals, range);
    const freeMs = freeIntervals.reduce((sum, { start, end }) => sum + (end - start), 0);
    const candidates = slots.map((slot) => ({ slot, dayOffset: 0 }));
    return {
      date,
      range,
      freeIntervals,
      freeMin: Math.floor(freeMs / MINUTE_MS),
      slots,
      featuredSlots: selectSpreadSlots(candidates, FEATURED_SLOT_COUNT),
    };
  });
}
