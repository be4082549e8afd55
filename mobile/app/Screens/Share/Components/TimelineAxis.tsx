import { AppText } from '@Components/AppText';
import { GUTTER_WIDTH } from '@Components/Schedule/timeGridMetrics';
import { COMPACT_FONT_SCALE, SPACING } from '@Constants/Theme';
import { formatTime, HOUR_MS, type Interval, type TimeFormatOptions } from '@daylark/core';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TIMELINE_HOUR_HEIGHT, toTimelinePoints } from '../timelineMetrics';

type TimelineAxisProps = Interval & { now: number; format: TimeFormatOptions };

const ROW_HEIGHT = 24;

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
        <View
          key={index}
          style={[styles.row, { top: index * TIMELINE_HOUR_HEIGHT - ROW_HEIGHT / 2 }]}
        >
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
          <View style={styles.line} />
        </View>
      ))}
      {now >= start && now < end && (
        <View style={[styles.now, { top: toTimelinePoints(now - start) - 1 }]} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { width: GUTTER_WIDTH, paddingRight: SPACING.sm, fontSize: 13, textAlign: 'right' },
  line: { flex: 1, height: 1, backgroundColor: colors.border, opacity: 0.6 },
  now: {
    position: 'absolute',
    left: GUTTER_WIDTH - SPACING.xs,
    right: 0,
    height: 2,
    backgroundColor: colors.error,
  },
}));
