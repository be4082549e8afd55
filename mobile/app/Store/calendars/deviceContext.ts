import type { Calendar } from '@daylark/core';

import type { DeviceCalendars, KeyValueStorage, NativeCalendar } from '../../Types/services';
import type { DeviceEnvironment } from './deviceEvents';

/** Sends a request as the owning installation. `path` is relative to the device account. */
export type SendDeviceRequest = <Body = void>(
  method: 'get' | 'post' | 'put',
  path: string,
  body?: object,
) => Promise<Body>;

/** What one sync of the device account works with. */
export type DeviceContext = {
  sendRequest: SendDeviceRequest;
  deviceCalendars: DeviceCalendars;
  nativeCalendars: NativeCalendar[];
  /** The server's records of `nativeCalendars`. */
  calendars: Calendar[];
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
