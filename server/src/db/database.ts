import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config.ts';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(config: Config, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // The `instant` column type parses this output format.
    options: '-c TimeZone=UTC -c DateStyle=ISO',
  });
  const logError = (err: Error): void => logger.warn({ err }, 'Database connection lost');
  // An 'error' event with no listener ends the process, and the pool covers idle clients only.
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Returns the SQLSTATE of a failed query, or undefined for any other error. */
export function getSqlState(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) return error.code;
  return error instanceof Error ? getSqlState(error.cause) : undefined;
}
