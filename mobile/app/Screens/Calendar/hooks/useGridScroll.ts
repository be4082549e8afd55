import { TAB_BAR } from '@Constants/Theme';
import { DAY_MIN, getWorkDay, type LocalDate, toMinuteOfDay, type User } from '@daylark/core';
import { type GridRange, spansWholeDay, toGridMin } from '@Features/Events/timeGridLayout';
import { GRID_TOP_PADDING, HOUR_HEIGHT, toPoints } from '@Features/Events/timeGridMetrics';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import { clampValue } from '@Utils/clampValue';
import { type Ref, useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import type { DaySchedule } from '../daySchedule';

type ScrollMetrics = { offset: number; viewportHeight: number; contentHeight: number };

export type GridScroll = {
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
  getMetrics: () => ScrollMetrics;
  scrollBy: (distance: number) => void;
  /** Exempts the next change, to `date`, from scrolling. */
  keepOffsetFor: (date: LocalDate) => void;
  /** The range that shows above the tab bar once this render has committed. */
  visibleRange: GridRange;
};

function getFocusMin(days: readonly DaySchedule[], now: number, user: User): number {
  const currentDay = days.find((day) => now >= day.start && now < day.end);
  if (currentDay) return toGridMin(now, currentDay);
  // An item that began on the previous day is located by its end.
  const itemMinutes = days.flatMap((day) =>
    day.items
      .filter((item) => !spansWholeDay(item))
      .map((item) => toGridMin(item.start < day.start ? item.end : item.start, day)),
  );
  return Math.min(
    ...itemMinutes,
    ...days.map(({ date }) => toMinuteOfDay(getWorkDay(date, user).workHours.start)),
  );
}

/** A change of `date` scrolls to shortly before now, the first item or the start of work. */
export function useGridScroll(
  date: LocalDate,
  days: readonly DaySchedule[],
  estimatedHeight: number,
): GridScroll {
  const navigation = useNavigation();
  const now = useNow();
  const user = useUser();
  const bottomInset = useBottomInset(true);
  const ref = useRef<ScrollView>(null);
  const metrics = useRef<ScrollMetrics>({ offset: 0, viewportHeight: 0, contentHeight: 0 }).current;

  const scrolledDateRef = useRef(date);
  const focusOffset = Math.max(0, Math.floor(getFocusMin(days, now, user) / 60) - 1) * HOUR_HEIGHT;

  const viewportHeight = metrics.viewportHeight || estimatedHeight;
  const willScroll = scrolledDateRef.current !== date || metrics.contentHeight === 0;
  const nextOffset = Math.min(
    willScroll ? focusOffset : metrics.offset,
    GRID_TOP_PADDING + toPoints(DAY_MIN) + bottomInset - viewportHeight,
  );
  const startMin = (nextOffset - GRID_TOP_PADDING) / toPoints(1);
  const endMin = startMin + (viewportHeight - TAB_BAR.height) / toPoints(1);
  const visibleRange = useMemo(() => ({ startMin, endMin }), [startMin, endMin]);

  function scrollToOffset(offset: number): void {
    const maxOffset =
      metrics.contentHeight > 0 ? metrics.contentHeight - metrics.viewportHeight : offset;
    metrics.offset = clampValue(offset, 0, maxOffset);
    ref.current?.scrollTo({ y: metrics.offset, animated: false });
  }

  const handleDateChange = useEffectEvent(() => {
    if (willScroll) scrollToOffset(focusOffset);
    scrolledDateRef.current = date;
  });
  useLayoutEffect(() => handleDateChange(), [date]);

  // A preloaded tab is first shown later, and cannot scroll until then.
  const scrollToFocus = useEffectEvent(() => scrollToOffset(focusOffset));
  useEffect(() => {
    if (navigation.isFocused()) return undefined;
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      scrollToFocus();
    });
    return removeListener;
  }, [navigation]);

  return {
    getMetrics: () => metrics,
    scrollBy: (distance) => scrollToOffset(metrics.offset + distance),
    keepOffsetFor: (nextDate) => {
      scrolledDateRef.current = nextDate;
    },
    visibleRange,
    scrollViewProps: {
      ref,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        metrics.offset = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        metrics.viewportHeight = nativeEvent.layout.height;
      },
      onContentSizeChange: (_width, height) => {
        // A hidden tab reports a height of 0.
        if (height === 0) return;
        const isFirstLayout = metrics.contentHeight === 0;
        metrics.contentHeight = height;
        if (isFirstLayout) scrollToOffset(focusOffset);
      },
    },
  };
}
