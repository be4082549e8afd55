import { randomUUID } from 'node:crypto';

import { createCalendarSync } from '../../../mobile/app/Store/calendars/calendarSync';
import { createMemoryStorage } from '../../../mobile/test/memoryServices';
import { createFakeDeviceCalendars } from '../../app/fakes/fakeDeviceCalendars';
import { observeStorage } from '../../app/state/observableStorage';
import { startTestDevice } from '../sync/testDevice';

export const PLATFORMS = ['ios', 'android'];

export function createCalendarStore(platform = 'ios', timeZone = 'UTC', events = []) {
  const store = createFakeDeviceCalendars(observeStorage(createMemoryStorage()), () => timeZone);
  store.platform.setValue(platform);
  store.permission.setValue('granted');
  store.saveEvents([]);
  for (const event of events) store.addEvent(event);
  return { ...store, timeZone };
}

/** Installs the app's data layer on a phone whose calendars are `store`, and connects them. */
export async function connectPhone(server, store, options = {}) {
  const user = options.user ?? (await server.createUser({ timeZone: store.timeZone }));
  const testDevice = await startTestDevice(server, user);
  const calendarSync = createCalendarSync({
    ...testDevice.services,
    client: testDevice.getClient(),
    clock: server.clock,
    createId: randomUUID,
    device: { getTimeZone: () => store.timeZone },
    deviceCalendars: store,
  });
  const account = await calendarSync.registerDevice({
    name: 'Phone',
    accountId: options.accountId,
  });

  async function syncPhone() {
    await testDevice.requestSync();
    await calendarSync.syncDevice();
  }

  await syncPhone();
  const { getRecords } = testDevice;
  return {
    ...testDevice,
    user,
    calendarSync,
    syncPhone,
    calendarId: [...getRecords().calendar.values()].find(({ name }) => name === 'Home').id,
    getAccount: () => getRecords().calendarAccount.get(account.id),
    listEvents: () =>
      [...getRecords().event.values()].sort((left, right) => left.start.localeCompare(right.start)),
  };
}
