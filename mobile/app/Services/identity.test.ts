import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createIdentity } from './identity';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: (values) => values.fill(7) }));

const OPTIONS = { apiUrl: 'https://daylark.example.com', googleClientId: 'client' };
const isIos = Platform.OS === 'ios';

test.each([
  ['16.7.2', ['apple']],
  ['17.3', ['apple']],
  ['17.4', ['apple', 'google']],
  ['26.0', ['apple', 'google']],
])('iOS %s offers %j, and Android offers Google', (version, iosProviders) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(createIdentity(OPTIONS).providers).toEqual(isIos ? iosProviders : ['google']);
});

test('Google’s token is read from the address to which the server relays it', async () => {
  const returnUrl = isIos
    ? 'https://daylark.example.com/google-sign-in'
    : 'daylark://google-sign-in';
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => ({
    type: 'success',
    url: `${returnUrl}#id_token=a.b.c&state=${new URL(url).searchParams.get('state')}`,
  }));

  const credential = await createIdentity(OPTIONS).requestCredential('google', 'nonce-1');

  expect(credential).toEqual({ identityToken: 'a.b.c' });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    expect.stringContaining('nonce=nonce-1'),
    returnUrl,
    { preferUniversalLinks: true },
  );
});
