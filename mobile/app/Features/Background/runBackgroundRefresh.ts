import { buildWidgetSnapshot, SIGNED_OUT_SNAPSHOT } from '@Features/Widgets/buildWidgetSnapshot';
import { createSnapshotPublisher } from '@Features/Widgets/createSnapshotPublisher';
import { LIVE_ACTIVITY_PREFERENCE, REMINDER_PREFERENCE } from '@Features/Widgets/preferences';
import { scheduleNotifications } from '@Features/Widgets/scheduleNotifications';
import type { Client } from '@Store/client';
import type { DataLayer } from '@Store/dataLayer';
import { selectAppPhase } from '@Store/selectors';
import { submitWatchActions } from '@Store/watchActions';
import type { Services } from '@Types/services';

type BackgroundServices = Pick<Services, 'tokenStore' | 'clock' | 'push' | 'widgets'>;

function getPreference<Value>(
  client: Client,
  { key, defaultValue }: { key: string; defaultValue: Value },
): Value {
  return (client.store.getState().preferences[key] as Value | undefined) ?? defaultValue;
}

async function renewSurfaces(
  { clock, push, widgets }: BackgroundServices,
  client: Client,
): Promise<void> {
  const state = client.store.getState();
  const phase = selectAppPhase(state);
  if (phase !== 'ready' && phase !== 'signedOut') return;
  const records = phase === 'ready' ? state.replica.records : null;
  const now = clock.now();
  const settings = getPreference(client, REMINDER_PREFERENCE);
  const isLiveActivityEnabled = getPreference(client, LIVE_ACTIVITY_PREFERENCE);
  // Either may be refused: notifications without permission, and a new live activity on iOS.
  await Promise.allSettled([
    scheduleNotifications(records, { client, push, now, settings }),
    createSnapshotPublisher(widgets)(
      records ? buildWidgetSnapshot(records, { now, isLiveActivityEnabled }) : SIGNED_OUT_SNAPSHOT,
    ),
  ]);
}

/** Does what the open app does continuously. Offline, it renews the surfaces from the cache. */
export async function runBackgroundRefresh(
  services: BackgroundServices,
  { client, calendarSync, start }: DataLayer,
): Promise<void> {
  // A locked keychain rejects here. In `start` it would show the user as signed out.
  if (!(await services.tokenStore.loadSession())) return;
  await start();
  try {
    await submitWatchActions(client, services.widgets);
    await client.requestSync();
    // The server polls the providers on its own schedule.
    if (client.store.getState().sync.isConnected) await calendarSync.syncDevice();
  } finally {
    await renewSurfaces(services, client);
  }
}
