// PLACEHOLDER [importer]
import type { DocumentSource } from '@Types/services';

export function createDocumentSource(): DocumentSource {
  return {};
}
