import type { PlatformServices } from '../devEnvironment';
import { createBrowserAuthBrowser } from './browserAuthBrowser';
import { loadBrowserCacheStorage } from './browserCacheStorage';
import { browserClipboard } from './browserClipboard';
import { browserConnectivity } from './browserConnectivity';
import { browserDevice } from './browserDevice';
import { createBrowserDeviceCalendars } from './browserDeviceCalendars';
import { createBrowserDocumentSource } from './browserDocumentSource';
import { createBrowserFileShare } from './browserFileShare';
import { createBrowserQuickActions } from './browserQuickActions';
import { createBrowserRecorder } from './browserRecorder';
import { browserShare } from './browserShare';
import { browserStorage } from './browserStorage';
import { browserTokenStore } from './browserTokenStore';
import { createBrowserWidgets } from './browserWidgets';

/** The API listens on the port before the page's, so one build works on any pair of ports. */
function getApiUrl(): string {
  const { protocol, hostname, port } = window.location;
  return `${protocol}//${hostname}:${Number(port) - 1}`;
}

export async function createBrowserServices(): Promise<PlatformServices> {
  return {
    apiUrl: getApiUrl(),
    storage: browserStorage,
    cacheStorage: await loadBrowserCacheStorage(),
    tokenStore: browserTokenStore,
    connectivity: browserConnectivity,
    device: browserDevice,
    share: browserShare,
    clipboard: browserClipboard,
    deviceCalendars: createBrowserDeviceCalendars(),
    authBrowser: createBrowserAuthBrowser(),
    fileShare: createBrowserFileShare(),
    recorder: createBrowserRecorder(),
    documentSource: createBrowserDocumentSource(),
    widgets: createBrowserWidgets(),
    quickActions: createBrowserQuickActions(),
  };
}
