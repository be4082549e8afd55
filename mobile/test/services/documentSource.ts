// PLACEHOLDER [importer]
export function createTestDocumentSource() {
  return {};
}
