import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { type GridDay, layoutTiles } from '@Components/Schedule/timeGridLayout';
import { MIN_TILE_MIN, toFrame, toPercent } from '@Components/Schedule/timeGridMetrics';
import { Touchable } from '@Components/Touchable';
import { OFFERS_TEXT as TEXT } from '@Constants/Text/offers';
import { COMPACT_FONT_SCALE, RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { formatTimeRange, type Hold } from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HOLD_ICON } from './offerPhase';
import { useOfferNavigation } from './useOfferNavigation';

type HoldOverlayProps = {
  day: GridDay;
  holds: readonly Hold[];
  /** Points left uncovered at the start of the column. */
  leftInset?: number;
};

/** Draws held slots in a TimeGrid column. Each opens its offer. */
export function HoldOverlay({ day, holds, leftInset = 0 }: HoldOverlayProps): ReactElement {
  const styles = useStyles();
  const user = useUser();
  const { openOffer } = useOfferNavigation();

  return (
    <View style={[styles.overlay, { left: leftInset }]}>
      {layoutTiles(holds, day, MIN_TILE_MIN).map((tile) => {
        const { offer, start } = tile.item;
        const frame = toFrame(tile);
        const title = TEXT.heldFor(offer.label);
        const verticalSlop = Math.max(0, (SIZES.touchTarget - frame.height) / 2);
        return (
          <Touchable
            key={`${offer.id}-${start}`}
            aria-label={`${title}, ${formatTimeRange(tile.item, user)}`}
            hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
            onPress={() => openOffer(offer.id)}
            style={[
              styles.target,
              frame,
              { left: toPercent(tile.left), width: toPercent(tile.width) },
            ]}
          >
            <View style={styles.tile}>
              <Icon name={HOLD_ICON} size={14} color="primaryText" />
              <AppText
                variant="caption"
                color="primaryText"
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </AppText>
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
  title: { flex: 1 },
}));
