import {
  DAY_MIN,
  getDayInterval,
  getDurationMin,
  getUtcOffsetMin,
  type Interval,
  type LocalDate,
  MINUTE_MS,
} from '@daylark/core';
import { clampValue } from '@Utils/clampValue';

/** Every zone changes its offset on a quarter hour. */
const OFFSET_SEARCH_STEP_MS = 15 * MINUTE_MS;

/** Wall-clock minutes from the top of a column, so that days of any length share one axis. */
export type GridRange = { startMin: number; endMin: number };

/** The wall-clock range that a DST transition skips (`forward`) or repeats (`back`). */
export type ClockChange = GridRange & { direction: 'forward' | 'back' };

export type GridDay = Interval & { date: LocalDate; clockChange: ClockChange | null };

type ItemRange<Item> = GridRange & {
  item: Item;
  /** Set when the range stands for several items, of which `item` is the first. */
  overflowItems?: Item[];
};

type LaneEntry<Item> = { range: ItemRange<Item>; laneIndex: number };

/** `left` and `width` are fractions of the column's width. */
export type GridTile<Item> = ItemRange<Item> & { left: number; width: number };

/** `endIndex` is exclusive. */
export type AllDayBar<Item> = {
  item: Item;
  startIndex: number;
  endIndex: number;
  rowIndex: number;
};

function findClockChange(day: Interval, timeZone: string): ClockChange | null {
  const shiftMin = DAY_MIN - getDurationMin(day);
  if (shiftMin === 0) return null;
  const previousOffsetMin = getUtcOffsetMin(day.start - 1, timeZone);
  let time = day.start;
  while (time < day.end && getUtcOffsetMin(time, timeZone) === previousOffsetMin) {
    time += OFFSET_SEARCH_STEP_MS;
  }
  const transitionMin = (time - day.start) / MINUTE_MS;
  return shiftMin > 0
    ? { direction: 'forward', startMin: transitionMin, endMin: transitionMin + shiftMin }
    : { direction: 'back', startMin: transitionMin + shiftMin, endMin: transitionMin };
}

export function getGridDay(date: LocalDate, timeZone: string): GridDay {
  const interval = getDayInterval(date, timeZone);
  return { ...interval, date, clockChange: findClockChange(interval, timeZone) };
}

/**
 * The position of `time`, clamped to `day`. Each occurrence of a repeated hour takes half of that
 * hour's row, which keeps positions in chronological order.
 */
export function toGridMin(time: number, day: GridDay): number {
  const elapsedMin = (clampValue(time, day.start, day.end) - day.start) / MINUTE_MS;
  const change = day.clockChange;
  if (!change || elapsedMin < change.startMin) return elapsedMin;
  const shiftMin = change.endMin - change.startMin;
  if (change.direction === 'forward') return elapsedMin + shiftMin;
  return elapsedMin - Math.min((elapsedMin - change.startMin) / 2, shiftMin);
}

/** The instant at `gridMin`. A skipped time moves forward; a repeated one is the first. */
export function fromGridMin(gridMin: number, day: GridDay): number {
  const isAfterChange = day.clockChange !== null && gridMin >= day.clockChange.endMin;
  return isAfterChange
    ? day.end - (DAY_MIN - gridMin) * MINUTE_MS
    : day.start + gridMin * MINUTE_MS;
}

export function toGridRange(interval: Interval, day: GridDay, minDurationMin = 0): GridRange {
  const startMin = Math.min(toGridMin(interval.start, day), DAY_MIN - minDurationMin);
  return { startMin, endMin: Math.max(toGridMin(interval.end, day), startMin + minDurationMin) };
}

/** Unlike an overlap test, this includes a zero-length interval at the start of `day`. */
export function isOnDay(interval: Interval, day: Interval): boolean {
  return interval.start < day.end && (interval.end > day.start || interval.start === day.start);
}

