import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test, vi } from 'vitest';

import { eventWrites } from '../../../server/src/features/calendars/tables.ts';
import { createTestServer } from '../../../server/test/createTestServer.ts';
import { createNetworkError } from '../sync/testDevice';
import { connectPhone, createCalendarStore, PLATFORMS } from './testPhone';

const server = await createTestServer();
afterAll(server.stop);

const TIMES = { start: '2027-05-12T10:00:00.000Z', end: '2027-05-12T11:00:00.000Z' };

function createLunch(phone, fields = {}) {
  return phone.submitEdit('createEvent', {
    calendarId: phone.calendarId,
    title: 'Lunch',
    ...TIMES,
    ...fields,
  });
}

function dropCompletionReports(phone) {
  phone.setInterceptor((config, sendRequest) =>
    config.url.endsWith('/complete') ? Promise.reject(createNetworkError(config)) : sendRequest(),
  );
}

function updateStoredEvents(store, fields) {
  store.saveEvents(store.loadEvents().map((event) => ({ ...event, ...fields })));
}

async function scheduleBlock(phone) {
  const id = randomUUID();
  phone.submitEdit('updateCalendar', { isDefaultWrite: true }, phone.calendarId);
  const taskId = phone.submitEdit('createTask', { title: 'Essay', estimateMin: 60 });
  phone.submitEdit('scheduleBlocks', { taskId, blocks: [{ id, ...TIMES }] }, id);
  await phone.syncPhone();
  return id;
}

describe.each(PLATFORMS)('on %s', (platform) => {
  test('a create, an update of only the changed field, and a delete reach the phone', async () => {
    const store = createCalendarStore(platform);
    const updateEvent = vi.spyOn(store, 'updateEvent');
    const phone = await connectPhone(server, store);
    const id = createLunch(phone);
    phone.submitEdit('updateEvent', { title: 'Brunch' }, id);
    await phone.syncPhone();

    expect(store.loadEvents()).toMatchObject([{ title: 'Brunch', ...TIMES }]);
    expect(updateEvent.mock.calls.map(([, details]) => details)).toEqual([{ title: 'Brunch' }]);
    expect(phone.listEvents()).toMatchObject([{ id, title: 'Brunch', writeStatus: 'synced' }]);

    phone.submitEdit('deleteEvent', {}, id);
    await phone.syncPhone();
    expect(store.loadEvents()).toEqual([]);
    expect(phone.listEvents()).toEqual([]);
  });

  test.each(['Europe/Athens', 'America/Los_Angeles'])(
    'an all-day event written in %s keeps its dates',
    async (timeZone) => {
      const store = createCalendarStore(platform, timeZone);
      const phone = await connectPhone(server, store);
      const dates = { start: '2027-07-20', end: '2027-07-22' };
      createLunch(phone, dates);
      await phone.syncPhone();

      expect(store.loadEvents()).toMatchObject([dates]);
      expect(phone.listEvents()).toMatchObject([{ ...dates, writeStatus: 'synced' }]);
    },
  );
});

test('an edit of one iOS instance leaves the rest of its series', async () => {
  const store = createCalendarStore('ios', 'UTC', [{ title: 'Yoga', ...TIMES, isWeekly: true }]);
  const phone = await connectPhone(server, store);
  const { id } = phone.listEvents()[1];
  phone.submitEdit(
    'updateEvent',
    { start: '2027-05-19T15:00:00Z', end: '2027-05-19T16:00:00Z' },
    id,
  );
  await phone.syncPhone();

  expect(phone.listEvents().slice(0, 3)).toMatchObject([
    { start: '2027-05-12T10:00:00.000Z' },
    { id, start: '2027-05-19T15:00:00.000Z', writeStatus: 'synced' },
    { start: '2027-05-26T10:00:00.000Z' },
  ]);
});

test('an edit reaches an iOS event that findEvent misses', async () => {
  const store = createCalendarStore('ios', 'UTC', [{ title: 'Lunch', ...TIMES }]);
  const phone = await connectPhone(server, store);
  phone.submitEdit('updateEvent', { title: 'Brunch' }, phone.listEvents()[0].id);
  await phone.syncPhone();

  expect(store.loadEvents()).toMatchObject([{ title: 'Brunch' }]);
  expect(phone.listEvents()).toMatchObject([{ title: 'Brunch', writeStatus: 'synced' }]);
});

