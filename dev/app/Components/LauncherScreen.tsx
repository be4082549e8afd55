import { AppText } from '@Components/AppText';
import { Lark } from '@Components/Lark';
import { Touchable } from '@Components/Touchable';
import { DARK_COLORS, RADIUS, SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { DevProps } from '../devEnvironment';
import { PhoneSurfaces, WALLPAPER_COLOR } from '../widgets/PhoneSurfaces';

const NOTIFICATION_CLEARANCE = 92;

/** The phone's home screen, shown while the app is closed. */
export function LauncherScreen({ environment }: DevProps): ReactElement {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <PhoneSurfaces environment={environment} />
      <Touchable
        aria-label="Open Daylark"
        onPress={environment.launcher.launchApp}
        style={styles.app}
      >
        <View style={styles.appIcon}>
          <Lark size={48} />
        </View>
        <AppText variant="caption" color="onPrimary">
          Daylark
        </AppText>
      </Touchable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: WALLPAPER_COLOR },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xl,
    padding: SPACING.screen,
    paddingTop: NOTIFICATION_CLEARANCE,
  },
  app: { alignSelf: 'center', alignItems: 'center', gap: SPACING.xs },
  appIcon: {
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: DARK_COLORS.primary,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.35)',
  },
});
