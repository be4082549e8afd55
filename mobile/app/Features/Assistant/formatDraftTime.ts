import {
  type DraftEventTimes,
  getEventInterval,
  type LocalDate,
  type TimeFormatOptions,
  toLocalDate,
} from '@daylark/core';
import { formatItemTime } from '@Features/Events/formatScheduleItem';
import { formatDue } from '@Features/Tasks/formatDue';

/** `13:00–14:00` or `All day`; times that cover several dates name the first and the last. */
export function formatEventTimes(times: DraftEventTimes, options: TimeFormatOptions): string {
  const interval = getEventInterval(times, options.timeZone);
  return formatItemTime({ ...interval, allDay: times.allDay }, options);
}

/** `13:00–14:00 today` or `All day Fri 14 May`. */
export function formatDraftTime(
  times: DraftEventTimes,
  today: LocalDate,
  options: TimeFormatOptions,
): string {
  const { start, end } = getEventInterval(times, options.timeZone);
  const date = toLocalDate(start, options.timeZone);
  const text = formatEventTimes(times, options);
  const isMultiDay = toLocalDate(end - 1, options.timeZone) > date;
  return isMultiDay ? text : `${text} ${formatDue(date, today, options)}`;
}
