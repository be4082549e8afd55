// PLACEHOLDER [importer]
import type { DocumentSource } from '@Types/services';

export function createBrowserDocumentSource(): DocumentSource {
  return {};
}
