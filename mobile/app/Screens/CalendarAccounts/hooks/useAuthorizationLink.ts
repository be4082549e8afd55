import { useAccountActions } from '@Features/Calendars/hooks/useAccountActions';
import type { ScreenProps } from '@Types/navigation';
import { useEffect, useEffectEvent } from 'react';

/** Finishes a connection whose redirect opened the app, as after the system ended its process. */
export function useAuthorizationLink({ route, navigation }: ScreenProps<'CalendarAccounts'>): void {
  const { code, error } = route.params ?? {};
  const resumeAuthorization = useEffectEvent(useAccountActions().resumeAuthorization);

  useEffect(() => {
    if (!code && !error) return;
    navigation.setParams({ code: undefined, error: undefined });
    resumeAuthorization({ code, error });
  }, [code, error, navigation]);
}
