import {
  addEditBase,
  applyChanges,
  type Edit,
  EMPTY_RECORD_SET,
  type OmittedBlock,
} from '@daylark/core';
import type { AxiosInstance } from 'axios';

import type { Clock } from '../Types/Services/clock';
import { type ApiError, getApiError, getRetryAfterMs, isNetworkError } from './apiError';
import { createChangeFeed } from './changeFeed';
import { type EditQueue, listPendingEdits, omitWithDependents, type QueuedEdit } from './editQueue';
import { createEditSender } from './editSender';
import type { RecordCache } from './recordCache';
import { advanceReplica, appendEdit, createReplica, type Replica } from './replica';
import {
  type AppStore,
  replicaChanged,
  syncFailed,
  type SyncFailure,
  syncSucceeded,
  syncTimeRestored,
} from './store';
import { createSyncScheduler, type CycleFailure } from './syncScheduler';
import type { StoredValue } from './userStorage';

export type SyncEngine = {
  /** Queues all of `edits` or none. Throws if a rule refuses one or the storage is full. */
  submitEdits: (edits: readonly Edit[]) => void;
  retryEdit: (key: string) => void;
  /** Also discards the edits that depend on it. */
  discardEdit: (key: string) => void;
  /** Sends the queue, then pulls changes. It never rejects: the outcome is in `state.sync`. */
  requestSync: () => Promise<void>;
};

export type SyncEngineOptions = {
  api: AxiosInstance;
  store: AppStore;
  cache: RecordCache;
  storedQueue: StoredValue<EditQueue>;
  clock: Pick<Clock, 'now'>;
  createId: () => string;
  isForeground: () => boolean;
  /** Delays an edit's request in the foreground, so that it is not part of the tap. */
  runAfterPaint?: (callback: () => void) => void;
  onBlocksOmitted: (blocks: OmittedBlock[]) => void;
  refreshSession: () => Promise<void>;
  /** Aborted when the session ends. It cancels the requests, so no response is handled later. */
  signal: AbortSignal;
};

function classifyFailure(error: unknown): SyncFailure {
  if (isNetworkError(error)) return 'network';
  return getApiError(error)?.code === 'app_outdated' ? 'outdated' : 'server';
}

/** Loads one user's replica into the store and keeps it in step with the server. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { api, store, cache, storedQueue, clock, createId, isForeground, signal } = options;
  const cached = cache.load();
  const changeFeed = createChangeFeed(api, cached.cursor, signal);
  const sendEdit = createEditSender(api, signal, options.onBlocksOmitted);
  const { requestSync } = createSyncScheduler({ runCycle, isForeground, signal });
  // Not persisted: after a restart these edits are sent again under the same idempotency keys.
  const acceptedKeys = new Set<string>();

  function getReplica(): Replica {
    return store.getState().replica;
  }

  function commitReplica(replica: Replica): void {
    storedQueue.save(replica.editQueue);
    store.dispatch(replicaChanged(replica));
  }

  function setEditError(key: string, error: ApiError | null): void {
    const { serverRecords, editQueue } = getReplica();
    const nextQueue = editQueue.map((entry) => (entry.key === key ? { ...entry, error } : entry));
    commitReplica(createReplica(serverRecords, nextQueue));
  }

  function findUnsentEdit(): QueuedEdit | undefined {
    return listPendingEdits(getReplica().editQueue).find(({ key }) => !acceptedKeys.has(key));
  }

  async function pushEdits(): Promise<void> {
    for (let queuedEdit = findUnsentEdit(); queuedEdit; queuedEdit = findUnsentEdit()) {
      const error = await sendEdit(queuedEdit);
      if (signal.aborted) return;
      if (error) setEditError(queuedEdit.key, error);
      else acceptedKeys.add(queuedEdit.key);
    }
  }

  async function pullChanges(): Promise<void> {
    const batch = await changeFeed.fetchBatch();
    if (signal.aborted || (!batch && acceptedKeys.size === 0)) return;
    if (batch) cache.save(batch);
    const nextQueue = getReplica().editQueue.filter(({ key }) => !acceptedKeys.has(key));
    const replica = batch?.isSnapshot
      ? createReplica(applyChanges(EMPTY_RECORD_SET, batch.changes), nextQueue)
      : advanceReplica(getReplica(), batch?.changes ?? [], nextQueue);
    // The feed has advanced, so the store takes the batch even if saving the queue then throws.
    store.dispatch(replicaChanged(replica));
    storedQueue.save(getReplica().editQueue);
    acceptedKeys.clear();
  }

  function recordSuccess(time: number): void {
    cache.saveSyncTime(time);
    store.dispatch(syncSucceeded(time));
  }

  async function runCycle(): Promise<CycleFailure | null> {
    if (signal.aborted || !store.getState().sync.isConnected) return null;
    try {
      await options.refreshSession();
      await pushEdits();
      await pullChanges();
      if (!signal.aborted) recordSuccess(clock.now());
      return null;
    } catch (error) {
      if (!signal.aborted) store.dispatch(syncFailed(classifyFailure(error)));
      return { retryAfterMs: getRetryAfterMs(error, clock.now()) };
    }
  }

  store.dispatch(replicaChanged(createReplica(cached.records, storedQueue.load(cached.records))));
  store.dispatch(syncTimeRestored(cache.loadSyncTime()));

  return {
    requestSync,
    submitEdits(edits) {
      let replica = getReplica();
      for (const edit of edits) {
        replica = appendEdit(replica, {
          key: createId(),
          edit: addEditBase(replica.records, edit),
          queuedAt: clock.now(),
        });
      }
      commitReplica(replica);
      if (options.runAfterPaint && isForeground()) options.runAfterPaint(() => void requestSync());
      else void requestSync();
    },
    retryEdit(key) {
      setEditError(key, null);
      void requestSync();
    },
    discardEdit(key) {
      const { serverRecords, editQueue } = getReplica();
      commitReplica(createReplica(serverRecords, omitWithDependents(editQueue, [key])));
    },
  };
}
