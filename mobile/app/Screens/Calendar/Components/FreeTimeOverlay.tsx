import { AppText } from '@Components/AppText';
import { CALENDAR_TEXT } from '@Constants/Text/calendar';
import { COMPACT_FONT_SCALE } from '@Constants/Theme';
import { formatDuration, getDurationMin, type Interval } from '@daylark/core';
import { toGridRange } from '@Features/Events/timeGridLayout';
import { type GridFrame, toFrame, toPoints } from '@Features/Events/timeGridMetrics';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DaySchedule } from '../daySchedule';
import { useStyles } from '../styles';

/** The width, in points, that the longest label needs. */
export const FREE_LABEL_WIDTH = 96;

const MIN_LABELLED_HEIGHT = toPoints(30);

/** Labels the free intervals between a day's items. */
export function FreeTimeOverlay({ day }: { day: DaySchedule }): ReactNode {
  const styles = useStyles();
  const getFrame = (interval: Interval): GridFrame => toFrame(toGridRange(interval, day));
  return day.freeTime?.freeIntervals
    .filter((interval) => getFrame(interval).height >= MIN_LABELLED_HEIGHT)
    .map((interval) => (
      <View key={interval.start} style={[styles.freeInterval, getFrame(interval)]}>
        <View style={styles.freeLine} />
        <AppText
          variant="caption"
          color="success"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.freeLabel}
        >
          {CALENDAR_TEXT.freeTime(formatDuration(getDurationMin(interval)))}
        </AppText>
      </View>
    ));
}
