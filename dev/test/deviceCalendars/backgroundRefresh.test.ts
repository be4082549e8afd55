import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test, vi } from 'vitest';

import { runBackgroundRefresh } from '../../../mobile/app/Features/Background/runBackgroundRefresh';
import { createDataLayer } from '../../../mobile/app/Store/dataLayer';
import { createTestWidgets } from '../../../mobile/test/services/widgets';
import { setUpBookingTests } from '../../../server/src/features/booking/test/bookingFixture.ts';
import { listTaskTitles } from '../sync/testDevice';
import { connectPhone, createCalendarStore } from './testPhone';

// The clock starts on Tuesday 11 May 2027 at 09:00.
const { server, createOwner, createLink } = await setUpBookingTests();

const TIMES = { start: '2027-05-11T14:00:00.000Z', end: '2027-05-11T15:00:00.000Z' };

/** Uses the app, ends its process, and returns a new process in which no screen mounts. */
async function startHeadlessProcess(interact = (_phone) => {}) {
  const owner = await createOwner({ timeZone: 'UTC', onboarded: true });
  const store = createCalendarStore();
  const phone = await connectPhone(server, store, { user: owner });
  phone.setConnected(false);
  interact(phone);
  phone.getClient().stop();
  phone.setConnected(true);

  const services = {
    ...phone.services,
    apiUrl: server.url,
    clock: server.clock,
    device: { getTimeZone: () => 'UTC' },
    deviceCalendars: store,
    push: { schedule: vi.fn(), dismissDelivered: vi.fn() },
    widgets: { ...createTestWidgets(), writeSnapshot: vi.fn() },
  };
  const dataLayer = createDataLayer({ ...services, createId: randomUUID });
  dataLayer.client.api.defaults.proxy = false;
  onTestFinished(dataLayer.stop);
  return {
    owner,
    store,
    services,
    dataLayer,
    calendarId: phone.calendarId,
    runTask: () => runBackgroundRefresh(services, dataLayer),
    getMessages: () => services.push.schedule.mock.lastCall[0],
    getSnapshot: () => services.widgets.writeSnapshot.mock.lastCall[0],
  };
}

function queueBlock(phone, id = randomUUID()) {
  const taskId = phone.submitEdit('createTask', { title: 'Essay', estimateMin: 60 });
  phone.submitEdit('scheduleBlocks', { taskId, blocks: [{ id, ...TIMES }] }, id);
}

test('a run sends the queue, uploads a new meeting and writes a guest’s booking', async () => {
  const { owner, store, calendarId, runTask, getSnapshot } = await startHeadlessProcess(queueBlock);
  const link = await createLink(owner, { calendarId });
  await link.bookSlot('2027-05-12T10:00:00.000Z').expect(201);
  store.addEvent({ title: 'Dentist', start: '2027-05-12T13:00:00Z', end: '2027-05-12T14:00:00Z' });

  await runTask();

  expect(listTaskTitles(await owner.getRecords())).toEqual(['Essay']);
  expect(store.loadEvents().map(({ title }) => title)).toEqual(['Dentist', 'Sam Lee: Intro call']);
  await link.bookSlot('2027-05-12T13:00:00.000Z').expect(409);
  const titles = getSnapshot().entries.flatMap(({ currentItem }) => currentItem?.title ?? []);
  expect([...new Set(titles)]).toEqual(['Essay', 'Sam Lee: Intro call', 'Dentist']);
});

test('a run moves the reminder of a block that was moved elsewhere', async () => {
  const id = randomUUID();
  const { owner, runTask, getMessages } = await startHeadlessProcess((phone) =>
    queueBlock(phone, id),
  );
  const getReminderTime = () =>
    getMessages().find((message) => message.id === `block:${id}`).deliverAt;
  await runTask();
  const firstTime = getReminderTime();
  const times = { start: '2027-05-11T16:00:00.000Z', end: '2027-05-11T17:00:00.000Z' };
  const { eventId } = (await owner.getRecords()).block.get(id);
  await owner.client.patch(`/v1/events/${eventId}`).send(times).expect(200);

  await runTask();

  expect(getReminderTime() - firstTime).toBe(7_200_000);
});

test('an offline run a week later renews the widget and plan notifications from the cache', async () => {
  const { services, dataLayer, runTask, getMessages, getSnapshot } = await startHeadlessProcess(
    (phone) => phone.submitEdit('createTask', { title: 'Essay', estimateMin: 60 }),
  );
  services.connectivity.setConnected(false);
  server.clock.setTime('2027-05-19T09:00:00Z');

  await runTask();

  expect(getMessages().map(({ id }) => id)).toContain('plan:2027-05-25');
  expect(getSnapshot().entries[0].start).toBe(Date.parse('2027-05-19T09:00:00Z'));
  expect(dataLayer.client.store.getState().replica.editQueue).toHaveLength(1);
});

test('a run submits Mark done from the watch', async () => {
  const blockId = randomUUID();
  const { owner, services, runTask } = await startHeadlessProcess((phone) =>
    queueBlock(phone, blockId),
  );
  server.clock.setTime('2027-05-11T14:30:00Z');
  services.widgets.listWatchActions = async () => [{ id: 'a', userId: owner.userId, blockId }];

  await runTask();

  expect((await owner.getRecords()).block.get(blockId).status).toBe('completed');
});

test('overlapping runs write a queued event to the phone once', async () => {
  const { store, runTask } = await startHeadlessProcess((phone) =>
    phone.submitEdit('createEvent', { calendarId: phone.calendarId, title: 'Lunch', ...TIMES }),
  );

  await Promise.all([runTask(), runTask()]);

  expect(store.loadEvents()).toMatchObject([{ title: 'Lunch' }]);
});

test('a locked keychain fails the run without signing the user out', async () => {
  const { services, dataLayer, runTask } = await startHeadlessProcess();
  vi.spyOn(services.tokenStore, 'loadSession').mockRejectedValueOnce(new Error('Locked.'));

  await expect(runTask()).rejects.toThrow('Locked.');
  await dataLayer.start();

  expect(services.push.schedule).not.toHaveBeenCalled();
  expect(dataLayer.client.store.getState().auth.session).not.toBeNull();
});

test('a run whose session was revoked clears the widget and the notifications', async () => {
  const { owner, runTask, getMessages, getSnapshot } = await startHeadlessProcess(queueBlock);
  await owner.client.delete('/v1/account');

  await runTask();

  expect(getMessages()).toEqual([]);
  expect(getSnapshot().userId).toBeNull();
});
