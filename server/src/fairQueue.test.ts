import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { createFairQueue } from './fairQueue.ts';

test('keys are served round-robin, and each key’s tasks in order', async () => {
  const { enqueueTask } = createFairQueue({ maxRunningCount: 1 });
  const startedNames = [];

  await Promise.all(
    ['a1', 'a2', 'a3', 'b1', 'b2', 'c1'].map((name) =>
      enqueueTask(name[0], () => setImmediate(startedNames.push(name))),
    ),
  );

  expect(startedNames).toEqual(['a1', 'b1', 'c1', 'a2', 'b2', 'a3']);
});

test('a waiting task starts after a failure, and only the overloading key is refused', async () => {
  const { enqueueTask } = createFairQueue({
    maxRunningCount: 1,
    maxWaitingCountPerKey: 1,
    createOverloadError: () => new Error('overload'),
  });
  const results = await Promise.allSettled([
    enqueueTask('a', () => Promise.reject(new Error('first'))),
    enqueueTask('a', () => Promise.resolve('second')),
    enqueueTask('a', () => Promise.resolve('third')),
    enqueueTask('b', () => Promise.resolve('fourth')),
  ]);

  expect(results).toMatchObject([
    { reason: { message: 'first' } },
    { value: 'second' },
    { reason: { message: 'overload' } },
    { value: 'fourth' },
  ]);
});

test('a task that aborts while waiting never runs, and leaves the queue', async () => {
  const { enqueueTask } = createFairQueue({ maxRunningCount: 1 });
  const controller = new AbortController();
  const runAbortedTask = vi.fn();
  void enqueueTask('a', () => setImmediate());
  const abortedResult = enqueueTask('b', runAbortedTask, controller.signal);
  controller.abort(new Error('Cancelled.'));

  await expect(abortedResult).rejects.toThrow('Cancelled.');
  expect(await enqueueTask('b', () => Promise.resolve('next'))).toBe('next');
  expect(runAbortedTask).not.toHaveBeenCalled();
});
