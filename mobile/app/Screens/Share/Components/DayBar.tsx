import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { SHARE_TEXT } from '@Constants/Text/share';
import { FONTS, RADIUS, SIZES, SPACING } from '@Constants/Theme';
import {
  formatDate,
  formatTimeRange,
  getDurationMin,
  type Interval,
  intervalsOverlap,
  isSlotRange,
  listOpenStretches,
} from '@daylark/core';
import { blendColors } from '@Utils/color';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { SlotFormat } from '../formatPicker';
import type { PickerDay } from '../pickerDays';

type DayBarProps = { day: PickerDay; format: SlotFormat; onToggle: (range: Interval) => void };

/** As many touch targets as the narrowest screen holds with gaps between them. */
const MAX_TARGET_COUNT = 5;
const BAR_HEIGHT = 24;
const LABEL_CHARACTER_WIDTH = 7;
const ICON_SIZE = 14;

/** The day's hours from left to right. A tap on a free stretch offers all of it. */
export function DayBar({ day, format, onToggle }: DayBarProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const { range, selectedRanges } = day;
  const stretches = listOpenStretches(day);
  const targets = stretches
    .filter((stretch) => isSlotRange(stretch, format.durationMin))
    .sort((first, second) => getDurationMin(second) - getDurationMin(first))
    .slice(0, MAX_TARGET_COUNT);
  const pointsPerMin = (width - 2 * SPACING.screen) / getDurationMin(range);
  const renderGap = (start: number, end: number): ReactElement => (
    <View style={{ flex: Math.max(0, getDurationMin({ start, end })) }} />
  );

  function renderStretch(stretch: Interval): ReactElement {
    const flex = getDurationMin(stretch);
    if (!targets.includes(stretch)) return <View style={[styles.stretch, { flex }]} />;
    const selectedRange = selectedRanges.find((other) => intervalsOverlap(other, stretch));
    const isPicked = selectedRange !== undefined && !selectedRange.problem;
    const times = formatTimeRange(isPicked ? selectedRange : stretch, format);
    const labelWidth = Math.max(SIZES.touchTarget, flex * pointsPerMin) - SPACING.sm;
    const getTextWidth = (text: string): number => text.length * LABEL_CHARACTER_WIDTH * fontScale;
    const shortTimes = format.clockFormat === '12h' ? times.replace(/:00| [AP]M/g, '') : times;
    const label = [times, shortTimes].find((text) => getTextWidth(text) <= labelWidth);
    const showsIcon = !label || getTextWidth(label) + ICON_SIZE <= labelWidth;
    const color = isPicked ? 'onPrimary' : 'success';
    return (
      <Touchable
        role="switch"
        aria-label={SHARE_TEXT.day.rangeLabel(formatDate(day.date, format), times)}
        aria-checked={isPicked}
        onPress={() => onToggle(isPicked ? selectedRange : stretch)}
        style={[styles.target, { flex }]}
      >
        <View style={[styles.stretch, isPicked && styles.picked]}>
          {showsIcon && <Icon name={isPicked ? 'check' : 'plus'} size={ICON_SIZE} color={color} />}
          {label && (
            <AppText variant="caption" color={color} numberOfLines={1} style={styles.times}>
              {label}
            </AppText>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, targets.length > 0 && styles.tappableBar]}>
      <View style={styles.track} />
      {stretches.map((stretch, index) => (
        <Fragment key={index}>
          {renderGap(stretches[index - 1]?.end ?? range.start, stretch.start)}
          {renderStretch(stretch)}
        </Fragment>
      ))}
      {renderGap(stretches.at(-1)?.end ?? range.start, range.end)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { minHeight: BAR_HEIGHT + SPACING.sm, flexDirection: 'row', alignItems: 'center' },
  tappableBar: { minHeight: SIZES.touchTarget },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  stretch: {
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: blendColors(colors.background, colors.success, 0.13),
  },
  picked: { backgroundColor: colors.primary },
  times: { flexShrink: 1, fontFamily: FONTS.semiBold, letterSpacing: 0 },
}));
