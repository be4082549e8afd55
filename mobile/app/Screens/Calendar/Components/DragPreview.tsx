import { AppText } from '@Components/AppText';
import { CALENDAR_TEXT } from '@Constants/Text/calendar';
import { COMPACT_FONT_SCALE, FONTS, RADIUS, SPACING } from '@Constants/Theme';
import { formatTime, formatTimeRange } from '@daylark/core';
import { isOnDay, toGridRange } from '@Features/Events/timeGridLayout';
import {
  GUTTER_WIDTH,
  MIN_TILE_MIN,
  NARROW_TILE_WIDTH,
  toFrame,
} from '@Features/Events/timeGridMetrics';
import { useTheme } from '@Hooks/useTheme';
import { useUser } from '@Hooks/useUser';
import { addAlpha } from '@Utils/color';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { Fragment, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { DaySchedule } from '../daySchedule';
import type { GridDrag } from '../types';

type DragPreviewProps = { drag: GridDrag; days: readonly DaySchedule[]; columnWidth: number };

const START_LABEL_HEIGHT = 22;

/** Shows where a drag would land. The start is repeated on the axis, which no finger covers. */
export function DragPreview({ drag, days, columnWidth }: DragPreviewProps): ReactNode {
  const styles = useStyles();
  const { getAccent } = useTheme();
  const user = useUser();
  const { item, interval } = drag;
  const backgroundColor = getAccent(item?.color ?? 'primaryText');
  const isNarrow = columnWidth < NARROW_TILE_WIDTH;
  const textProps = {
    variant: 'caption',
    color: 'onAccent',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const;

  return days.map((day, index) => {
    if (!isOnDay(interval, day)) return null;
    const frame = toFrame(toGridRange(interval, day, MIN_TILE_MIN));
    const left = GUTTER_WIDTH + index * columnWidth;
    return (
      <Fragment key={day.date}>
        <View
          style={[
            styles.tile,
            isNarrow && styles.narrowTile,
            frame,
            { left, width: columnWidth, backgroundColor },
          ]}
        >
          <AppText
            {...textProps}
            numberOfLines={1}
            style={[styles.title, isNarrow && styles.narrowTitle]}
          >
            {item?.title ?? CALENDAR_TEXT.create.preview}
          </AppText>
          {!isNarrow && <AppText {...textProps}>{formatTimeRange(interval, user)}</AppText>}
        </View>
        {interval.start >= day.start && (
          <Text
            maxFontSizeMultiplier={1}
            style={[styles.startTime, { top: frame.top - START_LABEL_HEIGHT / 2 }]}
          >
            {formatTime(interval.start, user)}
          </Text>
        )}
      </Fragment>
    );
  });
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    columnGap: SPACING.sm,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    boxShadow: `0 4px 12px ${addAlpha(colors.backdrop, 0.3)}`,
    pointerEvents: 'none',
  },
  narrowTile: { paddingHorizontal: 3 },
  title: { fontFamily: FONTS.semiBold },
  narrowTitle: { fontSize: 11, letterSpacing: 0 },
  startTime: {
    position: 'absolute',
    left: 1,
    width: GUTTER_WIDTH - 2,
    overflow: 'hidden',
    borderRadius: START_LABEL_HEIGHT / 2,
    backgroundColor: colors.primary,
    color: colors.onPrimary,
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: START_LABEL_HEIGHT,
    textAlign: 'center',
    pointerEvents: 'none',
  },
}));
