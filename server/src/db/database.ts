import type { Socket } from 'node:net';

import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config.ts';

const CASING = 'snake_case';
const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** The `instant` column type parses this output format. */
const FORMAT_OPTIONS = '-c TimeZone=UTC -c DateStyle=ISO';
const TIMEOUT_OPTIONS =
  '-c lock_timeout=5s -c statement_timeout=12s -c idle_in_transaction_session_timeout=14s';

/**
 * Exceeds the server-side timeouts. The pool closes a connection after 10 idle seconds, so every
 * connection that a failover left unanswered is replaced within 25 seconds.
 */
const SOCKET_TIMEOUT_MS = 15_000;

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

/**
 * Closes a checked-out connection that stays silent. pg's `query_timeout` would leave it open, so
 * ROLLBACK would time out too and the connection would return to the pool.
 */
function closeSilentConnections(pool: pg.Pool): void {
  const getSocket = (client: pg.PoolClient): Socket => client.connection.stream as Socket;
  pool.on('connect', (client) => {
    getSocket(client).on('timeout', () => {
      // A LISTEN connection is silent by design. TCP keep-alive and job polling cover its loss.
      if (client.listenerCount('notification') > 0) return;
      const error = new Error(`The database sent nothing for ${SOCKET_TIMEOUT_MS} ms.`);
      getSocket(client).destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
    });
  });
  pool.on('acquire', (client) => getSocket(client).setTimeout(SOCKET_TIMEOUT_MS));
  pool.on('release', (_error, client) => getSocket(client).setTimeout(0));
}

export function createDatabase(
  config: Pick<Config, 'databaseUrl' | 'databasePoolSize'>,
  logger: Logger,
  { hasTimeouts = true } = {},
): Database {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    options: hasTimeouts ? `${FORMAT_OPTIONS} ${TIMEOUT_OPTIONS}` : FORMAT_OPTIONS,
  });
  const logError = (err: Error): void => logger.warn({ err }, 'Database connection lost');
  // An 'error' event with no listener ends the process, and the pool covers idle clients only.
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  if (hasTimeouts) closeSilentConnections(pool);
  return Object.assign(drizzle({ client: pool, casing: CASING }), {
    transaction: createTransactionRunner(pool),
  });
}

/** Returns the SQLSTATE of a failed query, or undefined for any other error. */
export function getSqlState(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) return error.code;
  return error instanceof Error ? getSqlState(error.cause) : undefined;
}
