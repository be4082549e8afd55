import { useApiClient } from '@Hooks/useApiClient';
import { useServices } from '@Hooks/useServices';
import { useSession } from '@Hooks/useSession';
import type { IdentityProviderName, Session } from '@Types/services';
import { useState } from 'react';

import { getSignInVerifier } from '../getSignInVerifier';

type SignInMethod = 'email' | IdentityProviderName;

type SignIn = {
  /** The method whose request is in flight. */
  activeMethod: SignInMethod | null;
  /** What the latest request threw; null unless it failed. */
  error: unknown;
  /** Each resolves to false, and sets `error`, when its request fails. */
  sendLink: (email: string) => Promise<boolean>;
  redeemCode: (code: string) => Promise<boolean>;
  redeemShortCode: (email: string, shortCode: string) => Promise<boolean>;
  signInWithProvider: (provider: IdentityProviderName) => Promise<boolean>;
};

export function useSignIn(): SignIn {
  const api = useApiClient();
  const { identity, storage } = useServices();
  const { signIn } = useSession();
  const [activeMethod, setActiveMethod] = useState<SignInMethod | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function runRequest(
    method: SignInMethod,
    request: () => Promise<unknown>,
  ): Promise<boolean> {
    if (activeMethod) return false;
    setActiveMethod(method);
    setError(null);
    return request()
      .then(() => true)
      .catch((requestError: unknown) => {
        setError(requestError);
        return false;
      })
      .finally(() => setActiveMethod(null));
  }

  async function postWithVerifier<Body>(path: string, fields = {}): Promise<Body> {
    return (await api.post<Body>(path, { ...fields, verifier: getSignInVerifier(storage) })).data;
  }

  async function createSession(credentials: object): Promise<void> {
    await signIn(await postWithVerifier<Session>('/v1/auth/sessions', credentials));
  }

  return {
    activeMethod,
    error,
    sendLink: (email) =>
      runRequest('email', () => postWithVerifier('/v1/auth/magic-links', { email })),
    redeemCode: (code) => runRequest('email', () => createSession({ code })),
    redeemShortCode: (email, shortCode) =>
      runRequest('email', () => createSession({ email, shortCode })),
    signInWithProvider: (provider) =>
      runRequest(provider, async () => {
        const { nonce } = await postWithVerifier<{ nonce: string }>('/v1/auth/nonces');
        const credential = await identity.requestCredential(provider, nonce);
        if (credential) await createSession({ ...credential, provider, nonce });
      }),
  };
}
