import { finalizeEndedBlocks } from '@daylark/core';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { RecordLoader } from '../edits/recordLoader.ts';

/** Marks the approved blocks that have ended as completed or missed. */
export async function finalizeUserBlocks(tx: UserTransaction): Promise<void> {
  const changes = await new RecordLoader(tx).runWithRecords((records) =>
    finalizeEndedBlocks(records, tx.now),
  );
  await tx.saveChanges(changes);
}
