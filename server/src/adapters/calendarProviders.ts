import type { Config } from '../config.ts';
import type {
  CalendarProviderAdapter,
  OAuthProviderName,
  ProviderEndpoints,
} from './calendar/types.ts';
import { createGoogleAdapter, GOOGLE_ENDPOINTS } from './google/googleAdapter.ts';
import { createOutlookAdapter, OUTLOOK_ENDPOINTS } from './outlook/outlookAdapter.ts';

export * from './calendar/providerError.ts';
export type * from './calendar/types.ts';

const REQUEST_TIMEOUT_MS = 15_000;

/** Holds only the providers for which the operator set a client id. */
export type CalendarProviders = Partial<Record<OAuthProviderName, CalendarProviderAdapter>>;

export function createCalendarProviders(
  config: Pick<Config, 'googleCalendarClient' | 'outlookCalendarClient'>,
  endpoints: Record<OAuthProviderName, ProviderEndpoints> = {
    google: GOOGLE_ENDPOINTS,
    outlook: OUTLOOK_ENDPOINTS,
  },
  timeoutMs = REQUEST_TIMEOUT_MS,
): CalendarProviders {
  const providers: CalendarProviders = {};
  if (config.googleCalendarClient) {
    const client = config.googleCalendarClient;
    providers.google = createGoogleAdapter({ client, endpoints: endpoints.google, timeoutMs });
  }
  if (config.outlookCalendarClient) {
    const client = config.outlookCalendarClient;
    providers.outlook = createOutlookAdapter({ client, endpoints: endpoints.outlook, timeoutMs });
  }
  return providers;
}
