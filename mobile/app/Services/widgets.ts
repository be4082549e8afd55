import type { WatchAction, WidgetSnapshot } from '@daylark/core';
import type { Widgets } from '@Types/services';

import { loadWidgetModules } from '../../modules/widgets';

export function createWidgets(): Widgets {
  const { snapshotStore, liveActivity, watchActions } = loadWidgetModules();

  return {
    async writeSnapshot(snapshot) {
      await snapshotStore?.writeSnapshot(JSON.stringify(snapshot));
    },
    async readSnapshot() {
      const snapshotJson = await snapshotStore?.readSnapshot();
      return snapshotJson ? (JSON.parse(snapshotJson) as WidgetSnapshot) : null;
    },
    // Android derives its ongoing notification from the snapshot, to follow it with the app closed.
    async setLiveActivity(content) {
      if (!content) return liveActivity?.endActivity();
      await liveActivity?.showActivity(content.item.id, JSON.stringify(content), content.item.end);
    },
    async listWatchActions() {
      return watchActions ? (JSON.parse(await watchActions.listActions()) as WatchAction[]) : [];
    },
    async acknowledgeWatchActions(actionIds) {
      await watchActions?.acknowledgeActions(actionIds);
    },
    subscribeToWatchActions(listener) {
      const subscription = watchActions?.addListener('onAction', listener);
      return () => subscription?.remove();
    },
  };
}
