// PLACEHOLDER [accounts]
export function CalendarSyncAgent(): null {
  return null;
}
