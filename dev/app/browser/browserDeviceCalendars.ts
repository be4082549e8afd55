// PLACEHOLDER [accounts]
import type { DeviceCalendars } from '@Types/services';

export function createBrowserDeviceCalendars(): DeviceCalendars {
  return {};
}
