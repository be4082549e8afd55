import type { Instant } from '@daylark/core';

export type Session = { token: string; expiresAt: Instant; userId: string };

export type TokenStore = {
  loadSession: () => Promise<Session | null>;
  saveSession: (session: Session) => Promise<void>;
  clearSession: () => Promise<void>;
};
