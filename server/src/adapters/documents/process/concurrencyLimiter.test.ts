import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { createConcurrencyLimiter } from './concurrencyLimiter.ts';

test('a waiting task starts after a failure, and overload is refused', async () => {
  const enqueueTask = createConcurrencyLimiter({ maxRunningCount: 1, maxWaitingCount: 1 });
  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('first'))),
    enqueueTask(() => Promise.resolve('second')),
    enqueueTask(() => Promise.resolve('third')),
  ]);

  expect(results).toMatchObject([
    { reason: { message: 'first' } },
    { value: 'second' },
    { reason: { code: 'service_unavailable' } },
  ]);
});

test('a task that aborts while waiting never runs, and leaves the queue', async () => {
  const enqueueTask = createConcurrencyLimiter({ maxRunningCount: 1, maxWaitingCount: 1 });
  const controller = new AbortController();
  const runAbortedTask = vi.fn();
  void enqueueTask(() => setImmediate());
  const abortedResult = enqueueTask(runAbortedTask, controller.signal);
  controller.abort(new Error('Cancelled.'));

  await expect(abortedResult).rejects.toThrow('Cancelled.');
  expect(await enqueueTask(() => Promise.resolve('next'))).toBe('next');
  expect(runAbortedTask).not.toHaveBeenCalled();
});
