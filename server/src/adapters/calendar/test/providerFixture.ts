import { randomUUID } from 'node:crypto';

import { toInterval } from '@daylark/core';
import { afterAll, beforeEach } from 'vitest';

import { createDevClock } from '../../../../../dev/server/devClock.ts';
import { createFakeIdentityIssuer } from '../../../../../dev/server/fakeIdentityIssuer.ts';
import {
  type AccountOptions,
  createCalendarFakes,
} from '../../../../../dev/server/providers/fakeProvider.ts';
import { FAKE_CALENDAR_CLIENT } from '../../../../../dev/server/providers/oauthRoutes.ts';
import {
  createProviderApp,
  getFakeEndpoints,
} from '../../../../../dev/server/providers/providerApp.ts';
import { submitConsent } from '../../../../../dev/server/providers/submitConsent.ts';
import { startHttpServer } from '../../../http/httpServer.ts';
import { createSecret } from '../../../secrets.ts';
import {
  createCalendarProviders,
  type OAuthProviderName,
  type ProviderTokens,
} from '../../calendarProviders.ts';

export const PROVIDER_NAMES = ['google', 'outlook'] as const;
const NOW = '2027-05-11T08:00:00Z';
export const RANGE = toInterval({ start: '2027-02-11T00:00:00Z', end: '2028-05-11T00:00:00Z' });
export const TIMES = { start: '2027-05-12T08:00:00.000Z', end: '2027-05-12T09:00:00.000Z' };
export const FIELDS = { title: 'Essay', ...TIMES, allDay: false, location: null, busy: true };
export const WRITE_OPTIONS = { timeZone: 'Europe/Vienna' };

export function createWriteOptions() {
  return { ...WRITE_OPTIONS, idempotencyKey: randomUUID() };
}

/** Starts the fake providers on a free loopback port, for the rest of the test file. */
export async function startProviderFixture() {
  const clock = createDevClock();
  const fakes = createCalendarFakes(clock);
  const { url, server, stop } = await startHttpServer({ host: '127.0.0.1', port: 0 });
  const identityIssuer = createFakeIdentityIssuer(clock);
  const registration = { publicUrl: url, findTimeZone: async () => undefined };
  server.on('request', createProviderApp(fakes, identityIssuer, registration));
  const redirectUri = `${url}/callback`;

  beforeEach(() => clock.setTime(NOW));
  afterAll(async () => {
    for (const fake of Object.values(fakes)) fake.closeStalledResponses();
    await stop();
  });

  function createAdapter(
    name: OAuthProviderName,
    { clientSecret = FAKE_CALENDAR_CLIENT.clientSecret, timeoutMs = 30_000, origin = url } = {},
  ) {
    const client = { ...FAKE_CALENDAR_CLIENT, clientSecret };
    const config = { googleCalendarClient: client, outlookCalendarClient: client };
    return createCalendarProviders(config, getFakeEndpoints(origin), timeoutMs)[name]!;
  }

  /** Completes the consent page, and returns the arguments of the code exchange. */
  async function authorizeAccount(
    name: OAuthProviderName,
    answer: Parameters<typeof submitConsent>[1],
  ) {
    const codeVerifier = createSecret();
    const request = { redirectUri, codeVerifier, state: 'state-1' };
    const callbackUrl = new URL(
      await submitConsent(createAdapter(name).createAuthorizationUrl(request), answer),
    );
    return { callbackUrl, redirectUri, codeVerifier, code: callbackUrl.searchParams.get('code')! };
  }

  async function connectAccount(name: OAuthProviderName, options?: AccountOptions) {
    const account = fakes[name].createAccount(options);
    const adapter = createAdapter(name);
    const grant = await adapter.exchangeCode(
      await authorizeAccount(name, { email: account.email }),
    );
    const savedTokens: ProviderTokens[] = [];
    const clientOptions = {
      tokens: grant.tokens,
      saveTokens: async (tokens: ProviderTokens) => void savedTokens.push(tokens),
    };
    const client = adapter.createClient(clientOptions);
    const calendarId = account.primaryCalendarId;
    account.requests.length = 0;
    return {
      account,
      adapter,
      grant,
      savedTokens,
      clientOptions,
      client,
      calendarId,
      /** Lists the primary calendar's events, ordered by start and then by title. */
      async listEvents(range = RANGE) {
        const { events } = await client.listEvents(calendarId, range);
        return events.sort((first, second) =>
          (first.start + first.title).localeCompare(second.start + second.title),
        );
      },
    };
  }

  return { url, clock, fakes, redirectUri, createAdapter, authorizeAccount, connectAccount };
}
