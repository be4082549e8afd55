import { RADIUS } from '@Constants/Theme';
import type { Interval } from '@daylark/core';
import { clampValue } from '@Utils/clampValue';
import { blendColors } from '@Utils/color';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

type FreeBusyBarProps = {
  range: Interval;
  freeIntervals: readonly Interval[];
  highlightedIntervals?: readonly Interval[];
};

function getSegmentPosition(interval: Interval, range: Interval): ViewStyle {
  const toPercent = (time: number): number =>
    clampValue(((time - range.start) / (range.end - range.start)) * 100, 0, 100);
  return { left: `${toPercent(interval.start)}%`, right: `${100 - toPercent(interval.end)}%` };
}

/** Decorative: the caller states the same free time in text. Intervals are clipped to `range`. */
export function FreeBusyBar({
  range,
  freeIntervals,
  highlightedIntervals = [],
}: FreeBusyBarProps): ReactElement {
  const styles = useStyles();
  const renderSegments = (intervals: readonly Interval[], style: ViewStyle): ReactElement[] =>
    intervals.map((interval) => (
      <View
        key={`${interval.start}-${interval.end}`}
        style={[styles.segment, style, getSegmentPosition(interval, range)]}
      />
    ));

  return (
    <View aria-hidden style={styles.track}>
      {renderSegments(freeIntervals, styles.free)}
      {renderSegments(highlightedIntervals, styles.highlighted)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  segment: { position: 'absolute', top: 0, bottom: 0 },
  free: { backgroundColor: blendColors(colors.background, colors.success, 0.65) },
  highlighted: { backgroundColor: colors.primaryText },
}));
