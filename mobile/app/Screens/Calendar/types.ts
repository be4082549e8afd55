import type { Hold, Interval, LocalDate, ScheduleItem } from '@daylark/core';

import type { GridViewName } from './calendarViews';
import type { DayEntry } from './daySchedule';

/** Where to add an item. `durationMin` is set only when the user dragged out a length. */
export type NewItemSlot = { start: number; durationMin?: number };

/** The entries behind an overflow tile, by `getEntryKey`. */
export type Overflow = { date: LocalDate; entryKeys: ReadonlySet<string> };

/** The object keeps its identity between renders, so memoized components can take it. */
export type CalendarActions = {
  selectDate: (date: LocalDate) => void;
  /** Shows `date` in the day view. */
  openDay: (date: LocalDate) => void;
  openItem: (item: ScheduleItem) => void;
  openOverflow: (date: LocalDate, entries: readonly DayEntry[]) => void;
  openTask: (taskId: string) => void;
  openHold: (hold: Hold) => void;
  createItem: (slot: NewItemSlot) => void;
  createItemOnDate: (date: LocalDate) => void;
};

export type CalendarViewProps = {
  date: LocalDate;
  /** `width` and `height` are in points. */
  width: number;
  height: number;
  actions: CalendarActions;
  /** Moves by `step` pages. */
  onStep: (step: number) => void;
};

/** A long press on the grid: it moves `item`, or selects time for a new item when that is null. */
export type GridDrag = { item: ScheduleItem | null; anchorTime: number; interval: Interval };

/** One page of a time grid. `width` excludes the hour axis. */
export type GridPageProps = Omit<CalendarViewProps, 'height' | 'onStep'> & { view: GridViewName };
