import { Touchable } from '@Components/Touchable';
import type { ScheduleItem, TimeFormatOptions } from '@daylark/core';
import { useTheme } from '@Hooks/useTheme';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { formatItemLabel } from './formatScheduleItem';
import { getItemFill } from './itemAppearance';
import { getTileHitSlop, type TileFrame, toTileStyle, useTileStyles } from './tileStyles';
import { DetailedTileText, TileTitle } from './TileText';
import { NARROW_TILE_WIDTH } from './timeGridMetrics';

type EventTileProps = TileFrame & {
  item: ScheduleItem;
  /** In points. Without it the tile is never treated as narrow. */
  parentWidth?: number;
  /** Adds the time and the location; a narrow tile has room for the title only. */
  showsDetails: boolean;
  hidesTitle?: boolean;
  isDimmed?: boolean;
  timeFormat: TimeFormatOptions;
  onPress?: (item: ScheduleItem) => void;
};

/** Every item is rebuilt each minute and after any edit, so items are compared by their fields. */
function arePropsEqual(
  { item: previousItem, ...previousProps }: EventTileProps,
  { item, ...props }: EventTileProps,
): boolean {
  return shallowEqual(previousItem, item) && shallowEqual(previousProps, props);
}

export const EventTile = memo(function EventTile({
  item,
  parentWidth = Infinity,
  showsDetails,
  hidesTitle,
  isDimmed,
  timeFormat,
  onPress,
  ...frame
}: EventTileProps): ReactElement {
  const styles = useTileStyles();
  const theme = useTheme();
  const { height, width } = frame;
  const isNarrow = width * parentWidth < NARROW_TILE_WIDTH;

  return (
    <Touchable
      aria-label={formatItemLabel(item, timeFormat)}
      disabled={!onPress}
      hitSlop={getTileHitSlop(frame)}
      onPress={() => onPress?.(item)}
      style={[
        styles.tile,
        isNarrow && styles.narrowTile,
        !item.block && [
          isNarrow ? styles.narrowEdge : styles.edge,
          { borderLeftColor: theme.getAccent(item.color) },
        ],
        isDimmed && styles.dimmed,
        { ...toTileStyle(frame), backgroundColor: getItemFill(item, theme) },
      ]}
    >
      {showsDetails ? (
        <DetailedTileText item={item} tileHeight={height} timeFormat={timeFormat} />
      ) : (
        !hidesTitle && <TileTitle item={item} tileHeight={height} isNarrow={isNarrow} />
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
