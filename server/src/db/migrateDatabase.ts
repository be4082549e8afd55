import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import { ConfigError } from '../config.ts';
import type { Dependencies } from '../dependencies.ts';
import { createJobLogger } from '../jobs/createJobLogger.ts';
import { MIGRATIONS_DIRECTORY } from '../paths.ts';

/** Migrates the application and job schemas. An advisory lock serializes concurrent callers. */
export async function migrateDatabase({ database, logger }: Dependencies): Promise<void> {
  const client = await database.$client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(`Cannot connect to DATABASE_URL (${error.message || error.code}).`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('daylark.migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client, logger: createJobLogger(logger) });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
