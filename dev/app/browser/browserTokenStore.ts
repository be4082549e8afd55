import type { Session, TokenStore } from '@Types/services';

import { STORAGE_KEYS } from '../state/storageKeys';

export const browserTokenStore: TokenStore = {
  loadSession() {
    const json = localStorage.getItem(STORAGE_KEYS.session);
    return Promise.resolve(json === null ? null : (JSON.parse(json) as Session));
  },
  saveSession(session) {
    localStorage.setItem(STORAGE_KEYS.session, JSON.stringify(session));
    return Promise.resolve();
  },
  loadUnrevokedTokens() {
    const json = localStorage.getItem(STORAGE_KEYS.unrevokedTokens);
    return Promise.resolve(JSON.parse(json ?? '[]') as string[]);
  },
  saveUnrevokedTokens(tokens) {
    localStorage.setItem(STORAGE_KEYS.unrevokedTokens, JSON.stringify(tokens));
    return Promise.resolve();
  },
  clearSession() {
    localStorage.removeItem(STORAGE_KEYS.session);
    return Promise.resolve();
  },
};
