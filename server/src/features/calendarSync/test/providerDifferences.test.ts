import { HOUR_MS } from '@daylark/core';
import { expect, test } from 'vitest';

import { decryptJson, encryptJson } from '../encryption.ts';
import { providerConnections } from '../tables.ts';
import { connectProvider, createConnectedAccount, toUtcRange } from './connectedAccount.ts';
import { setUpSyncTests } from './setUpSyncTests.ts';

const { server, advanceClock } = await setUpSyncTests();

async function addCalendar(account, fields) {
  const externalId = account.fake.addCalendar({ name: 'Team', ...fields }).id;
  await account.syncAccount();
  const id = await account.findCalendarId(externalId);
  return { id, externalId, getRecord: async () => (await account.getRecords()).calendar.get(id) };
}

test('a Google calendar that the user only manages does not start as busy', async () => {
  const account = await createConnectedAccount(server, 'google');
  const own = await addCalendar(account, {});
  const managed = await addCalendar(account, { dataOwner: 'lead@example.com' });

  expect(await own.getRecord()).toMatchObject({ affectsAvailability: true });
  expect(await managed.getRecord()).toMatchObject({ writable: true, affectsAvailability: false });
});

test('hiding a calendar in Google keeps its busy time, and one found hidden starts off', async () => {
  const account = await createConnectedAccount(server, 'google');
  const calendar = await addCalendar(account, {});
  await account.importEvent({ calendarId: calendar.externalId });

  account.fake.updateCalendar(calendar.externalId, { isHidden: true });
  const hidden = await addCalendar(account, { isHidden: true });

  expect(await calendar.getRecord()).toMatchObject({ visible: true, affectsAvailability: true });
  expect(await account.listEvents()).toMatchObject([{ title: 'Review', busy: true }]);
  expect(await hidden.getRecord()).toMatchObject({ visible: false, affectsAvailability: false });
});

test('an event in a shared Outlook calendar is created, changed and deleted, also after a refresh', async () => {
  const account = await createConnectedAccount(server, 'outlook');
  const { id: calendarId, externalId } = await addCalendar(account, { role: 'writer' });
  const id = await account.createEvent({ calendarId });
  advanceClock(2 * HOUR_MS);

  await account.commitEdit('updateEvent', id, { title: 'Brunch' });
  expect(account.fake.listEvents()).toMatchObject([{ title: 'Brunch', calendarId: externalId }]);
  await account.commitEdit('deleteEvent', id);
  expect(account.fake.listEvents()).toEqual([]);
});

test('an Outlook grant from before the shared scope refreshes, and writes there once reconnected', async () => {
  const account = await createConnectedAccount(server, 'outlook');
  const { accountId, fake } = account;
  const withheldScopes = ['Calendars.ReadWrite.Shared'];
  await connectProvider(account, {
    provider: 'outlook',
    accountId,
    email: fake.email,
    withheldScopes,
  });
  await server.waitForJobs();
  const { config, database } = server.dependencies;
  const [connection] = await database.select().from(providerConnections);
  const { accessToken, refreshToken } = await decryptJson(config, connection.encryptedTokens);
  const encryptedTokens = await encryptJson(config, { accessToken, refreshToken });
  await database.update(providerConnections).set({ encryptedTokens });
  advanceClock(2 * HOUR_MS);

  const shared = await addCalendar(account, { role: 'writer' });
  await account.createEvent();
  expect(fake.listEvents()).toMatchObject([{ title: 'Lunch' }]);
  expect(await shared.getRecord()).toMatchObject({ writable: false });

  await account.reconnectAccount();
  expect(await shared.getRecord()).toMatchObject({ writable: true });
});

test('a block that Outlook still finds in Deleted Items is dismissed', async () => {
  const account = await createConnectedAccount(server, 'outlook');
  const { blockId } = await account.scheduleBlock();
  account.fake.findsDeletedEvents = true;
  account.fake.deleteEvent(account.fake.listEvents()[0].id);

  await account.syncAccount();

  expect((await account.getRecords()).block.get(blockId)).toMatchObject({ status: 'dismissed' });
});

test('Outlook gets times in the user’s zone', async () => {
  const account = await createConnectedAccount(server, 'outlook', { timeZone: 'Europe/Vienna' });

  await account.createEvent(toUtcRange('12:00-13:00'));

  expect(account.listRequests('createEvent')).toMatchObject([
    { body: { start: { dateTime: '2027-05-12T14:00:00.000', timeZone: 'Europe/Vienna' } } },
  ]);
});

test.each([
  ['Europe/Vienna', '00:30-01:30'],
  ['Europe/Vienna', '01:15-01:45'],
  ['Europe/Vienna', '00:45-01:15'],
  ['Antarctica/Troll', '12:00-13:00'],
])(
  'Outlook keeps the instants in %s at %s UTC on the day the clocks go back',
  async (timeZone, hours) => {
    const account = await createConnectedAccount(server, 'outlook', { timeZone });
    const times = toUtcRange(hours, '2027-10-31');
    const movedId = await account.createEvent();

    await account.createEvent(times);
    await account.commitEdit('updateEvent', movedId, times);

    expect(account.fake.listEvents()).toMatchObject([times, times]);
  },
);

test('on Android a calendar’s consent returns only to the app’s package', async () => {
  const { headers } = await server.client
    .get('/v1/public/calendar-callback?state=unknown')
    .set('User-Agent', 'Mozilla/5.0 (Linux; Android 10; K)')
    .expect(303);

  expect(headers.location).toMatch(/^intent:\/\/calendar-connected\?.*;package=app\.daylark;end$/);
});
