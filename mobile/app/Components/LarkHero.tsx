import { SPACING } from '@Constants/Theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { LarkPose } from './Lark';
import { LarkIllustration } from './LarkIllustration';

export type LarkHeroProps = {
  pose: LarkPose;
  icons: readonly [IconName, IconName, IconName];
  title: string;
  text: string;
  /** Leaves more height to the content below. */
  variant?: 'small' | 'textOnly';
};

/** `left`, `top` and `scale` are fractions of the illustration's diameter. */
const TILES = [
  { iconIndex: 0, color: 'accentBlue', left: -0.1, top: 0.16, scale: 0.23, rotate: '-12deg' },
  { iconIndex: 1, color: 'accentViolet', left: 0.82, top: 0.04, scale: 0.19, rotate: '10deg' },
  { iconIndex: 2, color: 'success', left: 0.86, top: 0.66, scale: 0.21, rotate: '-6deg' },
] as const;

const COMPACT_SCREEN_HEIGHT = 700;

/** Lark among three icon tiles, above a title and a sentence. It fills the remaining height. */
export function LarkHero({ pose, icons, title, text, variant }: LarkHeroProps): ReactElement {
  const isCompact = useSafeAreaFrame().height < COMPACT_SCREEN_HEIGHT || variant === 'small';
  const size = isCompact ? 136 : 232;

  return (
    <View style={styles.hero}>
      {variant !== 'textOnly' && (
        <View aria-hidden style={!isCompact && styles.illustration}>
          <LarkIllustration pose={pose} size={size} />
          {TILES.map(({ iconIndex, color, left, top, scale, rotate }) => (
            <View
              key={iconIndex}
              style={[styles.tile, { left: left * size, top: top * size, transform: [{ rotate }] }]}
            >
              <IconTile icon={icons[iconIndex]} color={color} size={Math.round(scale * size)} />
            </View>
          ))}
        </View>
      )}
      <AppText role="heading" variant="display" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  illustration: { marginBottom: SPACING.lg },
  tile: { position: 'absolute' },
  text: { width: '100%', maxWidth: 320, textAlign: 'center' },
});
