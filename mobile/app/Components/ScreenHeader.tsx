import { COMPACT_FONT_SCALE, SIZES, SPACING } from '@Constants/Theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

type ScreenHeaderProps = { title: string | ReactElement; left?: ReactNode; right?: ReactNode };

export function ScreenHeader({ title, left, right }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{left}</View>
      {typeof title === 'string' ? (
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : (
        title
      )}
      <View style={[styles.side, styles.rightSide]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    // An IconButton's tile is inset in its target; this aligns the tile with the screen margin.
    paddingHorizontal: SPACING.screen - SPACING.xxs,
  },
  side: { flex: 1, minWidth: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center' },
  rightSide: { justifyContent: 'flex-end' },
  title: { maxWidth: '62%', textAlign: 'center' },
});
