export * from './availability/index.ts';
export * from './edits/index.ts';
export * from './offers/index.ts';
export * from './planning/index.ts';
export * from './records/index.ts';
export * from './schemas/index.ts';
export * from './sharing/index.ts';
export * from './time/index.ts';
