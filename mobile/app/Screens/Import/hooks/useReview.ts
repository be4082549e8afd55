import {
  EMPTY_REVIEW_EDITS,
  type ImportItemFields,
  type ImportJob,
  listReviewItems,
  overrideReviewItems,
  type ReviewItem,
  type ReviewOverride,
} from '@daylark/core';
import { useStoredImports } from '@Features/Imports/hooks/useStoredImports';
import { useToday } from '@Hooks/useToday';
import { useCallback, useMemo } from 'react';

export type Review = {
  items: ReviewItem[];
  isDateOrderSwapped: boolean;
  setDateOrderSwapped: (isDateOrderSwapped: boolean) => void;
  overrideItems: (indexes: number[], override: ReviewOverride) => void;
  addItem: (fields: ImportItemFields) => void;
};

/** Every change is stored at once, so the review survives leaving the screen or the app. */
export function useReview({ id, items, otherItems }: ImportJob): Review {
  const today = useToday();
  const { editsById, updateEdits } = useStoredImports();
  const edits = editsById[id] ?? EMPTY_REVIEW_EDITS;

  return {
    items: useMemo(
      () => listReviewItems({ items, otherItems }, edits, today),
      [items, otherItems, edits, today],
    ),
    isDateOrderSwapped: edits.isDateOrderSwapped,
    setDateOrderSwapped: (isDateOrderSwapped) =>
      updateEdits(id, (current) => ({ ...current, isDateOrderSwapped })),
    overrideItems: useCallback(
      (indexes, override) =>
        updateEdits(id, (current) => overrideReviewItems(current, indexes, override)),
      [id, updateEdits],
    ),
    addItem: (fields) =>
      updateEdits(id, (current) => ({ ...current, addedItems: [...current.addedItems, fields] })),
  };
}
