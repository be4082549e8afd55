import { DomainError, EditContext, getSeriesHorizon, saveSeries } from '@daylark/core';
import { lt } from 'drizzle-orm';

import { runUserTransaction, type UserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies, Feature } from '../../dependencies.ts';
import { enqueueJobs } from '../../jobs/enqueueJob.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { eventSeries } from './tables.ts';

type SeriesPayload = { userId: string; seriesId: string };

const EXTEND_JOB = 'extendEventSeries';
/** Lower than the morning plans, which a user waits for. */
const EXTEND_PRIORITY = 20;

async function extendSeries(tx: UserTransaction, seriesId: string): Promise<void> {
  const changes = await new RecordLoader(tx).runWithRecords((records) => {
    const context = new EditContext(records, tx.now);
    saveSeries(context, context.getRecord('eventSeries', seriesId));
    return context.listChanges();
  });
  await tx.saveChanges(changes);
}

async function enqueueExtensions({ database, clock }: Dependencies): Promise<void> {
  const payloads = await database
    .select({ userId: eventSeries.userId, seriesId: eventSeries.id })
    .from(eventSeries)
    .where(lt(eventSeries.materializedUntil, getSeriesHorizon(clock.now())));
  await enqueueJobs(
    database,
    payloads.map((payload) => ({
      name: EXTEND_JOB,
      payload,
      jobKey: `${EXTEND_JOB}:${payload.seriesId}`,
      priority: EXTEND_PRIORITY,
    })),
  );
}

export const repeatsFeature: Feature = {
  createJobs: (dependencies) => ({
    async [EXTEND_JOB](payload) {
      const { userId, seriesId } = payload as SeriesPayload;
      try {
        await runUserTransaction(dependencies, userId, (tx) => extendSeries(tx, seriesId));
      } catch (error) {
        // The series is gone, or the account is full or busy; the next run enqueues what is due.
        if (!(error instanceof DomainError)) throw error;
      }
    },
  }),
  periodicJobs: [{ name: 'enqueueSeriesExtensions', cron: '43 * * * *', run: enqueueExtensions }],
};
