// PLACEHOLDER [reader]
export type DocumentReader = object;

export function createDocumentReader(): DocumentReader {
  return {};
}
