import { randomInt } from 'node:crypto';

import { DomainError, MINUTE_MS, SHORT_CODE_LENGTH, toInstant } from '@daylark/core';
import { and, eq, gt, inArray, lt, type SQL, sql } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies.ts';
import { renderMail } from '../../html/renderMail.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { createSecret, hashText } from '../../secrets.ts';
import { findOrCreateUser } from '../users/findOrCreateUser.ts';
import { createSession, type SessionGrant } from './sessions.ts';
import { magicLinks } from './tables.ts';

export const SEND_MAGIC_LINK_JOB = 'sendMagicLink';
export const MAGIC_LINK_LIFETIME_MIN = 15;

const MAX_SHORT_CODE_ATTEMPTS = 5;

/** The user is waiting: the job precedes bulk work, and its retries end after about 4 minutes. */
const JOB_OPTIONS = { priority: -10, maxAttempts: 6 };

export type MagicLinkRequest = { email: string; verifierHash: string };

function matchValidCode(codeHash: string, now: number): SQL | undefined {
  return and(eq(magicLinks.codeHash, codeHash), gt(magicLinks.expiresAt, toInstant(now)));
}

export function requestMagicLink(
  { database }: Dependencies,
  { email, verifier }: { email: string; verifier: string },
): Promise<void> {
  const request: MagicLinkRequest = { email, verifierHash: hashText(verifier) };
  return enqueueJob(database, SEND_MAGIC_LINK_JOB, request, { ...JOB_OPTIONS, owner: email });
}

/** The job generates the code, so that its clear text is never stored, even in the job queue. */
export async function sendMagicLink(
  { clock, config, database, mailer }: Dependencies,
  { email, verifierHash }: MagicLinkRequest,
): Promise<void> {
  const code = createSecret();
  const shortCode = String(randomInt(10 ** SHORT_CODE_LENGTH)).padStart(SHORT_CODE_LENGTH, '0');
  const expiresAt = toInstant(clock.now() + MAGIC_LINK_LIFETIME_MIN * MINUTE_MS);
  await database.insert(magicLinks).values({
    codeHash: hashText(code),
    shortCodeHash: hashText(shortCode),
    email,
    verifierHash,
    expiresAt,
  });
  const notice = {
    heading: 'Your day is one tap away',
    paragraphs: [
      `Type this code in Daylark, or open the link on the phone where you asked for it. Either works once, for ${MAGIC_LINK_LIFETIME_MIN} minutes.`,
    ],
    code: shortCode.replace(/^\d{4}/, '$& '),
    action: { label: 'Sign in to Daylark', url: `${config.publicUrl}/sign-in?code=${code}` },
    footnote:
      'Didn’t ask for this in Daylark? Ignore it. Never give the code or the link to a person, a website or another app.',
  };
  await mailer.sendMail({
    to: email,
    subject: 'Sign in to Daylark',
    ...renderMail(notice, config),
  });
}

export async function isCodeValid(
  { clock, database }: Dependencies,
  code: string,
): Promise<boolean> {
  return (await database.$count(magicLinks, matchValidCode(hashText(code), clock.now()))) > 0;
}

/** Consumes the link together with every other one that was sent to the same address. */
function consumeLink(
  dependencies: Dependencies,
  codeHash: string,
  verifier: string,
): Promise<SessionGrant> {
  const now = dependencies.clock.now();
  return dependencies.database.transaction(async (database) => {
    const emailQuery = database
      .select({ email: magicLinks.email })
      .from(magicLinks)
      .where(matchValidCode(codeHash, now));
    const links = await database
      .delete(magicLinks)
      .where(inArray(magicLinks.email, emailQuery))
      .returning();
    const link = links.find((row) => row.codeHash === codeHash);
    if (!link) throw new DomainError('invalid_code', 'code: unknown, expired or used.', 'code');
    // The rollback restores the codes, so an app that intercepts a link cannot use it up.
    if (link.verifierHash !== hashText(verifier)) {
      const message = 'verifier: differs from the one that requested the code.';
      throw new DomainError('invalid_verifier', message, 'verifier');
    }
    const userId = await findOrCreateUser({ ...dependencies, database }, link.email);
    return createSession(database, userId, now);
  });
}

export function redeemMagicLink(
  dependencies: Dependencies,
  { code, verifier }: { code: string; verifier: string },
): Promise<SessionGrant> {
  return consumeLink(dependencies, hashText(code), verifier);
}

/** One statement counts the attempt before the comparison, so concurrent guesses gain nothing. */
export async function redeemShortCode(
  dependencies: Dependencies,
  { email, shortCode, verifier }: { email: string; shortCode: string; verifier: string },
): Promise<SessionGrant> {
  const links = await dependencies.database
    .update(magicLinks)
    .set({ attemptCount: sql`${magicLinks.attemptCount} + 1` })
    .where(
      and(
        eq(magicLinks.email, email),
        eq(magicLinks.verifierHash, hashText(verifier)),
        gt(magicLinks.expiresAt, toInstant(dependencies.clock.now())),
        lt(magicLinks.attemptCount, MAX_SHORT_CODE_ATTEMPTS),
      ),
    )
    .returning();
  const link = links.find(({ shortCodeHash }) => shortCodeHash === hashText(shortCode));
  if (link) return consumeLink(dependencies, link.codeHash, verifier);
  if (links.some(({ attemptCount }) => attemptCount < MAX_SHORT_CODE_ATTEMPTS)) {
    throw new DomainError('wrong_code', 'shortCode: differs from the mailed code.', 'shortCode');
  }
  const message = 'shortCode: this email and verifier have no unexpired code with attempts left.';
  throw new DomainError('invalid_code', message, 'shortCode');
}
