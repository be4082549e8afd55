export * from './reminders.ts';
export * from './watchActions.ts';
export * from './widgetSnapshot.ts';
export * from './widgetTimeline.ts';
