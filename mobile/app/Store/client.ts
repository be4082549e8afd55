import { DAY_MS } from '@daylark/core';
import type { AxiosInstance } from 'axios';

import type { Services, Session } from '../Types/services';
import { createApiClient } from './apiClient';
import { mergeOmittedBlocks, OMITTED_BLOCKS_KEY } from './omittedBlocks';
import { clearRecordCache, createRecordCache } from './recordCache';
import { createSessionRevoker } from './sessionRevoker';
import {
  type AppStore,
  connectivityChanged,
  createAppStore,
  preferencesChanged,
  sessionEnded,
  sessionReceived,
} from './store';
import { startSyncEngine, type SyncEngine, type SyncEngineOptions } from './syncEngine';
import { createUserStorage, RETAINED_PREFERENCE_KEYS, type UserStorage } from './userStorage';

/** A session with less than this left is refreshed. It must be below the session's lifetime. */
const REFRESH_THRESHOLD_MS = 60 * DAY_MS;

/** The server waits for calendar providers to revoke their grants before it answers. */
const DELETION_TIMEOUT_MS = 60_000;

/** A preference: the epoch milliseconds at which this device last asked to delete the account. */
const DELETION_REQUEST_KEY = 'deletionRequestedAt';

export type ClientOptions = Pick<
  Services,
  'apiUrl' | 'httpAdapter' | 'storage' | 'cacheStorage' | 'tokenStore' | 'connectivity'
> &
  Pick<SyncEngineOptions, 'clock' | 'createId' | 'runAfterPaint'>;

export type Client = SyncEngine & {
  store: AppStore;
  api: AxiosInstance;
  /** Restores the stored session and its cache, and starts syncing. */
  start: () => Promise<void>;
  /** Cancels requests and timers, and leaves everything stored in place. */
  stop: () => void;
  setForeground: (isForeground: boolean) => void;
  signIn: (session: Session) => Promise<void>;
  /** Erases the user's cache, queue and personal preferences, and revokes the session once online. */
  signOut: () => Promise<void>;
  /** Erases the account on the server and then on this device. If it rejects, the device keeps it. */
  deleteAccount: () => Promise<void>;
  setPreference: (key: string, value: unknown) => void;
};

type ActiveUser = { engine: SyncEngine; userStorage: UserStorage; controller: AbortController };

