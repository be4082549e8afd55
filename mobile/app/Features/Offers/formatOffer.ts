import { OFFERS_TEXT as TEXT } from '@Constants/Text/offers';
import {
  countDaysBetween,
  formatDuration,
  formatRelativeDate,
  formatTime,
  formatWeekday,
  getDayOfMonth,
  getWeekday,
  isOfferHeld,
  type LocalDate,
  type ScheduleItem,
  type SlotOffer,
  type TimeFormatOptions,
  toInterval,
  toLocalDate,
  truncateText,
} from '@daylark/core';
import { formatHoldExpiry } from '@Features/Sharing/formatHoldExpiry';

const MAX_INLINE_NAME_LENGTH = 32;

/** `today at 09:00` or `Thu 13 May at 09:00`, for use inside a sentence. */
function formatDateTime(time: number, now: number, options: TimeFormatOptions): string {
  const today = toLocalDate(now, options.timeZone);
  const date = toLocalDate(time, options.timeZone);
  const day = formatRelativeDate(date, today, options);
  const isRelative = Math.abs(countDaysBetween(today, date)) <= 1;
  return TEXT.dateTime(isRelative ? day.toLowerCase() : day, formatTime(time, options));
}

/** `Wed 12`. */
export function formatShortDate(date: LocalDate): string {
  return `${formatWeekday(getWeekday(date))} ${getDayOfMonth(date)}`;
}

/** Shortens an event's title or a recipient's name for use inside a sentence. */
export function truncateName(name: string): string {
  return truncateText(name, MAX_INLINE_NAME_LENGTH).replace(/ …$/, '…');
}

/** `Dentist` or `Dentist and 2 more`; null without conflicts. */
export function formatConflicts([first, ...others]: readonly ScheduleItem[]): string | null {
  return first ? TEXT.names(truncateName(first.title), others.length) : null;
}

/** `Sam` or `Sam and 2 more`; null without offers. */
export function formatRecipients([first, ...others]: readonly SlotOffer[]): string | null {
  return first ? TEXT.names(truncateName(first.label ?? TEXT.someoneElse), others.length) : null;
}

/** `30 min · Sent today at 09:00`. */
export function formatOfferCaption(
  offer: SlotOffer,
  now: number,
  options: TimeFormatOptions,
): string {
  const sentAt = TEXT.sentAt(formatDateTime(Date.parse(offer.sentAt), now, options));
  return `${formatDuration(offer.durationMin)} · ${sentAt}`;
}

/** `Held until Thu 13 May, 09:00`; null when `offer` holds nothing. */
export function formatHold(
  offer: SlotOffer,
  now: number,
  options: TimeFormatOptions,
): string | null {
  if (!offer.holdUntil || !isOfferHeld(offer, now)) return null;
  return TEXT.held(
    formatHoldExpiry(Date.parse(offer.holdUntil), offer.slots.map(toInterval), options),
  );
}
