import { listAwayQuestions } from '../availability/awayQuestions.ts';
import { getBusyIntervals } from '../availability/busyIntervals.ts';
import { generateSlots } from '../availability/openSlots.ts';
import type { TimeWindow } from '../language/index.ts';
import {
  getSlotStatus,
  listHolds,
  listOfferSlots,
  type SlotAvailability,
} from '../offers/index.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import type { SlotOffer } from '../schemas/index.ts';
import {
  DEFAULT_SLOT_QUERY,
  isPreselectable,
  listSlotDays,
  overlapsNight,
  type ShareSlot,
  type SlotQuery,
} from '../sharing/index.ts';
import {
  containsInterval,
  DAY_WINDOW_RANGES,
  DAY_WINDOWS,
  getBoundingInterval,
  getDurationMin,
  getWorkDate,
  getWorkDay,
  getWorkPeriodOnDate,
  type Interval,
  intervalsOverlap,
  MINUTE_MS,
  subtractIntervals,
  toLocalDate,
  toWallTime,
} from '../time/index.ts';
import { risksDeadline, selectSafeSlots } from './deadlineTime.ts';

export type AnswerSearch = {
  now: number;
  durationMin: number;
  recipientTimeZone: string | null;
  /** The times that the sender ruled out. */
  refusedIntervals: readonly Interval[];
  /** The offer that the message answers. */
  offer?: SlotOffer;
};

/** One proposed time, or window, checked against the calendars. */
export type AnswerOption = SlotAvailability & {
  /** The proposed slot or window. */
  interval: Interval;
  isWindow: boolean;
  /** Disjoint free slots, best first. Empty unless `status` is `free`. */
  slots: Interval[];
};

/** Why a free slot may not suit the user, in descending order of weight. */
export type SlotCaveat = 'night' | 'held' | 'deadline' | 'away' | 'dayOff' | 'outsideHours';

const MAX_WINDOW_SLOT_COUNT = 4;
/** A window up to this long names hours. A longer one names a day, and means its usual hours. */
const MAX_HOURS_WINDOW_MIN = 6 * 60;

function findCalendarCaveat(
  records: RecordSet,
  slot: Interval,
  { now, offer }: Pick<AnswerSearch, 'now' | 'offer'>,
): SlotCaveat | null {
  const user = getUser(records);
  const workDay = getWorkDay(getWorkDate(slot.start, user), user);
  const isInHours = containsInterval(getWorkPeriodOnDate(workDay), slot);
  if (!isInHours && overlapsNight({ ...slot, end: slot.start }, user.timeZone)) return 'night';
  if (listHolds(records, { range: slot, now }).some((hold) => hold.offer.id !== offer?.id))
    return 'held';
  if (listAwayQuestions(records, slot).length > 0) return 'away';
  if (!workDay.isWorkDay) return 'dayOff';
  return isInHours ? null : 'outsideHours';
}

export function findSlotCaveat(
  records: RecordSet,
  slot: Interval,
  search: AnswerSearch,
): SlotCaveat | null {
  const caveat = findCalendarCaveat(records, slot, search);
  if (caveat === 'night' || caveat === 'held') return caveat;
  return risksDeadline(records, [slot], search) ? 'deadline' : caveat;
}

/** The slots that Share would list on the dates of `range`, less those that the sender ruled out. */
export function listShareSlots(
  records: RecordSet,
  range: Interval,
  { now, durationMin, recipientTimeZone, refusedIntervals, offer }: AnswerSearch,
  hours: Partial<Pick<SlotQuery, 'windows' | 'includesWeekends'>> = {},
): ShareSlot[] {
  const user = getUser(records);
  const firstDate = getWorkDate(range.start, user);
  const lastDate = toLocalDate(range.end - 1, user.timeZone);
  const query: SlotQuery = {
    ...DEFAULT_SLOT_QUERY,
    ...hours,
    range: { preset: 'custom', firstDate, lastDate },
    durationMin,
    recipientTimeZone,
  };
  return listSlotDays(records, { query, now, offerId: offer?.id })
    .flatMap(({ slots }) => slots)
    .filter((slot) => !refusedIntervals.some((refused) => intervalsOverlap(refused, slot)));
}

