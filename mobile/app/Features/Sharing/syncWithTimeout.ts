import type { Client } from '@Store/client';

/** Resolves after a sync cycle or after `timeoutMs`, whichever is first. Never rejects. */
export function syncWithTimeout({ requestSync }: Client, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void requestSync().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
