import type { TokenStore } from '@Types/services';

import type { Observable } from './observable';

/** Wraps `tokenStore` so that `isSignedOut` follows it. */
export function observeTokenStore(
  tokenStore: TokenStore,
  isSignedOut: Observable<boolean>,
): TokenStore {
  return {
    ...tokenStore,
    async loadSession() {
      const session = await tokenStore.loadSession();
      isSignedOut.setValue(session === null);
      return session;
    },
    async saveSession(session) {
      await tokenStore.saveSession(session);
      isSignedOut.setValue(false);
    },
    async clearSession() {
      await tokenStore.clearSession();
      isSignedOut.setValue(true);
    },
  };
}
