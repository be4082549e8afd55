import { getTimeZoneCity } from '../language/zoneNames.ts';
import { getDateOrder } from '../time/dateOrder.ts';
import { countDaysBetween, getWeekday } from '../time/dates.ts';
import {
  formatDate,
  formatLongDate,
  formatTime,
  formatTimeRange,
  formatUtcOffset,
  formatWeekday,
  type TimeFormatOptions,
} from '../time/format.ts';
import { getDurationMin, mergeIntervals } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { WEEK_DAY_COUNT } from '../time/units.ts';
import { toLocalDate } from '../time/zones.ts';

export const MESSAGE_STYLES = ['standard', 'theirTime', 'casual'] as const;
export type MessageStyle = (typeof MESSAGE_STYLES)[number];

/** The sender's account settings, and the recipient's zone. */
export type SlotLineOptions = TimeFormatOptions & { recipientTimeZone?: string | null };

export type SlotStyleOptions = SlotLineOptions & { style: MessageStyle; now: number };

export type MessageOptions = {
  style: MessageStyle;
  greeting: string;
  signOff: string;
  /** Applies to the `standard` style. */
  showsRecipientTime: boolean;
};

export type SlotMessageOptions = MessageOptions &
  SlotStyleOptions & {
    /** The meeting's length. A longer slot is a range. */
    durationMin: number;
    /** A paragraph between the slots and the sign-off. */
    linkText?: string;
  };

/** The zones that people name by initials, by tzdb city. */
const ZONE_INITIALS: Partial<Record<string, string>> = {
  'New York': 'ET',
  Toronto: 'ET',
  Detroit: 'ET',
  Chicago: 'CT',
  Winnipeg: 'CT',
  Denver: 'MT',
  Edmonton: 'MT',
  'Los Angeles': 'PT',
  Vancouver: 'PT',
};

export function isSlotRange(slot: Interval, durationMin: number): boolean {
  return getDurationMin(slot) > durationMin;
}

/** The intervals that a message lists, in time order. With a range, touching intervals merge. */
export function listMessageLines(slots: readonly Interval[], durationMin: number): Interval[] {
  if (slots.some((slot) => isSlotRange(slot, durationMin))) return mergeIntervals(slots);
  return [...slots].sort((first, second) => first.start - second.start || first.end - second.end);
}

/** `ET`, `Tokyo time` or `GMT+2`. */
function formatZoneName(time: number, timeZone: string): string {
  if (/^(?:Etc\/|UTC|GMT)/.test(timeZone)) return formatUtcOffset(time, timeZone);
  const city = getTimeZoneCity(timeZone);
  return ZONE_INITIALS[city] ?? `${city} time`;
}

/** The recipient's zone and its usual date order. North America gets the 12-hour clock. */
function getRecipientFormat(options: SlotLineOptions): TimeFormatOptions {
  const timeZone = options.recipientTimeZone;
  if (!timeZone || timeZone === options.timeZone) return options;
  const dateOrder = getDateOrder({ timeZone });
  const isNorthAmerican = dateOrder === 'monthFirst' && !timeZone.startsWith('Asia/');
  return { timeZone, dateOrder, clockFormat: isNorthAmerican ? '12h' : options.clockFormat };
}

/** `9:00–9:30 AM` becomes `9–9:30 AM`. 24-hour text is unchanged. */
function omitZeroMinutes(text: string, { clockFormat }: TimeFormatOptions): string {
  return clockFormat === '12h' ? text.replace(/:00/g, '') : text;
}

/** `9 AM`, or `Thu 9 AM` on another date than the sender's. Null when their clocks agree. */
export function formatRecipientTime(time: number, options: SlotLineOptions): string | null {
  const format = getRecipientFormat(options);
  if (formatUtcOffset(time, format.timeZone) === formatUtcOffset(time, options.timeZone))
    return null;
  const date = toLocalDate(time, format.timeZone);
  const text = omitZeroMinutes(formatTime(time, format), format);
  return date === toLocalDate(time, options.timeZone)
    ? text
    : `${formatWeekday(getWeekday(date))} ${text}`;
}

/**
 * `Tue 4 May, 10:00–10:30 (GMT+1)`, with the date and offset of the slot's start. A
 * `recipientTimeZone` whose clock differs appends ` · 18:00–18:30 your time (GMT+9)`, with the
 * recipient's date before the times when that differs too.
 */
