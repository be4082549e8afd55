import { type ChangePage, ENTITY_NAMES, type RecordChange } from '@daylark/core';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database, Queryable } from '../../db/database.ts';
import { ENTITY_STATEMENTS, RECORD_OVERHEAD_BYTES } from '../../db/entityStatements.ts';
import { selectRecordsById } from '../../db/records.ts';
import { users } from '../users/tables.ts';
import { type ChangeKey, createCursorError, type Cursor, encodeCursor } from './cursor.ts';
import { checkpoints, tombstones } from './tables.ts';

const PAGE_SIZE = 1000;
const PAGE_BYTES = 1_000_000;

/** `totalBytes` is the size of the records up to and including this one. */
type SizedKey = ChangeKey & { totalBytes: number };

type KeyRange = {
  afterRecordVersion: number;
  afterTombstoneVersion: number;
  afterKey: ChangeKey | undefined;
};

/** Returns up to one key more than a page, which shows whether another page follows. */
async function selectChangeKeys(
  db: Queryable,
  userId: string,
  { afterRecordVersion, afterTombstoneVersion, afterKey }: KeyRange,
): Promise<SizedKey[]> {
  const selectKeys = (
    table: SQLWrapper,
    owner: SQLWrapper,
    entity: SQL,
    byteCount: SQL,
    afterVersion: number,
  ): SQL => {
    const isAfterKey = afterKey
      ? sql`(version, id, ${entity}) > (${afterKey.version}, ${afterKey.id}, ${afterKey.entity})`
      : sql`true`;
    return sql`(
      select version, id, ${entity} as entity, ${byteCount} as byte_count from ${table}
      where ${owner} = ${userId} and version > ${afterVersion} and ${isAfterKey}
      order by version, id, entity limit ${PAGE_SIZE + 1})`;
  };
  const selections = ENTITY_NAMES.map((entity) => {
    const { table, ownerColumn, byteCount } = ENTITY_STATEMENTS[entity];
    return selectKeys(table, ownerColumn, sql`${entity}::text`, byteCount, afterRecordVersion);
  });
  selections.push(
    selectKeys(
      tombstones,
      tombstones.userId,
      sql`entity`,
      sql`${RECORD_OVERHEAD_BYTES}::int`,
      afterTombstoneVersion,
    ),
  );
  const { rows } = await db.execute<SizedKey>(sql`
    select version::float8, id, entity,
      sum(byte_count) over (order by keys.version, id, entity)::float8 as "totalBytes"
    from (
      ${sql.join(selections, sql` union all `)} order by version, id, entity limit ${PAGE_SIZE + 1}
    ) keys order by keys.version, id, entity`);
  return rows;
}

/** Looks up tombstoned ids too, since a deleted id can have been created again. */
async function loadChanges(
  db: Queryable,
  userId: string,
  keys: ChangeKey[],
): Promise<RecordChange[]> {
  const changes: RecordChange[] = [];
  for (const entity of ENTITY_NAMES) {
    const ids = new Set(keys.filter((key) => key.entity === entity).map(({ id }) => id));
    const records = await selectRecordsById(db, entity, userId, [...ids]);
    for (const id of ids)
      changes.push({ entity, id, record: records.get(id) ?? null } as RecordChange);
  }
  return changes;
}

async function selectCheckpointVersion(db: Queryable, userId: string, id: string): Promise<number> {
  const [checkpoint] = await db
    .select({ version: checkpoints.version })
    .from(checkpoints)
    .where(and(eq(checkpoints.userId, userId), eq(checkpoints.id, id)));
  if (!checkpoint) throw createCursorError();
  return checkpoint.version;
}

async function selectChangePage(
  db: Queryable,
  userId: string,
  cursor?: Cursor,
): Promise<ChangePage> {
  const [head] = await db
    .select({ id: users.checkpointId, version: users.changeVersion })
    .from(users)
    .where(eq(users.id, userId));
  if (!head) throw createCursorError();
  const resolveCheckpoint = async (id: string): Promise<number> =>
    id === head.id ? head.version : selectCheckpointVersion(db, userId, id);

  const baseCheckpointId = cursor?.baseCheckpointId ?? head.id;
  const baseVersion = await resolveCheckpoint(baseCheckpointId);
  // Throws if a restore between two pages discarded records that the client has received.
  if (cursor?.page) await resolveCheckpoint(cursor.page.checkpointId);

  const keys = await selectChangeKeys(db, userId, {
    afterRecordVersion: cursor && !cursor.page ? baseVersion : -1,
    afterTombstoneVersion: baseVersion,
    afterKey: cursor?.page?.lastKey,
  });
  const pageKeys = keys
    .slice(0, PAGE_SIZE)
    .filter(({ totalBytes }, index) => index === 0 || totalBytes <= PAGE_BYTES);
  const lastKey = pageKeys.length < keys.length ? pageKeys.at(-1) : undefined;
  return {
    changes: await loadChanges(db, userId, pageKeys),
    cursor: encodeCursor(
      lastKey
        ? { baseCheckpointId, page: { checkpointId: head.id, lastKey } }
        : { baseCheckpointId: head.id },
    ),
    hasMore: lastKey !== undefined,
  };
}

/** Reads from one snapshot, so a concurrent write is wholly visible or wholly after the cursor. */
export function readChangePage(
  database: Database,
  userId: string,
  cursor?: Cursor,
): Promise<ChangePage> {
  return database.transaction((db) => selectChangePage(db, userId, cursor), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
