import { DomainError, type ErrorCode } from '@daylark/core';

const ERROR_CODES = {
  empty: 'file_empty',
  unsupported: 'file_unsupported',
  encrypted: 'file_encrypted',
  corrupt: 'file_corrupt',
  tooManyBytes: 'payload_too_large',
  tooManyPages: 'too_many_pages',
  tooManyPixels: 'image_too_large',
  timeLimit: 'file_corrupt',
  memoryLimit: 'file_corrupt',
} as const satisfies Record<string, ErrorCode>;

export type DocumentErrorReason = keyof typeof ERROR_CODES;

/** A failure that the file itself causes, so reading it again gives the same result. */
export class DocumentError extends DomainError {
  readonly reason: DocumentErrorReason;

  constructor(reason: DocumentErrorReason, message: string) {
    super(ERROR_CODES[reason], message, 'file');
    this.reason = reason;
  }
}
