import { isDeepStrictEqual } from 'node:util';

import { type DeviceEvent, type DeviceWrite, MASKED_EVENT_TITLE } from '@daylark/core';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { listPendingWrites } from '../calendars/writeQueue.ts';
import { mergeWrite } from '../calendars/writeResults.ts';

export async function listDeviceWrites(
  tx: UserTransaction,
  accountId: string,
): Promise<DeviceWrite[]> {
  const writes = await listPendingWrites(tx.db, tx.user.id, accountId);
  return writes.map(
    ({
      id,
      operation,
      calendarId,
      calendarExternalId,
      externalId,
      baseEvent,
      changedFields,
      isPrivate,
    }) => ({
      id,
      operation,
      calendarId,
      calendarExternalId,
      externalId,
      baseEvent,
      changedFields,
      isPrivate,
    }),
  );
}

/**
 * Returns whether the phone may apply `write` to `event`, its current copy. A write that the merge
 * has narrowed is refused too, and the phone finds its remainder in the next listing.
 */
export async function checkWrite(
  tx: UserTransaction,
  write: DeviceWrite,
  event: DeviceEvent | null,
): Promise<boolean> {
  const current =
    event?.title === MASKED_EVENT_TITLE ? { ...event, title: write.baseEvent.title } : event;
  return isDeepStrictEqual(await mergeWrite(tx, write.id, current), write.changedFields);
}
