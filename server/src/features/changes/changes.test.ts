import { applyChanges, EMPTY_RECORD_SET, toDeletion } from '@daylark/core';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';

import { createTestServer, type TestUser } from '../../../test/createTestServer.ts';
import { createAreaChange } from '../../../test/records.ts';
import { users } from '../users/tables.ts';

const server = await createTestServer();
afterAll(server.stop);
const { database } = server.dependencies;

async function getPage(user: TestUser, cursor?: string, expectedStatus = 200) {
  return (await user.client.get('/v1/changes').query({ cursor }).expect(expectedStatus)).body;
}

function createAreaChanges({ userId }: TestUser, length: number) {
  return Array.from({ length }, () => createAreaChange(userId));
}

/** Returns a function that puts the user's rows back as they are now, as a restore does. */
async function backUpUser({ userId }: TestUser) {
  const pool = database.$client;
  const dumps = [];
  for (const table of [
    'users',
    'session_tokens',
    'checkpoints',
    'tombstones',
    'calendars',
    'areas',
    'boards',
  ]) {
    const column = table === 'users' ? 'id' : 'user_id';
    const { rows } = await pool.query(
      `select json_agg(t)::text as dump from ${table} t where ${column} = $1`,
      [userId],
    );
    dumps.push([table, rows[0].dump]);
  }
  return async () => {
    await database.delete(users).where(eq(users.id, userId));
    for (const [table, dump] of dumps) {
      await pool.query(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
        [dump],
      );
    }
  };
}

test('a cursor returns later writes and deletions, and no other user’s', async () => {
  const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const [deleted, created] = createAreaChanges(user, 2);
  await user.saveChanges([deleted]);
  const { cursor } = await getPage(user);
  await user.saveChanges([toDeletion('area', deleted.id)]);
  await user.saveChanges([created]);
  await otherUser.saveChanges(createAreaChanges(otherUser, 1));

  const page = await getPage(user, cursor);

  expect(page.changes).toEqual([{ entity: 'area', id: deleted.id, record: null }, created]);
  expect(page.hasMore).toBe(false);
});

test('a first pull omits earlier tombstones', async () => {
  const user = await server.createUser();
  const change = createAreaChange(user.userId);
  await user.saveChanges([change]);
  await user.saveChanges([toDeletion('area', change.id)]);

  const { changes } = await getPage(user);

  expect(changes.map(({ entity }) => entity)).toEqual(['user', 'calendar', 'area', 'board']);
});

test('a record that is deleted and created again arrives once, as a record', async () => {
  const user = await server.createUser();
  const change = createAreaChange(user.userId);
  await user.saveChanges([change]);
  const { cursor } = await getPage(user);
  await user.saveChanges([toDeletion('area', change.id)]);
  await user.saveChanges([change]);

  expect((await getPage(user, cursor)).changes).toEqual([change]);
});

test('an empty poll costs one query, authentication included', async () => {
  const user = await server.createUser();
  const { cursor } = await getPage(user);
  const query = vi.spyOn(database.$client, 'query');
  const transaction = vi.spyOn(database, 'transaction');

  expect(await getPage(user, cursor)).toEqual({ changes: [], cursor, hasMore: false });

  expect(query).toHaveBeenCalledTimes(1);
  expect(transaction).not.toHaveBeenCalled();
  vi.restoreAllMocks();
});

test('paging inside one version includes the writes made between pages', async () => {
  const user = await server.createUser();
  await user.saveChanges(createAreaChanges(user, 2500));
  const firstPage = await getPage(user);
  const [deleted, renamed] = firstPage.changes.filter(({ record }) => record.name === 'Work');
  await user.saveChanges([
    toDeletion('area', deleted.id),
    createAreaChange(user.userId, { id: renamed.id, name: 'Studio' }),
  ]);
  const secondPage = await getPage(user, firstPage.cursor);
  const pages = [firstPage, secondPage, await getPage(user, secondPage.cursor)];

  expect(pages.map(({ changes }) => changes.length)).toEqual([1000, 1000, 506]);
  expect(pages.map(({ hasMore }) => hasMore)).toEqual([true, true, false]);
  const { area } = applyChanges(
    EMPTY_RECORD_SET,
    pages.flatMap(({ changes }) => changes),
  );
  expect(area.size).toBe(2500);
  expect(area.has(deleted.id)).toBe(false);
  expect(area.get(renamed.id).name).toBe('Studio');
});

test('a client that polls during concurrent writes misses none', async () => {
  const user = await server.createUser();
  let isWriting = true;
  const writes = Promise.all(
    Array.from({ length: 3 }, async () => {
      for (let round = 0; round < 15; round += 1) {
        const changes = createAreaChanges(user, 2);
        await user.saveChanges(changes);
        await user.saveChanges([toDeletion('area', changes[0].id)]);
      }
    }),
  ).finally(() => (isWriting = false));

  let records = EMPTY_RECORD_SET;
  let cursor;
  for (let isLastPoll = false; !isLastPoll;) {
    isLastPoll = !isWriting;
    const page = await getPage(user, cursor);
    records = applyChanges(records, page.changes);
    cursor = page.cursor;
  }
  await writes;

  expect(records.area.size).toBe(46);
  expect(records).toEqual(await user.getRecords());
});

test('a cursor issued after a backup gets 410 once restored, also when the version catches up', async () => {
  const user = await server.createUser();
  const backedUpCursor = (await getPage(user)).cursor;
  const restoreUser = await backUpUser(user);
  await user.saveChanges(createAreaChanges(user, 1001));
  const lostPageCursor = (await getPage(user, backedUpCursor)).cursor;
  const lostCursor = (await getPage(user, lostPageCursor)).cursor;
  await restoreUser();

  for (const writeCount of [0, 1, 2]) {
    await getPage(user, lostCursor, 410);
    await getPage(user, lostPageCursor, 410);
    expect((await getPage(user, backedUpCursor)).changes).toHaveLength(writeCount);
    await user.saveChanges(createAreaChanges(user, 1));
  }
});

test('a malformed cursor or another user’s gets 410', async () => {
  const [user, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  for (const cursor of ['12', 'a.b.c.d.e', '\0', (await getPage(otherUser)).cursor]) {
    expect((await getPage(user, cursor, 410)).error.code).toBe('cursor_expired');
  }
});
