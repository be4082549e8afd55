import { DAY_MS, HOUR_MS, MINUTE_MS } from '@daylark/core';
import { describe, expect, test } from 'vitest';

import { createSecret } from '../../../secrets.ts';
import { PROVIDER_NAMES, startProviderFixture } from './providerFixture.ts';

const { clock, redirectUri, createAdapter, authorizeAccount, connectAccount } =
  await startProviderFixture();

const email = 'ada@example.com';

describe.each(PROVIDER_NAMES)('%s', (name) => {
  test('the authorization URL has the S256 challenge and neither secret', async () => {
    // The example of RFC 7636, appendix B.
    const codeVerifier = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
    const url = createAdapter(name).createAuthorizationUrl({
      redirectUri,
      codeVerifier,
      state: 'a',
      loginHint: '"><b>@example.com',
    });

    expect(new URL(url).searchParams.get('code_challenge')).toBe(
      'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
    );
    expect(url).not.toMatch(/dBjftJeZ|secret/);
    expect(await (await fetch(url)).text()).toContain('value="&quot;&gt;&lt;b&gt;@example.com"');
  });

  test('connecting an account twice gives the same id, its address and new tokens', async () => {
    const first = await connectAccount(name, { email });
    const second = await connectAccount(name, { email });
    const other = await connectAccount(name);

    expect(second.grant).toMatchObject({
      externalAccountId: first.grant.externalAccountId,
      name: email,
    });
    expect(second.grant.tokens.refreshToken).not.toBe(first.grant.tokens.refreshToken);
    expect(other.grant.externalAccountId).not.toBe(first.grant.externalAccountId);
  });

  test('denied consent returns an error and the state', async () => {
    const { callbackUrl } = await authorizeAccount(name, { email, decision: 'deny' });

    expect(callbackUrl.search).toBe('?error=access_denied&state=state-1');
  });

  test.each([
    ['another verifier', { codeVerifier: createSecret() }],
    ['another redirect URI', { redirectUri: `${redirectUri}/other` }],
    ['an unknown code', { code: 'unknown' }],
  ])('an exchange with %s is refused', async (_description, overrides) => {
    const exchange = { ...(await authorizeAccount(name, { email })), ...overrides };

    await expect(createAdapter(name).exchangeCode(exchange)).rejects.toMatchObject({
      kind: 'needsReauth',
    });
  });

  test('a used or expired code is refused', async () => {
    const adapter = createAdapter(name);
    const usedExchange = await authorizeAccount(name, { email });
    const expiredExchange = await authorizeAccount(name, { email });
    await adapter.exchangeCode(usedExchange);

    await expect(adapter.exchangeCode(usedExchange)).rejects.toMatchObject({ kind: 'needsReauth' });
    clock.setTime(clock.now() + 11 * MINUTE_MS);
    await expect(adapter.exchangeCode(expiredExchange)).rejects.toMatchObject({
      kind: 'needsReauth',
    });
  });

  test('concurrent requests with an expired token share one refresh, which is saved', async () => {
    const { client, listEvents, savedTokens, grant } = await connectAccount(name);
    clock.setTime(clock.now() + 2 * HOUR_MS);

    await Promise.all([client.listCalendars(), listEvents(), listEvents()]);

    expect(savedTokens).toHaveLength(1);
    expect(savedTokens[0]!.accessToken).not.toBe(grant.tokens.accessToken);
  });

  test('saved tokens keep working beyond the 90 days of one refresh token', async () => {
    const { adapter, clientOptions, savedTokens, grant } = await connectAccount(name);

    for (let index = 0; index < 3; index += 1) {
      clock.setTime(clock.now() + 60 * DAY_MS);
      const client = adapter.createClient({
        ...clientOptions,
        tokens: savedTokens.at(-1) ?? grant.tokens,
      });
      expect(await client.listCalendars()).toHaveLength(1);
    }
  });

  test('a revoked grant needs reauthorization', async () => {
    const { account, listEvents } = await connectAccount(name);
    account.revokeGrant();

    await expect(listEvents()).rejects.toMatchObject({ kind: 'needsReauth', isRetryable: false });
  });

  test('a second 401 needs reauthorization, after one refresh', async () => {
    const { account, listEvents } = await connectAccount(name);
    account.addFault({ type: 'unauthorized' });

    await expect(listEvents()).rejects.toMatchObject({ kind: 'needsReauth' });
    expect(account.requests.map(({ operation }) => operation)).toEqual([
      'listEvents',
      'token',
      'listEvents',
    ]);
  });

  test.each([
    ['interactionRequired', 'needsReauth'],
    ['invalidClient', 'accountError'],
    ['serverError', 'unavailable'],
    ['invalidBody', 'unavailable'],
    ['dropResponse', 'unavailable'],
    ['rateLimit', 'rateLimited'],
  ] as const)(
    '%s at the token endpoint is %s, and the next refresh succeeds',
    async (type, kind) => {
      const { account, listEvents } = await connectAccount(name);
      account.expireAccessTokens();
      account.addFault({ type, operation: 'token', count: 1 });

      await expect(listEvents()).rejects.toMatchObject({ kind });
      expect(await listEvents()).toEqual([]);
    },
  );

  test('a token endpoint that never responds is unavailable', async () => {
    const { account, clientOptions } = await connectAccount(name);
    const client = createAdapter(name, { timeoutMs: 300 }).createClient(clientOptions);
    account.expireAccessTokens();
    account.addFault({ type: 'noResponse', operation: 'token' });

    await expect(client.listCalendars()).rejects.toMatchObject({ kind: 'unavailable' });
  });

  test('a wrong client secret is an account error, not the user’s to fix', async () => {
    const exchange = await authorizeAccount(name, { email });

    await expect(
      createAdapter(name, { clientSecret: 'wrong' }).exchangeCode(exchange),
    ).rejects.toMatchObject({
      kind: 'accountError',
      message: 'The provider responded with status 401 (invalid_client).',
    });
  });
});

test.each(['calendar.events', 'calendar.calendarlist.readonly'])(
  'google: withholding %s gives no grant',
  async (scope) => {
    const withheldScopes = [`https://www.googleapis.com/auth/${scope}`];
    const exchange = await authorizeAccount('google', { email, withheldScopes });

    await expect(createAdapter('google').exchangeCode(exchange)).rejects.toMatchObject({
      kind: 'missingScope',
    });
  },
);

test('google: revoking ends the grant, and revoking again succeeds', async () => {
  const { adapter, grant, listEvents } = await connectAccount('google');

  await adapter.revokeGrant(grant.tokens);
  await adapter.revokeGrant(grant.tokens);

  await expect(listEvents()).rejects.toMatchObject({ kind: 'needsReauth' });
});
