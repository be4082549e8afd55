import {
  applyChanges,
  closeOfferOfEvent,
  EditContext,
  type RecordChange,
  type RecordSet,
  selectByField,
  syncBlockWithEvent,
  syncTasksWithEvent,
} from '@daylark/core';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { SYNC_ORIGINS } from './origins.ts';

function listConsequences(
  records: RecordSet,
  changes: RecordChange<'event'>[],
  now: number,
): RecordChange[] {
  const changedIds = changes.map(({ id }) => id);
  const deletedIds = changes.filter(({ record }) => !record).map(({ id }) => id);
  const linkedRecords = [
    ...selectByField(records.block, 'eventId', changedIds),
    ...selectByField(records.task, 'eventId', changedIds),
    ...selectByField(records.slotOffer, 'eventId', deletedIds),
  ];
  const linkedIds = new Set(linkedRecords.map(({ eventId }) => eventId));
  // A block that was finished early is longer than its event, so only an actual move may sync it.
  const linkedChanges = changes.filter(({ id, record }) => {
    const stored = linkedIds.has(id) && records.event.get(id);
    return stored && (stored.start !== record?.start || stored.end !== record.end);
  });
  const context = new EditContext(applyChanges(records, linkedChanges), now);
  for (const { id, record } of linkedChanges) {
    syncBlockWithEvent(context, id);
    if (!record) closeOfferOfEvent(context, id);
    else if (record.start !== records.event.get(id)?.start) syncTasksWithEvent(context, record);
  }
  return context.listChanges();
}

/** Saves an external calendar's changes and confirmed deletions, with their blocks, tasks and offers. */
export async function saveProviderChanges(
  tx: UserTransaction,
  changes: RecordChange<'event'>[],
): Promise<void> {
  const consequences = await new RecordLoader(tx).runWithRecords((records) =>
    listConsequences(records, changes, tx.now),
  );
  await tx.saveChanges([...changes, ...consequences], { origin: SYNC_ORIGINS.provider });
}
