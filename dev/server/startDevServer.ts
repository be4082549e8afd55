import { createCalendarProviders } from '@daylark/server/src/adapters/calendarProviders.ts';
import { createIdentityProviders } from '@daylark/server/src/adapters/identity.ts';
import { createApp } from '@daylark/server/src/app.ts';
import { type Environment, parseConfig } from '@daylark/server/src/config.ts';
import { createDependencies } from '@daylark/server/src/createDependencies.ts';
import { migrateDatabase } from '@daylark/server/src/db/migrateDatabase.ts';
import type { Dependencies } from '@daylark/server/src/dependencies.ts';
import { FEATURES } from '@daylark/server/src/features/index.ts';
import { startHttpServer } from '@daylark/server/src/http/httpServer.ts';
import { listPeriodicJobs, startWorker } from '@daylark/server/src/jobs/startWorker.ts';

import { createDevClock } from './devClock.ts';
import { createDevRouter, KEY_SET_PATH, type StandIns } from './devRoutes.ts';
import { ensureDatabase } from './ensureDatabase.ts';
import { createFakeApple } from './fakeApple.ts';
import { createFakeIdentityIssuer, FAKE_CLIENT_ID } from './fakeIdentityIssuer.ts';
import { createCalendarFakes } from './providers/fakeProvider.ts';
import { FAKE_CALENDAR_CLIENT } from './providers/oauthRoutes.ts';
import { createProviderApp, getFakeEndpoints, isProviderPath } from './providers/providerApp.ts';
import { restoreSnapshots, saveSnapshots } from './providers/snapshots.ts';
import { findUserTimeZone } from './providers/userLookups.ts';
import { createSampleRouter } from './sample/index.ts';
import { createSandboxPurchaseVerifier } from './sandboxPurchaseVerifier.ts';
import { LOOPBACK_HOST, startInbox } from './startInbox.ts';

const DEV_SETTINGS: Environment = {
  DATABASE_POOL_SIZE: '8',
  WORKER_CONCURRENCY: '4',
  MAIL_FROM: 'Daylark <hello@daylark.test>',
  RATE_LIMIT_MULTIPLIER: '100000',
  ACCOUNT_MAX_RECORDS: '100000000',
  ACCOUNT_MAX_MEGABYTES: '100000',
  GOOGLE_CLIENT_IDS: FAKE_CLIENT_ID,
  GOOGLE_CALENDAR_CLIENT_ID: FAKE_CALENDAR_CLIENT.clientId,
  GOOGLE_CALENDAR_CLIENT_SECRET: FAKE_CALENDAR_CLIENT.clientSecret,
  OUTLOOK_CALENDAR_CLIENT_ID: FAKE_CALENDAR_CLIENT.clientId,
  OUTLOOK_CALENDAR_CLIENT_SECRET: FAKE_CALENDAR_CLIENT.clientSecret,
  TOKEN_ENCRYPTION_KEY: Buffer.alloc(32, 'daylark-dev').toString('base64'),
  LOG_LEVEL: 'warn',
};

export type DevServerOptions = {
  /** 0 selects a free port. */
  port: number;
  databaseUrl: string;
  /** The web app's address. The default is the port after the API's. */
  appUrl?: string;
  /** The inbox's web interface takes the preceding port. The default is two free ports. */
  smtpPort?: number;
  /** Overrides of the settings in `.env.example`. */
  settings?: Environment;
  overrides?: Parameters<typeof createDependencies>[1];
  /** When false, periodic jobs run only on request. */
  isCronEnabled?: boolean;
};

export type DevServer = StandIns & {
  url: string;
  dependencies: Dependencies;
  stop: () => Promise<void>;
};

function listAppOrigins(appUrl: string): string[] {
  const { origin, port } = new URL(appUrl);
  return port ? [origin, `http://localhost:${port}`, `http://${LOOPBACK_HOST}:${port}`] : [];
}

/** Starts the production API and worker with stand-ins and the `/dev` routes, on loopback. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { port, databaseUrl, overrides, isCronEnabled = true } = options;
  await ensureDatabase(databaseUrl);
  // The settings include the server's own address, which is known only once the port is bound.
  const httpServer = await startHttpServer({ host: LOOPBACK_HOST, port }, (_request, response) => {
    response.writeHead(503).end();
  });
  const { url, server } = httpServer;
  const appUrl = options.appUrl ?? `http://${LOOPBACK_HOST}:${Number(new URL(url).port) + 1}`;

  const clock = createDevClock();
  const inbox = await startInbox(options.smtpPort);
  const identityIssuer = createFakeIdentityIssuer(clock);
  const calendarFakes = createCalendarFakes(clock);
  const fakeApple = createFakeApple(clock, identityIssuer);
  const standIns = { clock, inbox, identityIssuer, fakeApple, calendarFakes };
  const config = parseConfig({
    ...DEV_SETTINGS,
    ...fakeApple.getSettings(url),
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    APP_URL: appUrl,
    SMTP_URL: inbox.smtpUrl,
    CORS_ORIGINS: listAppOrigins(appUrl).join(),
    ...options.settings,
  });
  const dependencies = createDependencies(config, {
    clock,
    identityProviders: createIdentityProviders(config, url + KEY_SET_PATH),
    calendarProviders: createCalendarProviders(config, getFakeEndpoints(url)),
    purchaseVerifier: createSandboxPurchaseVerifier(clock),
    ...overrides,
    features: [
      ...(overrides?.features ?? FEATURES),
      { createPublicRouter: (resolved) => createDevRouter(resolved, standIns) },
      { createPublicRouter: (resolved) => createSampleRouter(resolved, calendarFakes) },
    ],
  });

  await migrateDatabase(dependencies);
  await restoreSnapshots(dependencies.database, calendarFakes);
  // No minute passes on a frozen clock; PUT /dev/clock runs the periodic jobs instead.
  const cronJobs = listPeriodicJobs(dependencies).map((job) => ({
    ...job,
    run: () => (clock.isFrozen() ? Promise.resolve() : job.run(dependencies)),
  }));
  const worker = await startWorker(dependencies, isCronEnabled ? cronJobs : []);
  const apiApp = createApp(dependencies);
  const providerApp = createProviderApp(calendarFakes, identityIssuer, {
    publicUrl: config.publicUrl,
    findTimeZone: (state) => findUserTimeZone(dependencies.database, state),
  });
  server.removeAllListeners('request').on('request', (request, response) => {
    const app = isProviderPath(request.url) ? providerApp : apiApp;
    app(request, response);
  });

  return {
    ...standIns,
    url,
    dependencies,
    async stop() {
      for (const fake of Object.values(calendarFakes)) fake.closeStalledResponses();
      await httpServer.stop();
      await worker.stop();
      await saveSnapshots(dependencies.database, calendarFakes);
      await Promise.all([dependencies.database.$client.end(), inbox.stop()]);
    },
  };
}
