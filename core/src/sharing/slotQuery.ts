import { INPUT_LIMITS } from '../schemas/limits.ts';
import { addDays, countDaysBetween, getWeekStart, listDates } from '../time/dates.ts';
import type { LocalDate } from '../time/types.ts';
import { WEEK_DAY_COUNT } from '../time/units.ts';
import { getWorkDay, type WorkSettings } from '../time/workWeek.ts';
import type { DateBounds, SlotQuery, SlotRange } from './types.ts';

export const SLOT_DURATION_PRESETS: readonly number[] = [15, 30, 45, 60, 90];

export const DEFAULT_SLOT_QUERY: SlotQuery = {
  range: { preset: 'next7Days' },
  durationMin: 30,
  windows: [],
  includesWeekends: false,
  recipientTimeZone: null,
};

export const AUDIENCES = ['work', 'friends'] as const;
export type Audience = (typeof AUDIENCES)[number];

export type SlotHours = Pick<SlotQuery, 'windows' | 'includesWeekends' | 'isLeisure'>;

export const AUDIENCE_HOURS: Readonly<Record<Audience, SlotHours>> = {
  work: { windows: [], includesWeekends: false, isLeisure: false },
  friends: { windows: ['evening'], includesWeekends: true, isLeisure: true },
};

function toDateBounds(firstDate: LocalDate, dayCount: number): DateBounds {
  return { firstDate, lastDate: addDays(firstDate, dayCount - 1) };
}

export function createCustomRange(firstDate: LocalDate, dayCount: number): SlotRange {
  return { preset: 'custom', ...toDateBounds(firstDate, dayCount) };
}

export function getRangeBounds(range: SlotRange, today: LocalDate): DateBounds {
  switch (range.preset) {
    case 'today':
      return toDateBounds(today, 1);
    case 'tomorrow':
      return toDateBounds(addDays(today, 1), 1);
    case 'next7Days':
      return toDateBounds(today, WEEK_DAY_COUNT);
    case 'nextWeek':
      return toDateBounds(addDays(getWeekStart(today), WEEK_DAY_COUNT), WEEK_DAY_COUNT);
    case 'custom':
      return { firstDate: range.firstDate, lastDate: range.lastDate };
  }
}

/** The dates of `range` from `today` on, at most `INPUT_LIMITS.shareRangeDays` of them. */
function listRangeDates(range: SlotRange, today: LocalDate): LocalDate[] {
  const bounds = getRangeBounds(range, today);
  const firstDate = bounds.firstDate < today ? today : bounds.firstDate;
  const dayCount = Math.max(0, countDaysBetween(firstDate, bounds.lastDate) + 1);
  return listDates(firstDate, Math.min(dayCount, INPUT_LIMITS.shareRangeDays));
}

/** Such a range ignores `includesWeekends`. */
export function hasOnlyDaysOff(range: SlotRange, today: LocalDate, user: WorkSettings): boolean {
  const dates = listRangeDates(range, today);
  return dates.length > 0 && !dates.some((date) => getWorkDay(date, user).isWorkDay);
}

/** The dates that `query` searches. */
export function listQueryDates(
  query: SlotQuery,
  today: LocalDate,
  user: WorkSettings,
): LocalDate[] {
  const dates = listRangeDates(query.range, today);
  const workDates = dates.filter((date) => getWorkDay(date, user).isWorkDay);
  return query.includesWeekends || workDates.length === 0 ? dates : workDates;
}
