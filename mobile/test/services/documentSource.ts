import type { DocumentFile } from '@Types/services';

export function createTestDocumentSource() {
  return {
    pickFiles: jest.fn(async (): Promise<DocumentFile[] | null> => []),
    getContent: jest.fn(async () => new Blob([])),
  };
}
