import { SPACING } from '@Constants/Theme';
import { formatTime, HOUR_MS, type Interval, type TimeFormatOptions } from '@daylark/core';
import { HourLine } from '@Features/Events/HourLine';
import { GUTTER_WIDTH } from '@Features/Events/timeGridMetrics';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TIMELINE_HOUR_HEIGHT, toTimelinePoints } from '../timelineMetrics';

type TimelineAxisProps = Interval & { now: number; format: TimeFormatOptions };

/** Labels elapsed hours, unlike the Calendar's axis, because searched hours may cross midnight. */
export const TimelineAxis = memo(function TimelineAxis({
  start,
  end,
  now,
  format,
}: TimelineAxisProps): ReactElement {
  const styles = useStyles();
  const labels = Array.from({ length: Math.ceil((end - start) / HOUR_MS) }, (_, index) =>
    formatTime(start + index * HOUR_MS, format).replace(':00 ', ' '),
  );

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {labels.map((label, index) => (
        <HourLine key={index} label={label} top={index * TIMELINE_HOUR_HEIGHT} lineOpacity={0.6} />
      ))}
      {now >= start && now < end && (
        <View style={[styles.now, { top: toTimelinePoints(now - start) - 1 }]} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  now: {
    position: 'absolute',
    left: GUTTER_WIDTH - SPACING.xs,
    right: 0,
    height: 2,
    backgroundColor: colors.error,
  },
}));
