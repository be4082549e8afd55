import { isDeepStrictEqual } from 'node:util';

import {
  DomainError,
  type Entitlement,
  GRANTED_PRODUCT_ID,
  type Instant,
  toUpsert,
} from '@daylark/core';
import { eq, sql } from 'drizzle-orm';

import { selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { subscriptions } from './tables.ts';

type Subscription = typeof subscriptions.$inferSelect;

function toEntitlement(
  { userId, productId, expiresAt, inTrial }: Subscription,
  now: number,
): Entitlement {
  const active = expiresAt === null || Date.parse(expiresAt) > now;
  return { id: userId, userId, active, productId, expiresAt, inTrial: active && inTrial };
}

/** Derives the entitlement and `User.tier` from the user's subscriptions. */
export async function updateEntitlement(tx: UserTransaction): Promise<Entitlement | null> {
  const userId = tx.user.id;
  const [subscription] = await tx.db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(sql`${subscriptions.expiresAt} desc nulls first`)
    .limit(1);
  const entitlement = subscription ? toEntitlement(subscription, tx.now) : null;
  const [storedEntitlement = null] = await selectRecords(tx.db, 'entitlement', userId);
  if (!isDeepStrictEqual(entitlement, storedEntitlement)) {
    await tx.saveChanges([{ entity: 'entitlement', id: userId, record: entitlement }]);
  }
  const tier = entitlement?.active ? 'pro' : 'free';
  if (tier !== tx.user.tier) await tx.saveChanges([toUpsert('user', { ...tx.user, tier })]);
  return entitlement;
}

export async function saveSubscription(
  { db, user }: UserTransaction,
  subscription: Omit<Subscription, 'userId'>,
): Promise<void> {
  const { rowCount } = await db
    .insert(subscriptions)
    .values({ ...subscription, userId: user.id })
    .onConflictDoUpdate({
      target: subscriptions.id,
      set: subscription,
      setWhere: eq(subscriptions.userId, user.id),
    });
  if (rowCount === 0) {
    throw new DomainError('receipt_in_use', 'receipt: belongs to another user.', 'receipt');
  }
}

function getGrantId({ user }: UserTransaction): string {
  return `${GRANTED_PRODUCT_ID}:${user.id}`;
}

/** Replaces the user's grant. With a null `expiresAt` it never expires. */
export async function grantPro(
  tx: UserTransaction,
  expiresAt: Instant | null,
): Promise<Entitlement | null> {
  await saveSubscription(tx, {
    id: getGrantId(tx),
    productId: GRANTED_PRODUCT_ID,
    receipt: null,
    expiresAt,
    inTrial: false,
  });
  return updateEntitlement(tx);
}

/** Leaves store subscriptions in effect. */
export async function revokeProGrant(tx: UserTransaction): Promise<Entitlement | null> {
  await tx.db.delete(subscriptions).where(eq(subscriptions.id, getGrantId(tx)));
  return updateEntitlement(tx);
}
