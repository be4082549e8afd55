import { AppText } from '@Components/AppText';
import { HOME_TEXT } from '@Constants/Text/home';
import { ANIMATION_DURATION_MS } from '@Constants/Theme';
import { formatDuration } from '@daylark/core';
import { useTheme } from '@Hooks/useTheme';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { RollingDuration } from './RollingDuration';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Fractions of the ring's diameter. */
const STROKE_RATIO = 0.085;
const FONT_RATIO = 0.195;

type FreeTimeRingProps = { freeMin: number; totalMin: number; size: number };

export const FreeTimeRing = memo(function FreeTimeRing({
  freeMin,
  totalMin,
  size,
}: FreeTimeRingProps): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = Math.round(size * STROKE_RATIO);
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const dashOffset = circumference * (1 - freeMin / Math.max(totalMin, 1));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(dashOffset, { duration: ANIMATION_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={HOME_TEXT.freeTime.ringLabel(freeMin, totalMin)}
      style={{ width: size, height: size }}
    >
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          <AnimatedCircle
            {...circle}
            stroke={freeMin > 0 ? colors.success : 'none'}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.label]}>
        <RollingDuration durationMin={freeMin} fontSize={Math.round(size * FONT_RATIO)} />
        <AppText
          variant="caption"
          color="textMuted"
          allowFontScaling={false}
          style={styles.caption}
        >
          {HOME_TEXT.freeTime.ringCaption(formatDuration(totalMin))}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  arc: { transform: [{ rotate: '-90deg' }] },
  caption: { maxWidth: '70%', lineHeight: 15, textAlign: 'center' },
  label: { alignItems: 'center', justifyContent: 'center' },
});
