import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { createMemoryServices } from '../../../mobile/test/memoryServices';
import { createTestServer, type TestServer } from '../../../server/test/createTestServer.ts';
import {
  createNetworkError,
  createResponseError,
  listTaskTitles,
  startTestDevice,
  toSession,
} from './testDevice.ts';

let server: TestServer;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.stop());

async function createDeviceWithUser() {
  const user = await server.createUser();
  return { user, device: await startTestDevice(server, user) };
}

test('offline edits survive a restart and are sent in order', async () => {
  const { user, device } = await createDeviceWithUser();
  device.setConnected(false);
  const taskId = device.submitEdit('createTask', { title: 'Draft' });
  device.submitEdit('updateTask', { title: 'Final' }, taskId);
  await device.restart();
  expect(listTaskTitles(device.getRecords())).toEqual(['Final']);
  expect(device.getSyncState(taskId)).toBe('pending');

  device.setConnected(true);
  await device.requestSync();
  expect(listTaskTitles(await user.getRecords())).toEqual(['Final']);
  expect(device.getSyncState(taskId)).toBe('synced');
});

test('an edit is sent after the paint in the foreground, and at once in the background', async () => {
  const user = await server.createUser();
  const paintCallbacks: (() => void)[] = [];
  const device = await startTestDevice(server, user, {
    ...createMemoryServices(toSession(user)),
    runAfterPaint: (callback) => paintCallbacks.push(callback),
  });
  await device.requestSync();
  device.submitEdit('createTask', { title: 'First' });
  expect(listTaskTitles(await user.getRecords())).toEqual([]);
  expect(paintCallbacks).toHaveLength(1);
  paintCallbacks.pop()?.();
  await expect.poll(device.getQueue, { timeout: 10_000 }).toEqual([]);

  device.getClient().setForeground(false);
  device.submitEdit('createTask', { title: 'Second' });
  await expect.poll(device.getQueue, { timeout: 10_000 }).toEqual([]);
  expect(paintCallbacks).toEqual([]);
  expect(listTaskTitles(await user.getRecords())).toEqual(['First', 'Second']);
});

test('an edit whose response was lost does not overwrite a later change when resent', async () => {
  const { user, device } = await createDeviceWithUser();
  const taskId = device.submitEdit('createTask', { title: 'First' });
  await device.requestSync();
  device.setInterceptor(async (config, sendRequest) => {
    await sendRequest();
    throw createNetworkError(config);
  });
  device.submitEdit('updateTask', { title: 'Second' }, taskId);
  await device.requestSync();
  await user.client.patch(`/v1/tasks/${taskId}`).send({ title: 'Third' }).expect(200);

  device.setInterceptor(null);
  await device.restart();
  expect(listTaskTitles(device.getRecords())).toEqual(['Third']);
  expect(device.getQueue()).toEqual([]);
});

test('an accepted edit stays visible until its result has been pulled', async () => {
  const { device } = await createDeviceWithUser();
  device.setInterceptor((config, sendRequest) =>
    config.method === 'get' ? Promise.reject(createNetworkError(config)) : sendRequest(),
  );
  const taskId = device.submitEdit('createTask', { title: 'Buy milk' });
  await device.requestSync();
  expect(listTaskTitles(device.getRecords())).toEqual(['Buy milk']);
  expect(device.getSyncState(taskId)).toBe('pending');
});

async function queueAreaPastLimit() {
  const { user, device } = await createDeviceWithUser();
  device.setConnected(false);
  const areaId = device.submitEdit('createArea', { name: 'Garden' });
  const boardId = device.submitEdit('createBoard', { name: 'Spring', areaId });
  device.submitEdit('createTask', { title: 'Sow beans', boardId });
  device.submitEdit('createTask', { title: 'Buy milk' });

  const otherDevice = await startTestDevice(server, user);
  otherDevice.submitEdit('createArea', { name: 'Work' });
  const otherAreaId = otherDevice.submitEdit('createArea', { name: 'School' });
  await otherDevice.requestSync();
  device.setConnected(true);
  await device.requestSync();
  return { user, device, otherAreaId };
}

