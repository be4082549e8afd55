import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columnTypes.ts';
import { excludeFromExport } from '../../db/excludeFromExport.ts';
import { createSyncColumns, createSyncIndex, createUserIdColumn } from '../../db/userColumns.ts';

/** Each store subscription and operator grant. The one that ends last is the entitlement. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    /** A purchase's original transaction id, which binds the purchase to one user. */
    id: text().primaryKey(),
    userId: createUserIdColumn(),
    productId: text().notNull(),
    /** Null for a grant. */
    receipt: text(),
    expiresAt: instant(),
    inTrial: boolean().notNull(),
  },
  (table) => [index().on(table.userId)],
);
excludeFromExport(subscriptions.receipt);

export const entitlements = pgTable(
  'entitlements',
  {
    ...createSyncColumns(),
    active: boolean().notNull(),
    productId: text().notNull(),
    expiresAt: instant(),
    inTrial: boolean().notNull(),
  },
  (table) => [
    createSyncIndex(table),
    index('entitlements_active_expires_at_index')
      .on(table.expiresAt)
      .where(sql`active`),
  ],
);
