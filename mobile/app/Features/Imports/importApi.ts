import {
  DomainError,
  type ImportConfirmation,
  type ImportJob,
  type ImportSummary,
  INPUT_LIMITS,
} from '@daylark/core';
import { getApiError } from '@Store/apiError';
import type { DocumentFile, DocumentSource } from '@Types/services';
import type { AxiosInstance } from 'axios';

const IMPORTS_PATH = '/v1/imports';

/** Enough for the largest upload at about 0.5 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 300_000;

/** `id` becomes the job's id, so a repeated upload creates one job. */
export type ImportDocument = Pick<ImportSummary, 'id' | 'fileName' | 'kind'> & {
  files: DocumentFile[];
};

function getImportPath(id: string): string {
  return `${IMPORTS_PATH}/${encodeURIComponent(id)}`;
}

export async function uploadDocument(
  api: AxiosInstance,
  { getContent }: DocumentSource,
  { id, fileName, files }: ImportDocument,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (sentFraction: number) => void },
): Promise<void> {
  if (files.reduce((sum, { byteCount }) => sum + byteCount, 0) > INPUT_LIMITS.importBytes) {
    throw new DomainError('payload_too_large', `files: exceed ${INPUT_LIMITS.importBytes} bytes.`);
  }
  const form = new FormData();
  form.append('id', id);
  form.append('fileName', fileName);
  for (const file of files) form.append('file', (await getContent(file)) as Blob);
  await api.postForm(IMPORTS_PATH, form, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
}

export async function fetchOpenImports(
  api: AxiosInstance,
  signal: AbortSignal,
): Promise<ImportSummary[]> {
  return (await api.get<{ imports: ImportSummary[] }>(IMPORTS_PATH, { signal })).data.imports;
}

export async function fetchImport(
  api: AxiosInstance,
  id: string,
  signal: AbortSignal,
): Promise<ImportJob> {
  return (await api.get<ImportJob>(getImportPath(id), { signal })).data;
}

export async function retryImport(api: AxiosInstance, id: string): Promise<ImportJob> {
  return (await api.post<ImportJob>(`${getImportPath(id)}/retry`, {})).data;
}

export async function confirmImport(
  api: AxiosInstance,
  id: string,
  confirmation: ImportConfirmation,
): Promise<ImportJob> {
  return (await api.post<ImportJob>(`${getImportPath(id)}/confirm`, confirmation)).data;
}

/** Also resolves when the import does not exist. */
export async function deleteImport(api: AxiosInstance, id: string): Promise<void> {
  await api.delete(getImportPath(id)).catch((error: unknown) => {
    if (getApiError(error)?.code !== 'not_found') throw error;
  });
}
