import type { IdentityProviderName } from '@daylark/server/src/adapters/identity.ts';
import type { Clock } from '@daylark/server/src/dependencies.ts';
import {
  exportJWK,
  generateKeyPair,
  type GenerateKeyPairResult,
  type JSONWebKeySet,
  type JWTPayload,
  SignJWT,
} from 'jose';

export const FAKE_CLIENT_ID = 'daylark-dev';

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
const KEY_HEADER = { alg: 'RS256', kid: 'dev' };
const TOKEN_LIFETIME_SEC = 600;

export type FakeIdentityIssuer = {
  getKeySet: () => Promise<JSONWebKeySet>;
  /** `claims` override the defaults, which describe an address that the provider vouches for. */
  signToken: (
    provider: IdentityProviderName,
    claims: JWTPayload & { email: string },
  ) => Promise<string>;
};

/** Stands in for Apple and Google as the signer of identity tokens; the real verifier checks them. */
export function createFakeIdentityIssuer(clock: Clock): FakeIdentityIssuer {
  let keyPair: Promise<GenerateKeyPairResult> | undefined;
  // RSA key generation is slow, and most servers never sign a token.
  const getKeyPair = (): Promise<GenerateKeyPairResult> =>
    (keyPair ??= generateKeyPair(KEY_HEADER.alg));
  return {
    async getKeySet() {
      const { publicKey } = await getKeyPair();
      return { keys: [{ ...(await exportJWK(publicKey)), ...KEY_HEADER, use: 'sig' }] };
    },
    async signToken(provider, claims) {
      const { privateKey } = await getKeyPair();
      const nowSec = Math.floor(clock.now() / 1000);
      return new SignJWT({
        iss: ISSUERS[provider],
        aud: FAKE_CLIENT_ID,
        sub: `${provider}:${claims.email}`,
        iat: nowSec,
        exp: nowSec + TOKEN_LIFETIME_SEC,
        email_verified: provider === 'apple' ? 'true' : true,
        hd: provider === 'google' ? claims.email.split('@')[1] : undefined,
        ...claims,
      })
        .setProtectedHeader(KEY_HEADER)
        .sign(privateKey);
    },
  };
}
