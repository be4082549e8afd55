import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, isAccountStale, MINUTE_MS, toInstantRange } from '@daylark/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { OAUTH_PROVIDERS } from '../tables.ts';
import { connectProvider, createConnectedAccount, toUtcRange } from './connectedAccount.ts';
import { setUpSyncTests } from './setUpSyncTests.ts';

const { server, advanceClock } = await setUpSyncTests();
const OFF = { visible: false, affectsAvailability: false };

function countFullListings({ listRequests }) {
  return listRequests('listEvents').filter(
    ({ query, pageNumber }) => pageNumber === 1 && !query.syncToken && !query.$deltatoken,
  ).length;
}

async function measureTraffic({ fake }, action) {
  Object.assign(fake.traffic, { requestCount: 0, byteCount: 0 });
  fake.requests.length = 0;
  await action();
  return { ...fake.traffic };
}

async function runPeriodicJobsFor(durationMs, stepMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    advanceClock(stepMs);
    await server.runPeriodicJobs();
  }
}

describe.each(OAUTH_PROVIDERS)('%s', (provider) => {
  test('a requested sync asks for changes only, until the daily full listing', async () => {
    const account = await createConnectedAccount(server, provider);
    const { fake } = account;
    const [moved, deleted] = Array.from({ length: 20 }, () =>
      fake.addEvent(toUtcRange('10:00-11:00')),
    );
    await account.syncAccount();

    const { byteCount } = await measureTraffic(account, account.syncAccount);
    expect(account.listRequests('listEvents')).toHaveLength(1);
    expect(byteCount).toBeLessThan(600);

    fake.updateEvent(moved.id, toUtcRange('07:00-08:00'));
    fake.deleteEvent(deleted.id);
    await account.syncAccount();
    const events = await account.listEvents();
    expect([events.length, events[0].start]).toEqual([19, '2027-05-12T07:00:00.000Z']);
    expect(countFullListings(account)).toBe(0);

    // A change that the provider's change list omits.
    fake.events.delete(moved.id);
    fake.addCalendar({ name: 'Family' });
    advanceClock(DAY_MS);
    await account.syncAccount();
    expect(await account.listEvents()).toHaveLength(18);
  });

  test('a calendar that is off is skipped, and catches up when it is switched on', async () => {
    const account = await createConnectedAccount(server, provider);
    const externalId = account.fake.addCalendar({ name: 'Family' }).id;
    await account.syncAccount();
    const id = await account.findCalendarId(externalId);
    await account.commitEdit('updateCalendar', id, OFF);

    await measureTraffic(account, () => account.importEvent({ calendarId: externalId }));
    expect(account.listRequests('listEvents')).toHaveLength(1);
    expect(await account.listEvents()).toEqual([]);

    await account.commitEdit('updateCalendar', id, { affectsAvailability: true });
    expect(await account.listEvents()).toMatchObject([{ title: 'Review' }]);
  });

  test('a block is followed to a calendar that is off, and on it', async () => {
    const account = await createConnectedAccount(server, provider);
    const calendarId = account.fake.addCalendar({ name: 'Family' }).id;
    const { blockId } = await account.scheduleBlock();
    await account.syncAccount();
    await account.commitEdit('updateCalendar', await account.findCalendarId(calendarId), OFF);
    const [{ id }] = account.fake.listEvents();

    for (const fields of [{ calendarId }, toUtcRange('15:00-16:00')]) {
      account.fake.updateEvent(id, fields);
      await account.syncAccount();
    }

    expect((await account.getRecords()).block.get(blockId)).toMatchObject({
      status: 'approved',
      ...toUtcRange('15:00-16:00'),
    });
  });

  test('an idle account with four calendars is polled once, before its plan, and is not stale', async () => {
    const account = await createConnectedAccount(server, provider, { timeZone: 'Asia/Tokyo' });
    for (const name of ['Family', 'Club', 'Work']) account.fake.addCalendar({ name });
    advanceClock(3 * DAY_MS);
    await server.runPeriodicJobs();
    account.fake.addEvent({ title: 'Review', ...toUtcRange('01:00-02:00', '2027-05-15') });

    // The plan is due at 07:00 in Tokyo, which is 22:00 UTC.
    const { requestCount } = await measureTraffic(account, async () => {
      await runPeriodicJobsFor(12 * HOUR_MS + 20 * MINUTE_MS, 185 * MINUTE_MS);
      expect(await account.listEvents()).toEqual([]);
      await runPeriodicJobsFor(30 * MINUTE_MS, 30 * MINUTE_MS);
      expect(await account.listEvents()).toHaveLength(1);
      await runPeriodicJobsFor(23 * HOUR_MS, 345 * MINUTE_MS);
    });

    expect(requestCount).toBeLessThanOrEqual(20);
    expect(isAccountStale(await account.getAccount(), server.clock.now())).toBe(false);
  });

  test(
    'any changes leave the same events as a first full sync does',
    { timeout: 120_000 },
    async () => {
      const day = fc.oneof(fc.integer({ min: -20, max: 60 }), fc.constantFrom(-200, 500));
      const step = fc.record({
        type: fc.constantFrom(
          'add',
          'add',
          'addSeries',
          'move',
          'rename',
          'decline',
          'cancel',
          'changeCalendar',
          'delete',
          'deleteSeries',
          'create',
          'expire',
          'switch',
          'wait',
        ),
        index: fc.nat(30),
        day,
        isPolled: fc.boolean(),
      });
      const listComparableEvents = async (user) => {
        const { event, calendar } = await user.getRecords();
        // An event made in Daylark stays when it leaves the window.
        return [...event.values()]
          .filter(({ start }) => start > '2027-03' && start < '2028-04')
          .map(({ calendarId, externalId, title, start, end, busy, isRecurring, readOnlyReason }) =>
            [
              calendar.get(calendarId).externalId,
              externalId,
              title,
              start,
              end,
              busy,
              isRecurring,
              readOnlyReason,
            ].join(),
          )
          .sort();
      };

      await fc.assert(
        fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 30 }), async (steps) => {
          const account = await createConnectedAccount(server, provider);
          const { fake } = account;
          fake.pageSize = 4;
          const calendarIds = [fake.primaryCalendarId, fake.addCalendar({ name: 'Family' }).id];
          await account.syncAccount();
          const switchedId = await account.findCalendarId(calendarIds[1]);
          for (const { type, index, day, isPolled } of steps) {
            const start = Date.parse('2027-05-11T10:00Z') + day * DAY_MS;
            const times = toInstantRange({ start, end: start + HOUR_MS });
            const fields = {
              title: `Event ${index}`,
              calendarId: calendarIds[index % 2],
              ...times,
            };
            const event = fake.listEvents()[index % fake.listEvents().length];
            const series = fake
              .listEvents()
              .filter(({ seriesId }) => seriesId && seriesId === event.seriesId);
            const updateEvent = (changes) => event && fake.updateEvent(event.id, changes);
            await {
              add: () => fake.addEvent(fields),
              addSeries: () =>
                fake.addSeries({ ...fields, timeZone: 'UTC', intervalDays: 7, count: 3 }),
              move: () => updateEvent(times),
              rename: () => updateEvent({ title: `Renamed ${index}` }),
              decline: () => updateEvent({ response: 'declined' }),
              cancel: () => updateEvent({ isCancelled: true }),
              changeCalendar: () => updateEvent({ calendarId: fields.calendarId }),
              delete: () => updateEvent({ isDeleted: true }),
              deleteSeries: () => series.forEach(({ id }) => fake.deleteEvent(id)),
              create: () => account.createEvent(),
              expire: () => fake.expireSyncTokens(),
              switch: () =>
                account.commitEdit('updateCalendar', switchedId, {
                  ...OFF,
                  visible: index % 2 === 0,
                }),
              wait: () => advanceClock(index * MINUTE_MS),
            }[type]();
            if (isPolled) await account.syncAccount();
          }
          await account.commitEdit('updateCalendar', switchedId, { visible: true });
          await account.syncAccount();

          const newUser = await server.createUser();
          await connectProvider(newUser, { provider, email: fake.email });
          await server.waitForJobs();
          expect(await listComparableEvents(account)).toEqual(await listComparableEvents(newUser));
        }),
        { seed: 21, numRuns: 4, endOnFailure: true },
      );
    },
  );
});

