import { EMPTY_RECORD_SET } from '@daylark/core';
import {
  configureStore,
  createAction,
  createSlice,
  type PayloadAction,
  type Reducer,
  type Store,
} from '@reduxjs/toolkit';

import type { Session } from '../Types/Services/tokenStore';
import { createReplica, type Replica } from './replica';
import type { Preferences } from './upgradeSteps';

export type SessionEnd = 'signedOut' | 'expired' | 'accountDeleted';

export type AuthState = {
  status: 'loading' | 'signedIn' | SessionEnd;
  session: Session | null;
};

/** `outdated` means that the server refuses this version of the app. */
export type SyncFailure = 'network' | 'server' | 'outdated';

export type SyncStatus = {
  /** Whether the device has a network. */
  isConnected: boolean;
  /** Why the latest sync cycle failed; null when it succeeded. */
  failure: SyncFailure | null;
  /** Epoch milliseconds of the latest successful cycle, including those before this launch. */
  lastSyncAt: number | null;
};

export type RootState = {
  auth: AuthState;
  replica: Replica;
  preferences: Preferences;
  sync: SyncStatus;
};

export type AppStore = Store<RootState>;

const authSlice = createSlice({
  name: 'auth',
  initialState: (): AuthState => ({ status: 'loading', session: null }),
  reducers: {
    sessionReceived: (_state, { payload }: PayloadAction<Session>): AuthState => ({
      status: 'signedIn',
      session: payload,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<SessionEnd>): AuthState => ({
      status: payload,
      session: null,
    }),
  },
});
export const { sessionReceived, sessionEnded } = authSlice.actions;

const syncSlice = createSlice({
  name: 'sync',
  initialState: (): SyncStatus => ({ isConnected: true, failure: null, lastSyncAt: null }),
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
    syncSucceeded(state, { payload }: PayloadAction<number>) {
      state.failure = null;
      state.lastSyncAt = payload;
    },
    syncTimeRestored(state, { payload }: PayloadAction<number | null>) {
      state.lastSyncAt = payload;
    },
    syncFailed(state, { payload }: PayloadAction<SyncFailure>) {
      state.failure = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => ({ ...state, failure: null, lastSyncAt: null })),
});
export const { connectivityChanged, syncSucceeded, syncTimeRestored, syncFailed } =
  syncSlice.actions;

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): Preferences => ({}),
  reducers: { preferencesChanged: (_state, { payload }: PayloadAction<Preferences>) => payload },
});
export const { preferencesChanged } = preferencesSlice.actions;

export const replicaChanged = createAction<Replica>('replica/changed');

/**
 * A plain reducer, because Immer would traverse every record. The replica outlives its session
 * until the next one replaces it, so screens and sheets that are closing still have a user.
 */
const reduceReplica: Reducer<Replica> = (replica = createReplica(EMPTY_RECORD_SET, []), action) =>
  replicaChanged.match(action) ? action.payload : replica;

export function createAppStore(): AppStore {
  return configureStore({
    reducer: {
      auth: authSlice.reducer,
      replica: reduceReplica,
      preferences: preferencesSlice.reducer,
      sync: syncSlice.reducer,
    },
    // Each of these checks, and the DevTools, would traverse every record on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}
