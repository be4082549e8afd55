// PLACEHOLDER [providers]
import type { Config } from '../config.ts';

export type CalendarProviders = object;

export function createCalendarProviders(_config: Config): CalendarProviders {
  return {};
}
