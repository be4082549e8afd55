import type { KeyValueStorage } from '@Types/services';
import { createId } from '@Utils/createId';

const STORAGE_KEY = 'signInVerifier';

/** The secret that binds a link or nonce to this installation. It outlives a restart of the app. */
export function getSignInVerifier(storage: KeyValueStorage): string {
  const storedVerifier = storage.getString(STORAGE_KEY);
  if (storedVerifier) return storedVerifier;
  const verifier = createId();
  storage.set(STORAGE_KEY, verifier);
  return verifier;
}
