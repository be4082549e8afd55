import { randomUUID } from 'node:crypto';

import { afterAll, expect, test, vi } from 'vitest';

import { submitWatchActions } from '../../../mobile/app/Store/watchActions';
import { createTestServer } from '../../../server/test/createTestServer.ts';
import { startTestDevice } from './testDevice.ts';

const server = await createTestServer();
afterAll(server.stop);

function createInbox(actions) {
  return {
    listWatchActions: async () => actions,
    acknowledgeWatchActions: async (ids) =>
      void (actions = actions.filter(({ id }) => !ids.includes(id))),
  };
}

/** A device at 10:30, halfway through a task's block. */
async function startDuringBlock() {
  server.clock.setTime('2027-05-11T09:00:00Z');
  const user = await server.createUser();
  const device = await startTestDevice(server, user);
  const taskId = device.submitEdit('createTask', { title: 'Essay' });
  const block = { id: randomUUID(), start: '2027-05-11T10:00:00Z', end: '2027-05-11T11:00:00Z' };
  const blockId = device.submitEdit('scheduleBlocks', { taskId, blocks: [block] }, block.id);
  await device.requestSync();
  server.clock.setTime('2027-05-11T10:30:00Z');

  return {
    user,
    device,
    taskId,
    action: { id: randomUUID(), userId: user.userId, blockId },
    deliverActions: (...actions) => submitWatchActions(device.getClient(), createInbox(actions)),
    async fetchStatuses() {
      await device.requestSync();
      const { block, task } = device.getState().replica.serverRecords;
      return [block.get(blockId).status, task.get(taskId).status];
    },
  };
}

test('concurrent and repeated deliveries queue one edit, also offline', async () => {
  const { device, action, deliverActions, fetchStatuses } = await startDuringBlock();
  device.setConnected(false);
  await Promise.all([
    deliverActions(action, action),
    deliverActions({ ...action, id: randomUUID() }),
  ]);
  expect(device.getQueue()).toHaveLength(1);

  device.setConnected(true);
  expect(await fetchStatuses()).toEqual(['completed', 'done']);
});

test('a delivery repeated after an undo and a restart changes nothing', async () => {
  const { device, action, deliverActions, fetchStatuses } = await startDuringBlock();
  await deliverActions(action);
  device.submitEdit('updateBlock', { status: 'approved' }, action.blockId);
  await device.restart();

  expect(await deliverActions(action)).toBe(0);
  expect(await fetchStatuses()).toEqual(['approved', 'scheduled']);
});

test('a late action completes a block that was missed meanwhile', async () => {
  const { device, action, deliverActions, fetchStatuses } = await startDuringBlock();
  server.clock.setTime('2027-05-12T08:00:00Z');
  device.submitEdit('updateBlock', { status: 'missed' }, action.blockId);
  expect(await fetchStatuses()).toEqual(['missed', 'todo']);

  await deliverActions(action);
  expect(await fetchStatuses()).toEqual(['completed', 'done']);
});

test('a late action for a dismissed block finishes its task', async () => {
  const { device, action, deliverActions, fetchStatuses } = await startDuringBlock();
  device.submitEdit('updateBlock', { status: 'dismissed' }, action.blockId);
  await device.requestSync();
  server.clock.setTime('2027-05-11T12:00:00Z');

  await deliverActions(action);
  expect(await fetchStatuses()).toEqual(['dismissed', 'done']);
});

test('an action for a task deleted elsewhere is acknowledged without an edit', async () => {
  const { user, device, taskId, action } = await startDuringBlock();
  const otherDevice = await startTestDevice(server, user);
  otherDevice.submitEdit('deleteTask', {}, taskId);
  await otherDevice.requestSync();
  const inbox = createInbox([action]);

  expect(await submitWatchActions(device.getClient(), inbox)).toBe(0);
  expect(device.getQueue()).toEqual([]);
  expect(await inbox.listWatchActions()).toEqual([]);
});

test('an action waits for its own user', async () => {
  const { device, action, fetchStatuses } = await startDuringBlock();
  const otherClient = (await startTestDevice(server, await server.createUser())).getClient();
  const inbox = createInbox([action]);
  expect(await submitWatchActions(otherClient, inbox)).toBe(0);
  await otherClient.signOut();
  expect(await submitWatchActions(otherClient, inbox)).toBe(0);

  expect(await submitWatchActions(device.getClient(), inbox)).toBe(1);
  expect(await fetchStatuses()).toEqual(['completed', 'done']);
});

test('an action stays stored when its edit cannot be saved', async () => {
  const { device, action } = await startDuringBlock();
  device.setConnected(false);
  vi.spyOn(device.services.storage, 'set').mockImplementationOnce(() => {
    throw new Error('The storage is full.');
  });
  const inbox = createInbox([action]);

  await expect(submitWatchActions(device.getClient(), inbox)).rejects.toThrow('storage is full');
  expect(await submitWatchActions(device.getClient(), inbox)).toBe(1);
});

test('the task is finished even when the server refuses its block', async () => {
  server.clock.setTime('2027-05-11T09:00:00Z');
  const user = await server.createUser();
  const device = await startTestDevice(server, user);
  const range = { start: '2027-05-11T09:00:00Z', end: '2027-05-11T10:00:00Z' };
  const blockId = randomUUID();
  device.setConnected(false);
  const taskId = device.submitEdit('createTask', { title: 'Essay' });
  device.submitEdit('scheduleBlocks', { taskId, blocks: [{ id: blockId, ...range }] }, blockId);
  await user.client
    .post('/v1/events')
    .send({ id: randomUUID(), title: 'Call', ...range })
    .expect(201);

  await submitWatchActions(
    device.getClient(),
    createInbox([{ id: randomUUID(), userId: user.userId, blockId }]),
  );
  device.setConnected(true);
  await device.requestSync();

  expect(device.getFailedEdits()).toMatchObject([{ error: { code: 'slot_taken' } }]);
  expect((await user.getRecords()).task.get(taskId).status).toBe('done');
});
