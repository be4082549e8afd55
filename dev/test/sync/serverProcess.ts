import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import pg from 'pg';
import { onTestFinished } from 'vitest';

import { createTestDatabaseUrl } from '../../../server/test/createTestServer.ts';
import { dropDatabase } from '../../server/ensureDatabase.ts';

const ENTRY_PATH = fileURLToPath(new URL('../../scripts/startServer.ts', import.meta.url));

function spawnServer(databaseUrl: string) {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: { ...process.env, PORT: '0', DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const started = new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const url = /^Daylark API: (\S+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
    child.once('exit', (code) => reject(new Error(`The server exited with status ${code}.`)));
  });
  async function killProcess() {
    child.kill('SIGKILL');
    await exited;
  }
  return { started, killProcess };
}

/** Runs the dev server in a child process, with a new database, until the test ends. */
export async function startServerProcess() {
  const databaseUrl = createTestDatabaseUrl();
  const database = new pg.Client(databaseUrl);
  let server = spawnServer(databaseUrl);
  onTestFinished(async () => {
    await Promise.all([server.killProcess(), database.end()]);
    await dropDatabase(databaseUrl);
  });
  let url: string | null = await server.started;
  await database.connect();

  return {
    database,
    clock: { now: Date.now },
    /** Null during a restart. Each process takes a new port. */
    get url() {
      return url;
    },
    async killAndRestart() {
      url = null;
      await server.killProcess();
      server = spawnServer(databaseUrl);
      url = await server.started;
    },
    /** A role needs no privilege to end its own connections. */
    dropConnections: () =>
      database.query(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`),
  };
}
