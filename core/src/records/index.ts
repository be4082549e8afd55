export type * from './deviceSync.ts';
export * from './partialTable.ts';
export * from './recordSet.ts';
