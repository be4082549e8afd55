import { randomUUID } from 'node:crypto';

import { toUpsert } from '@daylark/core';
import { afterAll, describe, expect, test } from 'vitest';

import { createTestServer } from '../../../test/createTestServer.ts';

const server = await createTestServer();
afterAll(server.stop);

const HOME = { externalId: '1', name: 'Home', color: null, writable: true, sourceName: 'iCloud' };

function buildEvent(externalId, fields = {}) {
  return {
    externalId,
    title: externalId,
    start: '2027-05-11T10:00:00.000Z',
    end: '2027-05-11T11:00:00.000Z',
    allDay: false,
    location: null,
    busy: true,
    isRecurring: false,
    hasAttendees: false,
    readOnlyReason: null,
    idempotencyKey: null,
    ...fields,
  };
}

function postRegistration(user, fields = {}) {
  return user.client
    .post('/v1/device-accounts')
    .send({ installationId: randomUUID(), name: 'iPhone', ...fields });
}

async function connectDevice(user, { accountId = undefined, calendars = [HOME] } = {}) {
  const { body: account } = await postRegistration(user, { accountId }).expect(201);
  const sendRequest = (method, path, body?, client = user.client) =>
    client[method](`/v1/device-accounts/${account.id}/${path}`)
      .query({ installationId: account.installationId })
      .send(body);
  const { body: listing } = await sendRequest('put', 'calendars', { calendars }).expect(200);
  const calendarId = listing.calendars[0].id;
  const uploadPage = (events, fields = {}) =>
    sendRequest('post', 'uploads', {
      calendarId,
      uploadId: randomUUID(),
      pageIndex: 0,
      isLastPage: true,
      window: listing.window,
      events,
      ...fields,
    });
  return { account, calendarId, calendars: listing.calendars, sendRequest, uploadPage };
}

async function listTitles(user) {
  return [...(await user.getRecords()).event.values()].map(({ title }) => title).sort();
}

test('an installation that registers twice has one account', async () => {
  const user = await server.createUser();
  const { account } = await connectDevice(user);
  const { body } = await postRegistration(user, { installationId: account.installationId });

  expect(body.id).toBe(account.id);
});

test('a second phone exceeds the free limit', async () => {
  const user = await server.createUser();
  await connectDevice(user);
  const { body } = await postRegistration(user).expect(402);

  expect(body.error.code).toBe('pro_required');
});

test('a take-over keeps the events and locks the previous installation out', async () => {
  const user = await server.createUser();
  const previous = await connectDevice(user);
  await previous.uploadPage([buildEvent('A')]).expect(200);
  const eventIds = [...(await user.getRecords()).event.keys()];

  const current = await connectDevice(user, { accountId: previous.account.id });
  await current.uploadPage([buildEvent('A')]).expect(200);

  await previous.uploadPage([]).expect(409);
  await previous.sendRequest('put', 'calendars', { calendars: [] }).expect(409);
  await previous.sendRequest('get', 'writes').expect(409);
  expect([...(await user.getRecords()).event.keys()]).toEqual(eventIds);
});

test('the account and calendars of another user are not found', async () => {
  const owner = await server.createUser();
  const otherUser = await server.createUser();
  const device = await connectDevice(owner);
  const otherDevice = await connectDevice(otherUser);

  await postRegistration(otherUser, { accountId: device.account.id }).expect(404);
  await device.sendRequest('get', 'writes', undefined, otherUser.client).expect(404);
  await otherDevice.uploadPage([buildEvent('A')], { calendarId: device.calendarId }).expect(404);
  expect(await listTitles(owner)).toEqual([]);
});

test('an upload prunes only after its last page, and a page can be repeated', async () => {
  const user = await server.createUser();
  const { uploadPage } = await connectDevice(user);
  await uploadPage([buildEvent('A'), buildEvent('B'), buildEvent('C')]).expect(200);
  const upload = { uploadId: randomUUID(), isLastPage: false };

  await uploadPage([buildEvent('A')], upload).expect(200);
  await uploadPage([buildEvent('D')], { ...upload, pageIndex: 1 }).expect(200);
  await uploadPage([buildEvent('D')], { ...upload, pageIndex: 1 }).expect(200);
  expect(await listTitles(user)).toEqual(['A', 'B', 'C']);

  await uploadPage([buildEvent('C')], { ...upload, pageIndex: 2, isLastPage: true }).expect(200);
  expect(await listTitles(user)).toEqual(['A', 'C', 'D']);
});

test('a last page is refused after a skipped page or a page of another upload', async () => {
  const user = await server.createUser();
  const { uploadPage } = await connectDevice(user);
  await uploadPage([buildEvent('A')]).expect(200);
  const uploadId = randomUUID();
  await uploadPage([], { uploadId, isLastPage: false }).expect(200);

  await uploadPage([], { uploadId, pageIndex: 2 }).expect(409);
  await uploadPage([], { pageIndex: 1 }).expect(409);
  expect(await listTitles(user)).toEqual(['A']);
});

