import type { Unsubscribe } from './subscription';

export type Clock = {
  /** Epoch milliseconds. */
  now: () => number;
  /** Calls `listener` when the time may have jumped, as after the app was suspended. */
  subscribe: (listener: () => void) => Unsubscribe;
};
