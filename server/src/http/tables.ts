import { bigint, index, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { DATABASE_NOW, instant } from '../db/columnTypes.ts';
import { excludeFromExport } from '../db/excludeFromExport.ts';
import { createUserIdColumn } from '../db/userColumns.ts';

export type WriteResult = { status: number; body?: unknown };

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: createUserIdColumn(),
    key: text().notNull(),
    requestHash: text().notNull(),
    result: json().$type<WriteResult>().notNull(),
    createdAt: instant().notNull().default(DATABASE_NOW),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.createdAt)],
);
// A stored response can contain a secret.
excludeFromExport(idempotencyKeys.requestHash, idempotencyKeys.result);

/** rate-limiter-flexible fixes the names and the order of these columns. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** Epoch milliseconds. */
  expire: bigint({ mode: 'number' }),
});
