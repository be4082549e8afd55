import { parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';

import type { Dependencies, PeriodicJob } from '../dependencies.ts';
import { createJobLogger } from './createJobLogger.ts';

export function listPeriodicJobs({ features }: Dependencies): PeriodicJob[] {
  return features.flatMap((feature) => feature.periodicJobs ?? []);
}

/** Runs queued jobs and schedules `periodicJobs`. Each cron tick runs on one worker only. */
export function startWorker(
  dependencies: Dependencies,
  periodicJobs = listPeriodicJobs(dependencies),
): Promise<Runner> {
  const { config, database, features, logger } = dependencies;
  const taskList: TaskList = {};
  for (const feature of features) Object.assign(taskList, feature.createJobs?.(dependencies));
  for (const job of periodicJobs) taskList[job.name] = (): Promise<void> => job.run(dependencies);
  return run({
    pgPool: database.$client,
    concurrency: config.workerConcurrency,
    logger: createJobLogger(logger),
    noHandleSignals: true,
    taskList,
    parsedCronItems: parseCronItems(
      periodicJobs.map(({ name, cron }) => ({
        task: name,
        match: cron,
        // The key collapses the ticks that accumulate behind a backlog.
        options: { backfillPeriod: 0, jobKey: name, maxAttempts: 3 },
      })),
    ),
  });
}
