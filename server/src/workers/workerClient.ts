import { Worker } from 'node:worker_threads';

import { DomainError, type ErrorCode } from '@daylark/core';

import type { WorkerReply } from './serveRequests.ts';

export type WorkerClientOptions = {
  /** A module that calls `serveRequests`; see `getWorkerUrl`. */
  workerUrl: URL;
  /** The most requests that run or wait at one time. Further ones are refused at once. */
  maxPendingCount: number;
  /** Limits one request's run time, which for the first request includes the thread's start-up. */
  timeoutMs: number;
  /** The code of the DomainError for overload, timeout and crash. */
  unavailableCode: ErrorCode;
};

export type WorkerRequestOptions = {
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

type PendingRequest<Input, Output> = {
  input: Input;
  signal: AbortSignal | undefined;
  resolve: (output: Output) => void;
  reject: (error: Error) => void;
};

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
  /** The first entry is the running request. */
  const queue: PendingRequest<Input, Output>[] = [];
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
    queue.shift()?.reject(createUnavailableError('The worker thread failed or timed out.', cause));
    runNextRequest();
  }

  function handleReply(reply: WorkerReply<Output>): void {
    clearTimeout(timer);
    const request = queue.shift();
    if ('output' in reply) request?.resolve(reply.output);
    else request?.reject(new DomainError(reply.error.code, reply.error.message, reply.error.field));
    runNextRequest();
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

  function runNextRequest(): void {
    while (queue[0]?.signal?.aborted) {
      queue.shift()?.reject(createUnavailableError('The request was aborted in the queue.'));
    }
    if (!queue[0]) return;
    thread ??= startThread();
    timer = setTimeout(() => handleFailure(new Error(`No reply in ${timeoutMs} ms.`)), timeoutMs);
    thread.postMessage(queue[0].input);
  }

  return {
    sendRequest: (input, { signal, maxPendingCount = options.maxPendingCount } = {}) =>
      new Promise((resolve, reject) => {
        if (queue.length >= maxPendingCount) {
          throw createUnavailableError(
            `The limit of ${maxPendingCount} pending requests is reached.`,
          );
        }
        queue.push({ input, signal, resolve, reject });
        if (queue.length === 1) runNextRequest();
      }),
    async stop() {
      for (const { reject } of queue.splice(0)) {
        reject(createUnavailableError('The worker thread was stopped.'));
      }
      await terminateThread();
    },
  };
}
