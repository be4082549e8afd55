import { type DateFormatOptions, getDateOrder } from './dateOrder.ts';
import { countDaysBetween, getDayOfMonth, getWeekday } from './dates.ts';
import type { ClockFormat, Interval, LocalDate, TimeRange, WallTime, Weekday } from './types.ts';
import { getUtcOffsetMin, toWallTime } from './zones.ts';

export type TimeFormatOptions = DateFormatOptions & { clockFormat: ClockFormat };

export const WEEKDAY_NAMES: Readonly<Record<Weekday, string>> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

const RELATIVE_DATE_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

type DateParts = { weekday: Weekday; day: number; month: string; year: string };

function getDateParts(date: LocalDate): DateParts {
  return {
    weekday: getWeekday(date),
    day: getDayOfMonth(date),
    month: MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '',
    year: date.slice(0, 4),
  };
}

function getMeridiem(wallTime: WallTime): string {
  return wallTime < '12:00' ? 'AM' : 'PM';
}

function formatTwelveHourDigits(wallTime: WallTime): string {
  return `${Number(wallTime.slice(0, 2)) % 12 || 12}:${wallTime.slice(3, 5)}`;
}

/** `14:30` or `2:30 PM`. */
export function formatWallTime(wallTime: WallTime, clockFormat: ClockFormat): string {
  if (clockFormat === '24h') return wallTime;
  return `${formatTwelveHourDigits(wallTime)} ${getMeridiem(wallTime)}`;
}

export function formatTime(time: number, { timeZone, clockFormat }: TimeFormatOptions): string {
  return formatWallTime(toWallTime(time, timeZone), clockFormat);
}

/** `10:00–11:00`; on the 12-hour clock, `10:00–11:00 AM` or `11:00 AM–1:00 PM`. */
export function formatWallTimeRange({ start, end }: TimeRange, clockFormat: ClockFormat): string {
  const sharesMeridiem =
    clockFormat === '12h' && start < end && getMeridiem(start) === getMeridiem(end);
  const startText = sharesMeridiem
    ? formatTwelveHourDigits(start)
    : formatWallTime(start, clockFormat);
  return `${startText}–${formatWallTime(end, clockFormat)}`;
}

export function formatTimeRange(
  interval: Interval,
  { timeZone, clockFormat }: TimeFormatOptions,
): string {
  const start = toWallTime(interval.start, timeZone);
  const end = toWallTime(interval.end, timeZone);
  return formatWallTimeRange({ start, end }, clockFormat);
}

/** `Tue`. */
export function formatWeekday(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday].slice(0, 3);
}

function isMonthFirst(options: DateFormatOptions | undefined): boolean {
  return options !== undefined && getDateOrder(options) === 'monthFirst';
}

/** `11 May` or `May 11`. Text that belongs to no account omits `options`, and is day first. */
export function formatDayAndMonth(date: LocalDate, options?: DateFormatOptions): string {
  const { day, month } = getDateParts(date);
  return isMonthFirst(options) ? `${month.slice(0, 3)} ${day}` : `${day} ${month.slice(0, 3)}`;
}

/** `Tue 11 May` or `Tue, May 11`. */
export function formatDate(date: LocalDate, options?: DateFormatOptions): string {
  const separator = isMonthFirst(options) ? ', ' : ' ';
  return formatWeekday(getWeekday(date)) + separator + formatDayAndMonth(date, options);
}

/** `Tue 11 May 2027` or `Tue, May 11, 2027`. */
export function formatDateWithYear(date: LocalDate, options?: DateFormatOptions): string {
  return `${formatDate(date, options)}${isMonthFirst(options) ? ',' : ''} ${date.slice(0, 4)}`;
}

/** `Tuesday 11 May` or `Tuesday, May 11`. */
export function formatLongDate(date: LocalDate, options?: DateFormatOptions): string {
  const { weekday, day, month } = getDateParts(date);
  return (
    WEEKDAY_NAMES[weekday] + (isMonthFirst(options) ? `, ${month} ${day}` : ` ${day} ${month}`)
  );
}

/** `Sat 15 May`, `15–20 May` or `28 May – 3 Jun`; month first, `May 15–20`. */
export function formatDateRange(
  { firstDate, lastDate }: { firstDate: LocalDate; lastDate: LocalDate },
  options?: DateFormatOptions,
): string {
  if (firstDate === lastDate) return formatDate(firstDate, options);
  const [first, last] = [
    formatDayAndMonth(firstDate, options),
    formatDayAndMonth(lastDate, options),
  ];
  if (!lastDate.startsWith(firstDate.slice(0, 7))) return `${first} – ${last}`;
  return isMonthFirst(options)
    ? `${first}–${getDayOfMonth(lastDate)}`
    : `${getDayOfMonth(firstDate)}–${last}`;
}

/** `May 2027`. */
export function formatMonth(date: LocalDate): string {
  const { month, year } = getDateParts(date);
  return `${month} ${year}`;
}

/** `Today`, `Tomorrow`, `Yesterday` or `Tue 11 May`, with the year when it differs from today's. */
export function formatRelativeDate(
  date: LocalDate,
  today: LocalDate,
  options?: DateFormatOptions,
): string {
  const relativeName = RELATIVE_DATE_NAMES.get(countDaysBetween(today, date));
  if (relativeName) return relativeName;
  const { year } = getDateParts(date);
  return today.startsWith(year) ? formatDate(date, options) : formatDateWithYear(date, options);
}

/** `45 min`, `1h` or `5h 30m`. */
export function formatDuration(durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  const hours = Math.floor(roundedMin / 60);
  const minutes = roundedMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** `GMT`, `GMT-4` or `GMT+5:30`, for the offset in force at `time`. */
export function formatUtcOffset(time: number, timeZone: string): string {
  const offsetMin = Math.round(getUtcOffsetMin(time, timeZone));
  if (offsetMin === 0) return 'GMT';
  const sign = offsetMin > 0 ? '+' : '-';
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.abs(offsetMin) % 60;
  const minuteText = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `GMT${sign}${hours}${minuteText}`;
}
