import { useOnlineAction } from '@Features/Calendars/hooks/useOnlineAction';
import { useCalendarSync } from '@Hooks/useCalendarSync';

export function useManualSync(): { startSync: () => void; isSyncing: boolean } {
  const { syncCalendars } = useCalendarSync();
  const { runAction, isRunning } = useOnlineAction();
  return { startSync: () => runAction(syncCalendars), isSyncing: isRunning };
}
