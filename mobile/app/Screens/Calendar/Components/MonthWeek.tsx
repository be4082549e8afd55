import { Touchable } from '@Components/Touchable';
import { CALENDAR_TEXT as TEXT } from '@Constants/Text/calendar';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import { FONTS, SPACING } from '@Constants/Theme';
import { formatLongDate, type LocalDate } from '@daylark/core';
import { getItemFill } from '@Features/Events/itemAppearance';
import { useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { getMonthStart } from '../calendarViews';
import { useDaySchedules } from '../hooks/useDaySchedules';
import { layoutMonthWeek, type MonthBar } from '../monthLayout';
import type { CalendarActions } from '../types';
import { DateBadge } from './DateBadge';

type MonthWeekProps = {
  dates: readonly LocalDate[];
  /** The first date of the visible month. */
  month: LocalDate;
  width: number;
  height: number;
  actions: CalendarActions;
};

const DATE_HEIGHT = 26;
const ROW_HEIGHT = 16;
const BAR_HEIGHT = ROW_HEIGHT - 1;

export const MIN_WEEK_HEIGHT = DATE_HEIGHT + 2 * ROW_HEIGHT;

/** With non-breaking spaces a bar's one line ends at its last whole letter, with no ellipsis. */
function toBarText(title: string): string {
  return title.replace(/\s/g, '\u00A0');
}

/** One row of the month. Each day is one target; the bars are drawn over the days. */
export function MonthWeek({ dates, month, width, height, actions }: MonthWeekProps): ReactElement {
  const user = useUser();
  const styles = useStyles();
  const theme = useTheme();
  const today = useToday();
  const days = useDaySchedules(dates);
  const dayWidth = width / days.length;
  const rowCount = Math.floor((height - DATE_HEIGHT) / ROW_HEIGHT);
  const { bars, hiddenCounts } = layoutMonthWeek(days, rowCount);

  function renderBar({ item, startIndex, endIndex, rowIndex }: MonthBar): ReactElement {
    const frame = {
      top: rowIndex * ROW_HEIGHT,
      left: startIndex * dayWidth + 1,
      width: (endIndex - startIndex) * dayWidth - 2,
    };
    const isHold = 'offer' in item;
    const fill = isHold
      ? styles.hold
      : [
          { backgroundColor: getItemFill(item, theme) },
          item.block && [styles.block, { borderColor: theme.getAccent(item.color) }],
        ];
    return (
      <Text
        // Keyed by position, so that a change of month updates the bars and mounts few.
        key={`${startIndex}-${rowIndex}`}
        maxFontSizeMultiplier={1}
        style={[styles.bar, fill, frame]}
      >
        {toBarText(isHold ? OFFERS_TEXT.heldFor(item.offer.label) : item.title)}
      </Text>
    );
  }

  return (
    <View style={[styles.week, { height }]}>
      {days.map(({ date, items }, index) => (
        <Touchable
          key={index}
          aria-label={`${formatLongDate(date, user)}, ${TEXT.eventCount(items.length)}`}
          onPress={() => actions.openDay(date)}
          onLongPress={() => actions.createItemOnDate(date)}
          style={styles.day}
        >
          <DateBadge
            isSmall
            date={date}
            isToday={date === today}
            isMuted={getMonthStart(date) !== month}
          />
          {hiddenCounts[index] ? (
            <Text
              maxFontSizeMultiplier={1}
              style={[styles.hiddenCount, { top: DATE_HEIGHT + (rowCount - 1) * ROW_HEIGHT }]}
            >
              {SCHEDULE_TEXT.moreCount(hiddenCounts[index])}
            </Text>
          ) : null}
        </Touchable>
      ))}
      <View aria-hidden style={styles.bars}>
        {bars.map(renderBar)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, getTint }) => {
  const font = { fontFamily: FONTS.medium, fontSize: 11, lineHeight: BAR_HEIGHT };
  const outline = { paddingLeft: 2, borderWidth: 1, lineHeight: BAR_HEIGHT - 2 };
  return {
    week: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
    day: { flex: 1, alignItems: 'center', paddingTop: SPACING.xxs },
    hiddenCount: { ...font, position: 'absolute', color: colors.textMuted },
    bars: {
      position: 'absolute',
      top: DATE_HEIGHT,
      left: 0,
      right: 0,
      bottom: 0,
      pointerEvents: 'none',
    },
    bar: {
      ...font,
      position: 'absolute',
      height: BAR_HEIGHT,
      overflow: 'hidden',
      paddingLeft: 3,
      borderRadius: 4,
      color: colors.text,
      letterSpacing: -0.2,
    },
    block: { ...outline, borderStyle: 'dashed' },
    hold: {
      ...outline,
      borderStyle: 'dotted',
      borderColor: getTint('primaryText', 0.6),
      color: colors.primaryText,
    },
  };
});
