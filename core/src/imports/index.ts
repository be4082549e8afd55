export * from './importJob.ts';
