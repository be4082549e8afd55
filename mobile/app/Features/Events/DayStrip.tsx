import { AppText } from '@Components/AppText';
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
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

type DayStripProps = {
  dates: readonly LocalDate[];
  selectedDate: LocalDate;
  today: LocalDate;
  /** The colours of the dots below each date. */
  dotColors?: ReadonlyMap<LocalDate, readonly string[]>;
  onSelect: (date: LocalDate) => void;
  style?: StyleProp<ViewStyle>;
};

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 4;
const CIRCLE_SIZE = 30;

/** Equal-width dates: a week picker, or the column headings of a TimeGrid. */
export function DayStrip({
  dates,
  selectedDate,
  today,
  dotColors,
  onSelect,
  style,
}: DayStripProps): ReactElement {
  const user = useUser();
  const styles = useStyles();
  const { getAccent } = useTheme();

  return (
    <View role="radiogroup" style={[styles.strip, style]}>
      {dates.map((date) => {
        const isSelected = date === selectedDate;
        const numberColor = date === today ? 'primaryText' : 'text';
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatLongDate(date, user)}
            aria-checked={isSelected}
            onPress={() => onSelect(date)}
            style={styles.day}
          >
            <AppText
              variant="caption"
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatWeekday(getWeekday(date))}
            </AppText>
            <View
              style={[styles.circle, date === today && styles.today, isSelected && styles.selected]}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : numberColor}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {getDayOfMonth(date)}
              </AppText>
            </View>
            <View style={styles.dots}>
              {dotColors
                ?.get(date)
                ?.slice(0, MAX_DOT_COUNT)
                .map((color) => (
                  <View key={color} style={[styles.dot, { backgroundColor: getAccent(color) }]} />
                ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row' },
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
