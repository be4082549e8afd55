import { createApp } from './app.ts';
import { parseConfig } from './config.ts';
import { createDependencies } from './createDependencies.ts';
import { migrateDatabase } from './db/migrateDatabase.ts';
import { startHttpServer } from './http/httpServer.ts';
import { startWorker } from './jobs/startWorker.ts';
import { runService } from './runService.ts';

await runService(async () => {
  const config = parseConfig(process.env);
  const dependencies = createDependencies(config);
  const { database, logger } = dependencies;
  await migrateDatabase(dependencies);

  const api =
    config.role === 'worker' ? null : await startHttpServer(config, createApp(dependencies));
  const worker = config.role === 'api' ? null : await startWorker(dependencies);
  logger.info({ role: config.role, url: api?.url }, 'Daylark started');

  return {
    async stop() {
      await Promise.all([api?.stop(), worker?.stop()]);
      await database.$client.end();
      logger.info('Daylark stopped');
    },
  };
});
