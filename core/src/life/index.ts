export * from './boardColumns.ts';
export * from './boardCounts.ts';
export * from './goalHistory.ts';
export * from './goalSummaries.ts';
export * from './itemMoves.ts';
export * from './ordering.ts';
export * from './search.ts';
