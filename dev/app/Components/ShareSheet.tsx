import { AppText } from '@Components/AppText';
import { IconTile } from '@Components/IconTile';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { type SharePlatform, sharePlatform, shareRequest } from '../browser/browserShare';
import { useObservable } from '../state/observable';
import { SystemSheet } from './SystemSheet';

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
  const platform = useObservable(sharePlatform);
  if (!request) return null;

  return (
    <SystemSheet
      title="Share sheet"
      note={PLATFORM_NOTES[platform]}
      onCancel={() => request.closeSheet('dismissed')}
    >
      <ScrollView style={styles.preview}>
        <AppText selectable testID="shared-text" variant="label" style={styles.text}>
          {request.text}
        </AppText>
      </ScrollView>
      <View style={styles.targets}>
        {TARGETS.map(({ name, icon, color }) => (
          <Touchable key={name} onPress={() => request.closeSheet('shared')} style={styles.target}>
            <IconTile icon={icon} color={color} />
            <AppText variant="caption">{name}</AppText>
          </Touchable>
        ))}
      </View>
    </SystemSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { flexGrow: 0, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  text: { padding: SPACING.md },
  targets: { flexDirection: 'row' },
  target: { flex: 1, alignItems: 'center', gap: SPACING.xs },
}));
