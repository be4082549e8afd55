import {
  applyChanges,
  type Edit,
  type EditType,
  EMPTY_RECORD_SET,
  type EntityMap,
  type EntityName,
  type RecordChange,
  type RecordSet,
  toUpsert,
} from '@daylark/core';
import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { getEntityTable } from '../../db/entityTables.ts';
import { type RecordQuery, selectRecordLists } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';

/** For each edit, loads every record that its rule reads. Loading more is safe; less is not. */
export type EditLoaders = {
  [Type in EditType]: (loader: RecordLoader, edit: Edit<Type>) => Promise<unknown> | void;
};

type OptionalIds = readonly (string | null | undefined)[];

/** A read that needs no lock passes the pool as `db`. */
export type ReadContext = Pick<UserTransaction, 'db' | 'user' | 'now'>;

type QueryBatch = { queries: RecordQuery[]; lists: ReturnType<typeof selectRecordLists> };

/**
 * Accumulates the user and the results of successive queries into one partial RecordSet. Loads that
 * start together, as in `Promise.all`, share one statement.
 */
export class RecordLoader {
  readonly tx: ReadContext;
  records: RecordSet;
  private pendingBatch: QueryBatch | undefined;

  constructor(tx: ReadContext) {
    this.tx = tx;
    this.records = applyChanges(EMPTY_RECORD_SET, [toUpsert('user', tx.user)]);
  }

  private createBatch(): QueryBatch {
    const queries: RecordQuery[] = [];
    const lists = Promise.resolve().then(() => {
      this.pendingBatch = undefined;
      return selectRecordLists(this.tx.db, this.tx.user.id, queries);
    });
    return { queries, lists };
  }

  /** Without `condition`, loads all of the user's records of `entity`. */
  async loadRecords<Entity extends EntityName>(
    entity: Entity,
    condition?: SQL,
  ): Promise<EntityMap[Entity][]> {
    const { queries, lists } = (this.pendingBatch ??= this.createBatch());
    const queryIndex = queries.push({ entity, where: condition }) - 1;
    const rows = (await lists)[queryIndex] as EntityMap[Entity][];
    const upserts = rows.map((row) => toUpsert(entity, row) as RecordChange);
    this.records = applyChanges(this.records, upserts);
    return rows;
  }

  /** Loads the records whose `column` holds one of `ids`. Without any id it runs no query. */
  async loadByColumn<Entity extends EntityName>(
    entity: Entity,
    column: PgColumn,
    ids: OptionalIds,
  ): Promise<EntityMap[Entity][]> {
    const presentIds = ids.filter((id) => id != null);
    if (presentIds.length === 0) return [];
    return this.loadRecords(entity, sql`${column} = any(${sql.param(presentIds)})`);
  }

  loadByIds<Entity extends EntityName>(
    entity: Entity,
    ids: OptionalIds,
  ): Promise<EntityMap[Entity][]> {
    return this.loadByColumn(entity, getEntityTable(entity).table.id, ids);
  }
}
