import type { Router } from 'express';

import type { FakeIdentityIssuer } from '../../fakeIdentityIssuer.ts';
import type { FakeAccount } from '../fakeAccount.ts';
import { readText } from '../fakeHttp.ts';
import type { FakeProvider } from '../fakeProvider.ts';
import {
  type ClientRegistration,
  createOAuthRouter,
  FAKE_CALENDAR_CLIENT,
  type OAuthDialect,
} from '../oauthRoutes.ts';

export const EVENTS_SCOPE = 'https://www.googleapis.com/auth/calendar.events';
export const CALENDAR_LIST_SCOPE = 'https://www.googleapis.com/auth/calendar.calendarlist.readonly';
const EMAIL_SCOPE = 'https://www.googleapis.com/auth/userinfo.email';
const TOKEN_LIFETIME_SEC = 3599;

function issueAccessToken(account: FakeAccount, scopes: string[]): object {
  return {
    access_token: account.issueToken('access', scopes, TOKEN_LIFETIME_SEC * 1000),
    expires_in: TOKEN_LIFETIME_SEC,
    token_type: 'Bearer',
    scope: scopes.map((scope) => (scope === 'email' ? EMAIL_SCOPE : scope)).join(' '),
  };
}

function createDialect(identityIssuer: FakeIdentityIssuer): OAuthDialect {
  return {
    providerLabel: 'Google',
    accentColor: '#1A68D1',
    defaultEmail: 'alex.rivera@gmail.example',
    permissions: [
      {
        scope: EVENTS_SCOPE,
        label: 'View and edit events on all your calendars',
        isOptional: true,
      },
      { scope: CALENDAR_LIST_SCOPE, label: 'See the list of your calendars', isOptional: true },
    ],
    refreshTokens: issueAccessToken,
    async redeemCode({ account, scopes, query }) {
      const hasRefreshToken =
        query.access_type === 'offline' && (!account.hasGrant || query.prompt === 'consent');
      // The OAuth library checks an ID token against the system clock, not the dev clock.
      const issuedAtSec = Math.floor(Date.now() / 1000);
      return {
        ...issueAccessToken(account, scopes),
        refresh_token: hasRefreshToken ? account.issueToken('refresh', scopes, null) : undefined,
        id_token: await identityIssuer.signToken('google', {
          aud: FAKE_CALENDAR_CLIENT.clientId,
          sub: account.id,
          email: account.email,
          iat: issuedAtSec,
          exp: issuedAtSec + TOKEN_LIFETIME_SEC,
        }),
      };
    },
  };
}

export function createGoogleOAuthRouter(
  provider: FakeProvider,
  identityIssuer: FakeIdentityIssuer,
  registration: ClientRegistration,
): Router {
  const router = createOAuthRouter(provider, createDialect(identityIssuer), registration);
  return router.post('/revoke', (request, response) => {
    const token = readText(request.body, 'token');
    const account = provider.findTokenOwner(token);
    if (account?.findValidToken(token)) {
      account.revokeGrant();
      response.json({});
    } else {
      response.status(400).json({ error: 'invalid_token' });
    }
  });
}