export function formatSlotLine(slot: Interval, options: SlotLineOptions): string {
  const { timeZone, clockFormat, recipientTimeZone } = options;
  const formatParts = (zone: string): { date: string; times: string; offset: string } => ({
    date: formatDate(toLocalDate(slot.start, zone), options),
    times: formatTimeRange(slot, { timeZone: zone, clockFormat }),
    offset: formatUtcOffset(slot.start, zone),
  });

  const sender = formatParts(timeZone);
  const line = `${sender.date}, ${sender.times} (${sender.offset})`;
  if (!recipientTimeZone) return line;

  const recipient = formatParts(recipientTimeZone);
  if (recipient.offset === sender.offset && recipient.times === sender.times) return line;
  const datePrefix = recipient.date === sender.date ? '' : `${recipient.date}, `;
  return `${line} · ${datePrefix}${recipient.times} your time (${recipient.offset})`;
}

/** `Tue, Feb 16, 9–9:30 AM ET`. Only the first line, and a line with a new offset, name the zone. */
function formatRecipientLines(slots: readonly Interval[], options: SlotLineOptions): string {
  const format = getRecipientFormat(options);
  const { timeZone } = format;
  const offsets = slots.map(({ start }) => formatUtcOffset(start, timeZone));
  const hasClockChange = new Set(offsets).size > 1;
  const lines = slots.map((slot, index) => {
    const date = formatDate(toLocalDate(slot.start, timeZone), format);
    const line = `${date}, ${omitZeroMinutes(formatTimeRange(slot, format), format)}`;
    if (offsets[index] === offsets[index - 1]) return line;
    const offsetText = hasClockChange ? ` (${offsets[index]})` : '';
    return `${line} ${formatZoneName(slot.start, timeZone)}${offsetText}`;
  });
  return lines.join('\n');
}

/** `Wed 6pm, Fri 7pm or Sat 2–5pm`, on the recipient's clock. A weekday alone is under a week away. */
function formatCasualList(
  slots: readonly Interval[],
  options: SlotStyleOptions & { durationMin: number },
): string {
  const format = getRecipientFormat(options);
  const today = toLocalDate(options.now, format.timeZone);
  const dates = slots.map(({ start }) => toLocalDate(start, format.timeZone));
  const phrases = slots.map((slot, index) => {
    const date = dates[index] ?? today;
    const times = isSlotRange(slot, options.durationMin)
      ? formatTimeRange(slot, format)
      : formatTime(slot.start, format);
    const timeText = omitZeroMinutes(times, format).replace(/ /g, '').toLowerCase();
    if (index === slots.length - 1 && date === dates[index - 1]) return timeText;
    return countDaysBetween(today, date) < WEEK_DAY_COUNT
      ? `${formatWeekday(getWeekday(date))} ${timeText}`
      : `${formatDate(date, format).replace(',', '')} at ${timeText}`;
  });
  const list = [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' or ');
  const hasOtherClock = slots.some(
    ({ start }) =>
      formatUtcOffset(start, format.timeZone) !== formatUtcOffset(start, options.timeZone),
  );
  return hasOtherClock ? `${list} your time` : list;
}

/** One agreed time for use in a sentence: its line, `Thursday, May 13 at 9 AM ET` or `Thu 9am`. */
export function formatSlotPhrase(slot: Interval, options: SlotStyleOptions): string {
  if (options.style === 'standard') return formatSlotLine(slot, options);
  if (options.style === 'casual')
    return formatCasualList([slot], { ...options, durationMin: Infinity });
  const format = getRecipientFormat(options);
  const date = formatLongDate(toLocalDate(slot.start, format.timeZone), format);
  const time = omitZeroMinutes(formatTime(slot.start, format), format);
  return `${date} at ${time} ${formatZoneName(slot.start, format.timeZone)}`;
}

function formatSlotList(slots: readonly Interval[], options: SlotMessageOptions): string {
  if (slots.length === 0) return '';
  if (options.style === 'casual') return `${formatCasualList(slots, options)}?`;
  if (options.style === 'theirTime') return formatRecipientLines(slots, options);
  const recipientTimeZone = options.showsRecipientTime ? options.recipientTimeZone : null;
  return slots.map((slot) => formatSlotLine(slot, { ...options, recipientTimeZone })).join('\n');
}

/** The greeting, the slots in time order, the link and the sign-off, each as a paragraph. */
export function formatSlotMessage(
  selectedSlots: readonly Interval[],
  options: SlotMessageOptions,
): string {
  const slotList = formatSlotList(listMessageLines(selectedSlots, options.durationMin), options);
  return [options.greeting.trim(), slotList, options.linkText ?? '', options.signOff.trim()]
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}
