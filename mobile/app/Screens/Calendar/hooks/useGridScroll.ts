import type { TimeGridHandle } from '@Components/Schedule/TimeGrid';
import { spansWholeDay } from '@Components/Schedule/timeGridLayout';
import {
  fromMinuteOfDay,
  getDayInterval,
  type LocalDate,
  type ScheduleItem,
  toEpoch,
  toMinuteOfDay,
  toWallTime,
  type User,
  type WallTime,
} from '@daylark/core';
import { type RefObject, useLayoutEffect, useRef } from 'react';

type GridScrollOptions = { date: LocalDate; items: ScheduleItem[]; now: number; user: User };

/** A whole hour shortly before now; on another date, before the first item or the start of work. */
function getScrollTime({ date, items, now, user }: GridScrollOptions): WallTime {
  const day = getDayInterval(date, user.timeZone);
  // An item that began on the previous day is located by its end.
  const itemTimes = items
    .filter((item) => !spansWholeDay(item))
    .map((item) => (item.start < day.start ? item.end : item.start));
  const focusTime =
    now >= day.start && now < day.end
      ? now
      : Math.min(...itemTimes, toEpoch(date, user.workStart, user.timeZone));
  const hour = Math.floor(toMinuteOfDay(toWallTime(focusTime, user.timeZone)) / 60);
  return fromMinuteOfDay(Math.max(0, hour - 1) * 60);
}

/** Scrolls the grid when `date` changes, but not when the clock ticks or the items change. */
export function useGridScroll(options: GridScrollOptions): {
  ref: RefObject<TimeGridHandle | null>;
  initialScrollTime: WallTime;
} {
  const ref = useRef<TimeGridHandle>(null);
  const scrolledDateRef = useRef(options.date);
  const scrollTime = getScrollTime(options);

  useLayoutEffect(() => {
    if (scrolledDateRef.current === options.date) return;
    scrolledDateRef.current = options.date;
    ref.current?.scrollToTime(scrollTime);
  }, [options.date, scrollTime]);

  return { ref, initialScrollTime: scrollTime };
}
