// PLACEHOLDER [accounts]
import type { DeviceCalendars } from '@Types/services';

export function createDeviceCalendars(): DeviceCalendars {
  return {};
}
