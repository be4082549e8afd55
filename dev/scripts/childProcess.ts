import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Resolves once `url` answers with a 2xx status, and rejects if `child` exits before that. */
export async function waitForUrl(url: string, child: ChildProcess): Promise<void> {
  while (isRunning(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`The process serving ${url} exited with ${child.exitCode ?? child.signalCode}.`);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill();
  await once(child, 'exit');
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}
