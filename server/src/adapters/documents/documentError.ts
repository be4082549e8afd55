import { DomainError, type ErrorCode } from '@daylark/core';

import type { DocumentErrorReason } from './documentRefusal.ts';

const ERROR_CODES = {
  empty: 'file_empty',
  unsupported: 'file_unsupported',
  encrypted: 'file_encrypted',
  corrupt: 'file_corrupt',
  tooManyBytes: 'payload_too_large',
  tooManyPages: 'too_many_pages',
  tooManyPixels: 'image_too_large',
  timeLimit: 'file_too_complex',
  memoryLimit: 'file_too_complex',
} as const satisfies Record<DocumentErrorReason, ErrorCode>;

/** A failure that the file causes. `reason` is more specific than `code`. */
export class DocumentError extends DomainError {
  readonly reason: DocumentErrorReason;

  constructor(reason: DocumentErrorReason, message: string) {
    super(ERROR_CODES[reason], message, 'file');
    this.reason = reason;
  }
}
