import { userInfo } from 'node:os';

import { ConfigError } from '@daylark/server/src/config.ts';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/daylark';
const EXAMPLE_DATABASE_URL = 'postgres://user:password@127.0.0.1:5432/daylark';
const CONNECTION_TIMEOUT_MS = 10_000;

/** Returns DATABASE_URL or the local default, with its database replaced by `databaseName`. */
export function getDatabaseUrl(databaseName?: string): string {
  const text = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(text)) {
    throw new ConfigError(`DATABASE_URL must be a URL such as ${EXAMPLE_DATABASE_URL}.`);
  }
  const url = new URL(text);
  // pg falls back to the USER variable, which containers and CI often leave unset.
  url.username ||= process.env.PGUSER || userInfo().username;
  if (databaseName) url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `callback` on the server's maintenance database, with the name in `databaseUrl`. */
async function runMaintenanceTask(
  databaseUrl: string,
  callback: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await callback(client, databaseName);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigError(
      `Cannot use PostgreSQL at ${url.host} (${message || code}): set DATABASE_URL to a running server and a role that may create databases, such as ${EXAMPLE_DATABASE_URL}.`,
    );
  } finally {
    await client.end();
  }
}

export function ensureDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceTask(databaseUrl, async (client, name) => {
    // Two servers that start together would otherwise both find the database missing.
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceTask(databaseUrl, (client, name) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)}`),
  );
}
