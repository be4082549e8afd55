import { AppText } from '@Components/AppText';
import { guardPress } from '@Components/Pager/pressGuard';
import { Touchable } from '@Components/Touchable';
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from '@Constants/Theme';
import {
  formatLongDate,
  formatWeekday,
  getDayOfMonth,
  getWeekday,
  type LocalDate,
} from '@daylark/core';
import { useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

type StripDayProps = {
  date: LocalDate;
  isSelected: boolean;
  /** The colours of the dots below the date. */
  dotColors: readonly string[];
  onSelect: (date: LocalDate) => void;
};

const DOT_SIZE = 4;
const CIRCLE_SIZE = 30;

/** The colours are listed again after any edit, so they are compared by value. */
function arePropsEqual(
  { dotColors: previousColors, ...previousProps }: StripDayProps,
  { dotColors, ...props }: StripDayProps,
): boolean {
  return shallowEqual(previousColors, dotColors) && shallowEqual(previousProps, props);
}

export const StripDay = memo(function StripDay({
  date,
  isSelected,
  dotColors,
  onSelect,
}: StripDayProps): ReactElement {
  const user = useUser();
  const styles = useStyles();
  const { getAccent } = useTheme();
  const isToday = date === useToday();
  const numberColor = isToday ? 'primaryText' : 'text';

  return (
    <Touchable
      role="radio"
      aria-label={formatLongDate(date, user)}
      aria-checked={isSelected}
      onPress={guardPress(() => onSelect(date))}
      style={styles.day}
    >
      <AppText
        variant="caption"
        color={isSelected ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatWeekday(getWeekday(date))}
      </AppText>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'onPrimary' : numberColor}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <View style={styles.dots}>
        {dotColors.map((color) => (
          <View key={color} style={[styles.dot, { backgroundColor: getAccent(color) }]} />
        ))}
      </View>
    </Touchable>
  );
}, arePropsEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  day: { flex: 1, alignItems: 'center', gap: SPACING.xxs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: CIRCLE_SIZE / 2,
  },
  today: { borderColor: colors.primaryText },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
}));
