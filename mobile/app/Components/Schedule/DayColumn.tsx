import { AppText } from '@Components/AppText';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import { RADIUS, SPACING } from '@Constants/Theme';
import {
  formatLongDate,
  formatTime,
  type ScheduleItem,
  type TimeFormatOptions,
} from '@daylark/core';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { type ReactElement, type ReactNode, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';

import { EventTile } from './EventTile';
import { type GridDay, type GridRange, layoutTimedTiles, toGridMin } from './timeGridLayout';
import { MIN_TILE_MIN, NARROW_TILE_WIDTH, toFrame, toPoints } from './timeGridMetrics';

type DayColumnProps = {
  day: GridDay;
  /** In points. */
  width: number;
  items: readonly ScheduleItem[];
  /** The item that is being dragged to another time. */
  dimmedItemId?: string;
  /** The part of the column in the viewport. Other tiles mount after a new date has painted. */
  visibleRange: GridRange;
  now: number;
  timeFormat: TimeFormatOptions;
  onPressItem: (item: ScheduleItem) => void;
  /** Drawn above the hour lines and below the items. */
  children?: ReactNode;
};

const NOW_DOT_SIZE = 10;

/** The smallest width, in points, at which a tile shows its time. */
const MIN_DETAILED_WIDTH = 122;

export function DayColumn({
  day,
  width,
  items,
  dimmedItemId,
  visibleRange,
  now,
  timeFormat,
  onPressItem,
  children,
}: DayColumnProps): ReactElement {
  const styles = useStyles();
  const tiles = useMemo(() => layoutTimedTiles(items, day, MIN_TILE_MIN), [items, day]);
  const hasPainted = useDeferredValue(day.date, '') === day.date;
  const isMounted = ({ startMin, endMin }: GridRange): boolean =>
    hasPainted || (startMin < visibleRange.endMin && endMin > visibleRange.startMin);

  return (
    <View role="group" aria-label={formatLongDate(day.date)} style={{ width }}>
      {day.clockChange && (
        <View style={[styles.clockChange, toFrame(day.clockChange)]}>
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={4}
            style={width < NARROW_TILE_WIDTH ? styles.narrowClockText : styles.clockText}
          >
            {SCHEDULE_TEXT.clockChange[day.clockChange.direction]}
          </AppText>
        </View>
      )}
      {children}
      {tiles.map(
        (tile, index) =>
          isMounted(tile) && (
            <EventTile
              // Keyed by position, so that a change of date updates the tiles and mounts few.
              key={index}
              item={tile.item}
              {...toFrame(tile)}
              left={tile.left}
              width={tile.width}
              parentWidth={width}
              showsDetails={tile.width * width >= MIN_DETAILED_WIDTH}
              isDimmed={tile.item.id === dimmedItemId}
              timeFormat={timeFormat}
              onPress={onPressItem}
            />
          ),
      )}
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
  clockChange: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  clockText: { paddingHorizontal: SPACING.sm },
  narrowClockText: { paddingLeft: SPACING.xxs, fontSize: 11, lineHeight: 13, letterSpacing: 0 },
  now: {
    position: 'absolute',
    left: 0,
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
