import { getWorkDate, toDeletion, toUpsert } from '@daylark/core';
import { and, eq, lt } from 'drizzle-orm';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { hasApprovedBlock } from './planBlocks.ts';
import { blocks, dailyPlans } from './tables.ts';

/** Expires the drafts of past days. A draft that extended an approved plan leaves it approved. */
export async function expireDrafts(tx: UserTransaction): Promise<void> {
  const loader = new RecordLoader(tx);
  const plans = await loader.loadRecords(
    'dailyPlan',
    and(eq(dailyPlans.status, 'draft'), lt(dailyPlans.date, getWorkDate(tx.now, tx.user))),
  );
  for (const plan of plans) {
    const planBlocks = await loader.loadRecords('block', eq(blocks.planId, plan.id));
    await tx.saveChanges([
      toUpsert('dailyPlan', {
        ...plan,
        status: hasApprovedBlock(planBlocks) ? 'approved' : 'expired',
      }),
      ...planBlocks
        .filter(({ status }) => status === 'proposed')
        .map(({ id }) => toDeletion('block', id)),
    ]);
  }
}
