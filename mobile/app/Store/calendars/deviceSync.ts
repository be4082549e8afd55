import type {
  Calendar,
  CalendarAccount,
  CalendarAccountStatus,
  DeviceCalendarListing,
  DeviceEvent,
  Interval,
} from '@daylark/core';

import type { Services } from '../../Types/services';
import { isNetworkError } from '../apiError';
import type { Client } from '../client';
import { INSTALLATION_ID_KEY } from '../installationId';
import { deliverWrites, fetchWrites } from './deliverWrites';
import {
  CALENDAR_PROBLEMS_KEY,
  type CalendarProblems,
  type DeviceContext,
  runForCalendar,
  type SendDeviceRequest,
} from './deviceContext';
import { type DeviceEnvironment, toDeviceCalendar, toDeviceEvent } from './deviceEvents';
import { uploadCalendar } from './uploadCalendar';
import { clearUploadState, getChecksumKey } from './uploadState';

export type DeviceSyncOptions = Pick<
  Services,
  'storage' | 'cacheStorage' | 'deviceCalendars' | 'device'
> & {
  client: Pick<Client, 'api' | 'store' | 'requestSync' | 'setPreference'>;
  createId: () => string;
};

/** `calendarId` is undefined on a calendar that the server does not know yet. */
export type ListedDeviceEvent = DeviceEvent & { calendarId: string | undefined };

export type DeviceSync = {
  isLocalAccount: (account: CalendarAccount) => boolean;
  /** Requires the user's consent, since uploads follow. `accountId` takes that account over. */
  registerDevice: (fields: { name: string; accountId?: string }) => Promise<CalendarAccount>;
  /** Does nothing unless this installation owns an account. Calls must not overlap. */
  syncAccount: () => Promise<void>;
  hasPendingWrites: () => Promise<boolean>;
  /** Reads only `range`, on the calendars that count as busy or are new, and sends nothing. */
  listBusyEvents: (accountId: string, range: Interval) => Promise<ListedDeviceEvent[]>;
  /** Stores `events` without listing their calendars. It must not overlap `syncAccount`. */
  uploadEvents: (events: readonly ListedDeviceEvent[]) => Promise<void>;
};

/** The events of a calendar that is switched off stay on the phone. */
export function isSwitchedOn({ visible, affectsAvailability, isDefaultWrite }: Calendar): boolean {
  return visible || affectsAvailability || isDefaultWrite;
}

export function createDeviceSync(options: DeviceSyncOptions): DeviceSync {
  const { client, storage, cacheStorage, deviceCalendars, device, createId } = options;

  function isLocalAccount({ installationId }: CalendarAccount): boolean {
    return installationId === storage.getString(INSTALLATION_ID_KEY);
  }

  function getEnvironment(): DeviceEnvironment {
    return { platform: deviceCalendars.getPlatform(), timeZone: device.getTimeZone() };
  }

  function createAccountClient(): SendDeviceRequest | null {
    const accounts = client.store.getState().replica.records.calendarAccount;
    const account = [...accounts.values()].find(isLocalAccount);
    if (!account) return null;
    const params = { installationId: account.installationId };
    return async <Body>(method: string, path: string, data?: object) => {
      const url = `/v1/device-accounts/${account.id}/${path}`;
      return (await client.api.request<Body>({ method, url, params, data })).data;
    };
  }

  /** Resolves to whether every calendar that counts as busy is up to date. */
  async function exchangeEvents(sendRequest: SendDeviceRequest): Promise<boolean> {
    const nativeCalendars = await deviceCalendars.listCalendars();
    const { calendars, window } = await sendRequest<DeviceCalendarListing>('put', 'calendars', {
      calendars: nativeCalendars.map(toDeviceCalendar),
    });
    const problems: CalendarProblems = {};
    for (const { id, externalId } of calendars) {
      if (nativeCalendars.some((native) => native.id === externalId && native.isHidden))
        problems[id] = 'hidden';
    }
    const context: DeviceContext = {
      problems,
      sendRequest,
      deviceCalendars,
      nativeCalendars,
      calendars,
      environment: getEnvironment(),
      cacheStorage,
      createId,
    };
    await deliverWrites(context);
    for (const calendar of calendars.filter(isSwitchedOn)) {
      await runForCalendar(context, calendar.id, () => uploadCalendar(context, calendar, window));
    }
    // The user may have signed out during the sync.
    if (createAccountClient()) client.setPreference(CALENDAR_PROBLEMS_KEY, problems);
    return calendars.every(({ id, affectsAvailability }) => !affectsAvailability || !problems[id]);
  }

  return {
    isLocalAccount,
    async registerDevice(fields) {
      const installationId = storage.getString(INSTALLATION_ID_KEY) ?? createId();
      storage.set(INSTALLATION_ID_KEY, installationId);
      // Another installation may have uploaded since this one last owned the account.
      clearUploadState(cacheStorage);
      const body = { ...fields, installationId };
      return (await client.api.post<CalendarAccount>('/v1/device-accounts', body)).data;
    },
    async syncAccount() {
      const sendRequest = createAccountClient();
      if (!sendRequest) return;
      let status: CalendarAccountStatus;
      try {
        status = (await exchangeEvents(sendRequest)) ? 'active' : 'error';
      } catch (error) {
        if (isNetworkError(error)) throw error;
        status = (await deviceCalendars.hasPermission()) ? 'error' : 'needsReauth';
      }
      await sendRequest('put', 'status', { status });
      await client.requestSync();
    },
    async listBusyEvents(accountId, range) {
      const calendars = [...client.store.getState().replica.records.calendar.values()];
      const listings = (await deviceCalendars.listCalendars()).map(async (native) => {
        const calendar = calendars.find(
          (stored) => stored.accountId === accountId && stored.externalId === native.id,
        );
        if (calendar?.affectsAvailability === false) return [];
        if (calendar && native.isHidden) throw new Error(`Calendar ${calendar.id} is hidden.`);
        return (await deviceCalendars.listEvents(native.id, range)).map((event) => ({
          ...toDeviceEvent(event, native, getEnvironment()),
          calendarId: calendar?.id,
        }));
      });
      return (await Promise.all(listings)).flat().filter(({ busy }) => busy);
    },
    async uploadEvents(events) {
      for (const id of new Set(events.flatMap(({ calendarId }) => calendarId ?? []))) {
        cacheStorage.remove(getChecksumKey(id));
        await createAccountClient()?.('post', 'lookups', {
          calendarId: id,
          events: events.flatMap(({ calendarId, ...event }) => (calendarId === id ? event : [])),
          deletedExternalIds: [],
        });
      }
      await client.requestSync();
    },
    async hasPendingWrites() {
      const sendRequest = createAccountClient();
      return sendRequest !== null && (await fetchWrites(sendRequest)).length > 0;
    },
  };
}
