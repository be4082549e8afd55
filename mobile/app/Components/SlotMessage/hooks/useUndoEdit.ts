import type { Edit } from '@daylark/core';
import { usePreference } from '@Hooks/usePreference';

export type UndoEdit = Edit<'deleteSlotOffer' | 'updateSlotOffer'>;

/** The edit that reverts the latest send. */
export function useUndoEdit(): [UndoEdit | null, (edit: UndoEdit | null) => void] {
  return usePreference<UndoEdit | null>('sendUndoEdit', null);
}
