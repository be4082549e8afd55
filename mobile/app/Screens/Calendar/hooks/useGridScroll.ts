import { spansWholeDay, toGridMin } from '@Components/Schedule/timeGridLayout';
import { HOUR_HEIGHT } from '@Components/Schedule/timeGridMetrics';
import { toMinuteOfDay, type WallTime } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import { type Ref, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import type { DaySchedule } from '../daySchedule';

type ScrollMetrics = { offset: number; viewportHeight: number; contentHeight: number };

export type GridScroll = {
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
  getMetrics: () => ScrollMetrics;
  scrollBy: (distance: number) => void;
  /** Scrolls to shortly before now; on other dates, before the first item or the start of work. */
  scrollToFocus: () => void;
};

function getFocusMin(days: readonly DaySchedule[], now: number, workStart: WallTime): number {
  const currentDay = days.find((day) => now >= day.start && now < day.end);
  if (currentDay) return toGridMin(now, currentDay);
  // An item that began on the previous day is located by its end.
  const itemMinutes = days.flatMap((day) =>
    day.items
      .filter((item) => !spansWholeDay(item))
      .map((item) => toGridMin(item.start < day.start ? item.end : item.start, day)),
  );
  return Math.min(...itemMinutes, toMinuteOfDay(workStart));
}

export function useGridScroll(days: readonly DaySchedule[]): GridScroll {
  const now = useNow();
  const { workStart } = useUser();
  const ref = useRef<ScrollView>(null);
  const metrics = useRef<ScrollMetrics>({ offset: 0, viewportHeight: 0, contentHeight: 0 }).current;

  function scrollToOffset(offset: number): void {
    metrics.offset = Math.max(0, Math.min(offset, metrics.contentHeight - metrics.viewportHeight));
    ref.current?.scrollTo({ y: metrics.offset, animated: false });
  }

  function scrollToFocus(): void {
    scrollToOffset((Math.floor(getFocusMin(days, now, workStart) / 60) - 1) * HOUR_HEIGHT);
  }

  return {
    getMetrics: () => metrics,
    scrollBy: (distance) => scrollToOffset(metrics.offset + distance),
    scrollToFocus,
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
        if (isFirstLayout) scrollToFocus();
      },
    },
  };
}
