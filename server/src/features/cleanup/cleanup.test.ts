import { randomUUID } from 'node:crypto';

import { toDeletion } from '@daylark/core';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { createTestServer } from '../../../test/createTestServer.ts';
import { createAreaChange } from '../../../test/records.ts';
import { magicLinks, nonces } from '../auth/tables.ts';
import { checkpoints, tombstones } from '../changes/tables.ts';

const server = await createTestServer();
afterAll(server.stop);
const { database } = server.dependencies;

test('magic links and nonces are deleted once they expire', async () => {
  const countRows = () => Promise.all([database.$count(magicLinks), database.$count(nonces)]);
  const verifier = randomUUID();
  await server.client.post('/v1/auth/magic-links').send({ email: 'maya@example.com', verifier });
  await server.client.post('/v1/auth/nonces').send({ verifier });
  await server.runPeriodicJobs();
  expect(await countRows()).toEqual([1, 1]);

  await server.client.put('/dev/clock').send({ now: '2027-05-11T09:16:00Z' }).expect(200);
  expect(await countRows()).toEqual([0, 0]);
});

test('a cursor expires with its tombstones, and a current cursor never expires', async () => {
  const user = await server.createUser();
  const getCursor = async () => (await user.client.get('/v1/changes')).body.cursor;
  const change = createAreaChange(user.userId);
  await user.saveChanges([change]);
  const oldCursor = await getCursor();
  await user.saveChanges([toDeletion('area', change.id)]);
  const currentCursor = await getCursor();
  await database.update(checkpoints).set({ supersededAt: sql`now() - interval '32 days'` });
  await database.update(tombstones).set({ createdAt: sql`now() - interval '32 days'` });

  await server.runPeriodicJobs();

  expect(await database.$count(tombstones)).toBe(0);
  await user.client.get('/v1/changes').query({ cursor: oldCursor }).expect(410);
  await user.client.get('/v1/changes').query({ cursor: currentCursor }).expect(200);
});
