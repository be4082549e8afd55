import { SetPaywallRequestContext } from '@Contexts/PaywallProvider';
import type { LimitName } from '@daylark/core';
import { use, useCallback } from 'react';

export type OpenPaywall = (limitName?: LimitName, onUnlocked?: () => void) => void;

/** The paywall covers the current screen and any open sheet, which keep their state beneath it. */
export function useOpenPaywall(): OpenPaywall {
  const setRequest = use(SetPaywallRequestContext);
  if (!setRequest) throw new Error('useOpenPaywall requires a PaywallProvider ancestor.');
  return useCallback(
    (limitName, onUnlocked) => setRequest({ limitName, onUnlocked }),
    [setRequest],
  );
}
