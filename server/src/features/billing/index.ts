import type { Feature } from '../feature.ts';
import { createBillingJobs, enqueueEntitlementRefreshes } from './jobs.ts';
import { createBillingRouter } from './routes.ts';

export const billingFeature: Feature = {
  createPrivateRouter: createBillingRouter,
  createJobs: createBillingJobs,
  periodicJobs: [
    { name: 'enqueueEntitlementRefreshes', cron: '*/5 * * * *', run: enqueueEntitlementRefreshes },
  ],
};
