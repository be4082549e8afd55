import {
  DomainError,
  type EntityMap,
  type EntityName,
  type RecordChange,
  type User,
} from '@daylark/core';
import { sql } from 'drizzle-orm';

import { createFairQueue, type FairQueue } from '../fairQueue.ts';
import { checkpoints } from '../features/changes/tables.ts';
import { users } from '../features/users/tables.ts';
import { enqueueJob, type JobOptions } from '../jobs/enqueueJob.ts';
import {
  type AccountSize,
  enforceQuota,
  estimateGrowth,
  isWithinQuota,
  measureAccount,
} from './accountQuota.ts';
import type { Queryable } from './database.ts';
import { lockUser, selectRecordsById } from './records.ts';
import { writeChanges } from './writeChanges.ts';

export type UserTransaction = {
  db: Queryable;
  /** Reflects the changes saved so far. */
  user: User;
  /** Epoch milliseconds, read once the lock is held. */
  now: number;
  /** When the user made the request's edit, if the request says so; never after `now`. */
  editedAt?: number;
  /** Writes records and tombstones, then calls the change listeners. A record's last change wins. */
  saveChanges: (changes: readonly RecordChange[], options?: { origin?: string }) => Promise<void>;
  enqueueJob: (name: string, payload: object, options?: JobOptions) => Promise<void>;
};

/** `previous` is null for a creation and `record` is null for a deletion. */
export type RecordTransition<Entity extends EntityName = EntityName> = {
  id: string;
  previous: EntityMap[Entity] | null;
  record: EntityMap[Entity] | null;
};

/** Runs inside the transaction, after each `saveChanges` call that includes `entity`. */
export type ChangeListener<Entity extends EntityName = EntityName> = {
  entity: Entity;
  /** `origin` is the one given to `saveChanges`, by which a feature recognizes its own writes. */
  handleChanges(
    tx: UserTransaction,
    transitions: RecordTransition<Entity>[],
    origin: string | undefined,
  ): Promise<void>;
};

/** `database` may be an open transaction, in which case the user transaction is a savepoint. */
export type TransactionDependencies = {
  clock: { now: () => number };
  features: readonly { changeListeners?: ChangeListener[] }[];
  database: Queryable;
  /** Without it, no quota applies. */
  config?: { accountQuota: AccountSize };
};

const QUEUE_TIMEOUT_MS = 10_000;

const queuesByDatabase = new WeakMap<Queryable, FairQueue>();

/** Queues the user's transactions in memory, so that at most one of them holds a connection. */
async function runQueuedTransaction<Result>(
  database: Queryable,
  userId: string,
  callback: (db: Queryable) => Promise<Result>,
): Promise<Result> {
  const queue = queuesByDatabase.get(database) ?? createFairQueue({ maxRunningCountPerKey: 1 });
  queuesByDatabase.set(database, queue);
  const controller = new AbortController();
  const timer = setTimeout(() => {
    const message = `The account has been locked for ${QUEUE_TIMEOUT_MS} ms.`;
    controller.abort(new DomainError('service_unavailable', message));
  }, QUEUE_TIMEOUT_MS);
  try {
    return await queue.enqueueTask(userId, () => database.transaction(callback), controller.signal);
  } finally {
    clearTimeout(timer);
  }
}

type Counters = { version: number; estimatedSize: AccountSize | null };

/** Adds `growth` to the size estimate. A transaction's first save also starts a change version. */
async function updateCounters(
  db: Queryable,
  userId: string,
  growth: AccountSize,
  isFirstSave: boolean,
): Promise<Counters> {
  const saveCheckpoint = sql`with superseded as (
    insert into ${checkpoints} (user_id, id, version)
    select id, checkpoint_id, change_version from ${users} where id = ${userId}
  )`;
  const startVersion = sql`change_version = change_version + 1, checkpoint_id = default,`;
  const { rows } = await db.execute<Counters>(sql`
    ${saveCheckpoint.if(isFirstSave)}
    update ${users} set ${startVersion.if(isFirstSave)}
      estimated_record_count = estimated_record_count + ${growth.recordCount},
      estimated_byte_count = estimated_byte_count + ${growth.byteCount}
    where id = ${userId}
    returning change_version::float8 as version, case when estimated_byte_count is not null then
      json_build_object('recordCount', estimated_record_count, 'byteCount', estimated_byte_count)
    end as "estimatedSize"`);
  if (!rows[0]) throw new DomainError('not_found', `User ${userId} does not exist.`);
  return rows[0];
}

async function loadTransitions(
  { db, user }: UserTransaction,
  entity: EntityName,
  changes: RecordChange[],
): Promise<RecordTransition[]> {
  const entityChanges = changes.filter((change) => change.entity === entity);
  const ids = entityChanges.map(({ id }) => id);
  const previousRecords = await selectRecordsById(db, entity, user.id, ids);
  return entityChanges
    .map(({ id, record }) => ({ id, record, previous: previousRecords.get(id) ?? null }))
    .filter(({ previous, record }) => previous ?? record);
}

/**
 * Runs `callback` while holding the lock on the user's row, which serializes the user's writes
 * and orders the change feed. `callback` must query only `tx.db` and make no network call.
 */
export function runUserTransaction<Result>(
  { database, clock, features, config }: TransactionDependencies,
  userId: string,
  callback: (tx: UserTransaction) => Promise<Result>,
): Promise<Result> {
  const listeners = features.flatMap((feature) => feature.changeListeners ?? []);
  return runQueuedTransaction(database, userId, async (db) => {
    const quota = config?.accountQuota;
    let hasChanges = false;
    let initialSize: AccountSize | undefined;
    const tx: UserTransaction = {
      db,
      user: await lockUser(db, userId),
      now: clock.now(),
      enqueueJob: (name, payload, options) =>
        enqueueJob(db, name, payload, { owner: userId, ...options }),
      async saveChanges(allChanges, { origin } = {}) {
        if (allChanges.length === 0) return;
        const changesByKey = new Map(
          allChanges.map((change) => [change.entity + change.id, change]),
        );
        const changes = [...changesByKey.values()];
        const transitionsByEntity: Partial<Record<EntityName, RecordTransition[]>> = {};
        for (const { entity } of listeners) {
          transitionsByEntity[entity] ??= await loadTransitions(tx, entity, changes);
        }

        const growth = estimateGrowth(changes);
        const { version, estimatedSize } = await updateCounters(db, userId, growth, !hasChanges);
        hasChanges = true;
        if (quota && !isWithinQuota(estimatedSize, quota)) {
          initialSize ??= await measureAccount(db, userId);
        }
        await writeChanges({ db, userId, version }, changes);
        tx.user = changes.find((change) => change.entity === 'user')?.record ?? tx.user;

        for (const listener of listeners) {
          const transitions = transitionsByEntity[listener.entity];
          if (transitions?.length) await listener.handleChanges(tx, transitions, origin);
        }
      },
    };
    const result = await callback(tx);
    if (quota && initialSize) await enforceQuota(db, userId, { initialSize, quota });
    return result;
  });
}
