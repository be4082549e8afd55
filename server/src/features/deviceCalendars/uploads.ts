import { type DeviceEvent, DomainError, type Interval, toDeletion, toUpsert } from '@daylark/core';
import { and, eq, gte, inArray } from 'drizzle-orm';

import { selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import {
  EMPTY_WINDOW,
  reconcileEvents,
  type ReconciliationResult,
} from '../calendars/reconcileEvents.ts';
import { saveProviderChanges } from '../calendars/saveProviderChanges.ts';
import { pruneEvents } from '../calendars/syncWindow.ts';
import { calendars, events } from '../calendars/tables.ts';
import { restoreTitles } from './restoreTitles.ts';
import { deviceUploadPages as pages } from './tables.ts';

type UploadPage = {
  calendarId: string;
  uploadId: string;
  pageIndex: number;
  isLastPage: boolean;
  /** The range for which all the pages together are complete. */
  window: Interval;
  events: DeviceEvent[];
};

type LookupResult = {
  calendarId: string;
  events: DeviceEvent[];
  deletedExternalIds: string[];
  /** The id under which the event in `events` is stored. The default is its current id. */
  previousExternalId?: string;
};

async function assertAccountCalendar(
  tx: UserTransaction,
  accountId: string,
  calendarId: string,
): Promise<void> {
  const condition = and(eq(calendars.id, calendarId), eq(calendars.accountId, accountId));
  const [calendar] = await selectRecords(tx.db, 'calendar', tx.user.id, condition);
  if (!calendar) {
    throw new DomainError(
      'not_found',
      `calendarId: not a calendar of account ${accountId}.`,
      'calendarId',
    );
  }
}

/** Pages must arrive in order. A repeated page replaces itself and the pages after it. */
async function stagePage({ db, user }: UserTransaction, page: UploadPage): Promise<void> {
  const { calendarId, uploadId, pageIndex } = page;
  const isOfCalendar = eq(pages.calendarId, calendarId);
  await db.delete(pages).where(and(isOfCalendar, gte(pages.pageIndex, pageIndex)));
  const stagedCount = await db.$count(pages, and(isOfCalendar, eq(pages.uploadId, uploadId)));
  if (stagedCount !== pageIndex) {
    const message = `pageIndex: expected ${stagedCount} for upload ${uploadId}, got ${pageIndex}.`;
    throw new DomainError('invalid_state', message, 'pageIndex');
  }
  const eventsJson = JSON.stringify(page.events);
  await db.insert(pages).values({ userId: user.id, calendarId, uploadId, pageIndex, eventsJson });
}

/** No event changes until the last page, so an interrupted upload deletes nothing. */
export async function saveUploadPage(
  tx: UserTransaction,
  accountId: string,
  page: UploadPage,
): Promise<ReconciliationResult> {
  const { calendarId, window } = page;
  await assertAccountCalendar(tx, accountId, calendarId);
  await stagePage(tx, page);
  if (!page.isLastPage) return { missingExternalIds: [] };

  const stagedPages = await tx.db.delete(pages).where(eq(pages.calendarId, calendarId)).returning();
  const listedEvents = stagedPages.flatMap(
    ({ eventsJson }) => JSON.parse(eventsJson) as DeviceEvent[],
  );
  const result = await reconcileEvents(tx, {
    calendarId,
    window,
    events: await restoreTitles(tx, calendarId, listedEvents),
  });
  await pruneEvents(tx, [calendarId]);
  return result;
}

/**
 * Reassigns an event made in Daylark that the phone found on `calendarId` as `externalId`, and
 * removes the copy that an upload has imported. A phone's event ids are unique across calendars.
 */
async function followMovedEvent(
  tx: UserTransaction,
  accountId: string,
  externalId: string,
  { calendarId, previousExternalId = externalId }: LookupResult,
): Promise<void> {
  const calendarIds = tx.db
    .select({ id: calendars.id })
    .from(calendars)
    .where(eq(calendars.accountId, accountId));
  const condition = and(
    inArray(events.calendarId, calendarIds),
    inArray(events.externalId, [previousExternalId, externalId]),
  );
  const matches = await selectRecords(tx.db, 'event', tx.user.id, condition);
  const movedEvent = matches.find(
    (event) => event.source === 'app' && event.externalId === previousExternalId,
  );
  if (!movedEvent || (movedEvent.calendarId === calendarId && previousExternalId === externalId))
    return;
  await saveProviderChanges(tx, [
    ...matches.filter((event) => event !== movedEvent).map(({ id }) => toDeletion('event', id)),
    toUpsert('event', { ...movedEvent, calendarId, externalId }),
  ]);
}

/** Applies what the phone found when it looked up an upload's `missingExternalIds` by id. */
export async function saveLookupResult(
  tx: UserTransaction,
  accountId: string,
  result: LookupResult,
): Promise<void> {
  await assertAccountCalendar(tx, accountId, result.calendarId);
  for (const { externalId } of result.events) {
    await followMovedEvent(tx, accountId, externalId, result);
  }
  const foundEvents = await restoreTitles(tx, result.calendarId, result.events);
  await reconcileEvents(tx, { ...result, events: foundEvents, window: EMPTY_WINDOW });
}
