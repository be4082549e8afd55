import { useEffect } from 'react';

/** Resolves to the delay in milliseconds before the next call, or to null to stop. Never rejects. */
export type Poll = (signal: AbortSignal) => Promise<number | null>;

/** Calls `poll` at once while enabled, and starts over when `poll` or `restartKey` changes. */
export function usePolling(poll: Poll, isEnabled: boolean, restartKey: unknown): void {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    async function runPoll(): Promise<void> {
      const delayMs = await poll(controller.signal);
      if (delayMs === null || controller.signal.aborted) return;
      timer = setTimeout(() => void runPoll(), delayMs);
    }
    void runPoll();
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [poll, isEnabled, restartKey]);
}
