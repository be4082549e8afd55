import { createThemedStyles } from '@Utils/createThemedStyles';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import type { DevProps } from '../devEnvironment';
import { DevPanel } from '../panel/DevPanel';
import { DevApp } from './DevApp';
import { DevBar } from './DevBar';
import { DevProviders } from './DevProviders';

function PhoneContent({ environment }: DevProps): ReactElement {
  const styles = useStyles();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  useEffect(() => environment.restartCount.subscribe(() => setIsPanelOpen(false)), [environment]);

  return (
    <SafeAreaView edges={['top']} style={styles.container}>
      <DevBar
        environment={environment}
        isPanelOpen={isPanelOpen}
        onTogglePanel={() => setIsPanelOpen(!isPanelOpen)}
      />
      <View style={styles.container}>
        <View aria-hidden={isPanelOpen} style={styles.container}>
          <DevApp environment={environment} />
        </View>
        {isPanelOpen && (
          <SafeAreaView edges={['bottom']} style={[styles.container, StyleSheet.absoluteFill]}>
            <DevPanel environment={environment} />
          </SafeAreaView>
        )}
      </View>
    </SafeAreaView>
  );
}

/** For a phone or a narrow window: the app below a thin bar that opens the dev panel. */
export function PhoneLayout({ environment }: DevProps): ReactElement {
  return (
    <SafeAreaProvider>
      <DevProviders environment={environment}>
        <PhoneContent environment={environment} />
      </DevProviders>
    </SafeAreaProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.background },
}));
