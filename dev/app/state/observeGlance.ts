import type { LiveActivityContent, WidgetSnapshot } from '@daylark/core';
import type { Clock, Glance } from '@Types/services';

import { createFakeWatch, type FakeWatch } from '../fakes/fakeWatch';
import type { Observable } from './observable';
import type { ObservableStorage } from './observableStorage';
import { STORAGE_KEYS } from './storageKeys';
import { createStoredJson } from './storedJson';

type LiveActivity = { content: LiveActivityContent; startedAt: number };

export type ObservedGlance = Glance & {
  snapshot: Observable<WidgetSnapshot | null>;
  liveActivity: Observable<LiveActivity | null>;
  watch: FakeWatch;
};

/** Records what the app writes to `glance` for the dev panel, and pairs a fake watch with it. */
export function observeGlance(
  glance: Glance,
  clock: Clock,
  storage: ObservableStorage,
): ObservedGlance {
  const snapshot = createStoredJson<WidgetSnapshot | null>(storage, STORAGE_KEYS.snapshot, null);
  const liveActivity = createStoredJson<LiveActivity | null>(storage, STORAGE_KEYS.activity, null);
  const watch = createFakeWatch(storage, snapshot);
  const { phoneInbox } = watch;

  return {
    snapshot,
    liveActivity,
    watch,
    readSnapshot: glance.readSnapshot,
    async writeSnapshot(nextSnapshot) {
      await glance.writeSnapshot(nextSnapshot);
      snapshot.setValue(nextSnapshot);
    },
    async setLiveActivity(content) {
      await glance.setLiveActivity(content);
      const previous = liveActivity.getValue();
      const isUpdate = previous !== null && previous.content.item.id === content?.item.id;
      liveActivity.setValue(
        content && { content, startedAt: isUpdate ? previous.startedAt : clock.now() },
      );
    },
    listWatchActions: async () => [...(await glance.listWatchActions()), ...phoneInbox.getValue()],
    async acknowledgeWatchActions(actionIds) {
      await glance.acknowledgeWatchActions(actionIds);
      phoneInbox.setValue(phoneInbox.getValue().filter(({ id }) => !actionIds.includes(id)));
    },
    subscribeToWatchActions(listener) {
      const subscriptions = [
        glance.subscribeToWatchActions(listener),
        phoneInbox.subscribe(listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
