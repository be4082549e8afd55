import { runService } from '@daylark/server/src/runService.ts';

import { getDatabaseUrl } from '../server/ensureDatabase.ts';
import { startDevServer } from '../server/startDevServer.ts';

const DEFAULT_PORT = 4000;

await runService(async () => {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const server = await startDevServer({ port, databaseUrl: getDatabaseUrl() });
  console.log(`Daylark API: ${server.url}\nMail inbox:  ${server.inbox.url}`);
  return server;
});
