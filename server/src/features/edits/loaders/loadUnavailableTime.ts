import type { Interval } from '@daylark/core';

import { overlapsRange } from '../../../db/overlapsRange.ts';
import { events } from '../../calendars/tables.ts';
import { blocks } from '../../plans/tables.ts';
import type { RecordLoader } from '../recordLoader.ts';

/** Loads what `getUnavailableIntervals` reads for `range`. */
export async function loadUnavailableTime(loader: RecordLoader, range: Interval): Promise<void> {
  await loader.loadRecords('calendar');
  await loader.loadRecords('event', overlapsRange(events, range));
  await loader.loadRecords('block', overlapsRange(blocks, range));
}
