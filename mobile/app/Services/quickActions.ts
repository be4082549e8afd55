import type { QuickAction, QuickActions } from '@Types/services';
import * as ExpoQuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

/** The Android names are those of the expo-quick-actions plugin in app.json. */
const ICONS: Record<QuickAction['path'], { ios: string; android: string }> = {
  share: { ios: 'symbol:paperplane', android: 'shortcut_share' },
  task: { ios: 'symbol:plus.circle', android: 'shortcut_task' },
  plan: { ios: 'symbol:sparkles', android: 'shortcut_plan' },
};

export function createQuickActions(): QuickActions {
  let launchAction = ExpoQuickActions.initial;

  return {
    setActions: (actions) =>
      ExpoQuickActions.setItems(
        actions.map(({ path, title }) => ({ id: path, title, icon: Platform.select(ICONS[path]) })),
      ),
    receive(listener) {
      if (launchAction) listener(launchAction.id);
      launchAction = undefined;
      const subscription = ExpoQuickActions.addListener(({ id }) => listener(id));
      return () => subscription.remove();
    },
  };
}
