import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { OFFERS_TEXT as TEXT } from '@Constants/Text/offers';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '@Constants/Theme';
import { formatTimeRange, type Hold, type TimeFormatOptions } from '@daylark/core';
import { getTileHitSlop, type TileFrame, toTileStyle } from '@Features/Events/tileStyles';
import { NARROW_TILE_WIDTH } from '@Features/Events/timeGridMetrics';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HOLD_ICON } from './offerPhase';

type HoldTileProps = TileFrame & {
  hold: Hold;
  /** In points. */
  parentWidth: number;
  /** The points that a full-width tile leaves uncovered at the start of its column. */
  leftInset: number;
  timeFormat: TimeFormatOptions;
  onPress: (hold: Hold) => void;
};

export function HoldTile({
  hold,
  parentWidth,
  leftInset,
  timeFormat,
  onPress,
  ...frame
}: HoldTileProps): ReactElement {
  const styles = useStyles();
  const title = TEXT.heldFor(hold.offer.label);
  const inset = frame.width === 1 ? leftInset / parentWidth : 0;
  const width = frame.width - inset;
  const isNarrow = width * parentWidth < NARROW_TILE_WIDTH;

  return (
    <Touchable
      aria-label={`${title}, ${formatTimeRange(hold, timeFormat)}`}
      hitSlop={getTileHitSlop(frame)}
      onPress={() => onPress(hold)}
      style={[styles.target, toTileStyle({ ...frame, left: frame.left + inset, width })]}
    >
      <View style={[styles.tile, isNarrow && styles.narrowTile]}>
        <Icon name={HOLD_ICON} size={14} color="primaryText" />
        {!isNarrow && (
          <AppText
            variant="caption"
            color="primaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {inset > 0 ? title : hold.offer.label || title}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ getTint }) => ({
  target: { position: 'absolute', padding: 1 },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dotted',
    borderRadius: RADIUS.sm,
    borderColor: getTint('primaryText', 0.6),
    backgroundColor: getTint('primaryText', 0.07),
  },
  narrowTile: { justifyContent: 'center', paddingHorizontal: 0 },
  title: { flex: 1 },
}));
