import {
  DAY_MS,
  getBusyIntervals,
  getDayInterval,
  listScheduleItems,
  MINUTE_MS,
  toInterval,
} from '@daylark/core';
import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';

import { events } from '../../calendars/tables.ts';
import { refreshStaleAccounts } from '../syncSchedule.ts';
import { OAUTH_PROVIDERS } from '../tables.ts';
import { createConnectedAccount, toUtcRange } from './connectedAccount.ts';
import { setUpSyncTests } from './setUpSyncTests.ts';

const { server, deletionOrigins, advanceClock } = await setUpSyncTests();

describe.each(OAUTH_PROVIDERS)('%s', (provider) => {
  test('an all-day event stays on its date in every zone', async () => {
    const account = await createConnectedAccount(server, provider, {
      timeZone: 'America/Los_Angeles',
    });
    await account.importEvent({ start: '2027-06-15', end: '2027-06-16' });

    for (const timeZone of ['America/Los_Angeles', 'Asia/Tokyo']) {
      await account.commitEdit('updateUser', account.userId, { timeZone });
      await account.syncAccount();
      const records = await account.getRecords();
      const itemCounts = ['2027-06-14', '2027-06-15', '2027-06-16'].map(
        (date) => listScheduleItems(records, getDayInterval(date, timeZone)).length,
      );
      expect(itemCounts).toEqual([0, 1, 0]);
    }
    expect(await account.listEvents()).toMatchObject([
      { start: '2027-06-15', end: '2027-06-16', allDay: true },
    ]);
  });

  test('declined, cancelled and free events are not busy', async () => {
    const { fake, syncAccount, getRecords } = await createConnectedAccount(server, provider);
    fake.addEvent({ title: 'Declined', ...toUtcRange('09:00-10:00'), response: 'declined' });
    fake.addEvent({ title: 'Cancelled', ...toUtcRange('10:00-11:00'), isCancelled: true });
    fake.addEvent({ title: 'Free', ...toUtcRange('11:00-12:00'), showAs: 'free' });
    fake.addEvent({ title: 'Free day', start: '2027-05-12', end: '2027-05-13', showAs: 'free' });
    fake.addEvent({ title: 'Accepted', ...toUtcRange('12:00-13:00'), response: 'accepted' });

    await syncAccount();

    expect(getBusyIntervals(await getRecords(), getDayInterval('2027-05-12', 'UTC'))).toEqual([
      toInterval(toUtcRange('12:00-13:00')),
    ]);
  });

  test('a failure on page 2 deletes nothing, and the retry catches up', async () => {
    const { fake, syncAccount, listEvents } = await createConnectedAccount(server, provider);
    fake.pageSize = 10;
    const [deletedEvent] = Array.from({ length: 23 }, (_, index) =>
      fake.addEvent({ title: `Event ${index}`, ...toUtcRange('14:00-15:00') }),
    );
    await syncAccount();
    expect(await listEvents()).toHaveLength(23);

    fake.deleteEvent(deletedEvent.id);
    fake.expireSyncTokens();
    fake.addFault({ type: 'serverError', operation: 'listEvents', pageNumber: 2 });
    await syncAccount();
    expect(await listEvents()).toHaveLength(23);

    fake.clearFaults();
    await vi.waitFor(async () => expect(await listEvents()).toHaveLength(22), {
      timeout: 15_000,
      interval: 200,
    });
  });

  test('one occurrence of a series is deleted and another is moved', async () => {
    const { fake, syncAccount, listEvents } = await createConnectedAccount(server, provider);
    const series = { title: 'Weekly', timeZone: 'Europe/Oslo', intervalDays: 7, count: 3 };
    const [, second, third] = fake.addSeries({
      ...series,
      ...toUtcRange('09:00-10:00', '2027-05-11'),
    });
    await syncAccount();

    fake.deleteEvent(second.id);
    fake.updateEvent(third.id, toUtcRange('13:00-14:00', '2027-05-25'));
    await syncAccount();

    expect(await listEvents()).toMatchObject([
      { start: '2027-05-11T09:00:00.000Z', isRecurring: true },
      { start: '2027-05-25T13:00:00.000Z', isRecurring: true },
    ]);
  });

  test('a malformed event keeps its stored copy and does not stop the others', async () => {
    const account = await createConnectedAccount(server, provider);
    const { externalId } = await account.importEvent();
    account.fake.updateEvent(externalId, { isMalformed: true });
    account.fake.addEvent({ title: '', ...toUtcRange('12:00-13:00') });

    await account.syncAccount();

    expect(await account.listEvents()).toMatchObject([{ title: 'Review' }, { title: 'Busy' }]);
    expect(await account.getAccount()).toMatchObject({ status: 'active' });
  });

  test('a poll with nothing new writes no event rows', async () => {
    const account = await createConnectedAccount(server, provider);
    await account.importEvent();
    await account.scheduleBlock();
    const selectRowVersions = () =>
      server.dependencies.database
        .select({ xmin: sql`xmin::text` })
        .from(events)
        .orderBy(events.id);
    const rowVersions = await selectRowVersions();

    advanceClock(MINUTE_MS);
    await account.syncAccount();

    expect(await account.getAccount()).toMatchObject({ lastSyncAt: '2027-05-11T09:01:00.000Z' });
    expect(await selectRowVersions()).toEqual(rowVersions);
  });

  test('an account is polled every 15 minutes', async () => {
    const { fake, listEvents } = await createConnectedAccount(server, provider);
    fake.addEvent({ title: 'Review', ...toUtcRange('10:00-11:00') });

    advanceClock(14 * MINUTE_MS);
    await server.runPeriodicJobs();
    expect(await listEvents()).toHaveLength(0);

    advanceClock(MINUTE_MS);
    await server.runPeriodicJobs();
    expect(await listEvents()).toHaveLength(1);
  });

  test('a lasting 429 sets the error status, keeps the events and recovers at the next poll', async () => {
    const account = await createConnectedAccount(server, provider);
    await account.importEvent();
    account.fake.addFault({ type: 'rateLimit' });

    await account.syncAccount();
    expect(await account.getAccount()).toMatchObject({ status: 'active' });
    for (let retryCount = 0; retryCount < 5; retryCount += 1) {
      advanceClock(MINUTE_MS);
      await account.syncAccount();
    }
    expect(await account.getAccount()).toMatchObject({ status: 'error' });
    expect(await account.listEvents()).toHaveLength(1);

    account.fake.clearFaults();
    advanceClock(15 * MINUTE_MS);
    await server.runPeriodicJobs();
    expect(await account.getAccount()).toMatchObject({ status: 'active' });
  });

  test("the calendar list follows the provider and keeps the user's switches", async () => {
    const account = await createConnectedAccount(server, provider);
    const { id: externalId } = account.fake.addCalendar({ name: 'Family' });
    await account.importEvent({ calendarId: externalId });
    const calendarId = await account.findCalendarId(externalId);
    await account.commitEdit('updateCalendar', calendarId, {
      visible: false,
      isDefaultWrite: true,
    });

    account.fake.updateCalendar(externalId, { name: 'Home', role: 'reader' });
    await account.syncAccount();

    const { calendar } = await account.getRecords();
    expect(calendar.get(calendarId)).toMatchObject({
      name: 'Home',
      visible: false,
      writable: false,
      isDefaultWrite: false,
    });
    expect(calendar.get(await account.findCalendarId(null))).toMatchObject({
      isDefaultWrite: true,
    });

    account.fake.removeCalendar(externalId);
    await account.syncAccount();

    expect((await account.getRecords()).calendar.has(calendarId)).toBe(false);
    expect(await account.listEvents()).toEqual([]);
  });

  test('a calendar that refuses its listing keeps its events and marks the account', async () => {
    const account = await createConnectedAccount(server, provider);
    await account.importEvent();
    account.fake.addFault({ type: 'forbidden', operation: 'listEvents' });

    await account.syncAccount();

    expect(await account.listEvents()).toHaveLength(1);
    expect(await account.getAccount()).toMatchObject({ status: 'error' });
  });

  test('old provider events leave the window, while events made in Daylark stay', async () => {
    const account = await createConnectedAccount(server, provider);
    const { id: importedId } = await account.importEvent();
    const createdId = await account.createEvent();

    // Two steps, because an Outlook refresh token lasts 90 days.
    for (const dayCount of [60, 60]) {
      advanceClock(dayCount * DAY_MS);
      await server.runPeriodicJobs();
    }

    expect(await server.dependencies.database.select().from(events)).toMatchObject([
      { id: createdId },
    ]);
    expect(deletionOrigins.get(importedId)).toBe('calendarWindow');
    expect(account.fake.listEvents()).toHaveLength(2);
  });
});

test('no request is sent before Retry-After has passed', async () => {
  const account = await createConnectedAccount(server, 'outlook');
  account.fake.addFault({ type: 'rateLimit', retryAfterSec: 120, count: 1 });
  await account.syncAccount();
  const requestCount = account.fake.requests.length;

  advanceClock(119_000);
  await account.createEvent();
  await account.syncAccount();
  await server.runPeriodicJobs();
  expect(account.fake.requests).toHaveLength(requestCount);

  advanceClock(1000);
  await server.runPeriodicJobs();
  expect(account.fake.listEvents()).toHaveLength(1);
});

test('refreshStaleAccounts polls only accounts older than maxAgeMs', async () => {
  const { fake, userId, listEvents } = await createConnectedAccount(server, 'google');
  fake.addEvent({ title: 'Review', ...toUtcRange('10:00-11:00') });
  const options = { maxAgeMs: MINUTE_MS, timeoutMs: 10_000 };

  await refreshStaleAccounts(server.dependencies, userId, options);
  expect(await listEvents()).toHaveLength(0);

  advanceClock(MINUTE_MS);
  expect(await refreshStaleAccounts(server.dependencies, userId, options)).toBe(true);
  expect(await listEvents()).toHaveLength(1);
});
