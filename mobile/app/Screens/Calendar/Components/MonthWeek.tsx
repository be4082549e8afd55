import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { CALENDAR_TEXT as TEXT } from '@Constants/Text/calendar';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import { FONTS, SPACING } from '@Constants/Theme';
import { formatLongDate, type LocalDate } from '@daylark/core';
import { DUE_ICON, getItemFill } from '@Features/Events/itemAppearance';
import { estimateLongestWordWidth } from '@Features/Events/textWidths';
import { useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { type StyleProp, Text, View, type ViewStyle } from 'react-native';

import { getMonthStart } from '../calendarViews';
import type { DayEntry } from '../daySchedule';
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
  const { bars, hiddenCounts } = layoutMonthWeek(days, rowCount, dayWidth);

  function getFill(
    entry: DayEntry,
  ): StyleProp<
    Pick<
      ViewStyle,
      'backgroundColor' | 'borderColor' | 'borderWidth' | 'borderLeftWidth' | 'paddingLeft'
    >
  > {
    if ('offer' in entry) return styles.hold;
    if ('dueTask' in entry) return styles.due;
    return [
      entry.block ? styles.block : styles.event,
      { backgroundColor: getItemFill(entry, theme), borderColor: theme.getAccent(entry.color) },
    ];
  }

  function renderBar({
    item,
    title,
    startIndex,
    endIndex,
    rowIndex,
    lineCount,
  }: MonthBar): ReactElement {
    const frame = {
      top: rowIndex * ROW_HEIGHT,
      left: startIndex * dayWidth + 1,
      width: (endIndex - startIndex) * dayWidth - 2,
      height: lineCount * ROW_HEIGHT - 1,
    };
    const isOutlined = 'offer' in item || ('block' in item && Boolean(item.block));
    const textStyle = [
      styles.title,
      isOutlined && styles.outlinedTitle,
      'offer' in item && styles.holdTitle,
    ];
    const icon = 'dueTask' in item && (
      <Icon name={DUE_ICON} size={11} color={theme.getAccent(item.color)} />
    );
    // Keyed by position, so that a change of month updates the bars and mounts few.
    const key = `${startIndex}-${rowIndex}`;
    if (lineCount === 1 && !icon) {
      return (
        <Text
          key={key}
          maxFontSizeMultiplier={1}
          style={[styles.bar, textStyle, getFill(item), frame]}
        >
          {toBarText(title)}
        </Text>
      );
    }
    return (
      <View key={key} style={[styles.bar, styles.barRow, getFill(item), frame]}>
        {icon && <View style={styles.icon}>{icon}</View>}
        <Text
          maxFontSizeMultiplier={1}
          style={[
            textStyle,
            styles.wrappingTitle,
            lineCount > 1 && { minWidth: estimateLongestWordWidth(title) },
          ]}
        >
          {lineCount > 1 ? title : toBarText(title)}
        </Text>
      </View>
    );
  }

  return (
    <View style={[styles.week, { height }]}>
      {days.map(({ date, items, dueItems }, index) => (
        <Touchable
          key={index}
          aria-label={[
            formatLongDate(date, user),
            TEXT.eventCount(items.length),
            dueItems.length > 0 && TEXT.dueCount(dueItems.length),
          ]
            .filter(Boolean)
            .join(', ')}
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
  const outline = { paddingLeft: 1, borderWidth: 1 };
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
    bar: { position: 'absolute', overflow: 'hidden', paddingLeft: 2, borderRadius: 3 },
    barRow: { flexDirection: 'row' },
    icon: { height: BAR_HEIGHT, justifyContent: 'center' },
    title: { ...font, color: colors.text, letterSpacing: -0.2 },
    outlinedTitle: { lineHeight: BAR_HEIGHT - 2 },
    wrappingTitle: { flex: 1 },
    holdTitle: { color: colors.primaryText },
    event: { borderLeftWidth: 2 },
    due: { paddingLeft: 0 },
    block: { ...outline, borderStyle: 'dashed' },
    hold: { ...outline, borderStyle: 'dotted', borderColor: getTint('primaryText', 0.6) },
  };
});
