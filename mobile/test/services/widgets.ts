import type { Widgets } from '@Types/services';

export function createTestWidgets(): Widgets {
  return {
    writeSnapshot: () => Promise.resolve(),
    readSnapshot: () => Promise.resolve(null),
    setLiveActivity: () => Promise.resolve(),
    listWatchActions: () => Promise.resolve([]),
    acknowledgeWatchActions: () => Promise.resolve(),
    subscribeToWatchActions: () => () => undefined,
  };
}
