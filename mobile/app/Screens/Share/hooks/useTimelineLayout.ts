import { HOUR_MS, listScheduleItems, type ScheduleItem } from '@daylark/core';
import {
  type GridDay,
  type GridTile,
  layoutTiles,
  spansWholeDay,
} from '@Features/Events/timeGridLayout';
import { useRecords } from '@Hooks/useRecords';
import { useMemo } from 'react';

import { getHourStart, type PickerDay } from '../pickerDays';

export type TimelineLayout = {
  /** Whole hours around the day's searched hours and selected slots. Positions in it are elapsed time. */
  axis: GridDay;
  tiles: GridTile<ScheduleItem>[];
  allDayItems: ScheduleItem[];
};

/** The shortest tile that holds one line of text at the timeline's scale. */
const MIN_TILE_MIN = 15;

export function useTimelineLayout(
  { date, range, selectedSlots }: PickerDay,
  timeZone: string,
): TimelineLayout {
  const records = useRecords();
  const start = getHourStart(
    Math.min(range.start, ...selectedSlots.map((selectedSlot) => selectedSlot.start)),
    timeZone,
  );
  const end =
    getHourStart(
      Math.max(range.end, ...selectedSlots.map((selectedSlot) => selectedSlot.end)),
      timeZone,
    ) + HOUR_MS;

  return useMemo(() => {
    const axis = { date, start, end, clockChange: null };
    // A busy event of a hidden calendar is drawn too, because it explains a gap in the slots.
    const items = listScheduleItems(records, axis).filter((item) => item.visible || item.busy);
    const timedItems = items.filter((item) => !spansWholeDay(item));
    return {
      axis,
      tiles: layoutTiles(timedItems, axis, MIN_TILE_MIN),
      allDayItems: items.filter(spansWholeDay),
    };
  }, [records, date, start, end]);
}
