import type { User } from '@daylark/core';

import type { DevEnvironment } from './devEnvironment';

export function getDeviceSettings({
  services,
}: DevEnvironment): Pick<User, 'timeZone' | 'clockFormat'> {
  return { timeZone: services.device.getTimeZone(), clockFormat: services.device.getClockFormat() };
}
