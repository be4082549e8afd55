import {
  applyChanges,
  closeOfferOfEvent,
  EditContext,
  type RecordChange,
  syncBlockWithEvent,
} from '@daylark/core';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { slotOffers } from '../offers/tables.ts';
import { blocks } from '../planning/tables.ts';
import { SYNC_ORIGINS } from './origins.ts';

/** Saves an external calendar's changes and confirmed deletions, with their blocks and offers. */
export async function saveProviderChanges(
  tx: UserTransaction,
  changes: RecordChange<'event'>[],
): Promise<void> {
  const loader = new RecordLoader(tx);
  const changedIds = changes.map(({ id }) => id);
  const deletedIds = changes.filter(({ record }) => !record).map(({ id }) => id);
  const linkedBlocks = await loader.loadByColumn('block', blocks.eventId, changedIds);
  const linkedOffers = await loader.loadByColumn('slotOffer', slotOffers.eventId, deletedIds);
  const taskIds = linkedBlocks.map(({ taskId }) => taskId);
  await loader.loadByIds('task', taskIds);
  await loader.loadByColumn('block', blocks.taskId, taskIds);

  await loader.loadByIds(
    'event',
    [...linkedBlocks, ...linkedOffers].map(({ eventId }) => eventId),
  );
  // A block that was finished early is longer than its event, so only an actual move may sync it.
  const linkedChanges = changes.filter(({ id, record }) => {
    const stored = loader.records.event.get(id);
    return stored && (stored.start !== record?.start || stored.end !== record.end);
  });
  const context = new EditContext(applyChanges(loader.records, linkedChanges), tx.now);
  for (const { id, record } of linkedChanges) {
    syncBlockWithEvent(context, id);
    if (!record) closeOfferOfEvent(context, id);
  }
  await tx.saveChanges([...changes, ...context.listChanges()], { origin: SYNC_ORIGINS.provider });
}
