// PLACEHOLDER [reader]
import type { DocumentReader } from './types.ts';

export type * from './types.ts';

export function createDocumentReader(): DocumentReader {
  const rejectRequest = (): Promise<never> => Promise.reject(new Error('Not implemented.'));
  return { inspectFiles: rejectRequest, readPages: rejectRequest };
}
