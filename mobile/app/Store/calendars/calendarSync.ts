import type { Clock, Unsubscribe } from '../../Types/services';
import { createDeviceSync, type DeviceSync, type DeviceSyncOptions } from './deviceSync';

/** The sync functions never reject: the outcome is in each account's `status` and `lastSyncAt`. */
export type CalendarSync = Pick<DeviceSync, 'isLocalAccount' | 'registerDevice'> & {
  /** Refreshes the provider and device calendars, and pulls the changes. */
  syncCalendars: () => Promise<void>;
  /** Calls `syncCalendars` unless it was called within `maxAgeMs`. */
  syncStaleCalendars: (maxAgeMs: number) => Promise<void>;
  syncDevice: () => Promise<void>;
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

export function createCalendarSync(
  options: DeviceSyncOptions & { clock: Pick<Clock, 'now'> },
): CalendarSync {
  const { api, store, requestSync } = options.client;
  const { isLocalAccount, registerDevice, syncAccount, hasPendingWrites } =
    createDeviceSync(options);
  let lastStartTime = -Infinity;

  const syncDevice = serializeTask(syncAccount);
  const syncPendingWrites = serializeTask(async () => {
    if (await hasPendingWrites()) await syncDevice();
  });

  /** Calls may overlap: one that waits for a slow provider must not delay the next. */
  async function syncProviders(): Promise<void> {
    const accounts = [...store.getState().replica.records.calendarAccount.values()];
    if (!accounts.some(({ provider, status }) => provider !== 'device' && status !== 'needsReauth'))
      return;
    await api.post('/v1/calendar-syncs', {}).then(requestSync, () => undefined);
  }

  async function syncCalendars(): Promise<void> {
    lastStartTime = options.clock.now();
    if (store.getState().sync.isConnected) await Promise.all([syncProviders(), syncDevice()]);
  }

  return {
    isLocalAccount,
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
