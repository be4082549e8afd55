import { createWidgetTaskHandler } from '@Features/Widgets/android/createWidgetTaskHandler';
import { deviceClock } from '@Services/clock';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { createBrowserRoot } from './app/browser/createBrowserRoot';

if (Platform.OS === 'web') {
  void createBrowserRoot().then(registerRootComponent);
} else {
  // Imported on demand, because several device modules throw when a browser evaluates them.
  const PhoneRoot = lazy(async () => ({
    default: (await import('./app/phone/PhoneRoot')).PhoneRoot,
  }));
  registerWidgetTaskHandler(
    createWidgetTaskHandler(
      async () => (await import('@Services/widgets')).createWidgets().readSnapshot(),
      deviceClock,
    ),
  );
  registerRootComponent(() => (
    <Suspense>
      <PhoneRoot />
    </Suspense>
  ));
}
