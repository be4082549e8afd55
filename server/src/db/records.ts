import {
  DomainError,
  ENTITY_NAMES,
  type EntityMap,
  type EntityName,
  PartialTable,
  type RecordSet,
  type TableRead,
  type User,
} from '@daylark/core';
import { type SQL, sql } from 'drizzle-orm';

import type { Queryable } from './database.ts';
import { ENTITY_STATEMENTS } from './entityStatements.ts';
import { getEntityTable } from './entityTables.ts';

/** For each entity, `true` loads all of the user's records and a condition loads its matches. */
export type RecordSelection = Partial<Record<EntityName, true | SQL | undefined>>;

/** Without `where`, matches all of the user's records of `entity`. */
export type RecordQuery = { entity: EntityName; where?: SQL | undefined; lockingClause?: SQL };

type Row = Record<string, unknown>;

function buildListSubquery({ entity, where, lockingClause }: RecordQuery, userId: string): SQL {
  const { selectFrom, ownerColumn } = ENTITY_STATEMENTS[entity];
  // The parentheses keep a raw `a or b` condition inside the user's scope.
  return sql`(select json_agg(record) from (
    ${selectFrom} where ${ownerColumn} = ${userId} ${where && sql`and (${where})`} ${lockingClause}
  ) record)`;
}

function decodeRecords(entity: EntityName, rows: Row[]): EntityMap[EntityName][] {
  for (const [field, column] of Object.entries(getEntityTable(entity).recordColumns)) {
    // JSON already holds a value of a built-in column type in the record's form.
    if (column.dataType !== 'custom') continue;
    for (const row of rows) row[field] &&= column.mapFromDriverValue(row[field]);
  }
  return rows as EntityMap[EntityName][];
}

/** Returns one list for each query. All run in one statement: a round trip costs more than a query. */
export async function selectRecordLists(
  db: Queryable,
  userId: string,
  queries: readonly RecordQuery[],
): Promise<EntityMap[EntityName][][]> {
  const subqueries = queries.map((query) => buildListSubquery(query, userId));
  const { rows } = await db.execute<{ lists: (Row[] | null)[] }>(
    sql`select json_build_array(${sql.join(subqueries, sql`, `)}) as lists`,
  );
  return queries.map(({ entity }, index) => decodeRecords(entity, rows[0]?.lists[index] ?? []));
}

export async function selectRecords<Entity extends EntityName>(
  db: Queryable,
  entity: Entity,
  userId: string,
  where?: SQL,
): Promise<EntityMap[Entity][]> {
  const [records] = await selectRecordLists(db, userId, [{ entity, where }]);
  return records as EntityMap[Entity][];
}

/** Returns the user, whose row stays locked until the transaction `db` ends. */
export async function lockUser(db: Queryable, userId: string): Promise<User> {
  const query: RecordQuery = { entity: 'user', lockingClause: sql`for no key update` };
  const [user] = (await selectRecordLists(db, userId, [query])).flat();
  if (!user) throw new DomainError('not_found', `User ${userId} does not exist.`);
  return user as User;
}

export async function selectRecordsById<Entity extends EntityName>(
  db: Queryable,
  entity: Entity,
  userId: string,
  ids: readonly string[],
): Promise<Map<string, EntityMap[Entity]>> {
  if (ids.length === 0) return new Map();
  return indexById(await selectRecords(db, entity, userId, matchIds(entity, ids)));
}

/** Binds `ids` as one array parameter, so their number is not limited. */
export function matchIds(entity: EntityName, ids: readonly string[]): SQL {
  return sql`${getEntityTable(entity).table.id} = any(${sql.param(ids)})`;
}

export function throwUnloadedRead(entity: EntityName, read: TableRead): never {
  throw new Error(`records.${entity} was not loaded for the read ${JSON.stringify(read)}.`);
}

const UNLOADED_RECORD_SET: RecordSet = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [
    entity,
    new PartialTable(new Map<string, never>(), (read) => throwUnloadedRead(entity, read)),
  ]),
) as Record<EntityName, PartialTable<never>>;

/** Returns the user and the selected records. Reading the table of another entity throws. */
export async function loadRecords(
  db: Queryable,
  userId: string,
  selection: RecordSelection,
): Promise<RecordSet> {
  const queries = ENTITY_NAMES.flatMap((entity) => {
    const condition = entity === 'user' || selection[entity];
    return condition ? [{ entity, where: condition === true ? undefined : condition }] : [];
  });
  const lists = await selectRecordLists(db, userId, queries);
  return queries.reduce(
    (records, { entity }, index) => ({ ...records, [entity]: indexById(lists[index] ?? []) }),
    UNLOADED_RECORD_SET,
  );
}

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
