import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import {
  type DateFormatOptions,
  findWholeDates,
  formatDateRange,
  formatRelativeDate,
  formatTimeRange,
  type Interval,
  type LocalDate,
  type TimeFormatOptions,
  toLocalDate,
} from '@daylark/core';

/** `Tomorrow`. */
export function formatSlotDate(
  slot: Interval,
  today: LocalDate,
  options: DateFormatOptions,
): string {
  return formatRelativeDate(toLocalDate(slot.start, options.timeZone), today, options);
}

/** `Tomorrow, 09:00–10:00` or `Tomorrow, All day`. */
export function formatSlot(slot: Interval, today: LocalDate, options: TimeFormatOptions): string {
  const dates = findWholeDates(slot, options.timeZone);
  const day =
    dates && dates.lastDate > dates.firstDate
      ? formatDateRange(dates, options)
      : formatSlotDate(slot, today, options);
  return `${day}, ${dates ? SCHEDULE_TEXT.allDay : formatTimeRange(slot, options)}`;
}
