import { BOOKING_LINKS_TEXT } from '@Constants/Text/bookingLinks';
import { formatWeekday, WEEKDAYS, type WeeklyHours } from '@daylark/core';

const TEXT = BOOKING_LINKS_TEXT.link;

/** The weekdays that have ranges in `hours`: `Mon–Fri`, `Tue, Thu` or `Every day`. */
export function formatWeekdays(hours: WeeklyHours): string {
  const weekdays = WEEKDAYS.filter((weekday) => hours[weekday]?.length);
  if (weekdays.length === 0) return TEXT.noDays;
  if (weekdays.length === WEEKDAYS.length) return TEXT.everyDay;
  const names = weekdays.map(formatWeekday);
  const isConsecutive = WEEKDAYS.join().includes(weekdays.join());
  return isConsecutive && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}
