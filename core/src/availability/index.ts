export * from './blockSubject.ts';
export * from './busyIntervals.ts';
export * from './freeTime.ts';
export { getEventInterval } from './occurrences.ts';
export * from './openSlots.ts';
export * from './scheduleItems.ts';
