import type { DocumentErrorReason } from '../documentRefusal.ts';
import type { DocumentFile } from '../identifyFiles.ts';
import type { DocumentPage } from '../types.ts';

export type DocumentRequest = {
  action: 'inspect' | 'read';
  files: DocumentFile[];
  maxPixelCount: number;
};

/** A request gets 'opened', then for a read one 'page' for each page. A failure ends the replies. */
export type DocumentReply =
  | { type: 'opened'; pageCount: number }
  | { type: 'page'; page: DocumentPage }
  | { type: 'refused'; reason: DocumentErrorReason; message: string }
  | { type: 'failed'; cause: unknown };