/** Splits `sortedRanges` into groups that are connected by overlaps. */
function groupOverlaps<Range extends GridRange>(sortedRanges: Range[]): Range[][] {
  const groups: Range[][] = [];
  let group: Range[] = [];
  let groupEndMin = -Infinity;
  for (const range of sortedRanges) {
    if (range.startMin >= groupEndMin) {
      group = [];
      groups.push(group);
    }
    group.push(range);
    groupEndMin = Math.max(groupEndMin, range.endMin);
  }
  return groups;
}

/** Returns the index of the first lane that is free at `start` and records `end` in `laneEnds`. */
function allocateLane(laneEnds: number[], start: number, end: number): number {
  const freeIndex = laneEnds.findIndex((laneEnd) => laneEnd <= start);
  const laneIndex = freeIndex === -1 ? laneEnds.length : freeIndex;
  laneEnds[laneIndex] = end;
  return laneIndex;
}

/** Gives each range the first free lane. Ranges that overlap in the last lane are merged. */
function assignLanes<Item>(group: ItemRange<Item>[], maxLaneCount: number): LaneEntry<Item>[] {
  const laneEnds: number[] = [];
  const entries: LaneEntry<Item>[] = [];
  const lastLaneIndex = maxLaneCount - 1;
  let lastLaneRange: ItemRange<Item> | undefined;
  for (const range of group) {
    const laneIndex = Math.min(allocateLane(laneEnds, range.startMin, range.endMin), lastLaneIndex);
    if (laneIndex === lastLaneIndex && lastLaneRange && range.startMin < lastLaneRange.endMin) {
      (lastLaneRange.overflowItems ??= [lastLaneRange.item]).push(range.item);
      lastLaneRange.endMin = Math.max(lastLaneRange.endMin, range.endMin);
    } else {
      if (laneIndex === lastLaneIndex) lastLaneRange = range;
      entries.push({ range, laneIndex });
    }
  }
  return entries;
}

/** Widens each range over the free lanes to its right. */
function toTiles<Item>(entries: LaneEntry<Item>[]): GridTile<Item>[] {
  const laneCount = Math.max(...entries.map(({ laneIndex }) => laneIndex)) + 1;
  return entries.map(({ range, laneIndex }) => {
    let endIndex = laneCount;
    for (const other of entries) {
      const overlaps = other.range.startMin < range.endMin && range.startMin < other.range.endMin;
      if (overlaps && other.laneIndex > laneIndex) endIndex = Math.min(endIndex, other.laneIndex);
    }
    return { ...range, left: laneIndex / laneCount, width: (endIndex - laneIndex) / laneCount };
  });
}

/** Positions the part of each item that lies in `day`, in time order, so that no tiles overlap. */
export function layoutTiles<Item extends Interval>(
  items: readonly Item[],
  day: GridDay,
  minDurationMin: number,
  maxLaneCount = Infinity,
): GridTile<Item>[] {
  const ranges = items
    .filter((item) => isOnDay(item, day))
    .map((item) => ({ ...toGridRange(item, day, minDurationMin), item }))
    .sort((first, second) => first.startMin - second.startMin || second.endMin - first.endMin);
  return groupOverlaps(ranges).flatMap((group) => toTiles(assignLanes(group, maxLaneCount)));
}

/** All-day items and items of 24 hours or more go in the all-day row instead of a column. */
export function spansWholeDay(item: Interval & { allDay: boolean }): boolean {
  return item.allDay || getDurationMin(item) >= DAY_MIN;
}

/** Stacks `sortedItems` (by start) into rows of bars that span consecutive `days`. */
export function layoutAllDayBars<Item extends Interval>(
  sortedItems: readonly Item[],
  days: readonly GridDay[],
): AllDayBar<Item>[] {
  const rowEnds: number[] = [];
  return sortedItems.flatMap((item) => {
    const startIndex = days.findIndex((day) => isOnDay(item, day));
    if (startIndex === -1) return [];
    const endIndex = startIndex + days.filter((day) => isOnDay(item, day)).length;
    return [{ item, startIndex, endIndex, rowIndex: allocateLane(rowEnds, startIndex, endIndex) }];
  });
}
