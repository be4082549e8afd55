import { DomainError } from '@daylark/core';
import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify, type JWTVerifyGetKey } from 'jose';

import type { Config } from '../config.ts';
import { APPLE_ISSUER } from './appleTokenClient.ts';

export const IDENTITY_PROVIDER_NAMES = ['apple', 'google'] as const;
export type IdentityProviderName = (typeof IDENTITY_PROVIDER_NAMES)[number];

export type VerifiedIdentity = {
  subject: string;
  /** The token's audience. */
  clientId: string;
  nonce: unknown;
  /** Null unless the provider vouches that the subject currently owns the address. */
  verifiedEmail: string | null;
};

export type IdentityProvider = {
  verifyToken: (identityToken: string, now: number) => Promise<VerifiedIdentity>;
};

export type IdentityProviders = Record<IdentityProviderName, IdentityProvider>;

type ProviderOptions = {
  keySetUrl: string;
  issuer: string[];
  audience: string[];
  isAuthoritative: (email: string, claims: JWTPayload) => boolean;
};

const CLOCK_TOLERANCE_SEC = 60;

const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';

/** Separates an unavailable key set, which the caller can retry, from a token's unknown key. */
function createKeyResolver(keySetUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(keySetUrl));
  return (header, token) =>
    resolveKey(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      if (error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new DomainError('service_unavailable', `The key set at ${keySetUrl} is unavailable.`);
    });
}

function createIdentityProvider(options: ProviderOptions): IdentityProvider {
  const resolveKey = createKeyResolver(options.keySetUrl);
  return {
    async verifyToken(identityToken, now) {
      if (options.audience.length === 0) {
        throw new DomainError('invalid_input', 'provider: no client id is configured.', 'provider');
      }
      const { payload } = await jwtVerify<{ sub: string }>(identityToken, resolveKey, {
        algorithms: ['RS256'],
        issuer: options.issuer,
        audience: options.audience,
        requiredClaims: ['sub', 'exp', 'nonce'],
        currentDate: new Date(now),
        clockTolerance: CLOCK_TOLERANCE_SEC,
      }).catch((error: unknown) => {
        if (!(error instanceof errors.JOSEError)) throw error;
        const message = `identityToken: ${error.message}`;
        throw new DomainError('invalid_identity_token', message, 'identityToken');
      });
      const { email } = payload;
      // Apple sends the claim as a boolean or as a string, and "false" is truthy.
      const isVerified = payload.email_verified === true || payload.email_verified === 'true';
      const isOwned =
        typeof email === 'string' && isVerified && options.isAuthoritative(email, payload);
      return {
        subject: payload.sub,
        clientId: String(payload.aud),
        nonce: payload.nonce,
        verifiedEmail: isOwned ? email : null,
      };
    },
  };
}

export function createIdentityProviders(
  config: Pick<Config, 'appleUrl' | 'appleClientIds' | 'googleClientIds'>,
  googleKeySetUrl = GOOGLE_KEY_SET_URL,
): IdentityProviders {
  return {
    apple: createIdentityProvider({
      keySetUrl: `${config.appleUrl}/auth/keys`,
      issuer: [APPLE_ISSUER],
      audience: config.appleClientIds,
      isAuthoritative: () => true,
    }),
    google: createIdentityProvider({
      keySetUrl: googleKeySetUrl,
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: config.googleClientIds,
      // Google verifies any other address only once, and it can change owner afterwards.
      isAuthoritative: (email, claims) => /@gmail\.com$/i.test(email) || Boolean(claims.hd),
    }),
  };
}
