import { DAY_MS, toInstant } from '@daylark/core';
import { lt } from 'drizzle-orm';

import type { Dependencies, Feature } from '../../dependencies.ts';
import { createAssistantRouter } from './routes.ts';
import { assistantDrafts } from './tables.ts';

const DRAFT_RETENTION_DAYS = 90;

async function deleteOldDrafts({ database, clock }: Dependencies): Promise<void> {
  const cutoff = toInstant(clock.now() - DRAFT_RETENTION_DAYS * DAY_MS);
  await database.delete(assistantDrafts).where(lt(assistantDrafts.createdAt, cutoff));
}

export const assistantFeature: Feature = {
  createPrivateRouter: createAssistantRouter,
  periodicJobs: [{ name: 'deleteOldAssistantDrafts', cron: '43 3 * * *', run: deleteOldDrafts }],
};
