import { BUFFER_MIN, type Interval, MINUTE_MS } from '@daylark/core';

import { overlapsRange } from '../../../db/overlapsRange.ts';
import { events } from '../../calendars/tables.ts';
import { blocks } from '../../plans/tables.ts';
import type { RecordLoader } from '../recordLoader.ts';

/** Loads what `getUnavailableIntervals` reads for the same `range` and `bufferMin`. */
export async function loadUnavailableTime(
  loader: RecordLoader,
  range: Interval,
  bufferMin = BUFFER_MIN,
): Promise<void> {
  const bufferMs = bufferMin * MINUTE_MS;
  const bufferedRange = { start: range.start - bufferMs, end: range.end + bufferMs };
  await loader.loadRecords('calendar');
  await loader.loadRecords('event', overlapsRange(events, bufferedRange));
  await loader.loadRecords('block', overlapsRange(blocks, bufferedRange));
}
