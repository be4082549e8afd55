import { randomUUID } from 'node:crypto';

import { type CalendarEvent, toDeletion, toInstant, toUpsert } from '@daylark/core';
import { and, eq, ne } from 'drizzle-orm';

import { selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { type ExternalEvent, normalizeEvent } from './externalEvents.ts';
import { saveProviderChanges } from './saveProviderChanges.ts';
import { events, eventWrites } from './tables.ts';
import { deleteWrites, type EventWrite, matchWrites, selectWrites } from './writeQueue.ts';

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

async function rebaseWrites(
  tx: UserTransaction,
  writes: EventWrite[],
  baseEvent: CalendarEvent,
): Promise<void> {
  if (writes.length === 0) return;
  const { externalId } = baseEvent;
  await tx.db.update(eventWrites).set({ baseEvent, externalId }).where(matchWrites(writes));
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
  const baseEvent = { ...write.baseEvent, ...write.changedFields, ...syncedFields, externalId };
  await deleteWrites(tx, [write]);
  await rebaseWrites(tx, [...laterUpdates, ...laterDeletes], baseEvent);

  const copies = await findImportedCopies(tx, write, externalId);
  const changes = copies.map(({ id }) => toDeletion('event', id));
  if (event && laterUpdates.length > 0) {
    changes.push(toUpsert('event', { ...event, externalId }));
  } else if (event) {
    changes.push(
      toUpsert('event', { ...event, ...syncedFields, externalId, writeStatus: 'synced' }),
    );
  }
  await saveProviderChanges(tx, changes);
}

/**
 * The event as a record without links. It takes a new id because the old one can be in use: on
 * another calendar after a move, or reserved by a block that the user can still restore.
 */
function createDetachedEvent(
  { baseEvent }: EventWrite,
  fields: Partial<CalendarEvent>,
): CalendarEvent {
  return { ...baseEvent, id: randomUUID(), source: 'provider', failedOperation: null, ...fields };
}

/** Records a write that the external calendar refuses. An undeleted event becomes visible again. */
export async function failWrite(tx: UserTransaction, writeId: string): Promise<void> {
  const chain = await loadWriteChain(tx, writeId);
  if (!chain) return;
  const { write, laterUpdates, laterDeletes } = chain;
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
    await rebaseWrites(tx, laterDeletes, write.baseEvent);
  }
}

/**
 * Drops an update or delete because the external event changed first, and leaves an `overridden`
 * event to tell the user. `externalEvent` is null when the external event was deleted.
 */
export async function overrideWrite(
  tx: UserTransaction,
  writeId: string,
  externalEvent: ExternalEvent | null,
): Promise<void> {
  const chain = await loadWriteChain(tx, writeId);
  if (!chain) return;
  const { write, laterUpdates, laterDeletes, event } = chain;
  await deleteWrites(tx, [write, ...laterUpdates, ...laterDeletes]);
  const status = { writeStatus: 'overridden', updatedAt: toInstant(tx.now) } as const;
  if (externalEvent) {
    const fields = { ...normalizeEvent(externalEvent), ...status };
    const record = event ? { ...event, ...fields } : createDetachedEvent(write, fields);
    await saveProviderChanges(tx, [toUpsert('event', record)]);
  } else if (event) {
    // See `isDeletedAtProvider`.
    const notice = createDetachedEvent(write, {
      ...status,
      externalId: null,
      busy: false,
      readOnlyReason: 'locked',
    });
    await saveProviderChanges(tx, [toDeletion('event', event.id), toUpsert('event', notice)]);
  }
}
