import type { InferType } from 'yup';

import { getEventInterval } from '../../availability/index.ts';
import { selectNearRange } from '../../availability/rangeIndex.ts';
import { isLinkAccepting, listBookingSlots } from '../../booking/index.ts';
import { getUser, type RecordSet } from '../../records/index.ts';
import {
  type Booking,
  type BookingLink,
  type BookingParty,
  type bookingRequestSchema,
  type CalendarEvent,
  DomainError,
  INPUT_LIMITS,
} from '../../schemas/index.ts';
import {
  type Instant,
  intervalsOverlap,
  isTimeZone,
  toInstantRange,
  toInterval,
} from '../../time/index.ts';
import type { EditContext } from '../editContext.ts';
import { insertEvent } from './events.ts';
import { closeOfferOfEvent } from './offers.ts';

export type BookingRequest = InferType<typeof bookingRequestSchema>;

export function assertLinkAccepting(records: RecordSet, link: BookingLink): void {
  if (!isLinkAccepting(records, link)) {
    throw new DomainError('link_inactive', 'slug: the link is not accepting bookings.');
  }
}

/** The guest comes first, so that neither truncation nor a narrow calendar cell hides the name. */
function getEventTitle(link: BookingLink, guestName: string): string {
  return Array.from(`${guestName}: ${link.title}`).slice(0, INPUT_LIMITS.titleLength).join('');
}

/** Writes a booking and its event, provided that `request.start` is a current slot of `link`. */
export function insertBooking(
  context: EditContext,
  { id, eventId, link }: { id: string; eventId: string; link: BookingLink },
  request: BookingRequest,
): void {
  const records = context.initialRecords;
  assertLinkAccepting(records, link);
  const startTime = Date.parse(request.start);
  const slot = listBookingSlots(records, link, context.now).find(
    ({ start }) => start === startTime,
  );
  // One code for every cause, so that a refusal does not reveal when the owner has events.
  if (!slot) throw new DomainError('slot_taken', 'start: the slot is not available.', 'start');
  if (request.end && Date.parse(request.end) !== slot.end) {
    throw new DomainError('slot_taken', 'end: the length of the slot has changed.', 'end');
  }

  const { guestName, guestEmail, timeZone = '' } = request;
  const owner = getUser(records);
  const times = toInstantRange(slot);
  insertEvent(context, eventId, {
    title: getEventTitle(link, guestName),
    calendarId: records.calendar.get(link.calendarId)?.writable ? link.calendarId : undefined,
    ...times,
  });
  context.insertRecord('booking', {
    id,
    linkId: link.id,
    title: link.title,
    guestName,
    guestEmail,
    guestTimeZone: isTimeZone(timeZone) ? timeZone : owner.timeZone,
    guestClockFormat: request.clockFormat ?? owner.clockFormat,
    ...times,
    status: 'confirmed',
    cancelledBy: null,
    eventId,
    createdAt: context.nowInstant,
  });
  const offer = context.findRecord('slotOffer', link.offerId);
  if (!offer) return;
  const label = offer.label ?? guestName;
  context.updateRecord('slotOffer', offer.id, { status: 'accepted', eventId, label });
}

/** Deletes the booking's event too. Cancelling a cancelled booking changes nothing. */
export function applyCancellation(
  context: EditContext,
  id: string,
  cancelledBy: BookingParty,
): void {
  const { status, eventId } = context.getRecord('booking', id);
  if (status === 'cancelled') return;
  context.updateRecord('booking', id, { status: 'cancelled', cancelledBy });
  context.deleteRecord('event', eventId);
  closeOfferOfEvent(context, eventId);
}

export function hasBookingEnded({ end }: { end: Instant }, now: number): boolean {
  return Date.parse(end) <= now;
}

type EventTransition = { id: string; previous: CalendarEvent | null; record: CalendarEvent | null };

/** The fields of `booking` that follow its event, or undefined when none does. */
function getBookingUpdate(
  context: EditContext,
  booking: Booking,
  { previous, record: event }: EventTransition,
): Partial<Booking> | undefined {
  const isConfirmed = booking.status === 'confirmed';
  if (!event) {
    // Deleting an old event does not cancel a meeting that has taken place.
    if (!isConfirmed || hasBookingEnded(booking, context.now)) return undefined;
    return { status: 'cancelled', cancelledBy: 'owner' };
  }

  const interval = getEventInterval(event, getUser(context.initialRecords).timeZone);
  const times = toInstantRange(interval);
  if (isConfirmed) return times;

  // Undo creates the deleted event again under its id, but another guest may have the slot by now.
  if (previous || booking.cancelledBy !== 'owner') return undefined;
  const isTaken = selectNearRange(context.toRecordSet().booking, interval).some(
    (other) => other.status === 'confirmed' && intervalsOverlap(toInterval(other), interval),
  );
  return isTaken ? undefined : { ...times, status: 'confirmed', cancelledBy: null };
}

/** Moves, cancels and restores each booking with its event. */
export function syncBookingsWithEvents(
  context: EditContext,
  transitions: readonly EventTransition[],
): void {
  const transitionsById = new Map(transitions.map((transition) => [transition.id, transition]));
  for (const booking of context.listByField('booking', 'eventId', [...transitionsById.keys()])) {
    const transition = transitionsById.get(booking.eventId);
    const update = transition && getBookingUpdate(context, booking, transition);
    if (update) context.updateRecord('booking', booking.id, update);
  }
}
