import { type ErrorCode, toHttpRequest } from '@daylark/core';
import type { AxiosInstance } from 'axios';

import { type ApiError, getApiError, isTargetMissing } from './apiError';
import type { QueuedEdit } from './editQueue';

/** These say nothing about the edit itself. */
const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = [
  'unauthorized',
  'app_outdated',
  'rate_limited',
  'service_unavailable',
];

/** After this many 500 responses an edit counts as refused, so that it cannot block the queue. */
const MAX_INTERNAL_ERROR_COUNT = 6;

/** Resolves to null when accepted and to the error when refused. Rejects when a retry may help. */
export type SendEdit = (queuedEdit: QueuedEdit) => Promise<ApiError | null>;

export function createEditSender(api: AxiosInstance, signal: AbortSignal): SendEdit {
  const internalErrorCounts = new Map<string, number>();

  function isRefusal(key: string, { code }: ApiError): boolean {
    if (code !== 'internal_error') return !TRANSIENT_ERROR_CODES.includes(code);
    const errorCount = (internalErrorCounts.get(key) ?? 0) + 1;
    internalErrorCounts.set(key, errorCount);
    return errorCount >= MAX_INTERNAL_ERROR_COUNT;
  }

  return async ({ key, edit }) => {
    const { method, path, body } = toHttpRequest(edit);
    const headers = { 'Idempotency-Key': key };
    try {
      await api.request({ method, url: path, data: body, headers, signal });
      return null;
    } catch (error) {
      const apiError = getApiError(error);
      // Another device deleted the record first, which is the result that the edit asks for.
      if (method === 'DELETE' && isTargetMissing(apiError)) return null;
      // The server accepted this edit before a format upgrade rewrote its fields.
      if (apiError?.code === 'idempotency_key_reused') return null;
      if (apiError && isRefusal(key, apiError)) return apiError;
      throw error;
    }
  };
}
