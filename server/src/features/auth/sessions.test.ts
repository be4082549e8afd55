import { afterAll, beforeEach, expect, test } from 'vitest';

import { createTestServer } from '../../../test/createTestServer.ts';
import { createSession } from './sessions.ts';

const server = await createTestServer();
afterAll(server.stop);
beforeEach(() => server.clock.setTime('2027-05-11T09:00:00Z'));
const { userId } = await server.createUser();

async function signIn() {
  const grant = await createSession(server.dependencies.database, userId, server.clock.now());
  return server.createClient(grant).client;
}

async function refreshClient(client) {
  const { body } = await client.post('/v1/auth/sessions/refresh').expect(200);
  return server.createClient(body).client;
}

async function getStatuses(...clients) {
  return Promise.all(clients.map(async (client) => (await client.get('/v1/changes')).status));
}

test('a missing or unknown token is refused', async () => {
  const { client } = server.createClient({ token: 'unknown', userId });

  expect(await getStatuses(server.client, client)).toEqual([401, 401]);
});

test('a token lasts 90 days from its sign-in or refresh', async () => {
  const [idle, active] = [await signIn(), await signIn()];
  server.clock.setTime('2027-08-09T08:59:00Z');
  const refreshed = await refreshClient(active);
  server.clock.setTime('2027-08-09T09:00:00Z');

  expect(await getStatuses(idle, refreshed)).toEqual([401, 200]);
});

test('a lost refresh response leaves the old token valid until a new one is used', async () => {
  const original = await signIn();
  await refreshClient(original);
  server.clock.setTime('2027-05-18T09:00:00Z');
  const refreshed = await refreshClient(original);
  expect(await getStatuses(refreshed, original)).toEqual([200, 200]);

  server.clock.setTime('2027-05-18T09:01:00Z');
  expect(await getStatuses(refreshed, original)).toEqual([200, 401]);
});

test('signing out revokes every token of that session and no other session', async () => {
  const [original, otherDevice] = [await signIn(), await signIn()];
  const refreshed = await refreshClient(original);
  await original.delete('/v1/auth/sessions/current').expect(204);

  expect(await getStatuses(original, refreshed, otherDevice)).toEqual([401, 401, 200]);
});
