import { getDateRangeInterval, listScheduleItems, type ScheduleItem } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useMemo } from 'react';

const AGENDA_DAY_COUNT = 2;

type Agenda = { currentItem: ScheduleItem | undefined; nextItem: ScheduleItem | undefined };

/** A busy all-day event is included because it accounts for an empty ring. */
function isAgendaItem({ visible, allDay, busy, block }: ScheduleItem): boolean {
  return visible && (busy || !allDay) && block?.status !== 'completed';
}

/** The running item, and the next one that starts today or tomorrow. */
export function useAgenda(): Agenda {
  const records = useRecords();
  const now = useNow();
  const today = useToday();
  const { timeZone } = useUser();
  const items = useMemo(() => {
    const range = getDateRangeInterval(today, AGENDA_DAY_COUNT, timeZone);
    return listScheduleItems(records, range).filter(isAgendaItem);
  }, [records, today, timeZone]);

  const runningItems = items.filter(({ start, end }) => start <= now && now < end);
  return {
    // A block takes precedence because it has an action; otherwise the latest start does.
    currentItem: runningItems.find(({ block }) => block) ?? runningItems[runningItems.length - 1],
    nextItem: items.find(({ start }) => start > now),
  };
}
