import { randomUUID } from 'node:crypto';

import { EDIT_DEFINITIONS, getUser, toUpsert } from '@daylark/core';
import { ENTITY_TABLES } from '@daylark/server/src/db/entityTables.ts';
import { users } from '@daylark/server/src/features/users/tables.ts';
import { expect, onTestFinished, test } from 'vitest';

import { createMemoryServices } from '../../../mobile/test/memoryServices';
import { createTestServer } from '../../../server/test/createTestServer.ts';
// What a released build stored. When a test fails, add an upgrade step; never edit the fixture.
import version1 from './fixtures/version1.json' with { type: 'json' };
import { listTaskTitles, startTestDevice, toSession } from './testDevice.ts';

const { userId } = version1.cacheStorage.manifest;

function startUpgradedDevice(server = { url: null, clock: { now: Date.now } }) {
  const user = { token: randomUUID(), userId };
  const services = createMemoryServices(toSession(user));
  for (const storageName of ['storage', 'cacheStorage']) {
    for (const [key, value] of Object.entries(version1[storageName])) {
      services[storageName].set(key, JSON.stringify(value));
    }
  }
  services.connectivity.setConnected(false);
  return startTestDevice(server, user, services);
}

test.each(Object.keys(version1.cacheStorage['bucket:01']))(
  'a stored %s opens offline with every field that the server sends',
  async (entity) => {
    const device = await startUpgradedDevice();
    const records = [...device.getState().replica.serverRecords[entity].values()];

    expect(records.map((record) => Object.keys(record).sort())).toEqual([
      Object.keys(ENTITY_TABLES[entity].recordColumns).sort(),
    ]);
  },
);

test('a stored journal, queue, preference and sync time open offline', async () => {
  const device = await startUpgradedDevice();

  expect([...device.getRecords().goal.values()]).toMatchObject([{ title: 'Swim' }]);
  expect(listTaskTitles(device.getRecords())).toEqual(['Buy milk', 'Write the report']);
  expect(device.getFailedEdits()).toMatchObject([
    { title: 'Garden', error: { code: 'pro_required' }, dependentCount: 1 },
  ]);
  expect(device.getState()).toMatchObject({
    preferences: { calendarView: 'week' },
    sync: { lastSyncAt: Date.parse('2027-05-11T08:00:00Z') },
  });
});

test('the server accepts every edit of a stored queue', async () => {
  const server = await createTestServer();
  onTestFinished(server.stop);
  const device = await startUpgradedDevice(server);
  const { serverRecords } = device.getState().replica;
  await server.dependencies.database.insert(users).values(getUser(serverRecords));
  const user = await server.createUser({ email: getUser(serverRecords).email });
  await user.saveChanges(
    ['area', 'board', 'task'].map((entity) =>
      toUpsert(entity, [...serverRecords[entity].values()][0]),
    ),
  );

  await device.getClient().signIn(toSession(user));
  device.getClient().retryEdit(device.getFailedEdits()[0].key);
  device.setConnected(true);
  await device.requestSync();

  const records = await user.getRecords();
  expect(device.getQueue()).toEqual([]);
  expect(listTaskTitles(records)).toEqual(['Buy milk', 'Write the report']);
  expect([...records.board.values()].map(({ name }) => name).sort()).toEqual(['Inbox', 'Spring']);
});

test('every edit that a stored queue can hold keeps its type and fields', () => {
  for (const [type, fieldNames] of Object.entries(version1.editFields)) {
    expect(Object.keys(EDIT_DEFINITIONS[type].schema.fields), type).toEqual(
      expect.arrayContaining(fieldNames.split(' ').filter(Boolean)),
    );
  }
});