/** The query options that search all hours in which people meet, on every day. */
export const SOCIAL_HOURS = { windows: [...DAY_WINDOWS], includesWeekends: true };

function listWindowSlots(
  records: RecordSet,
  windows: Interval[],
  search: AnswerSearch,
): Interval[] {
  const [first] = windows;
  if (!first) return [];
  const { timeZone } = getUser(records);
  const range = getBoundingInterval(windows);
  const rankSlots = (slots: ShareSlot[]): Interval[] =>
    slots
      .filter(
        (slot) => isPreselectable(slot) && windows.some((window) => containsInterval(window, slot)),
      )
      .sort((left, right) => left.cost - right.cost);
  const namesHours = getDurationMin(first) <= MAX_HOURS_WINDOW_MIN;
  const isEvening =
    toWallTime(first.start, search.recipientTimeZone ?? timeZone) >=
    DAY_WINDOW_RANGES.evening.start;

  const workSlots = isEvening ? [] : rankSlots(listShareSlots(records, range, search));
  if (workSlots.length > 0 || !(namesHours || isEvening)) return workSlots;
  const socialSlots = rankSlots(listShareSlots(records, range, search, SOCIAL_HOURS));
  if (socialSlots.length > 0 || !namesHours) return socialSlots;
  // The sender named these hours, so a slot without a buffer, or at an unusual hour, still counts.
  const freeIntervals = subtractIntervals(windows, [
    { start: -Infinity, end: search.now },
    ...getBusyIntervals(records, range),
    ...search.refusedIntervals,
  ]);
  return generateSlots(freeIntervals, search.durationMin);
}

function selectDisjointSlots(slots: Interval[]): Interval[] {
  const selected: Interval[] = [];
  for (const { start, end } of slots) {
    if (selected.length === MAX_WINDOW_SLOT_COUNT) break;
    if (!selected.some((other) => intervalsOverlap(other, { start, end })))
      selected.push({ start, end });
  }
  return selected;
}

function checkSlot(records: RecordSet, slot: Interval, now: number): AnswerOption {
  const availability = getSlotStatus(records, slot, now);
  const slots = availability.status === 'free' ? [slot] : [];
  return { ...availability, interval: slot, isWindow: false, slots };
}

/** In a reply to an offer, a window that holds offered slots means those slots. */
export function getAnswerOption(
  records: RecordSet,
  time: TimeWindow,
  search: AnswerSearch,
): AnswerOption {
  const { now, durationMin, offer } = search;
  const { start } = time;
  const slotEnd = start + durationMin * MINUTE_MS;
  if (time.end === null || time.end <= slotEnd)
    return checkSlot(records, { start, end: time.end ?? slotEnd }, now);

  const interval = { start, end: time.end };
  const offeredSlots = (offer ? listOfferSlots(offer) : []).filter((slot) =>
    containsInterval(interval, slot),
  );
  const [onlySlot, otherSlot] = offeredSlots;
  if (onlySlot && !otherSlot) return checkSlot(records, onlySlot, now);
  const slots = selectDisjointSlots(
    onlySlot
      ? offeredSlots.filter((slot) => getSlotStatus(records, slot, now).status === 'free')
      : listWindowSlots(records, time.mealIntervals ?? [interval], search),
  );
  const status =
    slots.length > 0 ? 'free' : interval.end - durationMin * MINUTE_MS < now ? 'past' : 'taken';
  return { status, conflicts: [], interval, isWindow: true, slots };
}

/** The first free slot with the least caveat. One at night, held, or needed for a deadline is never chosen. */
export function findBestSlot(
  records: RecordSet,
  options: readonly AnswerOption[],
  search: AnswerSearch,
): Interval | undefined {
  const candidates = options
    .flatMap(({ slots }) => slots)
    .map((slot) => ({ slot, caveat: findCalendarCaveat(records, slot, search) }));
  const rankedSlots = [null, 'outsideHours', 'dayOff', 'away'].flatMap((caveat) =>
    candidates.filter((candidate) => candidate.caveat === caveat).map(({ slot }) => slot),
  );
  return selectSafeSlots(records, rankedSlots, search, (slots) => slots.slice(0, 1))[0];
}
