import {
  EMPTY_RECORD_SET,
  ENTITY_NAMES,
  type EntityMap,
  type EntityName,
  type RecordSet,
} from '@daylark/core';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from './database.ts';
import { getEntityTable } from './entityTables.ts';

/** For each entity, `true` loads all of the user's records and a condition loads its matches. */
export type RecordSelection = Partial<Record<EntityName, true | SQL | undefined>>;

export async function selectRecords<Entity extends EntityName>(
  db: Queryable,
  entity: Entity,
  userId: string,
  where?: SQL,
): Promise<EntityMap[Entity][]> {
  const { table, ownerColumn, recordColumns } = getEntityTable(entity);
  const rows = await db
    .select(recordColumns)
    .from(table)
    // The parentheses keep a raw `a or b` condition inside the user's scope.
    .where(and(eq(ownerColumn, userId), where && sql`(${where})`));
  return rows as EntityMap[Entity][];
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

/** Returns the user and the selected records. The tables of other entities are empty. */
export async function loadRecords(
  db: Queryable,
  userId: string,
  selection: RecordSelection,
): Promise<RecordSet> {
  let records = EMPTY_RECORD_SET;
  for (const entity of ENTITY_NAMES) {
    const condition = entity === 'user' || selection[entity];
    if (!condition) continue;
    const rows = await selectRecords(
      db,
      entity,
      userId,
      condition === true ? undefined : condition,
    );
    records = { ...records, [entity]: indexById(rows) };
  }
  return records;
}

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
