import { EmptyState } from '@Components/EmptyState';
import { PagerTrack } from '@Components/Pager/PagerTrack';
import { SwipeArea } from '@Components/Pager/SwipeArea';
import { useSwipePager } from '@Components/Pager/useSwipePager';
import { CALENDAR_TEXT as TEXT } from '@Constants/Text/calendar';
import { SPACING } from '@Constants/Theme';
import { HourAxis } from '@Features/Events/HourAxis';
import { GRID_TOP_PADDING, GUTTER_WIDTH } from '@Features/Events/timeGridMetrics';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type GridViewName, listPeriodDates, stepDate } from '../calendarViews';
import { listDayEntries } from '../daySchedule';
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

/** Lower bounds, in points, of the screen's controls above the view and of the dates in it. */
const MIN_CONTROLS_HEIGHT = 112;
const MIN_HEADINGS_HEIGHT = 60;

/** The day, 3-day and week views: columns that page beside one fixed hour axis. */
export function GridView({
  view,
  date,
  width,
  height,
  actions,
  onStep,
}: GridViewProps): ReactElement {
  const styles = useStyles();
  const { clockFormat } = useUser();
  const bottomInset = useBottomInset(true);
  const refreshControl = useRefreshControl();
  const days = useDaySchedules(listPeriodDates(view, date));
  const pageWidth = width - GUTTER_WIDTH - (view === 'week' ? SPACING.xxs : SPACING.screen);
  const columnWidth = pageWidth / days.length;
  const windowHeight = useWindowDimensions().height;
  // `height` is 0 before the first layout, and the first frame must already show its items.
  const viewHeight = height || windowHeight - MIN_CONTROLS_HEIGHT;
  const scroll = useGridScroll(date, days, viewHeight - MIN_HEADINGS_HEIGHT);
  const pager = useSwipePager(pageWidth, stepByGesture);
  const { gesture, drag } = useGridDrag({
    days,
    columnWidth,
    scroll,
    onStep: stepByGesture,
    onCreate: actions.createItem,
  });
  const isEmpty = days.every((day) => listDayEntries(day).length === 0);
  const emptyText = days.some((day) => day.hasHiddenItems)
    ? TEXT.hidden
    : { title: TEXT.emptyTitles[view], text: TEXT.emptyText };

  /** Keeps the same hours under the finger. */
  function stepByGesture(step: number): void {
    scroll.keepOffsetFor(stepDate(view, date, step));
    onStep(step);
  }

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
        contentContainerStyle={{ paddingTop: GRID_TOP_PADDING, paddingBottom: bottomInset }}
      >
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View style={styles.grid}>
            <SwipeArea pager={pager}>
              <View style={[styles.fill, { width: GUTTER_WIDTH + pageWidth }]}>
                <HourAxis clockFormat={clockFormat} visibleRange={scroll.visibleRange} />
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
                      visibleRange={scroll.visibleRange}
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
          <EmptyState compact pose="sleeping" {...emptyText} />
        </View>
      )}
    </>
  );
}
