import { randomUUID } from 'node:crypto';

import { toDeletion, toInterval, toUpsert } from '@daylark/core';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { createTestServer, type TestUser } from '../../test/createTestServer.ts';
import { createAreaChange } from '../../test/records.ts';
import { events } from '../features/calendars/tables.ts';
import { FEATURES } from '../features/index.ts';
import { users } from '../features/users/tables.ts';
import { overlapsRange } from './overlapsRange.ts';
import { selectRecords } from './records.ts';
import { runUserTransaction } from './runUserTransaction.ts';

const handleChanges = vi.fn();
const runJob = vi.fn();
const feature = {
  changeListeners: [{ entity: 'area', handleChanges }],
  createJobs: () => ({ testJob: runJob }),
};
const server = await createTestServer({ overrides: { features: [...FEATURES, feature] } });
afterAll(server.stop);
const { dependencies } = server;

let user: TestUser;
beforeEach(async () => {
  user = await server.createUser();
  vi.clearAllMocks();
});

test('records and jobs commit together, and roll back together', async () => {
  const write = (name: string) =>
    runUserTransaction(dependencies, user.userId, async (tx) => {
      await tx.saveChanges([createAreaChange(user.userId, { name })]);
      await tx.enqueueJob('testJob', { name });
      if (name === 'Failed') throw new Error('Rejected.');
    });
  await expect(write('Failed')).rejects.toThrow('Rejected.');
  await write('Saved');
  await server.waitForJobs();

  const { area } = await user.getRecords();
  expect([...area.values()].map(({ name }) => name)).toEqual(['Personal', 'Saved']);
  expect(runJob.mock.calls.map(([payload]) => payload)).toEqual([{ name: 'Saved' }]);
});

test('concurrent transactions of one user lose no update', async () => {
  const incrementCap = () =>
    runUserTransaction(dependencies, user.userId, (tx) =>
      tx.saveChanges([
        toUpsert('user', { ...tx.user, dailyTaskCapMin: (tx.user.dailyTaskCapMin ?? 0) + 1 }),
      ]),
    );
  await Promise.all(Array.from({ length: 20 }, incrementCap));

  expect((await user.getRecords()).user.get(user.userId).dailyTaskCapMin).toBe(20);
});

test('a connection that drops before BEGIN is returned to the pool', async () => {
  const pool = dependencies.database.$client;
  for (let count = 0; count <= pool.options.max; count += 1) {
    const client = await pool.connect();
    await client.end();
    vi.spyOn(pool, 'connect').mockResolvedValueOnce(client);
    await expect(user.saveChanges([])).rejects.toThrow('begin');
  }

  expect((await user.getRecords()).area.size).toBe(1);
});

test('a listener receives the previous record, the new record and the origin', async () => {
  const created = createAreaChange(user.userId);
  const { id } = created;
  const renamed = createAreaChange(user.userId, { id, name: 'Studio' });
  await runUserTransaction(dependencies, user.userId, async (tx) => {
    await tx.saveChanges([created]);
    await tx.saveChanges([created, renamed], { origin: 'provider' });
    await tx.saveChanges([toDeletion('area', id)]);
  });

  expect(handleChanges.mock.calls.map((parameters) => parameters.slice(1))).toEqual([
    [[{ id, previous: null, record: created.record }], undefined],
    [[{ id, previous: created.record, record: renamed.record }], 'provider'],
    [[{ id, previous: renamed.record, record: null }], undefined],
  ]);
});

test('another user can neither overwrite, delete nor select a record', async () => {
  const otherUser = await server.createUser();
  const change = createAreaChange(user.userId);
  await user.saveChanges([change]);

  await expect(
    otherUser.saveChanges([createAreaChange(otherUser.userId, { id: change.id, name: 'Other' })]),
  ).rejects.toMatchObject({ code: 'not_found', field: 'id' });
  await otherUser.saveChanges([toDeletion('area', change.id)]);

  expect((await user.getRecords()).area.get(change.id)).toEqual(change.record);
  expect(
    await selectRecords(dependencies.database, 'area', otherUser.userId, sql`false or true`),
  ).toMatchObject([{ name: 'Personal' }]);
});

test('a parent and its child are deleted in any order of changes', async () => {
  const [board] = (await user.getRecords()).board.values();
  await user.saveChanges([toDeletion('area', board.areaId), toDeletion('board', board.id)]);

  expect((await user.getRecords()).area.size).toBe(0);
});

test('deleting the user row erases the records and the sessions', async () => {
  await dependencies.database.delete(users).where(eq(users.id, user.userId));

  expect(await selectRecords(dependencies.database, 'board', user.userId)).toEqual([]);
  await user.client.get('/v1/changes').expect(401);
});

test('overlapsRange is exact for timed events and covers all-day events in every zone', async () => {
  const [calendarId] = (await user.getRecords()).calendar.keys();
  const fields = { calendarId, busy: true, source: 'app', updatedAt: '2027-05-01T00:00:00.000Z' };
  await user.saveChanges(
    [
      ['adjacent', '2027-05-11T01:00:00.000Z', '2027-05-11T02:00:00.000Z'],
      ['overlapping', '2027-05-11T02:59:00.000Z', '2027-05-11T04:00:00.000Z'],
      ['previous date', '2027-05-10', '2027-05-11'],
      ['distant date', '2027-05-09', '2027-05-10'],
    ].map(([title, start, end]) =>
      toUpsert('event', {
        ...fields,
        id: randomUUID(),
        title,
        start,
        end,
        allDay: start.length === 10,
      }),
    ),
  );
  const range = toInterval({ start: '2027-05-11T02:00:00.000Z', end: '2027-05-11T03:00:00.000Z' });

  const matches = await selectRecords(
    dependencies.database,
    'event',
    user.userId,
    overlapsRange(events, range),
  );

  expect(matches.map(({ title }) => title).sort()).toEqual(['overlapping', 'previous date']);
});
