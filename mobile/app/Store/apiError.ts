import { DomainError, type ErrorBody } from '@daylark/core';
import { isAxiosError } from 'axios';

export type ApiError = ErrorBody['error'];

/** The refusal from the API or from a local rule; null for any other error, such as a proxy's. */
export function getApiError(error: unknown): ApiError | null {
  if (error instanceof DomainError) {
    return { code: error.code, message: error.message, field: error.field };
  }
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return null;
  const apiError = error.response?.data?.error;
  return typeof apiError?.code === 'string' ? apiError : null;
}

/** Whether the request's own record is gone. `not_found` can also name a field's record. */
export function isTargetMissing(apiError: ApiError | null): boolean {
  return apiError?.code === 'not_found' && apiError.field === 'id';
}

/** True when no response arrived. The server may still have committed the request. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** The delay in the response's `Retry-After` header, which holds seconds or a date; otherwise 0. */
export function getRetryAfterMs(error: unknown, now: number): number {
  const header: unknown = isAxiosError(error) ? error.response?.headers['retry-after'] : undefined;
  if (typeof header !== 'string') return 0;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return delayMs > 0 ? delayMs : 0;
}
