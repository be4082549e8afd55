import type {
  OAuthProviderName,
  ProviderEndpoints,
} from '@daylark/server/src/adapters/calendarProviders.ts';
import express, { type Express } from 'express';

import type { FakeIdentityIssuer } from '../fakeIdentityIssuer.ts';
import type { CalendarFakes } from './fakeProvider.ts';
import { createGoogleCalendarRouter } from './google/googleCalendarRoutes.ts';
import { createGoogleOAuthRouter } from './google/googleOAuth.ts';
import { type ClientRegistration, createOAuthRouter } from './oauthRoutes.ts';
import { createGraphRouter } from './outlook/graphRoutes.ts';
import { MICROSOFT_OAUTH_DIALECT } from './outlook/microsoftOAuth.ts';

const PATHS = {
  googleOAuth: '/fakes/google',
  // Google's client library drops any path prefix of its root URL.
  googleCalendar: '/calendar/v3',
  microsoftOAuth: '/fakes/microsoft',
  graph: '/fakes/graph/v1.0',
};

export function isProviderPath(requestPath = ''): boolean {
  return Object.values(PATHS).some((path) => requestPath.startsWith(`${path}/`));
}

export function getFakeEndpoints(origin: string): Record<OAuthProviderName, ProviderEndpoints> {
  return {
    google: {
      authorizationUrl: `${origin}${PATHS.googleOAuth}/authorize`,
      tokenUrl: `${origin}${PATHS.googleOAuth}/token`,
      revocationUrl: `${origin}${PATHS.googleOAuth}/revoke`,
      apiUrl: origin,
    },
    outlook: {
      authorizationUrl: `${origin}${PATHS.microsoftOAuth}/authorize`,
      tokenUrl: `${origin}${PATHS.microsoftOAuth}/token`,
      apiUrl: origin + PATHS.graph,
    },
  };
}

/** The HTTP side of both fakes. It is an app of its own, so none of the API's middleware applies. */
export function createProviderApp(
  { google, outlook }: CalendarFakes,
  identityIssuer: FakeIdentityIssuer,
  registration: ClientRegistration,
): Express {
  return express()
    .set('etag', false)
    .use(PATHS.googleOAuth, createGoogleOAuthRouter(google, identityIssuer, registration))
    .use(PATHS.googleCalendar, createGoogleCalendarRouter(google))
    .use(PATHS.microsoftOAuth, createOAuthRouter(outlook, MICROSOFT_OAUTH_DIALECT, registration))
    .use(PATHS.graph, createGraphRouter(outlook));
}
