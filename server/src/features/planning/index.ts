import type { Feature } from '../../dependencies.ts';
import { createPlanJobs, PERIODIC_PLAN_JOBS } from './jobs.ts';
import { planScheduleListener } from './planSchedule.ts';
import { createPlanRouter } from './routes.ts';

export const planningFeature: Feature = {
  createPrivateRouter: createPlanRouter,
  createJobs: createPlanJobs,
  periodicJobs: PERIODIC_PLAN_JOBS,
  changeListeners: [planScheduleListener],
};
