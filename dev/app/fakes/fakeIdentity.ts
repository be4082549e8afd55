import type { Identity, IdentityCredential } from '@Types/services';
import type { AxiosInstance } from 'axios';

/** Gets tokens from the dev server's issuer, so the server's real verification runs. */
export function createFakeIdentity(api: AxiosInstance): Identity {
  return {
    providers: ['apple', 'google'],
    async requestCredential(provider, nonce) {
      const claims = { provider, nonce, email: `${provider}.user@example.com` };
      return (await api.post<IdentityCredential>('/dev/identity-tokens', claims)).data;
    },
  };
}
