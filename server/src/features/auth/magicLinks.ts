import { DomainError, MINUTE_MS, toInstant } from '@daylark/core';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies.ts';
import { renderMail } from '../../html/renderMail.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { createSecret, hashText } from '../../secrets.ts';
import { findOrCreateUser } from '../users/findOrCreateUser.ts';
import { createSession, type SessionGrant } from './sessions.ts';
import { magicLinks } from './tables.ts';

export const SEND_MAGIC_LINK_JOB = 'sendMagicLink';
export const MAGIC_LINK_LIFETIME_MIN = 15;

/** The user is waiting: the job precedes bulk work, and its retries end after about 4 minutes. */
const JOB_OPTIONS = { priority: -10, maxAttempts: 6 };

export type MagicLinkRequest = { email: string; verifierHash: string };

function matchValidCode(code: string, now: number): SQL | undefined {
  return and(eq(magicLinks.codeHash, hashText(code)), gt(magicLinks.expiresAt, toInstant(now)));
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
  const expiresAt = toInstant(clock.now() + MAGIC_LINK_LIFETIME_MIN * MINUTE_MS);
  await database
    .insert(magicLinks)
    .values({ codeHash: hashText(code), email, verifierHash, expiresAt });
  const notice = {
    heading: 'Your day is one tap away',
    paragraphs: [
      `Open this link on the phone where you asked for it. It works once, for ${MAGIC_LINK_LIFETIME_MIN} minutes.`,
    ],
    action: { label: 'Sign in to Daylark', url: `${config.publicUrl}/sign-in?code=${code}` },
    footnote: 'Didn’t ask for this? You can ignore it. Nobody can sign in without the link.',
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
  return (await database.$count(magicLinks, matchValidCode(code, clock.now()))) > 0;
}

/** Consumes `code` together with every other code that was sent to the same address. */
export function redeemMagicLink(
  dependencies: Dependencies,
  { code, verifier }: { code: string; verifier: string },
): Promise<SessionGrant> {
  const now = dependencies.clock.now();
  return dependencies.database.transaction(async (database) => {
    const emailQuery = database
      .select({ email: magicLinks.email })
      .from(magicLinks)
      .where(matchValidCode(code, now));
    const links = await database
      .delete(magicLinks)
      .where(inArray(magicLinks.email, emailQuery))
      .returning();
    const link = links.find(({ codeHash }) => codeHash === hashText(code));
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
