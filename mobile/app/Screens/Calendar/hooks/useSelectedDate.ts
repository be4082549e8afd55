import type { LocalDate } from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { type RouteProp, useRoute } from '@react-navigation/native';
import type { TabParamList } from '@Types/navigation';
import { useCallback, useState } from 'react';

/**
 * Each navigation with a `date` parameter selects that date. Later selections are local state,
 * because `setParams` renders every navigator. Today is stored as no date, so it follows midnight.
 */
export function useSelectedDate(): [LocalDate, (date: LocalDate) => void] {
  const { params } = useRoute<RouteProp<TabParamList, 'Calendar'>>();
  const today = useToday();
  const [previousParams, setPreviousParams] = useState(params);
  const [selectedDate, setSelectedDate] = useState(params?.date);

  if (params !== previousParams) {
    setPreviousParams(params);
    if (params?.date) setSelectedDate(params.date === today ? undefined : params.date);
  }

  const selectDate = useCallback(
    (date: LocalDate) => setSelectedDate(date === today ? undefined : date),
    [today],
  );
  return [selectedDate ?? today, selectDate];
}
