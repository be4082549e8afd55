// PLACEHOLDER [importer]
export type DocumentSource = object;
