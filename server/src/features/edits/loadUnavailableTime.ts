import { BUFFER_MIN, type Interval, MINUTE_MS, padInterval, toInstant } from '@daylark/core';
import { and, eq, gt, type SQL } from 'drizzle-orm';

import { slotOffers } from '../offers/tables.ts';
import type { RecordLoader } from './recordLoader.ts';

/** Loads what `getUnavailableIntervals` reads for the same `range` and `bufferMin`. */
export async function loadUnavailableTime(
  loader: RecordLoader,
  range: Interval,
  { bufferMin = BUFFER_MIN, eventCondition }: { bufferMin?: number; eventCondition?: SQL } = {},
): Promise<void> {
  const bufferedRange = padInterval(range, bufferMin * MINUTE_MS);
  await Promise.all([
    loader.loadRecords('calendar'),
    loader.loadRange('event', bufferedRange, eventCondition),
    loader.loadRange('block', bufferedRange),
    loader.loadRange('booking', bufferedRange),
    loader.loadRecords(
      'slotOffer',
      and(eq(slotOffers.status, 'open'), gt(slotOffers.holdUntil, toInstant(loader.tx.now))),
    ),
  ]);
}
