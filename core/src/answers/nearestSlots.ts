import { getUser, type RecordSet } from '../records/recordSet.ts';
import { isPreselectable, type ShareSlot } from '../sharing/index.ts';
import {
  containsInterval,
  DAY_MS,
  getWorkDate,
  getWorkDay,
  getWorkPeriodOnDate,
  HOUR_MS,
  type Interval,
  toLocalDate,
} from '../time/index.ts';
import {
  type AnswerOption,
  type AnswerSearch,
  listShareSlots,
  SOCIAL_HOURS,
} from './answerOptions.ts';
import { selectSafeSlots } from './deadlineTime.ts';

const SLOT_COUNT = 3;
const DAYS_BEFORE_MS = 2 * DAY_MS;
const DAYS_AFTER_MS = 14 * DAY_MS;
/** Moving by a day counts as much as moving the time of day by this much. */
const DAY_DISTANCE_MS = HOUR_MS;
/** Converts Share's cost, whose unit is a day of delay, so that it only separates similar slots. */
const COST_DISTANCE_MS = HOUR_MS / 6;

function getDistanceMs(slot: Interval, { start, end }: Interval): number {
  const offsetMs = slot.start < start ? slot.start - start : Math.max(0, slot.end - end);
  const dayCount = Math.round(offsetMs / DAY_MS);
  const timeOfDayMs = end - start >= DAY_MS ? 0 : Math.abs(offsetMs - dayCount * DAY_MS);
  return Math.abs(dayCount) * DAY_DISTANCE_MS + timeOfDayMs;
}

function selectFirstOfEachDate(slots: Interval[], timeZone: string): Interval[] {
  const slotsByDate = new Map<string, Interval>();
  for (const slot of slots) {
    const date = toLocalDate(slot.start, timeZone);
    if (!slotsByDate.has(date)) slotsByDate.set(date, slot);
    if (slotsByDate.size === SLOT_COUNT) break;
  }
  return [...slotsByDate.values()].sort((first, second) => first.start - second.start);
}

/** The free slots nearest to what was proposed, on different days and in time order. */
export function listNearestSlots(
  records: RecordSet,
  options: readonly AnswerOption[],
  search: AnswerSearch,
): Interval[] {
  if (options.length === 0) return [];
  const user = getUser(records);
  const targets = options.map(({ interval }) => interval);
  const start = Math.max(search.now, Math.min(...targets.map((target) => target.start)));
  const range = { start: Math.max(search.now, start - DAYS_BEFORE_MS), end: start + DAYS_AFTER_MS };
  // A proposal of evenings or days off is answered with such times too.
  const isSocial = targets.every((target) => {
    const middle = (target.start + Math.min(target.end, target.start + DAY_MS)) / 2;
    const workDay = getWorkDay(getWorkDate(middle, user), user);
    const isInHours = containsInterval(getWorkPeriodOnDate(workDay), {
      start: middle,
      end: middle,
    });
    return !workDay.isWorkDay || (!isInHours && target.end - target.start < DAY_MS);
  });
  const getRank = (slot: ShareSlot): number =>
    Math.min(...targets.map((target) => getDistanceMs(slot, target))) +
    slot.cost * COST_DISTANCE_MS;
  const rankedSlots = listShareSlots(records, range, search, isSocial ? SOCIAL_HOURS : {})
    .filter(isPreselectable)
    .map((slot) => ({ slot, rank: getRank(slot) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ slot }) => ({ start: slot.start, end: slot.end }));
  return selectSafeSlots(records, rankedSlots, search, (slots) =>
    selectFirstOfEachDate(slots, user.timeZone),
  );
}
