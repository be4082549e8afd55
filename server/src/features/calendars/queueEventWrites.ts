import {
  type CalendarEvent,
  diffEventFields,
  hasEventFields,
  isDeletedAtProvider,
  pickEventFields,
  toDeletion,
  toUpsert,
} from '@daylark/core';
import { and, eq, isNotNull } from 'drizzle-orm';

import { DATABASE_NOW } from '../../db/columnTypes.ts';
import { selectRecords } from '../../db/records.ts';
import type { RecordTransition, UserTransaction } from '../../db/runUserTransaction.ts';
import { blocks } from '../planning/tables.ts';
import { saveProviderChanges } from './saveProviderChanges.ts';
import { calendars, eventWrites } from './tables.ts';
import type { EventWrite } from './writeQueue.ts';

type EventTransition = RecordTransition<'event'>;

type NewWrite = Pick<EventWrite, 'operation' | 'baseEvent'> &
  Partial<Pick<EventWrite, 'id' | 'changedFields'>>;

/** Whether an external calendar has the event or is about to receive it. */
function hasExternalCopy(event: CalendarEvent | null): event is CalendarEvent {
  return event !== null && (event.externalId !== null || event.writeStatus === 'pending');
}

function toUpdateWrite(baseEvent: CalendarEvent, record: CalendarEvent): NewWrite {
  return { operation: 'update', baseEvent, changedFields: diffEventFields(baseEvent, record) };
}

/** Removes and returns the failed write of an event that has left the `failed` status. */
async function takeFailedWrite(
  { db, user }: UserTransaction,
  { id, previous, record }: EventTransition,
): Promise<EventWrite | undefined> {
  if (previous?.writeStatus !== 'failed' || record?.writeStatus === 'failed') return undefined;
  const [write] = await db
    .delete(eventWrites)
    .where(and(eq(eventWrites.userId, user.id), eq(eventWrites.eventId, id), eventWrites.isFailed))
    .returning();
  return write;
}

/** Applies the user's Discard, Retry or further edit. */
async function resolveFailedWrite(
  tx: UserTransaction,
  { id, operation, baseEvent }: EventWrite,
  record: CalendarEvent,
): Promise<NewWrite[]> {
  if (record.writeStatus !== 'pending') {
    await saveProviderChanges(tx, [
      toUpsert('event', { ...record, ...pickEventFields(baseEvent) }),
    ]);
    return [];
  }
  // The id stays the same in case an earlier attempt succeeded without an answer.
  if (operation === 'create') return [{ id, operation, baseEvent: record }];
  if (operation === 'delete' && hasEventFields(record, baseEvent)) {
    await saveProviderChanges(tx, [toDeletion('event', record.id)]);
    return [{ operation, baseEvent }];
  }
  return [toUpdateWrite(baseEvent, record)];
}

async function planWrites(tx: UserTransaction, transition: EventTransition): Promise<NewWrite[]> {
  const { previous, record } = transition;
  const failedWrite = await takeFailedWrite(tx, transition);
  if (previous && !isDeletedAtProvider(previous) && previous.calendarId === record?.calendarId) {
    if (failedWrite) return resolveFailedWrite(tx, failedWrite, record);
    const isUnlinked = previous.externalId !== null && record.externalId === null;
    const isEdited =
      (record.writeStatus === 'pending' || isUnlinked) && !hasEventFields(previous, record);
    return isEdited ? [toUpdateWrite(previous, record)] : [];
  }
  const writes: NewWrite[] = [];
  if (hasExternalCopy(previous)) {
    writes.push({ operation: 'delete', baseEvent: failedWrite?.baseEvent ?? previous });
  }
  if (record?.writeStatus === 'pending') writes.push({ operation: 'create', baseEvent: record });
  return writes;
}

async function isBlockEvent({ db, user }: UserTransaction, eventId: string): Promise<boolean> {
  return (await selectRecords(db, 'block', user.id, eq(blocks.eventId, eventId))).length > 0;
}

/** Queues the external writes for the user's event changes, and returns the accounts affected. */
export async function queueEventWrites(
  tx: UserTransaction,
  allTransitions: readonly EventTransition[],
): Promise<string[]> {
  const transitions = allTransitions.filter(
    ({ previous, record }) =>
      previous?.writeStatus === 'failed' ||
      hasExternalCopy(previous) ||
      record?.writeStatus === 'pending',
  );
  if (transitions.length === 0) return [];
  const userId = tx.user.id;
  const externalCalendars = await selectRecords(
    tx.db,
    'calendar',
    userId,
    isNotNull(calendars.accountId),
  );

  const accountIds = new Set<string>();
  for (const transition of transitions) {
    for (const write of await planWrites(tx, transition)) {
      const { calendarId } = write.baseEvent;
      const accountId = externalCalendars.find(({ id }) => id === calendarId)?.accountId;
      const { id: eventId, previous } = transition;
      const isCreate = write.operation === 'create';
      // A failed write's `baseEvent` can date from before the event's create completed.
      const externalId = isCreate ? null : (previous?.externalId ?? null);
      const isPrivate = isCreate && (await isBlockEvent(tx, eventId));
      // Without an account the event is a kept one, and its write starts suspended.
      const suspendedAt = accountId ? null : DATABASE_NOW;
      await tx.db
        .insert(eventWrites)
        .values({ ...write, userId, calendarId, externalId, eventId, isPrivate, suspendedAt });
      if (accountId) accountIds.add(accountId);
    }
  }
  return [...accountIds];
}
