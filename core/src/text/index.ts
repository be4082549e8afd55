export * from './formatCount.ts';
export { truncateText } from './truncateText.ts';
