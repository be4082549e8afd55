import type { Config } from '../config.ts';
import type { CalendarProviderAdapter, OAuthProviderName } from './calendar/types.ts';

export * from './calendar/providerError.ts';
export type * from './calendar/types.ts';

/** Holds only the providers for which the operator set a client id. */
export type CalendarProviders = Partial<Record<OAuthProviderName, CalendarProviderAdapter>>;

export function createCalendarProviders(_config: Config): CalendarProviders {
  return {};
}
