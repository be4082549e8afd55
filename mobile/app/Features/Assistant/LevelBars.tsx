import { ASSISTANT_TEXT } from '@Constants/Text/assistant';
import { RADIUS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { LEVEL_HISTORY_LENGTH } from './hooks/useVoiceInput';
import { HALO_SIZE, LEVEL_TIMING } from './SpeakButton';

const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 56;

type LevelBarsProps = { levels: SharedValue<number[]> };

function LevelBar({ levels, index }: LevelBarsProps & { index: number }): ReactElement {
  const styles = useStyles();
  const weight = 1 - (0.6 * index) / LEVEL_HISTORY_LENGTH;
  const heightStyle = useAnimatedStyle(() => {
    const height = MAX_BAR_HEIGHT * weight * (levels.get()[index] ?? 0);
    return { height: withTiming(Math.max(BAR_WIDTH, height), LEVEL_TIMING) };
  });
  return <Animated.View style={[styles.bar, { opacity: weight }, heightStyle]} />;
}

/** The recent input levels, which travel outward on both sides of the speak button. */
export function LevelBars({ levels }: LevelBarsProps): ReactElement {
  const styles = useStyles();
  const bars = Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, index) => (
    <LevelBar key={index} levels={levels} index={index} />
  ));
  return (
    <View
      role="img"
      aria-label={ASSISTANT_TEXT.inputLevel}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <View style={[styles.side, styles.leftSide]}>{bars}</View>
      <View style={styles.side}>{bars}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexDirection: 'row', justifyContent: 'center', gap: HALO_SIZE + SPACING.xl },
  side: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  leftSide: { flexDirection: 'row-reverse' },
  bar: { width: BAR_WIDTH, borderRadius: RADIUS.pill, backgroundColor: colors.primaryText },
}));
