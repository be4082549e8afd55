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
