import { runAfterPaint } from '../Utils/runAfterPaint';
import { type CalendarSync, createCalendarSync } from './calendars/calendarSync';
import type { DeviceSyncOptions } from './calendars/deviceSync';
import { type Client, type ClientOptions, createClient } from './client';

/** A process must have only one, since two would overwrite each other's stored edit queue. */
export type DataLayer = {
  client: Client;
  calendarSync: CalendarSync;
  /** Starts the client unless it is running, and resolves once the session is restored. */
  start: () => Promise<void>;
  stop: () => void;
};

/** The client starts in the background state, in which it does not poll. */
export function createDataLayer(
  options: ClientOptions & Omit<DeviceSyncOptions, 'client'>,
): DataLayer {
  const client = createClient({
    ...options,
    // A frame callback precedes the paint, and a timer that it sets follows it.
    runAfterPaint,
  });
  client.setForeground(false);
  let startup: Promise<void> | null = null;

  return {
    client,
    calendarSync: createCalendarSync({ ...options, client }),
    start: () => (startup ??= client.start()),
    stop() {
      startup = null;
      client.stop();
    },
  };
}
