import { Icon } from '@Components/Icon';
import { COMPACT_FONT_SCALE, FONTS, SPACING } from '@Constants/Theme';
import type { ScheduleItem, TimeFormatOptions } from '@daylark/core';
import { SyncMarker } from '@Features/Sync/SyncMarker';
import { useTheme } from '@Hooks/useTheme';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatItemTime } from './formatScheduleItem';
import { getStatusIcon } from './itemAppearance';
import { estimateLongestWordWidth } from './textWidths';

type TileTextProps = { item: ScheduleItem; tileHeight: number };

const LINE_HEIGHT = 17;
const COMPACT_LINE_HEIGHT = 16;
const NARROW_LINE_HEIGHT = 13;
const MAX_SINGLE_LINE_HEIGHT = 36;

function countLines(tileHeight: number, lineHeight: number): number {
  return Math.max(1, Math.floor((tileHeight - 6) / lineHeight));
}

/** Centres the line of a short tile, and insets the first line of a tall one. */
function getTopMargin(tileHeight: number, lineHeight: number): number {
  return tileHeight > MAX_SINGLE_LINE_HEIGHT ? SPACING.xs : (tileHeight - lineHeight) / 2 - 1;
}

function StatusIcon({ item, size }: { item: ScheduleItem; size: number }): ReactElement | null {
  const { getAccent } = useTheme();
  const name = getStatusIcon(item);
  return name ? <Icon name={name} size={size} color={getAccent(item.color)} /> : null;
}

/** A narrow tile clips a long word at its edge, which reads better than a break inside the word. */
export function TileTitle({
  item,
  tileHeight,
  isNarrow,
}: TileTextProps & { isNarrow: boolean }): ReactElement {
  const styles = useStyles();
  const { compactFontScale } = useTheme();
  const lineHeight = (isNarrow ? NARROW_LINE_HEIGHT : COMPACT_LINE_HEIGHT) * compactFontScale;
  return (
    <Text
      numberOfLines={countLines(tileHeight, lineHeight)}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={
        isNarrow
          ? [
              styles.narrowTitle,
              { minWidth: estimateLongestWordWidth(item.title) * compactFontScale },
            ]
          : [styles.compactTitle, { marginTop: getTopMargin(tileHeight, lineHeight) }]
      }
    >
      {getStatusIcon(item) && (
        <>
          <StatusIcon item={item} size={isNarrow ? 11 : 13} />{' '}
        </>
      )}
      {item.title}
    </Text>
  );
}

export function DetailedTileText({
  item,
  tileHeight,
  timeFormat,
}: TileTextProps & { timeFormat: TimeFormatOptions }): ReactElement {
  const styles = useStyles();
  const lineHeight = LINE_HEIGHT * useTheme().compactFontScale;
  const lineCount = countLines(tileHeight, lineHeight);
  const time = formatItemTime(item, timeFormat);

  return (
    <>
      <View
        style={[
          styles.titleRow,
          lineCount > 1 && styles.wrappingRow,
          { marginTop: getTopMargin(tileHeight, lineHeight) },
        ]}
      >
        <StatusIcon item={item} size={15} />
        <Text
          numberOfLines={Math.max(1, lineCount - 1)}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.title, lineCount > 1 && styles.wrappingTitle]}
        >
          {item.title}
          {lineCount === 1 && <Text style={styles.details}>{`  ${time}`}</Text>}
        </Text>
        <SyncMarker recordId={item.id} />
      </View>
      {lineCount > 1 && (
        <Text numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.details}>
          {[time, item.event?.location].filter(Boolean).join(' · ')}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const font = { color: colors.text, fontFamily: FONTS.semiBold };
  return {
    titleRow: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.xs },
    wrappingRow: { flexWrap: 'wrap' },
    title: { ...font, flex: 1, fontSize: 14, lineHeight: LINE_HEIGHT },
    // Wraps the sync marker to the next line when it would take over half of the row.
    wrappingTitle: { minWidth: '50%' },
    compactTitle: {
      ...font,
      fontFamily: FONTS.medium,
      fontSize: 13,
      lineHeight: COMPACT_LINE_HEIGHT,
    },
    narrowTitle: {
      ...font,
      marginTop: SPACING.xxs,
      fontFamily: FONTS.medium,
      fontSize: 11,
      lineHeight: NARROW_LINE_HEIGHT,
      letterSpacing: -0.2,
    },
    details: {
      color: colors.textMuted,
      fontFamily: FONTS.regular,
      fontSize: 13,
      lineHeight: LINE_HEIGHT,
    },
  };
});
