import { DomainError, ENTITY_NAMES, type EntityName, type RecordChange } from '@daylark/core';
import { eq, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { tombstones } from '../features/changes/tables.ts';
import type { Queryable } from './database.ts';
import { getEntityTable } from './entityTables.ts';
import { matchIds } from './records.ts';

/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const UPSERT_BATCH_SIZE = 1000;

type WriteContext = { db: Queryable; userId: string; version: number };

async function upsertRecords(
  { db, userId, version }: WriteContext,
  entity: EntityName,
  records: object[],
): Promise<void> {
  const { table, ownerColumn, recordColumns } = getEntityTable(entity);
  const assignments = [...Object.keys(recordColumns), 'version']
    .filter((field) => field !== 'id')
    .map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`] as const);
  const { rowCount } = await db
    .insert(table)
    .values(records.map((record) => ({ ...record, userId, version })))
    .onConflictDoUpdate({
      target: table.id,
      set: Object.fromEntries(assignments),
      // Clients choose ids, so the conflicting row can be another user's.
      setWhere: eq(ownerColumn, userId),
    });
  if (rowCount !== records.length) {
    throw new DomainError('not_found', `id: the ${entity} is not in this account.`, 'id');
  }
}

async function deleteRecords(
  { db, userId, version }: WriteContext,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  const { table, ownerColumn } = getEntityTable(entity);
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
