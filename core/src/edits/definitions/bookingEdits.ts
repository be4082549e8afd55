import { BOOKING_LINK_DEFAULTS } from '../../booking/index.ts';
import { getUser } from '../../records/index.ts';
import {
  bookingLinkSchema,
  bookingLinkUpdateSchema,
  DomainError,
  emptySchema,
  isWithinLimit,
} from '../../schemas/index.ts';
import { getWeeklyWorkHours } from '../../time/index.ts';
import { getDefaultCalendar } from '../defaults.ts';
import { defineEdit } from '../defineEdit.ts';
import { applyCancellation } from '../rules/bookings.ts';
import { assertCalendarWritable } from '../rules/events.ts';

const createBookingLink = defineEdit({
  entity: 'bookingLink',
  method: 'POST',
  path: '/v1/booking-links',
  schema: bookingLinkSchema,
  applyRule(context, id, { hours, offerId = null, ...fields }) {
    const user = getUser(context.initialRecords);
    context.assertIdUnused('bookingLink', id);
    if (!isWithinLimit(user.tier, 'bookingLinks', 0)) {
      throw new DomainError('pro_required', `The ${user.tier} tier allows no bookingLinks.`);
    }
    const calendarId = fields.calendarId ?? getDefaultCalendar(context.initialRecords).id;
    assertCalendarWritable(context, calendarId);
    context.insertRecord('bookingLink', {
      id,
      userId: user.id,
      slug: context.createSlug(),
      ...BOOKING_LINK_DEFAULTS,
      // As when the owner accepts an offer, only an overlap takes one of its slots.
      ...(offerId ? { bufferMin: 0 } : {}),
      ...fields,
      hours: hours ?? getWeeklyWorkHours(user),
      calendarId,
      offerId,
      createdAt: context.nowInstant,
    });
  },
});

const updateBookingLink = defineEdit({
  entity: 'bookingLink',
  method: 'PATCH',
  path: '/v1/booking-links/:id',
  schema: bookingLinkUpdateSchema,
  applyRule(context, id, fields) {
    const link = context.getRecord('bookingLink', id);
    const { calendarId = link.calendarId } = fields;
    if (calendarId !== link.calendarId) assertCalendarWritable(context, calendarId);
    context.updateRecord('bookingLink', id, fields);
  },
});

/** The link's bookings and their events remain. */
const deleteBookingLink = defineEdit({
  entity: 'bookingLink',
  method: 'DELETE',
  path: '/v1/booking-links/:id',
  schema: emptySchema,
  applyRule(context, id) {
    context.deleteRecord('bookingLink', context.getRecord('bookingLink', id).id);
  },
});

const cancelBooking = defineEdit({
  entity: 'booking',
  method: 'POST',
  path: '/v1/bookings/:id/cancel',
  schema: emptySchema,
  applyRule(context, id) {
    applyCancellation(context, id, 'owner');
  },
});

/** Cancels the link's bookings that have not started. */
const cancelLinkBookings = defineEdit({
  entity: 'bookingLink',
  method: 'POST',
  path: '/v1/booking-links/:id/cancel-bookings',
  schema: emptySchema,
  applyRule(context, id) {
    const link = context.getRecord('bookingLink', id);
    for (const booking of context.listByField('booking', 'linkId', [link.id])) {
      if (Date.parse(booking.start) > context.now) applyCancellation(context, booking.id, 'owner');
    }
  },
});

export const bookingEdits = {
  createBookingLink,
  updateBookingLink,
  deleteBookingLink,
  cancelBooking,
  cancelLinkBookings,
};
