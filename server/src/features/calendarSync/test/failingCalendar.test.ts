import { MINUTE_MS } from '@daylark/core';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { ProviderError } from '../../../adapters/calendarProviders.ts';
import { OAUTH_PROVIDERS } from '../tables.ts';
import { createConnectedAccount } from './connectedAccount.ts';
import { setUpSyncTests } from './setUpSyncTests.ts';

const { server, advanceClock } = await setUpSyncTests();
afterEach(() => void vi.restoreAllMocks());

describe.each(OAUTH_PROVIDERS)('a %s calendar that keeps answering 5xx', (provider) => {
  async function createFailingAccount(affectsAvailability: boolean) {
    const account = await createConnectedAccount(server, provider);
    const { id: failingId } = account.fake.addCalendar({ name: 'Family' });
    await account.syncAccount();
    await account.commitEdit('updateCalendar', await account.findCalendarId(failingId), {
      affectsAvailability,
    });
    const adapter = server.dependencies.calendarProviders[provider];
    const { createClient } = adapter;
    vi.spyOn(adapter, 'createClient').mockImplementation((options) => {
      const client = createClient(options);
      const breakMethod = (name) => (calendarId, argument) =>
        calendarId === failingId
          ? Promise.reject(new ProviderError('unavailable', 'Status 503.'))
          : client[name](calendarId, argument);
      const names = ['listEvents', 'trackEvents', 'listChanges'];
      return { ...client, ...Object.fromEntries(names.map((name) => [name, breakMethod(name)])) };
    });
    return { ...account, failingId };
  }

  test('lets the other calendars sync, and marks the account after the retries', async () => {
    const account = await createFailingAccount(true);

    await account.importEvent();
    expect(await account.listEvents()).toMatchObject([{ title: 'Review' }]);

    for (let retryCount = 0; retryCount < 5; retryCount += 1) {
      advanceClock(MINUTE_MS);
      await account.syncAccount();
    }
    expect(await account.getAccount()).toMatchObject({
      status: 'error',
      lastSyncAt: '2027-05-11T09:00:00.000Z',
    });
  });

  test('leaves the account active if it does not affect availability', async () => {
    const account = await createFailingAccount(false);
    advanceClock(MINUTE_MS);

    await account.importEvent();

    expect(await account.getAccount()).toMatchObject({
      status: 'active',
      lastSyncAt: '2027-05-11T09:01:00.000Z',
    });
  });

  test('does not dismiss a block whose event moved to it', async () => {
    const account = await createFailingAccount(true);
    const { blockId } = await account.scheduleBlock();
    account.fake.updateEvent(account.fake.listEvents()[0].id, { calendarId: account.failingId });

    await account.syncAccount();

    expect((await account.getRecords()).block.get(blockId)).toMatchObject({ status: 'approved' });
  });
});
