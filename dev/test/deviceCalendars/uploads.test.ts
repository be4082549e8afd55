import {
  computeFreeTime,
  getBusyIntervals,
  getDayInterval,
  HOUR_MS,
  listScheduleItems,
  toInstant,
} from '@daylark/core';
import { afterAll, describe, expect, test } from 'vitest';

import { createTestServer } from '../../../server/test/createTestServer.ts';
import { createNetworkError } from '../sync/testDevice';
import { connectPhone, createCalendarStore, PLATFORMS } from './testPhone';

const server = await createTestServer({ now: '2027-02-16T07:00:00Z' });
afterAll(server.stop);

const DENTIST = { title: 'Dentist', start: '2027-02-17T10:00:00Z', end: '2027-02-17T11:00:00Z' };

function recordUploads(phone, failedPageIndex = -1) {
  const pages = [];
  phone.setInterceptor((config, sendRequest) => {
    if (!config.url.endsWith('/uploads')) return sendRequest();
    pages.push(JSON.parse(config.data));
    return pages.at(-1).pageIndex === failedPageIndex
      ? Promise.reject(createNetworkError(config))
      : sendRequest();
  });
  return pages;
}

test.each([
  ['android', 'Europe/Athens', '2027-07-20T00:00:00.000Z', '2027-07-22T00:00:00.000Z'],
  ['ios', 'Europe/Athens', '2027-07-19T21:00:00.000Z', '2027-07-21T20:59:59.000Z'],
  ['android', 'America/Los_Angeles', '2027-07-20T00:00:00.000Z', '2027-07-22T00:00:00.000Z'],
  ['ios', 'America/Los_Angeles', '2027-07-20T07:00:00.000Z', '2027-07-22T06:59:59.000Z'],
])(
  'an all-day event from %s in %s is on 20 and 21 July only',
  async (platform, timeZone, startDate, endDate) => {
    const store = createCalendarStore(platform, timeZone);
    store.addEvent({ title: 'Trip', start: '2027-07-20', end: '2027-07-22' });
    const events = await store.listEvents('1', getDayInterval('2027-07-20', timeZone));
    expect(events).toMatchObject([{ startDate, endDate, allDay: true }]);

    const phone = await connectPhone(server, store);

    expect(phone.listEvents()).toMatchObject([{ start: '2027-07-20', end: '2027-07-22' }]);
    const countItems = (day) =>
      listScheduleItems(phone.getRecords(), getDayInterval(`2027-07-${day}`, timeZone)).length;
    expect([19, 20, 21, 22].map(countItems)).toEqual([0, 1, 1, 0]);
  },
);

test('an iOS all-day event keeps its date when the user’s zone is not the phone’s', async () => {
  const store = createCalendarStore('ios', 'Asia/Tokyo', [
    { title: 'Trip', start: '2027-07-20', end: '2027-07-21' },
  ]);
  const user = await server.createUser({ timeZone: 'America/New_York' });
  const phone = await connectPhone(server, store, { user });

  expect(phone.listEvents()).toMatchObject([{ start: '2027-07-20', end: '2027-07-21' }]);
});

describe.each(PLATFORMS)('on %s', (platform) => {
  test('declined, cancelled and free events leave their time free', async () => {
    const timeZone = 'Europe/Madrid';
    const getTimes = (start, end) => ({
      start: `2027-02-16T${start}:00+01:00`,
      end: `2027-02-16T${end}:00+01:00`,
    });
    const store = createCalendarStore(platform, timeZone, [
      { title: 'Declined', ...getTimes('09:00', '10:00'), ownerResponse: 'declined' },
      { title: 'Cancelled', ...getTimes('10:00', '11:00'), isCancelled: true },
      { title: 'Free', ...getTimes('11:00', '12:00'), availability: 'free' },
      { title: 'All day', start: '2027-02-16', end: '2027-02-17', availability: 'free' },
      { title: 'Accepted', ...getTimes('12:00', '13:00'), guestResponse: 'declined' },
    ]);
    const phone = await connectPhone(server, store);

    expect(phone.listEvents().filter(({ busy }) => busy)).toMatchObject([
      { title: 'Accepted', hasAttendees: true, readOnlyReason: 'notOrganizer' },
    ]);
    const { freeMin } = computeFreeTime({
      now: server.clock.now(),
      timeZone,
      workHours: { start: '09:00', end: '13:00' },
      busyIntervals: getBusyIntervals(phone.getRecords(), getDayInterval('2027-02-16', timeZone)),
    });
    expect(freeMin).toBe(180);
  });

  test('instances that share an id are separate events, read-only only on Android', async () => {
    const phone = await connectPhone(
      server,
      createCalendarStore(platform, 'UTC', [{ ...DENTIST, isWeekly: true }]),
    );

    const readOnlyReason = platform === 'android' ? 'recurringOnDevice' : null;
    expect(phone.listEvents()).toMatchObject(Array(53).fill({ isRecurring: true, readOnlyReason }));
  });
});

test('only a calendar that changed is uploaded, without its notes', async () => {
  const store = createCalendarStore('ios', 'UTC', [DENTIST]);
  const phone = await connectPhone(server, store);
  const pages = recordUploads(phone);

  await phone.syncPhone();
  expect(pages).toEqual([]);

  store.addEvent({ ...DENTIST, title: 'Optician', notes: 'Door code 1234' });
  await phone.syncPhone();
  expect(pages).toMatchObject([{ calendarId: phone.calendarId }]);
  expect(JSON.stringify(pages)).not.toContain('Door code');
  expect(phone.listEvents()).toHaveLength(2);
});

