import { INPUT_LIMITS } from '@daylark/core';

import { DocumentError } from './documentError.ts';

export type DocumentFile = { kind: 'pdf' | 'photo'; content: Uint8Array };

/** PDF viewers accept a header anywhere in a file's first 1,024 bytes. */
const HEADER_BYTES = 1024;
const PDF_SIGNATURE = /%PDF-\d/;
const IMAGE_SIGNATURE = /^(?:\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;

export function assertPageCount(pageCount: number): void {
  if (pageCount === 0) throw new DocumentError('empty', 'file: has no pages.');
  if (pageCount > INPUT_LIMITS.importPages) {
    const message = `file: has ${pageCount} pages; the limit is ${INPUT_LIMITS.importPages}.`;
    throw new DocumentError('tooManyPages', message);
  }
}

function identifyFile(content: Uint8Array): DocumentFile {
  if (content.length === 0) throw new DocumentError('empty', 'file: has 0 bytes.');
  const header = Buffer.from(content.subarray(0, HEADER_BYTES)).toString('latin1');
  if (IMAGE_SIGNATURE.test(header)) return { kind: 'photo', content };
  if (PDF_SIGNATURE.test(header)) return { kind: 'pdf', content };
  throw new DocumentError('unsupported', 'file: must be a PDF, JPEG, PNG or WebP.');
}

/** Tells each file's kind from its first bytes, and applies the limits that need no parsing. */
export function identifyFiles(contents: readonly Uint8Array[]): DocumentFile[] {
  const byteCount = contents.reduce((sum, { length }) => sum + length, 0);
  if (byteCount > INPUT_LIMITS.importBytes) {
    const message = `file: has ${byteCount} bytes; the limit is ${INPUT_LIMITS.importBytes}.`;
    throw new DocumentError('tooManyBytes', message);
  }
  assertPageCount(contents.length);
  return contents.map(identifyFile);
}