test('a create whose report is lost is written once', async () => {
  const store = createCalendarStore();
  const phone = await connectPhone(server, store);
  const id = createLunch(phone);
  dropCompletionReports(phone);
  await phone.syncPhone();
  await phone.syncPhone();
  expect(phone.listEvents()).toMatchObject([{ id, writeStatus: 'pending' }]);

  phone.setInterceptor(null);
  await Promise.all([phone.syncPhone(), phone.syncPhone()]);
  expect(store.loadEvents()).toHaveLength(1);
  expect(phone.listEvents()).toMatchObject([{ id, writeStatus: 'synced' }]);
});

test('a reinstall takes the account over without repeating an unreported create', async () => {
  const store = createCalendarStore();
  const phone = await connectPhone(server, store);
  const id = createLunch(phone);
  dropCompletionReports(phone);
  await phone.syncPhone();

  const reinstall = await connectPhone(server, store, {
    user: phone.user,
    accountId: phone.getAccount().id,
  });

  expect(store.loadEvents()).toHaveLength(1);
  expect(reinstall.listEvents()).toMatchObject([{ id, writeStatus: 'synced' }]);
});

test('an update whose report is lost is not taken for a conflict', async () => {
  const store = createCalendarStore('ios', 'UTC', [{ title: 'Lunch', ...TIMES }]);
  const phone = await connectPhone(server, store);
  phone.submitEdit('updateEvent', { title: 'Brunch' }, phone.listEvents()[0].id);
  dropCompletionReports(phone);
  await phone.syncPhone();
  phone.setInterceptor(null);
  await phone.syncPhone();

  expect(phone.listEvents()).toMatchObject([{ title: 'Brunch', writeStatus: 'synced' }]);
});

test('an edit made in the phone’s calendar first wins, and the event says so', async () => {
  const store = createCalendarStore('ios', 'UTC', [{ title: 'Lunch', ...TIMES }]);
  const phone = await connectPhone(server, store);
  updateStoredEvents(store, { title: 'Lunch with Sam' });
  phone.submitEdit('updateEvent', { title: 'Brunch' }, phone.listEvents()[0].id);
  await phone.syncPhone();

  expect(store.loadEvents()).toMatchObject([{ title: 'Lunch with Sam' }]);
  expect(phone.listEvents()).toMatchObject([
    { title: 'Lunch with Sam', writeStatus: 'overridden' },
  ]);
});

test('a write that the phone refuses stays visible, and a retry delivers it', async () => {
  const store = createCalendarStore();
  const phone = await connectPhone(server, store);
  vi.spyOn(store, 'createEvent').mockRejectedValueOnce(new Error('The calendar is read-only.'));
  const id = createLunch(phone);
  await phone.syncPhone();
  expect(phone.listEvents()).toMatchObject([{ id, writeStatus: 'failed', busy: true }]);

  phone.submitEdit('resolveEventWrite', { action: 'retry' }, id);
  await phone.syncPhone();
  expect(store.loadEvents()).toHaveLength(1);
  expect(phone.listEvents()).toMatchObject([{ id, writeStatus: 'synced' }]);
});

test('a write waits while permission is withdrawn', async () => {
  const store = createCalendarStore('android');
  const phone = await connectPhone(server, store);
  store.permission.setValue('denied');
  const id = await scheduleBlock(phone);
  expect(phone.listEvents()).toMatchObject([{ id, writeStatus: 'pending' }]);

  store.permission.setValue('granted');
  await phone.syncPhone();
  expect(store.loadEvents()).toMatchObject([{ title: 'Essay' }]);
});

test('deleting a block’s event on the phone dismisses the block', async () => {
  const store = createCalendarStore();
  const phone = await connectPhone(server, store);
  const id = await scheduleBlock(phone);
  store.saveEvents([]);
  await phone.syncPhone();

  expect(phone.getRecords().block.get(id).status).toBe('dismissed');
  expect(phone.listEvents()).toEqual([]);
});

