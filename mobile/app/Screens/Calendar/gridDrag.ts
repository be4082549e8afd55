import { DAY_MIN, HOUR_MS, type Interval, MINUTE_MS, type ScheduleItem } from '@daylark/core';
import { layoutColumn } from '@Features/Events/layoutColumn';
import { fromGridMin } from '@Features/Events/timeGridLayout';
import { toPoints } from '@Features/Events/timeGridMetrics';
import { clampValue } from '@Utils/clampValue';

import type { DaySchedule } from './daySchedule';
import type { GridDrag } from './types';

/** `column` counts columns from the left, with a fraction; `y` is in points from midnight. */
export type GridPoint = { column: number; y: number };

const SNAP_MS = 15 * MINUTE_MS;
const NEW_ITEM_SNAP_MS = 30 * MINUTE_MS;

/** Every UTC offset is a multiple of SNAP_MS, so the result is a local quarter hour. */
function snapTime(time: number): number {
  return Math.round(time / SNAP_MS) * SNAP_MS;
}

function getGridMin({ y }: GridPoint): number {
  return clampValue(y / toPoints(1), 0, DAY_MIN - 1);
}

/** A hold or an overflow tile has no item to pick up. */
function findItem(
  day: DaySchedule,
  point: GridPoint,
  columnWidth: number,
): ScheduleItem | undefined {
  const gridMin = getGridMin(point);
  const fraction = point.column % 1;
  const tile = layoutColumn(day, columnWidth).find(
    ({ startMin, endMin, left, width }) =>
      gridMin >= startMin && gridMin < endMin && fraction >= left && fraction < left + width,
  );
  return !tile || tile.overflowItems || 'offer' in tile.item ? undefined : tile.item;
}

/** Picks up the item at `point`, or selects an hour from its half hour. Null outside the columns. */
export function startDrag(
  days: readonly DaySchedule[],
  point: GridPoint,
  columnWidth: number,
): GridDrag | null {
  const day = days[Math.floor(point.column)];
  if (!day) return null;
  const anchorTime = fromGridMin(Math.floor(getGridMin(point)), day);
  const item = findItem(day, point, columnWidth);
  if (item) return { item, anchorTime, interval: { start: item.start, end: item.end } };
  const start = anchorTime - ((anchorTime - day.start) % NEW_ITEM_SNAP_MS);
  return { item: null, anchorTime, interval: { start, end: start + HOUR_MS } };
}

/**
 * The interval that `initialDrag` covers with the pointer at `point`. A movement of less than half
 * a snap step changes nothing, so holding an item that starts at 10:05 does not move it.
 */
export function getDragInterval(
  initialDrag: GridDrag,
  days: readonly DaySchedule[],
  point: GridPoint,
): Interval {
  const { item, anchorTime, interval } = initialDrag;
  const day = item
    ? days[clampValue(Math.floor(point.column), 0, days.length - 1)]
    : days.find(({ end }) => anchorTime < end);
  const time = day ? fromGridMin(getGridMin(point), day) : anchorTime;
  if (Math.abs(time - anchorTime) < SNAP_MS / 2) return interval;
  if (item) {
    const start = snapTime(item.start + time - anchorTime);
    return { start, end: start + item.end - item.start };
  }
  const edgeTime = snapTime(time);
  return edgeTime > interval.start
    ? { start: interval.start, end: edgeTime }
    : { start: edgeTime, end: interval.start + NEW_ITEM_SNAP_MS };
}

export function isSameInterval(first: Interval, second: Interval): boolean {
  return first.start === second.start && first.end === second.end;
}
