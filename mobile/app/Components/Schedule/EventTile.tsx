import { AppText } from '@Components/AppText';
import { Icon, type IconName } from '@Components/Icon';
import { SyncMarker } from '@Components/Sync/SyncMarker';
import { Touchable } from '@Components/Touchable';
import { COMPACT_FONT_SCALE, FONTS, RADIUS, SIZES, SPACING } from '@Constants/Theme';
import type { BlockStatus, ScheduleItem, TimeFormatOptions } from '@daylark/core';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatItemLabel, formatItemTime } from './formatScheduleItem';
import { type GridFrame, toPercent } from './timeGridMetrics';

type EventTileProps = GridFrame & {
  item: ScheduleItem;
  /** `left` and `width` are fractions of the parent's width. */
  left: number;
  width: number;
  /** Adds the time and the location; a narrow tile has room for the title only. */
  showsDetails: boolean;
  timeFormat: TimeFormatOptions;
  onPress?: (item: ScheduleItem) => void;
};

const LINE_HEIGHT = 17;
const TILE_GAP = 2;

const STATUS_ICONS: Partial<Record<BlockStatus, IconName>> = {
  completed: 'check-circle',
  missed: 'clock-alert-outline',
};

export function EventTile({
  item,
  top,
  height,
  left,
  width,
  showsDetails,
  timeFormat,
  onPress,
}: EventTileProps): ReactElement {
  const { getAccent, getTint } = useTheme();
  const lineCount = Math.max(1, Math.floor((height - TILE_GAP - SPACING.sm) / LINE_HEIGHT));
  const isSingleLine = lineCount === 1;
  const statusIcon = item.block && STATUS_ICONS[item.block.status];
  const verticalSlop = Math.max(0, (SIZES.touchTarget - height) / 2);
  const fill = item.block
    ? [styles.block, { backgroundColor: getTint(item.color), borderColor: getAccent(item.color) }]
    : { backgroundColor: getTint(item.color, item.busy ? 0.26 : 0.15) };

  return (
    <Touchable
      aria-label={formatItemLabel(item, timeFormat)}
      disabled={!onPress}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
      onPress={() => onPress?.(item)}
      style={[styles.target, { top, height, left: toPercent(left), width: toPercent(width) }]}
    >
      <View style={[styles.tile, fill, isSingleLine && styles.singleLineTile]}>
        <View style={styles.titleRow}>
          {statusIcon && <Icon name={statusIcon} size={15} color={getAccent(item.color)} />}
          <AppText
            variant="caption"
            numberOfLines={showsDetails ? Math.max(1, lineCount - 1) : lineCount}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {item.title}
            {showsDetails && isSingleLine && (
              <AppText
                variant="caption"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.details}
              >
                {`  ${formatItemTime(item, timeFormat)}`}
              </AppText>
            )}
          </AppText>
          {showsDetails && <SyncMarker recordId={item.id} />}
        </View>
        {showsDetails && !isSingleLine && (
          <AppText
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.details}
          >
            {[formatItemTime(item, timeFormat), item.event?.location].filter(Boolean).join(' · ')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // `opacity` overrides the dimming of a disabled Touchable: a tile without onPress is content.
  target: { position: 'absolute', padding: TILE_GAP / 2, opacity: 1 },
  tile: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
  singleLineTile: { justifyContent: 'center', paddingVertical: 0 },
  block: { borderWidth: 1, borderStyle: 'dashed', paddingHorizontal: SPACING.sm - 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flex: 1, fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: LINE_HEIGHT },
  details: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: LINE_HEIGHT },
});
