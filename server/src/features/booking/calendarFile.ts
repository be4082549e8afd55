import { addDays, findWholeDates, toInterval } from '@daylark/core';
import {
  ICalAttendeeStatus,
  ICalCalendar,
  ICalCalendarMethod,
  ICalEventStatus,
} from 'ical-generator';

import type { Config } from '../../config.ts';
import { getGuestEventTitle, getOwnerAddress, getOwnerName, toSingleLine } from './bookingText.ts';
import { getGuestPath, type GuestBooking } from './guestBooking.ts';

export const CALENDAR_FILE_NAME = 'invite.ics';

/** `PUBLISH` is for a download; an e-mail carries `REQUEST` or `CANCEL`. */
type CalendarFileOptions = {
  method: 'PUBLISH' | 'REQUEST' | 'CANCEL';
  config: Config;
  now: number;
};

/** iCalendar has no escape for `"` in a parameter value; ical-generator's `\"` would end the value. */
function toParameterValue(text: string): string {
  return toSingleLine(text).replaceAll('"', '”');
}

/** Every version has the booking's id as its UID, so calendars update one event. */
export function createCalendarFile(
  guestBooking: GuestBooking,
  { method, config: { publicUrl, senderAddress }, now }: CalendarFileOptions,
): string {
  const { booking, owner } = guestBooking;
  const ownerAddress = getOwnerAddress(owner);
  const dates = findWholeDates(toInterval(booking), owner.timeZone);
  const calendar = new ICalCalendar({
    prodId: { company: 'Daylark', product: 'Daylark' },
    method: ICalCalendarMethod[method],
  });
  const event = calendar.createEvent({
    id: booking.id,
    sequence: booking.sequence,
    stamp: new Date(now),
    allDay: dates !== undefined,
    start: new Date(dates?.firstDate ?? booking.start),
    end: new Date(dates ? addDays(dates.lastDate, 1) : booking.end),
    summary: getGuestEventTitle(guestBooking),
    description: `View or cancel this booking: ${publicUrl}${getGuestPath(booking)}`,
    organizer: {
      name: toParameterValue(getOwnerName(owner)),
      email: ownerAddress ?? senderAddress,
      // RFC 6047: a message whose sender is not the organizer names the sender in SENT-BY.
      sentBy: ownerAddress && senderAddress,
    },
    status: booking.status === 'confirmed' ? ICalEventStatus.CONFIRMED : ICalEventStatus.CANCELLED,
  });
  if (method !== 'PUBLISH') {
    event.createAttendee({
      name: toParameterValue(booking.guestName),
      email: booking.guestEmail,
      status: ICalAttendeeStatus.ACCEPTED,
      rsvp: false,
    });
  }
  // RFC 5545 ends every line with CRLF; ical-generator omits the last one.
  return `${calendar.toString()}\r\n`;
}
