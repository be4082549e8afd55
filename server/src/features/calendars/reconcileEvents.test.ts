import { randomUUID } from 'node:crypto';

import { getDayInterval, listScheduleItems, toUpsert } from '@daylark/core';
import { beforeEach, expect, test } from 'vitest';

import { buildCalendar, buildCalendarAccount } from '../../../../core/test/builders.ts';
import { runUserTransaction } from '../../db/runUserTransaction.ts';
import {
  type ConnectedAccount,
  createConnectedAccount,
  toUtcRange,
} from '../calendarSync/test/connectedAccount.ts';
import { setUpSyncTests } from '../calendarSync/test/setUpSyncTests.ts';
import type { ExternalEvent } from './externalEvents.ts';
import { reconcileEvents } from './reconcileEvents.ts';

const DAY = getDayInterval('2027-05-12', 'UTC');

const { server } = await setUpSyncTests();
const deviceAccount = buildCalendarAccount({ provider: 'device' });
const deviceCalendar = buildCalendar({ accountId: deviceAccount.id, externalId: '1' });

let account: ConnectedAccount;

beforeEach(async () => {
  account = await createConnectedAccount(server, 'google');
  await account.saveChanges([
    toUpsert('calendarAccount', deviceAccount),
    toUpsert('calendar', deviceCalendar),
  ]);
});

function uploadEvents(overrides: Partial<ExternalEvent>[], window = DAY) {
  const events = overrides.map((fields) => ({
    externalId: randomUUID(),
    title: 'Review',
    ...toUtcRange('10:00-11:00'),
    allDay: false,
    location: null,
    busy: true,
    isRecurring: false,
    hasAttendees: false,
    readOnlyReason: null,
    ...fields,
  }));
  return runUserTransaction(server.dependencies, account.userId, (tx) =>
    reconcileEvents(tx, { calendarId: deviceCalendar.id, window, events }),
  );
}

test("an event from both the phone and Google shows once, as Google's copy", async () => {
  const { id } = await account.importEvent();
  await uploadEvents([{ title: ' Review ', start: '2027-05-12T12:00:00+02:00' }]);

  expect(listScheduleItems(await account.getRecords(), DAY)).toMatchObject([{ id }]);
});

test('withdrawn permission hides device events and keeps their time busy', async () => {
  await uploadEvents([{}]);
  await account.saveChanges([
    toUpsert('calendarAccount', { ...deviceAccount, status: 'needsReauth' }),
  ]);

  expect(listScheduleItems(await account.getRecords(), DAY)).toMatchObject([
    { visible: false, busy: true },
  ]);
});

test('unusable text is repaired, and unusable times and repeated ids are skipped', async () => {
  await uploadEvents([
    { title: '😀'.repeat(201), ...toUtcRange('08:00-09:00') },
    { title: 'A\0B\ud800', externalId: 'repeated', ...toUtcRange('09:00-09:00') },
    { title: 'Repeat', externalId: 'repeated' },
    { title: ' ' },
    { title: 'Reversed', ...toUtcRange('12:00-11:00') },
    { title: 'Unparsable', start: 'soon' },
    { title: 'Timed all-day', allDay: true },
  ]);

  expect((await account.listEvents()).map(({ title }) => title)).toEqual([
    `${'😀'.repeat(199)}…`,
    'A B',
    'Busy',
  ]);
});

test('a listing removes only the events inside its window', async () => {
  await uploadEvents([{}, { title: 'Next day', ...toUtcRange('00:00-01:00', '2027-05-13') }]);

  await uploadEvents([]);

  expect(await account.listEvents()).toMatchObject([{ title: 'Next day' }]);
});

test('an event whose create has no recorded result is not imported as a second one', async () => {
  const id = await account.createEvent({ calendarId: deviceCalendar.id });

  await uploadEvents([{ title: 'Lunch', ...toUtcRange('12:00-13:00') }]);

  expect(await account.listEvents()).toMatchObject([{ id, writeStatus: 'pending' }]);
});
