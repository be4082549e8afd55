import { getUser, isWithinLimit, type LimitName } from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useOpenPaywall } from '@Hooks/useOpenPaywall';
import { useCallback } from 'react';

/** Runs `action` if the tier allows one more than `currentCount`, or else after an upgrade. */
export type ProGate = (limitName: LimitName, currentCount: number, action: () => void) => void;

export function useProGate(): ProGate {
  const { store } = useClient();
  const openPaywall = useOpenPaywall();
  return useCallback(
    (limitName, currentCount, action) => {
      // Read at call time, since a resumed action can pass through a gate that predates the upgrade.
      const { tier } = getUser(store.getState().replica.records);
      if (isWithinLimit(tier, limitName, currentCount)) action();
      else openPaywall(limitName, action);
    },
    [openPaywall, store],
  );
}
