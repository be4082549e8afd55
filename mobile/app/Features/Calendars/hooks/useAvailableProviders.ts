import { CALENDAR_PROVIDERS, type CalendarProvider } from '@daylark/core';
import { useApiClient } from '@Hooks/useApiClient';
import { useIsOnline } from '@Hooks/useIsOnline';
import { usePreference } from '@Hooks/usePreference';
import { useEffect } from 'react';

/** The providers that the server is configured for, as last reported, and the device. */
export function useAvailableProviders(): readonly CalendarProvider[] {
  const api = useApiClient();
  const isOnline = useIsOnline();
  const [providers, setProviders] = usePreference<readonly CalendarProvider[]>(
    'calendarProviders',
    CALENDAR_PROVIDERS,
  );

  useEffect(() => {
    if (!isOnline) return undefined;
    const controller = new AbortController();
    api
      .get<{ providers: CalendarProvider[] }>('/v1/calendar-providers', {
        signal: controller.signal,
      })
      .then(({ data }) => setProviders([...data.providers, 'device']))
      // The stored list stays, and connecting reports its own failure.
      .catch(() => undefined);
    return () => controller.abort();
  }, [api, isOnline, setProviders]);

  return providers;
}
