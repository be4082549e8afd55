import type { DateReference } from '../dates/createDateResolver.ts';

/**
 * What a column header or a list's heading says about the text under it: `due` lists deadlines,
 * `work` lists work without saying when it is due, and `other` lists readings or release dates.
 */
export type PassageRole = 'due' | 'work' | 'other' | 'text';

/** A paragraph of text or of a table cell, with the context that its position gives it. */
export type Passage = {
  /** Without the date that starts its schedule entry. */
  text: string;
  /** The date of its row, its heading, its parent bullet or its own start. */
  contextDate: DateReference | null;
  /** The cells of its table row that can hold the row's clock time. */
  rowTimeText?: string;
  /** Whether its row's date is a due date, so that the row's time is the deadline's. */
  hasDueDate?: boolean;
  /** Whether it is listed under a heading such as "Important dates". */
  isKeyDate?: boolean;
  /** Whether its text and date are only adjacent, so that it gives another date and no item. */
  isUncertain?: boolean;
  role: PassageRole;
  /** The nearest text above that can name the subject of a bare "Due May 3". */
  heading: string;
  /** Text that precedes `text` in an item's source line. */
  sourcePrefix: string;
  page: number;
};
