import { startHttpServer } from '@daylark/server/src/http/httpServer.ts';
import { runService } from '@daylark/server/src/runService.ts';

import { getDatabaseUrl } from '../server/ensureDatabase.ts';
import { startDevServer } from '../server/startDevServer.ts';
import { LOOPBACK_HOST } from '../server/startInbox.ts';
import { stopProcess, waitForUrl } from './childProcess.ts';
import { spawnExpo } from './expoCli.ts';

const DEFAULT_PORT = 4000;

/** Makes Metro build the page's bundle now, so that the first visit does not wait on a blank page. */
async function buildWebBundle(appUrl: string): Promise<void> {
  const html = await (await fetch(`${appUrl}/?platform=web`)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${appUrl} has no script element.`);
  await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();
}

await runService(async () => {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const appPort = port + 1;
  const appUrl = `http://localhost:${appPort}`;

  // Fails with a clear message when appPort is taken, where Expo would prompt for another port.
  const portReservation = await startHttpServer({ host: LOOPBACK_HOST, port: appPort });
  const server = await startDevServer({
    port,
    databaseUrl: getDatabaseUrl(),
    appUrl,
    smtpPort: port + 3,
  });
  await portReservation.stop();

  // Read by the app on a phone. In a browser the app derives the address from the page's.
  process.env.EXPO_PUBLIC_API_URL ??= server.url;
  const expo = spawnExpo('dev', ['start', '--localhost', '--port', String(appPort)], 'inherit');
  process.on('exit', () => expo.kill());
  await waitForUrl(`${appUrl}/status`, expo);
  expo.on('exit', () => process.emit('SIGTERM'));

  const readyText = `
  Daylark is ready. Open ${appUrl}

  API         ${server.url}
  Mail inbox  ${server.inbox.url}
`;
  console.log('Building the app. The first run takes about a minute.');
  // Not awaited, so that a signal during the build stops the services at once.
  buildWebBundle(appUrl).then(
    () => console.log(readyText),
    (error: Error) => console.error(`The app's build did not finish: ${error.message}`),
  );

  return {
    async stop() {
      await Promise.all([stopProcess(expo), server.stop()]);
    },
  };
});
