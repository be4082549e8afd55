import type { Unsubscribe } from '@Types/services';

import type { Observable } from '../state/observable';
import { createStoredObservable, type ObservableStorage } from '../state/observableStorage';
import { STORAGE_KEYS } from '../state/storageKeys';

/** Carries a tap outside the app into it. The path waits until the app has a listener. */
export type LinkChannel = {
  openPath: (path: string) => void;
  receive: (listener: (path: string) => void) => Unsubscribe;
};

/** Stands in for the system closing and cold-starting the app. */
export type FakeLauncher = {
  isAppClosed: Observable<boolean>;
  launchApp: () => void;
  createLinkChannel: (storageKey: string) => LinkChannel;
};

export function createFakeLauncher(
  storage: ObservableStorage,
  restartCount: Observable<number>,
): FakeLauncher {
  const isAppClosed = createStoredObservable<boolean>(storage, STORAGE_KEYS.isAppClosed, false);
  restartCount.subscribe(() => isAppClosed.setValue(false));

  function launchApp(): void {
    if (isAppClosed.getValue()) restartCount.setValue(restartCount.getValue() + 1);
  }

  function createLinkChannel(storageKey: string): LinkChannel {
    const pendingPath = createStoredObservable<string | null>(storage, storageKey, null);
    return {
      openPath(path) {
        pendingPath.setValue(path);
        launchApp();
      },
      receive(listener) {
        function deliverPath(): void {
          const path = pendingPath.getValue();
          if (path === null) return;
          pendingPath.setValue(null);
          listener(path);
        }
        deliverPath();
        return pendingPath.subscribe(deliverPath);
      },
    };
  }

  return { isAppClosed, launchApp, createLinkChannel };
}