test('a refused edit holds back only its dependents, and Retry sends them', async () => {
  const { user, device, otherAreaId } = await queueAreaPastLimit();
  await device.restart();
  expect(device.getFailedEdits()).toMatchObject([
    { title: 'Garden', error: { code: 'pro_required' }, dependentCount: 2 },
  ]);
  expect(listTaskTitles(await user.getRecords())).toEqual(['Buy milk']);

  await user.client.delete(`/v1/areas/${otherAreaId}`);
  device.getClient().retryEdit(device.getFailedEdits()[0].key);
  await device.requestSync();
  expect(listTaskTitles(await user.getRecords())).toEqual(['Buy milk', 'Sow beans']);
  expect(device.getQueue()).toEqual([]);
});

test('an edit that a full account refuses is kept, and Retry sends it after a deletion', async () => {
  const { user, device } = await createDeviceWithUser();
  const oldTaskId = device.submitEdit('createTask', { title: 'Old', notes: 'a'.repeat(6000) });
  await device.requestSync();
  const { config } = server.dependencies;
  const { accountQuota } = config;
  onTestFinished(() => void (config.accountQuota = accountQuota));
  config.accountQuota = { ...accountQuota, byteCount: 10_000 };
  device.submitEdit('createTask', { title: 'New', notes: 'b'.repeat(6000) });
  await device.requestSync();
  await device.restart();
  expect(device.getFailedEdits()).toMatchObject([{ error: { code: 'quota_exceeded' } }]);

  device.submitEdit('deleteTask', {}, oldTaskId);
  await device.requestSync();
  device.getClient().retryEdit(device.getFailedEdits()[0].key);
  await device.requestSync();
  expect(listTaskTitles(await user.getRecords())).toEqual(['New']);
});

test('Discard removes a refused edit with its dependents', async () => {
  const { user, device } = await queueAreaPastLimit();
  device.getClient().discardEdit(device.getFailedEdits()[0].key);
  await device.restart();
  expect(device.getQueue()).toEqual([]);
  expect(device.getRecords()).toEqual(await user.getRecords());
});

test.each(['Board', 'Area'])(
  'delete%s waits when the move of its task was refused',
  async (entity) => {
    const { user, device } = await createDeviceWithUser();
    const [areaId] = device.getRecords().area.keys();
    const sourceAreaId = device.submitEdit('createArea', { name: 'Old' });
    const sourceId = device.submitEdit('createBoard', { name: 'Source', areaId: sourceAreaId });
    const targetId = device.submitEdit('createBoard', { name: 'Target', areaId });
    const taskId = device.submitEdit('createTask', { title: 'Keep me', boardId: sourceId });
    await device.requestSync();

    device.setConnected(false);
    device.submitEdit('updateTask', { boardId: targetId }, taskId);
    device.submitEdit(`delete${entity}`, {}, entity === 'Board' ? sourceId : sourceAreaId);
    await user.client.delete(`/v1/boards/${targetId}`);
    device.setConnected(true);
    await device.requestSync();
    expect(device.getSyncState(taskId)).toBe('failed');
    expect(listTaskTitles(await user.getRecords())).toEqual(['Keep me']);
  },
);

test('deleting a record that another device has deleted succeeds', async () => {
  const { user, device } = await createDeviceWithUser();
  const taskId = device.submitEdit('createTask', { title: 'Buy milk' });
  await device.requestSync();
  await user.client.delete(`/v1/tasks/${taskId}`).expect(204);

  device.submitEdit('deleteTask', {}, taskId);
  await device.requestSync();
  expect(device.getQueue()).toEqual([]);
});

