import { parseCronItems, type TaskList } from 'graphile-worker';

import { createDatabase } from '../db/database.ts';
import type { Dependencies, JobGroup, PeriodicJob } from '../dependencies.ts';
import type { Service } from '../runService.ts';
import { createJobLogger } from './createJobLogger.ts';
import { superviseRunner } from './superviseRunner.ts';

/** The number of users whose imports share the document reader at one time. */
export const DOCUMENT_JOB_CONCURRENCY = 6;

/** One LISTEN connection for each group, and two for fetching and completing jobs. */
const QUEUE_POOL_SIZE = 6;

export function listPeriodicJobs({ features }: Dependencies): PeriodicJob[] {
  return features.flatMap((feature) => feature.periodicJobs ?? []);
}

function groupTasks(
  dependencies: Dependencies,
  periodicJobs: PeriodicJob[],
): Record<JobGroup, TaskList> {
  const taskLists: Record<JobGroup, TaskList> = {
    internal: {},
    mail: {},
    providers: {},
    documents: {},
  };
  for (const { createJobs, jobGroups } of dependencies.features) {
    for (const [name, task] of Object.entries(createJobs?.(dependencies) ?? {})) {
      taskLists[jobGroups?.[name] ?? 'internal'][name] = task;
    }
  }
  for (const job of periodicJobs) {
    taskLists.internal[job.name] = (): Promise<void> => job.run(dependencies);
  }
  return taskLists;
}

/**
 * Runs queued jobs and schedules `periodicJobs`, with one connection pool for the jobs and one for
 * the queue, both apart from the API's. Each cron tick runs on one worker only.
 */
export async function startWorker(
  dependencies: Dependencies,
  periodicJobs = listPeriodicJobs(dependencies),
): Promise<Service> {
  const { config, logger } = dependencies;
  // The extra connection serves the other groups while every internal job holds a transaction.
  const database = createDatabase(
    { ...config, databasePoolSize: config.workerConcurrency + 1 },
    logger,
  );
  const queuePool = createDatabase(
    { ...config, databasePoolSize: QUEUE_POOL_SIZE },
    logger,
  ).$client;
  const cronItems = parseCronItems(
    periodicJobs.map(({ name, cron }) => ({
      task: name,
      match: cron,
      // The key collapses the ticks that accumulate behind a backlog.
      options: { backfillPeriod: 0, jobKey: name, maxAttempts: 3 },
    })),
  );
  const taskLists = groupTasks({ ...dependencies, database }, periodicJobs);
  const runners = await Promise.all(
    Object.entries(taskLists).map(([group, taskList]) =>
      superviseRunner(
        {
          pgPool: queuePool,
          concurrency: group === 'documents' ? DOCUMENT_JOB_CONCURRENCY : config.workerConcurrency,
          logger: createJobLogger(logger),
          taskList,
          parsedCronItems: group === 'internal' ? cronItems : [],
        },
        logger,
      ),
    ),
  );
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
      await Promise.all([database.$client.end(), queuePool.end()]);
    },
  };
}
