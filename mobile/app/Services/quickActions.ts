import type { QuickAction, QuickActions } from '@Types/services';
import * as ExpoQuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { loadWidgetModules } from '../../modules/widgets';

/** The Android names are those of the expo-quick-actions plugin in app.json. */
const ICONS: Record<QuickAction['path'], { ios: string; android: string }> = {
  share: { ios: 'symbol:paperplane', android: 'shortcut_share' },
  task: { ios: 'symbol:plus.circle', android: 'shortcut_task' },
  plan: { ios: 'symbol:sparkles', android: 'shortcut_plan' },
};

export function createQuickActions(): QuickActions {
  // The library's `initial` is fixed when JavaScript starts, which may be for a widget or a task.
  const { shortcuts } = loadWidgetModules();

  return {
    setActions: (actions) =>
      ExpoQuickActions.setItems(
        actions.map(({ path, title }) => ({ id: path, title, icon: Platform.select(ICONS[path]) })),
      ),
    receive(listener) {
      void shortcuts?.takePendingShortcut().then((id) => id && listener(id));
      const subscription = ExpoQuickActions.addListener(({ id }) => {
        // iOS also keeps this one as pending, where the next listener would find it.
        void shortcuts?.takePendingShortcut();
        listener(id);
      });
      return () => subscription.remove();
    },
  };
}
