import type { LocalDate } from '../time/types.ts';
import type { ImportItemFields } from './confirmation.ts';
import { getDefaultEventMin } from './importedRecords.ts';
import type { ImportItem } from './importJob.ts';

/** In the order that the review shows them. */
export const REVIEW_GROUPS = ['upcoming', 'undated', 'past', 'existing'] as const;
export type ReviewGroup = (typeof REVIEW_GROUPS)[number];

export type ReviewOverride = Partial<ImportItemFields & { isSelected: boolean }>;

/** Only what the user changed, so every default keeps following the job and the date. */
export type ReviewEdits = {
  isDateOrderSwapped: boolean;
  addedItems: ImportItemFields[];
  /** By `ReviewItem.index`. */
  overrides: Record<number, ReviewOverride>;
};

export type ReviewItem = ImportItemFields & {
  /** Counts the job's items and then the added ones. */
  index: number;
  /** Null for an item that the user added. */
  source: ImportItem | null;
  group: ReviewGroup;
  isSelected: boolean;
};

export const EMPTY_REVIEW_EDITS: ReviewEdits = {
  isDateOrderSwapped: false,
  addedItems: [],
  overrides: {},
};

export function overrideReviewItems(
  edits: ReviewEdits,
  indexes: readonly number[],
  override: ReviewOverride,
): ReviewEdits {
  const overrides = { ...edits.overrides };
  for (const index of indexes) overrides[index] = { ...overrides[index], ...override };
  return { ...edits, overrides };
}

function getGroup(
  date: LocalDate | null,
  source: ImportItem | null,
  today: LocalDate,
): ReviewGroup {
  if (source?.existingTaskId) return 'existing';
  if (!date) return 'undated';
  return date < today ? 'past' : 'upcoming';
}

function compareByDate(first: ReviewItem, second: ReviewItem): number {
  if (first.date === second.date) return first.index - second.index;
  return !second.date || (first.date && first.date < second.date) ? -1 : 1;
}

/**
 * The items with the user's edits applied, by date and with undated ones last. Existing items start
 * unselected. So do past ones, unless the document has nothing else to import.
 */
export function listReviewItems(
  sourceItems: readonly ImportItem[],
  { isDateOrderSwapped, addedItems, overrides }: ReviewEdits,
  today: LocalDate,
): ReviewItem[] {
  const documentItems = sourceItems.map((item) =>
    isDateOrderSwapped && item.swappedDate ? { ...item, date: item.swappedDate } : item,
  );
  const isEveryItemPast = documentItems.every(({ date }) => date !== null && date < today);

  return [...documentItems, ...addedItems]
    .map((item, index): ReviewItem => {
      const source = sourceItems[index] ?? null;
      const fields = { ...item, ...overrides[index] };
      const { title, date, time, type, isSelected } = fields;
      const { eventMin = getDefaultEventMin(fields, source) } = fields;
      const group = getGroup(date, source, today);
      const isSelectedByDefault =
        group === 'past' ? isEveryItemPast || !source : group !== 'existing';
      return {
        title,
        date,
        time,
        type,
        eventMin: date && time ? eventMin : null,
        index,
        source,
        group,
        isSelected: isSelected ?? isSelectedByDefault,
      };
    })
    .sort(compareByDate);
}
