import { DomainError } from '@daylark/core';

export type EnqueueTask = <Result>(
  runTask: () => Promise<Result>,
  signal?: AbortSignal,
) => Promise<Result>;

/** Starts tasks in order. A task whose signal aborts while it waits leaves the queue at once. */
export function createConcurrencyLimiter(options: {
  maxRunningCount: number;
  maxWaitingCount: number;
}): EnqueueTask {
  const { maxRunningCount, maxWaitingCount } = options;
  const waitingTasks = new Set<() => void>();
  let runningCount = 0;

  function startNextTask(): void {
    const [startTask] = waitingTasks;
    if (!startTask || runningCount >= maxRunningCount) return;
    waitingTasks.delete(startTask);
    runningCount += 1;
    startTask();
  }

  return async (runTask, signal) => {
    signal?.throwIfAborted();
    if (waitingTasks.size >= maxWaitingCount) {
      const message = `The limit of ${maxWaitingCount} waiting tasks is reached.`;
      throw new DomainError('service_unavailable', message);
    }
    await new Promise<void>((resolve, reject) => {
      function handleAbort(): void {
        waitingTasks.delete(startTask);
        reject(signal?.reason as Error);
      }
      function startTask(): void {
        signal?.removeEventListener('abort', handleAbort);
        resolve();
      }
      signal?.addEventListener('abort', handleAbort);
      waitingTasks.add(startTask);
      startNextTask();
    });
    try {
      return await runTask();
    } finally {
      runningCount -= 1;
      startNextTask();
    }
  };
}
