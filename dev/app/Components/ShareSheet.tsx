import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { IconTile } from '@Components/IconTile';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { type SharePlatform, sharePlatform, shareRequest } from '../browser/browserShare';
import { useObservable } from '../state/observable';

const TARGETS = [
  { name: 'Messages', icon: 'message-outline', color: 'success' },
  { name: 'Mail', icon: 'email-outline', color: 'accentBlue' },
  { name: 'Chat', icon: 'forum-outline', color: 'accentViolet' },
] as const;

const PLATFORM_NOTES: Record<SharePlatform, string> = {
  ios: 'Stand-in for iOS, which tells the app if you cancel.',
  android: 'Stand-in for Android, which reports every share as sent.',
};

/** Stands in for the system share sheet, and shows the exact text that it received. */
export function ShareSheet(): ReactElement | null {
  const styles = useStyles();
  const request = useObservable(shareRequest);
  if (!request) return null;
  const dismissSheet = (): void => request.closeSheet('dismissed');

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Pressable aria-hidden focusable={false} onPress={dismissSheet} style={styles.backdrop} />
      <View role="dialog" aria-modal aria-label="Share sheet" style={styles.sheet}>
        <View>
          <AppText role="heading" variant="heading">
            Share sheet
          </AppText>
          <AppText variant="caption" color="textMuted">
            {PLATFORM_NOTES[sharePlatform.getValue()]}
          </AppText>
        </View>
        <ScrollView style={styles.preview}>
          <AppText selectable testID="shared-text" variant="label" style={styles.text}>
            {request.text}
          </AppText>
        </ScrollView>
        <View style={styles.targets}>
          {TARGETS.map(({ name, icon, color }) => (
            <Touchable
              key={name}
              onPress={() => request.closeSheet('shared')}
              style={styles.target}
            >
              <IconTile icon={icon} color={color} />
              <AppText variant="caption">{name}</AppText>
            </Touchable>
          ))}
        </View>
        <Button variant="secondary" label="Cancel" onPress={dismissSheet} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  backdrop: { flex: 1 },
  sheet: {
    maxHeight: '90%',
    gap: SPACING.lg,
    margin: SPACING.sm,
    padding: SPACING.screen,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
  preview: { flexGrow: 0, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  text: { padding: SPACING.md },
  targets: { flexDirection: 'row' },
  target: { flex: 1, alignItems: 'center', gap: SPACING.xs },
}));
