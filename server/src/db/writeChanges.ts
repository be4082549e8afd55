import { DomainError, ENTITY_NAMES, type EntityName, type RecordChange } from '@daylark/core';
import { sql } from 'drizzle-orm';

import { tombstones } from '../features/changes/tables.ts';
import type { Queryable } from './database.ts';
import { ENTITY_STATEMENTS } from './entityStatements.ts';
import { matchIds } from './records.ts';

/** Bounds the time for which serializing one statement blocks the event loop. */
const UPSERT_BATCH_SIZE = 1000;

type WriteContext = { db: Queryable; userId: string; version: number };

async function upsertRecords(
  { db, userId, version }: WriteContext,
  entity: EntityName,
  records: object[],
): Promise<void> {
  const { table, ownerColumn, columnNames, upsertAssignments } = ENTITY_STATEMENTS[entity];
  const rows = records.map((record): Record<string, unknown> => ({ ...record, userId, version }));
  const fields = columnNames.filter(({ field }) => rows.some((row) => row[field] !== undefined));
  // One JSON parameter: Drizzle is slow to bind thousands of separate values.
  const rowsJson = JSON.stringify(
    rows.map((row) =>
      Object.fromEntries(fields.map(({ field, columnName }) => [columnName, row[field]])),
    ),
  );
  const columns = sql.raw(fields.map(({ columnName }) => `"${columnName}"`).join());
  // Clients choose ids, so the conflicting row can be another user's.
  const { rowCount } = await db.execute(sql`
    insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${rowsJson})
    on conflict (id) do update set ${upsertAssignments}
    where ${ownerColumn} = ${userId}`);
  if (rowCount !== records.length) {
    throw new DomainError('not_found', `id: the ${entity} is not in this account.`, 'id');
  }
}

async function deleteRecords(
  { db, userId, version }: WriteContext,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  const { table, ownerColumn } = ENTITY_STATEMENTS[entity];
  await db.execute(sql`
    with deleted as (
      delete from ${table} where ${ownerColumn} = ${userId} and ${matchIds(entity, ids)} returning id
    )
    insert into ${tombstones} (user_id, version, id, entity)
    select ${userId}, ${version}, id, ${entity} from deleted
    on conflict do nothing`);
}

/** `changes` holds each record at most once. The statement order satisfies the foreign keys. */
export async function writeChanges(
  context: WriteContext,
  changes: readonly RecordChange[],
): Promise<void> {
  for (const name of ENTITY_NAMES) {
    const records = changes.flatMap(({ entity, record }) =>
      entity === name && record ? [record] : [],
    );
    for (let offset = 0; offset < records.length; offset += UPSERT_BATCH_SIZE) {
      await upsertRecords(context, name, records.slice(offset, offset + UPSERT_BATCH_SIZE));
    }
  }
  for (const name of ENTITY_NAMES.toReversed()) {
    const ids = changes.flatMap(({ entity, id, record }) =>
      entity === name && !record ? [id] : [],
    );
    if (ids.length > 0) await deleteRecords(context, name, ids);
  }
}
