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

/** True when no response arrived. The server may still have committed the request. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}
