import { toInstant } from '@daylark/core';
import { sql } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';

import type { Queryable } from '../../db/database.ts';
import { isExcludedFromExport } from '../../db/excludeFromExport.ts';
import { selectRecords } from '../../db/records.ts';
import type { Dependencies } from '../../dependencies.ts';

export type ExportedTable = { tableName: string; columnNames: string[] };

/** Reads the definition of every table with a `user_id`, so a new table needs no registration. */
export async function listExportedTables(db: Queryable): Promise<ExportedTable[]> {
  const { rows } = await db.execute<ExportedTable>(sql`
    select table_name as "tableName",
      json_agg(column_name order by ordinal_position) as "columnNames"
    from information_schema.columns
    where table_schema = current_schema()
    group by table_name having bool_or(column_name = 'user_id')
    order by table_name`);
  return rows.map(({ tableName, columnNames }) => ({
    tableName,
    columnNames: columnNames.filter((columnName) => !isExcludedFromExport(tableName, columnName)),
  }));
}

async function selectUserRows(
  db: Queryable,
  { tableName, columnNames }: ExportedTable,
  userId: string,
): Promise<object[]> {
  const fields = columnNames.map(
    (columnName) =>
      sql`${sql.identifier(columnName)} as ${sql.identifier(toCamelCase(columnName))}`,
  );
  const { rows } = await db.execute<{ record: object }>(sql`
    select to_json(user_row) as record from (
      select ${sql.join(fields, sql`, `)} from ${sql.identifier(tableName)} where user_id = ${userId}
    ) user_row`);
  return rows.map(({ record }) => record);
}

/** Returns the user and the user's rows by table, all from one snapshot. */
export function exportAccount(
  { clock, database }: Dependencies,
  userId: string,
): Promise<Record<string, unknown>> {
  return database.transaction(
    async (db) => {
      const [user] = await selectRecords(db, 'user', userId);
      const accountData: Record<string, unknown> = { exportedAt: toInstant(clock.now()), user };
      for (const table of await listExportedTables(db)) {
        accountData[toCamelCase(table.tableName)] = await selectUserRows(db, table, userId);
      }
      return accountData;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
