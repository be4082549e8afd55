import { getEventInterval, getUser, listScheduleItems, type ScheduleItem } from '@daylark/core';
import { useRecords } from '@Hooks/useRecords';
import { useMemo } from 'react';

/** `id` is an event's, or that of a block without an event. */
export function useScheduleItem(id: string | null | undefined): ScheduleItem | undefined {
  const records = useRecords();
  return useMemo(() => {
    const record = id ? (records.event.get(id) ?? records.block.get(id)) : undefined;
    if (!record) return undefined;
    const { start } = getEventInterval({ allDay: false, ...record }, getUser(records).timeZone);
    return listScheduleItems(records, { start, end: start + 1 }).find((item) => item.id === id);
  }, [records, id]);
}
