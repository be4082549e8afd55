import { Worker } from 'node:worker_threads';

import { DomainError, type ErrorCode } from '@daylark/core';

import { createFairQueue } from '../fairQueue.ts';
import type { WorkerReply } from './serveRequests.ts';

export type WorkerClientOptions = {
  /** A module that calls `serveRequests`; see `getWorkerUrl`. */
  workerUrl: URL;
  /** The most requests that run or wait at one time. Further ones are refused at once. */
  maxPendingCount: number;
  /** The most requests of one user that wait. The default is no limit of its own. */
  maxWaitingCountPerUser?: number;
  /** Limits one request's run time, which for the first request includes the thread's start-up. */
  timeoutMs: number;
  /** The code of the DomainError for overload, timeout and crash. */
  unavailableCode: ErrorCode;
};

export type WorkerRequestOptions = {
  /** Requests of different users run round-robin. */
  userId?: string;
  /** Drops the request if it aborts before the request starts. */
  signal?: AbortSignal;
  /** A lower limit than the client's, for work that must not delay other requests. */
  maxPendingCount?: number;
};

export type WorkerClient<Input, Output> = {
  sendRequest: (input: Input, options?: WorkerRequestOptions) => Promise<Output>;
  /** Frees the thread's memory and rejects pending requests. A later request starts a new thread. */
  stop: () => Promise<void>;
};

type RunningRequest<Output> = { resolve: (output: Output) => void; reject: (error: Error) => void };

function spawnThread(workerUrl: URL): Worker {
  // V8's default young generation keeps about 25 MB more resident in each thread.
  const resourceLimits = { maxYoungGenerationSizeMb: 3 };
  if (!workerUrl.pathname.endsWith('.ts')) return new Worker(workerUrl, { resourceLimits });
  // Node 20 does not apply the parent's TypeScript loader to a worker's entry module.
  const source = `import('tsx/esm/api').then((tsx) => {
    tsx.register();
    return import(${JSON.stringify(workerUrl.href)});
  })`;
  return new Worker(source, { eval: true, resourceLimits });
}

/**
 * Runs requests one at a time in a worker thread. The thread starts on the first request, is
 * replaced after a crash or a timeout, and does not keep the process alive while idle.
 */
export function createWorkerClient<Input, Output>(
  options: WorkerClientOptions,
): WorkerClient<Input, Output> {
  const { workerUrl, timeoutMs, unavailableCode } = options;
  const { enqueueTask } = createFairQueue({
    maxRunningCount: 1,
    maxWaitingCountPerKey: options.maxWaitingCountPerUser,
    createOverloadError: () =>
      createUnavailableError(
        `The user already has ${options.maxWaitingCountPerUser} waiting requests.`,
      ),
  });
  let pendingCount = 0;
  let stopCount = 0;
  let runningRequest: RunningRequest<Output> | undefined;
  let thread: Worker | undefined;
  let timer: NodeJS.Timeout | undefined;

  function createUnavailableError(message: string, cause?: unknown): DomainError {
    return Object.assign(new DomainError(unavailableCode, message), { cause });
  }

  async function terminateThread(): Promise<void> {
    const previousThread = thread;
    thread = undefined;
    clearTimeout(timer);
    await previousThread?.terminate();
  }

  function handleFailure(cause: unknown): void {
    void terminateThread();
    runningRequest?.reject(createUnavailableError('The worker thread failed or timed out.', cause));
  }

  function handleReply(reply: WorkerReply<Output>): void {
    clearTimeout(timer);
    if ('output' in reply) return runningRequest?.resolve(reply.output);
    const { code, message, field } = reply.error;
    runningRequest?.reject(new DomainError(code, message, field));
  }

  function startThread(): Worker {
    const newThread = spawnThread(workerUrl);
    // A replaced thread still emits events while it terminates.
    const isCurrent = (): boolean => thread === newThread;
    newThread
      .on('message', (reply: WorkerReply<Output>) => isCurrent() && handleReply(reply))
      .on('error', (error) => isCurrent() && handleFailure(error))
      .on('exit', (code) => isCurrent() && handleFailure(new Error(`Exited with code ${code}.`)))
      .unref();
    return newThread;
  }

  function runRequest(input: Input): Promise<Output> {
    return new Promise((resolve, reject) => {
      runningRequest = { resolve, reject };
      thread ??= startThread();
      timer = setTimeout(() => handleFailure(new Error(`No reply in ${timeoutMs} ms.`)), timeoutMs);
      thread.postMessage(input);
    });
  }

  return {
    async sendRequest(
      input,
      { userId = '', signal, maxPendingCount = options.maxPendingCount } = {},
    ) {
      if (pendingCount >= maxPendingCount) {
        throw createUnavailableError(
          `The limit of ${maxPendingCount} pending requests is reached.`,
        );
      }
      const initialStopCount = stopCount;
      const runUnlessStopped = (): Promise<Output> => {
        if (stopCount === initialStopCount) return runRequest(input);
        throw createUnavailableError('The worker thread was stopped.');
      };
      pendingCount += 1;
      try {
        return await enqueueTask(userId, runUnlessStopped, signal);
      } catch (error) {
        if (error !== signal?.reason) throw error;
        throw createUnavailableError('The request was aborted in the queue.');
      } finally {
        pendingCount -= 1;
      }
    },
    async stop() {
      stopCount += 1;
      runningRequest?.reject(createUnavailableError('The worker thread was stopped.'));
      await terminateThread();
    },
  };
}
