import * as SecureStore from 'expo-secure-store';

import { createMemoryStorage } from '../../test/memoryServices';
import { removeRestoredInstallationId } from './removeRestoredInstallationId';

jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));

function launchApp(storage, keychain) {
  jest.mocked(SecureStore.getItem).mockImplementation((key) => keychain.getString(key) ?? null);
  jest.mocked(SecureStore.setItem).mockImplementation(keychain.set);
  removeRestoredInstallationId(storage);
  return storage.getString('installationId');
}

test('the installation id survives a restart and a locked keychain, but not a move to another phone', () => {
  const [storage, keychain] = [createMemoryStorage(), createMemoryStorage()];
  const lockedKeychain = {
    getString() {
      throw new Error('User interaction is not allowed.');
    },
  };
  launchApp(storage, keychain);
  storage.set('installationId', 'first-phone');

  expect(launchApp(storage, keychain)).toBe('first-phone');
  expect(launchApp(storage, lockedKeychain)).toBe('first-phone');
  expect(launchApp(storage, createMemoryStorage())).toBeUndefined();
});
