import type { Edit } from '@daylark/core';
import { usePreference } from '@Hooks/usePreference';

export type LastSend = { offerId: string; undoEdits: Edit[] };

/** The latest send from this device, with the edits that revert it. */
export function useLastSend(): [LastSend | null, (lastSend: LastSend | null) => void] {
  return usePreference<LastSend | null>('lastSend', null);
}
