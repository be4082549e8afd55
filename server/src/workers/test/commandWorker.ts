import { threadId } from 'node:worker_threads';

import { DomainError } from '@daylark/core';

import { serveRequests } from '../serveRequests.ts';

serveRequests((command: string) => {
  if (command === 'refuse') throw new DomainError('invalid_input', 'Refused.', 'command');
  if (command === 'throw') throw new Error('Unexpected failure.');
  if (command === 'exit') process.exit(3);
  if (command === 'block') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return { command, threadId };
});
