import { RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { type Tone, TONES } from '@Constants/tones';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

type BannerProps = {
  tone: Tone;
  text: string;
  /** Replaces the tone's icon. */
  icon?: IconName;
  actionLabel?: string;
  onAction?: () => void;
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  tone,
  text,
  icon = TONES[tone].icon,
  actionLabel,
  onAction,
  right,
  style,
}: BannerProps): ReactElement {
  const { getTint } = useTheme();
  const { color } = TONES[tone];
  useAnnouncement(tone === 'error' ? text : undefined);

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: getTint(color) }, style]}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
      {actionLabel && onAction ? (
        <Button
          variant="text"
          size="small"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, padding: 10 },
  action: { maxWidth: '40%' },
});
