import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { IdentityProviderName } from '../../adapters/identity.ts';
import { instant } from '../../db/columnTypes.ts';
import { excludeFromExport } from '../../db/excludeFromExport.ts';
import { createUserIdColumn } from '../../db/userColumns.ts';

/** A session has one row for each token that sign-in or a refresh issued. */
export const sessionTokens = pgTable(
  'session_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn(),
    sessionId: uuid().notNull().defaultRandom(),
    /** The number of refreshes between sign-in and this token. */
    generation: integer().notNull().default(0),
    /** False from a refresh until the client first presents the token. */
    acknowledged: boolean().notNull().default(true),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.sessionId), index().on(table.expiresAt)],
);
excludeFromExport(sessionTokens.tokenHash);

export const magicLinks = pgTable(
  'magic_links',
  {
    codeHash: text().primaryKey(),
    email: text().notNull(),
    /** Binds the code to the installation that requested it. */
    verifierHash: text().notNull(),
    /** Null for a link that was sent without a short code. */
    shortCodeHash: text(),
    /** The attempts at the short code. They do not affect the link. */
    attemptCount: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

export const nonces = pgTable('nonces', {
  nonceHash: text().primaryKey(),
  /** Binds the nonce to the installation that requested it; the identity token reveals the nonce. */
  verifierHash: text().notNull(),
  expiresAt: instant().notNull(),
});

export const identities = pgTable(
  'identities',
  {
    provider: text().$type<IdentityProviderName>().notNull(),
    subject: text().notNull(),
    userId: createUserIdColumn(),
    /** The `AppleGrant` that account deletion revokes. Null for Google. */
    encryptedGrant: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);
excludeFromExport(identities.encryptedGrant);
