import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createTestServer } from '../../../test/createTestServer.ts';
import { createIdentityCredentials } from '../../../test/identityCredentials.ts';
import { createAppleTokenClient } from '../../adapters/appleTokenClient.ts';

const server = await createTestServer({ settings: { LOG_LEVEL: 'silent' } });
afterAll(server.stop);
const { fakeApple } = server;

const createCredentials = (email = `${randomUUID()}@example.com`) =>
  createIdentityCredentials(server, 'apple', { email });
const postCredentials = (credentials: object) =>
  server.client.post('/v1/auth/sessions').send(credentials);

async function signIn(email?: string) {
  const credentials = await createCredentials(email);
  const { body } = await postCredentials(credentials).expect(201);
  return {
    ...server.createClient(body),
    getStatus: () => fakeApple.getStatus(credentials.authorizationCode),
  };
}

test('deleting an account revokes its latest Apple grant, and no other user’s', async () => {
  await signIn('returning@example.com');
  const user = await signIn('returning@example.com');
  const otherUser = await signIn();

  await user.client.delete('/v1/account').expect(204);
  await server.waitForJobs();

  expect([user.getStatus(), otherUser.getStatus()]).toEqual(['revoked', 'exchanged']);
});

test('an outage at Apple delays the revocation but not the deletion', async () => {
  const user = await signIn();
  fakeApple.failNextRequest();

  await user.client.delete('/v1/account').expect(204);

  await user.client.get('/v1/changes').expect(401);
  await expect.poll(user.getStatus, { timeout: 30_000 }).toBe('revoked');
});

test('a sign-in during an outage at Apple can be repeated', async () => {
  const credentials = await createCredentials();
  fakeApple.failNextRequest();

  await postCredentials(credentials).expect(503, /service_unavailable/);
  await postCredentials(credentials).expect(201);
});

test('a missing, unknown or other subject’s authorization code is refused', async () => {
  const credentials = await createCredentials();
  const otherCode = (await createCredentials()).authorizationCode;

  for (const authorizationCode of [undefined, 'unknown', otherCode]) {
    const { body } = await postCredentials({ ...credentials, authorizationCode }).expect(401);
    expect(body.error.field).toBe('authorizationCode');
  }
});

test('a signing key that Apple does not know is named in the logged cause', async () => {
  const { config } = server.dependencies;
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const appleSigningKey = { ...config.appleSigningKey, privateKey };
  const client = createAppleTokenClient({ ...config, appleSigningKey });

  await expect(client.exchangeCode('daylark-dev', 'code')).rejects.toMatchObject({
    code: 'service_unavailable',
    cause: { message: 'POST /auth/token returned status 400, error invalid_client.' },
  });
});
