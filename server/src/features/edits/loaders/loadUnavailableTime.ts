import { BUFFER_MIN, type Interval, MINUTE_MS, padInterval, toInstant } from '@daylark/core';
import { and, eq, gt } from 'drizzle-orm';

import { overlapsRange } from '../../../db/overlapsRange.ts';
import { events } from '../../calendars/tables.ts';
import { slotOffers } from '../../offers/tables.ts';
import { blocks } from '../../planning/tables.ts';
import type { RecordLoader } from '../recordLoader.ts';

/** Loads what `getBusyIntervals` reads for the same `range`. */
export async function loadBusyTime(loader: RecordLoader, range: Interval): Promise<void> {
  await Promise.all([
    loader.loadRecords('calendar'),
    loader.loadRecords('event', overlapsRange(events, range)),
    loader.loadRecords('block', overlapsRange(blocks, range)),
  ]);
}

/** Loads what `getUnavailableIntervals` reads for the same `range` and `bufferMin`. */
export async function loadUnavailableTime(
  loader: RecordLoader,
  range: Interval,
  bufferMin = BUFFER_MIN,
): Promise<void> {
  const bufferMs = bufferMin * MINUTE_MS;
  await Promise.all([
    loadBusyTime(loader, padInterval(range, bufferMs)),
    loader.loadRecords(
      'slotOffer',
      and(eq(slotOffers.status, 'open'), gt(slotOffers.holdUntil, toInstant(loader.tx.now))),
    ),
  ]);
}
