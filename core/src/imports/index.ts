// PLACEHOLDER [importer]
export {};
