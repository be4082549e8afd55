import type { Hold, ScheduleItem } from '@daylark/core';

import { type GridDay, type GridTile, layoutTiles, spansWholeDay } from './timeGridLayout';
import { MIN_LANE_WIDTH, MIN_TILE_MIN } from './timeGridMetrics';

export type ColumnEntry = ScheduleItem | Hold;

export type ColumnDay = GridDay & { items: readonly ScheduleItem[]; holds: readonly Hold[] };

/** Holds take lanes too, because they may overlap an item. `columnWidth` is in points. */
export function layoutColumn(day: ColumnDay, columnWidth: number): GridTile<ColumnEntry>[] {
  const entries = [...day.items.filter((item) => !spansWholeDay(item)), ...day.holds];
  const maxLaneCount = Math.max(2, Math.floor(columnWidth / MIN_LANE_WIDTH));
  return layoutTiles(entries, day, MIN_TILE_MIN, maxLaneCount);
}
