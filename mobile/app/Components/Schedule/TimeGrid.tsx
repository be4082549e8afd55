import { SPACING } from '@Constants/Theme';
import { DAY_MIN, type LocalDate, toMinuteOfDay, type WallTime } from '@daylark/core';
import { createThemedStyles } from '@Utils/createThemedStyles';
import { type ReactElement, type Ref, useImperativeHandle, useMemo, useRef } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { AllDayRow } from './AllDayRow';
import { DayColumn, type DayColumnProps } from './DayColumn';
import { HourAxis } from './HourAxis';
import { getGridDay, spansWholeDay } from './timeGridLayout';
import { GUTTER_WIDTH, toPoints } from './timeGridMetrics';

export type TimeGridHandle = { scrollToTime: (wallTime: WallTime) => void };

type TimeGridProps = Omit<DayColumnProps, 'day' | 'columnCount'> & {
  ref?: Ref<TimeGridHandle>;
  /** Consecutive dates, one for each column. Memoize it, and `items`, to skip the layout. */
  dates: readonly LocalDate[];
  /** The time at the top of the viewport after mounting. */
  initialScrollTime: WallTime;
  bottomInset?: number;
  refreshControl?: ScrollViewProps['refreshControl'];
};

/** An all-day row above scrolling day columns that share one hour axis. */
export function TimeGrid({
  ref,
  dates,
  items,
  initialScrollTime,
  bottomInset = SPACING.lg,
  refreshControl,
  ...columnProps
}: TimeGridProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const { timeFormat, onPressItem } = columnProps;
  const { timeZone, clockFormat } = timeFormat;
  const days = useMemo(() => dates.map((date) => getGridDay(date, timeZone)), [dates, timeZone]);
  const timedItems = useMemo(() => items.filter((item) => !spansWholeDay(item)), [items]);

  function scrollToTime(wallTime: WallTime): void {
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({ y: toPoints(toMinuteOfDay(wallTime)), animated: false });
  }

  function handleContentSizeChange(_width: number, height: number): void {
    if (height > 0 && !hasScrolledRef.current) scrollToTime(initialScrollTime);
  }

  useImperativeHandle(ref, () => ({ scrollToTime }));

  return (
    <>
      <AllDayRow
        days={days}
        items={items.filter(spansWholeDay)}
        timeFormat={timeFormat}
        onPressItem={onPressItem}
      />
      <View style={styles.divider} />
      <ScrollView
        ref={scrollRef}
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        onContentSizeChange={handleContentSizeChange}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      >
        <View style={styles.grid}>
          <HourAxis clockFormat={clockFormat} />
          {days.map((day) => (
            <DayColumn
              key={day.date}
              day={day}
              columnCount={days.length}
              items={timedItems}
              {...columnProps}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
  scrollView: { flex: 1 },
  content: { paddingTop: SPACING.lg, paddingRight: SPACING.screen },
  grid: { height: toPoints(DAY_MIN), flexDirection: 'row', paddingLeft: GUTTER_WIDTH },
}));
