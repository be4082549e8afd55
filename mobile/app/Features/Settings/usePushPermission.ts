import { useServices } from '@Hooks/useServices';
import type { PushPermission } from '@Types/services';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export type PushPermissionState = {
  /** Null until the system has answered. */
  permission: PushPermission | null;
  requestPermission: () => void;
};

export function usePushPermission(): PushPermissionState {
  const { push } = useServices();
  const [permission, setPermission] = useState<PushPermission | null>(null);

  useEffect(() => {
    const readPermission = (): void => void push.getPermission().then(setPermission);
    readPermission();
    // The user may return from the system settings with a different answer.
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [push]);

  return { permission, requestPermission: () => void push.register().then(setPermission) };
}
