import type { LocalDate, WallTime } from '../time/types.ts';

export const IMPORT_ITEM_TYPES = [
  'assignment',
  'exam',
  'quiz',
  'project',
  'reading',
  'other',
] as const;

export type ImportItemType = (typeof IMPORT_ITEM_TYPES)[number];

/** A deadline, an exam or an undated to-do that was found in a document. */
export type ExtractedItem = {
  title: string;
  date: LocalDate | null;
  time: WallTime | null;
  type: ImportItemType;
  /** The document's text that the item was read from. */
  sourceLine: string;
  /** 1-based. */
  page: number;
  /** `date` with its day and month exchanged; null unless it was written as ambiguous numbers. */
  swappedDate: LocalDate | null;
};
