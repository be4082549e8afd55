import { AppText } from '@Components/AppText';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import { RADIUS, SPACING } from '@Constants/Theme';
import {
  formatLongDate,
  formatTime,
  type Hold,
  type LocalDate,
  type ScheduleItem,
  type TimeFormatOptions,
} from '@daylark/core';
import { HoldTile } from '@Features/Offers/HoldTile';
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { EventTile } from './EventTile';
import { type ColumnDay, type ColumnEntry, layoutColumn } from './layoutColumn';
import { OverflowTile } from './OverflowTile';
import { type GridRange, type GridTile, toGridMin } from './timeGridLayout';
import { MIN_LANE_WIDTH, NARROW_TILE_WIDTH, toFrame, toPoints } from './timeGridMetrics';

type DayColumnProps = {
  day: ColumnDay;
  /** In points. */
  width: number;
  /** The points at the start of the column that a hold leaves uncovered. */
  holdInset: number;
  /** The item that is being dragged to another time. */
  dimmedItemId?: string;
  /** The part of the column in the viewport. Other tiles mount after a new page has painted. */
  visibleRange: GridRange;
  now: number;
  timeFormat: TimeFormatOptions;
  onPressItem: (item: ScheduleItem) => void;
  onPressHold: (hold: Hold) => void;
  onPressOverflow: (date: LocalDate, entries: readonly ColumnEntry[]) => void;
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
  holdInset,
  dimmedItemId,
  visibleRange,
  now,
  timeFormat,
  onPressItem,
  onPressHold,
  onPressOverflow,
  children,
}: DayColumnProps): ReactElement {
  const user = useUser();
  const styles = useStyles();
  const tiles = layoutColumn(day, width);
  const pageKey = `${day.date} ${width}`;
  const hasPainted = useDeferredValue(pageKey, '') === pageKey;
  const defersTitles = !hasPainted && tiles.length > MAX_UNCROWDED_TILE_COUNT;
  const isMounted = ({ startMin, endMin }: GridRange): boolean =>
    hasPainted || (startMin < visibleRange.endMin && endMin > visibleRange.startMin);

  function renderTile(tile: GridTile<ColumnEntry>): ReactElement {
    const { item, overflowItems } = tile;
    // An added item leaves the other tiles as they are, and a change of date reuses most.
    const key = `${tile.startMin} ${tile.left}`;
    const tileProps = { ...toFrame(tile), left: tile.left, width: tile.width, timeFormat };
    if (overflowItems) {
      const onPress = (): void => onPressOverflow(day.date, overflowItems);
      return <OverflowTile key={key} items={overflowItems} {...tileProps} onPress={onPress} />;
    }
    return 'offer' in item ? (
      <HoldTile
        key={key}
        hold={item}
        {...tileProps}
        parentWidth={width}
        leftInset={holdInset}
        onPress={onPressHold}
      />
    ) : (
      <EventTile
        key={key}
        item={item}
        {...tileProps}
        parentWidth={width}
        showsDetails={tile.width * width >= MIN_DETAILED_WIDTH}
        hidesTitle={defersTitles && tile.width * width < MIN_LANE_WIDTH}
        isDimmed={item.id === dimmedItemId}
        onPress={onPressItem}
      />
    );
  }

  return (
    <View role="group" aria-label={formatLongDate(day.date, user)} style={{ width }}>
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
