import type { Session, TokenStore } from '@Types/services';
import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'session';
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';

// The system can launch the app while the phone is locked.
export const KEYCHAIN_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureTokenStore: TokenStore = {
  async loadSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS);
    return json ? (JSON.parse(json) as Session) : null;
  },
  saveSession: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), KEYCHAIN_OPTIONS),
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY, KEYCHAIN_OPTIONS),
  async loadUnrevokedTokens() {
    const json = await SecureStore.getItemAsync(UNREVOKED_TOKENS_KEY, KEYCHAIN_OPTIONS);
    return JSON.parse(json ?? '[]') as string[];
  },
  saveUnrevokedTokens: (tokens) =>
    SecureStore.setItemAsync(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS),
};
