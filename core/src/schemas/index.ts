export * from './entities/calendar.ts';
export * from './entities/life.ts';
export * from './entities/plan.ts';
export * from './entities/user.ts';
export * from './errors.ts';
export * from './parseInput.ts';
