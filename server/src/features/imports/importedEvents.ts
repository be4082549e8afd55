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
 * start exists. Returns the number inserted.
 */
export async function insertImportedEvents(
  { db, user }: UserTransaction,
  context: EditContext,
  { items, calendarId }: Pick<ImportConfirmation, 'items' | 'calendarId'>,
): Promise<number> {
  const drafts = items.flatMap((item) => {
    const interval = getImportedEventInterval(item, user.timeZone);
    return interval ? [{ ...interval, title: item.title }] : [];
  });
  if (drafts.length === 0) return 0;

  const starts = drafts.map(({ start }) => start);
  const records = await loadRecords(db, user.id, {
    calendar: true,
    event: inArray(events.start, starts.map(toInstant)),
    // Only an event can duplicate an imported one.
    block: sql`false`,
  });
  const range = { start: Math.min(...starts), end: Math.max(...starts) + 1 };
  const draftsByKey = new Map(
    drafts.map((draft) => [getEventKey(draft.title, draft.start), draft]),
  );
  for (const { title, busy, start } of listScheduleItems(records, range)) {
    if (busy) draftsByKey.delete(getEventKey(title, start));
  }
  for (const draft of draftsByKey.values()) {
    insertEvent(context, randomUUID(), {
      ...toInstantRange(draft),
      title: draft.title,
      calendarId,
    });
  }
  return draftsByKey.size;
}
