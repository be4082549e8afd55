import type { Router } from 'express';
import type { TaskList } from 'graphile-worker';
import type { Logger } from 'pino';

import type { AppleTokenClient } from './adapters/appleTokenClient.ts';
import type { CalendarProviders } from './adapters/calendarProviders.ts';
import type { DocumentReader } from './adapters/documents/documentReader.ts';
import type { IdentityProviders } from './adapters/identity.ts';
import type { PurchaseVerifier } from './adapters/purchaseVerifier.ts';
import type { Mailer } from './adapters/smtp.ts';
import type { SpeechRecognizer } from './adapters/speech/speechRecognizer.ts';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { ChangeListener } from './db/runUserTransaction.ts';
import type { RequestInterpreter } from './language/requestInterpreter.ts';

/** `now` returns epoch milliseconds. */
export type Clock = { now: () => number };

export type Dependencies = {
  config: Config;
  database: Database;
  clock: Clock;
  mailer: Mailer;
  logger: Logger;
  identityProviders: IdentityProviders;
  appleTokenClient: AppleTokenClient;
  calendarProviders: CalendarProviders;
  purchaseVerifier: PurchaseVerifier;
  speechRecognizer: SpeechRecognizer;
  requestInterpreter: RequestInterpreter;
  documentReader: DocumentReader;
  features: readonly Feature[];
};

/** Each group has job slots of its own. `internal` jobs, such as plans, use only the database. */
export type JobGroup = 'internal' | 'mail' | 'providers' | 'documents';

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
  /** By job name. Other jobs, and periodic jobs, are `internal`. */
  jobGroups?: Record<string, JobGroup>;
  periodicJobs?: PeriodicJob[];
  changeListeners?: ChangeListener[];
};