test('a malformed event does not stop an upload', async () => {
  const user = await server.createUser();
  const { uploadPage } = await connectDevice(user);

  await uploadPage([
    buildEvent('1', { title: '' }),
    buildEvent('2', { title: ' Tea ' }),
    buildEvent('3', { title: 'x'.repeat(300) }),
    buildEvent('4', { end: 'null' }),
  ]).expect(200);

  expect(await listTitles(user)).toEqual(['Busy', 'Tea', `${'x'.repeat(199)}…`]);
});

test.each([
  ['iOS', 'Gmail'],
  ['Android', 'Sam@Gmail.example'],
])('on %s the calendars of a connected Google account start off', async (_platform, sourceName) => {
  const user = await server.createUser({ tier: 'pro' });
  await user.saveChanges([
    toUpsert('calendarAccount', {
      id: randomUUID(),
      userId: user.userId,
      provider: 'google',
      externalAccountId: 'sam',
      name: 'sam@gmail.example',
      installationId: null,
      status: 'active',
      lastSyncAt: null,
    }),
  ]);

  const { calendars } = await connectDevice(user, {
    calendars: [
      HOME,
      { ...HOME, externalId: '2', name: 'Birthdays', writable: false },
      { ...HOME, externalId: '3', name: 'sam@gmail.example', sourceName },
      { ...HOME, externalId: '4', name: 'Family', sourceName },
    ],
  });

  expect(calendars).toMatchObject([
    { name: 'Home', visible: true, affectsAvailability: true },
    { name: 'Birthdays', visible: true, affectsAvailability: false },
    { name: 'sam@gmail.example', visible: false, affectsAvailability: false },
    { name: 'Family', visible: false, affectsAvailability: false },
  ]);
});

test('only the owning phone can complete a write, and a repeated report changes nothing', async () => {
  const user = await server.createUser({ tier: 'pro' });
  const { calendarId, sendRequest } = await connectDevice(user);
  const otherDevice = await connectDevice(user);
  const { title, start, end } = buildEvent('Lunch');
  const id = randomUUID();
  await user.client.post('/v1/events').send({ id, calendarId, title, start, end }).expect(201);
  const [write] = (await sendRequest('get', 'writes')).body.writes;
  const path = `writes/${write.id}/complete`;

  await otherDevice.sendRequest('post', path, { externalId: '6' });
  expect((await user.getRecords()).event.get(id)).toMatchObject({
    writeStatus: 'pending',
    busy: true,
  });

  await sendRequest('post', path, { externalId: '7' }).expect(204);
  await sendRequest('post', path, { externalId: '8' }).expect(204);
  expect((await user.getRecords()).event.get(id)).toMatchObject({
    writeStatus: 'synced',
    externalId: '7',
  });
});

describe('a block that the previous installation wrote as event 7', () => {
  async function takeOverAccount() {
    server.clock.setTime('2027-05-11T08:00:00Z');
    const user = await server.createUser();
    const { account, calendarId, sendRequest } = await connectDevice(user);
    const [id, taskId] = [randomUUID(), randomUUID()];
    const { start, end } = buildEvent('7');
    await user.client.patch(`/v1/calendars/${calendarId}`).send({ isDefaultWrite: true });
    await user.client.post('/v1/tasks').send({ id: taskId, title: 'Essay' });
    await user.client.post('/v1/blocks').send({ id, taskId, blocks: [{ id, start, end }] });
    const [write] = (await sendRequest('get', 'writes')).body.writes;
    await sendRequest('post', `writes/${write.id}/complete`, { externalId: '7' }).expect(204);
    return { user, id, ...(await connectDevice(user, { accountId: account.id })) };
  }

  test('stays linked to that event after a reinstall', async () => {
    const { user, id, calendarId, uploadPage } = await takeOverAccount();
    await uploadPage([buildEvent('7', { title: 'Essay' })]).expect(200);

    expect([...(await user.getRecords()).event.values()]).toMatchObject([
      { id, calendarId, externalId: '7' },
    ]);
  });

  test('keeps its time when a new phone has another event with that id', async () => {
    const { user, id, uploadPage } = await takeOverAccount();
    const times = { start: '2027-06-01T18:00:00.000Z', end: '2027-06-01T20:00:00.000Z' };
    await uploadPage([buildEvent('7', { title: 'Concert', ...times })]).expect(200);

    expect(await listTitles(user)).toEqual(['Concert', 'Essay']);
    expect((await user.getRecords()).block.get(id).start).toBe('2027-05-11T10:00:00.000Z');
  });

  test('is not reported missing on a new phone that never had it', async () => {
    const { uploadPage } = await takeOverAccount();

    expect((await uploadPage([])).body).toEqual({ missingExternalIds: [] });
  });
});
