import type { Instant } from '@daylark/core';
import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

export const DATABASE_NOW = sql`now()`;

/** A `timestamptz` that is read and written in the form that records hold. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (text) => new Date(text.replace(' ', 'T').replace(/\+00$/, 'Z')).toISOString(),
});

/** An instant or a zoneless date. Byte order is time order, hence the "C" collation. */
export const instantOrDate = customType<{ data: string }>({
  dataType: () => 'text COLLATE "C"',
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
