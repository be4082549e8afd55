import type { LiveActivityContent, WatchAction, WidgetSnapshot } from '@daylark/core';

import type { Unsubscribe } from './subscription';

/** The surfaces outside the app: widgets, the live activity and the watch. */
export type Widgets = {
  /** Stores `snapshot`, reloads the widgets and sends it to the watch. */
  writeSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
  /** The last snapshot written, or null before the first. */
  readSnapshot: () => Promise<WidgetSnapshot | null>;
  /**
   * Starts or updates the live activity (on Android, the ongoing notification); null ends it.
   * On iOS a start from the background rejects.
   */
  setLiveActivity: (content: LiveActivityContent | null) => Promise<void>;
  /** The received actions, oldest first. Each stays stored, across restarts, until acknowledged. */
  listWatchActions: () => Promise<WatchAction[]>;
  acknowledgeWatchActions: (actionIds: string[]) => Promise<void>;
  /** Calls `listener` after an action has been stored. */
  subscribeToWatchActions: (listener: () => void) => Unsubscribe;
};
