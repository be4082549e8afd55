import type { LocalDate } from '../time/types.ts';
import type { ImportConfirmation, ImportItemFields } from './confirmation.ts';
import { getDefaultEventMin } from './importedRecords.ts';
import type { ImportItem, ImportJob } from './importJob.ts';

/** In the order that the review shows them. */
export const REVIEW_GROUPS = ['moved', 'upcoming', 'undated', 'past', 'existing', 'other'] as const;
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
  /** Counts the job's `items` and then the added ones. `otherItems` count down from -1. */
  index: number;
  /** Both are null for an item that the user added. */
  sourceIndex: number | null;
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
  if (source?.movedTaskId) return 'moved';
  if (!date) return 'undated';
  return date < today ? 'past' : 'upcoming';
}

function compareByDate(first: ReviewItem, second: ReviewItem): number {
  if (first.date === second.date) return 0;
  return !second.date || (first.date && first.date < second.date) ? -1 : 1;
}

/**
 * The items with the user's edits applied, by date and with undated ones last. Existing and other
 * items start unselected. So do past ones, unless the document has nothing else to import.
 */
export function listReviewItems(
  { items, otherItems }: Pick<ImportJob, 'items' | 'otherItems'>,
  { isDateOrderSwapped, addedItems, overrides }: ReviewEdits,
  today: LocalDate,
): ReviewItem[] {
  const sourceItems = [...items, ...otherItems];
  const documentItems = sourceItems.map((item) =>
    isDateOrderSwapped && item.swappedDate ? { ...item, date: item.swappedDate } : item,
  );
  const isEveryItemPast = documentItems
    .slice(0, items.length)
    .every(({ date }) => date !== null && date < today);

  return [...documentItems, ...addedItems]
    .map((item, position): ReviewItem => {
      const source = sourceItems[position] ?? null;
      const isOther = source !== null && position >= items.length;
      const index = isOther
        ? items.length - position - 1
        : position - (source ? 0 : otherItems.length);
      const fields = { ...item, ...overrides[index] };
      const { title, date, time, type, isSelected } = fields;
      const { eventMin = getDefaultEventMin(fields, source) } = fields;
      const group = isOther ? 'other' : getGroup(date, source, today);
      const isSelectedByDefault =
        group === 'past' ? isEveryItemPast || !source : group !== 'existing' && !isOther;
      return {
        title,
        date,
        time,
        type,
        eventMin: date && time ? eventMin : null,
        index,
        sourceIndex: source && position,
        source,
        group,
        isSelected: isSelected ?? isSelectedByDefault,
      };
    })
    .sort(compareByDate);
}

export function toConfirmedItem(item: ReviewItem): ImportConfirmation['items'][number] {
  const { title, date, time, type, eventMin, sourceIndex, source, group } = item;
  const allowsDuplicate = Boolean(source?.existingTaskId);
  return {
    title,
    date,
    time,
    type,
    eventMin,
    sourceIndex,
    allowsDuplicate,
    movesTask: group === 'moved',
  };
}
