import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';

const excludedColumnPaths = new Set<string>();

/**
 * Keeps secrets and raw uploads out of the account export, which otherwise has every column of
 * every table with a `user_id`. Call it directly below the table's definition.
 */
export function excludeFromExport(...columns: PgColumn[]): void {
  for (const { table, name } of columns) {
    excludedColumnPaths.add(`${getTableName(table)}.${toSnakeCase(name)}`);
  }
}

/** Takes the names that the database uses. */
export function isExcludedFromExport(tableName: string, columnName: string): boolean {
  return excludedColumnPaths.has(`${tableName}.${columnName}`);
}
