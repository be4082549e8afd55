import { installNativeModules } from '../../test/nativeModules';

const keychain = new Map();
installNativeModules({
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => keychain.set(key, { value, options }),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  },
});
const { secureTokenStore } = jest.requireActual('./tokenStore');

const SESSION = { token: 'token', userId: 'user', expiresAt: '9000-01-01T00:00:00.000Z' };

test('a session is stored where a background run on a locked phone can read it', async () => {
  await secureTokenStore.saveSession(SESSION);
  expect(keychain.get('session').options).toEqual({ keychainAccessible: 1 });
  expect(await secureTokenStore.loadSession()).toEqual(SESSION);

  await secureTokenStore.clearSession();
  expect(await secureTokenStore.loadSession()).toBeNull();
});
