import { decodeReceipt, type SandboxSubscription } from '../../sandboxStore';
import type { Observable } from '../state/observable';
import { createStoredObservable, type ObservableStorage } from '../state/observableStorage';

/** `absent` runs the production implementation. */
export type StoreMode = 'online' | 'unreachable' | 'absent';

/** The state of the device's store account, which the dev panel and the app share. */
export type FakeStore = {
  mode: Observable<StoreMode>;
  receipt: Observable<string | null>;
  pendingReceipt: Observable<string | null>;
};

export function createFakeStore(storage: ObservableStorage): FakeStore {
  return {
    mode: createStoredObservable<StoreMode>(storage, 'dev:storeMode', 'online'),
    receipt: createStoredObservable<string | null>(storage, 'dev:storeReceipt', null),
    pendingReceipt: createStoredObservable<string | null>(storage, 'dev:pendingReceipt', null),
  };
}

export function readSubscription(receipt: string): SandboxSubscription {
  return decodeReceipt(receipt) as SandboxSubscription;
}
