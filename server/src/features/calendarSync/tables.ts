import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columnTypes.ts';
import { excludeFromExport } from '../../db/excludeFromExport.ts';
import { createUserIdColumn } from '../../db/userColumns.ts';
import { calendarAccounts } from '../calendars/tables.ts';

export const OAUTH_PROVIDERS = ['google', 'outlook'] as const;

/** One OAuth attempt, from its start in the app to its completion there. */
export const calendarAuthorizations = pgTable('calendar_authorizations', {
  stateHash: text().primaryKey(),
  userId: createUserIdColumn(),
  provider: text({ enum: OAUTH_PROVIDERS }).notNull(),
  /** The account to reconnect; after completion, the account that was connected. */
  accountId: uuid().references(() => calendarAccounts.id, { onDelete: 'cascade' }),
  status: text({ enum: ['started', 'granted', 'redeemed', 'completed'] }).notNull(),
  /** The PKCE verifier and, once granted, the provider's callback parameters. */
  encryptedSecrets: text().notNull(),
  /** The hash of the code that the callback hands to the app. */
  codeHash: text().unique('calendar_authorizations_code_hash_unique'),
  expiresAt: instant().notNull(),
});

excludeFromExport(
  calendarAuthorizations.stateHash,
  calendarAuthorizations.encryptedSecrets,
  calendarAuthorizations.codeHash,
);

/** `trackedAt` is the epoch time of the full listing that began the chain of sync tokens. */
export type SyncState = { syncToken: string | null; trackedAt: number };

/** The tokens and the sync schedule of a Google or Outlook account. */
export const providerConnections = pgTable(
  'provider_connections',
  {
    accountId: uuid()
      .primaryKey()
      .references(() => calendarAccounts.id, { onDelete: 'cascade' }),
    userId: createUserIdColumn(),
    provider: text({ enum: OAUTH_PROVIDERS }).notNull(),
    encryptedTokens: text().notNull(),
    /** By calendar id. */
    syncStates: jsonb().$type<Record<string, SyncState>>().notNull().default({}),
    /** When the user last connected, asked for a sync or opened a booking link to guests. */
    lastUsedAt: instant(),
    /** Null requests a poll now. */
    nextPollAt: instant(),
    /** The number of consecutive failed runs. */
    failureCount: integer().notNull().default(0),
    /** The end of the current backoff. */
    retryAt: instant(),
    leaseId: uuid(),
    /** On the database's clock, which all workers share. */
    leaseExpiresAt: instant(),
  },
  (table) => [index().on(table.userId), index().on(table.nextPollAt)],
);

excludeFromExport(providerConnections.encryptedTokens, providerConnections.syncStates);
