export * from './answerOptions.ts';
export * from './nearestSlots.ts';
export * from './offerReplies.ts';
