import type { Glance } from '@Types/services';

export function createTestGlance(): Glance {
  return {
    writeSnapshot: () => Promise.resolve(),
    readSnapshot: () => Promise.resolve(null),
    setLiveActivity: () => Promise.resolve(),
    listWatchActions: () => Promise.resolve([]),
    acknowledgeWatchActions: () => Promise.resolve(),
    subscribeToWatchActions: () => () => undefined,
  };
}
