import { inArray } from 'drizzle-orm';

import type { ChangeListener } from '../../db/runUserTransaction.ts';
import type { Feature } from '../../dependencies.ts';
import { isSyncOrigin } from '../calendars/origins.ts';
import { queueEventWrites } from '../calendars/queueEventWrites.ts';
import { deleteExpiredAuthorizations } from './authorizations.ts';
import { createCalendarSyncRouter, createCallbackRouter } from './routes.ts';
import { syncAccount } from './syncAccount.ts';
import {
  enqueueDueSyncs,
  enqueueSyncs,
  selectReadyAccountIds,
  SYNC_JOB,
  type SyncPayload,
} from './syncSchedule.ts';
import { providerConnections } from './tables.ts';

export { revokeProviderGrants } from './grants.ts';
export { refreshStaleAccounts } from './syncSchedule.ts';

/** A device account has no job: its phone reads the queue. */
const writeBackListener: ChangeListener<'event'> = {
  entity: 'event',
  async handleChanges(tx, transitions, origin) {
    if (isSyncOrigin(origin)) return;
    const accountIds = await queueEventWrites(tx, transitions);
    if (accountIds.length === 0) return;
    const condition = inArray(providerConnections.accountId, accountIds);
    await enqueueSyncs(tx.db, await selectReadyAccountIds(tx.db, tx.now, condition));
  },
};

export const calendarSyncFeature: Feature = {
  createPublicRouter: createCallbackRouter,
  createPrivateRouter: createCalendarSyncRouter,
  createJobs: (dependencies) => ({
    [SYNC_JOB]: (payload) => syncAccount(dependencies, payload as SyncPayload),
  }),
  jobGroups: { [SYNC_JOB]: 'providers' },
  periodicJobs: [
    { name: 'enqueueDueSyncs', cron: '* * * * *', run: enqueueDueSyncs },
    { name: 'deleteExpiredAuthorizations', cron: '23 * * * *', run: deleteExpiredAuthorizations },
  ],
  changeListeners: [writeBackListener],
};