/** The app's data layer. It imports neither React nor React Native, so it also runs in Node. */
export function createClient(options: ClientOptions): Client {
  const { apiUrl, storage, cacheStorage, tokenStore, connectivity, clock, createId } = options;
  const store = createAppStore();
  const api = createApiClient({
    apiUrl,
    httpAdapter: options.httpAdapter,
    createId,
    getToken: () => store.getState().auth.session?.token,
    onUnauthorized: expireSession,
  });
  const revoker = createSessionRevoker(api, tokenStore);
  let activeUser: ActiveUser | null = null;
  let isForeground = true;
  let unsubscribeConnectivity: (() => void) | null = null;

  function getActiveUser(): ActiveUser {
    if (!activeUser) throw new Error('The client has no session; call signIn first.');
    return activeUser;
  }

  async function requestSync(): Promise<void> {
    await activeUser?.engine.requestSync();
  }

  function activateUser(session: Session): void {
    deactivateUser();
    const controller = new AbortController();
    const userStorage = createUserStorage(storage, session.userId);
    const engine = startSyncEngine({
      api,
      store,
      clock,
      createId,
      cache: createRecordCache(cacheStorage, session.userId),
      storedQueue: userStorage.editQueue,
      isForeground: () => isForeground,
      runAfterPaint: options.runAfterPaint,
      onBlocksOmitted: (blocks) =>
        setPreference(OMITTED_BLOCKS_KEY, mergeOmittedBlocks(store.getState().preferences, blocks)),
      refreshSession: () => refreshSession(controller.signal),
      signal: controller.signal,
    });
    activeUser = { engine, userStorage, controller };
    store.dispatch(
      preferencesChanged(userStorage.preferences.load(store.getState().replica.serverRecords)),
    );
    store.dispatch(sessionReceived(session));
    void requestSync();
  }

  function setPreference(key: string, value: unknown): void {
    const preferences = { ...store.getState().preferences, [key]: value };
    activeUser?.userStorage.preferences.save(preferences);
    store.dispatch(preferencesChanged(preferences));
  }

  function deactivateUser(): void {
    activeUser?.controller.abort();
    activeUser = null;
  }

  async function refreshSession(signal: AbortSignal): Promise<void> {
    const { session } = store.getState().auth;
    if (!session || Date.parse(session.expiresAt) - clock.now() > REFRESH_THRESHOLD_MS) return;
    const { data } = await api.post<Session>('/v1/auth/sessions/refresh', {}, { signal });
    if (signal.aborted) return;
    store.dispatch(sessionReceived(data));
    await tokenStore.saveSession(data);
  }

  function eraseLocalData(userStorage: UserStorage, cause: 'signedOut' | 'accountDeleted'): void {
    deactivateUser();
    userStorage.editQueue.clear();
    userStorage.preferences.clear();
    const retainedEntries = Object.entries(store.getState().preferences).filter(([key]) =>
      Object.values(RETAINED_PREFERENCE_KEYS).includes(key),
    );
    if (cause === 'signedOut' && retainedEntries.length > 0)
      userStorage.preferences.save(Object.fromEntries(retainedEntries));
    clearRecordCache(cacheStorage);
    store.dispatch(sessionEnded(cause));
  }

  /** Whether a 401 results from this device's deletion request, whose response may be lost. */
  function isDeletionConfirmed(): boolean {
    const { auth, preferences, sync } = store.getState();
    const requestedAt = preferences[DELETION_REQUEST_KEY];
    if (typeof requestedAt !== 'number' || !auth.session) return false;
    const hasSyncedSince = (sync.lastSyncAt ?? 0) > requestedAt + DELETION_TIMEOUT_MS;
    return !hasSyncedSince && Date.parse(auth.session.expiresAt) > clock.now();
  }

  /** A 401 also follows the account's deletion on another device, so no cached record may stay. */
  function expireSession(): void {
    void tokenStore.clearSession();
    if (activeUser && isDeletionConfirmed())
      return eraseLocalData(activeUser.userStorage, 'accountDeleted');
    deactivateUser();
    clearRecordCache(cacheStorage);
    store.dispatch(sessionEnded('expired'));
  }

  return {
    store,
    api,
    requestSync,
    submitEdits: (edits) => getActiveUser().engine.submitEdits(edits),
    retryEdit: (key) => getActiveUser().engine.retryEdit(key),
    discardEdit: (key) => getActiveUser().engine.discardEdit(key),
    async start() {
      unsubscribeConnectivity = connectivity.subscribe((isConnected) => {
        store.dispatch(connectivityChanged(isConnected));
        if (isConnected) void Promise.all([requestSync(), revoker.revokeTokens()]);
      });
      // An unreadable keychain, as after a restore to another phone, means signing in again.
      const session = await tokenStore.loadSession().catch(() => null);
      if (!unsubscribeConnectivity) return;
      if (session) activateUser(session);
      else store.dispatch(sessionEnded('signedOut'));
    },
    stop() {
      unsubscribeConnectivity?.();
      unsubscribeConnectivity = null;
      revoker.stop();
      deactivateUser();
    },
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      if (isForeground) void requestSync();
    },
    async signIn(session) {
      await tokenStore.saveSession(session);
      activateUser(session);
    },
    async signOut() {
      const { userStorage } = getActiveUser();
      const { session } = store.getState().auth;
      if (session) await revoker.addToken(session.token);
      await tokenStore.clearSession();
      eraseLocalData(userStorage, 'signedOut');
      void revoker.revokeTokens();
    },
    async deleteAccount() {
      // Read first: a concurrent sync can get its 401, and end the session, before the response.
      const { userStorage } = getActiveUser();
      setPreference(DELETION_REQUEST_KEY, clock.now());
      await api.delete('/v1/account', { timeout: DELETION_TIMEOUT_MS }).catch((error: unknown) => {
        if (store.getState().auth.status !== 'accountDeleted') throw error;
      });
      await tokenStore.clearSession();
      eraseLocalData(userStorage, 'accountDeleted');
    },
    setPreference,
  };
}
