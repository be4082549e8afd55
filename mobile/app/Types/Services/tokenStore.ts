import type { Instant } from '@daylark/core';

export type Session = { token: string; expiresAt: Instant; userId: string };

export type TokenStore = {
  loadSession: () => Promise<Session | null>;
  saveSession: (session: Session) => Promise<void>;
  clearSession: () => Promise<void>;
  /** The tokens of signed-out sessions that the server has yet to revoke. */
  loadUnrevokedTokens: () => Promise<string[]>;
  saveUnrevokedTokens: (tokens: string[]) => Promise<void>;
};
