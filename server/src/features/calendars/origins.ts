/** The `origin` that change listeners receive for event changes that the user did not make. */
export const SYNC_ORIGINS = {
  /** The external calendar added, changed or verifiably deleted the event. */
  provider: 'calendarProvider',
  /** The event is no longer listed in the sync window, but may still exist. */
  leftWindow: 'calendarWindow',
  /** The event's calendar or account was removed from Daylark; the event still exists. */
  disconnected: 'calendarDisconnection',
} as const;

export function isSyncOrigin(origin: string | undefined): boolean {
  return Object.values<string | undefined>(SYNC_ORIGINS).includes(origin);
}
