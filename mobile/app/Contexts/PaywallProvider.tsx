import type { LimitName } from '@daylark/core';
import { createContext, type PropsWithChildren, type ReactElement, useState } from 'react';

export type PaywallRequest = {
  /** The limit that the user reached; absent when they asked to see Pro. */
  limitName?: LimitName;
  /** Runs once, when the paywall closes with Pro active. */
  onUnlocked?: () => void;
};

export const PaywallRequestContext = createContext<PaywallRequest | null>(null);

/** Separate from the request, so that opening the paywall does not render every gate again. */
export const SetPaywallRequestContext = createContext<
  ((request: PaywallRequest | null) => void) | null
>(null);

export function PaywallProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<PaywallRequest | null>(null);
  return (
    <SetPaywallRequestContext value={setRequest}>
      <PaywallRequestContext value={request}>{children}</PaywallRequestContext>
    </SetPaywallRequestContext>
  );
}
