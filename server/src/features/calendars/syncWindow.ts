import {
  addDays,
  addMonths,
  DAY_MS,
  INPUT_LIMITS,
  type Interval,
  toDeletion,
  toLocalDate,
} from '@daylark/core';
import { and, eq, inArray, not } from 'drizzle-orm';

import { overlapsRange } from '../../db/overlapsRange.ts';
import { selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { SYNC_ORIGINS } from './origins.ts';
import { events } from './tables.ts';

/** Exceeds the margin that a poll requests, so that no poll stores an event only to prune it. */
const PRUNE_MARGIN_DAYS = 3;

/** The range of external events that Daylark stores, in whole UTC days. */
export function getSyncWindow(now: number): Interval {
  const today = toLocalDate(now, 'UTC');
  return {
    start: Date.parse(addMonths(today, -INPUT_LIMITS.syncMonthsBack)),
    end: Date.parse(addDays(addMonths(today, INPUT_LIMITS.syncMonthsAhead), 1)),
  };
}

function padWindow({ start, end }: Interval, dayCount: number): Interval {
  return { start: start - dayCount * DAY_MS, end: end + dayCount * DAY_MS };
}

/** Removes the external events that have left the window. Events made in Daylark stay. */
export async function pruneEvents(tx: UserTransaction, calendarIds: string[]): Promise<void> {
  const condition = and(
    inArray(events.calendarId, calendarIds),
    eq(events.source, 'provider'),
    eq(events.writeStatus, 'synced'),
    not(overlapsRange(events, padWindow(getSyncWindow(tx.now), PRUNE_MARGIN_DAYS))),
  );
  const prunedEvents = await selectRecords(tx.db, 'event', tx.user.id, condition);
  const deletions = prunedEvents.map(({ id }) => toDeletion('event', id));
  await tx.saveChanges(deletions, { origin: SYNC_ORIGINS.leftWindow });
}
