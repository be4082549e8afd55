import { inArray } from 'drizzle-orm';

import type { ChangeListener } from '../../db/runUserTransaction.ts';
import type { Feature } from '../../dependencies.ts';
import { isSyncOrigin } from '../calendars/origins.ts';
import { queueEventWrites } from '../calendars/queueEventWrites.ts';
import { deleteExpiredAuthorizations } from './authorizations.ts';
import { recordUse } from './pollTimes.ts';
import { createCalendarSyncRouter, createCallbackRouter } from './routes.ts';
import { syncAccount } from './syncAccount.ts';
import {
  enqueueDueSyncs,
  enqueueSyncs,
  requestPolls,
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

/** A calendar that was off has not been polled, so its events are out of date. */
const calendarSwitchListener: ChangeListener<'calendar'> = {
  entity: 'calendar',
  async handleChanges({ db, now }, transitions) {
    const accountIds = transitions.flatMap(({ previous, record }) => {
      const wasOff = previous && !previous.visible && !previous.affectsAvailability;
      return wasOff && (record?.visible || record?.affectsAvailability)
        ? (record.accountId ?? [])
        : [];
    });
    if (accountIds.length === 0) return;
    const condition = inArray(providerConnections.accountId, accountIds);
    await requestPolls(db, await selectReadyAccountIds(db, now, condition));
  },
};

const linkActivationListener: ChangeListener<'bookingLink'> = {
  entity: 'bookingLink',
  async handleChanges({ db, user, now }, transitions) {
    const isActivated = transitions.some(
      ({ previous, record }) => record?.active && !previous?.active,
    );
    if (isActivated) await recordUse(db, user.id, now);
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
  changeListeners: [writeBackListener, calendarSwitchListener, linkActivationListener],
};
