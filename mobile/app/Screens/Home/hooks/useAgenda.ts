import {
  type Agenda,
  findAgenda,
  getDateRangeInterval,
  listScheduleItems,
  type ScheduleItem,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { getAgendaPriority, isAgendaItem } from '@Utils/agendaItems';
import { useMemo } from 'react';

const AGENDA_DAY_COUNT = 2;

/** The running item, and the next one that starts today or tomorrow. */
export function useAgenda(): Agenda<ScheduleItem> {
  const records = useRecords();
  const now = useNow();
  const today = useToday();
  const { timeZone } = useUser();
  const items = useMemo(() => {
    const range = getDateRangeInterval(today, AGENDA_DAY_COUNT, timeZone);
    return listScheduleItems(records, range).filter((item) => item.visible && isAgendaItem(item));
  }, [records, today, timeZone]);

  return findAgenda(items, now, getAgendaPriority);
}
