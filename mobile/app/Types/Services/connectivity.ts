import type { Unsubscribe } from './subscription';

export type Connectivity = {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
};
