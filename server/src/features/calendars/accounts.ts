import { isDeepStrictEqual } from 'node:util';

import {
  type CalendarAccount,
  type CalendarEvent,
  DomainError,
  getBuiltInCalendar,
  getDefaultCalendar,
  isWithinLimit,
  type RecordChange,
  type RecordSet,
  toDeletion,
  toUpsert,
} from '@daylark/core';
import { and, eq, inArray } from 'drizzle-orm';

import { loadRecords, selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { executeEdit } from '../edits/executeEdit.ts';
import { SYNC_ORIGINS } from './origins.ts';
import { suspendWrites } from './suspendedWrites.ts';
import { calendarAccounts, calendars, events } from './tables.ts';

/** Throws `pro_required` unless the user's tier allows one more account. */
export async function assertAccountLimit({ db, user }: UserTransaction): Promise<void> {
  const accounts = await selectRecords(db, 'calendarAccount', user.id);
  if (!isWithinLimit(user.tier, 'calendarAccounts', accounts.length)) {
    throw new DomainError('pro_required', `The ${user.tier} tier allows no more calendarAccounts.`);
  }
}

export async function getAccount(
  { db, user }: UserTransaction,
  id: string,
): Promise<CalendarAccount> {
  const [account] = await selectRecords(
    db,
    'calendarAccount',
    user.id,
    eq(calendarAccounts.id, id),
  );
  if (!account) throw new DomainError('not_found', `No calendarAccount has id ${id}.`);
  return account;
}

/** Writes nothing when the values are unchanged. */
export async function updateAccount(
  tx: UserTransaction,
  id: string,
  fields: Partial<Pick<CalendarAccount, 'status' | 'lastSyncAt'>>,
): Promise<void> {
  const account = await getAccount(tx, id);
  const record = { ...account, ...fields };
  if (!isDeepStrictEqual(record, account))
    await tx.saveChanges([toUpsert('calendarAccount', record)]);
}

/** Makes the built-in calendar the default when the chosen one is removed or read-only. */
export async function restoreDefaultCalendar(tx: UserTransaction): Promise<void> {
  const records = await loadRecords(tx.db, tx.user.id, { calendar: true });
  const { id, isDefaultWrite } = getDefaultCalendar(records);
  if (isDefaultWrite) return;
  await executeEdit(tx, { type: 'updateCalendar', id, fields: { isDefaultWrite: true } });
}

/**
 * Moves an event made in Daylark to the built-in calendar, so its block or accepted offer keeps its
 * time. It keeps `externalId`, by which `reconcileEvents` takes it back when it is listed again.
 */
function toKeptEventUpsert(records: RecordSet, event: CalendarEvent): RecordChange {
  // An event with an undelivered edit is taken back by its suspended write instead.
  const isUndelivered = event.writeStatus === 'pending' || event.writeStatus === 'failed';
  return toUpsert('event', {
    ...event,
    calendarId: getBuiltInCalendar(records).id,
    externalId: isUndelivered ? null : event.externalId,
    isRecurring: false,
    hasAttendees: false,
    readOnlyReason: null,
    writeStatus: 'synced',
    failedOperation: null,
  });
}

export async function removeCalendars(tx: UserTransaction, calendarIds: string[]): Promise<void> {
  if (calendarIds.length === 0) return;
  await suspendWrites(tx, calendarIds);
  const records = await loadRecords(tx.db, tx.user.id, {
    calendar: true,
    event: inArray(events.calendarId, calendarIds),
  });
  const changes: RecordChange[] = calendarIds.map((id) => toDeletion('calendar', id));
  for (const event of records.event.values()) {
    changes.push(
      event.source === 'app' ? toKeptEventUpsert(records, event) : toDeletion('event', event.id),
    );
  }
  await tx.saveChanges(changes, { origin: SYNC_ORIGINS.disconnected });
  await restoreDefaultCalendar(tx);
}

/** For an account whose external ids may now mean other events, as on a new phone. */
export async function detachDeliveredEvents(tx: UserTransaction, accountId: string): Promise<void> {
  const calendarIds = tx.db
    .select({ id: calendars.id })
    .from(calendars)
    .where(eq(calendars.accountId, accountId));
  const records = await loadRecords(tx.db, tx.user.id, {
    calendar: true,
    event: and(
      inArray(events.calendarId, calendarIds),
      eq(events.source, 'app'),
      eq(events.writeStatus, 'synced'),
    ),
  });
  const upserts = [...records.event.values()].map((event) => toKeptEventUpsert(records, event));
  await tx.saveChanges(upserts, { origin: SYNC_ORIGINS.disconnected });
}

/** Changes nothing in the external calendars. */
export async function removeAccount(tx: UserTransaction, accountId: string): Promise<void> {
  const condition = eq(calendars.accountId, accountId);
  const accountCalendars = await selectRecords(tx.db, 'calendar', tx.user.id, condition);
  await removeCalendars(
    tx,
    accountCalendars.map(({ id }) => id),
  );
  await tx.saveChanges([toDeletion('calendarAccount', accountId)], {
    origin: SYNC_ORIGINS.disconnected,
  });
}
