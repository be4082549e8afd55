import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { createEmittingModule, installNativeModules } from '../../test/nativeModules';

const taskManager = createEmittingModule({
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: async () => false,
  notifyTaskFinishedAsync: jest.fn(),
});
const scheduler = { getStatusAsync: async () => 2, registerTaskAsync: jest.fn() };
installNativeModules({ ExpoGo: null, ExpoTaskManager: taskManager, ExpoBackgroundTask: scheduler });
const { BackgroundTaskResult } = jest.requireActual('expo-background-task');
const { registerBackgroundTask } = jest.requireActual('./backgroundTask');

async function executeTask(runTask) {
  jest.clearAllMocks();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  registerBackgroundTask(runTask);
  await waitFor(() => expect(scheduler.registerTaskAsync).toHaveBeenCalled());
  const [taskName] = scheduler.registerTaskAsync.mock.lastCall;
  taskManager.emit(taskManager.EVENT_NAME, {
    data: {},
    error: null,
    executionInfo: { eventId: '1', taskName },
  });
  await waitFor(() => expect(taskManager.notifyTaskFinishedAsync).toHaveBeenCalled());
  return taskManager.notifyTaskFinishedAsync.mock.lastCall[1].result;
}

test('the registered task reads the network’s state, runs, and reports success', async () => {
  const runTask = jest.fn(async () =>
    expect(NativeModules.RNCNetInfo.getCurrentState).toHaveBeenCalled(),
  );

  expect(await executeTask(runTask)).toBe(BackgroundTaskResult.Success);
  expect(runTask).toHaveBeenCalledTimes(1);
  expect(scheduler.registerTaskAsync).toHaveBeenCalledWith('refresh', { minimumInterval: 15 });
});

test('a run that rejects is reported to the system as failed', async () => {
  jest.spyOn(console, 'warn').mockImplementation();

  expect(await executeTask(() => Promise.reject(new Error('Locked.')))).toBe(
    BackgroundTaskResult.Failed,
  );
});
