export * from './confirmation.ts';
export * from './importJob.ts';
export * from './review.ts';
