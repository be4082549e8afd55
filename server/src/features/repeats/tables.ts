import type { SeriesSegment } from '@daylark/core';
import { date, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { createSyncColumns, createSyncIndex } from '../../db/userColumns.ts';

export const eventSeries = pgTable(
  'event_series',
  {
    ...createSyncColumns(),
    timeZone: text().notNull(),
    originDate: date().notNull(),
    segments: jsonb().$type<SeriesSegment[]>().notNull(),
    excludedDates: jsonb().$type<string[]>().notNull(),
    materializedUntil: date(),
  },
  (table) => [createSyncIndex(table), index().on(table.materializedUntil)],
);
