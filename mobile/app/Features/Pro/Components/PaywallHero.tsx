import { AppText } from '@Components/AppText';
import { Lark } from '@Components/Lark';
import { COMPACT_FONT_SCALE, FONTS, SPACING } from '@Constants/Theme';
import { useIsNarrowScreen } from '@Hooks/useIsNarrowScreen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProCardBackdrop } from '../ProCardBackdrop';

const RING_PADDING = 10;

export function PaywallHero({ title, text }: { title: string; text: string }): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const larkSize = isNarrow ? 56 : 96;
  return (
    <View style={[styles.hero, !isNarrow && styles.wideHero]}>
      <ProCardBackdrop centerX={SPACING.lg + larkSize / 2} radius={larkSize / 2 + RING_PADDING} />
      <View>
        <Lark pose="celebrating" size={larkSize} />
      </View>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant={isNarrow ? 'heading' : 'title'}
          color="onPrimary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant={isNarrow ? 'caption' : 'label'} color="onPrimary">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  wideHero: { minHeight: 148, gap: SPACING.xl },
  text: { flex: 1, gap: SPACING.xs },
  title: { maxWidth: 220, fontFamily: FONTS.semiBold },
});
