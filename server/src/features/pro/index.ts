import type { Feature } from '../../dependencies.ts';
import { createBillingJobs, enqueueEntitlementRefreshes } from './jobs.ts';
import { createBillingRouter } from './routes.ts';

export const proFeature: Feature = {
  createPrivateRouter: createBillingRouter,
  createJobs: createBillingJobs,
  periodicJobs: [
    { name: 'enqueueEntitlementRefreshes', cron: '*/5 * * * *', run: enqueueEntitlementRefreshes },
  ],
};
