import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { createBrowserRoot } from './app/browser/createBrowserRoot';

if (Platform.OS === 'web') {
  void createBrowserRoot().then(registerRootComponent);
} else {
  // Imported on demand, because several device modules throw when a browser evaluates them.
  const PhoneRoot = lazy(async () => ({
    default: (await import('./app/phone/PhoneRoot')).PhoneRoot,
  }));
  registerRootComponent(() => (
    <Suspense>
      <PhoneRoot />
    </Suspense>
  ));
}
