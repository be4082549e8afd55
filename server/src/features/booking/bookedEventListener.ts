import { EditContext, syncBookingsWithEvents } from '@daylark/core';

import type { ChangeListener } from '../../db/runUserTransaction.ts';
import { SYNC_ORIGINS } from '../calendars/origins.ts';
import { RecordLoader } from '../edits/recordLoader.ts';

/** Syncs the bookings of events that changed outside `applyEdit`, as at their provider. */
export const bookedEventListener: ChangeListener<'event'> = {
  entity: 'event',
  async handleChanges(tx, transitions, origin) {
    if (origin === SYNC_ORIGINS.leftWindow || origin === SYNC_ORIGINS.disconnected) return;
    const changes = await new RecordLoader(tx).runWithRecords((records) => {
      const context = new EditContext(records, tx.now);
      syncBookingsWithEvents(context, transitions);
      return context.listChanges();
    });
    await tx.saveChanges(changes);
  },
};
