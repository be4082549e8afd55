import { APP_URL } from '@Constants/links';
import type { Identity, IdentityCredential, IdentityProviderName } from '@Types/services';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { discovery as googleDiscovery } from 'expo-auth-session/providers/google';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { AppleButton } from './AppleButton';

type IdentityOptions = { apiUrl: string; googleClientId?: string };

/** iOS returns from the browser to a verified https address from 17.4 on. */
function supportsVerifiedReturn(): boolean {
  if (Platform.OS !== 'ios') return true;
  const [major = 0, minor = 0] = Platform.Version.split('.').map(Number);
  return major > 17 || (major === 17 && minor >= 4);
}

export function createIdentity({ apiUrl, googleClientId = '' }: IdentityOptions): Identity {
  const providers: IdentityProviderName[] = [];
  if (Platform.OS === 'ios') providers.push('apple');
  if (googleClientId && supportsVerifiedReturn()) providers.push('google');

  return {
    AppleButton,
    providers,
    requestCredential: (provider, nonce) =>
      provider === 'apple'
        ? requestAppleCredential(nonce)
        : requestGoogleCredential(apiUrl, googleClientId, nonce),
  };
}

async function requestAppleCredential(nonce: string): Promise<IdentityCredential | null> {
  try {
    const requestedScopes = [AppleAuthenticationScope.EMAIL];
    const { identityToken, authorizationCode } = await signInAsync({ requestedScopes, nonce });
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential has no identityToken or no authorizationCode.');
    }
    return { identityToken, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** Google refuses a custom-scheme redirect on Android, so the API relays its answer to the app. */
async function requestGoogleCredential(
  apiUrl: string,
  clientId: string,
  nonce: string,
): Promise<IdentityCredential | null> {
  const request = new AuthRequest({
    clientId,
    redirectUri: `${apiUrl}/v1/auth/google/callback`,
    responseType: ResponseType.IdToken,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    usePKCE: false,
    extraParams: { nonce, response_mode: 'form_post' },
  });
  const authUrl = await request.makeAuthUrlAsync(googleDiscovery);
  // Android receives the scheme through an intent that names this app's package.
  const returnUrl = `${Platform.OS === 'ios' ? `${apiUrl}/` : APP_URL}google-sign-in`;
  const browserResult = await openAuthSessionAsync(authUrl, returnUrl, {
    preferUniversalLinks: true,
  });
  if (browserResult.type !== 'success') return null;

  const result = request.parseReturnUrl(browserResult.url);
  if (result.type === 'success' && result.params.id_token) {
    return { identityToken: result.params.id_token };
  }
  if (result.type === 'error' && result.params.error === 'access_denied') return null;
  throw new Error(`Google sign-in returned no id_token (result type "${result.type}").`);
}
