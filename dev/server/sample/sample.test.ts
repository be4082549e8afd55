import {
  getUser,
  isOfferHeld,
  listAwaitingOffers,
  listOfferOptions,
  toWallTime,
} from '@daylark/core';
import { afterAll, expect, test } from 'vitest';

import { createTestServer } from '../../../server/test/createTestServer.ts';

const server = await createTestServer();
afterAll(server.stop);

async function createSample(now: string, body: object) {
  server.clock.setTime(now);
  const response = await server.client.post('/dev/sample-accounts').send(body).expect(201);
  const user = server.createClient(response.body);
  const records = await user.getRecords();
  const [plan] = records.dailyPlan.values();
  const blocks = [...records.block.values()].sort((left, right) =>
    left.start.localeCompare(right.start),
  );
  return { user, records, plan, blocks: blocks.filter(({ status }) => status === 'proposed') };
}

test('a Tuesday morning has four areas, five calendars and a plan that rests from Monday’s run', async () => {
  const { records, blocks } = await createSample('2027-05-11T09:00:00+05:30', {
    timeZone: 'Asia/Kolkata',
  });

  const listNames = (table) => [...table.values()].map(({ name }) => name).sort();
  expect(listNames(records.area)).toEqual(['Health', 'Personal', 'School', 'Work']);
  expect(listNames(records.calendar)).toEqual([
    'Daylark',
    'Family',
    'Holidays',
    'University',
    'Work',
  ]);
  expect(
    blocks.map(({ start, taskId, goalId }) => [
      toWallTime(Date.parse(start), 'Asia/Kolkata'),
      (records.task.get(taskId) ?? records.goal.get(goalId)).title,
    ]),
  ).toEqual([
    ['09:00', 'Send the budget draft'],
    ['11:15', 'Statistics problem set'],
  ]);
});

test.each([
  ['2027-03-08T00:10:00-05:00', '2027-03-08'],
  ['2027-03-08T08:30:00-05:00', '2027-03-08'],
  ['2027-03-09T10:59:00-05:00', '2027-03-09'],
  ['2027-03-09T13:59:00-05:00', '2027-03-09'],
  ['2027-03-09T16:59:00-05:00', '2027-03-09'],
  ['2027-03-09T18:59:00-05:00', '2027-03-09'],
  ['2027-03-10T20:20:00-05:00', '2027-03-11'],
  ['2027-03-12T23:50:00-05:00', '2027-03-13'],
  ['2027-03-13T13:00:00-05:00', '2027-03-13'],
  ['2027-03-14T03:00:00-04:00', '2027-03-14'],
  ['2027-03-14T22:00:00-04:00', '2027-03-15'],
])('at %s the sample has a plan for %s that can be approved', async (now, expectedDate) => {
  const { user, plan, blocks } = await createSample(now, { timeZone: 'America/New_York' });

  expect(plan).toMatchObject({ date: expectedDate, status: 'draft' });
  expect(blocks.length).toBeGreaterThanOrEqual(2);
  await user.client.post(`/v1/plans/${plan.id}/approve`).send({}).expect(200);
});

test.each(['2027-05-11T09:00:00Z', '2027-05-13T22:00:00Z', '2027-05-16T12:00:00Z'])(
  'at %s the sample has an accepted offer, and a held one whose slots are all free',
  async (instant) => {
    const { records } = await createSample(instant, { timeZone: 'UTC' });
    const now = Date.parse(instant);
    const [offer] = listAwaitingOffers(records, now);
    const listStatuses = (items) => [...items].map(({ status }) => status).sort();

    expect(listStatuses(records.slotOffer.values())).toEqual(['accepted', 'open']);
    expect(isOfferHeld(offer, now)).toBe(true);
    expect(listStatuses(listOfferOptions(records, offer, now))).toEqual(['free', 'free', 'free']);
  },
);

test('the sample has a booking link with two confirmed bookings', async () => {
  const { records } = await createSample('2027-05-11T09:00:00Z', { timeZone: 'UTC' });
  const eventTitles = [...records.booking.values()].map(
    ({ eventId }) => records.event.get(eventId).title,
  );

  expect([...records.bookingLink.values()]).toMatchObject([
    { title: 'Intro call', active: true, slug: expect.stringMatching(/^\w{8,32}$/) },
  ]);
  expect(eventTitles.sort()).toEqual(['Maya Okafor: Intro call', 'Tomás Rivera: Intro call']);
});

test('the sample can be on the free tier', async () => {
  const { records } = await createSample('2027-05-11T09:00:00Z', { tier: 'free' });

  expect(getUser(records).tier).toBe('free');
});

test('a sync changes none of the sample’s events', async () => {
  const { user, records } = await createSample('2027-05-11T09:00:00Z', { timeZone: 'UTC' });
  server.clock.setTime('2027-05-11T09:20:00Z');
  await user.client.post('/v1/calendar-syncs').send({}).expect(200, { isFinished: true });
  const syncedRecords = await user.getRecords();

  expect([...syncedRecords.calendarAccount.values()]).toMatchObject(
    Array(2).fill({ status: 'active', lastSyncAt: '2027-05-11T09:20:00.000Z' }),
  );
  expect(records.event.size).toBeGreaterThan(100);
  expect(syncedRecords.event).toEqual(records.event);
});
