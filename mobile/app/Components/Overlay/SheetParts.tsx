import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { CONTROLS_TEXT } from '@Constants/Text/controls';
import { COMPACT_FONT_SCALE, RADIUS, SIZES, SPACING } from '@Constants/Theme';
import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { type ReactElement, useContext } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { SheetContext } from './SheetContext';

const BACKDROP_OPACITY = 0.6;

export function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  const { onClose } = useContext(SheetContext);
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, BACKDROP_OPACITY], 'clamp'),
  }));

  return (
    <Pressable
      role="button"
      aria-label={CONTROLS_TEXT.dismissSheet}
      onPress={() => onClose()}
      style={style}
    >
      <Animated.View style={[styles.backdrop, opacityStyle]} />
    </Pressable>
  );
}

/** Replaces the library's background, which screen readers announce as a slider. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHeader(): ReactElement {
  const styles = useStyles();
  const { title, headerRight, hidesCloseButton, onClose } = useContext(SheetContext);

  return (
    <View>
      <View style={styles.handle} />
      {title ? (
        <View style={styles.titleRow}>
          <View style={styles.titleGroup}>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            {headerRight}
          </View>
          {!hidesCloseButton && (
            <IconButton icon="close" label={CONTROLS_TEXT.close} onPress={onClose} />
          )}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textMuted,
  },
  titleRow: {
    minHeight: SIZES.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.xs,
  },
  titleGroup: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
}));
