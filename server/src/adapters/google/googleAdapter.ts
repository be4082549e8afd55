import { INPUT_LIMITS } from '@daylark/core';

import { createOAuthFlow } from '../calendar/oauth.ts';
import { sanitizeProviderText } from '../calendar/parsing.ts';
import { isProviderError } from '../calendar/providerError.ts';
import { createInvalidBodyError } from '../calendar/responses.ts';
import type {
  AdapterOptions,
  CalendarProviderAdapter,
  ProviderEndpoints,
} from '../calendar/types.ts';
import { createGoogleClient } from './googleClient.ts';
import { createGoogleSender } from './googleRequests.ts';

export const GOOGLE_ENDPOINTS: ProviderEndpoints = {
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  revocationUrl: 'https://oauth2.googleapis.com/revoke',
  apiUrl: 'https://www.googleapis.com',
};

const CALENDAR_SCOPES = [
  'https://www.googleapis.com/auth/calendar.events',
  'https://www.googleapis.com/auth/calendar.calendarlist.readonly',
];

export function createGoogleAdapter(options: AdapterOptions): CalendarProviderAdapter {
  const oauth = createOAuthFlow({
    ...options,
    issuer: 'https://accounts.google.com',
    authorizationParameters: {
      scope: ['openid', 'email', ...CALENDAR_SCOPES].join(' '),
      // Without both, an account that has consented before gets no refresh token.
      access_type: 'offline',
      prompt: 'consent',
    },
    hasRequiredScopes: (scopes) => CALENDAR_SCOPES.every((scope) => scopes.includes(scope)),
  });

  return {
    createAuthorizationUrl: oauth.createAuthorizationUrl,

    async exchangeCode(exchange) {
      const { tokens, claims } = await oauth.exchangeCode(exchange);
      if (!claims) throw createInvalidBodyError('a token response with an id_token');
      const name = sanitizeProviderText(claims.email, INPUT_LIMITS.emailLength) ?? 'Google';
      return { tokens, externalAccountId: claims.sub, name };
    },

    revokeGrant: ({ refreshToken }) =>
      oauth.revokeToken(refreshToken).catch((error: unknown) => {
        if (!isProviderError(error, 'needsReauth')) throw error;
      }),

    createClient: (clientOptions) =>
      createGoogleClient(
        createGoogleSender(options.endpoints.apiUrl, oauth.createSender(clientOptions)),
      ),
  };
}
