import type { EntityName } from '@daylark/core';
import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { DATABASE_NOW, instant } from '../../db/columnTypes.ts';
import { createUserIdColumn } from '../../db/userColumns.ts';

export const tombstones = pgTable(
  'tombstones',
  {
    userId: createUserIdColumn(),
    version: bigint({ mode: 'number' }).notNull(),
    id: uuid().notNull(),
    entity: text().$type<EntityName>().notNull(),
    createdAt: instant().notNull().default(DATABASE_NOW),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.version, table.id, table.entity] }),
    index().on(table.createdAt),
  ],
);

/**
 * A user's superseded change versions. A cursor names a version by this random id: a restored
 * database reuses version numbers, but never the ids of the versions that it lost.
 */
export const checkpoints = pgTable(
  'checkpoints',
  {
    userId: createUserIdColumn(),
    id: uuid().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    supersededAt: instant().notNull().default(DATABASE_NOW),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), index().on(table.supersededAt)],
);
