import { createIdentityProviders } from '@daylark/server/src/adapters/identity.ts';
import { createApp } from '@daylark/server/src/app.ts';
import { type Environment, parseConfig } from '@daylark/server/src/config.ts';
import { migrateDatabase } from '@daylark/server/src/db/migrateDatabase.ts';
import { createDependencies, type Dependencies } from '@daylark/server/src/dependencies.ts';
import { FEATURES } from '@daylark/server/src/features/index.ts';
import { startHttpServer } from '@daylark/server/src/http/httpServer.ts';
import { startWorker } from '@daylark/server/src/jobs/startWorker.ts';

import { createDevClock } from './devClock.ts';
import { createDevRouter, KEY_SET_PATH, type StandIns } from './devRoutes.ts';
import { ensureDatabase } from './ensureDatabase.ts';
import { createFakeIdentityIssuer, FAKE_CLIENT_ID } from './fakeIdentityIssuer.ts';
import { createSampleRouter } from './sample/index.ts';
import { createSandboxPurchaseVerifier } from './sandboxPurchaseVerifier.ts';
import { LOOPBACK_HOST, startInbox } from './startInbox.ts';

const DEV_SETTINGS: Environment = {
  DATABASE_POOL_SIZE: '8',
  WORKER_CONCURRENCY: '4',
  MAIL_FROM: 'Daylark <hello@daylark.test>',
  RATE_LIMIT_MULTIPLIER: '100000',
  APPLE_CLIENT_IDS: FAKE_CLIENT_ID,
  GOOGLE_CLIENT_IDS: FAKE_CLIENT_ID,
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
  const standIns = { clock, inbox, identityIssuer: createFakeIdentityIssuer(clock) };
  const config = parseConfig({
    ...DEV_SETTINGS,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: url,
    APP_URL: appUrl,
    SMTP_URL: inbox.smtpUrl,
    CORS_ORIGINS: listAppOrigins(appUrl).join(),
    ...options.settings,
  });
  const keySetUrl = url + KEY_SET_PATH;
  const dependencies = createDependencies(config, {
    clock,
    identityProviders: createIdentityProviders(config, { apple: keySetUrl, google: keySetUrl }),
    purchaseVerifier: createSandboxPurchaseVerifier(clock),
    ...overrides,
    features: [
      ...(overrides?.features ?? FEATURES),
      { createPublicRouter: (resolved) => createDevRouter(resolved, standIns) },
      { createPublicRouter: createSampleRouter },
    ],
  });

  await migrateDatabase(dependencies);
  const worker = await startWorker(dependencies, isCronEnabled ? undefined : []);
  server.removeAllListeners('request').on('request', createApp(dependencies));

  return {
    ...standIns,
    url,
    dependencies,
    async stop() {
      await httpServer.stop();
      await worker.stop();
      await Promise.all([dependencies.database.$client.end(), inbox.stop()]);
    },
  };
}
