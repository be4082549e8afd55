import type { Services } from '@Types/services';

import { createAuthBrowser } from './authBrowser';
import { createBilling } from './billing';
import { clipboard } from './clipboard';
import { deviceClock } from './clock';
import { createConnectivity } from './connectivity';
import { device } from './device';
import { createDeviceCalendars } from './deviceCalendars';
import { createDocumentSource } from './documentSource';
import { createFileShare } from './fileShare';
import { createIdentity } from './identity';
import { createKeyValueStorage } from './keyValueStorage';
import { createPush } from './push';
import { createQuickActions } from './quickActions';
import { createRecorder } from './recorder';
import { removeRestoredInstallationId } from './removeRestoredInstallationId';
import { share } from './share';
import { secureTokenStore } from './tokenStore';
import { createWidgets } from './widgets';

export function createDeviceServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
  const storage = createKeyValueStorage('storage');
  removeRestoredInstallationId(storage);

  return {
    apiUrl,
    clock: deviceClock,
    storage,
    cacheStorage: createKeyValueStorage('cache'),
    tokenStore: secureTokenStore,
    connectivity: createConnectivity(),
    identity: createIdentity({ apiUrl, googleClientId: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID }),
    push: createPush(),
    device,
    share,
    clipboard,
    deviceCalendars: createDeviceCalendars(),
    authBrowser: createAuthBrowser(),
    billing: createBilling(),
    fileShare: createFileShare(),
    recorder: createRecorder(),
    documentSource: createDocumentSource(),
    widgets: createWidgets(),
    quickActions: createQuickActions(),
  };
}
