import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import { ConfigError } from '../config.ts';
import type { Dependencies } from '../dependencies.ts';
import { createJobLogger } from '../jobs/createJobLogger.ts';
import { MIGRATIONS_DIRECTORY } from '../paths.ts';
import { createDatabase } from './database.ts';

/** Migrates the application and job schemas. An advisory lock serializes concurrent callers. */
export async function migrateDatabase({ config, logger }: Dependencies): Promise<void> {
  // A migration, or the wait for another process's, can take minutes.
  const database = createDatabase(config, logger, { hasTimeouts: false });
  const client = await database.$client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(`Cannot connect to DATABASE_URL (${error.message || error.code}).`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('daylark.migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client, logger: createJobLogger(logger) });
  } finally {
    client.release();
    // Closing the connection releases the lock.
    await database.$client.end();
  }
}
