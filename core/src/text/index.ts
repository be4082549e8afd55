export { truncateText } from './truncateText.ts';
