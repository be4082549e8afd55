import { CalendarSyncContext, useRequiredContext } from '@Contexts/appContexts';
import type { CalendarSync } from '@Store/calendars/calendarSync';

export function useCalendarSync(): CalendarSync {
  return useRequiredContext(CalendarSyncContext);
}
