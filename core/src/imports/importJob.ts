import type { ErrorCode } from '../schemas/errors.ts';
import type { Instant, LocalDate, WallTime } from '../time/types.ts';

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
  /** The length of the time range that starts at `time`; null unless its end is printed. */
  durationMin: number | null;
  /** Whether it takes place on its date, as an exam does, instead of being due by then. */
  isEvent: boolean;
  type: ImportItemType;
  /** The document's text that the item was read from. */
  sourceLine: string;
  /** 1-based. */
  page: number;
  /** `date` with its day and month exchanged; null unless it was written as ambiguous numbers. */
  swappedDate: LocalDate | null;
};

export type ImportItem = ExtractedItem & {
  /** The user's task that already stands for this item. */
  existingTaskId: string | null;
  /** The task that an earlier version of the document gave this item, with another date or time. */
  movedTaskId: string | null;
};

export const IMPORT_KINDS = ['pdf', 'photo'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** A job exists once its upload is complete, so only the app knows of an upload in progress. */
export const IMPORT_STATUSES = ['processing', 'review', 'done', 'failed'] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

export type ImportSummary = {
  id: string;
  userId: string;
  /** The SHA-256 digest of the uploaded bytes, in hexadecimal. */
  fileKey: string;
  fileName: string;
  kind: ImportKind;
  status: ImportStatus;
  pageCount: number;
  readPageCount: number;
  /** The cause, when `status` is `failed`. */
  errorCode: ErrorCode | null;
  /** What the confirmation added, when `status` is `done`. */
  result: { boardId: string; taskCount: number; eventCount: number; movedCount?: number } | null;
  createdAt: Instant;
};

export type ImportJob = ImportSummary & {
  items: ImportItem[];
  /** The dated lines that gave no item. As a `sourceIndex`, they count on from `items`. */
  otherItems: ImportItem[];
  isDateOrderAmbiguous: boolean;
  /** The document exceeded a limit of the extractor, so part of it was not read. */
  isTruncated: boolean;
};
