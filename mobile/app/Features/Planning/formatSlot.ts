import {
  formatRelativeDate,
  formatTimeRange,
  type Interval,
  type LocalDate,
  type TimeFormatOptions,
  toLocalDate,
} from '@daylark/core';

/** `Tomorrow`. */
export function formatSlotDate(slot: Interval, today: LocalDate, timeZone: string): string {
  return formatRelativeDate(toLocalDate(slot.start, timeZone), today);
}

/** `Tomorrow, 09:00–10:00`. */
export function formatSlot(slot: Interval, today: LocalDate, options: TimeFormatOptions): string {
  return `${formatSlotDate(slot, today, options.timeZone)}, ${formatTimeRange(slot, options)}`;
}
