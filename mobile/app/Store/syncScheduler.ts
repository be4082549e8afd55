const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_AFTER_MS = 900_000;

/** `retryAfterMs` is 0 unless the server asked for a delay. */
export type CycleFailure = { retryAfterMs: number };

export type SyncScheduler = {
  /**
   * Resolves after a cycle that starts after this call. Concurrent calls share one cycle. During a
   * `retryAfterMs` delay it resolves without a cycle.
   */
  requestSync: () => Promise<void>;
};

type SyncSchedulerOptions = {
  /** Resolves to null if the cycle succeeded, and never rejects. */
  runCycle: () => Promise<CycleFailure | null>;
  /** A poll or retry that is due while this is false is dropped until the next `requestSync`. */
  isForeground: () => boolean;
  signal: AbortSignal;
};

/** Runs one cycle at a time, and follows each with a poll or, after a failure, a retry. */
export function createSyncScheduler(options: SyncSchedulerOptions): SyncScheduler {
  const { runCycle, isForeground, signal } = options;
  let lastCycle = Promise.resolve();
  let isCycleWaiting = false;
  let isThrottled = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runAndReschedule(): Promise<void> {
    isCycleWaiting = false;
    if (isThrottled) return;
    clearTimeout(timer);
    const failure = await runCycle();
    if (signal.aborted) return;
    failureCount = failure ? failureCount + 1 : 0;
    const retryAfterMs = Math.min(failure?.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS);
    isThrottled = retryAfterMs > 0;
    const delayMs = failure
      ? Math.max(retryAfterMs, getRetryDelayMs(failureCount))
      : POLL_INTERVAL_MS;
    timer = setTimeout(() => {
      isThrottled = false;
      if (isForeground()) void requestSync();
    }, delayMs);
  }

  function requestSync(): Promise<void> {
    if (!isCycleWaiting) {
      isCycleWaiting = true;
      lastCycle = lastCycle.then(runAndReschedule);
    }
    return lastCycle;
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return { requestSync };
}

/** Jitter of up to half the delay keeps clients from retrying in step after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}
