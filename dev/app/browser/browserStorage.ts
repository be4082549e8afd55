import type { KeyValueStorage } from '@Types/services';

export const browserStorage: KeyValueStorage = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  remove: (key) => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};
