export { getButton } from './support/buttons.ts';
export * from './support/calendar.ts';
