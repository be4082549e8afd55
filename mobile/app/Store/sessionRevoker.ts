import type { AxiosInstance } from 'axios';

import type { TokenStore } from '../Types/services';
import { getApiError } from './apiError';

const RETRY_DELAY_MS = 60_000;

export type SessionRevoker = {
  /** Stores `token` until the server has revoked its session. */
  addToken: (token: string) => Promise<void>;
  /** Revokes each stored token, and retries until `stop`. It never rejects. */
  revokeTokens: () => Promise<void>;
  stop: () => void;
};

export function createSessionRevoker(api: AxiosInstance, tokenStore: TokenStore): SessionRevoker {
  let lastUpdate = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** Updates run one at a time, so that none overwrites another. */
  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    const result = lastUpdate.then(async () =>
      tokenStore.saveUnrevokedTokens(update(await tokenStore.loadUnrevokedTokens())),
    );
    lastUpdate = result.catch(() => undefined);
    return result;
  }

  async function revokeToken(token: string): Promise<void> {
    const headers = { Authorization: `Bearer ${token}` };
    await api.delete('/v1/auth/sessions/current', { headers }).catch((error: unknown) => {
      if (getApiError(error)?.code !== 'unauthorized') throw error;
    });
    await updateTokens((tokens) => tokens.filter((other) => other !== token));
  }

  async function revokeTokens(): Promise<void> {
    isStopped = false;
    try {
      await Promise.all((await tokenStore.loadUnrevokedTokens()).map(revokeToken));
    } catch {
      clearTimeout(retryTimer);
      if (!isStopped) retryTimer = setTimeout(() => void revokeTokens(), RETRY_DELAY_MS);
    }
  }

  return {
    addToken: (token) => updateTokens((tokens) => [...tokens, token]),
    revokeTokens,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
