import type { Instant } from '@daylark/core';
import type { Clock } from '@daylark/server/src/dependencies.ts';

export type DevClock = Clock & {
  /** Freezes the clock at an instant or at epoch milliseconds; null restores real time. */
  setTime: (time: Instant | number | null) => void;
  isFrozen: () => boolean;
};

export function createDevClock(): DevClock {
  let frozenTime: number | null = null;
  return {
    now: () => frozenTime ?? Date.now(),
    isFrozen: () => frozenTime !== null,
    setTime(time) {
      frozenTime = typeof time === 'string' ? Date.parse(time) : time;
    },
  };
}
