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
  let runner: Runner | undefined;
  let restart: Promise<void> | undefined;
  let isStopping = false;

  async function startRunner(): Promise<void> {
    const newRunner = await run({ ...options, preset: PRESET, noHandleSignals: true });
    runner = newRunner;
    // Not `runner.promise`: after two failed saves, graphile-worker's shutdown never settles.
    newRunner.events.once('pool:gracefulShutdown', () => {
      if (isStopping) return;
      logger.warn('Job runner stopped; restarting');
      runner = undefined;
      newRunner.stop().catch(() => undefined);
      restart = restartRunner();
    });
  }

  async function restartRunner(): Promise<void> {
    while (!runner && !isStopping) {
      await sleep(RESTART_DELAY_MS);
      await startRunner().catch((err: unknown) =>
        logger.warn({ err }, 'Job runner failed to start'),
      );
    }
  }

  await startRunner();
  return {
    async stop() {
      isStopping = true;
      await restart;
      await runner?.stop();
    },
  };
}
