import type { Router } from 'express';
import type { TaskList } from 'graphile-worker';

import type { ChangeListener } from '../db/changeListener.ts';
import type { Dependencies } from '../dependencies.ts';

export type PeriodicJob = {
  name: string;
  /** Five crontab fields, in UTC. */
  cron: string;
  /** Does all the work that is due, so that a missed tick loses nothing. */
  run: (dependencies: Dependencies) => Promise<void>;
};

/**
 * Routers use full paths. A private router's paths start with `/v1` and require a session. Under
 * `/v1`, a public router receives only `/v1/auth` and `/v1/public`.
 */
export type Feature = {
  createPublicRouter?: (dependencies: Dependencies) => Router;
  createPrivateRouter?: (dependencies: Dependencies) => Router;
  createJobs?: (dependencies: Dependencies) => TaskList;
  periodicJobs?: PeriodicJob[];
  changeListeners?: ChangeListener[];
};
