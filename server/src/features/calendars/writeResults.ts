import { randomUUID } from 'node:crypto';

import {
  type CalendarEvent,
  type EventChanges,
  getSettledStatus,
  hasChanges,
  hasEventFields,
  mergeEventFields,
  omitEventFields,
  pickEventFields,
  toDeletion,
  toInstant,
  toUpsert,
  updateOverriddenEdit,
} from '@daylark/core';
import { and, eq, ne } from 'drizzle-orm';

import { selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { type ExternalEvent, normalizeEvent, type SyncedFields } from './externalEvents.ts';
import { saveProviderChanges } from './saveProviderChanges.ts';
import { events, eventWrites } from './tables.ts';
import {
  combineChanges,
  deleteWrites,
  type EventWrite,
  isPrivacyOnly,
  matchWrites,
  selectWrites,
} from './writeQueue.ts';

/** A write, and what the user has since done to the same external event. */
type WriteChain = {
  write: EventWrite;
  laterUpdates: EventWrite[];
  laterDeletes: EventWrite[];
  /** Undefined once the user has deleted the event or moved it to another calendar. */
  event: CalendarEvent | undefined;
};

/** Returns undefined for a write that already has a result, so a result can be reported twice. */
async function loadWriteChain(
  tx: UserTransaction,
  writeId: string,
): Promise<WriteChain | undefined> {
  const [write] = await selectWrites(tx, eq(eventWrites.id, writeId));
  if (!write || write.isFailed) return undefined;
  const chain: WriteChain = { write, laterUpdates: [], laterDeletes: [], event: undefined };
  if (write.operation === 'delete') return chain;

  for (const other of await selectWrites(tx, eq(eventWrites.eventId, write.eventId))) {
    if (other.sequence <= write.sequence || other.calendarId !== write.calendarId) continue;
    if (other.operation === 'delete') return { ...chain, laterDeletes: [other] };
    chain.laterUpdates.push(other);
  }
  const [event] = await selectRecords(tx.db, 'event', tx.user.id, eq(events.id, write.eventId));
  return { ...chain, event };
}

async function updateWrites(
  tx: UserTransaction,
  writes: EventWrite[],
  fields: Partial<EventWrite>,
): Promise<void> {
  if (writes.length > 0) await tx.db.update(eventWrites).set(fields).where(matchWrites(writes));
}

/** A poll can import an event whose create succeeded without an answer. */
async function findImportedCopies(
  tx: UserTransaction,
  { operation, calendarId, eventId }: EventWrite,
  externalId: string | null,
): Promise<CalendarEvent[]> {
  if (operation !== 'create' || externalId === null) return [];
  const condition = and(
    eq(events.calendarId, calendarId),
    eq(events.externalId, externalId),
    ne(events.id, eventId),
  );
  return selectRecords(tx.db, 'event', tx.user.id, condition);
}

/** Records a delivered write. `result` is the external event afterwards; a create needs its id. */
export async function completeWrite(
  tx: UserTransaction,
  writeId: string,
  result: ExternalEvent | { externalId: string } | null,
): Promise<void> {
  const chain = await loadWriteChain(tx, writeId);
  if (!chain) return;
  const { write, laterUpdates, laterDeletes, event } = chain;
  const externalId = result?.externalId ?? write.externalId;
  const syncedFields = result && 'start' in result ? normalizeEvent(result) : null;
  await deleteWrites(tx, [write]);
  // Later writes keep their `baseEvent`, so that they still detect the other writer's changes.
  await updateWrites(tx, [...laterUpdates, ...laterDeletes], { externalId });

  const copies = await findImportedCopies(tx, write, externalId);
  const changes = copies.map(({ id }) => toDeletion('event', id));
  if (event) {
    const record = { ...event, ...syncedFields, ...combineChanges(laterUpdates), externalId };
    const writeStatus = laterUpdates.length > 0 ? 'pending' : getSettledStatus(record);
    changes.push(toUpsert('event', { ...record, writeStatus }));
  }
  await saveProviderChanges(tx, changes);
}

/**
 * The event as a record without links. It takes a new id because the old one can be in use: on
 * another calendar after a move, or reserved by a block that the user can still restore.
 */
function createDetachedEvent(
  { baseEvent, calendarId, externalId }: EventWrite,
  fields: Partial<CalendarEvent>,
): CalendarEvent {
  return {
    ...baseEvent,
    id: randomUUID(),
    calendarId,
    externalId,
    source: 'provider',
    failedOperation: null,
    overriddenEdit: null,
    ...fields,
  };
}

/** Records a write that the external calendar refuses. An undeleted event becomes visible again. */
export async function failWrite(tx: UserTransaction, writeId: string): Promise<void> {
  const chain = await loadWriteChain(tx, writeId);
  if (!chain) return;
  const { write, laterUpdates, laterDeletes } = chain;
  if (isPrivacyOnly(write)) return deleteWrites(tx, [write]);
  // A retry recomputes the changed fields from the event, which has these updates.
  await deleteWrites(tx, laterUpdates);
  const event = write.operation === 'delete' ? createDetachedEvent(write, {}) : chain.event;
  if (event) {
    await tx.db
      .update(eventWrites)
      .set({ isFailed: true, eventId: event.id })
      .where(matchWrites([write]));
    await saveProviderChanges(tx, [
      toUpsert('event', { ...event, writeStatus: 'failed', failedOperation: write.operation }),
    ]);
  } else if (write.operation === 'create') {
    await deleteWrites(tx, [write, ...laterDeletes]);
  } else {
    await deleteWrites(tx, [write]);
    await updateWrites(tx, laterDeletes, { baseEvent: write.baseEvent });
  }
}

/** Drops the writes to an event that its external calendar deleted, and leaves a notice. */
export async function recordExternalDeletion(tx: UserTransaction, writeId: string): Promise<void> {
  const chain = await loadWriteChain(tx, writeId);
  if (!chain) return;
  const { write, laterUpdates, laterDeletes, event } = chain;
  await deleteWrites(tx, [write, ...laterUpdates, ...laterDeletes]);
  if (!event) return;
  const changes = [toDeletion('event', event.id)];
  if (![write, ...laterUpdates].every(isPrivacyOnly)) {
    // See `isDeletedAtProvider`.
    const notice = createDetachedEvent(write, {
      writeStatus: 'overridden',
      overriddenEdit: { operation: 'create', fields: pickEventFields(event) },
      updatedAt: toInstant(tx.now),
      externalId: null,
      busy: false,
      readOnlyReason: 'locked',
    });
    changes.push(toUpsert('event', notice));
  }
  await saveProviderChanges(tx, changes);
}

/** Returns whether the deletion stands. Otherwise the changed event becomes visible again. */
async function mergeDeletion(
  tx: UserTransaction,
  write: EventWrite,
  current: SyncedFields,
): Promise<boolean> {
  if (!current.readOnlyReason && hasEventFields(current, write.baseEvent)) return true;
  await deleteWrites(tx, [write]);
  const event = createDetachedEvent(write, {
    ...current,
    writeStatus: 'overridden',
    overriddenEdit: { operation: 'delete', fields: {} },
    updatedAt: toInstant(tx.now),
  });
  await saveProviderChanges(tx, [toUpsert('event', event)]);
  return false;
}

/**
 * Merges an update or delete with `externalEvent`, its calendar's current copy (null if deleted).
 * Returns the changes still to send, or null if the write is resolved.
 */
export async function mergeWrite(
  tx: UserTransaction,
  writeId: string,
  externalEvent: ExternalEvent | null,
): Promise<EventChanges | null> {
  const chain = await loadWriteChain(tx, writeId);
  if (!chain) return null;
  const { write, event } = chain;
  if (!externalEvent) {
    await recordExternalDeletion(tx, writeId);
    return null;
  }
  const current = normalizeEvent(externalEvent);
  if (!current) {
    await failWrite(tx, writeId);
    return null;
  }
  if (write.operation === 'delete') return (await mergeDeletion(tx, write, current)) ? {} : null;

  const merge = mergeEventFields(write.baseEvent, write.changedFields, current);
  const accepted = current.readOnlyReason ? {} : merge.accepted;
  const overridden = omitEventFields({ ...merge.accepted, ...merge.overridden }, accepted);
  if (event && hasChanges(overridden)) {
    const overriddenEdit = updateOverriddenEdit(event.overriddenEdit, { accepted: {}, overridden });
    const fields = { ...current, ...accepted, ...combineChanges(chain.laterUpdates) };
    const updatedAt = toInstant(tx.now);
    await saveProviderChanges(tx, [
      toUpsert('event', { ...event, ...fields, overriddenEdit, updatedAt }),
    ]);
  }
  if (!hasChanges(accepted) && !write.isPrivate) {
    await completeWrite(tx, writeId, externalEvent);
    return null;
  }
  await updateWrites(tx, [write], { changedFields: accepted });
  return accepted;
}
