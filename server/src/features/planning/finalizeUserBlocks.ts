import { finalizeEndedBlocks } from '@daylark/core';
import { eq } from 'drizzle-orm';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { blocks } from './tables.ts';

/** Marks the approved blocks that have ended as completed or missed. */
export async function finalizeUserBlocks(tx: UserTransaction): Promise<void> {
  const loader = new RecordLoader(tx);
  const approvedBlocks = await loader.loadRecords('block', eq(blocks.status, 'approved'));
  const endedBlocks = approvedBlocks.filter(({ end }) => Date.parse(end) <= tx.now);
  await loader.loadByIds(
    'task',
    endedBlocks.map(({ taskId }) => taskId),
  );
  await tx.saveChanges(finalizeEndedBlocks(loader.records, tx.now));
}
