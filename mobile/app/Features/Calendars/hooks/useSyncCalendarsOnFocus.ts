import { MINUTE_MS } from '@daylark/core';
import { useCalendarSync } from '@Hooks/useCalendarSync';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Refreshes the calendars in the background; the screen renders from the cache meanwhile. */
export function useSyncCalendarsOnFocus(): void {
  const { syncStaleCalendars } = useCalendarSync();
  useFocusEffect(useCallback(() => void syncStaleCalendars(MINUTE_MS), [syncStaleCalendars]));
}
