import { parseArgs } from 'node:util';

import { getDayInterval, isLocalDate, toInstant } from '@daylark/core';
import { eq } from 'drizzle-orm';

import { runUserTransaction, type TransactionDependencies } from '../../db/runUserTransaction.ts';
import { users } from '../users/tables.ts';
import { grantPro, revokeProGrant } from './entitlement.ts';

const USAGE = 'Usage: grantProCommand.js <email> [--until YYYY-MM-DD | --revoke]';

/** Applies the operator's command-line arguments, and describes the user's resulting tier. */
export async function runGrantCommand(
  dependencies: TransactionDependencies,
  args: string[],
): Promise<string> {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { until: { type: 'string' }, revoke: { type: 'boolean' } },
  });
  const { until, revoke } = values;
  const email = positionals[0]?.trim().toLowerCase();
  const isUntilInvalid = until !== undefined && (revoke || !isLocalDate(until));
  if (!email || positionals.length > 1 || isUntilInvalid) throw new Error(USAGE);

  const [user] = await dependencies.database.select().from(users).where(eq(users.email, email));
  if (!user) throw new Error(`No user has the email ${email}; the user must sign in first.`);
  const endTime = until ? getDayInterval(until, user.timeZone).end : null;
  if (endTime !== null && endTime <= dependencies.clock.now()) {
    throw new Error(`--until ${until} is in the past.`);
  }

  const entitlement = await runUserTransaction(dependencies, user.id, (tx) =>
    revoke ? revokeProGrant(tx) : grantPro(tx, endTime === null ? null : toInstant(endTime)),
  );
  if (!entitlement?.active) return `${email} is on the free tier.`;
  return `${email} has Pro ${entitlement.expiresAt ? `until ${entitlement.expiresAt}` : 'with no expiry'}.`;
}
