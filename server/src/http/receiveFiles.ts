import { DomainError, type ErrorCode } from '@daylark/core';
import type { Request, RequestHandler } from 'express';
import multer from 'multer';

import { validateBody } from './parseJsonBody.ts';

const TEXT_FIELD_LIMITS = { fields: 16, fieldSize: 16 * 1024 };

export type UploadOptions = {
  fieldName: string;
  maxFileCount: number;
  /** Limits the combined size of a request's files. */
  maxFileBytes: number;
  /** The refusal past `maxFileCount`. The default is `invalid_input`. */
  fileCountErrorCode?: ErrorCode;
};

/** Multer's own size limit applies to each file, which would let many files fill the memory. */
function createLimitedMemoryStorage(maxBytes: number): multer.StorageEngine {
  const byteCounts = new WeakMap<Request, number>();
  return {
    _handleFile(request, file, callback) {
      const chunks: Buffer[] = [];
      const handleEnd = (): void => {
        const buffer = Buffer.concat(chunks);
        callback(null, { buffer, size: buffer.length });
      };
      const handleData = (chunk: Buffer): void => {
        const byteCount = (byteCounts.get(request) ?? 0) + chunk.length;
        byteCounts.set(request, byteCount);
        chunks.push(chunk);
        if (byteCount <= maxBytes) return;
        file.stream.off('data', handleData).off('end', handleEnd).resume();
        callback(new multer.MulterError('LIMIT_FILE_SIZE', file.fieldname));
      };
      file.stream.on('data', handleData).on('end', handleEnd);
    },
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

/** With memory storage, every failure is the fault of the request's body. */
function translateUploadError(error: unknown, options: UploadOptions): DomainError {
  const { fieldName, maxFileCount, maxFileBytes, fileCountErrorCode = 'invalid_input' } = options;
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
      const code = error.field === fieldName ? fileCountErrorCode : 'invalid_input';
      return new DomainError(code, message, fieldName);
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
    storage: createLimitedMemoryStorage(options.maxFileBytes),
    limits: TEXT_FIELD_LIMITS,
    defParamCharset: 'utf8',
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
