export * from './dates.ts';
export * from './format.ts';
export * from './hours.ts';
export * from './intervals.ts';
export * from './types.ts';
export * from './units.ts';
export * from './wallTimes.ts';
export * from './zones.ts';
