import { DomainError, ERROR_STATUSES, type ErrorBody } from '@daylark/core';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';

import { getSqlState } from '../db/database.ts';
import { RateLimitError } from './rateLimiter.ts';

const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** The shape of the errors that Express and its body parser raise. */
type HttpError = Error & { status: number; type?: string; limit?: number };

export function toErrorResult({ code, message, field }: DomainError): {
  status: number;
  body: ErrorBody;
} {
  return { status: ERROR_STATUSES[code], body: { error: { code, message, field } } };
}

function isClientHttpError(error: unknown): error is HttpError {
  // `status` alone would also match an upstream API's refusal, which is not the caller's fault.
  return (
    error instanceof URIError ||
    (error instanceof Error && 'expose' in error && error.expose === true)
  );
}

/** The parser's own messages quote the body, so they are neither returned nor logged. */
function translateHttpError(error: HttpError): DomainError {
  if (error.status === 413) {
    return new DomainError('payload_too_large', `body: exceeds ${error.limit} bytes.`, 'body');
  }
  return error.name === 'URIError'
    ? new DomainError('invalid_input', 'path: has invalid percent-encoding.', 'path')
    : new DomainError('invalid_input', 'body: must be a JSON object in UTF-8.', 'body');
}

/** pg reports a lost or unobtainable connection as a socket error, or by message alone. */
function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message, cause } = error as NodeJS.ErrnoException;
  return (
    SOCKET_ERROR_CODES.includes(code) ||
    CONNECTION_MESSAGE_PATTERN.test(message) ||
    isConnectionError(cause)
  );
}

/** Clients retry a 5xx, so a value or state that PostgreSQL will always reject must be a 4xx. */
function translateUnexpectedError(error: unknown): DomainError {
  const errorClass = isConnectionError(error) ? '08' : getSqlState(error)?.slice(0, 2);
  switch (errorClass) {
    case '22': // data exception
      return new DomainError('invalid_input', 'A value is malformed or out of range.');
    case '23': // integrity constraint violation
      return new DomainError('invalid_state', 'The request conflicts with existing records.');
    case '08': // connection exception
    case '25': // invalid transaction state, as after idle_in_transaction_session_timeout
    case '53': // insufficient resources
    case '55': // object not in prerequisite state, as after lock_timeout
    case '57': // operator intervention
      return new DomainError('service_unavailable', 'The database is unavailable.');
    default:
      return new DomainError('internal_error', 'The server failed to handle the request.');
  }
}

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new DomainError('not_found', `No route matches ${request.method} ${request.path}.`);
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  const toDomainError = (error: unknown): DomainError => {
    if (error instanceof DomainError) {
      if (error.cause) logger.error({ err: error.cause }, error.message);
      return error;
    }
    if (isClientHttpError(error)) return translateHttpError(error);
    logger.error({ err: error }, 'Request failed');
    return translateUnexpectedError(error);
  };
  return (error: unknown, _request, response, _next) => {
    const { status, body } = toErrorResult(toDomainError(error));
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterSec));
    response.status(status).json(body);
  };
}
