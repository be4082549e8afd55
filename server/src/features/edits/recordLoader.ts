import {
  applyChanges,
  EMPTY_RECORD_SET,
  ENTITY_NAMES,
  type EntityMap,
  type EntityName,
  type Interval,
  PartialTable,
  type RecordChange,
  type RecordSet,
  type TableRead,
  toUpsert,
} from '@daylark/core';
import { and, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { getEntityTable } from '../../db/entityTables.ts';
import { overlapsRange } from '../../db/overlapsRange.ts';
import { type RecordQuery, selectRecordLists, throwUnloadedRead } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { TableCoverage } from './tableCoverage.ts';

/** A read that needs no lock passes the pool as `db`. */
export type ReadContext = Pick<UserTransaction, 'db' | 'user' | 'now'>;

type QueryBatch = { queries: RecordQuery[]; lists: ReturnType<typeof selectRecordLists> };

type CoverageMap = Map<EntityName, TableCoverage>;

/** A user has few of these, so loading all at the first read saves later round trips. */
const SMALL_TABLES: readonly EntityName[] = ['calendar', 'area', 'board'];

function getCoverage(coverages: CoverageMap, entity: EntityName): TableCoverage {
  const coverage = coverages.get(entity) ?? new TableCoverage();
  coverages.set(entity, coverage);
  return coverage;
}

function toCondition(entity: EntityName, read: TableRead): SQL | undefined {
  if (read.kind === 'scan') return undefined;
  const columns = getEntityTable(entity).recordColumns as Record<string, PgColumn>;
  if (read.kind === 'field') return sql`${columns[read.field]} = any(${sql.param(read.values)})`;
  return overlapsRange(columns as Record<'start' | 'end', PgColumn>, read.range);
}

/**
 * Accumulates the user and the results of successive queries into one partial RecordSet. Loads that
 * start together, as in `Promise.all`, share one statement. Prefer `runWithRecords`, which derives
 * the queries; load explicitly only where a condition must limit a large table.
 */
export class RecordLoader {
  readonly tx: ReadContext;
  /** Unchecked: a record that was not loaded looks absent. Never pass it to a rule. */
  loadedRecords: RecordSet;
  private readonly coverages: CoverageMap = new Map();
  private pendingBatch: QueryBatch | undefined;

  constructor(tx: ReadContext) {
    this.tx = tx;
    this.loadedRecords = applyChanges(EMPTY_RECORD_SET, [toUpsert('user', tx.user)]);
    getCoverage(this.coverages, 'user').addRead({ kind: 'scan' });
  }

  /** Reading a table or a time range that was not loaded throws. */
  get records(): RecordSet {
    return this.createCheckedRecords(throwUnloadedRead);
  }

  /**
   * Runs `callback`, loads in one statement whatever it read that was not loaded, and repeats until
   * a run reads only loaded data. Only that run's result or error counts, so `callback` must be
   * deterministic and free of side effects.
   */
  async runWithRecords<Result>(callback: (records: RecordSet) => Result): Promise<Result> {
    for (;;) {
      const misses: CoverageMap = new Map();
      const records = this.createCheckedRecords((entity, read) =>
        getCoverage(misses, entity).addRead(
          SMALL_TABLES.includes(entity) ? { kind: 'scan' } : read,
        ),
      );
      try {
        const result = callback(records);
        if (misses.size === 0) return result;
      } catch (error) {
        if (misses.size === 0) throw error;
      }
      await Promise.all(
        [...misses].flatMap(([entity, coverage]) =>
          coverage.listReads().map((read) => this.loadRead(entity, read)),
        ),
      );
    }
  }

  /** Without `condition`, loads all of the user's records of `entity`. */
  loadRecords<Entity extends EntityName>(
    entity: Entity,
    condition?: SQL,
  ): Promise<EntityMap[Entity][]> {
    if (!condition) return this.loadRead(entity, { kind: 'scan' });
    getCoverage(this.coverages, entity).isPreselected = true;
    return this.queryRecords(entity, condition);
  }

  /** `condition` must match every record in `range` that the caller's rule depends on. */
  async loadRange(
    entity: 'event' | 'block' | 'booking',
    range: Interval,
    condition?: SQL,
  ): Promise<void> {
    getCoverage(this.coverages, entity).isPreselected = true;
    await this.loadRead(entity, { kind: 'range', range }, condition);
  }

  /** Without any id it runs no query. */
  async loadByIds<Entity extends EntityName>(
    entity: Entity,
    ids: readonly (string | null | undefined)[],
  ): Promise<EntityMap[Entity][]> {
    const values = ids.filter((id) => id != null);
    return values.length > 0 ? this.loadRead(entity, { kind: 'field', field: 'id', values }) : [];
  }

  private createCheckedRecords(
    handleMiss: (entity: EntityName, read: TableRead) => void,
  ): RecordSet {
    const tables = ENTITY_NAMES.map((entity) => [
      entity,
      new PartialTable<unknown>(this.loadedRecords[entity], (read) => {
        if (!getCoverage(this.coverages, entity).coversRead(read)) handleMiss(entity, read);
      }),
    ]);
    return Object.fromEntries(tables) as RecordSet;
  }

  private async loadRead<Entity extends EntityName>(
    entity: Entity,
    read: TableRead,
    condition?: SQL,
  ): Promise<EntityMap[Entity][]> {
    const rows = await this.queryRecords(entity, and(toCondition(entity, read), condition));
    getCoverage(this.coverages, entity).addRead(read);
    return rows;
  }

  private async queryRecords<Entity extends EntityName>(
    entity: Entity,
    where: SQL | undefined,
  ): Promise<EntityMap[Entity][]> {
    const { queries, lists } = (this.pendingBatch ??= this.createBatch());
    const queryIndex = queries.push({ entity, where }) - 1;
    const rows = (await lists)[queryIndex] as EntityMap[Entity][];
    const upserts = rows.map((row) => toUpsert(entity, row) as RecordChange);
    this.loadedRecords = applyChanges(this.loadedRecords, upserts);
    return rows;
  }

  private createBatch(): QueryBatch {
    const queries: RecordQuery[] = [];
    const lists = Promise.resolve().then(() => {
      this.pendingBatch = undefined;
      return selectRecordLists(this.tx.db, this.tx.user.id, queries);
    });
    return { queries, lists };
  }
}
