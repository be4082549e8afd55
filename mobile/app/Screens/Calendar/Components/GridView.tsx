import { EmptyState } from '@Components/EmptyState';
import { PagerTrack } from '@Components/Pager/PagerTrack';
import { SwipeArea } from '@Components/Pager/SwipeArea';
import { useSwipePager } from '@Components/Pager/useSwipePager';
import { HourAxis } from '@Components/Schedule/HourAxis';
import { GUTTER_WIDTH } from '@Components/Schedule/timeGridMetrics';
import { CALENDAR_TEXT as TEXT } from '@Constants/Text/calendar';
import { SPACING } from '@Constants/Theme';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type GridViewName, listPeriodDates, stepDate } from '../calendarViews';
import { useDaySchedules } from '../hooks/useDaySchedules';
import { useGridDrag } from '../hooks/useGridDrag';
import { useGridScroll } from '../hooks/useGridScroll';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useStyles } from '../styles';
import type { CalendarViewProps } from '../types';
import { DragPreview } from './DragPreview';
import { GridColumns } from './GridColumns';
import { GridHeader } from './GridHeader';
import { WeekStrip } from './WeekStrip';

type GridViewProps = CalendarViewProps & { view: GridViewName };

/** The day, 3-day and week views: columns that page beside one fixed hour axis. */
export function GridView({ view, date, width, actions, onStep }: GridViewProps): ReactElement {
  const styles = useStyles();
  const { clockFormat } = useUser();
  const bottomInset = useBottomInset(true);
  const refreshControl = useRefreshControl();
  const days = useDaySchedules(listPeriodDates(view, date));
  const pageWidth = width - GUTTER_WIDTH - (view === 'week' ? SPACING.xxs : SPACING.screen);
  const columnWidth = pageWidth / days.length;
  const pager = useSwipePager(pageWidth, onStep);
  const scroll = useGridScroll(days);
  const { gesture, drag } = useGridDrag({
    days,
    columnWidth,
    scroll,
    onStep,
    onCreate: actions.createItem,
  });
  const isEmpty = days.every((day) => day.items.length + day.holds.length === 0);

  // A swipe or a drag keeps the hours under the finger; any other change of date scrolls.
  const pageIndexRef = useRef(pager.pageIndex);
  const handleDateChange = useEffectEvent(() => {
    if (pageIndexRef.current === pager.pageIndex && !drag) scroll.scrollToFocus();
    pageIndexRef.current = pager.pageIndex;
  });
  useLayoutEffect(() => handleDateChange(), [date]);

  return (
    <>
      {view === 'day' && <WeekStrip date={date} width={width} onSelect={actions.selectDate} />}
      <GridHeader pager={pager} view={view} date={date} actions={actions} />
      <ScrollView
        {...scroll.scrollViewProps}
        tabIndex={0}
        scrollEnabled={!drag}
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
        style={styles.fill}
        contentContainerStyle={{ paddingTop: SPACING.lg, paddingBottom: bottomInset }}
      >
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View style={styles.grid}>
            <SwipeArea pager={pager}>
              <View style={[styles.fill, { width: GUTTER_WIDTH + pageWidth }]}>
                <HourAxis clockFormat={clockFormat} />
                <PagerTrack
                  fillsParent
                  pager={pager}
                  style={styles.gridPages}
                  renderPage={(step) => (
                    <GridColumns
                      view={view}
                      date={stepDate(view, date, step)}
                      width={pageWidth}
                      actions={actions}
                      draggedItemId={drag?.item?.id}
                    />
                  )}
                />
              </View>
            </SwipeArea>
            {drag && <DragPreview drag={drag} days={days} columnWidth={columnWidth} />}
          </View>
        </GestureDetector>
      </ScrollView>
      {isEmpty && !drag && (
        <View style={[styles.emptyState, { bottom: bottomInset }]}>
          <EmptyState
            compact
            pose="sleeping"
            title={TEXT.emptyTitles[view]}
            text={TEXT.emptyText}
          />
        </View>
      )}
    </>
  );
}
