import { randomUUID } from 'node:crypto';

import {
  type EditContext,
  getImportedEventInterval,
  type ImportConfirmation,
  insertEvent,
  listScheduleItems,
  toInstant,
  toInstantRange,
} from '@daylark/core';
import { inArray, sql } from 'drizzle-orm';

import { loadRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { events } from '../calendars/tables.ts';
import { normalizeTitle } from './existingTasks.ts';

function getEventKey(title: string, start: number): string {
  return `${start}|${normalizeTitle(title)}`;
}

/**
 * Inserts the event of each item that has `eventMin`, unless a busy event with the same title and
 * start exists. Returns the number inserted, and the id of each item's new or existing event.
 */
export async function insertImportedEvents(
  { db, user }: UserTransaction,
  context: EditContext,
  { items, calendarId }: Pick<ImportConfirmation, 'items' | 'calendarId'>,
): Promise<{ eventCount: number; eventIds: (string | null)[] }> {
  const drafts = items.map((item) => {
    const interval = getImportedEventInterval(item, user.timeZone);
    return interval && { ...interval, title: item.title };
  });
  const starts = drafts.flatMap((draft) => draft?.start ?? []);
  if (starts.length === 0) return { eventCount: 0, eventIds: [] };

  const records = await loadRecords(db, user.id, {
    calendar: true,
    event: inArray(events.start, starts.map(toInstant)),
    // Only an event can duplicate an imported one.
    block: sql`false`,
  });
  const range = { start: Math.min(...starts), end: Math.max(...starts) + 1 };
  const eventIdsByKey = new Map<string, string>();
  for (const { event, title, busy, start } of listScheduleItems(records, range)) {
    if (event && busy) eventIdsByKey.set(getEventKey(title, start), event.id);
  }
  const existingCount = eventIdsByKey.size;
  const eventIds = drafts.map((draft) => {
    if (!draft) return null;
    const key = getEventKey(draft.title, draft.start);
    const existingId = eventIdsByKey.get(key);
    if (existingId) return existingId;
    const id = randomUUID();
    insertEvent(context, id, { ...toInstantRange(draft), title: draft.title, calendarId });
    eventIdsByKey.set(key, id);
    return id;
  });
  return { eventCount: eventIdsByKey.size - existingCount, eventIds };
}
