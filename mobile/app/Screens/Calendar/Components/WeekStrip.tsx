import { PagerTrack } from '@Components/Pager/PagerTrack';
import { guardPress } from '@Components/Pager/pressGuard';
import { SwipeArea } from '@Components/Pager/SwipeArea';
import { useSwipePager } from '@Components/Pager/useSwipePager';
import type { LocalDate } from '@daylark/core';
import { DayStrip } from '@Features/Events/DayStrip';
import { useToday } from '@Hooks/useToday';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listPeriodDates, stepDate } from '../calendarViews';
import type { DaySchedule } from '../daySchedule';
import { useDaySchedules } from '../hooks/useDaySchedules';
import { useStyles } from '../styles';

type WeekPageProps = { date: LocalDate; onSelect: (date: LocalDate) => void };

const HOLD_DOT_COLOR = 'textMuted';

function listDotColors({ items, dueItems, holds }: DaySchedule): string[] {
  return [
    ...new Set([
      ...[...items, ...dueItems].map((item) => item.color),
      ...holds.map(() => HOLD_DOT_COLOR),
    ]),
  ];
}

function WeekPage({ date, onSelect }: WeekPageProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const dates = listPeriodDates('week', date);
  const days = useDaySchedules(dates);
  return (
    <DayStrip
      dates={dates}
      selectedDate={date}
      today={today}
      dotColors={new Map(days.map((day) => [day.date, listDotColors(day)]))}
      onSelect={onSelect}
      style={styles.weekStrip}
    />
  );
}

/** The day view's date selector. A swipe on it moves by a week. */
export function WeekStrip({
  date,
  width,
  onSelect,
}: WeekPageProps & { width: number }): ReactElement {
  const pager = useSwipePager(width, (step) => onSelect(stepDate('week', date, step)));
  return (
    <SwipeArea pager={pager}>
      <View>
        <PagerTrack
          pager={pager}
          renderPage={(step) => (
            <WeekPage date={stepDate('week', date, step)} onSelect={guardPress(onSelect)} />
          )}
        />
      </View>
    </SwipeArea>
  );
}
