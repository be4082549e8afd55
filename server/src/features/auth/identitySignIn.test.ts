import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createFakeIdentityIssuer } from '../../../../dev/server/fakeIdentityIssuer.ts';
import { createTestServer } from '../../../test/createTestServer.ts';
import { createIdentityCredentials } from '../../../test/identityCredentials.ts';
import { createIdentityProviders } from '../../adapters/identity.ts';

const server = await createTestServer();
afterAll(server.stop);

function createCredentials(provider, claims = {}, identityIssuer = server.identityIssuer) {
  return createIdentityCredentials({ ...server, identityIssuer }, provider, claims);
}

async function signIn(credentials, expectedStatus = 201) {
  return (await server.client.post('/v1/auth/sessions').send(credentials).expect(expectedStatus))
    .body;
}

test.each([
  ['apple', { email: 'Apple@example.com' }],
  ['google', { email: 'workspace@example.com', iss: 'accounts.google.com' }],
  ['google', { email: 'personal@gmail.com', hd: undefined }],
])('%s links the vouched address in %j to its existing account', async (provider, claims) => {
  const { userId } = await server.createUser({ email: claims.email.toLowerCase() });

  expect((await signIn(await createCredentials(provider, claims))).userId).toBe(userId);
});

test('a returning subject keeps its account when the token has no address', async () => {
  const first = await signIn(
    await createCredentials('apple', { sub: 'a1', email: 'first@example.com' }),
  );
  const second = await signIn(await createCredentials('apple', { sub: 'a1', email: '' }));

  expect(second.userId).toBe(first.userId);
  expect((await server.createClient(second).getRecords()).board.size).toBe(1);
});

test.each([
  ['apple', { email_verified: 'false' }],
  ['apple', { email: '' }],
  ['google', { email_verified: false }],
  ['google', { hd: undefined }],
])('%s with %j needs a magic link', async (provider, claims) => {
  const credentials = await createCredentials(provider, { sub: 'unvouched', ...claims });

  expect((await signIn(credentials, 401)).error.field).toBe('email');
});

test.each([
  { aud: 'another-app' },
  { iss: 'https://accounts.google.com' },
  { exp: Date.parse('2027-05-11T08:58:00Z') / 1000 },
  { exp: undefined },
  { nonce: 'another-nonce' },
])('an Apple token with %o is refused', async (claims) => {
  const { error } = await signIn(await createCredentials('apple', claims), 401);

  expect(error.code).toBe('invalid_identity_token');
});

test('a token with a foreign signature, no signature or no structure is refused', async () => {
  const credentials = await createCredentials('apple', {}, createFakeIdentityIssuer(server.clock));
  const unsignedHeader = Buffer.from('{"alg":"none"}').toString('base64url');
  const unsignedToken = `${unsignedHeader}.${credentials.identityToken.split('.')[1]}.`;

  for (const identityToken of [credentials.identityToken, unsignedToken, 'text']) {
    expect((await signIn({ ...credentials, identityToken }, 401)).error.field).toBe(
      'identityToken',
    );
  }
});

test('a nonce must be server-issued and works once', async () => {
  const credentials = await createCredentials('google');
  const selfIssued = { ...(await createCredentials('google', { nonce: 'own' })), nonce: 'own' };
  await signIn(credentials);

  expect((await signIn(credentials, 401)).error.field).toBe('nonce');
  expect((await signIn(selfIssued, 401)).error.field).toBe('nonce');
});

test('a token without its installation’s verifier is refused and stays usable', async () => {
  const credentials = await createCredentials('google');

  expect((await signIn({ ...credentials, verifier: randomUUID() }, 401)).error.field).toBe('nonce');
  await signIn(credentials);
});

test('an unavailable key set is reported as retryable', async () => {
  const appleUrl = `${server.url}/missing`;
  const { apple } = createIdentityProviders({ ...server.dependencies.config, appleUrl });
  const { identityToken } = await createCredentials('apple');

  await expect(apple.verifyToken(identityToken, server.clock.now())).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});

test('a provider without a client id accepts no token', async () => {
  const { apple } = createIdentityProviders({ ...server.dependencies.config, appleClientIds: [] });
  const { identityToken } = await createCredentials('apple');

  await expect(apple.verifyToken(identityToken, server.clock.now())).rejects.toMatchObject({
    field: 'provider',
  });
});

test.each([
  [
    'Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0.0.0 Mobile',
    'intent://google-sign-in#id_token=a.b.c&state=x%26y%23Intent%3B#Intent;scheme=daylark;package=app.daylark;end',
  ],
  [
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) Safari/604.1',
    `${server.url}/google-sign-in#id_token=a.b.c&state=x%26y%23Intent%3B`,
  ],
])('Google’s known fields are relayed to Daylark alone for %s', async (userAgent, location) => {
  await server.client
    .post('/v1/auth/google/callback')
    .set('User-Agent', userAgent)
    .type('form')
    .send({ id_token: 'a.b.c', state: 'x&y#Intent;', authuser: '0' })
    .expect(303)
    .expect('Location', location);
});

test('a Google return that no app takes says what to do', async () => {
  await server.client.get('/google-sign-in').expect(200, /Update Daylark/);
});
