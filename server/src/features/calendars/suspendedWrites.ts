/**
 * A write whose calendar was disconnected waits on the built-in calendar, where nothing delivers
 * it. It resumes when a connected calendar lists its event, so that reconnecting doubles nothing.
 */
import {
  type CalendarEvent,
  diffEventFields,
  getBuiltInCalendar,
  hasChanges,
  toUpsert,
} from '@daylark/core';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import { DATABASE_NOW } from '../../db/columnTypes.ts';
import { loadRecords, selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import type { ExternalEvent } from './externalEvents.ts';
import { saveProviderChanges } from './saveProviderChanges.ts';
import { calendars, events, eventWrites } from './tables.ts';
import { combineChanges, type EventWrite, matchWrites, selectWrites } from './writeQueue.ts';

/** Keeps one write for each event of each calendar; the rest are deleted with the calendar. */
export async function suspendWrites(tx: UserTransaction, calendarIds: string[]): Promise<void> {
  const writes = await selectWrites(tx, inArray(eventWrites.calendarId, calendarIds));
  if (writes.length === 0) return;
  const builtIn = getBuiltInCalendar(await loadRecords(tx.db, tx.user.id, { calendar: true }));
  const chains = new Map<string, EventWrite[]>();
  for (const write of writes) {
    const key = `${write.calendarId}/${write.eventId}`;
    chains.set(key, [...(chains.get(key) ?? []), write]);
  }
  for (const chain of chains.values()) {
    const isDeleted = chain.at(-1)?.operation === 'delete';
    await tx.db
      .update(eventWrites)
      .set({
        calendarId: builtIn.id,
        operation: isDeleted ? 'delete' : 'update',
        changedFields: combineChanges(chain),
        isPrivate: chain.some(({ isPrivate }) => isPrivate),
        isFailed: false,
        suspendedAt: DATABASE_NOW,
      })
      .where(matchWrites(chain.slice(0, 1)));
  }
}

/**
 * A phone's ids are small integers that another phone reuses, so an equal id is no proof. A full
 * sync replaces them, so under another id an event must be one that Daylark created, unchanged.
 */
export function isSameEvent(stored: CalendarEvent, listed: ExternalEvent): boolean {
  const hasSameTitle = stored.title === listed.title;
  const hasSameStart = stored.start === listed.start;
  if (stored.externalId === listed.externalId) return hasSameTitle || hasSameStart;
  return Boolean(listed.idempotencyKey) && hasSameTitle && hasSameStart;
}

async function resumeWrite(
  tx: UserTransaction,
  write: EventWrite,
  link: Pick<CalendarEvent, 'calendarId' | 'externalId'>,
): Promise<void> {
  const { eventId, baseEvent } = write;
  const [stored] = await selectRecords(tx.db, 'event', tx.user.id, eq(events.id, eventId));
  const keptEvent = stored?.calendarId === write.calendarId ? stored : undefined;
  // Only events made in Daylark are kept, so only their absence means that the user removed them.
  const isDeleted = baseEvent.source === 'app' ? !keptEvent : write.operation === 'delete';
  const event = keptEvent ?? { ...baseEvent, ...write.changedFields, overriddenEdit: null };
  const changedFields = isDeleted ? {} : diffEventFields(baseEvent, event);
  await tx.db
    .update(eventWrites)
    .set({
      ...link,
      operation: isDeleted ? 'delete' : 'update',
      baseEvent: { ...baseEvent, ...link },
      changedFields,
      suspendedAt: null,
    })
    .where(matchWrites([write]));
  if (isDeleted) return;
  const writeStatus = hasChanges(changedFields) ? 'pending' : 'synced';
  await saveProviderChanges(tx, [
    toUpsert('event', { ...event, ...link, id: eventId, writeStatus, failedOperation: null }),
  ]);
}

/** Moves to `calendarId` the suspended writes, and their events, that `listedEvents` contains. */
export async function resumeWrites(
  tx: UserTransaction,
  calendarId: string,
  listedEvents: readonly ExternalEvent[],
): Promise<void> {
  const builtInCalendarIds = tx.db
    .select({ id: calendars.id })
    .from(calendars)
    .where(and(eq(calendars.userId, tx.user.id), isNull(calendars.accountId)));
  const resumedIds = new Set<string>();
  for (const write of await selectWrites(tx, inArray(eventWrites.calendarId, builtInCalendarIds))) {
    const baseEvent = { ...write.baseEvent, externalId: write.externalId };
    const listed = listedEvents.find(
      (event) =>
        event.idempotencyKey === write.id ||
        (write.externalId !== null && isSameEvent(baseEvent, event)),
    );
    // An invitee's copy has the organizer's id.
    if (!listed || listed.readOnlyReason || resumedIds.has(listed.externalId)) continue;
    const { externalId } = listed;
    const isStored = and(eq(events.calendarId, calendarId), eq(events.externalId, externalId));
    if ((await tx.db.$count(events, isStored)) > 0) continue;
    resumedIds.add(externalId);
    await resumeWrite(tx, write, { calendarId, externalId });
  }
}
