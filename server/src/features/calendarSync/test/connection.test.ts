import { getBusyIntervals, toInterval } from '@daylark/core';
import { describe, expect, test } from 'vitest';

import { decryptJson } from '../encryption.ts';
import { revokeProviderGrants } from '../grants.ts';
import { OAUTH_PROVIDERS, providerConnections } from '../tables.ts';
import {
  connectProvider,
  createConnectedAccount,
  followCallback,
  grantConsent,
  toUtcRange,
} from './connectedAccount.ts';
import { setUpSyncTests } from './setUpSyncTests.ts';

const { server, deletionOrigins, advanceClock } = await setUpSyncTests();
const { config, database } = server.dependencies;

describe.each(OAUTH_PROVIDERS)('%s', (provider) => {
  const consent = { provider, email: 'ada@example.com' };

  test('connecting answers with the account after its first sync', async () => {
    const user = await server.createUser();

    const { status, body } = await connectProvider(user, consent);

    expect(status).toBe(201);
    expect(body).toMatchObject({
      provider,
      name: 'ada@example.com',
      status: 'active',
      lastSyncAt: '2027-05-11T09:00:00.000Z',
    });
    expect((await user.getRecords()).calendar.size).toBe(2);
  });

  test('only the user who started an authorization can finish it, and a repeat adds nothing', async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    const query = await followCallback(await grantConsent(user, consent));

    const refusal = await otherUser.client.post('/v1/calendar-accounts').send(query);
    const first = await user.client.post('/v1/calendar-accounts').send(query).expect(201);
    const second = await user.client.post('/v1/calendar-accounts').send(query).expect(201);

    expect(refusal.body.error.code).toBe('authorization_failed');
    expect((await otherUser.getRecords()).calendarAccount.size).toBe(0);
    expect(second.body.id).toBe(first.body.id);
  });

  test('a state works once and for 15 minutes', async () => {
    const user = await server.createUser();
    const [usedUrl, lateUrl] = [
      await grantConsent(user, consent),
      await grantConsent(user, consent),
    ];
    await followCallback(usedUrl);

    expect(await followCallback(usedUrl)).toEqual({ error: 'authorization_failed' });
    advanceClock(900_000);
    expect(await followCallback(lateUrl)).toEqual({ error: 'authorization_failed' });
  });

  test('denied consent returns to the app with its cause', async () => {
    const callbackUrl = await grantConsent(await server.createUser(), {
      ...consent,
      decision: 'deny',
    });

    expect(await followCallback(callbackUrl)).toEqual({ error: 'access_denied' });
  });

  test('the free tier connects one account, even when two authorizations overlap', async () => {
    const user = await server.createUser();
    const query = await followCallback(
      await grantConsent(user, { provider, email: 'second@example.com' }),
    );
    await connectProvider(user, consent);

    await user.client.post('/v1/calendar-accounts').send(query).expect(402);
    await user.client.post('/v1/calendar-authorizations').send({ provider }).expect(402);
    expect((await user.getRecords()).calendarAccount.size).toBe(1);
  });

  test('an expired access token is refreshed and stored encrypted', async () => {
    const account = await createConnectedAccount(server, provider);
    const [oldRow] = await database.select().from(providerConnections);
    account.fake.expireAccessTokens();

    await account.importEvent();

    const [row] = await database.select().from(providerConnections);
    const tokens = await decryptJson<Record<string, string>>(config, row.encryptedTokens);
    expect(await account.listEvents()).toHaveLength(1);
    expect(tokens).not.toEqual(await decryptJson(config, oldRow.encryptedTokens));
    expect(JSON.stringify(row)).not.toContain(tokens.accessToken);
    expect(JSON.stringify(row)).not.toContain(tokens.refreshToken);
  });

  test('a revoked grant keeps the events, and reconnecting delivers the waiting writes once', async () => {
    const account = await createConnectedAccount(server, provider);
    const { id } = await account.importEvent();
    account.fake.revokeGrant();
    await account.syncAccount();
    const createdId = await account.createEvent();

    expect(await account.getAccount()).toMatchObject({ status: 'needsReauth' });
    expect(await account.listEvents()).toMatchObject([{ id }, { writeStatus: 'pending' }]);

    const { body } = await account.reconnectAccount();

    expect(body).toMatchObject({ id: account.accountId, status: 'active' });
    expect(await account.listEvents()).toMatchObject([
      { id },
      { id: createdId, writeStatus: 'synced' },
    ]);
    expect(account.fake.listEvents()).toHaveLength(2);
  });

  test('reconnecting with a different account changes nothing', async () => {
    const account = await createConnectedAccount(server, provider, { tier: 'pro' });
    await account.importEvent();
    const records = await account.getRecords();

    const { body } = await connectProvider(account, { ...consent, accountId: account.accountId });

    expect(body.error.code).toBe('wrong_account');
    await account.syncAccount();
    expect(await account.getRecords()).toEqual(records);
  });

  test('an invalid client secret is an error and does not ask the user to reconnect', async () => {
    const account = await createConnectedAccount(server, provider);
    account.fake.expireAccessTokens();
    account.fake.addFault({ type: 'invalidClient', operation: 'token' });

    await account.syncAccount();

    expect(await account.getAccount()).toMatchObject({ status: 'error' });
  });

  test('disconnecting keeps a block at its time, and connecting again does not double it', async () => {
    const account = await createConnectedAccount(server, provider);
    const { blockId } = await account.scheduleBlock();
    const { id: importedId } = await account.importEvent();

    await account.client.delete(`/v1/calendar-accounts/${account.accountId}`).expect(204);
    await server.waitForJobs();

    const records = await account.getRecords();
    expect([...records.calendar.values()]).toMatchObject([
      { accountId: null, isDefaultWrite: true },
    ]);
    expect(records.block.get(blockId)).toMatchObject({ status: 'approved', eventId: blockId });
    expect(getBusyIntervals(records, toInterval(toUtcRange('00:00-23:00')))).toEqual([
      toInterval(toUtcRange('08:00-09:00')),
    ]);
    expect(deletionOrigins.get(importedId)).toBe('calendarDisconnection');
    expect(account.fake.listEvents()).toHaveLength(2);
    expect(await database.$count(providerConnections)).toBe(0);

    await connectProvider(account, { provider, email: account.fake.email });
    await server.waitForJobs();

    const calendarId = await account.findCalendarId(account.fake.primaryCalendarId);
    expect(await account.listEvents()).toMatchObject([
      { id: blockId, calendarId },
      { title: 'Review' },
    ]);
  });
});

