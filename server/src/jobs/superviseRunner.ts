import { setTimeout as sleep } from 'node:timers/promises';

import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Logger } from 'pino';

import type { Service } from '../runService.ts';

const RESTART_DELAY_MS = 1000;

/** Without batching, a failure to save a job's result is an unhandled rejection. */
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/**
 * Starts a runner, and replaces it whenever it stops, as it does when it cannot save a job's
 * result. `unlockAbandonedJobs` releases that job.
 */
export async function superviseRunner(options: RunnerOptions, logger: Logger): Promise<Service> {
  const startRunner = (): Promise<Runner> =>
    run({ ...options, preset: PRESET, noHandleSignals: true });
  let runner = await startRunner();
  let isStopping = false;

  async function restartUntilStopped(): Promise<void> {
    for (;;) {
      await runner.promise.catch(() => undefined);
      if (isStopping) return;
      logger.warn('Job runner stopped; restarting');
      await sleep(RESTART_DELAY_MS);
      try {
        runner = await startRunner();
        if (isStopping) await runner.stop();
      } catch (err) {
        logger.warn({ err }, 'Job runner failed to start');
      }
    }
  }

  const supervision = restartUntilStopped();
  return {
    async stop() {
      isStopping = true;
      // Rejects if the runner has already stopped.
      await runner.stop().catch(() => undefined);
      await supervision;
    },
  };
}
