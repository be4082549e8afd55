import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMemoryServices } from '../../../mobile/test/memoryServices';
import { createTestServer, type TestServer } from '../../../server/test/createTestServer.ts';
import { createNetworkError, listTaskTitles, startTestDevice, toSession } from './testDevice.ts';

let server: TestServer;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.stop());

test('after a 401 only the same user sees and sends the queue', async () => {
  const ada = await server.createUser({ email: 'ada@example.com' });
  const device = await startTestDevice(server, ada);
  await ada.client.delete('/v1/auth/sessions/current');
  device.submitEdit('createTask', { title: 'Private' });
  await device.requestSync();
  expect(device.getState().auth).toEqual({ status: 'expired', session: null });

  const ben = await server.createUser();
  await device.getClient().signIn(toSession(ben));
  expect(device.getRecords().user.size).toBe(0);
  await device.requestSync();
  expect(listTaskTitles(device.getRecords())).toEqual([]);
  expect(listTaskTitles(await ben.getRecords())).toEqual([]);
  await device.getClient().signOut();

  const adaAgain = await server.createUser({ email: 'ada@example.com' });
  await device.getClient().signIn(toSession(adaAgain));
  await device.requestSync();
  expect(listTaskTitles(await adaAgain.getRecords())).toEqual(['Private']);
});

test('a session near its expiry is refreshed and stored', async () => {
  const user = await server.createUser();
  const device = await startTestDevice(server, { ...user, expiresAt: '2027-05-20T00:00:00.000Z' });
  const session = await device.services.tokenStore.loadSession();
  expect(session.token).not.toBe(user.token);
  expect(session.expiresAt).toBe('2027-08-09T09:00:00.000Z');
  expect(device.getState().sync.failure).toBeNull();
});

test('the time of the last sync survives a restart, and another user does not inherit it', async () => {
  const device = await startTestDevice(server, await server.createUser());
  device.setInterceptor((config) => Promise.reject(createNetworkError(config)));
  await device.restart();
  expect(device.getState().sync.lastSyncAt).toBe(Date.parse('2027-05-11T09:00:00Z'));

  await device.getClient().signIn(toSession(await server.createUser()));
  expect(device.getState().sync.lastSyncAt).toBeNull();
});

test('signing out revokes the session and erases what the device stored', async () => {
  const user = await server.createUser();
  const device = await startTestDevice(server, user);
  device.getClient().setPreference('greeting', 'Hi');
  device.submitEdit('createTask', { title: 'In flight' });
  await device.getClient().signOut();

  await expect.poll(async () => (await user.client.get('/v1/changes')).status).toBe(401);
  expect(device.services.storage.getAllKeys()).toEqual([]);
  expect(device.services.cacheStorage.getAllKeys()).toEqual([]);
  expect(await device.services.tokenStore.loadSession()).toBeNull();
});

test('reminder settings outlast signing out, but not the account', async () => {
  const email = 'quiet@example.com';
  const device = await startTestDevice(server, await server.createUser({ email }));
  const client = device.getClient();
  const settings = { reminderSettings: { blocks: false }, isLiveActivityEnabled: false };
  for (const entry of Object.entries({ ...settings, greeting: 'Hi' }))
    client.setPreference(...entry);
  await client.signOut();

  await client.signIn(toSession(await server.createUser()));
  expect(device.getState().preferences).toEqual({});
  await client.signOut();
  await client.signIn(toSession(await server.createUser({ email })));
  expect(device.getState().preferences).toEqual(settings);
  await client.deleteAccount();
  expect(device.services.storage.getAllKeys()).toEqual([]);
});

test('deleting the account on one device erases the records cached on another', async () => {
  const email = 'two.phones@example.com';
  const phone = await startTestDevice(server, await server.createUser({ email }));
  const tablet = await startTestDevice(server, await server.createUser({ email }));
  expect(tablet.services.cacheStorage.getAllKeys()).not.toEqual([]);

  await phone.getClient().deleteAccount();
  await tablet.requestSync();

  expect(tablet.services.cacheStorage.getAllKeys()).toEqual([]);
  expect(tablet.getState().auth.session).toBeNull();
});

test('signing out offline revokes the session after a restart, and spares the next one', async () => {
  const [ada, ben] = [await server.createUser(), await server.createUser()];
  const device = await startTestDevice(server, ada);
  device.setConnected(false);
  device.setInterceptor((config) => Promise.reject(createNetworkError(config)));
  await device.getClient().signOut();
  await device.getClient().signIn(toSession(ben));
  await device.restart();
  expect((await ada.client.get('/v1/changes')).status).toBe(200);

  device.setInterceptor(null);
  device.setConnected(true);

  await expect.poll(() => device.services.tokenStore.loadUnrevokedTokens()).toEqual([]);
  expect((await ada.client.get('/v1/changes')).status).toBe(401);
  expect((await ben.client.get('/v1/changes')).status).toBe(200);
});

test.each(['deleteAccount', 'requestSync'])(
  'after a lost deletion response, %s reports the account as deleted and erases the queue',
  async (method) => {
    const device = await startTestDevice(server, await server.createUser());
    device.setInterceptor(async (config, sendRequest) => {
      if (config.url === '/v1/account') await sendRequest();
      throw createNetworkError(config);
    });
    device.submitEdit('createTask', { title: 'Unsent' });
    await expect(device.getClient().deleteAccount()).rejects.toThrow('Network Error');

    device.setInterceptor(null);
    await device.getClient()[method]();

    expect(device.getState().auth.status).toBe('accountDeleted');
    expect(device.services.storage.getAllKeys()).toEqual([]);
  },
);

test('a deletion refused because the session has expired is not reported as done', async () => {
  const user = await server.createUser();
  const services = createMemoryServices(toSession({ ...user, expiresAt: '2027-05-01T00:00:00Z' }));
  services.connectivity.setConnected(false);
  const device = await startTestDevice(server, user, services);
  await user.client.delete('/v1/auth/sessions/current');

  await expect(device.getClient().deleteAccount()).rejects.toThrow();
  expect(device.getState().auth.status).toBe('expired');
});
