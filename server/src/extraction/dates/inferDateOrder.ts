import {
  applyDateOrder,
  type DateFormatOptions,
  getDateOrder,
  type LocalDate,
  type WrittenDate,
} from '@daylark/core';

import { countWhere, getMedian } from '../collections.ts';
import { type CalendarDate, getNearestYear, inferCenterDay, matchesWeekday } from './inferYear.ts';

export type DateOrder = { isDayFirst: boolean; isAmbiguous: boolean };
type OrderContext = DateFormatOptions & { termDay: number | null; today: LocalDate };

const MIN_SEQUENCE_LENGTH = 5;
const MAX_CLASS_INTERVAL_DAYS = 14;
const MIN_NAMED_DATE_COUNT = 4;

/** Whether consecutive dates advance by days, as class meetings do, and not by months. */
function isSchedule(dates: readonly CalendarDate[]): boolean {
  const days = dates.map(({ month, day }) => month * 31 + day);
  const steps = days.slice(1).map((day, index) => Math.abs(day - (days[index] ?? 0)));
  return dates.length >= MIN_SEQUENCE_LENGTH && getMedian(steps) <= MAX_CLASS_INTERVAL_DAYS;
}

/** Decides how the document's numeric dates read, by the first kind of evidence that differs. */
export function inferDateOrder(dates: readonly WrittenDate[], context: OrderContext): DateOrder {
  const numericDates = dates.filter(({ isOrderUnknown }) => isOrderUnknown);
  const namedDates = dates.filter(({ isOrderUnknown }) => !isOrderUnknown);
  const namedMonths = new Set(namedDates.map(({ month }) => month));
  const listScores = (isDayFirst: boolean): number[] => {
    const readings = numericDates.map((date) => applyDateOrder(date, isDayFirst));
    const undated = [...readings, ...namedDates].map((date) => ({ ...date, weekday: null }));
    const centerDay = inferCenterDay(undated, context.termDay, context.today);
    return [
      countWhere(numericDates, ({ month, day }) => (isDayFirst ? month : day) > 12),
      countWhere(readings, (date) =>
        matchesWeekday(date, date.year ?? getNearestYear(date, centerDay)),
      ),
      Number(isSchedule(readings)),
      Number(
        namedDates.length >= MIN_NAMED_DATE_COUNT &&
          readings.every(({ month }) => namedMonths.has(month)),
      ),
    ];
  };
  const monthFirstScores = listScores(false);
  const difference = listScores(true)
    .map((score, index) => score - (monthFirstScores[index] ?? 0))
    .find((value) => value !== 0);
  if (difference !== undefined) return { isDayFirst: difference > 0, isAmbiguous: false };
  return { isDayFirst: getDateOrder(context) === 'dayFirst', isAmbiguous: true };
}
