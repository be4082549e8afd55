import { Touchable } from '@Components/Touchable';
import { RADIUS, SIZES, SPACING } from '@Constants/Theme';
import type { ScheduleItem, TimeFormatOptions } from '@daylark/core';
import { useTheme } from '@Hooks/useTheme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { formatItemLabel } from './formatScheduleItem';
import { getItemFill } from './itemAppearance';
import { DetailedTileText, TileTitle } from './TileText';
import { type GridFrame, NARROW_TILE_WIDTH, toPercent } from './timeGridMetrics';

type EventTileProps = GridFrame & {
  item: ScheduleItem;
  /** `left` and `width` are fractions of the parent's width. */
  left: number;
  width: number;
  /** In points. Without it the tile is never treated as narrow. */
  parentWidth?: number;
  /** Adds the time and the location; a narrow tile has room for the title only. */
  showsDetails: boolean;
  isDimmed?: boolean;
  timeFormat: TimeFormatOptions;
  onPress?: (item: ScheduleItem) => void;
};

/** Below this width, in points, no legible part of a title fits. */
const MIN_TITLED_WIDTH = 18;
const NARROW_RADIUS = 6;

/** Every item is rebuilt each minute and after any edit, so items are compared by their fields. */
function arePropsEqual(
  { item: previousItem, ...previousProps }: EventTileProps,
  { item, ...props }: EventTileProps,
): boolean {
  return shallowEqual(previousItem, item) && shallowEqual(previousProps, props);
}

export const EventTile = memo(function EventTile({
  item,
  top,
  height,
  left,
  width,
  parentWidth = Infinity,
  showsDetails,
  isDimmed,
  timeFormat,
  onPress,
}: EventTileProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const tileWidth = width * parentWidth;
  const isNarrow = tileWidth < NARROW_TILE_WIDTH;
  const verticalSlop = Math.max(0, (SIZES.touchTarget - height) / 2);

  return (
    <Touchable
      aria-label={formatItemLabel(item, timeFormat)}
      disabled={!onPress}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
      onPress={() => onPress?.(item)}
      style={[
        styles.tile,
        isNarrow && styles.narrowTile,
        isDimmed && styles.dimmed,
        {
          top,
          height,
          left: toPercent(left),
          width: toPercent(width),
          backgroundColor: getItemFill(item, theme),
        },
      ]}
    >
      {showsDetails ? (
        <DetailedTileText item={item} tileHeight={height} timeFormat={timeFormat} />
      ) : (
        tileWidth >= MIN_TITLED_WIDTH && (
          <TileTitle item={item} tileHeight={height} isNarrow={isNarrow} />
        )
      )}
      {item.block && (
        <View
          style={[
            styles.blockOutline,
            isNarrow && styles.narrowOutline,
            { borderColor: theme.getAccent(item.color) },
          ]}
        />
      )}
    </Touchable>
  );
}, arePropsEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    position: 'absolute',
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm - 1,
    // The border is the gap between tiles, which saves a view for each of a week's many tiles.
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: RADIUS.sm + 1,
    // Overrides the dimming of a disabled Touchable: a tile without onPress is content.
    opacity: 1,
  },
  narrowTile: { paddingHorizontal: 3, borderRadius: NARROW_RADIUS + 1 },
  dimmed: { opacity: 0.35 },
  blockOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.sm,
  },
  narrowOutline: { borderRadius: NARROW_RADIUS },
}));
