import { DAY_MS, type Interval, toInstant } from '@daylark/core';
import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

type IntervalTable = { start: PgColumn; end: PgColumn; allDay?: PgColumn };

/**
 * Matches the rows of `table` (`events`, `blocks`) that overlap `range`. All-day rows have no
 * zone, so those that overlap in any zone match, and core applies the user's.
 */
export function overlapsRange(table: IntervalTable, range: Interval): SQL {
  const matchWithMargin = (marginMs: number): SQL =>
    sql`(${table.end} > ${toInstant(range.start - marginMs)} and ${table.start} < ${toInstant(range.end + marginMs)})`;
  if (!table.allDay) return matchWithMargin(0);
  return sql`(${matchWithMargin(DAY_MS)} and (${table.allDay} or ${matchWithMargin(0)}))`;
}
