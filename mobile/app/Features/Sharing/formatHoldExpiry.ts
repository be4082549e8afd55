import {
  formatDate,
  formatTime,
  type Interval,
  type TimeFormatOptions,
  toLocalDate,
} from '@daylark/core';
import { preventLineBreaks } from '@Utils/preventLineBreaks';

/** `Thu 13 May, 09:00`, or null when every slot has ended by `expiry`, which is then irrelevant. */
export function formatHoldExpiry(
  expiry: number,
  slots: readonly Interval[],
  options: TimeFormatOptions,
): string | null {
  if (slots.every(({ end }) => end <= expiry)) return null;
  const date = formatDate(toLocalDate(expiry, options.timeZone), options);
  return [date, formatTime(expiry, options)].map(preventLineBreaks).join(', ');
}
