import {
  type CalendarAccount,
  compareBusyListing,
  DAY_MS,
  type Interval,
  type ListedEvent,
  type ListingDifference,
  padInterval,
  toInstantRange,
} from '@daylark/core';

import type { Clock, Unsubscribe } from '../../Types/services';
import {
  createDeviceSync,
  type DeviceSync,
  type DeviceSyncOptions,
  type ListedDeviceEvent,
} from './deviceSync';

/** The sync functions never reject: the outcome is in each account's `status` and `lastSyncAt`. */
export type CalendarSync = Pick<DeviceSync, 'isLocalAccount' | 'registerDevice'> & {
  /** Refreshes the provider and device calendars, and pulls the changes. */
  syncCalendars: () => Promise<void>;
  /** Calls `syncCalendars` unless it was called within `maxAgeMs`. */
  syncStaleCalendars: (maxAgeMs: number) => Promise<void>;
  syncDevice: () => Promise<void>;
  /**
   * Resolves to whether, after `pull`, the store holds every busy event that the account lists in
   * `range` now. It reads only `range`, and syncs the account only if that differs.
   */
  verifyAccount: (
    account: CalendarAccount,
    range: Interval,
    pull: Promise<void>,
  ) => Promise<boolean>;
  /** Syncs the device when a calendar's settings change or the server has a write for it. */
  watchRecords: () => Unsubscribe;
};

/** Runs `task` one at a time. Calls made during a run share the next run. */
function serializeTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;
  return () => {
    if (isRunWaiting) return lastRun;
    isRunWaiting = true;
    lastRun = lastRun.then(() => {
      isRunWaiting = false;
      // The change feed reports an unreachable server, and the next trigger repeats the task.
      return task().catch(() => undefined);
    });
    return lastRun;
  };
}

function isUploadable(event: ListedEvent): event is ListedDeviceEvent {
  return 'calendarId' in event && event.calendarId !== undefined;
}

export function createCalendarSync(
  options: DeviceSyncOptions & { clock: Pick<Clock, 'now'> },
): CalendarSync {
  const { api, store, requestSync } = options.client;
  const deviceSync = createDeviceSync(options);
  const { isLocalAccount, registerDevice, hasPendingWrites } = deviceSync;
  let lastStartTime = -Infinity;
  let lastDeviceTask = Promise.resolve();

  /** Orders the uploads, so that an older listing cannot replace a newer event. */
  function enqueueDeviceTask(task: () => Promise<void>): Promise<void> {
    lastDeviceTask = lastDeviceTask.then(task).catch(() => undefined);
    return lastDeviceTask;
  }

  const syncDevice = serializeTask(() => enqueueDeviceTask(deviceSync.syncAccount));
  const syncPendingWrites = serializeTask(async () => {
    if (await hasPendingWrites()) await syncDevice();
  });

  /** Calls may overlap: one that waits for a slow provider must not delay the next. */
  async function syncProviders(accountId?: string): Promise<void> {
    const accounts = [...store.getState().replica.records.calendarAccount.values()];
    if (!accounts.some(({ provider, status }) => provider !== 'device' && status !== 'needsReauth'))
      return;
    await api.post('/v1/calendar-syncs', { accountId }).then(requestSync, () => undefined);
  }

  async function syncCalendars(): Promise<void> {
    lastStartTime = options.clock.now();
    if (store.getState().sync.isConnected) await Promise.all([syncProviders(), syncDevice()]);
  }

  /** Resolves to null if the account cannot be read. */
  async function compareAccount(
    account: CalendarAccount,
    range: Interval,
    pull?: Promise<void>,
  ): Promise<ListingDifference<ListedEvent> | null> {
    const { id: accountId, provider } = account;
    // The margin covers all-day dates in every zone.
    const listedRange = padInterval(range, DAY_MS);
    const listing: Promise<ListedEvent[]> =
      provider === 'device'
        ? deviceSync.listBusyEvents(accountId, listedRange)
        : api
            .get<{ events: ListedEvent[] }>(`/v1/calendar-accounts/${accountId}/busy-events`, {
              params: toInstantRange(listedRange),
            })
            .then(({ data }) => data.events);
    const [events] = await Promise.all([listing.catch(() => null), pull]);
    const records = store.getState().replica.serverRecords;
    return events && compareBusyListing(records, { accountId, range, events });
  }

  const verifyAccount: CalendarSync['verifyAccount'] = async (account, range, pull) => {
    const isDevice = account.provider === 'device';
    if (!store.getState().sync.isConnected || (isDevice && !isLocalAccount(account))) return false;
    const syncAccount = isDevice ? syncDevice : () => syncProviders(account.id);
    const difference = await compareAccount(account, range, pull);
    if (difference?.newEvents.length === 0 && account.status === 'active') {
      if (difference.hasUnlistedEvents) void syncAccount();
      return true;
    }
    const newEvents = difference?.newEvents ?? [];
    const uploadableEvents = newEvents.filter(isUploadable);
    const canUpload = newEvents.length > 0 && uploadableEvents.length === newEvents.length;
    await (canUpload
      ? enqueueDeviceTask(() => deviceSync.uploadEvents(uploadableEvents))
      : syncAccount());
    const isCurrent = (await compareAccount(account, range))?.newEvents.length === 0;
    if (canUpload) void syncDevice();
    return isCurrent;
  };

  return {
    isLocalAccount,
    verifyAccount,
    registerDevice,
    syncCalendars,
    syncDevice,
    async syncStaleCalendars(maxAgeMs) {
      // The difference is negative after the clock is set back.
      if (Math.abs(options.clock.now() - lastStartTime) >= maxAgeMs) await syncCalendars();
    },
    watchRecords() {
      let previousRecords = store.getState().replica.serverRecords;
      return store.subscribe(() => {
        const records = store.getState().replica.serverRecords;
        if (records.calendar !== previousRecords.calendar) void syncDevice();
        else if (records.event !== previousRecords.event) void syncPendingWrites();
        previousRecords = records;
      });
    },
  };
}