test('deleting an area is refused when the area that takes its boards is gone', async () => {
  const { user, device } = await createDeviceWithUser();
  const areaId = device.submitEdit('createArea', { name: 'Old' });
  const moveToAreaId = device.submitEdit('createArea', { name: 'New' });
  await device.requestSync();
  await user.client.delete(`/v1/areas/${moveToAreaId}`).expect(204);

  device.submitEdit('deleteArea', { moveToAreaId }, areaId);
  await device.requestSync();
  expect(device.getSyncState(areaId)).toBe('failed');
});

test('a maintenance page with status 200 neither accepts an edit nor erases the cache', async () => {
  const { user, device } = await createDeviceWithUser();
  const headers = { 'content-type': 'text/html' };
  device.setInterceptor(async (config) => ({
    config,
    status: 200,
    headers,
    data: '<h1>Back soon</h1>',
  }));
  device.submitEdit('createTask', { title: 'Buy milk' });
  await device.requestSync();
  expect.soft(device.services.cacheStorage.getAllKeys()).toContain('manifest');

  device.setInterceptor(null);
  await device.requestSync();
  expect(listTaskTitles(await user.getRecords())).toEqual(['Buy milk']);
});

test.each([
  [429, { error: { code: 'rate_limited', message: '' } }],
  [503, { error: { code: 'service_unavailable', message: '' } }],
  [404, '<html>No such host</html>'],
])('a %i that is not about the edit leaves it pending', async (status, body) => {
  const { device } = await createDeviceWithUser();
  device.setInterceptor((config) => Promise.reject(createResponseError(config, status, body)));
  const taskId = device.submitEdit('createTask', { title: 'Buy milk' });
  for (let attempt = 0; attempt < 10; attempt += 1) await device.requestSync();
  expect(device.getSyncState(taskId)).toBe('pending');
});

test('an edit that always gets a 500 stops blocking the queue', async () => {
  const { user, device } = await createDeviceWithUser();
  const body = { error: { code: 'internal_error', message: '' } };
  device.setInterceptor((config, sendRequest) =>
    config.data?.includes('Broken')
      ? Promise.reject(createResponseError(config, 500, body))
      : sendRequest(),
  );
  device.submitEdit('createTask', { title: 'Broken' });
  device.submitEdit('createTask', { title: 'Buy milk' });
  for (let attempt = 0; attempt < 6; attempt += 1) await device.requestSync();
  expect(device.getFailedEdits()).toMatchObject([{ title: 'Broken' }]);
  expect(listTaskTitles(await user.getRecords())).toEqual(['Buy milk']);
});

test('an edit that cannot be stored throws and is not shown', async () => {
  const { device } = await createDeviceWithUser();
  device.services.storage.set = () => {
    throw new Error('Storage is full');
  };
  expect(() => device.submitEdit('createTask', { title: 'Buy milk' })).toThrow('Storage is full');
  expect(listTaskTitles(device.getRecords())).toEqual([]);
});

test('an empty poll and an edit keep the identity of what they do not change', async () => {
  const { device } = await createDeviceWithUser();
  const { replica } = device.getState();
  await device.requestSync();
  expect(device.getState().replica).toBe(replica);

  device.submitEdit('createTask', { title: 'Buy milk' });
  await device.requestSync();
  expect(device.getRecords().board).toBe(replica.records.board);
});

test('a 410 rebuilds the cache and keeps the queue', async () => {
  const { user, device } = await createDeviceWithUser();
  const deletedId = device.submitEdit('createTask', { title: 'Deleted elsewhere' });
  await device.requestSync();
  device.setConnected(false);
  device.submitEdit('createTask', { title: 'Queued' });
  await user.client.delete(`/v1/tasks/${deletedId}`);
  device.setInterceptor((config, sendRequest) => {
    if (config.params?.cursor) config.params.cursor = 'unknown';
    return sendRequest();
  });
  device.setConnected(true);
  await device.requestSync();
  expect(listTaskTitles(device.getRecords())).toEqual(['Queued']);

  device.setConnected(false);
  await device.restart();
  expect(device.getRecords()).toEqual(await user.getRecords());
});
