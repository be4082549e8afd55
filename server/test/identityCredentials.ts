import { randomUUID } from 'node:crypto';

import type { IdentityProviderName } from '../src/adapters/identity.ts';
import type { TestServer } from './createTestServer.ts';

/** The body with which the app signs in through `provider`. `claims` override the token's. */
export async function createIdentityCredentials(
  { client, fakeApple, identityIssuer }: TestServer,
  provider: IdentityProviderName,
  claims = {},
) {
  const verifier = randomUUID();
  const { nonce } = (await client.post('/v1/auth/nonces').send({ verifier }).expect(201)).body;
  const identityToken = await identityIssuer.signToken(provider, {
    email: 'sam@example.com',
    nonce,
    ...claims,
  });
  const authorizationCode = provider === 'apple' ? fakeApple.issueCode(identityToken) : undefined;
  return { provider, identityToken, authorizationCode, nonce, verifier };
}
