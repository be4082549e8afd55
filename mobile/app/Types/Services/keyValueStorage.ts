/** Synchronous: a value is durable once `set` returns. `set` throws when the storage is full. */
export type KeyValueStorage = {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
};
