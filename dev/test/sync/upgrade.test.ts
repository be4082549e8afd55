import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { APP_VERSION_HEADER, EMPTY_RECORD_SET, ENTITY_NAMES } from '@daylark/core';
import pg from 'pg';
import supertest from 'supertest';
import { expect, onTestFinished, test, vi } from 'vitest';

import { upgradePreferences, upgradeRecords } from '../../../mobile/app/Store/formatUpgrades';
import { createMemoryServices } from '../../../mobile/test/memoryServices';
import { createTestDatabaseUrl, fetchRecords } from '../../../server/test/createTestServer.ts';
import { dropDatabase, ensureDatabase } from '../../server/ensureDatabase.ts';
import { startDevServer } from '../../server/startDevServer.ts';
import { startTestDevice } from './testDevice.ts';

// The sample account as release 0.1.0 stored it: a database dump, and a phone with five queued
// edits. The server committed the first of them, but its response was lost. Never edit the fixture.
const fixture = JSON.parse(
  gunzipSync(readFileSync(new URL('fixtures/version1Sample.json.gz', import.meta.url))).toString(),
);
const OFFLINE_SERVER = { url: null, clock: { now: () => fixture.now } };
const EXPECTED_HARD_DEADLINE_TITLES = [
  'Revise for Quiz 3',
  'Study for Midterm exam',
  'Study for the problem class',
];

async function startMigratedServer() {
  const databaseUrl = createTestDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const database = new pg.Client(databaseUrl);
  await database.connect();
  await database.query(fixture.databaseSql).finally(() => database.end());
  const server = await startDevServer({ port: 0, databaseUrl, isCronEnabled: false });
  onTestFinished(async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  });
  server.clock.setTime(fixture.now);
  const client = supertest.agent(server.url).auth(fixture.session.token, { type: 'bearer' });
  return { ...server, client };
}

function startUpgradedDevice(server = OFFLINE_SERVER) {
  const services = createMemoryServices(fixture.session);
  for (const storageName of ['storage', 'cacheStorage']) {
    for (const [key, value] of Object.entries(fixture[storageName]))
      services[storageName].set(key, value);
  }
  services.connectivity.setConnected(false);
  return startTestDevice(server, fixture.session, services);
}

/** A failure's diff pairs the entries of objects by key, but those of maps by position. */
function toPlainObject(records) {
  return Object.fromEntries(
    ENTITY_NAMES.map((entity) => [entity, Object.fromEntries(records[entity])]),
  );
}

function listHardDeadlineTitles(records) {
  return [...records.task.values()]
    .filter((task) => task.hasHardDeadline)
    .map(({ title }) => title)
    .sort();
}

test('an upgraded cache equals what the migrated server sends', async () => {
  const server = await startMigratedServer();
  const device = await startUpgradedDevice();
  const cachedRecords = structuredClone(device.getState().replica.serverRecords);
  // The cache predates the committed edit.
  cachedRecords.task.get(device.getQueue()[0].edit.id).title = 'Revise for Quiz 3';

  expect(toPlainObject(cachedRecords)).toEqual(toPlainObject(await fetchRecords(server.client)));
});

test('an upgraded queue shows the same result offline as the server then stores', async () => {
  const server = await startMigratedServer();
  const device = await startUpgradedDevice(server);
  const offlineRecords = device.getRecords();
  expect(listHardDeadlineTitles(offlineRecords)).toEqual(EXPECTED_HARD_DEADLINE_TITLES);

  device.setConnected(true);
  await device.requestSync();

  expect(device.getQueue()).toEqual([]);
  expect(toPlainObject(await fetchRecords(server.client))).toEqual(toPlainObject(offlineRecords));
  device.setConnected(false);
  await device.restart();
  expect(device.getQueue()).toEqual([]);
  expect(device.getRecords()).toEqual(offlineRecords);
  expect(device.getState().preferences).toEqual({ calendarView: 'week' });
});

test('a save that fails after an upgrade loses no queued edit', async () => {
  const device = await startUpgradedDevice();
  vi.spyOn(device.services.storage, 'set').mockImplementationOnce(() => {
    throw new Error('Storage is full');
  });
  expect(() => device.submitEdit('createTask', { title: 'Refused' })).toThrow('Storage is full');
  await device.restart();
  expect(device.getQueue()).toHaveLength(5);

  device.submitEdit('createTask', { title: 'Saved' });
  await device.restart();
  expect(device.getQueue()).toHaveLength(6);
});

test('signing out erases the keys of every format version', async () => {
  const device = await startUpgradedDevice();
  await device.getClient().signOut();
  expect(device.services.storage.getAllKeys()).toEqual([]);
});

test.each([
  [{ title: 'Study for Midterm exam', sourceImportId: 'import' }, true],
  [{ title: 'Prepare for Group presentation', sourceImportId: 'import' }, true],
  [{ title: 'Prepare the slides', sourceImportId: 'import' }, false],
  [{ title: 'Study for Midterm exam', sourceImportId: null }, false],
  [{ title: 'Midterm', sourceImportId: 'import', hasHardDeadline: true }, true],
])('the version 1 task %j gets hasHardDeadline %j', (task, expected) => {
  const records = upgradeRecords({ ...EMPTY_RECORD_SET, task: new Map([['id', task]]) }, 1);
  expect(records.task.get('id').hasHardDeadline).toBe(expected);
});

test('an outdated app keeps its queue, and sends it after the update', async () => {
  const device = await startUpgradedDevice(await startMigratedServer());
  device.getClient().api.defaults.headers[APP_VERSION_HEADER] = '0.1.9';
  device.setConnected(true);
  await device.requestSync();
  expect(device.getState().sync.failure).toBe('outdated');
  expect(device.getQueue().map(({ error }) => error)).toEqual([null, null, null, null, null]);

  await device.restart();
  expect(device.getState().sync.failure).toBeNull();
  expect(device.getQueue()).toEqual([]);
});

test('the server compares app versions by number, and an outdated app can sign out', async () => {
  const { client } = await startMigratedServer();
  for (const [version, status] of [
    ['0.1.10', 426],
    ['0.100.0', 200],
    ['latest', 400],
  ]) {
    await client.get('/v1/changes').set(APP_VERSION_HEADER, version).expect(status);
  }
  await client.delete('/v1/auth/sessions/current').set(APP_VERSION_HEADER, '0.1.0').expect(204);
});

test('message settings lose their own clock and joining, and keep the rest', () => {
  const preferences = {
    shareShowsTimeline: true,
    shareDurationMin: 45,
    messageSettings: { clockFormat: '12h', joinsAdjacent: true, signOff: 'Alex' },
  };
  expect(upgradePreferences(preferences, 1)).toEqual({
    shareDurationMin: 45,
    messageSettings: { signOff: 'Alex' },
  });
});
