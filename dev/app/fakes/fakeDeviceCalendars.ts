import type { Interval } from '@daylark/core';
import type { DeviceEnvironment } from '@Store/calendars/deviceEvents';
import type { DeviceCalendars, DevicePlatform, NativeCalendar, NativeEvent } from '@Types/services';

import type { Observable } from '../state/observable';
import { createStoredObservable, type ObservableStorage } from '../state/observableStorage';
import { STORAGE_KEYS } from '../state/storageKeys';
import { createStoredJson } from '../state/storedJson';
import {
  type FakeDeviceEvent,
  HOME_CALENDAR_ID,
  listFakeCalendars,
  listInitialEvents,
} from './fakeCalendarData';
import { listInstances, toNativeEvent, toStoredTimes } from './fakeNativeEvents';

type Permission = 'undetermined' | 'granted' | 'denied';

export type FakeDeviceCalendars = DeviceCalendars & {
  platform: Observable<DevicePlatform>;
  /** A request grants an undetermined permission, and never prompts again after a denial. */
  permission: Observable<Permission>;
  /** Null until the first change; `loadEvents` then returns the initial events. */
  storedEvents: Observable<FakeDeviceEvent[] | null>;
  /** Changes a calendar as the phone would: hiding it, or replacing its id in a full sync. */
  updateCalendar: (id: string, fields: Partial<NativeCalendar>) => void;
  loadEvents: () => FakeDeviceEvent[];
  saveEvents: (events: FakeDeviceEvent[]) => void;
  /** Adds an event as the phone's calendar app would, and returns its id. */
  addEvent: (fields: Omit<FakeDeviceEvent, 'id' | 'calendarId'>, calendarId?: string) => string;
};

export function createFakeDeviceCalendars(
  storage: ObservableStorage,
  getTimeZone: () => string,
): FakeDeviceCalendars {
  const platform = createStoredObservable<DevicePlatform>(
    storage,
    STORAGE_KEYS.calendarPlatform,
    'ios',
  );
  const permission = createStoredObservable<Permission>(
    storage,
    STORAGE_KEYS.calendarPermission,
    'undetermined',
  );
  const lastEventId = createStoredObservable<number>(
    storage,
    STORAGE_KEYS.lastCalendarEventId,
    100,
  );

  const storedEvents = createStoredJson<FakeDeviceEvent[] | null>(
    storage,
    STORAGE_KEYS.calendarEvents,
    null,
  );
  const saveEvents = storedEvents.setValue;

  function getEnvironment(): DeviceEnvironment {
    return { platform: platform.getValue(), timeZone: getTimeZone() };
  }

  const calendarChanges = new Map<string, Partial<NativeCalendar>>();

  function loadCalendars(): NativeCalendar[] {
    return listFakeCalendars(platform.getValue()).map((calendar) => ({
      ...calendar,
      ...calendarChanges.get(calendar.id),
    }));
  }

  /** Like Android, lists nothing for a hidden calendar and throws on a malformed series. */
  function listEvents(calendarId: string, range: Interval): NativeEvent[] {
    if (loadCalendars().some(({ id, isHidden }) => id === calendarId && isHidden)) return [];
    const events = loadEvents().filter((event) => event.calendarId === calendarId);
    if (events.some(({ hasMalformedRule }) => hasMalformedRule)) {
      throw new Error(`Calendar ${calendarId} has a malformed recurrence rule.`);
    }
    return events.flatMap((event) => listInstances(event, range, getEnvironment()));
  }

  function loadEvents(): FakeDeviceEvent[] {
    return storedEvents.getValue() ?? listInitialEvents(getTimeZone());
  }

  const addEvent: FakeDeviceCalendars['addEvent'] = (fields, calendarId = HOME_CALENDAR_ID) => {
    lastEventId.setValue(lastEventId.getValue() + 1);
    const id = String(lastEventId.getValue());
    saveEvents([...loadEvents(), { ...fields, id, calendarId }]);
    return id;
  };

  function runWithPermission<Result>(action: () => Result): Promise<Result> {
    if (permission.getValue() === 'granted') return Promise.resolve().then(action);
    return Promise.reject(new Error(`Calendar permission is ${permission.getValue()}.`));
  }

  /** Replaces one instance on iOS, and its whole series on Android. Null `changes` deletes it. */
  function replaceEvent(target: NativeEvent, changes: Partial<FakeDeviceEvent> | null): void {
    const events = loadEvents();
    const originalStart = target.originalStartDate ?? undefined;
    const candidates = events.filter(({ id }) => id === target.id);
    let stored = candidates.find((event) => event.originalStart === originalStart) ?? candidates[0];
    if (!stored) throw new Error(`No device event has id ${target.id}.`);
    const nextEvents = events.filter((event) => event !== stored);
    if (stored.isWeekly && originalStart) {
      const excludedStarts = [...(stored.excludedStarts ?? []), originalStart];
      nextEvents.unshift({ ...stored, excludedStarts });
      stored = { ...stored, isWeekly: false, excludedStarts: [], originalStart };
    }
    saveEvents(changes ? [...nextEvents, { ...stored, ...changes }] : nextEvents);
  }

  return {
    platform,
    permission,
    storedEvents,
    loadEvents,
    saveEvents,
    addEvent,
    updateCalendar: (id, fields) => void calendarChanges.set(id, fields),
    getPlatform: platform.getValue,
    hasPermission: () => Promise.resolve(permission.getValue() === 'granted'),
    requestPermission() {
      if (permission.getValue() === 'undetermined') permission.setValue('granted');
      return Promise.resolve(permission.getValue() === 'granted');
    },
    listCalendars: () => runWithPermission(loadCalendars),
    listEvents: (calendarId, range) => runWithPermission(() => listEvents(calendarId, range)),
    findEvent: (id) =>
      runWithPermission(() => {
        // The worst case of iOS, which is asked for an identifier of another kind.
        if (platform.getValue() === 'ios') return null;
        const event = loadEvents().find((candidate) => candidate.id === id);
        return event ? toNativeEvent(event, getEnvironment()) : null;
      }),
    createEvent: (calendarId, details) =>
      runWithPermission(() =>
        addEvent({ ...details, ...toStoredTimes(details, getEnvironment()) }, calendarId),
      ),
    updateEvent: (event, details) =>
      runWithPermission(() =>
        replaceEvent(event, {
          ...details,
          ...toStoredTimes({ ...event, ...details }, getEnvironment()),
        }),
      ),
    deleteEvent: (event) => runWithPermission(() => replaceEvent(event, null)),
  };
}
