import { useClient } from '@Hooks/useClient';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Shorter than the app-wide poll, since the user may be watching for a booking. */
const POLL_INTERVAL_MS = 5_000;

/** Syncs while the calling screen is focused, the app is active and `isEnabled` is true. */
export function usePollBookings(isEnabled: boolean): void {
  const { requestSync } = useClient();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      void requestSync();
      const timer = setInterval(() => {
        if (AppState.currentState === 'active') void requestSync();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isEnabled, requestSync]),
  );
}
