import { AppText } from '@Components/AppText';
import { COMPACT_FONT_SCALE, SPACING } from '@Constants/Theme';
import { type ClockFormat, formatWallTime, fromMinuteOfDay } from '@daylark/core';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER_WIDTH, HOUR_HEIGHT } from './timeGridMetrics';

const HOURS = Array.from({ length: 25 }, (_, hour) => hour);
const ROW_HEIGHT = 24;

function formatHour(hour: number, clockFormat: ClockFormat): string {
  const time = formatWallTime(fromMinuteOfDay((hour % 24) * 60), clockFormat);
  return clockFormat === '12h' ? time.replace(':00', '') : time;
}

export const HourAxis = memo(function HourAxis(props: { clockFormat: ClockFormat }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOURS.map((hour) => (
        <View key={hour} style={[styles.row, { top: hour * HOUR_HEIGHT - ROW_HEIGHT / 2 }]}>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {formatHour(hour, props.clockFormat)}
          </AppText>
          <View style={styles.line} />
        </View>
      ))}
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
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
