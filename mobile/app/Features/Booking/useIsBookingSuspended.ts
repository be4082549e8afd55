import { isBookingSuspended } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';

export function useIsBookingSuspended(): boolean {
  const calendar = useRecordTable('calendar');
  const calendarAccount = useRecordTable('calendarAccount');
  return isBookingSuspended({ calendar, calendarAccount }, useNow());
}
