import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createSyncScheduler } from '../../../mobile/app/Store/syncScheduler';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function startScheduler({ failure = null, isForeground = true, durationMs = 0 } = {}) {
  const startSeconds: number[] = [];
  const controller = new AbortController();
  const { requestSync } = createSyncScheduler({
    signal: controller.signal,
    isForeground: () => isForeground,
    async runCycle() {
      startSeconds.push(Date.now() / 1000);
      if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
      return failure;
    },
  });
  requestSync();
  return { startSeconds, requestSync, controller };
}

test('polls each minute in the foreground until aborted', async () => {
  const { startSeconds, controller } = startScheduler();
  await vi.advanceTimersByTimeAsync(150_000);
  controller.abort();
  await vi.advanceTimersByTimeAsync(150_000);
  expect(startSeconds).toEqual([0, 60, 120]);
});

test('does not poll in the background', async () => {
  const { startSeconds } = startScheduler({ isForeground: false });
  await vi.advanceTimersByTimeAsync(150_000);
  expect(startSeconds).toEqual([0]);
});

test('doubles the retry delay up to 30 seconds', async () => {
  const { startSeconds } = startScheduler({ failure: { retryAfterMs: 0 } });
  await vi.advanceTimersByTimeAsync(100_000);
  expect(startSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test.each([
  [120_000, [0, 120]],
  [86_400_000, [0, 900]],
])('a Retry-After of %i ms also delays requested cycles', async (retryAfterMs, expectedSeconds) => {
  const { startSeconds, requestSync } = startScheduler({ failure: { retryAfterMs } });
  await vi.advanceTimersByTimeAsync(5_000);
  await requestSync();
  await vi.advanceTimersToNextTimerAsync();
  expect(startSeconds).toEqual(expectedSeconds);
});

test('requests made during a cycle share one later cycle', async () => {
  const { startSeconds, requestSync } = startScheduler({ durationMs: 2_000 });
  await vi.advanceTimersByTimeAsync(1_000);
  const resolvedAt = Promise.all([requestSync(), requestSync()]).then(() => Date.now());
  await vi.advanceTimersByTimeAsync(10_000);
  expect(startSeconds).toEqual([0, 2]);
  expect(await resolvedAt).toBe(4_000);
});
