export * from './eventSeries.ts';
export * from './repeat.ts';
export * from './reviseSeries.ts';
export * from './ruleDates.ts';
export * from './seriesConflicts.ts';
export * from './taskRepeats.ts';
