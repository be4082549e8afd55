import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTestServer, type TestServer } from '../../../server/test/createTestServer.ts';
import { createNetworkError, listTaskTitles, startTestDevice } from './testDevice.ts';

const STEP_COUNT = 150;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  action: fc.constantFrom('create', 'create', 'update', 'update', 'delete'),
  taskIndex: fc.nat(),
  fault: fc.constantFrom('none', 'none', 'offline', 'lostRequest', 'lostResponse', 'restart'),
  waitsForSync: fc.boolean(),
});

let server: TestServer;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.stop());

async function injectFault(device, fault) {
  device.setInterceptor(async (config, sendRequest) => {
    if (fault === 'lostRequest') throw createNetworkError(config);
    const response = await sendRequest();
    if (fault === 'lostResponse') throw createNetworkError(config);
    return response;
  });
  device.setConnected(fault !== 'offline');
  if (fault === 'restart') await device.restart();
}

test('two devices converge through outages, lost responses and restarts', async () => {
  const user = await server.createUser();
  const devices = [await startTestDevice(server, user), await startTestDevice(server, user)];
  // Each device edits only its own tasks, so the expected titles do not depend on timing.
  const titlesByDevice = devices.map(() => new Map<string, string>());

  const steps = fc.sample(stepArbitrary, { seed: 20270511, numRuns: STEP_COUNT, unbiased: true });
  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex];
    const titles = titlesByDevice[step.deviceIndex];
    const taskId = [...titles.keys()][step.taskIndex % titles.size];
    const title = `Step ${stepIndex}`;
    await injectFault(device, step.fault);
    if (step.action === 'create' || !taskId) {
      titles.set(device.submitEdit('createTask', { title }), title);
    } else if (step.action === 'update') {
      titles.set(device.submitEdit('updateTask', { title }, taskId), title);
    } else {
      titles.delete(device.submitEdit('deleteTask', {}, taskId));
    }
    if (step.waitsForSync) await device.requestSync();
  }

  for (const device of [...devices, ...devices]) {
    await injectFault(device, 'none');
    await device.requestSync();
  }
  const serverRecords = await user.getRecords();
  const expectedTitles = titlesByDevice.flatMap((titles) => [...titles.values()]).sort();
  expect(listTaskTitles(serverRecords)).toEqual(expectedTitles);
  for (const device of devices) {
    device.setConnected(false);
    await device.restart();
    expect(device.getQueue()).toEqual([]);
    expect(device.getRecords()).toEqual(serverRecords);
  }
});
