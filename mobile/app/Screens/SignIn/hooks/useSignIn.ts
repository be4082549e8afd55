import { useApiClient } from '@Hooks/useApiClient';
import { useServices } from '@Hooks/useServices';
import { useSession } from '@Hooks/useSession';
import type { IdentityProviderName, Session } from '@Types/services';
import { getErrorText } from '@Utils/getErrorText';
import { useState } from 'react';

type SignInMethod = 'email' | IdentityProviderName;

export type SignIn = {
  /** The method whose request is in flight. */
  activeMethod: SignInMethod | null;
  errorText: string | null;
  /** Each resolves to false, and sets `errorText`, when its request fails. */
  sendLink: (email: string) => Promise<boolean>;
  redeemCode: (code: string) => Promise<boolean>;
  signInWithProvider: (provider: IdentityProviderName) => Promise<boolean>;
};

export function useSignIn(): SignIn {
  const api = useApiClient();
  const { identity } = useServices();
  const { signIn } = useSession();
  const [activeMethod, setActiveMethod] = useState<SignInMethod | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function runRequest(
    method: SignInMethod,
    request: () => Promise<unknown>,
  ): Promise<boolean> {
    if (activeMethod) return false;
    setActiveMethod(method);
    setErrorText(null);
    try {
      await request();
      return true;
    } catch (error) {
      setErrorText(getErrorText(error));
      return false;
    } finally {
      setActiveMethod(null);
    }
  }

  async function createSession(credentials: Record<string, string>): Promise<void> {
    await signIn((await api.post<Session>('/v1/auth/sessions', credentials)).data);
  }

  return {
    activeMethod,
    errorText,
    sendLink: (email) => runRequest('email', () => api.post('/v1/auth/magic-links', { email })),
    redeemCode: (code) => runRequest('email', () => createSession({ code })),
    signInWithProvider: (provider) =>
      runRequest(provider, async () => {
        const { nonce } = (await api.post<{ nonce: string }>('/v1/auth/nonces', {})).data;
        const identityToken = await identity.requestIdentityToken(provider, nonce);
        if (identityToken) await createSession({ provider, identityToken, nonce });
      }),
  };
}
