import { DomainError, toInstant } from '@daylark/core';
import { and, eq, gt, lte, or } from 'drizzle-orm';
import type { Task, TaskList } from 'graphile-worker';

import { runUserTransaction, type UserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies, PeriodicJob } from '../../dependencies.ts';
import { enqueueJobs } from '../../jobs/enqueueJob.ts';
import { finalizeUserBlocks } from './finalizeUserBlocks.ts';
import { runPlanSchedule } from './planSchedule.ts';
import { blocks, planSchedules } from './tables.ts';

type UserPayload = { userId: string };

const FINALIZE_JOB = 'settleUserBlocks';
const SCHEDULE_JOB = 'runPlanSchedule';

/** A morning's backlog of plans must not delay the periodic jobs. */
const BATCH_PRIORITY = 10;

function createUserTask(
  dependencies: Dependencies,
  callback: (tx: UserTransaction) => Promise<void>,
): Task {
  return async (payload) => {
    try {
      await runUserTransaction(dependencies, (payload as UserPayload).userId, callback);
    } catch (error) {
      // The account may have been deleted since the job was enqueued.
      if (!(error instanceof DomainError && error.code === 'not_found')) throw error;
    }
  };
}

function enqueueUserJobs(
  { database }: Dependencies,
  name: string,
  payloads: UserPayload[],
): Promise<void> {
  return enqueueJobs(
    database,
    payloads.map((payload) => ({
      name,
      payload,
      jobKey: `${name}:${payload.userId}`,
      priority: BATCH_PRIORITY,
    })),
  );
}

async function enqueueFinalizations(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const payloads = await database
    .selectDistinct({ userId: blocks.userId })
    .from(blocks)
    .where(and(eq(blocks.status, 'approved'), lte(blocks.end, toInstant(clock.now()))));
  await enqueueUserJobs(dependencies, FINALIZE_JOB, payloads);
}

async function enqueuePlanSchedules(dependencies: Dependencies): Promise<void> {
  const now = toInstant(dependencies.clock.now());
  const payloads = await dependencies.database
    .select({ userId: planSchedules.userId })
    .from(planSchedules)
    // A schedule computed before the clock was set back would otherwise wait too long.
    .where(or(lte(planSchedules.nextRunAt, now), gt(planSchedules.updatedAt, now)));
  await enqueueUserJobs(dependencies, SCHEDULE_JOB, payloads);
}

export function createPlanJobs(dependencies: Dependencies): TaskList {
  return {
    [FINALIZE_JOB]: createUserTask(dependencies, finalizeUserBlocks),
    [SCHEDULE_JOB]: createUserTask(dependencies, runPlanSchedule),
  };
}

export const PERIODIC_PLAN_JOBS: PeriodicJob[] = [
  { name: 'enqueueSettlements', cron: '* * * * *', run: enqueueFinalizations },
  { name: 'enqueuePlanSchedules', cron: '* * * * *', run: enqueuePlanSchedules },
];
