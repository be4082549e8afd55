import type { DeviceEvent, DeviceWrite } from '@daylark/core';

import { hasEventFields } from '../../adapters/calendar/eventFields.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { normalizeEvent } from '../calendars/externalEvents.ts';
import { listPendingWrites } from '../calendars/writeQueue.ts';
import { completeWrite, overrideWrite } from '../calendars/writeResults.ts';

export async function listDeviceWrites(
  tx: UserTransaction,
  accountId: string,
): Promise<DeviceWrite[]> {
  const writes = await listPendingWrites(tx.db, tx.user.id, accountId);
  return writes.map(
    ({ id, operation, calendarId, calendarExternalId, externalId, baseEvent, changedFields }) => ({
      id,
      operation,
      calendarId,
      calendarExternalId,
      externalId,
      baseEvent,
      changedFields,
    }),
  );
}

/**
 * Returns whether the phone may apply an update or delete to `event`, its current copy. Otherwise
 * resolves the write: as delivered if the copy already reflects it, or else as overridden.
 */
export async function checkWrite(
  tx: UserTransaction,
  write: DeviceWrite,
  event: DeviceEvent | null,
): Promise<boolean> {
  const fields = event && normalizeEvent(event);
  const isDelivered =
    write.operation === 'delete'
      ? event === null
      : fields !== null && hasEventFields(fields, write.changedFields);
  if (isDelivered) {
    await completeWrite(tx, write.id, event);
    return false;
  }
  if (fields?.readOnlyReason === null && hasEventFields(fields, write.baseEvent)) return true;
  await overrideWrite(tx, write.id, event);
  return false;
}
