import type { Services } from '@Types/services';
import axios, { type AxiosInstance } from 'axios';

import { createDevClock, type DevClock } from './fakes/devClock';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakeIdentity } from './fakes/fakeIdentity';
import { createFakeLauncher, type FakeLauncher } from './fakes/fakeLauncher';
import { createFakePush, type FakePush } from './fakes/fakePush';
import { createSwitchedAdapter, createSwitchedConnectivity } from './fakes/switchedConnectivity';
import { createObservable, type Observable } from './state/observable';
import {
  createStoredObservable,
  type ObservableStorage,
  observeStorage,
} from './state/observableStorage';
import { type ObservedQuickActions, observeQuickActions } from './state/observeQuickActions';
import { observeTokenStore } from './state/observeTokenStore';
import { type ObservedWidgets, observeWidgets } from './state/observeWidgets';
import { STORAGE_KEYS } from './state/storageKeys';

/** The services that are real on a phone and have stand-ins in a browser. The rest are faked. */
export type PlatformServices = Omit<Services, 'billing' | 'clock' | 'identity' | 'push'>;

/** The services that the app receives, and the controls that the dev panel has over them. */
export type DevEnvironment = {
  services: Services & {
    clock: DevClock;
    push: FakePush;
    storage: ObservableStorage;
    widgets: ObservedWidgets;
    quickActions: ObservedQuickActions;
  };
  launcher: FakeLauncher;
  /** A client for the `/dev` routes. It has no session and ignores `isOffline`. */
  api: AxiosInstance;
  isOffline: Observable<boolean>;
  isSignedOut: Observable<boolean>;
  /** The app is remounted whenever this changes. */
  restartCount: Observable<number>;
  /** Makes the app fetch what a panel control has changed on the server. */
  requestAppSync: () => void;
};

export type DevProps = { environment: DevEnvironment };

export function createDevEnvironment(platformServices: PlatformServices): DevEnvironment {
  const api = axios.create({ baseURL: platformServices.apiUrl });
  const storage = observeStorage(platformServices.storage);
  const clock = createDevClock(api, storage);
  const isOffline = createStoredObservable<boolean>(storage, STORAGE_KEYS.isOffline, false);
  const isSignedOut = createObservable(false);
  const syncRequestCount = createStoredObservable<number>(
    storage,
    STORAGE_KEYS.syncRequestCount,
    0,
  );
  const syncTriggers = [clock, syncRequestCount];
  const restartCount = createStoredObservable<number>(storage, STORAGE_KEYS.restartCount, 0);
  const launcher = createFakeLauncher(storage, restartCount);

  return {
    api,
    isOffline,
    isSignedOut,
    restartCount,
    launcher,
    requestAppSync: () => syncRequestCount.setValue(syncRequestCount.getValue() + 1),
    services: {
      ...platformServices,
      storage,
      clock,
      connectivity: createSwitchedConnectivity(
        platformServices.connectivity,
        isOffline,
        syncTriggers,
      ),
      httpAdapter: createSwitchedAdapter(isOffline),
      tokenStore: observeTokenStore(platformServices.tokenStore, isSignedOut),
      identity: createFakeIdentity(api),
      billing: createFakeBilling(clock, storage),
      push: createFakePush(clock, storage, launcher),
      widgets: observeWidgets(platformServices.widgets, clock, storage),
      quickActions: observeQuickActions(platformServices.quickActions, launcher, storage),
    },
  };
}
