export * from './blockStatus.ts';
export * from './dailyPlan.ts';
export * from './dueDates.ts';
export * from './goalProgress.ts';
export * from './goalSessions.ts';
export { getPlanRange } from './planDay.ts';
export * from './planForDate.ts';
export * from './planReview.ts';
export * from './taskSlots.ts';
