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

  test('a write waits for a reconnection until its event leaves the sync window', async () => {
    const { database } = server.dependencies;
    const laterTimes = toUtcRange('10:00-11:00', '2027-10-01');
    const eventIds = [await account.createEvent(), await account.createEvent(laterTimes)];
    await disconnectAccount();
    for (const id of eventIds) await account.commitEdit('updateEvent', id, { title: 'Retro' });
    await database.update(eventWrites).set({ suspendedAt: sql`now() - interval '100 days'` });

    server.clock.setTime('2027-08-05T09:00:00Z');
    await server.runPeriodicJobs();
    expect(await database.$count(eventWrites)).toBe(2);
    server.clock.setTime('2027-08-20T09:00:00Z');
    await server.runPeriodicJobs();
    expect(await database.select().from(eventWrites)).toMatchObject([{ eventId: eventIds[1] }]);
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
