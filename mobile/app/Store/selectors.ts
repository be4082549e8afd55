import {
  EMPTY_RECORD_SET,
  filterRecords,
  getFinalizedRecords,
  type RecordSet,
} from '@daylark/core';
import { createSelector } from '@reduxjs/toolkit';

import type { ApiError } from './apiError';
import { type EditQueue, listPendingEdits, omitWithDependents, type QueuedEdit } from './editQueue';
import type { RootState } from './store';

export type SyncState = 'synced' | 'pending' | 'failed';

export type FailedEdit = QueuedEdit & {
  error: ApiError;
  /** How many later edits wait for this one and would be discarded with it. */
  dependentCount: number;
};

/** Which part of the app the user may see. */
export type AppPhase = 'starting' | 'signedOut' | 'downloading' | 'onboarding' | 'ready';

const NO_FAILED_EDITS: readonly FailedEdit[] = [];

const selectReplicaRecords = (state: RootState): RecordSet => state.replica.records;
const selectBlockTable = (state: RootState): RecordSet['block'] => state.replica.records.block;
const selectTaskTable = (state: RootState): RecordSet['task'] => state.replica.records.task;

const selectApprovedEndTimes = createSelector(selectBlockTable, (table) =>
  filterRecords(table, ({ status }) => status === 'approved').map(({ end }) => Date.parse(end)),
);

/** Settling at the latest past end equals settling at `now`, and is the same on the next tick. */
const selectFinalizationTime = createSelector(
  [selectApprovedEndTimes, (_state: RootState, now: number): number => now],
  (endTimes, now) =>
    endTimes.reduce((latest, end) => (end <= now ? Math.max(latest, end) : latest), 0),
);

const selectFinalizedTables = createSelector(
  [selectBlockTable, selectTaskTable, selectFinalizationTime],
  (block, task, time) => getFinalizedRecords({ ...EMPTY_RECORD_SET, block, task }, time),
);

/** The replica's records at `now`, with the ended blocks finalized ahead of the server. */
export const selectRecords = createSelector(
  [selectReplicaRecords, selectFinalizedTables],
  (records, tables): RecordSet =>
    tables.block === records.block && tables.task === records.task
      ? records
      : { ...records, block: tables.block, task: tables.task },
);

export function selectEditQueue(state: RootState): EditQueue {
  return state.replica.editQueue;
}

export function selectPendingEditCount(state: RootState): number {
  return listPendingEdits(selectEditQueue(state)).length;
}

export const selectFailedEdits = createSelector(selectEditQueue, (queue) => {
  const failedEdits = queue.flatMap(({ error, ...queuedEdit }): FailedEdit[] => {
    if (!error) return [];
    const dependentCount = queue.length - omitWithDependents(queue, [queuedEdit.key]).length - 1;
    return [{ ...queuedEdit, error, dependentCount }];
  });
  return failedEdits.length > 0 ? failedEdits : NO_FAILED_EDITS;
});

export function selectSyncState(state: RootState, recordId: string): SyncState {
  if (selectFailedEdits(state).some(({ edit }) => edit.id === recordId)) return 'failed';
  return state.replica.pendingIds.has(recordId) ? 'pending' : 'synced';
}

export function selectIsOnline({ sync }: RootState): boolean {
  return sync.isConnected && sync.failure !== 'network';
}

export function selectIsSyncInterrupted({ sync }: RootState): boolean {
  return !sync.isConnected || sync.failure !== null;
}

export function selectIsAppOutdated({ sync }: RootState): boolean {
  return sync.failure === 'outdated';
}

export function selectIsPro({ auth, replica }: RootState): boolean {
  return replica.records.user.get(auth.session?.userId ?? '')?.tier === 'pro';
}

export function selectAppPhase({ auth, replica }: RootState): AppPhase {
  if (auth.status === 'loading') return 'starting';
  if (!auth.session) return 'signedOut';
  const user = replica.records.user.get(auth.session.userId);
  if (!user) return 'downloading';
  return user.onboarded ? 'ready' : 'onboarding';
}
