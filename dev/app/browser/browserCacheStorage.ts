import type { KeyValueStorage } from '@Types/services';
import { createStore, entries, promisifyRequest } from 'idb-keyval';

/**
 * A synchronous map that is persisted to IndexedDB, because a large account exceeds the quota of
 * localStorage. The writes of one task commit together, so a cursor is stored with its records.
 */
export async function loadBrowserCacheStorage(): Promise<KeyValueStorage> {
  const runTransaction = createStore('daylark', 'cache');
  const values = new Map(await entries<string, string>(runTransaction));
  const dirtyKeys = new Set<string>();

  function writeDirtyKeys(store: IDBObjectStore): Promise<void> {
    for (const key of dirtyKeys) {
      if (values.has(key)) store.put(values.get(key), key);
      else store.delete(key);
    }
    dirtyKeys.clear();
    // An explicit commit completes even if the page unloads first.
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  }

  function markDirty(key: string): void {
    if (dirtyKeys.size === 0) void runTransaction('readwrite', writeDirtyKeys);
    dirtyKeys.add(key);
  }

  return {
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    set(key, value) {
      values.set(key, value);
      markDirty(key);
    },
    remove(key) {
      if (values.delete(key)) markDirty(key);
    },
  };
}
