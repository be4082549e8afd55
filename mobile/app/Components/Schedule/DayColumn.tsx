import { AppText } from '@Components/AppText';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import { RADIUS, SPACING } from '@Constants/Theme';
import {
  formatLongDate,
  formatTime,
  type LocalDate,
  type ScheduleItem,
  type TimeFormatOptions,
} from '@daylark/core';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { EventTile } from './EventTile';
import { OverflowTile } from './OverflowTile';
import {
  type GridDay,
  type GridRange,
  type GridTile,
  layoutTimedTiles,
  toGridMin,
} from './timeGridLayout';
import {
  getMaxLaneCount,
  MIN_LANE_WIDTH,
  MIN_TILE_MIN,
  NARROW_TILE_WIDTH,
  toFrame,
  toPoints,
} from './timeGridMetrics';

type DayColumnProps = {
  day: GridDay;
  /** In points. */
  width: number;
  items: readonly ScheduleItem[];
  /** The item that is being dragged to another time. */
  dimmedItemId?: string;
  /** The part of the column in the viewport. Other tiles mount after a new page has painted. */
  visibleRange: GridRange;
  now: number;
  timeFormat: TimeFormatOptions;
  onPressItem: (item: ScheduleItem) => void;
  onPressOverflow: (date: LocalDate, items: readonly ScheduleItem[]) => void;
  /** Drawn above the hour lines and below the items. */
  children?: ReactNode;
};

const NOW_DOT_SIZE = 10;

/** The smallest width, in points, at which a tile shows its time. */
const MIN_DETAILED_WIDTH = 122;

/** With more tiles, the first letters that the narrowest ones show mount after the first paint. */
const MAX_UNCROWDED_TILE_COUNT = 20;

export function DayColumn({
  day,
  width,
  items,
  dimmedItemId,
  visibleRange,
  now,
  timeFormat,
  onPressItem,
  onPressOverflow,
  children,
}: DayColumnProps): ReactElement {
  const styles = useStyles();
  const tiles = layoutTimedTiles(items, day, MIN_TILE_MIN, getMaxLaneCount(width));
  const pageKey = `${day.date} ${width}`;
  const hasPainted = useDeferredValue(pageKey, '') === pageKey;
  const defersTitles = !hasPainted && tiles.length > MAX_UNCROWDED_TILE_COUNT;
  const isMounted = ({ startMin, endMin }: GridRange): boolean =>
    hasPainted || (startMin < visibleRange.endMin && endMin > visibleRange.startMin);

  function renderTile(tile: GridTile<ScheduleItem>): ReactElement {
    const { item, overflowItems } = tile;
    // An added item leaves the other tiles as they are, and a change of date reuses most.
    const key = `${tile.startMin} ${tile.left}`;
    const frame = { ...toFrame(tile), left: tile.left, width: tile.width };
    return overflowItems ? (
      <OverflowTile
        key={key}
        items={overflowItems}
        {...frame}
        timeFormat={timeFormat}
        onPress={() => onPressOverflow(day.date, overflowItems)}
      />
    ) : (
      <EventTile
        key={key}
        item={item}
        {...frame}
        parentWidth={width}
        showsDetails={tile.width * width >= MIN_DETAILED_WIDTH}
        hidesTitle={defersTitles && tile.width * width < MIN_LANE_WIDTH}
        isDimmed={item.id === dimmedItemId}
        timeFormat={timeFormat}
        onPress={onPressItem}
      />
    );
  }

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
      {tiles.filter(isMounted).map(renderTile)}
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
