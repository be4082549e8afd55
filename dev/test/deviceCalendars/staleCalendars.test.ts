import { isBookingSuspended } from '@daylark/core';
import { expect, test } from 'vitest';

import { setUpBookingTests } from '../../../server/src/features/booking/test/bookingFixture.ts';
import { createConnectedAccount } from '../../../server/src/features/calendarSync/test/connectedAccount.ts';
import { connectPhone, createCalendarStore } from './testPhone';

// The clock starts on Tuesday 11 May 2027 at 09:00.
const { server, createOwner, createLink, listMessages } = await setUpBookingTests();

const NEXT_WEEK = '2027-05-18T10:00:00.000Z';
const WARNING = 'Your calendars need to sync';
const SUSPENSION = 'Your booking links have stopped taking bookings';

async function createPhoneOwner(linkFields = {}) {
  const owner = await createOwner({ timeZone: 'UTC', clockFormat: '24h' });
  const phone = await connectPhone(server, createCalendarStore(), { user: owner });
  return { owner, phone, link: await createLink(owner, linkFields) };
}

async function listMailAt(time, { email }) {
  server.clock.setTime(time);
  await server.runPeriodicJobs();
  return (await listMessages(email)).filter(({ subject }) =>
    [WARNING, SUSPENSION].includes(subject),
  );
}

test('the owner is told once after 24 hours, once after 72, and again after a later lapse', async () => {
  const { owner, phone } = await createPhoneOwner();
  expect(await listMailAt('2027-05-12T08:59:00Z', owner)).toEqual([]);

  const [warning] = await listMailAt('2027-05-12T09:00:00Z', owner);
  expect(warning.subject).toBe(WARNING);
  expect(warning.text).toMatch(/“Phone” last synced on .*11.* at 09:00\. /);
  expect(warning.text).toMatch(/stop taking bookings on Fri.*14.* at 09:00\./);
  expect(await listMailAt('2027-05-14T08:59:00Z', owner)).toHaveLength(1);

  await listMailAt('2027-05-14T09:00:00Z', owner);
  const messages = await listMailAt('2027-05-15T09:00:00Z', owner);
  expect(messages.map(({ subject }) => subject).sort()).toEqual([SUSPENSION, WARNING]);

  await phone.syncPhone();
  expect(await listMailAt('2027-05-16T08:00:00Z', owner)).toHaveLength(2);
  expect(await listMailAt('2027-05-16T09:00:00Z', owner)).toHaveLength(3);
});

test('a link takes no booking from 72 hours after the last sync until the next', async () => {
  const { phone, link } = await createPhoneOwner();
  server.clock.setTime('2027-05-14T08:59:00Z');
  expect(isBookingSuspended(phone.getRecords(), server.clock.now())).toBe(false);
  const guest = { guestEmail: 'sam@example.com' };
  await link.bookSlot('2027-05-17T10:00:00.000Z', guest).expect(201);

  server.clock.setTime('2027-05-14T09:00:00Z');
  expect(isBookingSuspended(phone.getRecords(), server.clock.now())).toBe(true);
  expect((await link.bookSlot(NEXT_WEEK)).body.error.code).toBe('link_inactive');
  expect((await server.client.get(`${link.path}/slots`)).body.error.code).toBe('link_inactive');
  expect((await server.client.get(`/book/${link.slug}`)).text).toContain('Not accepting bookings');
  await link.bookSlot('2027-05-17T10:00:00.000Z', guest).expect(201);

  await phone.syncPhone();
  await link.bookSlot(NEXT_WEEK).expect(201);
});

test('a stale account with no busy calendar stops nothing and sends no mail', async () => {
  const { owner, phone, link } = await createPhoneOwner();
  for (const id of phone.getRecords().calendar.keys()) {
    await owner.client.patch(`/v1/calendars/${id}`).send({ affectsAvailability: false });
  }

  expect(await listMailAt('2027-05-15T09:00:00Z', owner)).toEqual([]);
  await link.bookSlot(NEXT_WEEK).expect(201);
});

test('an owner whose only link is paused gets no mail', async () => {
  const { owner } = await createPhoneOwner({ active: false });
  expect(await listMailAt('2027-05-15T09:00:00Z', owner)).toEqual([]);
});

test('a provider that can sync keeps the link open, and one that fails closes it', async () => {
  const owner = await createConnectedAccount(server, 'google', { tier: 'pro' });
  const link = await createLink(owner);
  server.clock.setTime('2027-05-14T09:00:00Z');
  expect((await server.client.get(`/book/${link.slug}`)).text).not.toContain('Not accepting');

  owner.fake.revokeGrant();
  const [user] = (await owner.getRecords()).user.values();
  const [mail] = await listMailAt('2027-05-17T09:00:00Z', user);
  expect(mail).toMatchObject({ subject: SUSPENSION, text: expect.stringContaining('reconnect') });
  expect((await link.bookSlot(NEXT_WEEK)).body.error.code).toBe('link_inactive');
});
