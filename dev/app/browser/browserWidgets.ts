import type { WidgetSnapshot } from '@daylark/core';
import type { Widgets } from '@Types/services';

const MAX_ACTIVITY_BYTES = 4096;

/** Refuses what iOS refuses. It has no watch; `observeWidgets` adds one, and the previews. */
export function createBrowserWidgets(): Widgets {
  let storedSnapshot: WidgetSnapshot | null = null;
  let activeItemId: string | undefined;

  return {
    writeSnapshot(snapshot) {
      storedSnapshot = snapshot;
      return Promise.resolve();
    },
    readSnapshot: () => Promise.resolve(storedSnapshot),
    setLiveActivity(content) {
      if (new Blob([JSON.stringify(content)]).size > MAX_ACTIVITY_BYTES) {
        return Promise.reject(new Error(`content exceeds ${MAX_ACTIVITY_BYTES} bytes.`));
      }
      if (content && content.item.id !== activeItemId && document.hidden) {
        return Promise.reject(new Error('A live activity cannot start from the background.'));
      }
      activeItemId = content?.item.id;
      return Promise.resolve();
    },
    listWatchActions: () => Promise.resolve([]),
    acknowledgeWatchActions: () => Promise.resolve(),
    subscribeToWatchActions: () => () => undefined,
  };
}
