export * from './holds.ts';
export * from './offerOptions.ts';
export * from './offerSlots.ts';
