import { RADIUS, SIZES, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { Insets, ViewStyle } from 'react-native';

import { type GridFrame, toPercent } from './timeGridMetrics';

/** `left` and `width` are fractions of the parent's width. */
export type TileFrame = GridFrame & { left: number; width: number };

const NARROW_RADIUS = 6;
const EDGE_RADIUS = 3;

export function toTileStyle({ top, height, left, width }: TileFrame): ViewStyle {
  return { top, height, left: toPercent(left), width: toPercent(width) };
}

export function getTileHitSlop({ height }: GridFrame): Insets {
  const verticalSlop = Math.max(0, (SIZES.touchTarget - height) / 2);
  return { top: verticalSlop, bottom: verticalSlop };
}

export const useTileStyles = createThemedStyles(({ colors }) => ({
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
  edge: {
    borderLeftWidth: 3,
    borderTopLeftRadius: EDGE_RADIUS,
    borderBottomLeftRadius: EDGE_RADIUS,
  },
  narrowEdge: {
    paddingLeft: 2,
    borderLeftWidth: 2,
    borderTopLeftRadius: EDGE_RADIUS,
    borderBottomLeftRadius: EDGE_RADIUS,
  },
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
