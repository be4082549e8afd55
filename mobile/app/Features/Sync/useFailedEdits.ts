import { useAppSelector } from '@Hooks/useAppSelector';
import { useClient } from '@Hooks/useClient';
import type { Client } from '@Store/client';
import { type FailedEdit, selectFailedEdits } from '@Store/selectors';

export type FailedEdits = Pick<Client, 'retryEdit' | 'discardEdit'> & {
  /** The edits that the server refused, oldest first. */
  failedEdits: readonly FailedEdit[];
};

export function useFailedEdits(): FailedEdits {
  const { retryEdit, discardEdit } = useClient();
  return { failedEdits: useAppSelector(selectFailedEdits), retryEdit, discardEdit };
}
