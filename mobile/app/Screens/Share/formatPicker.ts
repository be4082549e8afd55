import { SHARE_TEXT as TEXT } from '@Constants/Text/share';
import {
  countDaysBetween,
  type DateFormatOptions,
  DAY_WINDOWS,
  type DayWindow,
  formatDate,
  formatDateRange,
  formatDayAndMonth,
  formatTime,
  formatTimeRange,
  formatWeekday,
  getWeekday,
  type Interval,
  isSlotRange,
  type LocalDate,
  type SlotRange,
  type TimeFormatOptions,
  toLocalDate,
  WEEK_DAY_COUNT,
} from '@daylark/core';

import type { PickerSlot } from './pickerDays';

export type SlotFormat = TimeFormatOptions & {
  recipientTimeZone: string | null;
  today: LocalDate;
  durationMin: number;
  /** Whether a cell is wide enough for an icon beside its time. */
  showsIcons: boolean;
};

export function formatRange(range: SlotRange, format: DateFormatOptions): string {
  return range.preset === 'custom'
    ? formatDateRange(range, format)
    : TEXT.filters.ranges[range.preset];
}

export function formatWindows(windows: readonly DayWindow[]): string {
  if (windows.length === 0) return TEXT.filters.workHours;
  if (windows.length === DAY_WINDOWS.length) return TEXT.filters.allWindows;
  return windows.map((name) => TEXT.filters.windows[name]).join(', ');
}

/** `08:00`, or `Thu 01:00` when the recipient's date differs; null without a recipient zone. */
export function formatRecipientTime(time: number, format: SlotFormat): string | null {
  const { recipientTimeZone: timeZone, clockFormat } = format;
  if (timeZone === null) return null;
  const date = toLocalDate(time, timeZone);
  const timeText = formatTime(time, { timeZone, clockFormat });
  return date === toLocalDate(time, format.timeZone)
    ? timeText
    : `${formatWeekday(getWeekday(date))} ${timeText}`;
}

/** The form of `formatRecipientTime` that fits a cell: `01:00 +1` or `1:00am +1`. */
export function formatShortRecipientTime(time: number, format: SlotFormat): string | null {
  const { recipientTimeZone: timeZone, clockFormat } = format;
  if (timeZone === null) return null;
  const dayOffset = countDaysBetween(
    toLocalDate(time, format.timeZone),
    toLocalDate(time, timeZone),
  );
  const timeText = formatTime(time, { timeZone, clockFormat }).replace(' ', '').toLowerCase();
  return dayOffset === 0
    ? timeText
    : `${timeText} ${dayOffset > 0 ? '+' : '−'}${Math.abs(dayOffset)}`;
}

/** `Wed 12 May, 10:00–10:30`, followed by everything else that the slot's cell shows. */
export function formatSlotLabel(slot: PickerSlot, format: SlotFormat): string {
  const recipientTime = formatRecipientTime(slot.start, format);
  return [
    formatDate(toLocalDate(slot.start, format.timeZone), format),
    formatTimeRange(slot, format),
    recipientTime && TEXT.slot.recipientTime(recipientTime),
    slot.isRecipientNight && TEXT.slot.recipientNight,
    slot.offer && TEXT.slot.offeredTo(slot.offer.label),
    slot.problem && TEXT.slot.problems[slot.problem],
  ]
    .filter(Boolean)
    .join(', ');
}

/** `Wed 10:00` within a week from today, else `24 May 10:00`. A range has its end too. */
export function formatShortSlot(slot: Interval, format: SlotFormat): string {
  const { start } = slot;
  const time = isSlotRange(slot, format.durationMin)
    ? formatTimeRange(slot, format)
    : formatTime(start, format);
  const date = toLocalDate(start, format.timeZone);
  const dayOffset = countDaysBetween(format.today, date);
  const isWithinWeek = dayOffset >= 0 && dayOffset < WEEK_DAY_COUNT;
  return `${isWithinWeek ? formatWeekday(getWeekday(date)) : formatDayAndMonth(date, format)} ${time}`;
}
