import { DAY_MS, getDefaultCalendar, toDeletion, toInstant, toUpsert } from '@daylark/core';
import { and, eq, inArray, isNotNull, lt, notExists } from 'drizzle-orm';

import { loadRecords, selectRecords } from '../../db/records.ts';
import { type ChangeListener, runUserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { slotOffers } from '../offers/tables.ts';
import { bookingLinks } from './tables.ts';

/** Long enough for an offer that waits in an offline phone's edit queue. */
const UNSENT_LINK_RETENTION_MS = 7 * DAY_MS;

/** The links of a removed calendar write to the default calendar from then on. */
export const calendarDeletionListener: ChangeListener<'calendar'> = {
  entity: 'calendar',
  async handleChanges(tx, transitions) {
    const deletedIds = transitions.filter(({ record }) => !record).map(({ id }) => id);
    if (deletedIds.length === 0) return;
    const records = await loadRecords(tx.db, tx.user.id, {
      calendar: true,
      bookingLink: inArray(bookingLinks.calendarId, deletedIds),
    });
    await tx.saveChanges(
      [...records.bookingLink.values()].map((link) =>
        toUpsert('bookingLink', { ...link, calendarId: getDefaultCalendar(records).id }),
      ),
    );
  },
};

/** Deletes the single-use links of messages that were drafted but never sent. */
export async function deleteUnsentLinks(dependencies: Dependencies): Promise<void> {
  const { clock, database } = dependencies;
  const isUnsent = and(
    isNotNull(bookingLinks.offerId),
    lt(bookingLinks.createdAt, toInstant(clock.now() - UNSENT_LINK_RETENTION_MS)),
    notExists(
      database
        .select({ id: slotOffers.id })
        .from(slotOffers)
        .where(eq(slotOffers.id, bookingLinks.offerId)),
    ),
  );
  const owners = await database
    .selectDistinct({ userId: bookingLinks.userId })
    .from(bookingLinks)
    .where(isUnsent);
  for (const { userId } of owners) {
    await runUserTransaction(dependencies, userId, async (tx) => {
      const links = await selectRecords(tx.db, 'bookingLink', userId, isUnsent);
      await tx.saveChanges(links.map(({ id }) => toDeletion('bookingLink', id)));
    });
  }
}
