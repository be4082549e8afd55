import { useCallback } from 'react';

import { useAppSelector } from './useAppSelector';
import { useClient } from './useClient';

/** A JSON value kept for the signed-in user on this device, until sign-out. */
export function usePreference<Value>(
  key: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const client = useClient();
  const storedValue = useAppSelector((state) => state.preferences[key]) as Value | undefined;
  const setValue = useCallback((value: Value) => client.setPreference(key, value), [client, key]);
  return [storedValue === undefined ? defaultValue : storedValue, setValue];
}
