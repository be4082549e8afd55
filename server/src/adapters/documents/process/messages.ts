import type { DocumentErrorReason } from '../documentRefusal.ts';
import type { DocumentFile } from '../identifyFiles.ts';
import type { DocumentPage } from '../types.ts';

export type DocumentRequest = {
  action: 'inspect' | 'read';
  files: DocumentFile[];
  maxPixelCount: number;
  /** Counts across all files. Earlier pages are not read. */
  firstPageIndex: number;
};

/** A request gets 'opened', then for a read one 'page' for each page. A failure ends the replies. */
export type DocumentReply =
  | { type: 'opened'; pageCount: number }
  | { type: 'page'; page: DocumentPage }
  | { type: 'refused'; reason: DocumentErrorReason; message: string }
  | { type: 'failed'; cause: unknown };
