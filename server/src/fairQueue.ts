export type FairQueueOptions = {
  /** The default for each count is unlimited. */
  maxRunningCount?: number;
  maxRunningCountPerKey?: number;
  maxWaitingCountPerKey?: number;
  /** Creates the rejection of a task that exceeds `maxWaitingCountPerKey`. */
  createOverloadError?: () => Error;
};

export type FairQueue = {
  /** A task whose `signal` aborts while it waits leaves the queue and rejects with the reason. */
  enqueueTask: <Result>(
    key: string,
    runTask: () => Promise<Result>,
    signal?: AbortSignal,
  ) => Promise<Result>;
  isOtherKeyWaiting: (key: string) => boolean;
};

type KeyState = { runningCount: number; waitingTasks: Set<() => void> };

/** Starts one key's tasks in order, and serves the keys (user ids) round-robin. */
export function createFairQueue({
  maxRunningCount = Infinity,
  maxRunningCountPerKey = Infinity,
  maxWaitingCountPerKey = Infinity,
  createOverloadError = (): Error => new Error('maxWaitingCountPerKey is exceeded.'),
}: FairQueueOptions): FairQueue {
  /** Insertion order is service order. Holds only the keys that have a task. */
  const statesByKey = new Map<string, KeyState>();
  let runningCount = 0;

  function moveToEnd(key: string, state: KeyState): void {
    statesByKey.delete(key);
    if (state.runningCount + state.waitingTasks.size > 0) statesByKey.set(key, state);
  }

  function startNextTask(): void {
    if (runningCount >= maxRunningCount) return;
    for (const [key, state] of statesByKey) {
      const [startTask] = state.waitingTasks;
      if (!startTask || state.runningCount >= maxRunningCountPerKey) continue;
      state.waitingTasks.delete(startTask);
      state.runningCount += 1;
      runningCount += 1;
      moveToEnd(key, state);
      return startTask();
    }
  }

  function waitForStart(key: string, state: KeyState, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      function handleAbort(): void {
        state.waitingTasks.delete(startTask);
        moveToEnd(key, state);
        reject(signal?.reason as Error);
      }
      function startTask(): void {
        signal?.removeEventListener('abort', handleAbort);
        resolve();
      }
      signal?.addEventListener('abort', handleAbort);
      state.waitingTasks.add(startTask);
      statesByKey.set(key, state);
      startNextTask();
    });
  }

  return {
    async enqueueTask(key, runTask, signal) {
      signal?.throwIfAborted();
      const state = statesByKey.get(key) ?? { runningCount: 0, waitingTasks: new Set() };
      if (state.waitingTasks.size >= maxWaitingCountPerKey) throw createOverloadError();
      await waitForStart(key, state, signal);
      try {
        return await runTask();
      } finally {
        state.runningCount -= 1;
        runningCount -= 1;
        moveToEnd(key, state);
        startNextTask();
      }
    },
    isOtherKeyWaiting: (key) =>
      [...statesByKey].some(([otherKey, state]) => otherKey !== key && state.waitingTasks.size > 0),
  };
}
