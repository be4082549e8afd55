import { INPUT_LIMITS } from '@daylark/core';
import type { User } from '@microsoft/microsoft-graph-types';

import { createOAuthFlow } from '../calendar/oauth.ts';
import { isExternalId, sanitizeProviderText } from '../calendar/parsing.ts';
import { sendWithToken } from '../calendar/requestSender.ts';
import { createInvalidBodyError } from '../calendar/responses.ts';
import type {
  AdapterOptions,
  CalendarProviderAdapter,
  ProviderEndpoints,
  ProviderTokens,
} from '../calendar/types.ts';
import { createGraphRequest, readGraphBody } from './graphRequests.ts';
import { createOutlookClient } from './outlookClient.ts';

export const OUTLOOK_ENDPOINTS: ProviderEndpoints = {
  authorizationUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
  tokenUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
  apiUrl: 'https://graph.microsoft.com/v1.0',
};

/** A granted scope can have the Graph origin as a prefix. */
const CALENDAR_SCOPE_PATTERN = /(^|\/)Calendars\.ReadWrite$/i;
const SHARED_SCOPE_PATTERN = /(^|\/)Calendars\.ReadWrite\.Shared$/i;

// `openid` is omitted: an ID token's issuer varies by tenant, and /me identifies the account.
const REQUIRED_SCOPES = 'offline_access User.Read Calendars.ReadWrite';
const REQUESTED_SCOPES = `${REQUIRED_SCOPES} Calendars.ReadWrite.Shared`;

/** Whether the grant allows writes to calendars that other people share. */
function hasSharedScope({ scopes = [] }: ProviderTokens): boolean {
  return scopes.some((scope) => SHARED_SCOPE_PATTERN.test(scope));
}

export function createOutlookAdapter(options: AdapterOptions): CalendarProviderAdapter {
  const { apiUrl } = options.endpoints;
  const oauth = createOAuthFlow({
    ...options,
    issuer: 'https://login.microsoftonline.com/common/v2.0',
    authorizationParameters: { scope: REQUESTED_SCOPES, response_mode: 'query' },
    // A refresh that names a scope without consent is refused.
    getTokenParameters: (tokens) => ({
      scope: !tokens || hasSharedScope(tokens) ? REQUESTED_SCOPES : REQUIRED_SCOPES,
    }),
    hasRequiredScopes: (scopes) => scopes.some((scope) => CALENDAR_SCOPE_PATTERN.test(scope)),
  });

  return {
    createAuthorizationUrl: oauth.createAuthorizationUrl,

    async exchangeCode(exchange) {
      const { tokens } = await oauth.exchangeCode(exchange);
      const request = createGraphRequest(`${apiUrl}/me`);
      const user = readGraphBody<User>(await sendWithToken(request, tokens.accessToken, options));
      if (!isExternalId(user?.id)) throw createInvalidBodyError('a user with an id');
      const name = sanitizeProviderText(
        user.mail || user.userPrincipalName,
        INPUT_LIMITS.emailLength,
      );
      return { tokens, externalAccountId: user.id, name: name ?? 'Outlook' };
    },

    // Microsoft's only revocation signs the user out of every app, so the tokens are just deleted.
    revokeGrant: () => Promise.resolve(),

    createClient: (clientOptions) =>
      createOutlookClient(
        apiUrl,
        oauth.createSender(clientOptions),
        hasSharedScope(clientOptions.tokens),
      ),
  };
}
