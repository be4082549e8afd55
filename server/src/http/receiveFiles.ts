import { DomainError } from '@daylark/core';
import type { Request, RequestHandler } from 'express';
import multer from 'multer';

import { validateBody } from './parseJsonBody.ts';

const TEXT_FIELD_LIMITS = { fields: 16, fieldSize: 16 * 1024 };

export type UploadOptions = { fieldName: string; maxFileCount: number; maxFileBytes: number };

/** With memory storage, every failure is the fault of the request's body. */
function translateUploadError(error: unknown, options: UploadOptions): DomainError {
  const { fieldName, maxFileCount, maxFileBytes } = options;
  if (!(error instanceof multer.MulterError)) {
    return new DomainError('invalid_input', 'body: is not valid multipart/form-data.', 'body');
  }
  switch (error.code) {
    case 'LIMIT_FILE_SIZE': {
      const message = `${fieldName}: exceeds ${maxFileBytes} bytes.`;
      return new DomainError('payload_too_large', message, fieldName);
    }
    case 'LIMIT_UNEXPECTED_FILE': {
      const message = `${fieldName}: must be the only file field, with a file count of at most ${maxFileCount}.`;
      return new DomainError('invalid_input', message, fieldName);
    }
    default:
      return new DomainError('invalid_input', `body: ${error.message}.`, 'body');
  }
}

/**
 * Reads a multipart body into memory: text fields into `request.body`, and files for
 * `getUploadedFiles`. A request with another content type passes through unchanged.
 */
export function receiveFiles(options: UploadOptions): RequestHandler {
  const parseUpload = multer({
    storage: multer.memoryStorage(),
    limits: { ...TEXT_FIELD_LIMITS, fileSize: options.maxFileBytes },
  }).array(options.fieldName, options.maxFileCount);

  return async (request, response, next) => {
    const error = await new Promise((resolve) => void parseUpload(request, response, resolve));
    if (error) throw translateUploadError(error, options);
    validateBody(request, response, next);
  };
}

export function getUploadedFiles(request: Request): Express.Multer.File[] {
  return Array.isArray(request.files) ? request.files : [];
}
