import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { AREA_COLORS, type Calendar, toUpsert } from '@daylark/core';
import { eq } from 'drizzle-orm';

import { parseCalendarName, parseColor } from '../../adapters/calendar/parsing.ts';
import { selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { removeCalendars, restoreDefaultCalendar } from './accounts.ts';
import { SYNC_ORIGINS } from './origins.ts';
import { calendars } from './tables.ts';

/** `affectsAvailability` and `visible` apply to a new calendar only; then they are the user's. */
export type ExternalCalendar = {
  externalId: string;
  name: string | null;
  color: string | null;
  writable: boolean;
  affectsAvailability: boolean;
  visible?: boolean;
};

/** Makes the account's calendars match its complete list, and returns them in that order. */
export async function reconcileCalendars(
  tx: UserTransaction,
  accountId: string,
  externalCalendars: readonly ExternalCalendar[],
): Promise<Calendar[]> {
  const condition = eq(calendars.accountId, accountId);
  const storedCalendars = await selectRecords(tx.db, 'calendar', tx.user.id, condition);
  const storedByExternalId = new Map(storedCalendars.map((stored) => [stored.externalId, stored]));

  const listedByExternalId = new Map<string | null, Calendar>();
  for (const [index, external] of externalCalendars.entries()) {
    const { externalId, writable, affectsAvailability, visible = true } = external;
    const stored = storedByExternalId.get(externalId);
    const defaultColor = AREA_COLORS[index % AREA_COLORS.length] ?? AREA_COLORS[0];
    listedByExternalId.set(externalId, {
      ...(stored ?? { id: randomUUID(), isDefaultWrite: false, affectsAvailability, visible }),
      accountId,
      externalId,
      name: parseCalendarName(external.name),
      color: parseColor(external.color) ?? stored?.color ?? defaultColor,
      writable,
    });
  }

  const listedCalendars = [...listedByExternalId.values()];
  const upserts = listedCalendars
    .filter((calendar) => !isDeepStrictEqual(calendar, storedByExternalId.get(calendar.externalId)))
    .map((calendar) => toUpsert('calendar', calendar));
  const removedIds = storedCalendars
    .filter(({ externalId }) => !listedByExternalId.has(externalId))
    .map(({ id }) => id);
  await tx.saveChanges(upserts, { origin: SYNC_ORIGINS.provider });
  await removeCalendars(tx, removedIds);
  if (upserts.length > 0) await restoreDefaultCalendar(tx);
  return listedCalendars;
}
