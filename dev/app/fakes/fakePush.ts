import type {
  Clock,
  Push,
  PushMessage,
  PushPermission,
  ScheduledPushMessage,
} from '@Types/services';

import { createEmitter } from '../state/emitter';
import { createObservable, type Observable } from '../state/observable';
import { createStoredObservable, type ObservableStorage } from '../state/observableStorage';
import { STORAGE_KEYS } from '../state/storageKeys';

const DELIVERY_INTERVAL_MS = 1_000;

export type FakePush = Push & {
  permission: Observable<PushPermission>;
  /** Delivered and neither opened nor dismissed, newest first. */
  deliveredMessages: Observable<PushMessage[]>;
  openMessage: (message: PushMessage) => void;
  dismissMessage: (message: PushMessage) => void;
};

export function createFakePush(clock: Clock, storage: ObservableStorage): FakePush {
  const permission = createStoredObservable<PushPermission>(
    storage,
    STORAGE_KEYS.pushPermission,
    'undetermined',
  );
  const deliveredMessages = createObservable<PushMessage[]>([]);
  const openedPaths = createEmitter<string>();
  let scheduledMessages: readonly ScheduledPushMessage[] = [];

  function listOtherMessages(message: PushMessage): PushMessage[] {
    return deliveredMessages.getValue().filter(({ id }) => id !== message.id);
  }

  function deliverDueMessages(): void {
    const now = clock.now();
    const dueMessages = scheduledMessages.filter(({ deliverAt }) => deliverAt <= now);
    scheduledMessages = scheduledMessages.filter(({ deliverAt }) => deliverAt > now);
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
    deliveredMessages,
    dismissMessage,
    openMessage(message) {
      dismissMessage(message);
      openedPaths.emit(message.path);
    },
    getPermission: () => Promise.resolve(permission.getValue()),
    register() {
      if (permission.getValue() === 'undetermined') permission.setValue('granted');
      return Promise.resolve(permission.getValue());
    },
    schedule(messages) {
      scheduledMessages = messages;
      deliverDueMessages();
      return Promise.resolve();
    },
    receive: openedPaths.subscribe,
  };
}
