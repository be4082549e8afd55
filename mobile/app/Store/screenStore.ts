import type { AppStore } from './store';

/** Long enough to merge an edit with its sync, and short enough to precede a swipe back. */
export const HIDDEN_UPDATE_DELAY_MS = 200;

export type ScreenStore = AppStore & {
  /** Passing true also delivers the notifications that are waiting. */
  setVisible: (isVisible: boolean) => void;
};

/**
 * A view of `store` for one screen. While the screen is hidden its subscribers are notified after a
 * delay, so they render outside the frame that paints an edit. `getState` is never stale.
 */
export function createScreenStore(store: AppStore): ScreenStore {
  const pendingListeners = new Set<() => void>();
  let isVisible = true;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function notifyPendingListeners(): void {
    clearTimeout(timer);
    timer = undefined;
    const listeners = [...pendingListeners];
    pendingListeners.clear();
    listeners.forEach((listener) => listener());
  }

  return {
    ...store,
    subscribe(listener) {
      const unsubscribe = store.subscribe(() => {
        if (isVisible) return listener();
        pendingListeners.add(listener);
        timer ??= setTimeout(notifyPendingListeners, HIDDEN_UPDATE_DELAY_MS);
      });
      return () => {
        pendingListeners.delete(listener);
        unsubscribe();
      };
    },
    setVisible(nextIsVisible) {
      isVisible = nextIsVisible;
      if (isVisible) notifyPendingListeners();
    },
  };
}
