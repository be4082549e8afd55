import { expect, test } from 'vitest';

import {
  buildBooking,
  buildCalendar,
  buildEvent,
  buildInstantRange,
  buildRecords,
  buildTime,
  CALENDAR_ID,
} from '../../../test/builders.ts';
import { applyChanges, toUpsert } from '../../records/index.ts';
import { applyEdit } from '../applyEdit.ts';

const times = buildInstantRange('10:00-10:30');
const event = buildEvent({ ...times, calendarId: CALENDAR_ID });
const booking = buildBooking({ ...times, eventId: event.id });
const records = buildRecords({
  calendar: [buildCalendar({ id: CALENDAR_ID })],
  event: [event],
  booking: [booking],
});

function editEvent(initialRecords, type, fields = {}, wallTime = '08:00') {
  const edit = { type, id: event.id, fields };
  return applyChanges(initialRecords, applyEdit(initialRecords, edit, buildTime(wallTime)));
}

test('a booking moves with its event', () => {
  const newTimes = buildInstantRange('14:00-14:30');
  expect(editEvent(records, 'updateEvent', newTimes).booking.get(booking.id)).toMatchObject(
    newTimes,
  );
});

test('deleting an event cancels its booking, unless the meeting has taken place', () => {
  const getStatus = (wallTime) =>
    editEvent(records, 'deleteEvent', {}, wallTime).booking.get(booking.id).status;
  expect([getStatus('08:00'), getStatus('11:00')]).toEqual(['cancelled', 'confirmed']);
});

test('undoing the deletion restores the booking, unless another guest has its time', () => {
  const afterDeletion = editEvent(records, 'deleteEvent');
  const afterRebooking = applyChanges(afterDeletion, [toUpsert('booking', buildBooking(times))]);
  const getStatus = (state) =>
    editEvent(state, 'createEvent', { title: 'Call', ...times }).booking.get(booking.id).status;
  expect([getStatus(afterDeletion), getStatus(afterRebooking)]).toEqual(['confirmed', 'cancelled']);
});
