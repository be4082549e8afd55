import { Touchable } from '@Components/Touchable';
import { SCHEDULE_TEXT as TEXT } from '@Constants/Text/schedule';
import { FONTS, SPACING } from '@Constants/Theme';
import type { Interval, TimeFormatOptions } from '@daylark/core';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { formatCombinedTime } from './formatScheduleItem';
import { getTileHitSlop, type TileFrame, toTileStyle, useTileStyles } from './tileStyles';

type OverflowTileProps = TileFrame & {
  items: readonly Interval[];
  timeFormat: TimeFormatOptions;
  onPress: () => void;
};

/** Counts the overlapping items for which a column has no lane. */
export function OverflowTile({
  items,
  timeFormat,
  onPress,
  ...frame
}: OverflowTileProps): ReactElement {
  const tileStyles = useTileStyles();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={TEXT.moreItems(items.length, formatCombinedTime(items, timeFormat))}
      hitSlop={getTileHitSlop(frame)}
      onPress={onPress}
      style={[tileStyles.tile, tileStyles.narrowTile, styles.tile, toTileStyle(frame)]}
    >
      <Text numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1} style={styles.count}>
        {TEXT.moreCount(items.length)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, getTint }) => ({
  tile: { paddingHorizontal: 0, backgroundColor: getTint('textMuted', 0.2) },
  count: {
    marginTop: SPACING.xxs,
    color: colors.text,
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 13,
    letterSpacing: -0.5,
    textAlign: 'center',
  },
}));
