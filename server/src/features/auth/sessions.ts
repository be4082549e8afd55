import { DAY_MS, type Instant, MINUTE_MS, toInstant } from '@daylark/core';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createSecret, hashText } from '../../secrets.ts';
import { users } from '../users/tables.ts';
import { sessionTokens } from './tables.ts';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** Lets requests that are in flight with a replaced token finish. */
const REPLACED_TOKEN_LIFETIME_MS = MINUTE_MS;

export type SessionGrant = { token: string; expiresAt: Instant; userId: string };

export type Session = {
  userId: string;
  sessionId: string;
  generation: number;
  /** The user's change feed checkpoint at the time of authentication. */
  checkpointId: string;
};

type TokenFields = Omit<typeof sessionTokens.$inferInsert, 'tokenHash' | 'expiresAt'>;

async function issueToken(db: Queryable, fields: TokenFields, now: number): Promise<SessionGrant> {
  const token = createSecret();
  const expiresAt = toInstant(now + SESSION_LIFETIME_MS);
  await db.insert(sessionTokens).values({ ...fields, tokenHash: hashText(token), expiresAt });
  return { token, expiresAt, userId: fields.userId };
}

export function createSession(db: Queryable, userId: string, now: number): Promise<SessionGrant> {
  return issueToken(db, { userId }, now);
}

/** The presented token stays valid until the new one is used, so a lost response is harmless. */
export function refreshSession(
  db: Queryable,
  { userId, sessionId, generation }: Session,
  now: number,
): Promise<SessionGrant> {
  return issueToken(
    db,
    { userId, sessionId, generation: generation + 1, acknowledged: false },
    now,
  );
}

export async function deleteSession(db: Queryable, { sessionId }: Session): Promise<void> {
  await db.delete(sessionTokens).where(eq(sessionTokens.sessionId, sessionId));
}

async function acknowledgeToken(
  db: Queryable,
  session: Session & { tokenHash: string },
  now: number,
): Promise<void> {
  const expiresAt = toInstant(now + REPLACED_TOKEN_LIFETIME_MS);
  await db
    .update(sessionTokens)
    .set({ expiresAt })
    .where(
      and(
        eq(sessionTokens.sessionId, session.sessionId),
        lt(sessionTokens.generation, session.generation),
        gt(sessionTokens.expiresAt, expiresAt),
      ),
    );
  await db
    .update(sessionTokens)
    .set({ acknowledged: true })
    .where(eq(sessionTokens.tokenHash, session.tokenHash));
}

/** The returned function runs on every private request, as one prepared statement. */
export function createSessionFinder({
  database,
  clock,
}: Dependencies): (token: string) => Promise<Session | undefined> {
  const { tokenHash, userId, sessionId, generation, acknowledged, expiresAt } = sessionTokens;
  const query = database
    .select({
      tokenHash,
      userId,
      sessionId,
      generation,
      acknowledged,
      checkpointId: users.checkpointId,
    })
    .from(sessionTokens)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(tokenHash, sql.placeholder('tokenHash')), gt(expiresAt, sql.placeholder('now'))))
    .prepare('find_session');
  return async (token) => {
    const now = clock.now();
    const [session] = await query.execute({ tokenHash: hashText(token), now: toInstant(now) });
    if (session && !session.acknowledged) await acknowledgeToken(database, session, now);
    return session;
  };
}
