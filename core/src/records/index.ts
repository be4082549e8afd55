export type * from './deviceSync.ts';
export * from './recordSet.ts';
export * from './partialTable.ts';
