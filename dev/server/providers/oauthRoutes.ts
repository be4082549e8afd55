import { emailSchema, MINUTE_MS } from '@daylark/core';
import type { OAuthClient } from '@daylark/server/src/config.ts';
import { createSecret, hashText } from '@daylark/server/src/secrets.ts';
import { type Request, type RequestHandler, Router, urlencoded } from 'express';

import { type ConsentContent, renderConsentPage } from './consentPage.ts';
import type { FakeAccount } from './fakeAccount.ts';
import { type ErrorDialect, FakeApiError, readText, respondWithFaults } from './fakeHttp.ts';
import type { FakeProvider } from './fakeProvider.ts';
import { SEED_NAMES } from './types.ts';

export const FAKE_CALENDAR_CLIENT: OAuthClient = {
  clientId: 'daylark-dev-calendar',
  clientSecret: 'daylark-dev-secret',
};

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

export type ClientRegistration = {
  /** Any redirect URI under this address counts as registered. */
  publicUrl: string;
  /** Returns the zone for an account that the authorization `state` creates. */
  findTimeZone: (state: string) => Promise<string | undefined>;
};

export type Authorization = {
  account: FakeAccount;
  scopes: string[];
  query: Request['query'];
  expiresAt: number;
};

export type OAuthDialect = ConsentContent & {
  /** Both return the body of the token response. */
  redeemCode: (authorization: Authorization) => object | Promise<object>;
  refreshTokens: (account: FakeAccount, scopes: string[], requestedScope: string) => object;
};

const TOKEN_DIALECT: ErrorDialect = {
  renderError: ({ code }) => ({ error: code, error_description: 'The request was refused.' }),
  faultErrors: { rateLimit: [429, 'rate_limit_exceeded'] },
};

function findInvalidParameter({ query }: Request, publicUrl: string): string | undefined {
  const checks = {
    client_id: query.client_id === FAKE_CALENDAR_CLIENT.clientId,
    redirect_uri: readText(query, 'redirect_uri').startsWith(`${publicUrl}/`),
    response_type: query.response_type === 'code',
    scope: readText(query, 'scope') !== '',
    code_challenge: /^[\w-]{43}$/.test(readText(query, 'code_challenge')),
    code_challenge_method: query.code_challenge_method === 'S256',
  };
  return Object.entries(checks).find(([, isValid]) => !isValid)?.[0];
}

function listGrantedScopes({ query, body }: Request, { permissions }: OAuthDialect): string[] {
  const checkedScopes = [(body as { scope?: string | string[] }).scope].flat();
  const isOptional = (scope: string): boolean =>
    permissions.some((permission) => permission.scope === scope && permission.isOptional);
  return readText(query, 'scope')
    .split(' ')
    .filter((scope) => !isOptional(scope) || checkedScopes.includes(scope));
}

function isExchangeValid({ query, expiresAt }: Authorization, form: unknown, now: number): boolean {
  return (
    now < expiresAt &&
    readText(form, 'redirect_uri') === query.redirect_uri &&
    hashText(readText(form, 'code_verifier')) === query.code_challenge
  );
}

/** Serves `/authorize` and `/token`. */
export function createOAuthRouter(
  provider: FakeProvider,
  dialect: OAuthDialect,
  { publicUrl, findTimeZone }: ClientRegistration,
): Router {
  const authorizationsByCode = new Map<string, Authorization>();

  const validateAuthorizationRequest: RequestHandler = (request, response, next) => {
    const parameterName = findInvalidParameter(request, publicUrl);
    if (parameterName) response.status(400).type('text').send(`${parameterName} is invalid.`);
    else next();
  };

  async function issueCode(request: Request, email: string): Promise<string> {
    const code = createSecret();
    authorizationsByCode.set(code, {
      account: provider.createAccount({
        email,
        seed: SEED_NAMES.find((name) => name === readText(request.body, 'seed')),
        timeZone: await findTimeZone(readText(request.query, 'state')),
      }),
      scopes: listGrantedScopes(request, dialect),
      query: request.query,
      expiresAt: provider.clock.now() + CODE_LIFETIME_MS,
    });
    return code;
  }

  const showConsentPage: RequestHandler = ({ query }, response) => {
    response.send(
      renderConsentPage(dialect, readText(query, 'login_hint') || dialect.defaultEmail),
    );
  };

  const receiveDecision: RequestHandler = async (request, response) => {
    const callbackUrl = new URL(readText(request.query, 'redirect_uri'));
    const email = readText(request.body, 'email');
    if (readText(request.body, 'decision') !== 'allow') {
      callbackUrl.searchParams.set('error', 'access_denied');
    } else if (emailSchema.isValidSync(email)) {
      callbackUrl.searchParams.set('code', await issueCode(request, emailSchema.cast(email)));
    } else {
      response.status(400).send(renderConsentPage(dialect, email, 'Enter a valid e-mail address.'));
      return;
    }
    callbackUrl.searchParams.set('state', readText(request.query, 'state'));
    response.redirect(303, callbackUrl.href);
  };

  const issueTokens: RequestHandler = (request, response) => {
    const readField = (name: string): string => readText(request.body, name);
    const authorization = authorizationsByCode.get(readField('code'));
    const account = authorization?.account ?? provider.findTokenOwner(readField('refresh_token'));
    const exchange = { provider, dialect: TOKEN_DIALECT, account, response };
    return respondWithFaults({ ...exchange, operation: 'token' }, async () => {
      const { clientId, clientSecret } = FAKE_CALENDAR_CLIENT;
      if (readField('client_id') !== clientId || readField('client_secret') !== clientSecret) {
        throw new FakeApiError(401, 'invalid_client');
      }
      if (readField('grant_type') === 'authorization_code' && authorization) {
        authorizationsByCode.delete(readField('code'));
        if (isExchangeValid(authorization, request.body, provider.clock.now())) {
          return { status: 200, body: await dialect.redeemCode(authorization) };
        }
      }
      const token = account?.findValidToken(readField('refresh_token'));
      if (readField('grant_type') === 'refresh_token' && account && token?.type === 'refresh') {
        return {
          status: 200,
          body: dialect.refreshTokens(account, token.scopes, readField('scope')),
        };
      }
      throw new FakeApiError(400, 'invalid_grant');
    });
  };

  return Router()
    .use(urlencoded())
    .get('/authorize', validateAuthorizationRequest, showConsentPage)
    .post('/authorize', validateAuthorizationRequest, receiveDecision)
    .post('/token', issueTokens);
}
