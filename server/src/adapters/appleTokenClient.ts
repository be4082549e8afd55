import { DomainError } from '@daylark/core';
import { decodeJwt, SignJWT } from 'jose';

import type { Config } from '../config.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const REQUEST_TIMEOUT_MS = 8000;
const CLIENT_SECRET_LIFETIME = '5m';

export type AppleGrant = { clientId: string; subject: string; refreshToken: string };

/** The Sign in with Apple REST API. A failed request rejects with `service_unavailable`. */
export type AppleTokenClient = {
  /** Resolves to null when Apple refuses `code`. */
  exchangeCode: (clientId: string, code: string) => Promise<AppleGrant | null>;
  /** Idempotent. */
  revokeGrant: (grant: AppleGrant) => Promise<void>;
};

type FormFields = { client_id: string } & Record<string, string>;

type ResponseBody = { refresh_token?: string; id_token?: string; error?: string };

function throwUnavailable(cause: unknown): never {
  const error = new DomainError('service_unavailable', 'The request to Apple failed.');
  throw Object.assign(error, { cause });
}

export function createAppleTokenClient({ appleUrl, appleSigningKey }: Config): AppleTokenClient {
  function signClientSecret(clientId: string): Promise<string> {
    if (!appleSigningKey) throw new Error('APPLE_PRIVATE_KEY is not set.');
    return new SignJWT({ iss: appleSigningKey.teamId, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: appleSigningKey.keyId })
      .setIssuedAt()
      .setExpirationTime(CLIENT_SECRET_LIFETIME)
      .sign(appleSigningKey.privateKey);
  }

  /** Resolves to null for `invalid_grant`, the one error that concerns the code or token sent. */
  async function postForm(path: string, fields: FormFields): Promise<ResponseBody | null> {
    const response = await fetch(appleUrl + path, {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_secret: await signClientSecret(fields.client_id),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    // A successful revocation has no body, and a gateway's error page is not JSON.
    const body = (await response.json().catch(() => ({}))) as ResponseBody;
    if (response.ok) return body;
    if (body.error === 'invalid_grant') return null;
    throw new Error(`POST ${path} returned status ${response.status}, error ${body.error}.`);
  }

  async function exchangeCode(clientId: string, code: string): Promise<AppleGrant | null> {
    const fields = { client_id: clientId, grant_type: 'authorization_code', code };
    const body = await postForm('/auth/token', fields);
    if (!body) return null;
    // The token came from Apple over TLS, so its signature needs no check.
    const subject = body.id_token && decodeJwt(body.id_token).sub;
    if (!subject || !body.refresh_token) {
      throw new Error('POST /auth/token returned no id_token or no refresh_token.');
    }
    return { clientId, subject, refreshToken: body.refresh_token };
  }

  return {
    exchangeCode: (clientId, code) => exchangeCode(clientId, code).catch(throwUnavailable),
    async revokeGrant({ clientId, refreshToken }) {
      const fields = { client_id: clientId, token: refreshToken, token_type_hint: 'refresh_token' };
      await postForm('/auth/revoke', fields).catch(throwUnavailable);
    },
  };
}
