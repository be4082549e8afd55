import NetInfo from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh';

/** The system treats this as a minimum, and iOS may run the task only overnight. */
const MINIMUM_INTERVAL_MIN = 15;

/** Call it while the bundle loads: the system can start the task with no screen mounted. */
export function registerBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      // iOS reports no change of network that happens in the background.
      await NetInfo.refresh();
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn('The background task failed.', error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch((error) =>
    console.warn('Registering the background task failed.', error),
  );
}
