import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import supertest from 'supertest';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { dropDatabase, ensureDatabase } from '../../dev/server/ensureDatabase.ts';
import { startInbox } from '../../dev/server/startInbox.ts';
import { createTestDatabaseUrl } from '../test/createTestServer.ts';

const cwd = fileURLToPath(new URL('..', import.meta.url));

beforeAll(() => {
  execFileSync(process.execPath, ['build.mjs'], { cwd });
});

async function startProcess(env: Record<string, string>) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = async () => {
    child.kill('SIGTERM');
    return (await exited)[0];
  };
  onTestFinished(stop);
  const [line] = await once(createInterface(child.stdout), 'line');
  return { url: JSON.parse(line).url, stop };
}

test('the production bundle exits and names a missing setting', () => {
  const { status, stderr } = spawnSync(process.execPath, ['dist/main.js'], {
    cwd,
    env: {},
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('DATABASE_URL is not set');
});

test('an API and a worker migrate together, serve sign-in without dev routes and stop cleanly', async () => {
  const databaseUrl = createTestDatabaseUrl();
  await ensureDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const inbox = await startInbox();
  onTestFinished(inbox.stop);
  const settings = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '3',
    WORKER_CONCURRENCY: '1',
    PUBLIC_URL: 'https://daylark.test',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'hello@daylark.test',
  };
  const [api, worker] = await Promise.all(
    ['api', 'worker'].map((ROLE) => startProcess({ ...settings, ROLE })),
  );
  const client = supertest(api.url);

  await client.get('/healthz').expect(200);
  await client.get('/assets/page.css').expect(200);
  await client.get('/scripts/booking.js').expect(200, /v1\/public\/links/);
  await client.post('/dev/sessions').send({ email: 'maya@example.com' }).expect(404);
  await client.post('/v1/auth/magic-links').send({ email: 'maya@example.com' }).expect(202);
  await expect.poll(inbox.listMessages, { timeout: 30_000 }).toHaveLength(1);
  const [, code] = /code=(\S+)/.exec((await inbox.listMessages())[0].text);
  await client.post('/v1/auth/sessions').send({ code }).expect(201);

  expect(worker.url).toBeUndefined();
  expect(await Promise.all([api.stop(), worker.stop()])).toEqual([0, 0]);
});
