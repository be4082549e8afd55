import type { DeviceCalendars } from '@Types/services';

import { createFakeDeviceCalendars } from '../fakes/fakeDeviceCalendars';
import { observeStorage } from '../state/observableStorage';
import { browserDevice } from './browserDevice';
import { browserStorage } from './browserStorage';

export function createBrowserDeviceCalendars(): DeviceCalendars {
  return createFakeDeviceCalendars(observeStorage(browserStorage), browserDevice.getTimeZone);
}
