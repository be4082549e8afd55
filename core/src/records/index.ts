export * from './checksum.ts';
export * from './deviceSync.ts';
export * from './eventFields.ts';
export * from './isSameValue.ts';
export * from './partialTable.ts';
export * from './recordSet.ts';
