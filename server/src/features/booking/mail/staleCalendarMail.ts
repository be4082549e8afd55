import {
  type CalendarAccount,
  formatDate,
  formatTime,
  isWithinLimit,
  SUSPENSION_AGE_MS,
  toLocalDate,
  type User,
} from '@daylark/core';
import { and, eq, exists, isNull, or, type SQL, sql } from 'drizzle-orm';

import { ENTITY_TABLES } from '../../../db/entityTables.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Notice } from '../../../html/notice.ts';
import { renderMail } from '../../../html/renderMail.ts';
import { enqueueJobs } from '../../../jobs/enqueueJob.ts';
import { hashText } from '../../../secrets.ts';
import { calendarAccounts } from '../../calendars/tables.ts';
import { slotOffers } from '../../offers/tables.ts';
import { users } from '../../users/tables.ts';
import { toSingleLine } from '../bookingText.ts';
import { refreshProviders } from '../linkRecords.ts';
import { matchStaleAccounts, WARNING_AGE_MS } from '../staleCalendars.ts';
import { bookingLinks, staleCalendarNotices as notices } from '../tables.ts';

export const STALE_CALENDAR_JOB = 'sendStaleCalendarMail';

export type StaleCalendarPayload = { userId: string; accountId: string };

type DueNotice = { account: CalendarAccount; owner: User; isSuspended: boolean };

/** The stale accounts whose owner has an open link and has not been told of their current state. */
async function selectDueNotices(
  { clock, database }: Dependencies,
  condition?: SQL,
): Promise<DueNotice[]> {
  const now = clock.now();
  const isSuspended = matchStaleAccounts(now - SUSPENSION_AGE_MS);
  const openLinks = database
    .select({ id: bookingLinks.id })
    .from(bookingLinks)
    .leftJoin(slotOffers, eq(slotOffers.id, bookingLinks.offerId))
    .where(
      and(
        eq(bookingLinks.userId, users.id),
        eq(bookingLinks.active, true),
        or(isNull(bookingLinks.offerId), eq(slotOffers.status, 'open')),
      ),
    );
  const isUnsent = sql`(${notices.lastSyncAt}, ${notices.isSuspended})
    is distinct from (${calendarAccounts.lastSyncAt}, ${isSuspended})`;
  const rows = await database
    .select({
      account: ENTITY_TABLES.calendarAccount.recordColumns,
      owner: ENTITY_TABLES.user.recordColumns,
      isSuspended,
    })
    .from(calendarAccounts)
    .innerJoin(users, eq(users.id, calendarAccounts.userId))
    .leftJoin(notices, eq(notices.accountId, calendarAccounts.id))
    .where(and(condition, matchStaleAccounts(now - WARNING_AGE_MS), exists(openLinks), isUnsent));
  return (rows as DueNotice[]).filter(({ owner }) => isWithinLimit(owner.tier, 'bookingLinks', 0));
}

function formatDateTime(time: number, owner: User): string {
  return `${formatDate(toLocalDate(time, owner.timeZone), owner)} at ${formatTime(time, owner)}`;
}

function formatRemedy({ provider, status }: CalendarAccount): string {
  if (provider !== 'device') {
    return status === 'needsReauth'
      ? 'Open Calendars in Daylark and reconnect the account.'
      : 'Daylark keeps trying. Open Calendars in Daylark to sync it now.';
  }
  if (status === 'needsReauth') return 'Allow Daylark calendar access on that phone, then open it.';
  return status === 'error'
    ? 'Open Calendars in Daylark on that phone to see what is wrong.'
    : 'Open Daylark on that phone to sync them.';
}

function createNotice({ account, owner, isSuspended }: DueNotice): Notice {
  const syncTime = account.lastSyncAt === null ? null : Date.parse(account.lastSyncAt);
  const history =
    syncTime === null ? 'haven’t synced yet' : `last synced on ${formatDateTime(syncTime, owner)}`;
  const consequence =
    isSuspended || syncTime === null
      ? 'So that nobody books a time that’s taken, your links take no bookings until they sync. Existing bookings stay.'
      : `A guest could book a time that you’ve filled since. Unless they sync, your links stop taking bookings on ${formatDateTime(syncTime + SUSPENSION_AGE_MS, owner)}.`;
  return {
    heading: isSuspended
      ? 'Your booking links have stopped taking bookings'
      : 'Your calendars need to sync',
    paragraphs: [
      `The calendars of “${toSingleLine(account.name)}” ${history}. ${consequence}`,
      formatRemedy(account),
    ],
    footnote: 'If you no longer use these calendars, disconnect them or turn off Counts as busy.',
  };
}

export async function enqueueStaleCalendarMails(dependencies: Dependencies): Promise<void> {
  const dueNotices = await selectDueNotices(dependencies);
  await enqueueJobs(
    dependencies.database,
    dueNotices.map(({ account, owner }) => ({
      name: STALE_CALENDAR_JOB,
      payload: { userId: owner.id, accountId: account.id } satisfies StaleCalendarPayload,
      jobKey: `${STALE_CALENDAR_JOB}:${account.id}`,
    })),
  );
}

/** Sends nothing if the account has synced since the job was enqueued, or syncs when asked to. */
export async function sendStaleCalendarMail(
  dependencies: Dependencies,
  { userId, accountId }: StaleCalendarPayload,
): Promise<void> {
  const { config, database, mailer } = dependencies;
  await refreshProviders(dependencies, userId);
  const [dueNotice] = await selectDueNotices(dependencies, eq(calendarAccounts.id, accountId));
  if (!dueNotice) return;
  const notice = createNotice(dueNotice);
  const sent = { lastSyncAt: dueNotice.account.lastSyncAt, isSuspended: dueNotice.isSuspended };
  await mailer.sendMail({
    to: dueNotice.owner.email,
    subject: notice.heading,
    messageId: `<${accountId}.${hashText(JSON.stringify(sent))}@${new URL(config.publicUrl).hostname}>`,
    ...renderMail(notice, config),
  });
  await database
    .insert(notices)
    .values({ accountId, userId, ...sent })
    .onConflictDoUpdate({ target: notices.accountId, set: sent });
}
