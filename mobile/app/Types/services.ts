import type { AxiosAdapter } from 'axios';

import type { AuthBrowser } from './Services/authBrowser';
import type { Billing } from './Services/billing';
import type { Clipboard } from './Services/clipboard';
import type { Clock } from './Services/clock';
import type { Connectivity } from './Services/connectivity';
import type { Device } from './Services/device';
import type { DeviceCalendars } from './Services/deviceCalendars';
import type { DocumentSource } from './Services/documentSource';
import type { FileShare } from './Services/fileShare';
import type { Identity } from './Services/identity';
import type { KeyValueStorage } from './Services/keyValueStorage';
import type { Push } from './Services/push';
import type { QuickActions } from './Services/quickActions';
import type { Recorder } from './Services/recorder';
import type { Share } from './Services/share';
import type { TokenStore } from './Services/tokenStore';
import type { Widgets } from './Services/widgets';

export type * from './Services/authBrowser';
export type * from './Services/billing';
export type * from './Services/clipboard';
export type * from './Services/clock';
export type * from './Services/connectivity';
export type * from './Services/device';
export type * from './Services/deviceCalendars';
export type * from './Services/documentSource';
export type * from './Services/fileShare';
export type * from './Services/identity';
export type * from './Services/keyValueStorage';
export type * from './Services/push';
export type * from './Services/quickActions';
export type * from './Services/recorder';
export type * from './Services/share';
export type * from './Services/subscription';
export type * from './Services/tokenStore';
export type * from './Services/widgets';

/** Everything outside the JavaScript process. The entry point passes it to `App`. */
export type Services = {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  /** Sends the API's requests. The default is Axios's own. */
  httpAdapter?: AxiosAdapter;
  clock: Clock;
  /** Data that exists only on this device: edit queues and preferences. */
  storage: KeyValueStorage;
  /** Data that the server can send again. The app clears all of its keys on sign-out. */
  cacheStorage: KeyValueStorage;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  identity: Identity;
  push: Push;
  device: Device;
  share: Share;
  clipboard: Clipboard;
  deviceCalendars: DeviceCalendars;
  authBrowser: AuthBrowser;
  billing: Billing;
  fileShare: FileShare;
  recorder: Recorder;
  documentSource: DocumentSource;
  widgets: Widgets;
  quickActions: QuickActions;
};
