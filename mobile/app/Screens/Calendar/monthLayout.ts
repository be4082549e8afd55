import { CALENDAR_TEXT } from '@Constants/Text/calendar';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { estimateTextWidth } from '@Features/Events/textWidths';
import { type AllDayBar, layoutAllDayBars } from '@Features/Events/timeGridLayout';

import { type DayEntry, type DaySchedule, type DueItem, listDistinctItems } from './daySchedule';

type Bar = AllDayBar<DayEntry>;

export type MonthBar = Bar & { title: string; lineCount: number };

type MonthWeekLayout = { bars: MonthBar[]; hiddenCounts: number[] };

const MAX_LINE_COUNT = 3;

function countBarsByDay(bars: readonly Bar[], days: readonly DaySchedule[]): number[] {
  return days.map(
    (_, index) => bars.filter((bar) => index >= bar.startIndex && index < bar.endIndex).length,
  );
}

/** Several due tasks share one bar, which leaves the day's other rows to its events. */
function mergeDueItems({ dueItems }: DaySchedule): DueItem[] {
  const [firstItem] = dueItems;
  if (!firstItem || dueItems.length === 1) return dueItems;
  return [{ ...firstItem, title: CALENDAR_TEXT.dueCount(dueItems.length) }];
}

function countTitleLines(title: string, width: number): number {
  const lineCount = Math.ceil((estimateTextWidth(title) + 4) / width);
  // A single word is clipped, never broken.
  return Math.min(MAX_LINE_COUNT, lineCount, title.split(/\s+/).length);
}

/** Gives each day's unused rows to the cut titles below its last multi-day bar, a line at a time. */
function expandBars(
  bars: readonly MonthBar[],
  dayIndex: number,
  rowCount: number,
  dayWidth: number,
): void {
  const dayBars = bars
    .filter((bar) => dayIndex >= bar.startIndex && dayIndex < bar.endIndex)
    .sort((first, second) => first.rowIndex - second.rowIndex);
  const lastSpanIndex = dayBars.map((bar) => bar.endIndex - bar.startIndex > 1).lastIndexOf(true);
  const movableBars = dayBars.slice(lastSpanIndex + 1);
  let spareRowCount = rowCount - 1 - (dayBars.at(-1)?.rowIndex ?? 0);
  for (let lineCount = 2; lineCount <= MAX_LINE_COUNT; lineCount += 1) {
    for (const [index, bar] of movableBars.entries()) {
      if (spareRowCount <= 0) return;
      if (countTitleLines(bar.title, dayWidth) < lineCount) continue;
      bar.lineCount = lineCount;
      for (const laterBar of movableBars.slice(index + 1)) laterBar.rowIndex += 1;
      spareRowCount -= 1;
    }
  }
}

/** Fits a week into `rowCount` rows. A day that overflows gives its last row to the hidden count. */
export function layoutMonthWeek(
  days: readonly DaySchedule[],
  rowCount: number,
  dayWidth: number,
): MonthWeekLayout {
  // A day's holds sort after its items, so that a hold never hides an event.
  const entries = [
    ...days.flatMap((day) =>
      mergeDueItems(day).map((item) => ({ value: item, sortKey: day.start + 1 })),
    ),
    ...listDistinctItems(days).map((item) => ({ value: item, sortKey: item.start })),
    ...days.flatMap((day) =>
      day.holds
        .filter((hold) => hold.start >= day.start)
        .map((hold) => ({ value: hold, sortKey: day.end - 1 })),
    ),
  ].sort((first, second) => first.sortKey - second.sortKey);
  const bars = layoutAllDayBars<DayEntry>(
    entries.map(({ value }) => value),
    days,
  );
  const overflowCounts = countBarsByDay(
    bars.filter((bar) => bar.rowIndex >= rowCount),
    days,
  );

  function isHidden({ startIndex, endIndex, rowIndex }: Bar): boolean {
    const overflows = overflowCounts.slice(startIndex, endIndex).some((count) => count > 0);
    return overflows && rowIndex >= rowCount - 1;
  }

  const hiddenCounts = countBarsByDay(bars.filter(isHidden), days);
  const shownBars = bars
    .filter((bar) => !isHidden(bar))
    .map((bar) => ({
      ...bar,
      title: 'offer' in bar.item ? OFFERS_TEXT.heldFor(bar.item.offer.label) : bar.item.title,
      lineCount: 1,
    }));
  for (const [index, hiddenCount] of hiddenCounts.entries()) {
    if (hiddenCount === 0) expandBars(shownBars, index, rowCount, dayWidth);
  }
  return { bars: shownBars, hiddenCounts };
}
