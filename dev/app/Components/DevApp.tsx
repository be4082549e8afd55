import { App } from '@daylark/mobile/App';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DevProps } from '../devEnvironment';
import { useObservable } from '../state/observable';
import { AuthBrowserSheet } from './AuthBrowserSheet';
import { DevProviders } from './DevProviders';
import { LauncherScreen } from './LauncherScreen';
import { PushNotification } from './PushNotification';
import { ShareSheet } from './ShareSheet';
import { StoreSheet } from './StoreSheet';

/** The app, under the overlays that stand in for the system's user interface. */
export const DevApp = memo(function DevApp({ environment }: DevProps): ReactElement {
  const restartCount = useObservable(environment.restartCount);
  const isAppClosed = useObservable(environment.launcher.isAppClosed);
  return (
    <View style={styles.container}>
      {!isAppClosed && <App key={restartCount} services={environment.services} />}
      <DevProviders environment={environment}>
        {isAppClosed && <LauncherScreen environment={environment} />}
        <ShareSheet />
        <AuthBrowserSheet />
        <StoreSheet environment={environment} />
        <PushNotification environment={environment} />
      </DevProviders>
    </View>
  );
});

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