test.each([
  ['android', '2029'],
  ['ios', '2029'],
  ['ios', '2026'],
])(
  'on %s, moving a block’s event to %s, outside the sync window, moves the block',
  async (platform, year) => {
    const store = createCalendarStore(platform);
    const phone = await connectPhone(server, store);
    const id = await scheduleBlock(phone);
    const times = { start: `${year}-01-10T10:00:00.000Z`, end: `${year}-01-10T11:00:00.000Z` };
    updateStoredEvents(store, times);
    await phone.syncPhone();

    expect(phone.getRecords().block.get(id)).toMatchObject({ status: 'approved', ...times });
  },
);

test('a block’s event that moves to another calendar and day stays one event', async () => {
  const store = createCalendarStore();
  const phone = await connectPhone(server, store);
  const id = await scheduleBlock(phone);
  const times = { start: '2027-05-14T10:00:00.000Z', end: '2027-05-14T11:00:00.000Z' };
  updateStoredEvents(store, { ...times, calendarId: '3' });
  await phone.syncPhone();

  expect(phone.listEvents()).toMatchObject([{ id, ...times }]);
  expect(phone.getRecords().block.get(id)).toMatchObject({ status: 'approved', ...times });
});

test('a block is written to Android as private, with its title', async () => {
  const store = createCalendarStore('android');
  await scheduleBlock(await connectPhone(server, store));

  expect(store.loadEvents()).toMatchObject([{ title: 'Essay', isPrivate: true }]);
});

test('an edit merges by field with a change in the phone’s calendar', async () => {
  const store = createCalendarStore();
  const phone = await connectPhone(server, store);
  const id = createLunch(phone);
  await phone.syncPhone();
  updateStoredEvents(store, { title: 'Brunch' });
  phone.submitEdit('updateEvent', { title: 'Tea', location: 'Cafe' }, id);
  await phone.syncPhone();

  expect(store.loadEvents()).toMatchObject([{ title: 'Brunch', location: 'Cafe' }]);
  expect(phone.listEvents()).toMatchObject([
    { title: 'Brunch', location: 'Cafe', overriddenEdit: { fields: { title: 'Tea' } } },
  ]);
});

describe.each(PLATFORMS)('on %s, a block whose event gets a new id', (platform) => {
  const times = { start: '2027-05-14T10:00:00.000Z', end: '2027-05-14T11:00:00.000Z' };

  test.each(['1', '3'])('follows it to another day on calendar %s', async (calendarId) => {
    const store = createCalendarStore(platform);
    const phone = await connectPhone(server, store);
    const id = await scheduleBlock(phone);
    updateStoredEvents(store, { ...times, id: 'replaced', calendarId });
    await phone.syncPhone();

    expect(phone.listEvents()).toMatchObject([{ id, externalId: 'replaced', ...times }]);
    expect(phone.getRecords().block.get(id)).toMatchObject({ status: 'approved', ...times });
  });

  test.each(['1', '3'])('delivers a waiting edit to it on calendar %s', async (calendarId) => {
    const store = createCalendarStore(platform);
    const phone = await connectPhone(server, store);
    const id = await scheduleBlock(phone);
    updateStoredEvents(store, { id: 'replaced', calendarId });
    phone.submitEdit('updateEvent', times, id);
    await phone.syncPhone();

    expect(store.loadEvents()).toMatchObject([{ id: 'replaced', ...times }]);
    expect(phone.listEvents()).toMatchObject([{ id, writeStatus: 'synced', ...times }]);
  });
});

test('a write to a calendar that Android hides waits, and holds up no other calendar', async () => {
  const store = createCalendarStore('android');
  const phone = await connectPhone(server, store);
  const calendars = [...phone.getRecords().calendar.values()];
  store.updateCalendar('1', { isHidden: true });
  createLunch(phone);
  createLunch(phone, {
    title: 'Tea',
    calendarId: calendars.find(({ externalId }) => externalId === '3').id,
  });
  await phone.syncPhone();
  expect(store.loadEvents()).toMatchObject([{ title: 'Tea' }]);

  store.updateCalendar('1', { isHidden: false });
  await phone.syncPhone();
  expect(store.loadEvents()).toMatchObject([{ title: 'Tea' }, { title: 'Lunch' }]);
});

