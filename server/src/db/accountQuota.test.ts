import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, expect, test } from 'vitest';

import { createTestServer } from '../../test/createTestServer.ts';

const NOTES = 'é'.repeat(20_000);

const server = await createTestServer({ settings: { RATE_LIMIT_MULTIPLIER: '1' } });
const { config } = server.dependencies;
const { accountQuota } = config;
afterEach(() => void (config.accountQuota = accountQuota));
afterAll(server.stop);

async function createAccount(taskCount: number) {
  const user = await server.createUser();
  const [boardId] = (await user.getRecords()).board.keys();
  const createTask = (id = randomUUID()) =>
    user.client
      .post('/v1/tasks')
      .set('Idempotency-Key', id)
      .send({ id, boardId, title: 'Essay', notes: NOTES });
  const taskIds = [];
  while (taskIds.length < taskCount) taskIds.push((await createTask().expect(201)).body.id);
  return { ...user, createTask, taskIds };
}

test('a write past the byte quota is refused, and succeeds once there is room', async () => {
  config.accountQuota = { ...accountQuota, byteCount: 100_000 };
  const { client, createTask, taskIds, getRecords } = await createAccount(2);
  const id = randomUUID();
  for (const title of ['A', 'B', 'Updates do not add up']) {
    await client.patch(`/v1/tasks/${taskIds[0]}`).send({ title }).expect(200);
  }

  expect((await createTask(id).expect(403)).body.error.code).toBe('quota_exceeded');

  expect((await getRecords()).task.size).toBe(2);
  await client.delete(`/v1/tasks/${taskIds[0]}`).expect(204);
  await createTask(id).expect(201);
});

test('an account past the record quota can read, export, edit and delete, but not add', async () => {
  const { client, userId, createTask, taskIds, getRecords } = await createAccount(3);
  config.accountQuota = { ...accountQuota, recordCount: 1 };

  await createTask().expect(403);

  await client.patch(`/v1/users/${userId}`).send({ name: 'Sam' }).expect(200);
  await client.patch(`/v1/tasks/${taskIds[0]}`).send({ title: 'Longer title' }).expect(200);
  await client.delete(`/v1/tasks/${taskIds[1]}`).expect(204);
  expect((await getRecords()).task.size).toBe(2);
  expect((await client.get('/v1/account/export').expect(200)).body.tasks).toHaveLength(2);
});

test('the change feed pages large records by bytes, and omits none', async () => {
  const { client, getRecords } = await createAccount(40);

  const { body, text } = await client.get('/v1/changes').expect(200);

  expect(body.hasMore).toBe(true);
  expect(Buffer.byteLength(text)).toBeLessThan(1_100_000);
  expect((await getRecords()).task.size).toBe(40);
});

test('writes past 30 MB in ten minutes get 429, while reads and other users go on', async () => {
  const { client, taskIds } = await createAccount(1);
  for (let index = 0; index < 30; index += 1) {
    await client
      .post('/v1/tasks')
      .send({ notes: 'a'.repeat(996_500) })
      .expect(400);
  }
  // Each stores a response of 40 kB, and 24 kB of the limit are left.
  const renameTask = (title: string) =>
    client.patch(`/v1/tasks/${taskIds[0]}`).set('Idempotency-Key', title).send({ title });
  await renameTask('First').expect(200);

  await renameTask('Second').expect(429).expect('Retry-After', /^\d+$/);

  await client.get('/v1/changes').expect(200);
  await createAccount(1);
});
