import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';

import { eventWrites } from '../../calendars/tables.ts';
import { OAUTH_PROVIDERS } from '../tables.ts';
import {
  type ConnectedAccount,
  connectProvider,
  createConnectedAccount,
  toUtcRange,
} from './connectedAccount.ts';
import { setUpSyncTests } from './setUpSyncTests.ts';

const { server } = await setUpSyncTests();

const NEW_TIMES = toUtcRange('15:00-16:00');

describe.each(OAUTH_PROVIDERS)('%s', (provider) => {
  let account: ConnectedAccount;
  let accountPath: string;

  beforeEach(async () => {
    account = await createConnectedAccount(server, provider);
    accountPath = `/v1/calendar-accounts/${account.accountId}`;
  });

  async function disconnectAccount() {
    await account.client.delete(accountPath).expect(204);
    await server.waitForJobs();
  }

  async function connectAgain() {
    account.fake.clearFaults();
    await connectProvider(account, { provider, email: account.fake.email });
    await server.waitForJobs();
  }

  test('waiting edits are counted, and delivered once after connecting again', async () => {
    const { blockId } = await account.scheduleBlock();
    const review = await account.importEvent();
    const standup = await account.importEvent({ title: 'Standup' });
    account.fake.addFault({ type: 'unauthorized' });
    await account.commitEdit('updateEvent', blockId, NEW_TIMES);
    await account.commitEdit('updateEvent', review.id, { title: 'Retro' });
    await account.commitEdit('deleteEvent', standup.id);
    await account.client.get(`${accountPath}/undelivered-events`).expect(200, { count: 3 });

    await disconnectAccount();
    await connectAgain();

    const expected = [{ title: 'Retro' }, { title: 'Write report', ...NEW_TIMES }];
    expect(await account.listEvents()).toMatchObject(expected);
    expect(account.fake.listEvents()).toMatchObject(expected.toReversed());
    expect((await account.getRecords()).block.get(blockId)).toMatchObject(NEW_TIMES);
  });

  test('events moved or deleted while disconnected are not doubled or restored', async () => {
    const { blockId } = await account.scheduleBlock();
    const lunchId = await account.createEvent();
    await disconnectAccount();
    await account.commitEdit('updateEvent', blockId, NEW_TIMES);
    await account.commitEdit('deleteEvent', lunchId);

    await connectAgain();

    expect(await account.listEvents()).toMatchObject([{ id: blockId, writeStatus: 'synced' }]);
    expect(account.fake.listEvents()).toMatchObject([NEW_TIMES]);
  });

  test('writes that wait for a reconnection are deleted after 30 days', async () => {
    const { database } = server.dependencies;
    const countWritesAfter = async (dayCount: number) => {
      const suspendedAt = sql`suspended_at - make_interval(days => ${dayCount})`;
      await database.update(eventWrites).set({ suspendedAt });
      await server.runPeriodicJobs();
      return database.$count(eventWrites);
    };
    const { blockId } = await account.scheduleBlock();
    const review = await account.importEvent();
    account.fake.addFault({ type: 'unauthorized' });
    await account.commitEdit('updateEvent', review.id, { title: 'Retro' });
    expect(await countWritesAfter(31)).toBe(1);
    await disconnectAccount();
    await account.commitEdit('updateEvent', blockId, NEW_TIMES);

    expect(await countWritesAfter(29)).toBe(2);
    expect(await countWritesAfter(2)).toBe(0);
    expect(await account.listEvents()).toMatchObject([{ id: blockId, ...NEW_TIMES }]);
  });

  test('a create whose response was lost is not doubled', async () => {
    account.fake.addFault({ type: 'dropResponse', operation: 'createEvent' });
    const id = await account.createEvent();

    await disconnectAccount();
    await connectAgain();

    expect(await account.listEvents()).toMatchObject([{ id, writeStatus: 'synced' }]);
    expect(account.fake.listEvents()).toHaveLength(1);
  });
});
