import { randomUUID } from 'node:crypto';

import { DAY_MS, toInterval } from '@daylark/core';
import { describe, expect, test, vi } from 'vitest';

import { createCalendarSync } from '../../../mobile/app/Store/calendars/calendarSync';
import { OAUTH_PROVIDERS } from '../../../server/src/features/calendarSync/tables.ts';
import {
  createConnectedAccount,
  toUtcRange,
} from '../../../server/src/features/calendarSync/test/connectedAccount.ts';
import { setUpSyncTests } from '../../../server/src/features/calendarSync/test/setUpSyncTests.ts';
import { startTestDevice } from '../sync/testDevice';
import { connectPhone, createCalendarStore } from './testPhone';

const { server, advanceClock } = await setUpSyncTests();

const RANGE = toInterval({ start: '2027-05-12T00:00:00Z', end: '2027-05-13T00:00:00Z' });
const DENTIST = { title: 'Dentist', ...toUtcRange('14:00-15:00') };
const STORED_EVENTS = [
  { title: 'Review', ...toUtcRange('10:00-11:00') },
  { title: 'Trip', start: '2027-05-12', end: '2027-05-14', allDay: true, busy: true },
  { title: 'Audit', ...toUtcRange('10:00-11:00', '2027-09-01') },
];

function verifyAccount({ calendarSync, getRecords, requestSync }) {
  const [account] = getRecords().calendarAccount.values();
  return calendarSync.verifyAccount(account, RANGE, requestSync());
}

function listTitles({ getRecords }) {
  return [...getRecords().event.values()].map(({ title }) => title).sort();
}

describe.each(OAUTH_PROVIDERS)('%s', (provider) => {
  async function startPhone() {
    const account = await createConnectedAccount(server, provider);
    const events = STORED_EVENTS.map((event) => account.fake.addEvent(event));
    await account.syncAccount();
    const device = await startTestDevice(server, account);
    await device.requestSync();
    const options = { client: device.getClient(), clock: server.clock, createId: randomUUID };
    account.fake.requests.length = 0;
    const calendarSync = createCalendarSync({ ...device.services, ...options });
    return { ...account, events, phone: { ...device, calendarSync } };
  }

  test('unchanged dates cost one listing of those dates, also when a full listing is due', async () => {
    const { fake, phone, listRequests } = await startPhone();
    fake.addEvent({ title: 'Later', ...toUtcRange('10:00-11:00', '2027-08-01') });
    advanceClock(2 * DAY_MS);

    expect(await verifyAccount(phone)).toBe(true);
    await server.waitForJobs();
    await phone.requestSync();
    expect(listTitles(phone)).toEqual(['Audit', 'Review', 'Trip']);
    const ends = listRequests('listEvents').map(({ query }) => query.timeMax ?? query.endDateTime);
    expect([...new Set(ends)]).toEqual([expect.stringMatching(/^2027-05-1[45]/)]);
  });

  test('an added and a moved event are stored before the result', async () => {
    const { fake, phone, events } = await startPhone();
    fake.addEvent(DENTIST);
    fake.updateEvent(events[2].id, toUtcRange('16:00-17:00'));

    expect(await verifyAccount(phone)).toBe(true);
    expect([...phone.getRecords().event.values()]).toEqual(
      expect.arrayContaining([
        expect.objectContaining(DENTIST),
        expect.objectContaining({ title: 'Audit', start: '2027-05-12T16:00:00.000Z' }),
      ]),
    );
  });

  test('a deleted event is removed afterwards', async () => {
    const { fake, phone, events } = await startPhone();
    fake.deleteEvent(events[0].id);

    expect(await verifyAccount(phone)).toBe(true);
    await expect.poll(() => listTitles(phone)).toEqual(['Audit', 'Trip']);
  });

  test('a revoked grant fails the verification and marks the account', async () => {
    const { fake, phone, getAccount } = await startPhone();
    fake.revokeGrant();

    expect(await verifyAccount(phone)).toBe(false);
    expect((await getAccount()).status).toBe('needsReauth');
  });
});

describe('device', () => {
  async function startPhone() {
    const store = createCalendarStore('ios', 'UTC', STORED_EVENTS);
    const phone = await connectPhone(server, store);
    await phone.syncPhone();
    const listEvents = vi.spyOn(store, 'listEvents');
    const listDayCounts = () => [
      ...new Set(listEvents.mock.calls.map(([, { start, end }]) => (end - start) / DAY_MS)),
    ];
    return { store, phone, listDayCounts };
  }

  test('a new event is stored after reading only the dates concerned', async () => {
    const { store, phone, listDayCounts } = await startPhone();
    expect(await verifyAccount(phone)).toBe(true);
    store.addEvent(DENTIST);

    expect(await verifyAccount(phone)).toBe(true);
    expect(listDayCounts()).toEqual([3]);
    expect(listTitles(phone)).toEqual(['Audit', 'Dentist', 'Review', 'Trip']);
    await phone.syncPhone();
    expect(listTitles(phone)).toEqual(['Audit', 'Dentist', 'Review', 'Trip']);
  });

  test('a withdrawn permission fails the verification', async () => {
    const { store, phone } = await startPhone();
    store.permission.setValue('denied');

    expect(await verifyAccount(phone)).toBe(false);
    expect(phone.getAccount().status).toBe('needsReauth');
  });
});
