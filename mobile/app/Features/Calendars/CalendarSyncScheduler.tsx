import { MINUTE_MS } from '@daylark/core';
import { useAppSelector } from '@Hooks/useAppSelector';
import { useCalendarSync } from '@Hooks/useCalendarSync';
import { useIsOnline } from '@Hooks/useIsOnline';
import { useNow } from '@Hooks/useNow';
import { selectAppPhase } from '@Store/selectors';
import { type ReactElement, useEffect } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 15 * MINUTE_MS;

/** Keeps the connected calendars current while a user is signed in and online. */
export function CalendarSyncScheduler(): ReactElement | null {
  const phase = useAppSelector(selectAppPhase);
  const isOnline = useIsOnline();
  return isOnline && (phase === 'ready' || phase === 'onboarding') ? <SyncTriggers /> : null;
}

function SyncTriggers(): null {
  const { syncCalendars, syncStaleCalendars, watchRecords } = useCalendarSync();
  const now = useNow();

  useEffect(() => watchRecords(), [watchRecords]);

  useEffect(() => {
    void syncCalendars();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void syncCalendars();
    });
    return () => subscription.remove();
  }, [syncCalendars]);

  useEffect(() => {
    if (AppState.currentState === 'active') void syncStaleCalendars(POLL_INTERVAL_MS);
  }, [now, syncStaleCalendars]);

  return null;
}
