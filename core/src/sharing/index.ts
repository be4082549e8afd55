export * from './preselection.ts';
export * from './queryChanges.ts';
export * from './slotChecks.ts';
export { OFFICE_MINUTES, overlapsNight } from './slotCost.ts';
export * from './slotDays.ts';
export * from './slotMessage.ts';
export * from './slotQuery.ts';
export * from './types.ts';
