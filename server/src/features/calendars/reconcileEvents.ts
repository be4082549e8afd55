import { randomUUID } from 'node:crypto';

import {
  type CalendarEvent,
  diffEventFields,
  getEventInterval,
  getSettledStatus,
  hasEventFields,
  type Interval,
  type RecordChange,
  toDeletion,
  toInstant,
  toUpsert,
  updateOverriddenEdit,
} from '@daylark/core';
import { and, eq, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';

import { selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import {
  type ExternalEvent,
  hasSyncedFields,
  normalizeEvent,
  type SyncedFields,
} from './externalEvents.ts';
import { SYNC_ORIGINS } from './origins.ts';
import { saveProviderChanges } from './saveProviderChanges.ts';
import { isSameEvent, resumeWrites } from './suspendedWrites.ts';
import { calendars, events, eventWrites } from './tables.ts';
import { deleteWrites, type EventWrite, selectWrites } from './writeQueue.ts';

/** A listing with this window is complete for no range, so it removes no unlisted event. */
export const EMPTY_WINDOW: Interval = { start: -Infinity, end: -Infinity };

export type EventListing = {
  calendarId: string;
  /** `events` is complete for this range, and may reach beyond it. */
  window: Interval;
  events: readonly ExternalEvent[];
  /** Events whose deletion was confirmed by id. */
  deletedExternalIds?: readonly string[];
  /** Events that are known not to be listed, where `window` does not say so. */
  unlistedExternalIds?: readonly string[];
  /** Events that were listed but could not be parsed; their stored copies stay. */
  skippedExternalIds?: readonly string[];
};

export type ReconciliationResult = {
  /** Events made in Daylark that were not listed. They stay until a deletion is confirmed. */
  missingExternalIds: string[];
};

type EventIndex = Map<string | null, CalendarEvent>;

type StoredState = {
  storedEvents: EventIndex;
  /** Events that moved to the built-in calendar when their account was disconnected. */
  keptEvents: EventIndex;
  writesByExternalId: Map<string | null, EventWrite>;
  createWrites: EventWrite[];
};

async function loadStoredState(tx: UserTransaction, calendarId: string): Promise<StoredState> {
  const { db, user } = tx;
  const builtInCalendarIds = db
    .select({ id: calendars.id })
    .from(calendars)
    .where(and(eq(calendars.userId, user.id), isNull(calendars.accountId)));
  const loadEvents = async (condition: SQL): Promise<EventIndex> => {
    const rows = await selectRecords(
      db,
      'event',
      user.id,
      and(condition, isNotNull(events.externalId)),
    );
    return new Map(rows.map((event) => [event.externalId, event]));
  };
  const writes = await selectWrites(tx, eq(eventWrites.calendarId, calendarId));
  return {
    storedEvents: await loadEvents(eq(events.calendarId, calendarId)),
    keptEvents: await loadEvents(inArray(events.calendarId, builtInCalendarIds)),
    writesByExternalId: new Map(writes.map((write) => [write.externalId, write])),
    createWrites: writes.filter(({ operation }) => operation === 'create'),
  };
}

/** Whether the event comes from a create whose result has not been recorded yet. */
function isUnconfirmedCreate(
  { createWrites }: StoredState,
  event: ExternalEvent,
  fields: SyncedFields,
): boolean {
  return createWrites.some(
    ({ id, isFailed, baseEvent }) =>
      id === event.idempotencyKey || (!isFailed && hasEventFields(fields, baseEvent)),
  );
}

/** Removes the result from `keptEvents`, so that only one listed event matches it. */
function takeKeptEvent(
  { keptEvents }: StoredState,
  listed: ExternalEvent,
): CalendarEvent | undefined {
  const event = [
    keptEvents.get(listed.externalId),
    ...(listed.idempotencyKey ? keptEvents.values() : []),
  ].find((candidate) => candidate && isSameEvent(candidate, listed));
  if (event) keptEvents.delete(event.externalId);
  return event;
}

/** Returns the fields that Daylark decides, or undefined when no row needs writing. */
function resolveLocalFields(
  state: StoredState,
  event: ExternalEvent,
  fields: SyncedFields,
): Pick<CalendarEvent, 'id' | 'source' | 'writeStatus' | 'overriddenEdit'> | undefined {
  const stored = state.storedEvents.get(fields.externalId);
  const write = state.writesByExternalId.get(fields.externalId);
  if (write) {
    // A pending write detects a conflict itself when it runs; a failed one may never run again.
    const isOverridden = stored && write.isFailed && !hasEventFields(fields, write.baseEvent);
    if (!isOverridden) return undefined;
    const overridden = diffEventFields(fields, diffEventFields(write.baseEvent, stored));
    const overriddenEdit =
      write.operation === 'delete'
        ? { operation: write.operation, fields: {} }
        : updateOverriddenEdit(stored.overriddenEdit, { accepted: {}, overridden });
    const record = { ...stored, overriddenEdit };
    return { ...record, writeStatus: getSettledStatus(record) };
  }
  if (stored) return hasSyncedFields(stored, fields) ? undefined : stored;
  if (isUnconfirmedCreate(state, event, fields)) return undefined;
  return (
    takeKeptEvent(state, { ...event, ...fields }) ?? {
      id: randomUUID(),
      source: 'provider',
      writeStatus: 'synced',
      overriddenEdit: null,
    }
  );
}

/** Makes a calendar's stored events match a listing. It writes only the rows that differ. */
export async function reconcileEvents(
  tx: UserTransaction,
  listing: EventListing,
): Promise<ReconciliationResult> {
  const { calendarId, window } = listing;
  await resumeWrites(tx, calendarId, listing.events);
  const state = await loadStoredState(tx, calendarId);
  const updatedAt = toInstant(tx.now);
  const providerChanges: RecordChange<'event'>[] = [];

  const listedIds = new Set<string | null>(listing.skippedExternalIds);
  for (const event of listing.events) {
    // Pages overlap when the calendar changes between two requests.
    if (listedIds.has(event.externalId)) continue;
    listedIds.add(event.externalId);
    const fields = normalizeEvent(event);
    const localFields = fields && resolveLocalFields(state, event, fields);
    if (!localFields) continue;
    const { id, source, writeStatus, overriddenEdit } = localFields;
    providerChanges.push(
      toUpsert('event', {
        id,
        source,
        writeStatus,
        overriddenEdit,
        calendarId,
        updatedAt,
        failedOperation: null,
        seriesId: null,
        seriesDate: null,
        ...fields,
      }),
    );
  }

  const deletedIds = new Set(listing.deletedExternalIds);
  const unlistedIds = new Set(listing.unlistedExternalIds);
  const unlistedDeletions: RecordChange<'event'>[] = [];
  const missingExternalIds: string[] = [];
  for (const [externalId, event] of state.storedEvents) {
    if (externalId === null || listedIds.has(externalId) || event.writeStatus === 'pending')
      continue;
    const { start, end } = getEventInterval(event, tx.user.timeZone);
    if (deletedIds.has(externalId)) providerChanges.push(toDeletion('event', event.id));
    else if ((start >= window.end || end <= window.start) && !unlistedIds.has(externalId)) continue;
    else if (event.source === 'app') missingExternalIds.push(externalId);
    else unlistedDeletions.push(toDeletion('event', event.id));
  }

  const changedIds = new Set([...providerChanges, ...unlistedDeletions].map(({ id }) => id));
  const writes = [...state.writesByExternalId.values()];
  await deleteWrites(
    tx,
    writes.filter(({ isFailed, eventId }) => isFailed && changedIds.has(eventId)),
  );
  await saveProviderChanges(tx, providerChanges);
  await tx.saveChanges(unlistedDeletions, { origin: SYNC_ORIGINS.leftWindow });
  return { missingExternalIds };
}
