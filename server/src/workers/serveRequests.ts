import { parentPort } from 'node:worker_threads';

import { DomainError, type ErrorBody } from '@daylark/core';

/** Structured cloning drops an error's class and fields, so a DomainError travels as data. */
export type WorkerReply<Output> = { output: Output } | ErrorBody;

/**
 * Answers the requests of a `WorkerClient` from inside its thread. A DomainError rejects one
 * request; any other error also ends the thread, whose state may be corrupt.
 */
export function serveRequests<Input, Output>(
  handleRequest: (input: Input) => Output | Promise<Output>,
): void {
  const port = parentPort;
  if (!port) throw new Error('serveRequests must run in a worker thread.');

  async function createReply(input: Input): Promise<WorkerReply<Output>> {
    try {
      return { output: await handleRequest(input) };
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return { error: { code: error.code, message: error.message, field: error.field } };
    }
  }

  port.on('message', (input: Input) => {
    void createReply(input).then((reply) => port.postMessage(reply));
  });
}
