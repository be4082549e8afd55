import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const POLL_INTERVAL_MS = 10;

const WATCHDOG_SOURCE = `
  const { maxBytes, parentPid } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > maxBytes || process.ppid !== parentPid) {
      process.kill(process.pid, 'SIGKILL');
    }
  }, ${POLL_INTERVAL_MS});
`;

/**
 * Kills this process when its resident memory exceeds `maxMemoryMb` or its parent exits. The check
 * runs in a thread, since a decoder can block the main thread while it allocates.
 */
export async function startWatchdog(maxMemoryMb: number, parentPid: number): Promise<void> {
  const workerData = { maxBytes: maxMemoryMb * 1024 * 1024, parentPid };
  await once(new Worker(WATCHDOG_SOURCE, { eval: true, execArgv: [], workerData }), 'online');
}
