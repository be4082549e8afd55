import { randomInt } from 'node:crypto';

import { DAY_MS } from '@daylark/core';

import type { FakeAccount } from '../fakeAccount.ts';
import { FakeApiError } from '../fakeHttp.ts';
import type { OAuthDialect } from '../oauthRoutes.ts';

export const CALENDARS_SCOPE = 'Calendars.ReadWrite';
export const SHARED_SCOPE = 'Calendars.ReadWrite.Shared';
export const PROFILE_SCOPE = 'User.Read';
const OFFLINE_SCOPE = 'offline_access';
const ACCESS_TOKEN_LIFETIME_SEC = { min: 3600, max: 5400 };
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

/** Each response has a new refresh token, and the earlier ones stay valid until they expire. */
function issueTokens(account: FakeAccount, scopes: string[]): object {
  const lifetimeSec = randomInt(ACCESS_TOKEN_LIFETIME_SEC.min, ACCESS_TOKEN_LIFETIME_SEC.max);
  return {
    token_type: 'Bearer',
    access_token: account.issueToken('access', scopes, lifetimeSec * 1000),
    expires_in: lifetimeSec,
    refresh_token: scopes.includes(OFFLINE_SCOPE)
      ? account.issueToken('refresh', scopes, REFRESH_TOKEN_LIFETIME_MS)
      : undefined,
    scope: scopes
      .filter((scope) => scope !== OFFLINE_SCOPE)
      .map((scope) => `https://graph.microsoft.com/${scope}`)
      .join(' '),
  };
}

export const MICROSOFT_OAUTH_DIALECT: OAuthDialect = {
  providerLabel: 'Microsoft',
  accentColor: '#0F6CBD',
  defaultEmail: 'alex.rivera@northwind.example',
  permissions: [
    { scope: CALENDARS_SCOPE, label: 'Read and change your calendars', isOptional: false },
    { scope: SHARED_SCOPE, label: 'Change calendars shared with you', isOptional: true },
    { scope: PROFILE_SCOPE, label: 'See your name and address', isOptional: false },
    { scope: OFFLINE_SCOPE, label: 'Keep access while you’re away', isOptional: false },
  ],
  redeemCode: ({ account, scopes }) => issueTokens(account, scopes),
  refreshTokens(account, grantedScopes, requestedScope) {
    // Documented as optional, but refreshes without it have been reported to fail.
    if (!requestedScope) throw new FakeApiError(400, 'invalid_request');
    const scopes = requestedScope.split(' ');
    if (scopes.some((scope) => !grantedScopes.includes(scope)))
      throw new FakeApiError(400, 'invalid_grant');
    return issueTokens(account, scopes);
  },
};
