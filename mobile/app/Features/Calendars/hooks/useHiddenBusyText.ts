import { CALENDAR_ACCOUNTS_TEXT as TEXT } from '@Constants/Text/calendarAccounts';
import { formatDuration, getHiddenBusyMin, type Interval } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';

/** Explains the busy time left in today's `period` that no listed event shows; else null. */
export function useHiddenBusyText(period: Interval): string | null {
  const range = { start: Math.max(useNow(), period.start), end: period.end };
  const hiddenMin = getHiddenBusyMin(useRecords(), range);
  return hiddenMin > 0 ? TEXT.formatHiddenBusyTime(formatDuration(hiddenMin)) : null;
}
