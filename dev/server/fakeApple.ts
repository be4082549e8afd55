import { generateKeyPairSync } from 'node:crypto';

import { MINUTE_MS } from '@daylark/core';
import type { Environment } from '@daylark/server/src/config.ts';
import type { Clock } from '@daylark/server/src/dependencies.ts';
import { createSecret } from '@daylark/server/src/secrets.ts';
import express, { type RequestHandler, type Response, Router } from 'express';
import { jwtVerify } from 'jose';

import { FAKE_CLIENT_ID, type FakeIdentityIssuer } from './fakeIdentityIssuer.ts';
import { readText } from './providers/fakeHttp.ts';

const BASE_PATH = '/fakes/apple';
const TEAM_ID = 'DEVTEAM123';
const KEY_ID = 'DEVKEY1234';
const CODE_LIFETIME_MS = 5 * MINUTE_MS;

type Authorization = {
  identityToken: string;
  codeExpiresAt: number;
  refreshToken: string;
  status: 'issued' | 'exchanged' | 'revoked';
};

export type FakeApple = {
  router: Router;
  /** The settings that connect the server at `origin` to this fake. */
  getSettings: (origin: string) => Environment;
  /** Returns the authorization code that accompanies `identityToken` on a phone. */
  issueCode: (identityToken: string) => string;
  getStatus: (code: string) => Authorization['status'] | undefined;
  /** Makes the next token or revocation request fail with status 503. */
  failNextRequest: () => void;
};

function sendError(response: Response, error: string): void {
  response.status(400).json({ error });
}

/** Stands in for the key, token and revocation endpoints of the Sign in with Apple REST API. */
export function createFakeApple(clock: Clock, identityIssuer: FakeIdentityIssuer): FakeApple {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const authorizationsByCode = new Map<string, Authorization>();
  let isFailurePending = false;

  const authenticateClient: RequestHandler = async ({ body }, response, next) => {
    if (isFailurePending) {
      isFailurePending = false;
      return void response.sendStatus(503);
    }
    const secret = await jwtVerify(readText(body, 'client_secret'), publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      subject: FAKE_CLIENT_ID,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    const isKnownClient =
      secret?.protectedHeader.kid === KEY_ID && readText(body, 'client_id') === FAKE_CLIENT_ID;
    if (isKnownClient) next();
    else sendError(response, 'invalid_client');
  };

  const exchangeCode: RequestHandler = ({ body }, response) => {
    if (readText(body, 'grant_type') !== 'authorization_code') {
      return sendError(response, 'unsupported_grant_type');
    }
    const authorization = authorizationsByCode.get(readText(body, 'code'));
    if (authorization?.status !== 'issued' || authorization.codeExpiresAt <= clock.now()) {
      return sendError(response, 'invalid_grant');
    }
    authorization.status = 'exchanged';
    response.json({
      access_token: createSecret(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: authorization.refreshToken,
      id_token: authorization.identityToken,
    });
  };

  const revokeToken: RequestHandler = ({ body }, response) => {
    const token = readText(body, 'token');
    if (!token) return sendError(response, 'invalid_request');
    for (const authorization of authorizationsByCode.values()) {
      if (authorization.refreshToken === token) authorization.status = 'revoked';
    }
    // Apple also answers 200 for a token that is already invalid.
    response.end();
  };

  return {
    router: Router()
      .get(`${BASE_PATH}/auth/keys`, async (_request, response) => {
        response.json(await identityIssuer.getKeySet());
      })
      .post(`${BASE_PATH}/auth/token`, express.urlencoded(), authenticateClient, exchangeCode)
      .post(`${BASE_PATH}/auth/revoke`, express.urlencoded(), authenticateClient, revokeToken),
    getSettings: (origin) => ({
      APPLE_URL: origin + BASE_PATH,
      APPLE_CLIENT_IDS: FAKE_CLIENT_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    }),
    issueCode(identityToken) {
      const code = createSecret();
      authorizationsByCode.set(code, {
        identityToken,
        codeExpiresAt: clock.now() + CODE_LIFETIME_MS,
        refreshToken: createSecret(),
        status: 'issued',
      });
      return code;
    },
    getStatus: (code) => authorizationsByCode.get(code)?.status,
    failNextRequest: () => void (isFailurePending = true),
  };
}
