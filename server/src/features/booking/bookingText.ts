import {
  type Booking,
  DAY_MS,
  findWholeDates,
  formatLongDate,
  formatTime,
  formatTimeRange,
  formatUtcOffset,
  type LocalDate,
  type TimeFormatOptions,
  toInterval,
  toLocalDate,
  type User,
} from '@daylark/core';

import { getZoneCity } from '../../html/getZoneCity.ts';
import type { Notice, NoticeDetail } from '../../html/notice.ts';
import type { GuestBooking } from './guestBooking.ts';

/** Replaces line breaks and control characters, which neither a header nor iCalendar may hold. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Apple's Hide My Email relay bounces mail from any sender that the operator has not registered. */
const RELAY_ADDRESS_PATTERN = /@(privaterelay\.appleid\.com|private\.icloud\.com)$/;

/** The address at which a guest reaches the owner, if there is one. */
export function getOwnerAddress({ email }: User): string | undefined {
  return RELAY_ADDRESS_PATTERN.test(email) ? undefined : email;
}

/** For guests who have booked. The link's public page never shows the owner's address. */
export function getOwnerName(owner: User, fallbackName = 'Your host'): string {
  return toSingleLine(owner.name ?? '') || (getOwnerAddress(owner) ?? fallbackName);
}

/** The event's title in the guest's calendar. */
export function getGuestEventTitle({ booking, owner }: GuestBooking): string {
  return `${getOwnerName(owner)}: ${toSingleLine(booking.title)}`;
}

export function getGuestTimeFormat(booking: Booking): TimeFormatOptions {
  return { timeZone: booking.guestTimeZone, clockFormat: booking.guestClockFormat };
}

function formatFullDate(date: LocalDate): string {
  return `${formatLongDate(date)} ${date.slice(0, 4)}`;
}

function formatTimeLines({ booking, owner }: GuestBooking, format: TimeFormatOptions): string[] {
  const dates = findWholeDates(toInterval(booking), owner.timeZone);
  if (dates) {
    return [
      [...new Set([dates.firstDate, dates.lastDate])].map(formatFullDate).join(' to '),
      'All day',
    ];
  }
  const { timeZone } = format;
  const { start, end } = toInterval(booking);
  const formatDay = (time: number): string => formatFullDate(toLocalDate(time, timeZone));
  const times =
    end - start < DAY_MS
      ? formatTimeRange({ start, end }, format)
      : `${formatTime(start, format)} until ${formatDay(end)}, ${formatTime(end, format)}`;
  return [
    formatDay(start),
    `${times} · ${getZoneCity(timeZone)} (${formatUtcOffset(start, timeZone)})`,
  ];
}

export function listGuestDetails({ booking, owner }: GuestBooking): NoticeDetail[] {
  return [
    { label: 'What', lines: [toSingleLine(booking.title)] },
    { label: 'When', lines: formatTimeLines({ booking, owner }, getGuestTimeFormat(booking)) },
    { label: 'With', lines: [getOwnerName(owner)] },
  ];
}

export function listOwnerDetails({ booking, owner }: GuestBooking): NoticeDetail[] {
  return [
    { label: 'What', lines: [toSingleLine(booking.title)] },
    { label: 'When', lines: formatTimeLines({ booking, owner }, owner) },
    { label: 'With', lines: [toSingleLine(booking.guestName), booking.guestEmail] },
  ];
}

/** What the guest reads about a cancelled booking, on its page and in the e-mail. */
export function createCancelledNotice(
  guestBooking: GuestBooking,
  rebookingUrl: string | undefined,
): Notice {
  const { booking, owner } = guestBooking;
  return {
    heading: 'Booking cancelled',
    paragraphs: [
      booking.cancelledBy === 'guest'
        ? `You cancelled this booking, and ${getOwnerName(owner, 'your host')} gets an e-mail about it.`
        : `${getOwnerName(owner)} cancelled this booking.`,
    ],
    details: listGuestDetails(guestBooking),
    action: rebookingUrl ? { label: 'Book another time', url: rebookingUrl } : undefined,
  };
}
