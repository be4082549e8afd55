import {
  type Edit,
  EDITED_AT_HEADER,
  type ErrorCode,
  type OmittedBlock,
  toHttpRequest,
  toInstant,
} from '@daylark/core';
import type { AxiosInstance } from 'axios';

import { type ApiError, getApiError, isTargetMissing } from './apiError';
import { type QueuedEdit, toUpdateEdit } from './editQueue';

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

/** Whether `edit` has nothing left to do once its record is gone. */
function isVoidWithoutTarget({ type, fields }: Edit): boolean {
  if (type === 'updateBlock') return fields.status === 'dismissed' || fields.status === 'proposed';
  return type.startsWith('delete');
}

export function createEditSender(
  api: AxiosInstance,
  signal: AbortSignal,
  onBlocksOmitted: (blocks: OmittedBlock[]) => void,
): SendEdit {
  const internalErrorCounts = new Map<string, number>();

  function isRefusal(key: string, { code }: ApiError): boolean {
    if (code !== 'internal_error') return !TRANSIENT_ERROR_CODES.includes(code);
    const errorCount = (internalErrorCounts.get(key) ?? 0) + 1;
    internalErrorCounts.set(key, errorCount);
    return errorCount >= MAX_INTERNAL_ERROR_COUNT;
  }

  const sendEdit: SendEdit = async (queuedEdit) => {
    const { key, edit, queuedAt } = queuedEdit;
    const { method, path, body } = toHttpRequest(edit);
    const headers = { 'Idempotency-Key': key, [EDITED_AT_HEADER]: toInstant(queuedAt) };
    try {
      const { data } = await api.request<{ omittedBlocks?: OmittedBlock[] } | undefined>({
        method,
        url: path,
        data: body,
        headers,
        signal,
      });
      if (data?.omittedBlocks && !signal.aborted) onBlocksOmitted(data.omittedBlocks);
      return null;
    } catch (error) {
      const apiError = getApiError(error);
      if (isVoidWithoutTarget(edit) && isTargetMissing(apiError)) return null;
      // The server accepted this edit before a format upgrade rewrote its fields.
      if (apiError?.code === 'idempotency_key_reused') return null;
      const updateEdit = apiError?.code === 'already_exists' && toUpdateEdit(edit);
      if (updateEdit) return sendEdit({ ...queuedEdit, key: `${key}:update`, edit: updateEdit });
      if (apiError && isRefusal(key, apiError)) return apiError;
      throw error;
    }
  };
  return sendEdit;
}
