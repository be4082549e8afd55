import { randomUUID } from 'node:crypto';

import type { Instant, Tier } from '@daylark/core';
import { expect } from '@playwright/test';

import type { InboxMessage } from '../../../dev/server/startInbox.ts';
import { DEFAULT_TIME_ZONE } from './browserOptions.ts';
import { createHttpClient } from './httpClient.ts';
import { type AccountGrant, createTestAccount } from './testAccount.ts';

export type AccountOptions = { email?: string; timeZone?: string; tier?: Tier };

export type TestApi = ReturnType<typeof createTestApi>;

/** The dev server's routes that need no session. */
export function createTestApi(apiUrl: string) {
  const client = createHttpClient(apiUrl);

  async function listMessages(recipient: string): Promise<InboxMessage[]> {
    const messages = await client.fetchJson<InboxMessage[]>('GET', '/dev/inbox');
    return messages.filter(({ to }) => to === recipient);
  }

  return {
    ...client,
    url: apiUrl,
    listMessages,
    /** Resolves after the server has run the scheduled work that is due by `now`. */
    setClock: (now: Instant | null) => client.fetchJson('PUT', '/dev/clock', { now }),
    async createAccount({
      email = `${randomUUID().slice(0, 8)}@example.com`,
      timeZone = DEFAULT_TIME_ZONE,
      tier = 'free',
    }: AccountOptions = {}) {
      const grant = await client.fetchJson<AccountGrant>('POST', '/dev/sessions', {
        email,
        timeZone,
        tier,
      });
      return createTestAccount(apiUrl, { ...grant, email });
    },
    async createSampleAccount({
      timeZone = DEFAULT_TIME_ZONE,
      tier,
    }: Omit<AccountOptions, 'email'> = {}) {
      const grant = await client.fetchJson<AccountGrant>('POST', '/dev/sample-accounts', {
        timeZone,
        tier,
      });
      return createTestAccount(apiUrl, grant);
    },
    /** Resolves to the newest message for `recipient`, once there is one. */
    async waitForMessage(recipient: string): Promise<InboxMessage> {
      await expect.poll(() => listMessages(recipient), { timeout: 15_000 }).not.toHaveLength(0);
      return (await listMessages(recipient)).at(-1) as InboxMessage;
    },
  };
}
