import { MINUTE_MS, toInstant } from '@daylark/core';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';

import { rateLimits } from '../../../http/tables.ts';
import { listBookingRecords, setUpBookingTests, START, toDailyHours } from './bookingFixture.ts';

const { server, createOwner, createLink, listMessages } = await setUpBookingTests({
  settings: { RATE_LIMIT_MULTIPLIER: '1', TRUSTED_PROXY_COUNT: '1' },
});
const { database } = server.dependencies;
const ALL_DAY = { hours: toDailyHours('00:00', '00:00'), bufferMin: 0 };

const getStart = (slotIndex: number) => toInstant(Date.parse(START) + slotIndex * 30 * MINUTE_MS);

beforeEach(async () => {
  await database.delete(rateLimits);
});

test('one /64 books 50 of a link’s slots a day, however many of its requests collide', async () => {
  const link = await createLink(await createOwner(), ALL_DAY);
  const bookFrom = (address: string, slotIndex: number) =>
    link.bookSlot(getStart(slotIndex)).set('X-Forwarded-For', address);

  for (let index = 0; index < 50; index += 1) {
    if (index > 0) await bookFrom(`2001:db8::${index}`, 0).expect(409);
    await bookFrom(`2001:db8::${index}`, index).expect(201);
  }

  await bookFrom('2001:db8::ffff', 50).expect(429);
  await bookFrom('2001:db8:0:1::1', 50).expect(201);
});

test('one mailbox holds five upcoming bookings, however its address is spelled', async () => {
  const owner = await createOwner();
  const link = await createLink(owner, ALL_DAY);
  const addresses = ['sam', 'sam+1', 's.am', 'SAM+2', 's.a.m+3'].map((name) => `${name}@gmail.com`);
  for (const [index, guestEmail] of addresses.entries()) {
    await link.bookSlot(getStart(index), { guestEmail }).expect(201);
  }
  const bookSixthSlot = () => link.bookSlot(getStart(9), { guestEmail: 'sam@googlemail.com' });

  expect((await bookSixthSlot().expect(409)).body.error.code).toBe('too_many_bookings');

  expect((await listBookingRecords(owner)).bookings).toHaveLength(5);
  server.clock.setTime(getStart(1));
  await bookSixthSlot().expect(201);
});

test('a date at the daily maximum offers nothing, also after its bookings have ended', async () => {
  const owner = await createOwner({ timeZone: 'America/New_York' });
  const link = await createLink(owner, { ...ALL_DAY, maxBookingsPerDay: 2 });
  const otherLink = await createLink(owner, { ...ALL_DAY, maxBookingsPerDay: 2 });
  await link.bookSlot(getStart(0)).expect(201);
  await link.bookSlot(getStart(1)).expect(201);
  server.clock.setTime('2027-05-12T20:00:00Z');

  expect((await link.listStarts())[0]).toBe('2027-05-13T04:00:00.000Z');
  await link.bookSlot('2027-05-13T03:00:00Z').expect(409);
  await otherLink.bookSlot('2027-05-13T02:00:00Z').expect(201);

  await owner.client.patch(`/v1/booking-links/${link.id}`).send({ maxBookingsPerDay: null });
  await link.bookSlot('2027-05-13T03:00:00Z').expect(201);
});

test('ten moves send three mails at once, and one later mail for the last time', async () => {
  const owner = await createOwner();
  const guestEmail = 'moved@example.com';
  await (await createLink(owner)).bookSlot(START, { guestEmail }).expect(201);
  const [event] = (await listBookingRecords(owner)).events;
  for (let index = 1; index <= 10; index += 1) {
    await server.waitForJobs();
    const times = { start: getStart(index), end: getStart(index + 1) };
    await owner.client.patch(`/v1/events/${event.id}`).send(times).expect(200);
  }
  expect(await listMessages(guestEmail)).toHaveLength(4);

  await database.delete(rateLimits);
  await database.execute(sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`);

  const messages = await listMessages(guestEmail);
  expect(messages).toHaveLength(5);
  expect(messages.filter(({ text }) => /(15:00|3:00)\D+(15:30|3:30)/.test(text))).toHaveLength(1);
});

test('cancelling a link’s bookings spares those that started and those of other links', async () => {
  const owner = await createOwner();
  const [link, otherLink] = [await createLink(owner, ALL_DAY), await createLink(owner, ALL_DAY)];
  const guestEmail = 'cancelled@example.com';
  await link.bookSlot(getStart(0)).expect(201);
  await otherLink.bookSlot(getStart(1)).expect(201);
  await link.bookSlot(getStart(2), { guestEmail }).expect(201);
  await link.bookSlot(getStart(3)).expect(201);
  await server.waitForJobs();
  server.clock.setTime('2027-05-12T10:10:00Z');

  await owner.client.post(`/v1/booking-links/${link.id}/cancel-bookings`).expect(200);

  const { bookings, events } = await listBookingRecords(owner);
  expect(Object.fromEntries(bookings.map(({ start, status }) => [start, status]))).toEqual({
    '2027-05-12T10:00:00.000Z': 'confirmed',
    '2027-05-12T10:30:00.000Z': 'confirmed',
    '2027-05-12T11:00:00.000Z': 'cancelled',
    '2027-05-12T11:30:00.000Z': 'cancelled',
  });
  expect(events).toHaveLength(2);
  expect(await listMessages(guestEmail)).toHaveLength(2);
});
