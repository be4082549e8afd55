import { randomUUID } from 'node:crypto';

import {
  EditContext,
  type EditFields,
  insertBooking,
  listBookingSlots,
  toInstant,
  toWeeklyHours,
} from '@daylark/core';

import type { SampleContext } from './sampleContext.ts';

/** Bookings start after tomorrow, so that Home's free time and the plan do not change. */
const GUESTS = [
  { guestName: 'Maya Okafor', guestEmail: 'maya.okafor@example.com', dayOffset: 2 },
  { guestName: 'Tomás Rivera', guestEmail: 'tomas@example.com', dayOffset: 6 },
];

const LINK_FIELDS: EditFields<'createBookingLink'> = {
  title: 'Intro call',
  durationMin: 30,
  windowDays: 21,
  minNoticeMin: 120,
  hours: toWeeklyHours(
    [
      { start: '09:00', end: '12:00' },
      { start: '13:00', end: '17:00' },
    ],
    ['mon', 'tue', 'wed', 'thu', 'fri'],
  ),
};

export function seedBookings(context: SampleContext): void {
  const linkId = context.addEdit('createBookingLink', LINK_FIELDS);

  for (const { dayOffset, ...guest } of GUESTS) {
    const editContext = new EditContext(context.records, context.now);
    const link = editContext.getRecord('bookingLink', linkId);
    const earliestStart = Date.parse(context.getInstant(context.getDate(dayOffset), '13:00'));
    const slot = listBookingSlots(context.records, link, context.now).find(
      ({ start }) => start >= earliestStart,
    );
    if (!slot) throw new Error(`Sample bookingLink has no slot from dayOffset ${dayOffset}.`);
    const ids = { id: randomUUID(), eventId: randomUUID() };
    insertBooking(editContext, { ...ids, link }, { ...guest, start: toInstant(slot.start) });
    context.addChanges(editContext.listChanges());
  }
}
