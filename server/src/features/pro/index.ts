import type { Feature } from '../../dependencies.ts';
import { createBillingJobs, enqueueEntitlementRefreshes, REFRESH_JOB } from './jobs.ts';
import { createBillingRouter } from './routes.ts';

export const proFeature: Feature = {
  createPrivateRouter: createBillingRouter,
  createJobs: createBillingJobs,
  jobGroups: { [REFRESH_JOB]: 'providers' },
  periodicJobs: [
    { name: 'enqueueEntitlementRefreshes', cron: '*/5 * * * *', run: enqueueEntitlementRefreshes },
  ],
};