test('the app learns which providers are configured', async () => {
  const { client } = await server.createUser();

  expect((await client.get('/v1/calendar-providers')).body).toEqual({
    providers: ['google', 'outlook'],
  });
});

test('a withheld calendar scope stores no account', async () => {
  const user = await server.createUser();
  const withheldScopes = ['https://www.googleapis.com/auth/calendar.events'];

  const { body } = await connectProvider(user, {
    provider: 'google',
    email: 'partial@example.com',
    withheldScopes,
  });

  expect(body.error.code).toBe('missing_scope');
  expect((await user.getRecords()).calendarAccount.size).toBe(0);
});

test("another user's account can be neither reconnected nor disconnected", async () => {
  const { accountId, getAccount } = await createConnectedAccount(server, 'google');
  const { client } = await server.createUser();

  await client
    .post('/v1/calendar-authorizations')
    .send({ provider: 'google', accountId })
    .expect(404);
  await client.delete(`/v1/calendar-accounts/${accountId}`).expect(404);
  expect(await getAccount()).toMatchObject({ status: 'active' });
});

test('a Google grant is revoked only when no other user shares it', async () => {
  const account = await createConnectedAccount(server, 'google');
  const otherUser = await server.createUser();
  const { body } = await connectProvider(otherUser, {
    provider: 'google',
    email: account.fake.email,
  });

  await otherUser.client.delete(`/v1/calendar-accounts/${body.id}`).expect(204);
  await account.syncAccount();
  expect(await account.getAccount()).toMatchObject({ status: 'active' });

  await revokeProviderGrants(server.dependencies, account.userId);
  await account.syncAccount();
  expect(await account.getAccount()).toMatchObject({ status: 'needsReauth' });
});

test('tokens that no longer decrypt ask the user to reconnect', async () => {
  const account = await createConnectedAccount(server, 'google');
  await database.update(providerConnections).set({ encryptedTokens: 'unreadable' });

  await account.syncAccount();

  expect(await account.getAccount()).toMatchObject({ status: 'needsReauth' });
});
