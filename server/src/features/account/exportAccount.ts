import { toInstant } from '@daylark/core';
import { type SQL, sql } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';

import type { Queryable } from '../../db/database.ts';
import { isExcludedFromExport } from '../../db/excludeFromExport.ts';
import { readBatches } from '../../db/readBatches.ts';
import { selectRecords } from '../../db/records.ts';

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

function buildRowQuery({ tableName, columnNames }: ExportedTable, userId: string): SQL {
  const fields = columnNames.map(
    (columnName) =>
      sql`${sql.identifier(columnName)} as ${sql.identifier(toCamelCase(columnName))}`,
  );
  return sql`select ${sql.join(fields, sql`, `)} from ${sql.identifier(tableName)} where user_id = ${userId}`;
}

/** Yields the parts of one JSON object: the user, and the user's rows by table. */
export async function* exportAccount(
  db: Queryable,
  userId: string,
  now: number,
): AsyncGenerator<string> {
  const [user] = await selectRecords(db, 'user', userId);
  yield `{"exportedAt":"${toInstant(now)}","user":${JSON.stringify(user ?? null)}`;
  for (const table of await listExportedTables(db)) {
    yield `,"${toCamelCase(table.tableName)}":[`;
    let separator = '';
    for await (const rows of readBatches(db, buildRowQuery(table, userId))) {
      yield separator + rows.join();
      separator = ',';
    }
    yield ']';
  }
  yield '}';
}
