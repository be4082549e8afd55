import {
  type DateFormatOptions,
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

/** `Tomorrow, 09:00–10:00`. */
export function formatSlot(slot: Interval, today: LocalDate, options: TimeFormatOptions): string {
  return `${formatSlotDate(slot, today, options)}, ${formatTimeRange(slot, options)}`;
}
