import type { Hold, ScheduleItem } from '@daylark/core';
import { type AllDayBar, layoutAllDayBars } from '@Features/Events/timeGridLayout';

import { type DaySchedule, listDistinctItems } from './daySchedule';

export type MonthBar = AllDayBar<ScheduleItem | Hold>;

type MonthWeekLayout = { bars: MonthBar[]; hiddenCounts: number[] };

function countBarsByDay(bars: readonly MonthBar[], days: readonly DaySchedule[]): number[] {
  return days.map(
    (_, index) => bars.filter((bar) => index >= bar.startIndex && index < bar.endIndex).length,
  );
}

/** Fits a week into `rowCount` rows. A day that overflows gives its last row to the hidden count. */
export function layoutMonthWeek(days: readonly DaySchedule[], rowCount: number): MonthWeekLayout {
  // A day's holds sort after its items, so that a hold never hides an event.
  const entries = [
    ...listDistinctItems(days).map((item) => ({ value: item, sortKey: item.start })),
    ...days.flatMap((day) =>
      day.holds
        .filter((hold) => hold.start >= day.start)
        .map((hold) => ({ value: hold, sortKey: day.end - 1 })),
    ),
  ].sort((first, second) => first.sortKey - second.sortKey);
  const bars: MonthBar[] = layoutAllDayBars(
    entries.map(({ value }) => value),
    days,
  );
  const overflowCounts = countBarsByDay(
    bars.filter((bar) => bar.rowIndex >= rowCount),
    days,
  );

  function isHidden({ startIndex, endIndex, rowIndex }: MonthBar): boolean {
    const overflows = overflowCounts.slice(startIndex, endIndex).some((count) => count > 0);
    return overflows && rowIndex >= rowCount - 1;
  }

  return {
    bars: bars.filter((bar) => !isHidden(bar)),
    hiddenCounts: countBarsByDay(bars.filter(isHidden), days),
  };
}
