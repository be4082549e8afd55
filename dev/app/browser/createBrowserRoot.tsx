import type { ComponentType, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { DevApp } from '../Components/DevApp';
import { PhoneLayout } from '../Components/PhoneLayout';
import { createDevEnvironment } from '../devEnvironment';
import { createBrowserServices } from './createBrowserServices';
import { DESKTOP_MIN_WIDTH, DesktopLayout } from './DesktopLayout';
import { installTouchScrollLock } from './installTouchScrollLock';

export async function createBrowserRoot(): Promise<ComponentType> {
  const environment = createDevEnvironment(await createBrowserServices());
  const { storage, clock } = environment.services;
  // The browser fires this for writes by another document: the panel's page or the framed app.
  window.addEventListener('storage', ({ key }) => {
    if (key !== null) storage.keyChanges.emit(key);
  });
  environment.restartCount.subscribe(() => window.history.replaceState(null, '', '/'));
  installTouchScrollLock();
  // On a phone a multiline input grows with its text.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );
  // The default on phones. In a browser it removes blurred tabs from the focus order.
  enableScreens();
  await clock.followServer();

  const isFramed = window.frameElement !== null;

  return function BrowserRoot(): ReactElement {
    const { width } = useWindowDimensions();
    if (isFramed) return <DevApp environment={environment} />;
    const Layout = width >= DESKTOP_MIN_WIDTH ? DesktopLayout : PhoneLayout;
    return <Layout environment={environment} />;
  };
}
