import { randomUUID } from 'node:crypto';

import {
  type CalendarAccount,
  type CalendarAccountStatus,
  DomainError,
  toInstant,
  toUpsert,
} from '@daylark/core';
import { eq } from 'drizzle-orm';

import { selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { assertAccountLimit, detachDeliveredEvents, getAccount } from '../calendars/accounts.ts';
import { calendarAccounts } from '../calendars/tables.ts';

type Registration = { installationId: string; name: string; accountId?: string };

async function getDeviceAccount(tx: UserTransaction, id: string): Promise<CalendarAccount> {
  const account = await getAccount(tx, id);
  if (account.provider !== 'device') {
    throw new DomainError('not_found', `No device account has id ${id}.`);
  }
  return account;
}

export async function getOwnedAccount(
  tx: UserTransaction,
  accountId: string,
  installationId: string,
): Promise<CalendarAccount> {
  const account = await getDeviceAccount(tx, accountId);
  if (account.installationId !== installationId) {
    const message = `installationId: does not own device account ${accountId}.`;
    throw new DomainError('invalid_state', message, 'installationId');
  }
  return account;
}

async function createDeviceAccount(
  tx: UserTransaction,
): Promise<Omit<CalendarAccount, 'name' | 'installationId'>> {
  await assertAccountLimit(tx);
  const id = randomUUID();
  return {
    id,
    userId: tx.user.id,
    provider: 'device',
    externalAccountId: id,
    status: 'active',
    lastSyncAt: null,
  };
}

/** Returns the installation's one account: its existing one, `accountId` taken over, or a new one. */
export async function registerInstallation(
  tx: UserTransaction,
  { installationId, name, accountId }: Registration,
): Promise<CalendarAccount> {
  const condition = eq(calendarAccounts.installationId, installationId);
  const [ownedAccount] = await selectRecords(tx.db, 'calendarAccount', tx.user.id, condition);
  if (ownedAccount) return ownedAccount;
  const fields = accountId ? await getDeviceAccount(tx, accountId) : await createDeviceAccount(tx);
  const account = { ...fields, installationId, name };
  await tx.saveChanges([toUpsert('calendarAccount', account)]);
  if (accountId) await detachDeliveredEvents(tx, accountId);
  return account;
}

/** Records the outcome of a sync. `needsReauth` means that the phone has no calendar permission. */
export async function saveSyncStatus(
  tx: UserTransaction,
  account: CalendarAccount,
  status: CalendarAccountStatus,
): Promise<CalendarAccount> {
  const lastSyncAt = status === 'active' ? toInstant(tx.now) : account.lastSyncAt;
  const updatedAccount = { ...account, status, lastSyncAt };
  if (status !== account.status || lastSyncAt !== account.lastSyncAt) {
    await tx.saveChanges([toUpsert('calendarAccount', updatedAccount)]);
  }
  return updatedAccount;
}
