import { generateSlots } from '../availability/openSlots.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import { INPUT_LIMITS } from '../schemas/limits.ts';
import { addDays, countDaysBetween } from '../time/dates.ts';
import type { DayWindow, Interval, LocalDate } from '../time/types.ts';
import { WEEK_DAY_COUNT } from '../time/units.ts';
import { getWorkDate, type WorkSettings } from '../time/workWeek.ts';
import { createOpenTimeFinder, type OpenTime, type OpenTimeFinder } from './openTime.ts';
import { overlapsNight } from './slotCost.ts';
import {
  createCustomRange,
  getRangeBounds,
  hasOnlyDaysOff,
  SLOT_DURATION_PRESETS,
} from './slotQuery.ts';
import { SLOT_RANGE_PRESETS, type SlotQuery, type SlotRange, type SlotSearch } from './types.ts';

/** Apart from `type`, each variant holds the one field of `SlotQuery` that it replaces. */
export type QueryChange =
  | { type: 'range'; range: SlotRange }
  | { type: 'duration'; durationMin: number }
  | { type: 'windows'; windows: DayWindow[] }
  | { type: 'weekends'; includesWeekends: true };

export type QuerySuggestion = {
  change: QueryChange;
  query: SlotQuery;
  /** The number of slots that `listSlotDays` lists for `query`. */
  slotCount: number;
};

type SuggestionContext = {
  query: SlotQuery;
  today: LocalDate;
  user: WorkSettings;
  findOpenTime: OpenTimeFinder;
};

const WINDOW_ALTERNATIVES: readonly DayWindow[][] = [[], ['evening'], ['morning'], ['afternoon']];

function findPreselectableSlot(openTime: OpenTime, query: SlotQuery): Interval | undefined {
  return generateSlots(openTime.proposableIntervals, query.durationMin).find(
    (slot) => !overlapsNight(slot, query.recipientTimeZone),
  );
}

/** The first of `changes` that gives a preselection. */
function findSuggestion(
  context: SuggestionContext,
  changes: readonly QueryChange[],
): QuerySuggestion | null {
  for (const change of changes) {
    const { type, ...fields } = change;
    const query = { ...context.query, ...fields };
    if (type === 'windows' && query.isLeisure) query.isLeisure = false;
    const openTime = context.findOpenTime(query);
    if (findPreselectableSlot(openTime, query)) {
      const slotCount = generateSlots(openTime.openIntervals, query.durationMin).length;
      return { change, query, slotCount };
    }
  }
  return null;
}

/** Custom days off move a week later, and a search of work days never moves to days off. */
function listNextRanges({ query, today, user }: SuggestionContext): SlotRange[] {
  const { range, includesWeekends } = query;
  const isWeekendOnly = hasOnlyDaysOff(range, today, user);
  if (range.preset === 'custom') {
    if (!isWeekendOnly) return [];
    const dayCount = countDaysBetween(range.firstDate, range.lastDate) + 1;
    return [createCustomRange(addDays(range.firstDate, WEEK_DAY_COUNT), dayCount)];
  }
  return SLOT_RANGE_PRESETS.slice(SLOT_RANGE_PRESETS.indexOf(range.preset) + 1)
    .map((preset) => ({ preset }))
    .filter((next) => includesWeekends || isWeekendOnly || !hasOnlyDaysOff(next, today, user));
}

/** The seven days from the first date after the searched range that has a slot; empty if none has. */
function listFirstOpenWeek({ query, today, findOpenTime }: SuggestionContext): SlotRange[] {
  const { lastDate } = getRangeBounds(query.range, today);
  const firstDate = lastDate < today ? today : addDays(lastDate, 1);
  const range = createCustomRange(firstDate, INPUT_LIMITS.shareRangeDays);
  const openTime = findOpenTime({ ...query, range });
  const slot = findPreselectableSlot(openTime, query);
  const openDay = slot && openTime.days.find((day) => slot.start < day.range.end);
  return openDay ? [createCustomRange(openDay.date, WEEK_DAY_COUNT)] : [];
}

function suggestRange(context: SuggestionContext): QuerySuggestion | null {
  const toChange = (range: SlotRange): QueryChange => ({ type: 'range', range });
  return (
    findSuggestion(context, listNextRanges(context).map(toChange)) ??
    findSuggestion(context, listFirstOpenWeek(context).map(toChange))
  );
}

/**
 * Single changes for a query that gives no preselection, at most one of each type. Each is verified
 * by running its search: `preselectSlots` returns at least one slot for the suggested query.
 */
export function suggestQueryChanges(records: RecordSet, search: SlotSearch): QuerySuggestion[] {
  const { query, now } = search;
  const user = getUser(records);
  const today = getWorkDate(now, user);
  const context = { query, today, user, findOpenTime: createOpenTimeFinder(records, search) };
  const durationChanges = SLOT_DURATION_PRESETS.filter((preset) => preset < query.durationMin)
    .reverse()
    .map((durationMin): QueryChange => ({ type: 'duration', durationMin }));
  const windowChanges = WINDOW_ALTERNATIVES.filter(
    (windows) => windows.join() !== query.windows.join(),
  ).map((windows): QueryChange => ({ type: 'windows', windows }));
  const weekendChanges: QueryChange[] =
    query.includesWeekends || hasOnlyDaysOff(query.range, today, user)
      ? []
      : [{ type: 'weekends', includesWeekends: true }];
  return [
    suggestRange(context),
    findSuggestion(context, durationChanges),
    findSuggestion(context, windowChanges),
    findSuggestion(context, weekendChanges),
  ].filter((suggestion) => suggestion !== null);
}
