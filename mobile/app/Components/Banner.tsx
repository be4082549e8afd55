import { RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { type Tone, TONES } from '@Constants/tones';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { useTheme } from '@Hooks/useTheme';
import { clampValue } from '@Utils/clampValue';
import type { ReactElement, ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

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

/** In points. It fits a text in about three lines. */
const WIDTH_PER_CHARACTER = 3;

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
  const { fontScale } = useWindowDimensions();
  // The action wraps below the text when it would leave the text less than this width.
  const minTextWidth = clampValue(text.length * WIDTH_PER_CHARACTER, 120, 200) * fontScale;
  useAnnouncement(tone === 'error' ? text : undefined);

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: getTint(color) }, style]}
    >
      <Icon name={icon} size={20} color={color} />
      <View style={styles.content}>
        <AppText variant="label" style={[styles.text, { flexBasis: minTextWidth }]}>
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
      </View>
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
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  text: { flexGrow: 1, flexShrink: 1, padding: 10 },
  // The negative margin closes the gap above an action that has wrapped.
  action: { maxWidth: '100%', marginVertical: -SPACING.xs },
});
