import {
  type BookingParty,
  type BookingStatus,
  findWholeDates,
  formatDate,
  formatTime,
  type TimeFormatOptions,
  toInterval,
  toLocalDate,
} from '@daylark/core';

import type { Mail } from '../../../adapters/smtp.ts';
import type { Config } from '../../../config.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Notice } from '../../../html/notice.ts';
import { renderMail } from '../../../html/renderMail.ts';
import {
  createCancelledNotice,
  getGuestTimeFormat,
  getOwnerAddress,
  getOwnerName,
  listGuestDetails,
  listOwnerDetails,
  toSingleLine,
} from '../bookingText.ts';
import { CALENDAR_FILE_NAME, createCalendarFile } from '../calendarFile.ts';
import { getGuestPath, type GuestBooking } from '../guestBooking.ts';

export type BookingChange = BookingStatus | 'moved';

const GUEST_SUBJECT_PREFIXES: Record<BookingChange, string> = {
  confirmed: 'Booked',
  moved: 'New time',
  cancelled: 'Cancelled',
};

/** A repeated delivery has the same Message-ID, by which mailboxes discard it. */
export function getMessageId(
  { publicUrl }: Config,
  bookingId: string,
  sequence: number,
  recipient: BookingParty,
): string {
  return `<${bookingId}.${sequence}.${recipient}@${new URL(publicUrl).hostname}>`;
}

function formatSubject(
  prefix: string,
  { booking, owner }: GuestBooking,
  format: TimeFormatOptions,
): string {
  const start = Date.parse(booking.start);
  const wholeDate = findWholeDates(toInterval(booking), owner.timeZone)?.firstDate;
  const date = formatDate(wholeDate ?? toLocalDate(start, format.timeZone));
  const time = wholeDate ? 'all day' : formatTime(start, format);
  return toSingleLine(`${prefix}: ${booking.title} · ${date}, ${time}`);
}

function createConfirmedNotice(
  guestBooking: GuestBooking,
  change: BookingChange,
  publicUrl: string,
): Notice {
  const ownerName = getOwnerName(guestBooking.owner);
  const url = publicUrl + getGuestPath(guestBooking.booking);
  const isMoved = change === 'moved';
  return {
    heading: isMoved ? 'Your booking has a new time' : 'You’re booked',
    paragraphs: [
      isMoved
        ? `${ownerName} moved it. The attached invitation updates your calendar.`
        : 'Open the attached invitation to add it to your calendar.',
    ],
    details: listGuestDetails(guestBooking),
    action: { label: 'View booking', url },
    secondaryAction: { label: 'Cancel booking', url: `${url}/cancel` },
  };
}

export function createGuestMail(
  { clock, config }: Dependencies,
  guestBooking: GuestBooking,
  change: BookingChange,
  rebookingUrl?: string,
): Mail {
  const { publicUrl } = config;
  const { booking, owner } = guestBooking;
  const isCancelled = change === 'cancelled';
  const notice = isCancelled
    ? createCancelledNotice(guestBooking, rebookingUrl)
    : createConfirmedNotice(guestBooking, change, publicUrl);
  const method = isCancelled ? 'CANCEL' : 'REQUEST';
  const ownerName = getOwnerName(owner);
  const address = getOwnerAddress(owner);
  const footnote = address && `Reply to this e-mail to reach ${ownerName}.`;
  return {
    to: booking.guestEmail,
    replyTo: address && { name: ownerName, address },
    subject: formatSubject(
      GUEST_SUBJECT_PREFIXES[change],
      guestBooking,
      getGuestTimeFormat(booking),
    ),
    ...renderMail({ ...notice, footnote }, config),
    icalEvent: {
      method,
      filename: CALENDAR_FILE_NAME,
      content: createCalendarFile(guestBooking, { method, config, now: clock.now() }),
    },
  };
}

/** Has no invitation: the event is already on the owner's calendar, and would be duplicated. */
export function createOwnerMail(config: Config, guestBooking: GuestBooking): Mail {
  const { booking, owner } = guestBooking;
  const guestName = toSingleLine(booking.guestName);
  const isConfirmed = booking.status === 'confirmed';
  const notice: Notice = {
    heading: isConfirmed ? 'You have a new booking' : 'Booking cancelled',
    paragraphs: [
      isConfirmed
        ? `${guestName} picked a time. It’s saved in Daylark.`
        : `${guestName} cancelled, so the booking no longer takes this time.`,
    ],
    details: listOwnerDetails(guestBooking),
    footnote: `Reply to this e-mail to reach ${guestName}.`,
  };
  return {
    to: owner.email,
    replyTo: { name: guestName, address: booking.guestEmail },
    subject: formatSubject(
      `${guestName} ${isConfirmed ? 'booked' : 'cancelled'}`,
      guestBooking,
      owner,
    ),
    ...renderMail(notice, config),
  };
}
