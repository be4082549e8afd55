import { spawn } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { createInterface } from 'node:readline';

import { type HttpServer, startHttpServer } from '@daylark/server/src/http/httpServer.ts';
import express from 'express';

import { stopProcess, waitForUrl } from '../../../dev/scripts/childProcess.ts';
import { REPOSITORY_DIRECTORY } from '../../../dev/scripts/expoCli.ts';
import { dropDatabase, getDatabaseUrl } from '../../../dev/server/ensureDatabase.ts';
import { WEB_EXPORT_DIRECTORY } from './webExport.ts';

const HOST = '127.0.0.1';
/** Below the ephemeral range, so that no outgoing connection takes a port once it is chosen. */
const PORT_RANGE = { min: 20_000, max: 32_000 };
const MAX_PORT_ATTEMPTS = 20;

export type TestServers = {
  apiUrl: string;
  appUrl: string;
  databaseUrl: string;
  stop: () => Promise<void>;
};

/** Serves the web export on a free odd port whose preceding port is free for the API. */
async function startWebServer(
  remainingAttempts = MAX_PORT_ATTEMPTS,
): Promise<HttpServer & { apiPort: number }> {
  const apiPort = 2 * randomInt(PORT_RANGE.min / 2, PORT_RANGE.max / 2);
  const app = express()
    .use(express.static(WEB_EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: WEB_EXPORT_DIRECTORY }));
  try {
    await (await startHttpServer({ host: HOST, port: apiPort })).stop();
    return { ...(await startHttpServer({ host: HOST, port: apiPort + 1 }, app)), apiPort };
  } catch (error) {
    if (remainingAttempts === 1) throw error;
    return startWebServer(remainingAttempts - 1);
  }
}

/** Starts a dev server process with a new database, and a web server for the exported app. */
export async function startTestServers(): Promise<TestServers> {
  const databaseUrl = getDatabaseUrl(`daylark_e2e_${randomUUID().replaceAll('-', '')}`);
  const webServer = await startWebServer();
  const apiUrl = `http://${HOST}:${webServer.apiPort}`;
  const apiProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/scripts/startServer.ts'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, PORT: String(webServer.apiPort), DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Forwards the JSON log records and omits the start-up banner.
  createInterface(apiProcess.stdout).on('line', (line) => {
    if (line.startsWith('{')) console.log(line);
  });
  process.once('exit', () => apiProcess.kill());
  await waitForUrl(`${apiUrl}/healthz`, apiProcess);

  return {
    apiUrl,
    appUrl: webServer.url,
    databaseUrl,
    async stop() {
      webServer.server.closeAllConnections();
      await Promise.all([webServer.stop(), stopProcess(apiProcess)]);
      await dropDatabase(databaseUrl);
    },
  };
}
