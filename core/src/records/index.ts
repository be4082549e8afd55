export * from './recordSet.ts';