test('an edit reaches an iOS event that was moved a year away', async () => {
  const store = createCalendarStore();
  const phone = await connectPhone(server, store);
  const id = createLunch(phone);
  await phone.syncPhone();
  const times = { start: '2028-09-10T10:00:00.000Z', end: '2028-09-10T11:00:00.000Z' };
  updateStoredEvents(store, times);
  phone.submitEdit('updateEvent', { title: 'Brunch' }, id);
  await phone.syncPhone();

  expect(store.loadEvents()).toMatchObject([{ title: 'Brunch', ...times }]);
  expect(phone.listEvents()).toMatchObject([{ id, title: 'Brunch', writeStatus: 'synced' }]);
});

describe('a block on an iOS calendar', () => {
  const maskedTitle = 'Busy (Daylark)';
  const times = { start: '2027-05-14T10:00:00.000Z', end: '2027-05-14T11:00:00.000Z' };

  async function setUpBlock() {
    const store = createCalendarStore();
    const phone = await connectPhone(server, store);
    return { store, phone, id: await scheduleBlock(phone) };
  }

  function replaceIds(store) {
    store.updateCalendar('1', { id: 'newCalendar' });
    updateStoredEvents(store, { id: 'newEvent', calendarId: 'newCalendar' });
  }

  test('has its title only in Daylark, through a move, a rename and a deletion', async () => {
    const { store, phone, id } = await setUpBlock();
    expect(store.loadEvents()).toMatchObject([{ title: maskedTitle }]);
    updateStoredEvents(store, times);
    await phone.syncPhone();
    expect(phone.listEvents()).toMatchObject([{ id, title: 'Essay', ...times }]);

    phone.submitEdit('updateEvent', { title: 'Therapy notes' }, id);
    await phone.syncPhone();
    expect(store.loadEvents()).toMatchObject([{ title: maskedTitle }]);
    expect(phone.listEvents()).toMatchObject([{ title: 'Therapy notes', writeStatus: 'synced' }]);

    phone.submitEdit('deleteEvent', {}, id);
    await phone.syncPhone();
    expect(store.loadEvents()).toEqual([]);
    expect(phone.listEvents()).toEqual([]);
  });

  test('that has its real title there is masked by the upgrade’s privacy write', async () => {
    const { store, phone, id } = await setUpBlock();
    updateStoredEvents(store, { title: 'Essay' });
    const [baseEvent] = phone.listEvents();
    const { calendarId, externalId } = baseEvent;
    const write = { calendarId, externalId, baseEvent, operation: 'update', isPrivate: true };
    await server.dependencies.database
      .insert(eventWrites)
      .values({ ...write, userId: phone.user.userId, eventId: id });
    await phone.syncPhone();

    expect(store.loadEvents()).toMatchObject([{ title: maskedTitle }]);
    expect(phone.listEvents()).toMatchObject([{ id, title: 'Essay', writeStatus: 'synced' }]);
  });

  test('stays one event when its calendar and event get new ids', async () => {
    const { store, phone, id } = await setUpBlock();
    replaceIds(store);
    await phone.syncPhone();

    expect(phone.listEvents()).toMatchObject([{ id, title: 'Essay', externalId: 'newEvent' }]);
    expect(phone.getRecords().block.get(id).status).toBe('approved');
  });

  test('receives a waiting edit when its calendar and event get new ids', async () => {
    const { store, phone, id } = await setUpBlock();
    replaceIds(store);
    phone.submitEdit('updateEvent', times, id);
    await phone.syncPhone();
    await phone.syncPhone();

    expect(store.loadEvents()).toMatchObject([{ title: maskedTitle, ...times }]);
    expect(phone.listEvents()).toMatchObject([{ id, title: 'Essay', writeStatus: 'synced' }]);
  });

  test('has the same title in another calendar’s copy, so that both show as one', async () => {
    const { store, phone } = await setUpBlock();
    store.addEvent({ title: maskedTitle, ...TIMES }, '3');
    await phone.syncPhone();

    expect(phone.listEvents().map(({ title }) => title)).toEqual(['Essay', 'Essay']);
  });
});
