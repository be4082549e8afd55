import type { Calendar } from '@daylark/core';

import type { DeviceCalendars, KeyValueStorage, NativeCalendar } from '../../Types/services';
import { isNetworkError } from '../apiError';
import type { DeviceEnvironment } from './deviceEvents';

/** Sends a request as the owning installation. `path` is relative to the device account. */
export type SendDeviceRequest = <Body = void>(
  method: 'get' | 'post' | 'put',
  path: string,
  body?: object,
) => Promise<Body>;

export type CalendarProblem = 'hidden' | 'failed';

/** By calendar id. */
export type CalendarProblems = Partial<Record<string, CalendarProblem>>;

/** A preference: the `CalendarProblems` of the last sync. */
export const CALENDAR_PROBLEMS_KEY = 'deviceCalendarProblems';

/** What one sync of the device account works with. */
export type DeviceContext = {
  sendRequest: SendDeviceRequest;
  deviceCalendars: DeviceCalendars;
  nativeCalendars: NativeCalendar[];
  /** The server's records of `nativeCalendars`. */
  calendars: Calendar[];
  /** The calendars that the rest of this sync skips. */
  problems: CalendarProblems;
  environment: DeviceEnvironment;
  cacheStorage: KeyValueStorage;
  createId: () => string;
};

export function getNativeCalendar(
  { nativeCalendars }: DeviceContext,
  externalId: string | null,
): NativeCalendar {
  const calendar = nativeCalendars.find(({ id }) => id === externalId);
  if (!calendar) throw new Error(`The device has no calendar with id ${externalId}.`);
  return calendar;
}

/** Records a failure of `action` as the calendar's problem, unless it affects every calendar. */
export async function runForCalendar(
  { problems, deviceCalendars }: DeviceContext,
  calendarId: string,
  action: () => Promise<void>,
): Promise<void> {
  if (problems[calendarId]) return;
  try {
    await action();
  } catch (error) {
    if (isNetworkError(error) || !(await deviceCalendars.hasPermission())) throw error;
    problems[calendarId] = 'failed';
  }
}
