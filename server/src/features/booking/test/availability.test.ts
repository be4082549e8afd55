import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import {
  connectProvider,
  createConnectedAccount,
} from '../../calendarSync/test/connectedAccount.ts';
import {
  createEvent,
  listBookingRecords,
  setUpBookingTests,
  START,
  toDailyHours,
} from './bookingFixture.ts';

const { server, createOwner, createLink } = await setUpBookingTests();

test.each([
  ['the same start', '2027-07-13T09:00:00.000Z', '2027-07-13T09:00:00.000Z'],
  ['overlapping starts', '2027-07-13T13:00:00.000Z', '2027-07-13T13:15:00.000Z'],
])('of two guests with %s, exactly one is confirmed', async (_name, ...starts) => {
  server.clock.setTime('2027-07-12T11:00Z');
  const owner = await createOwner({ timeZone: 'Europe/London' });
  const link = await createLink(owner, { hours: toDailyHours('09:00', '17:00'), bufferMin: 0 });

  const responses = await Promise.all(starts.map((start) => link.bookSlot(start)));

  expect(responses.map(({ body }) => body.status ?? body.error.code).sort()).toEqual([
    'confirmed',
    'slot_taken',
  ]);
  expect(await listBookingRecords(owner)).toMatchObject({ bookings: [{}], events: [{}] });
  expect((await link.listStarts()).filter((start) => starts.includes(start))).toEqual([]);
});

test('a start that was never offered is refused and writes nothing', async () => {
  server.clock.setTime('2027-04-13T13:40Z');
  const owner = await createOwner({ timeZone: 'America/Toronto' });
  await createEvent(owner, { start: '2027-04-14T14:00Z', end: '2027-04-14T15:00Z' });
  const link = await createLink(owner, { hours: toDailyHours('09:00', '12:00'), bufferMin: 0 });
  const initialRecords = await owner.getRecords();

  for (const start of [
    '2027-04-14T10:00Z',
    '2027-04-14T14:15Z',
    '2027-04-13T13:00Z',
    '2027-05-19T13:00Z',
    '2027-04-14T15:07Z',
  ]) {
    expect((await link.bookSlot(start).expect(409)).body.error.code).toBe('slot_taken');
  }

  expect(await owner.getRecords()).toEqual(initialRecords);
  await link.bookSlot('2027-04-14T11:30-04:00').expect(201);
});

test('the link’s buffer surrounds an event on another calendar', async () => {
  server.clock.setTime('2027-11-16T17:00Z');
  const owner = await createConnectedAccount(server, 'google', {
    tier: 'pro',
    timeZone: 'Europe/Zurich',
  });
  await owner.importEvent({ start: '2027-11-17T13:30:00.000Z', end: '2027-11-17T14:15:00.000Z' });
  const link = await createLink(owner, {
    hours: toDailyHours('13:00', '16:30'),
    bufferMin: 20,
    calendarId: await owner.findCalendarId(null),
  });

  expect(await link.listStarts('2027-11-17')).toEqual(
    ['12:00', '12:15', '12:30', '14:45', '15:00'].map((time) => `2027-11-17T${time}:00.000Z`),
  );
  await link.bookSlot('2027-11-17T13:45+01:00').expect(409);
  await link.bookSlot('2027-11-17T15:30+01:00').expect(409);
});

test('the cached events of an account that needs reauthorization still block', async () => {
  server.clock.setTime('2027-10-12T15:55Z');
  const owner = await createConnectedAccount(server, 'google', {
    tier: 'pro',
    timeZone: 'Europe/Stockholm',
  });
  const outlook = server.calendarFakes.outlook.createAccount({
    email: `${randomUUID()}@example.com`,
  });
  outlook.addEvent({ start: '2027-10-13T08:00:00.000Z', end: '2027-10-13T09:00:00.000Z' });
  const { body: account } = await connectProvider(owner, {
    provider: 'outlook',
    email: outlook.email,
  });
  await server.waitForJobs();
  const link = await createLink(owner, {
    hours: toDailyHours('09:00', '12:00'),
    durationMin: 60,
    bufferMin: 0,
  });

  outlook.revokeGrant();
  server.clock.setTime('2027-10-12T16:00Z');

  expect(await link.listStarts('2027-10-13')).toEqual([
    '2027-10-13T07:00:00.000Z',
    '2027-10-13T09:00:00.000Z',
  ]);
  await server.waitForJobs();
  expect((await owner.getRecords()).calendarAccount.get(account.id)?.status).toBe('needsReauth');
  await link.bookSlot('2027-10-13T08:00Z').expect(409);
});

test('a booking finds a provider’s event that landed after the listing’s last refresh', async () => {
  const owner = await createConnectedAccount(server, 'google', { tier: 'pro' });
  const link = await createLink(owner);
  owner.fake.addEvent({ start: START, end: '2027-05-12T11:00:00.000Z' });

  server.clock.setTime('2027-05-11T09:00:05Z');
  expect(await link.listStarts()).toContain(START);

  await link.bookSlot().expect(409);
});

test('a booking blocks its slot even when its event does not', async () => {
  const owner = await createOwner();
  const link = await createLink(owner);
  await owner.client
    .patch(`/v1/calendars/${link.calendarId}`)
    .send({ affectsAvailability: false })
    .expect(200);

  await link.bookSlot().expect(201);

  await link.bookSlot().expect(409);
  await link.bookSlot('2027-05-12T10:30Z').expect(409);
  await link.bookSlot('2027-05-12T10:45Z').expect(201);
});

test('a booking made during a provider outage reaches the provider afterwards', async () => {
  const owner = await createConnectedAccount(server, 'google', { tier: 'pro' });
  const link = await createLink(owner);
  owner.fake.addFault({ type: 'serverError' });
  server.clock.setTime('2027-05-11T09:05:00Z');

  await link.bookSlot().expect(201);
  await server.waitForJobs();
  expect(owner.fake.createSnapshot().events).toEqual([]);

  owner.fake.clearFaults();
  server.clock.setTime('2027-05-11T10:00:00Z');
  await server.runPeriodicJobs();
  expect(owner.fake.createSnapshot().events).toMatchObject([{ title: 'Sam Lee: Intro call' }]);
  expect((await listBookingRecords(owner)).bookings).toMatchObject([{ status: 'confirmed' }]);
});

test('a provider that never answers delays a guest only until the timeout', async () => {
  const owner = await createConnectedAccount(server, 'outlook', { tier: 'pro' });
  const link = await createLink(owner);
  owner.fake.addFault({ type: 'noResponse' });
  server.clock.setTime('2027-05-11T09:05:00Z');

  await link.bookSlot().expect(201);

  expect(await owner.getAccount()).toMatchObject({
    status: 'active',
    lastSyncAt: '2027-05-11T09:00:00.000Z',
  });
  owner.fake.clearFaults();
});
