import { COMPACT_FONT_SCALE, FONTS, RADIUS, SIZES } from '@Constants/Theme';
import {
  addDays,
  formatLongDate,
  getDayOfMonth,
  getWeekStart,
  listDates,
  type LocalDate,
  WEEK_DAY_COUNT,
} from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { WeekdayHeader } from './WeekdayHeader';

type MonthGridProps = {
  /** Any date in the month to show. */
  month: LocalDate;
  today: LocalDate;
  selectedDate: LocalDate | null;
  /** Makes the selection a range from `selectedDate` to this date, inclusive. */
  lastSelectedDate?: LocalDate | null;
  /** Dates before `minDate` or after `maxDate` are disabled. */
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
};

/** Always six, so that controls around the grid stay in position from month to month. */
const WEEK_COUNT = 6;

/** The dates that MonthGrid shows for `month`, one Monday-first list per week. */
export function listMonthGridWeeks(month: LocalDate): LocalDate[][] {
  const firstDate = getWeekStart(`${month.slice(0, 7)}-01`);
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    listDates(addDays(firstDate, weekIndex * WEEK_DAY_COUNT), WEEK_DAY_COUNT),
  );
}

export function MonthGrid({
  month,
  today,
  selectedDate,
  lastSelectedDate = selectedDate,
  minDate,
  maxDate,
  onSelect,
}: MonthGridProps): ReactElement {
  const user = useUser();
  const styles = useStyles();

  function renderDay(date: LocalDate): ReactElement {
    const isSelected = date === selectedDate || date === lastSelectedDate;
    const isInRange =
      selectedDate !== null &&
      lastSelectedDate !== null &&
      date >= selectedDate &&
      date <= lastSelectedDate;
    const isInMonth = date.startsWith(month.slice(0, 7));
    const textColor = isInMonth ? 'text' : 'textMuted';
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={formatLongDate(date, user)}
        aria-checked={isInRange}
        disabled={date < (minDate ?? date) || date > (maxDate ?? date)}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        {isInRange && (
          <View
            style={[
              styles.rangeFill,
              date === selectedDate && styles.rangeStart,
              date === lastSelectedDate && styles.rangeEnd,
            ]}
          />
        )}
        <View
          style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}
        >
          <AppText
            color={isSelected ? 'onPrimary' : textColor}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={isInMonth ? styles.dayNumber : styles.adjacentDayNumber}
          >
            {getDayOfMonth(date)}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <WeekdayHeader style={styles.week} />
      {listMonthGridWeeks(month).map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, getTint }) => ({
  // The negative margin keeps seven 44-point targets on a screen 320 points wide.
  week: { flexDirection: 'row', marginHorizontal: -10 },
  cell: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center', paddingVertical: 3 },
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  rangeFill: {
    position: 'absolute',
    top: 3,
    left: 0,
    right: 0,
    height: 38,
    backgroundColor: getTint('primaryText', 0.2),
  },
  rangeStart: { left: '50%' },
  rangeEnd: { right: '50%' },
  today: { borderColor: colors.primaryText },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  dayNumber: { fontFamily: FONTS.semiBold },
  adjacentDayNumber: { fontSize: 14 },
}));
