import { getDayInterval, isDeletedAtProvider, listScheduleItems, MINUTE_MS } from '@daylark/core';
import { beforeEach, describe, expect, test } from 'vitest';

import { eventWrites } from '../../calendars/tables.ts';
import { OAUTH_PROVIDERS } from '../tables.ts';
import { type ConnectedAccount, createConnectedAccount, toUtcRange } from './connectedAccount.ts';
import { setUpSyncTests } from './setUpSyncTests.ts';

const { server, advanceClock } = await setUpSyncTests();

const countWrites = () => server.dependencies.database.$count(eventWrites);

describe.each(OAUTH_PROVIDERS)('%s', (provider) => {
  let account: ConnectedAccount;

  beforeEach(async () => {
    account = await createConnectedAccount(server, provider);
  });

  async function resolveWrite(action: string) {
    const [{ id }] = await account.listEvents();
    await account.commitEdit('resolveEventWrite', id, { action });
  }

  async function failNextWrite(operation: 'createEvent' | 'updateEvent' | 'deleteEvent') {
    account.fake.addFault({ type: 'forbidden', operation, count: 1 });
    if (operation === 'createEvent') await account.createEvent();
    else await account.commitEdit(operation, (await account.importEvent()).id, { title: 'Retro' });
    await account.syncAccount();
  }

  test.each(['updateEvent', 'deleteEvent'] as const)(
    "the provider's edit wins over %s, and is reported until acknowledged",
    async (type) => {
      const { id, externalId } = await account.importEvent();
      account.fake.updateEvent(externalId, toUtcRange('15:00-16:00'));

      await account.commitEdit(type, id, toUtcRange('09:00-10:00'));
      await account.syncAccount();

      expect(account.fake.listEvents()).toMatchObject([toUtcRange('15:00-16:00')]);
      expect(await account.listEvents()).toMatchObject([
        { ...toUtcRange('15:00-16:00'), writeStatus: 'overridden' },
      ]);
      await resolveWrite('acknowledge');
      expect(await account.listEvents()).toMatchObject([{ writeStatus: 'synced' }]);
    },
  );

  test('a provider change outside the written fields does not cancel an edit', async () => {
    const { id, externalId } = await account.importEvent();
    account.fake.updateEvent(externalId, { hasAttendees: true });

    await account.commitEdit('updateEvent', id, { title: 'Retro' });

    expect(await account.listEvents()).toMatchObject([
      { title: 'Retro', hasAttendees: true, writeStatus: 'synced' },
    ]);
  });

  test('editing an event that the provider deleted frees its time and tells the user', async () => {
    const { blockId } = await account.scheduleBlock();
    account.fake.deleteEvent(account.fake.listEvents()[0].id);

    await account.commitEdit('updateEvent', blockId, toUtcRange('09:00-10:00'));
    await account.syncAccount();

    const records = await account.getRecords();
    expect(listScheduleItems(records, getDayInterval('2027-05-12', 'UTC'))).toEqual([]);
    expect(records.block.get(blockId)).toMatchObject({ status: 'dismissed' });
    expect([...records.event.values()].map(isDeletedAtProvider)).toEqual([true]);
    const { text } = await account.client.get('/v1/account/events.ics').expect(200);
    expect(text).not.toContain('BEGIN:VEVENT');
    await resolveWrite('acknowledge');
    expect(await account.listEvents()).toEqual([]);
  });

  test.each([
    { type: 'createEvent', failedOperation: 'create', expectedTitles: ['Lunch'] },
    { type: 'updateEvent', failedOperation: 'update', expectedTitles: ['Retro'] },
    { type: 'deleteEvent', failedOperation: 'delete', expectedTitles: [] },
  ] as const)(
    'a refused $failedOperation stays visible until Retry delivers it',
    async ({ type, failedOperation, expectedTitles }) => {
      await failNextWrite(type);
      expect(await account.listEvents()).toMatchObject([
        { writeStatus: 'failed', failedOperation },
      ]);
      expect(await account.getAccount()).toMatchObject({ status: 'active' });

      await resolveWrite('retry');

      expect(account.fake.listEvents().map(({ title }) => title)).toEqual(expectedTitles);
      expect(await account.listEvents()).toMatchObject(
        expectedTitles.map((title) => ({ title, writeStatus: 'synced' })),
      );
      expect(await countWrites()).toBe(0);
    },
  );

  test.each(['updateEvent', 'deleteEvent'] as const)(
    "discarding a refused %s restores the provider's version",
    async (type) => {
      await failNextWrite(type);

      await resolveWrite('discard');

      expect(await account.listEvents()).toMatchObject([
        { title: 'Review', writeStatus: 'synced' },
      ]);
      expect(account.fake.listEvents()).toMatchObject([{ title: 'Review' }]);
      expect(await countWrites()).toBe(0);
    },
  );

  test('discarding a refused create keeps the event on the built-in calendar', async () => {
    await failNextWrite('createEvent');

    await resolveWrite('discard');

    expect(await account.listEvents()).toMatchObject([
      { calendarId: await account.findCalendarId(null), writeStatus: 'synced' },
    ]);
    expect(await countWrites()).toBe(0);
  });

  test('a further edit also delivers the refused one', async () => {
    await failNextWrite('updateEvent');
    const [{ id }] = await account.listEvents();

    await account.commitEdit('updateEvent', id, { location: 'Room 4' });

    expect(account.fake.listEvents()).toMatchObject([{ title: 'Retro', location: 'Room 4' }]);
  });

  test('a later provider edit replaces a refused one', async () => {
    await failNextWrite('updateEvent');

    account.fake.updateEvent(account.fake.listEvents()[0].id, { title: 'Planning' });
    await account.syncAccount();

    expect(await account.listEvents()).toMatchObject([
      { title: 'Planning', writeStatus: 'overridden', failedOperation: null },
    ]);
    expect(await countWrites()).toBe(0);
  });

  test('an outage of any length leaves a write pending, and polling continues', async () => {
    account.fake.addFault({ type: 'serverError', operation: 'createEvent' });
    await account.createEvent();
    account.fake.addEvent({ title: 'Review', ...toUtcRange('10:00-11:00') });

    for (let attemptCount = 1; attemptCount < 15; attemptCount += 1) {
      advanceClock(MINUTE_MS);
      await account.syncAccount();
    }
    expect(await account.listEvents()).toMatchObject([
      { title: 'Review' },
      { title: 'Lunch', writeStatus: 'pending' },
    ]);

    account.fake.clearFaults();
    advanceClock(MINUTE_MS);
    await account.syncAccount();
    expect(await account.listEvents()).toMatchObject([{}, { writeStatus: 'synced' }]);
  });
});
