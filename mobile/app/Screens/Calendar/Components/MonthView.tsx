import { listMonthGridWeeks } from '@Components/MonthGrid';
import { PagerTrack } from '@Components/Pager/PagerTrack';
import { SwipeArea } from '@Components/Pager/SwipeArea';
import { useSwipePager } from '@Components/Pager/useSwipePager';
import { WeekdayHeader } from '@Components/WeekdayHeader';
import { SPACING } from '@Constants/Theme';
import type { LocalDate } from '@daylark/core';
import { useBottomInset } from '@Hooks/useBottomInset';
import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getMonthStart, stepDate } from '../calendarViews';
import { useRefreshControl } from '../hooks/useRefreshControl';
import type { CalendarActions, CalendarViewProps } from '../types';
import { MIN_WEEK_HEIGHT, MonthWeek } from './MonthWeek';

type MonthPageProps = { month: LocalDate; width: number; height: number; actions: CalendarActions };

const WEEKDAY_ROW_HEIGHT = 24;

const MonthPage = memo(function MonthPage({ height, ...weekProps }: MonthPageProps): ReactNode {
  const weeks = listMonthGridWeeks(weekProps.month).filter((dates) =>
    dates.some((date) => getMonthStart(date) === weekProps.month),
  );
  const weekHeight = Math.max(MIN_WEEK_HEIGHT, Math.floor(height / weeks.length));
  return weeks.map((dates, index) => (
    <MonthWeek key={index} dates={dates} height={weekHeight} {...weekProps} />
  ));
});

/** Fills `height` with the month's weeks, and scrolls on a screen too short for them. */
export function MonthView({
  date,
  width,
  height,
  actions,
  onStep,
}: CalendarViewProps): ReactElement {
  const bottomInset = useBottomInset(true) - SPACING.md;
  const refreshControl = useRefreshControl();
  const pager = useSwipePager(width - 2 * SPACING.xs, onStep);

  return (
    <>
      <WeekdayHeader style={styles.weekdays} />
      <ScrollView
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      >
        <SwipeArea pager={pager}>
          <View style={styles.pages}>
            <PagerTrack
              pager={pager}
              renderPage={(step) => (
                <MonthPage
                  month={getMonthStart(stepDate('month', date, step))}
                  width={pager.pageWidth}
                  height={height - WEEKDAY_ROW_HEIGHT - bottomInset}
                  actions={actions}
                />
              )}
            />
          </View>
        </SwipeArea>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { height: WEEKDAY_ROW_HEIGHT, paddingHorizontal: SPACING.xs },
  pages: { paddingHorizontal: SPACING.xs },
});
