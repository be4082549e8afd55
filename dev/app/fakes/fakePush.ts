import type {
  Clock,
  Push,
  PushMessage,
  PushPermission,
  ScheduledPushMessage,
} from '@Types/services';

import type { Observable } from '../state/observable';
import { createStoredObservable, type ObservableStorage } from '../state/observableStorage';
import { STORAGE_KEYS } from '../state/storageKeys';
import { createStoredJson } from '../state/storedJson';
import type { FakeLauncher } from './fakeLauncher';

const DELIVERY_INTERVAL_MS = 1_000;

/** iOS drops any further pending notifications without an error. */
const SYSTEM_MESSAGE_LIMIT = 64;

export type FakePush = Push & {
  permission: Observable<PushPermission>;
  /** In order of delivery. */
  scheduledMessages: Observable<ScheduledPushMessage[]>;
  /** Delivered and neither opened nor dismissed, newest first. */
  deliveredMessages: Observable<PushMessage[]>;
  openMessage: (message: PushMessage) => void;
  dismissMessage: (message: PushMessage) => void;
};

export function createFakePush(
  clock: Clock,
  storage: ObservableStorage,
  launcher: FakeLauncher,
): FakePush {
  const permission = createStoredObservable<PushPermission>(
    storage,
    STORAGE_KEYS.pushPermission,
    'undetermined',
  );
  const deliveredMessages = createStoredJson<PushMessage[]>(
    storage,
    STORAGE_KEYS.deliveredMessages,
    [],
  );
  const scheduledMessages = createStoredJson<ScheduledPushMessage[]>(
    storage,
    STORAGE_KEYS.scheduledMessages,
    [],
  );
  const links = launcher.createLinkChannel(STORAGE_KEYS.notificationPath);

  function listOtherMessages(message: PushMessage): PushMessage[] {
    return deliveredMessages.getValue().filter(({ id }) => id !== message.id);
  }

  function deliverDueMessages(): void {
    const now = clock.now();
    const messages = scheduledMessages.getValue();
    const dueMessages = messages.filter(({ deliverAt }) => deliverAt <= now);
    if (dueMessages.length === 0) return;
    scheduledMessages.setValue(messages.slice(dueMessages.length));
    if (permission.getValue() !== 'granted') return;
    for (const message of dueMessages) {
      deliveredMessages.setValue([message, ...listOtherMessages(message)]);
    }
  }

  function dismissMessage(message: PushMessage): void {
    deliveredMessages.setValue(listOtherMessages(message));
  }

  clock.subscribe(deliverDueMessages);
  setInterval(deliverDueMessages, DELIVERY_INTERVAL_MS);

  return {
    permission,
    scheduledMessages,
    deliveredMessages,
    dismissMessage,
    openMessage(message) {
      dismissMessage(message);
      links.openPath(message.path);
    },
    getPermission: () => Promise.resolve(permission.getValue()),
    register() {
      if (permission.getValue() === 'undetermined') permission.setValue('granted');
      return Promise.resolve(permission.getValue());
    },
    schedule(messages) {
      scheduledMessages.setValue(
        messages
          .slice(0, SYSTEM_MESSAGE_LIMIT)
          .sort((first, second) => first.deliverAt - second.deliverAt),
      );
      deliverDueMessages();
      return Promise.resolve();
    },
    dismissDelivered() {
      deliveredMessages.setValue([]);
      return Promise.resolve();
    },
    receive: links.receive,
  };
}
