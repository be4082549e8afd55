export * from './draft.ts';
export * from './weekPlan.ts';
