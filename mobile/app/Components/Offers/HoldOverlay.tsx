import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { getTileHitSlop, toTileStyle } from '@Components/Schedule/tileStyles';
import { type GridDay, layoutTiles } from '@Components/Schedule/timeGridLayout';
import { MIN_TILE_MIN, NARROW_TILE_WIDTH, toFrame } from '@Components/Schedule/timeGridMetrics';
import { Touchable } from '@Components/Touchable';
import { OFFERS_TEXT as TEXT } from '@Constants/Text/offers';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '@Constants/Theme';
import { formatTimeRange, type Hold } from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HOLD_ICON } from './offerPhase';

type HoldOverlayProps = {
  day: GridDay;
  holds: readonly Hold[];
  /** Points left uncovered at the start of the column. */
  leftInset: number;
  /** The column's width in points. */
  width: number;
  onPress: (hold: Hold) => void;
};

/** Draws held slots in a DayColumn. */
export function HoldOverlay({
  day,
  holds,
  leftInset,
  width,
  onPress,
}: HoldOverlayProps): ReactElement {
  const styles = useStyles();
  const user = useUser();

  return (
    <View style={[styles.overlay, { left: leftInset }]}>
      {layoutTiles(holds, day, MIN_TILE_MIN).map((tile) => {
        const { offer, start } = tile.item;
        const frame = toFrame(tile);
        const title = TEXT.heldFor(offer.label);
        const isNarrow = (width - leftInset) * tile.width < NARROW_TILE_WIDTH;
        return (
          <Touchable
            key={`${offer.id}-${start}`}
            aria-label={`${title}, ${formatTimeRange(tile.item, user)}`}
            hitSlop={getTileHitSlop(frame)}
            onPress={() => onPress(tile.item)}
            style={[styles.target, toTileStyle({ ...tile, ...frame })]}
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
                  {leftInset > 0 ? title : offer.label || title}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ getTint }) => ({
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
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
