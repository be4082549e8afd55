import type { QuickAction, QuickActions } from '@Types/services';

import type { FakeLauncher, LinkChannel } from '../fakes/fakeLauncher';
import type { Observable } from './observable';
import type { ObservableStorage } from './observableStorage';
import { STORAGE_KEYS } from './storageKeys';
import { createStoredJson } from './storedJson';

export type ObservedQuickActions = QuickActions &
  LinkChannel & { actions: Observable<readonly QuickAction[]> };

/** Records the actions that the app offers, and lets the dev panel choose one. */
export function observeQuickActions(
  quickActions: QuickActions,
  launcher: FakeLauncher,
  storage: ObservableStorage,
): ObservedQuickActions {
  const actions = createStoredJson<readonly QuickAction[]>(storage, STORAGE_KEYS.quickActions, []);
  const links = launcher.createLinkChannel(STORAGE_KEYS.quickActionPath);

  return {
    actions,
    openPath: links.openPath,
    async setActions(nextActions) {
      await quickActions.setActions(nextActions);
      actions.setValue(nextActions);
    },
    receive(listener) {
      const subscriptions = [quickActions.receive(listener), links.receive(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
