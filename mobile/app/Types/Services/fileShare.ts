// PLACEHOLDER [pro]
export type FileShare = object;