test.each([
  ['a sync request', (account) => account.syncAccount(), 0],
  [
    'an active booking link',
    ({ client }) =>
      client.post('/v1/booking-links').send({ id: randomUUID(), title: 'Call' }).expect(201),
    4 * DAY_MS,
  ],
])('%s returns an idle account to polls every 15 minutes', async (_name, useAccount, laterMs) => {
  const account = await createConnectedAccount(server, 'google', { tier: 'pro' });
  await runPeriodicJobsFor(3 * DAY_MS, 3 * DAY_MS);
  await useAccount(account);

  for (const [index, delayMs] of [
    15 * MINUTE_MS,
    15 * MINUTE_MS + laterMs,
    15 * MINUTE_MS,
  ].entries()) {
    account.fake.addEvent(toUtcRange('10:00-11:00'));
    await runPeriodicJobsFor(delayMs, delayMs);
    expect(await account.listEvents()).toHaveLength(index + 1);
  }
});

test('an Outlook calendar that refuses delta queries is listed in full, with one request', async () => {
  const account = await createConnectedAccount(server, 'outlook');
  account.fake.updateCalendar(account.fake.primaryCalendarId, { isUntracked: true });
  await account.importEvent();

  await measureTraffic(account, () => account.importEvent());

  expect(await account.listEvents()).toHaveLength(2);
  expect(account.listRequests('listEvents')).toHaveLength(1);
});
