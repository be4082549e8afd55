import { PagerTrack } from '@Components/Pager/PagerTrack';
import { SwipeArea } from '@Components/Pager/SwipeArea';
import { useSwipePager } from '@Components/Pager/useSwipePager';
import type { LocalDate } from '@daylark/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listPeriodDates, stepDate } from '../calendarViews';
import type { DaySchedule } from '../daySchedule';
import { useDaySchedules } from '../hooks/useDaySchedules';
import { useStyles } from '../styles';
import { StripDay } from './StripDay';

type WeekPageProps = { date: LocalDate; onSelect: (date: LocalDate) => void };

const MAX_DOT_COUNT = 3;
const HOLD_DOT_COLOR = 'textMuted';

function listDotColors({ items, dueItems, holds }: DaySchedule): string[] {
  return [
    ...new Set([
      ...[...items, ...dueItems].map((item) => item.color),
      ...holds.map(() => HOLD_DOT_COLOR),
    ]),
  ].slice(0, MAX_DOT_COUNT);
}

function WeekPage({ date, onSelect }: WeekPageProps): ReactElement {
  const styles = useStyles();
  const days = useDaySchedules(listPeriodDates('week', date));
  return (
    <View role="radiogroup" style={styles.weekStrip}>
      {days.map((day, index) => (
        <StripDay
          key={index}
          date={day.date}
          isSelected={day.date === date}
          dotColors={listDotColors(day)}
          onSelect={onSelect}
        />
      ))}
    </View>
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
            <WeekPage date={stepDate('week', date, step)} onSelect={onSelect} />
          )}
        />
      </View>
    </SwipeArea>
  );
}
