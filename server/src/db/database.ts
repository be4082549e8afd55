import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config.ts';

const CASING = 'snake_case';
const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/**
 * Drizzle's pool transaction never releases a client whose BEGIN fails, so each dropped connection
 * would shrink the pool permanently. This one checks the client out and releases it itself.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (callback, options) => {
    const client = await pool.connect();
    try {
      const database = databasesByClient.get(client) ?? drizzle({ client, casing: CASING });
      databasesByClient.set(client, database);
      return await database.transaction(callback, options);
    } finally {
      client.release();
    }
  };
}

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
  return Object.assign(drizzle({ client: pool, casing: CASING }), {
    transaction: createTransactionRunner(pool),
  });
}

/** Returns the SQLSTATE of a failed query, or undefined for any other error. */
export function getSqlState(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) return error.code;
  return error instanceof Error ? getSqlState(error.cause) : undefined;
}
