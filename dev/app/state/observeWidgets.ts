import type { LiveActivityContent, WidgetSnapshot } from '@daylark/core';
import type { Clock, Widgets } from '@Types/services';

import { createFakeWatch, type FakeWatch } from '../fakes/fakeWatch';
import type { Observable } from './observable';
import type { ObservableStorage } from './observableStorage';
import { STORAGE_KEYS } from './storageKeys';
import { createStoredJson } from './storedJson';

type LiveActivity = { content: LiveActivityContent; startedAt: number };

export type ObservedWidgets = Widgets & {
  snapshot: Observable<WidgetSnapshot | null>;
  liveActivity: Observable<LiveActivity | null>;
  watch: FakeWatch;
};

/** Records what the app writes to `widgets` for the dev panel, and pairs a fake watch with it. */
export function observeWidgets(
  widgets: Widgets,
  clock: Clock,
  storage: ObservableStorage,
): ObservedWidgets {
  const snapshot = createStoredJson<WidgetSnapshot | null>(storage, STORAGE_KEYS.snapshot, null);
  const liveActivity = createStoredJson<LiveActivity | null>(storage, STORAGE_KEYS.activity, null);
  const watch = createFakeWatch(storage, snapshot);
  const { phoneInbox } = watch;

  return {
    snapshot,
    liveActivity,
    watch,
    readSnapshot: widgets.readSnapshot,
    async writeSnapshot(nextSnapshot) {
      await widgets.writeSnapshot(nextSnapshot);
      snapshot.setValue(nextSnapshot);
    },
    async setLiveActivity(content) {
      await widgets.setLiveActivity(content);
      const previous = liveActivity.getValue();
      const isUpdate = previous !== null && previous.content.item.id === content?.item.id;
      liveActivity.setValue(
        content && { content, startedAt: isUpdate ? previous.startedAt : clock.now() },
      );
    },
    listWatchActions: async () => [...(await widgets.listWatchActions()), ...phoneInbox.getValue()],
    async acknowledgeWatchActions(actionIds) {
      await widgets.acknowledgeWatchActions(actionIds);
      phoneInbox.setValue(phoneInbox.getValue().filter(({ id }) => !actionIds.includes(id)));
    },
    subscribeToWatchActions(listener) {
      const subscriptions = [
        widgets.subscribeToWatchActions(listener),
        phoneInbox.subscribe(listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
