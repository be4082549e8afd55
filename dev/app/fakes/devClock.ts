import { type Instant, toInstant } from '@daylark/core';
import type { Clock } from '@Types/services';
import type { AxiosInstance } from 'axios';

import type { Observable } from '../state/observable';
import { createStoredObservable, type ObservableStorage } from '../state/observableStorage';
import { STORAGE_KEYS } from '../state/storageKeys';

const POLL_INTERVAL_MS = 3_000;
const REQUEST_TIMEOUT_MS = 15_000;

type ClockState = { now: Instant | null };

export type DevClock = Clock & {
  /** Epoch milliseconds, or null while the server runs on real time. */
  frozenTime: Observable<number | null>;
  /** Resolves after the server has run the scheduled work that is due by `time`. */
  setServerTime: (time: number | null) => Promise<void>;
  /** Resolves after the first reading of the server's clock, and keeps polling it. */
  followServer: () => Promise<void>;
};

function parseFrozenTime({ now }: ClockState): number | null {
  return now === null ? null : Date.parse(now);
}

export function createDevClock(api: AxiosInstance, storage: ObservableStorage): DevClock {
  const frozenTime = createStoredObservable<number | null>(storage, STORAGE_KEYS.frozenTime, null);

  async function followServer(): Promise<void> {
    try {
      const { data } = await api.get<ClockState>('/dev/clock', { timeout: REQUEST_TIMEOUT_MS });
      frozenTime.setValue(parseFrozenTime(data));
    } catch {
      // The last reading stays in effect while the server is unreachable.
    }
    setTimeout(() => void followServer(), POLL_INTERVAL_MS);
  }

  return {
    frozenTime,
    followServer,
    now: () => frozenTime.getValue() ?? Date.now(),
    subscribe: frozenTime.subscribe,
    async setServerTime(time) {
      const now = time === null ? null : toInstant(time);
      const { data } = await api.put<ClockState>('/dev/clock', { now });
      frozenTime.setValue(parseFrozenTime(data));
    },
  };
}
