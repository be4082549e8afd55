/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builders. */
import { bigint, type ExtraConfigColumn, index, uuid } from 'drizzle-orm/pg-core';

import { users } from '../features/users/tables.ts';

/** Every table of user data has this column, so deleting the user erases the data. */
export function createUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

/** The columns of every table in the change feed. */
export function createSyncColumns() {
  return {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    /** The user's `changeVersion` at the row's last write. */
    version: bigint({ mode: 'number' }).notNull(),
  };
}

/** The index by which the change feed pages. */
export function createSyncIndex(table: Record<'userId' | 'version' | 'id', ExtraConfigColumn>) {
  return index().on(table.userId, table.version, table.id);
}
