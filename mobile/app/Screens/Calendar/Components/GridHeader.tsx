import { AppText } from '@Components/AppText';
import { PagerTrack } from '@Components/Pager/PagerTrack';
import { SwipeArea } from '@Components/Pager/SwipeArea';
import type { SwipePager } from '@Components/Pager/useSwipePager';
import { Touchable } from '@Components/Touchable';
import { CALENDAR_TEXT as TEXT } from '@Constants/Text/calendar';
import {
  formatDuration,
  formatLongDate,
  formatWeekday,
  getWeekday,
  type LocalDate,
} from '@daylark/core';
import { spansWholeDay } from '@Features/Events/timeGridLayout';
import { useFittingFontScale } from '@Hooks/useFittingFontScale';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { listPeriodDates, stepDate } from '../calendarViews';
import { type DaySchedule, listDistinctItems } from '../daySchedule';
import { useDaySchedules } from '../hooks/useDaySchedules';
import { useStyles } from '../styles';
import type { GridPageProps } from '../types';
import { AllDayBars, AllDayLabel } from './AllDayBars';
import { DateBadge } from './DateBadge';
import { DueLabel, DueRow } from './DueRow';

type ColumnHeadingProps = {
  day: DaySchedule;
  isNarrow: boolean;
  onPress: (date: LocalDate) => void;
};

type GridHeaderProps = Omit<GridPageProps, 'width'> & { pager: SwipePager };

function ColumnHeading({ day, isNarrow, onPress }: ColumnHeadingProps): ReactElement {
  const user = useUser();
  const styles = useStyles();
  const maxFontScale = useFittingFontScale();
  const { date, freeTime } = day;
  const isToday = date === useToday();
  const duration = freeTime?.freeMin ? formatDuration(freeTime.freeMin) : null;
  const freeText = freeTime && (duration ? TEXT.freeTime(duration) : TEXT.fullyBooked);

  return (
    <Touchable
      aria-label={[formatLongDate(date, user), freeText].filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={styles.columnHeading}
    >
      <AppText
        variant="caption"
        color={isToday ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={maxFontScale}
      >
        {formatWeekday(getWeekday(date))}
      </AppText>
      <DateBadge date={date} isToday={isToday} />
      <AppText
        variant="caption"
        color={duration ? 'success' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.columnFreeTime}
      >
        {isNarrow && freeTime?.freeMin ? TEXT.shortDuration(freeTime.freeMin) : freeText}
      </AppText>
    </Touchable>
  );
}

const HeaderPage = memo(function HeaderPage({
  view,
  date,
  width,
  actions,
}: GridPageProps): ReactElement {
  const styles = useStyles();
  const user = useUser();
  const days = useDaySchedules(listPeriodDates(view, date));
  return (
    <>
      {view !== 'day' && (
        <View style={styles.row}>
          {days.map((day, index) => (
            <ColumnHeading
              key={index}
              day={day}
              isNarrow={view === 'week'}
              onPress={actions.openDay}
            />
          ))}
        </View>
      )}
      <AllDayBars
        days={days}
        items={listDistinctItems(days).filter(spansWholeDay)}
        width={width}
        timeFormat={user}
        onPressItem={actions.openItem}
      />
      <DueRow days={days} actions={actions} />
    </>
  );
});

/** The column headings and the all-day and due rows, which page with the columns but do not scroll. */
export function GridHeader({ pager, view, date, actions }: GridHeaderProps): ReactElement {
  const styles = useStyles();
  const days = useDaySchedules(listPeriodDates(view, date));
  return (
    <SwipeArea pager={pager}>
      <View style={styles.gridHeader}>
        <View style={styles.gridCorner}>
          {days.some((day) => day.items.some(spansWholeDay)) && (
            <View style={styles.allDayLabel}>
              <AllDayLabel />
            </View>
          )}
          {days.some((day) => day.dueItems.length > 0) && <DueLabel />}
        </View>
        <PagerTrack
          pager={pager}
          renderPage={(step) => (
            <HeaderPage
              view={view}
              date={stepDate(view, date, step)}
              width={pager.pageWidth}
              actions={actions}
            />
          )}
        />
      </View>
    </SwipeArea>
  );
}
