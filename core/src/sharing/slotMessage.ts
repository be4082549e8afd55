import { formatDate, formatTimeRange, formatUtcOffset } from '../time/format.ts';
import { mergeIntervals } from '../time/intervals.ts';
import type { ClockFormat, Interval } from '../time/types.ts';
import { toLocalDate } from '../time/zones.ts';

export type SlotLineOptions = {
  timeZone: string;
  clockFormat?: ClockFormat;
  recipientTimeZone?: string | null;
};

export type MessageOptions = {
  greeting: string;
  signOff: string;
  clockFormat: ClockFormat;
  /** Whether selected slots that are adjacent or overlap become one line. */
  joinsAdjacent: boolean;
  showsRecipientTime: boolean;
};

export type SlotMessageOptions = MessageOptions & {
  /** A paragraph between the slots and the sign-off. */
  linkText?: string;
  timeZone: string;
  recipientTimeZone: string | null;
};

/**
 * `Tue 4 May, 10:00–10:30 (GMT+1)`, with the date and offset of the slot's start. A
 * `recipientTimeZone` whose clock differs appends ` · 18:00–18:30 your time (GMT+9)`, with the
 * recipient's date before the times when that differs too.
 */
export function formatSlotLine(slot: Interval, options: SlotLineOptions): string {
  const { timeZone, clockFormat = '24h', recipientTimeZone } = options;
  const formatParts = (zone: string): { date: string; times: string; offset: string } => ({
    date: formatDate(toLocalDate(slot.start, zone)),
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

/** The greeting, one line for each slot in time order, and the sign-off, as three paragraphs. */
export function formatSlotMessage(
  selectedSlots: readonly Interval[],
  options: SlotMessageOptions,
): string {
  const { timeZone, clockFormat } = options;
  const recipientTimeZone = options.showsRecipientTime ? options.recipientTimeZone : null;
  const slots = options.joinsAdjacent
    ? mergeIntervals(selectedSlots)
    : [...selectedSlots].sort(
        (first, second) => first.start - second.start || first.end - second.end,
      );
  const lines = slots.map((slot) =>
    formatSlotLine(slot, { timeZone, clockFormat, recipientTimeZone }),
  );
  return [options.greeting.trim(), lines.join('\n'), options.linkText ?? '', options.signOff.trim()]
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}
