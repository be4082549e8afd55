import { DomainError, ENTITY_NAMES, type EntityName, type RecordChange } from '@daylark/core';
import { eq, sql } from 'drizzle-orm';

import type { Config } from '../config.ts';
import { users } from '../features/users/tables.ts';
import type { Queryable } from './database.ts';
import { ENTITY_STATEMENTS, RECORD_OVERHEAD_BYTES } from './entityStatements.ts';

export type AccountSize = Config['accountQuota'];

/** A full account can still change its settings and its tier. */
const EXEMPT_ENTITIES: readonly EntityName[] = ['user', 'entitlement'];

const SIZE_FIELDS = ['recordCount', 'byteCount'] as const;

/** An upper bound: it counts an update as a new record, and a deletion as nothing. */
export function estimateGrowth(changes: readonly RecordChange[]): AccountSize {
  const records = changes.flatMap(({ record }) => record ?? []);
  return {
    recordCount: records.length,
    byteCount: Buffer.byteLength(JSON.stringify(records)) + records.length * RECORD_OVERHEAD_BYTES,
  };
}

export function isWithinQuota(size: AccountSize | null, quota: AccountSize): boolean {
  return size !== null && SIZE_FIELDS.every((field) => size[field] <= quota[field]);
}

/** Scans all of the user's records, so call it only when the estimate is not within the quota. */
export async function measureAccount(db: Queryable, userId: string): Promise<AccountSize> {
  const selections = ENTITY_NAMES.filter((entity) => !EXEMPT_ENTITIES.includes(entity)).map(
    (entity) => {
      const { table, ownerColumn, byteCount } = ENTITY_STATEMENTS[entity];
      return sql`select ${byteCount} as size from ${table} where ${ownerColumn} = ${userId}`;
    },
  );
  const { rows } = await db.execute<{ count: string; sum: string | null }>(
    sql`select count(*), sum(size) from (${sql.join(selections, sql` union all `)}) records`,
  );
  return { recordCount: Number(rows[0]?.count), byteCount: Number(rows[0]?.sum) };
}

/**
 * Throws if the account is past `quota` and larger than `initialSize`, so that a full account can
 * still shrink. Otherwise replaces the stored estimate with the measured size.
 */
export async function enforceQuota(
  db: Queryable,
  userId: string,
  { initialSize, quota }: { initialSize: AccountSize; quota: AccountSize },
): Promise<void> {
  const size = await measureAccount(db, userId);
  if (SIZE_FIELDS.some((field) => size[field] > Math.max(quota[field], initialSize[field]))) {
    const message = `An account holds at most ${quota.recordCount} records and ${quota.byteCount} bytes.`;
    throw new DomainError('quota_exceeded', message);
  }
  await db
    .update(users)
    .set({ estimatedRecordCount: size.recordCount, estimatedByteCount: size.byteCount })
    .where(eq(users.id, userId));
}
