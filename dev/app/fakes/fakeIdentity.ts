import type { Identity } from '@Types/services';
import type { AxiosInstance } from 'axios';

/** Gets tokens from the dev server's issuer, so the server's real verification runs. */
export function createFakeIdentity(api: AxiosInstance): Identity {
  return {
    providers: ['apple', 'google'],
    async requestIdentityToken(provider, nonce) {
      const claims = { provider, nonce, email: `${provider}.user@example.com` };
      const { data } = await api.post<{ identityToken: string }>('/dev/identity-tokens', claims);
      return data.identityToken;
    },
  };
}
