import { guardPress } from '@Components/Pager/pressGuard';
import {
  getWorkDay,
  getWorkPeriodOnDate,
  type Hold,
  type LocalDate,
  MINUTE_MS,
  type ScheduleItem,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { usePreference } from '@Hooks/usePreference';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import { useMemo, useState } from 'react';

import type { CalendarView } from '../calendarViews';
import { type DayEntry, getEntryKey } from '../daySchedule';
import type { CalendarActions, NewItemSlot, Overflow } from '../types';
import { useSelectedDate } from './useSelectedDate';

type CalendarState = {
  view: CalendarView;
  setView: (view: CalendarView) => void;
  date: LocalDate;
  actions: CalendarActions;
  openItemId: string | null;
  newItemSlot: NewItemSlot | null;
  overflow: Overflow | null;
  closeSheets: () => void;
};

const START_STEP_MS = 30 * MINUTE_MS;

export function useCalendarState(): CalendarState {
  const navigation = useNavigation<RootNavigation>();
  const user = useUser();
  const today = useToday();
  const nextStart = Math.ceil(useNow() / START_STEP_MS) * START_STEP_MS;
  const [view, setView] = usePreference<CalendarView>('calendarView', 'day');
  const [date, selectDate] = useSelectedDate();
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const [newItemSlot, setNewItemSlot] = useState<NewItemSlot | null>(null);
  const [overflow, setOverflow] = useState<Overflow | null>(null);

  const actions = useMemo<CalendarActions>(
    () => ({
      selectDate,
      openDay: guardPress((dayDate: LocalDate) => {
        selectDate(dayDate);
        setView('day');
      }),
      openItem: guardPress((item: ScheduleItem) => {
        setOverflow(null);
        setOpenItemId(item.id);
      }),
      openOverflow: guardPress((overflowDate: LocalDate, entries: readonly DayEntry[]) =>
        setOverflow({ date: overflowDate, entryKeys: new Set(entries.map(getEntryKey)) }),
      ),
      openTask: guardPress((taskId: string) => {
        setOverflow(null);
        navigation.navigate('TaskEditor', { taskId });
      }),
      openHold: guardPress(({ offer }: Hold) =>
        navigation.navigate('Offer', { offerId: offer.id }),
      ),
      createItem: setNewItemSlot,
      createItemOnDate: (itemDate) =>
        setNewItemSlot({
          start:
            itemDate === today ? nextStart : getWorkPeriodOnDate(getWorkDay(itemDate, user)).start,
        }),
    }),
    [navigation, selectDate, setView, today, nextStart, user],
  );

  function closeSheets(): void {
    setOpenItemId(null);
    setNewItemSlot(null);
    setOverflow(null);
  }

  return { view, setView, date, actions, openItemId, newItemSlot, overflow, closeSheets };
}
