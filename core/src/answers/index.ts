export * from './answerOptions.ts';
export * from './nearestSlots.ts';
