import type { WatchAction, WidgetSnapshot } from '@daylark/core';
import { createId } from '@Utils/createId';

import type { Observable } from '../state/observable';
import { createStoredObservable, type ObservableStorage } from '../state/observableStorage';
import { STORAGE_KEYS } from '../state/storageKeys';
import { createStoredJson } from '../state/storedJson';

/** Like WatchConnectivity: only the latest snapshot arrives, and actions queue while out of reach. */
export type FakeWatch = {
  isReachable: Observable<boolean>;
  /** The watch's own copy. */
  snapshot: Observable<WidgetSnapshot | null>;
  lastAction: Observable<WatchAction | null>;
  outbox: Observable<WatchAction[]>;
  /** The actions that have reached the phone and are not yet acknowledged. */
  phoneInbox: Observable<WatchAction[]>;
  markDone: (blockId: string) => void;
  sendAction: (action: WatchAction) => void;
};

export function createFakeWatch(
  storage: ObservableStorage,
  phoneSnapshot: Observable<WidgetSnapshot | null>,
): FakeWatch {
  const isReachable = createStoredObservable<boolean>(storage, STORAGE_KEYS.isWatchReachable, true);
  const snapshot = createStoredJson<WidgetSnapshot | null>(
    storage,
    STORAGE_KEYS.watchSnapshot,
    null,
  );
  const lastAction = createStoredJson<WatchAction | null>(storage, STORAGE_KEYS.watchAction, null);
  const outbox = createStoredJson<WatchAction[]>(storage, STORAGE_KEYS.watchOutbox, []);
  const phoneInbox = createStoredJson<WatchAction[]>(storage, STORAGE_KEYS.watchInbox, []);

  function transferData(): void {
    if (!isReachable.getValue()) return;
    snapshot.setValue(phoneSnapshot.getValue());
    const actions = outbox.getValue();
    if (actions.length === 0) return;
    outbox.setValue([]);
    phoneInbox.setValue([...phoneInbox.getValue(), ...actions]);
  }

  function sendAction(action: WatchAction): void {
    lastAction.setValue(action);
    outbox.setValue([...outbox.getValue(), action]);
    transferData();
  }

  isReachable.subscribe(transferData);
  phoneSnapshot.subscribe(transferData);

  return {
    isReachable,
    snapshot,
    lastAction,
    outbox,
    phoneInbox,
    sendAction,
    markDone(blockId) {
      const userId = snapshot.getValue()?.userId;
      if (userId) sendAction({ id: createId(), userId, blockId });
    },
  };
}
