export * from './awayQuestions.ts';
export * from './blockSubject.ts';
export * from './busyIntervals.ts';
export * from './freeTime.ts';
export * from './hiddenBusyTime.ts';
export { getEventInterval } from './occurrences.ts';
export * from './openSlots.ts';
export * from './scheduleItems.ts';
export * from './staleAccounts.ts';
