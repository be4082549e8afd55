import { ENTITY_NAMES, type RecordSet, toUpsert } from '@daylark/core';
import { act, render } from '@testing-library/react-native';

import { USER_ID } from '../../core/test/builders';
import { App } from '../App';
import { AppleButton } from '../app/Services/AppleButton';
import { createRecordCache } from '../app/Store/recordCache';
import type { Services } from '../app/Types/services';
import { createMemoryServices } from './memoryServices';
import { createTestAuthBrowser } from './services/authBrowser';
import { createTestBilling } from './services/billing';
import { createTestDeviceCalendars } from './services/deviceCalendars';
import { createTestDocumentSource } from './services/documentSource';
import { createTestFileShare } from './services/fileShare';
import { createTestQuickActions } from './services/quickActions';
import { createTestRecorder } from './services/recorder';
import { createTestWidgets } from './services/widgets';

/** Tuesday, 09:00 in London. */
const NOW = Date.parse('2027-05-11T08:00:00Z');

/** Longer than a sheet's exit animation. */
const DEFAULT_ADVANCE_MS = 300;
const FRAME_MS = 20;

/** Needs `jest.useFakeTimers()`. */
export async function advanceTimers(durationMs = DEFAULT_ADVANCE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // `act` renders when it ends, and a screen that mounts then waits a frame for its content.
  await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
}

/** Renders the app offline: signed in with `records` in its cache, or signed out without them. */
export function renderApp(records?: RecordSet) {
  const session = { token: 'token', userId: USER_ID, expiresAt: '9000-01-01T00:00:00.000Z' };
  const memoryServices = createMemoryServices(records ? session : null);
  memoryServices.connectivity.setConnected(false);
  if (records) {
    const changes = ENTITY_NAMES.flatMap((entity) =>
      [...records[entity].values()].map((record) => toUpsert(entity, record)),
    );
    const cache = createRecordCache(memoryServices.cacheStorage, USER_ID);
    cache.save({ changes, cursor: 'cursor', isSnapshot: true });
  }

  let pushListener: ((path: string) => void) | null = null;
  const services: Services = {
    ...memoryServices,
    deviceCalendars: createTestDeviceCalendars(),
    authBrowser: createTestAuthBrowser(),
    billing: createTestBilling(),
    fileShare: createTestFileShare(),
    recorder: createTestRecorder(),
    documentSource: createTestDocumentSource(),
    widgets: createTestWidgets(),
    quickActions: createTestQuickActions(),
    apiUrl: 'http://api.invalid',
    clock: { now: () => NOW, subscribe: () => jest.fn() },
    identity: { AppleButton, providers: ['apple', 'google'], requestCredential: async () => null },
    push: {
      getPermission: async () => 'undetermined',
      register: async () => 'granted',
      schedule: jest.fn(async () => undefined),
      dismissDelivered: async () => undefined,
      receive(listener) {
        pushListener = listener;
        return () => void (pushListener = null);
      },
    },
    device: {
      getTimeZone: () => 'Europe/London',
      getClockFormat: () => '24h',
      getDateOrder: () => 'dayFirst',
      openSettings: jest.fn(),
    },
    share: { shareText: jest.fn(async () => 'shared' as const), reportsOutcome: () => true },
    clipboard: { copyText: jest.fn(async () => undefined), readText: jest.fn(async () => '') },
  };
  render(<App services={services} />);

  return { services, tapNotification: (path: string) => act(async () => pushListener?.(path)) };
}
