import { EventEmitter, once } from 'node:events';

import { MINUTE_MS } from '@daylark/core';
import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import type {
  CalendarClient,
  CalendarProviderAdapter,
} from '../../../adapters/calendarProviders.ts';
import { syncAccount } from '../syncAccount.ts';
import { refreshStaleAccounts } from '../syncSchedule.ts';
import { OAUTH_PROVIDERS, providerConnections } from '../tables.ts';
import { type ConnectedAccount, createConnectedAccount } from './connectedAccount.ts';
import { setUpSyncTests } from './setUpSyncTests.ts';

const { server, advanceClock } = await setUpSyncTests();
const { dependencies } = server;

async function expireLease() {
  await dependencies.database
    .update(providerConnections)
    .set({ leaseExpiresAt: sql`now() - interval '1 second'` });
}

/** Keeps ordinary jobs from running, so that a write stays queued. */
async function startBackoff() {
  await dependencies.database
    .update(providerConnections)
    .set({ retryAt: '2027-05-11T10:00:00.000Z' });
}

describe.each(OAUTH_PROVIDERS)('%s', (provider) => {
  let account: ConnectedAccount;

  beforeEach(async () => {
    account = await createConnectedAccount(server, provider);
  });

  /** Starts a run that stops once the provider has answered `method`. Returns a function that resumes it. */
  async function startPausedRun(method: keyof CalendarClient) {
    const adapter = dependencies.calendarProviders[provider] as CalendarProviderAdapter;
    const signals = new EventEmitter();
    const createClient: CalendarProviderAdapter['createClient'] = (options) => {
      const client = adapter.createClient(options);
      async function callAndPause(...parameters: unknown[]) {
        const result = await Reflect.apply(client[method], client, parameters);
        signals.emit('paused');
        await once(signals, 'resumed');
        return result;
      }
      return { ...client, [method]: callAndPause };
    };
    await dependencies.database.update(providerConnections).set({ nextPollAt: null });
    const run = syncAccount(
      { ...dependencies, calendarProviders: { [provider]: { ...adapter, createClient } } },
      { accountId: account.accountId, isRetry: true },
    );
    await once(signals, 'paused');
    return async () => {
      signals.emit('resumed');
      await run;
      await server.waitForJobs();
    };
  }

  test.each([
    { operation: 'createEvent', expectedTitles: ['Lunch'] },
    { operation: 'updateEvent', expectedTitles: ['Retro'] },
    { operation: 'deleteEvent', expectedTitles: [] },
  ] as const)(
    '$operation takes effect once when its response is lost',
    async ({ operation, expectedTitles }) => {
      account.fake.addFault({ type: 'dropResponse', operation, count: 1 });
      if (operation === 'createEvent') await account.createEvent();
      else
        await account.commitEdit(operation, (await account.importEvent()).id, { title: 'Retro' });

      advanceClock(MINUTE_MS);
      await account.syncAccount();

      expect(account.fake.listEvents().map(({ title }) => title)).toEqual(expectedTitles);
      expect(await account.listEvents()).toMatchObject(
        expectedTitles.map((title) => ({ title, writeStatus: 'synced' })),
      );
    },
  );

  test("a crash between the provider's write and ours leaves one event", async () => {
    await startBackoff();
    const { blockId } = await account.scheduleBlock();
    const resumeRun = await startPausedRun('createEvent');
    await account.commitEdit('updateEvent', blockId, { title: 'Finish report' });

    await expireLease();
    await server.runPeriodicJobs();

    const expectedEvents = [{ id: blockId, title: 'Finish report', writeStatus: 'synced' }];
    expect(await account.listEvents()).toMatchObject(expectedEvents);
    await resumeRun();
    expect(await account.listEvents()).toMatchObject(expectedEvents);
    expect(account.fake.listEvents()).toMatchObject([{ title: 'Finish report' }]);
  });

  test.each([{ isLeaseExpired: false }, { isLeaseExpired: true }])(
    'an old poll undoes no newer edit (lease expired: $isLeaseExpired)',
    async ({ isLeaseExpired }) => {
      const edited = await account.importEvent();
      const deleted = await account.importEvent({ title: 'Cancelled call' });
      const resumeRun = await startPausedRun('listChanges');
      if (isLeaseExpired) await expireLease();

      await account.commitEdit('updateEvent', edited.id, { title: 'Retro' });
      await account.commitEdit('deleteEvent', deleted.id);
      await account.createEvent();
      expect(account.listRequests('updateEvent')).toHaveLength(isLeaseExpired ? 1 : 0);
      await resumeRun();

      expect(await account.listEvents()).toMatchObject([
        { title: 'Retro', writeStatus: 'synced' },
        { title: 'Lunch', writeStatus: 'synced' },
      ]);
      expect(
        account.fake
          .listEvents()
          .map(({ title }) => title)
          .sort(),
      ).toEqual(['Lunch', 'Retro']);
    },
  );

  test('a refresh requested during a poll gets a poll of its own', async () => {
    const resumeRun = await startPausedRun('listChanges');
    account.fake.addEvent({ title: 'Review', start: '2027-05-12', end: '2027-05-13' });

    const isFinished = await refreshStaleAccounts(dependencies, account.userId, {
      maxAgeMs: 0,
      timeoutMs: 1,
    });
    await server.waitForJobs();
    await resumeRun();

    expect(isFinished).toBe(false);
    expect(await account.listEvents()).toMatchObject([{ title: 'Review' }]);
  });

  test('a poll that ends after a disconnection stores nothing', async () => {
    await account.importEvent();
    const resumeRun = await startPausedRun('listChanges');

    await account.client.delete(`/v1/calendar-accounts/${account.accountId}`).expect(204);
    await resumeRun();

    expect(await account.listEvents()).toEqual([]);
    expect(await account.getAccount()).toBeUndefined();
  });
});
