import { AppText } from '@Components/AppText';
import { COMPACT_FONT_SCALE, FONTS, RADIUS, SPACING } from '@Constants/Theme';
import {
  formatTimeRange,
  type Interval,
  mergeIntervals,
  MINUTE_MS,
  type ScheduleItem,
  type TimeFormatOptions,
} from '@daylark/core';
import { EventTile } from '@Features/Events/EventTile';
import type { GridTile } from '@Features/Events/timeGridLayout';
import type { GridFrame } from '@Features/Events/timeGridMetrics';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PickerDay } from '../pickerDays';
import { toTimelinePoints } from '../timelineMetrics';

type TimelineEventsProps = {
  axisStart: number;
  tiles: readonly GridTile<ScheduleItem>[];
  day: PickerDay;
  format: TimeFormatOptions;
};

/** The user's events and free time, with the selected slots drawn at their full length. */
export function TimelineEvents({
  axisStart,
  tiles,
  day,
  format,
}: TimelineEventsProps): ReactElement {
  const styles = useStyles();
  // A taken slot is omitted, because it would cover the event that it conflicts with.
  const pickedIntervals = mergeIntervals(
    day.selectedSlots.filter((selectedSlot) => !selectedSlot.problem),
  );

  function getFrame({ start, end }: Interval): GridFrame {
    return {
      top: toTimelinePoints(start - axisStart) + SPACING.xxs,
      height: toTimelinePoints(end - start) - SPACING.xs,
    };
  }

  return (
    <View style={styles.column}>
      {day.freeIntervals.map((interval) => (
        <View key={interval.start} style={[styles.free, getFrame(interval)]} />
      ))}
      {tiles.map(({ item, startMin, endMin, left, width }) => (
        <EventTile
          key={item.id}
          item={item}
          top={toTimelinePoints(startMin * MINUTE_MS)}
          height={toTimelinePoints((endMin - startMin) * MINUTE_MS)}
          left={left}
          width={width}
          showsDetails={width === 1}
          timeFormat={format}
        />
      ))}
      {pickedIntervals.map((interval) => (
        <View key={interval.start} aria-hidden style={[styles.selectedSlot, getFrame(interval)]}>
          <AppText
            variant="caption"
            color="primaryText"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.slotText}
          >
            {formatTimeRange(interval, format)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, getTint }) => ({
  column: { flex: 1 },
  free: {
    position: 'absolute',
    left: 1,
    width: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: getTint('success', 0.65),
  },
  selectedSlot: {
    position: 'absolute',
    left: 1,
    right: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryText,
    borderRadius: RADIUS.sm,
    backgroundColor: getTint('primaryText'),
  },
  slotText: { fontFamily: FONTS.semiBold },
}));
