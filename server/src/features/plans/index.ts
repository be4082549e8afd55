import type { Feature } from '../feature.ts';
import { createPlanJobs, PERIODIC_PLAN_JOBS } from './jobs.ts';
import { planScheduleListener } from './planSchedule.ts';
import { createPlanRouter } from './routes.ts';

export const plansFeature: Feature = {
  createPrivateRouter: createPlanRouter,
  createJobs: createPlanJobs,
  periodicJobs: PERIODIC_PLAN_JOBS,
  changeListeners: [planScheduleListener],
};