test('a calendar that is switched off uploads nothing until it is switched on', async () => {
  const store = createCalendarStore();
  const phone = await connectPhone(server, store);
  phone.submitEdit(
    'updateCalendar',
    { visible: false, affectsAvailability: false },
    phone.calendarId,
  );
  store.addEvent(DENTIST);
  await phone.syncPhone();
  expect(phone.listEvents()).toEqual([]);

  phone.submitEdit('updateCalendar', { affectsAvailability: true }, phone.calendarId);
  await phone.syncPhone();
  expect(phone.listEvents()).toMatchObject([{ title: 'Dentist' }]);
});

test('an upload that fails on page 2 deletes nothing, and the next one completes', async () => {
  const store = createCalendarStore('android', 'UTC', [DENTIST]);
  const phone = await connectPhone(server, store);
  store.saveEvents(
    Array.from({ length: 1200 }, (_, index) => ({
      id: `bulk-${index}`,
      calendarId: '1',
      title: 'Shift',
      start: toInstant(server.clock.now() + index * HOUR_MS),
      end: toInstant(server.clock.now() + (index + 1) * HOUR_MS),
    })),
  );

  recordUploads(phone, 1);
  await phone.syncPhone();
  await phone.requestSync();
  expect(phone.listEvents()).toMatchObject([{ title: 'Dentist' }]);

  const pages = recordUploads(phone);
  await phone.syncPhone();
  expect(pages.map(({ isLastPage }) => isLastPage)).toEqual([false, false, true]);
  expect(phone.listEvents()).toHaveLength(1200);
});

test('withdrawn permission hides the events and keeps them busy until it returns', async () => {
  const store = createCalendarStore('ios', 'UTC', [DENTIST]);
  const phone = await connectPhone(server, store);
  const listItems = () =>
    listScheduleItems(phone.getRecords(), getDayInterval('2027-02-17', 'UTC'));

  store.permission.setValue('denied');
  await phone.syncPhone();
  expect(phone.getAccount().status).toBe('needsReauth');
  expect(listItems()).toMatchObject([{ visible: false, busy: true }]);

  store.permission.setValue('granted');
  await phone.syncPhone();
  expect(phone.getAccount().status).toBe('active');
  expect(listItems()).toMatchObject([{ visible: true, busy: true }]);
});

test('a read that fails marks the account and deletes nothing', async () => {
  const store = createCalendarStore('ios', 'UTC', [DENTIST]);
  const phone = await connectPhone(server, store);
  store.listEvents = () => Promise.reject(new Error('The calendar provider crashed.'));
  await phone.syncPhone();

  expect(phone.getAccount().status).toBe('error');
  expect(phone.listEvents()).toHaveLength(1);
});

test('unstorable characters in a title do not stop an upload', async () => {
  const store = createCalendarStore('android', 'UTC', [{ ...DENTIST, title: 'Tea\0 🍵\ud83c' }]);
  const phone = await connectPhone(server, store);

  expect(phone.listEvents()).toMatchObject([{ title: 'Tea 🍵' }]);
});

test('a calendar that Android hides keeps its busy time and stops counting as synced', async () => {
  const store = createCalendarStore('android', 'UTC', [DENTIST]);
  const phone = await connectPhone(server, store);
  store.updateCalendar('1', { isHidden: true });
  await phone.syncPhone();

  expect(phone.listEvents()).toMatchObject([{ title: 'Dentist', busy: true }]);
  expect(phone.getAccount().status).toBe('error');
  expect(phone.getState().preferences.deviceCalendarProblems).toEqual({
    [phone.calendarId]: 'hidden',
  });

  store.updateCalendar('1', { isHidden: false });
  await phone.syncPhone();
  expect(phone.getAccount().status).toBe('active');
  expect(phone.getState().preferences.deviceCalendarProblems).toEqual({});
});

test('a calendar that is hidden when the phone connects starts switched off', async () => {
  const store = createCalendarStore('android');
  store.updateCalendar('1', { isHidden: true });
  const phone = await connectPhone(server, store);

  const calendar = phone.getRecords().calendar.get(phone.calendarId);
  expect(calendar).toMatchObject({ visible: false, affectsAvailability: false });
  expect(phone.getAccount().status).toBe('active');
});

test.each([
  ['1', 'error'],
  ['2', 'active'],
])(
  'a malformed series on calendar %s stops no other, and the account is %s',
  async (id, status) => {
    const store = createCalendarStore('android');
    store.addEvent({ ...DENTIST, title: 'Series', hasMalformedRule: true }, id);
    store.addEvent(DENTIST, '3');
    const phone = await connectPhone(server, store);

    expect(phone.listEvents()).toMatchObject([{ title: 'Dentist' }]);
    expect(phone.getAccount().status).toBe(status);
    expect(Object.values(phone.getState().preferences.deviceCalendarProblems)).toEqual(['failed']);
  },
);

test('a calendar that iOS gives a new id keeps its switches and stays the default', async () => {
  const store = createCalendarStore();
  const phone = await connectPhone(server, store);
  const settings = { visible: false, affectsAvailability: false, isDefaultWrite: true };
  phone.submitEdit('updateCalendar', settings, phone.calendarId);
  store.updateCalendar('1', { id: 'replaced' });
  await phone.syncPhone();

  const calendars = [...phone.getRecords().calendar.values()];
  expect(calendars.filter(({ isDefaultWrite }) => isDefaultWrite)).toMatchObject([
    { name: 'Home', externalId: 'replaced', ...settings },
  ]);
});
