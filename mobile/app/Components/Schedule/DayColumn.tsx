import { AppText } from '@Components/AppText';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import { RADIUS, SPACING } from '@Constants/Theme';
import {
  formatLongDate,
  formatTime,
  type Interval,
  type ScheduleItem,
  type TimeFormatOptions,
} from '@daylark/core';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';

import { EventTile } from './EventTile';
import { fromGridMin, type GridDay, layoutTiles, toGridMin, toGridRange } from './timeGridLayout';
import { type GridFrame, MIN_TILE_MIN, toFrame, toPoints } from './timeGridMetrics';

export type OverlayContext = {
  day: GridDay;
  /** The `top` and `height` of an absolutely positioned view that covers `interval` on `day`. */
  getFrame: (interval: Interval) => GridFrame;
};

export type DayColumnProps = {
  day: GridDay;
  columnCount: number;
  items: readonly ScheduleItem[];
  now: number;
  timeFormat: TimeFormatOptions;
  onPressItem?: (item: ScheduleItem) => void;
  /** Receives the start of the half hour under a long press on empty space. */
  onLongPressTime?: (time: number) => void;
  /** Draws in each column, above the hour lines and below the items. */
  renderOverlay?: (context: OverlayContext) => ReactNode;
};

const PRESS_STEP_MIN = 30;
const NOW_DOT_SIZE = 10;

/** The smallest fraction of the grid's width at which a tile shows its time. */
const MIN_DETAILED_WIDTH = 1 / 2;

export function DayColumn({
  day,
  columnCount,
  items,
  now,
  timeFormat,
  onPressItem,
  onLongPressTime,
  renderOverlay,
}: DayColumnProps): ReactElement {
  const styles = useStyles();
  const tiles = useMemo(() => layoutTiles(items, day, MIN_TILE_MIN), [items, day]);

  function handleLongPress({ nativeEvent }: GestureResponderEvent): void {
    const stepIndex = Math.floor(nativeEvent.locationY / toPoints(PRESS_STEP_MIN));
    onLongPressTime?.(fromGridMin(stepIndex * PRESS_STEP_MIN, day));
  }

  return (
    <View role="group" aria-label={formatLongDate(day.date)} style={styles.column}>
      {onLongPressTime && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onLongPress={handleLongPress}
          style={StyleSheet.absoluteFill}
        />
      )}
      {day.clockChange && (
        <View style={[styles.clockChange, toFrame(day.clockChange)]}>
          <AppText variant="caption" color="textMuted" numberOfLines={3}>
            {SCHEDULE_TEXT.clockChange[day.clockChange.direction]}
          </AppText>
        </View>
      )}
      {renderOverlay?.({ day, getFrame: (interval) => toFrame(toGridRange(interval, day)) })}
      {tiles.map((tile) => (
        <EventTile
          key={tile.item.id}
          item={tile.item}
          {...toFrame(tile)}
          left={tile.left}
          width={tile.width}
          showsDetails={tile.width / columnCount >= MIN_DETAILED_WIDTH}
          timeFormat={timeFormat}
          onPress={onPressItem}
        />
      ))}
      {now >= day.start && now < day.end && (
        <View
          accessible
          role="img"
          aria-label={SCHEDULE_TEXT.now(formatTime(now, timeFormat))}
          style={[styles.now, { top: toPoints(toGridMin(now, day)) - NOW_DOT_SIZE / 2 }]}
        >
          <View style={styles.nowDot} />
          <View style={styles.nowLine} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1 },
  clockChange: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  now: {
    position: 'absolute',
    left: -NOW_DOT_SIZE / 2,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.error,
  },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.error },
}));
