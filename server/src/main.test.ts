import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { addDays, toLocalDate } from '@daylark/core';
import pg from 'pg';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { dropDatabase, ensureDatabase } from '../../dev/server/ensureDatabase.ts';
import { startInbox } from '../../dev/server/startInbox.ts';
import { CLIP_TEXTS, readClip } from '../../test/clips/index.ts';
import { createTestDatabaseUrl, fetchRecords } from '../test/createTestServer.ts';
import { createReceipt } from '../test/receipts.ts';
import {
  startImport,
  WAIT_OPTIONS,
  waitForOutcome,
} from './features/imports/test/importRequests.ts';

const cwd = fileURLToPath(new URL('..', import.meta.url));

const teardownSteps = [];

afterAll(async () => {
  for (const runStep of teardownSteps.reverse()) await runStep();
});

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
  teardownSteps.push(stop);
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

describe(
  'an API and a worker that start together on an empty database',
  { timeout: 180_000 },
  () => {
    const databaseUrl = createTestDatabaseUrl();
    let inbox, api, worker, guestClient, client, userId;

    function waitForMail(recipient: string) {
      return vi.waitUntil(
        async () => (await inbox.listMessages()).find(({ to }) => to === recipient),
        WAIT_OPTIONS,
      );
    }

    async function createRecord(path: string, fields: object) {
      return (
        await client
          .post(path)
          .send({ id: randomUUID(), ...fields })
          .expect(201)
      ).body;
    }

    beforeAll(async () => {
      await ensureDatabase(databaseUrl);
      teardownSteps.push(() => dropDatabase(databaseUrl));
      inbox = await startInbox();
      teardownSteps.push(inbox.stop);
      const env = {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        DATABASE_URL: databaseUrl,
        DATABASE_POOL_SIZE: '3',
        WORKER_CONCURRENCY: '1',
        TRUSTED_PROXY_COUNT: '1',
        PUBLIC_URL: 'https://daylark.test',
        SMTP_URL: inbox.smtpUrl,
        MAIL_FROM: 'hello@daylark.test',
      };
      [api, worker] = await Promise.all(
        ['api', 'worker'].map((ROLE) => startProcess({ ...env, ROLE })),
      );
      guestClient = supertest(api.url);

      const email = 'maya@example.com';
      const verifier = randomUUID();
      await guestClient.post('/v1/auth/magic-links').send({ email, verifier }).expect(202);
      const [, code] = /code=(\S+)/.exec((await waitForMail(email)).text);
      const { body } = await guestClient
        .post('/v1/auth/sessions')
        .send({ code, verifier })
        .expect(201);
      userId = body.userId;
      client = supertest.agent(api.url).auth(body.token, { type: 'bearer' });
      execFileSync(process.execPath, ['dist/commands/grantProCommand.js', email], { cwd, env });
    }, 180_000);

    test('sign a user in by e-mail, and the grant command gives that user Pro', async () => {
      expect((await fetchRecords(client)).user.get(userId)).toMatchObject({
        email: 'maya@example.com',
        tier: 'pro',
      });
    });

    test('serve the health check and the pages’ files from the API only', async () => {
      await guestClient.get('/healthz').expect(200);
      await guestClient.get('/assets/page.css').expect(200);
      await guestClient.get('/assets/fonts/regular.ttf').expect(200);
      await guestClient.get('/scripts/booking.js').expect(200, /v1\/public\/links/);
      expect(worker.url).toBeUndefined();
    });

    test('have no dev route and accept no sandbox receipt', async () => {
      for (const name of ['sessions', 'sample-accounts', 'identity-tokens', 'inbox', 'clock']) {
        for (const method of ['get', 'post', 'put'])
          await client[method](`/dev/${name}`).expect(404);
      }
      expect(readFileSync(join(cwd, 'dist/main.js'), 'utf8').match(/["'`]\/dev\/\w+/g)).toBeNull();
      expect(
        (await client.post('/v1/purchases').send({ receipt: createReceipt({ userId }) })).ok,
      ).toBe(false);
    });

    test('draft and approve a plan', async () => {
      const task = await createRecord('/v1/tasks', { title: 'Essay', estimateMin: 60 });
      const date = addDays(toLocalDate(Date.now(), 'UTC'), 2);

      const { body: plan } = await client.post('/v1/plans').send({ date }).expect(200);
      await client.post(`/v1/plans/${plan.id}/approve`).expect(200);

      expect([...(await fetchRecords(client)).block.values()]).toMatchObject([
        { taskId: task.id, status: 'approved', start: `${date}T09:00:00.000Z` },
      ]);
    });

    test('take a booking and mail the guest', async () => {
      const { slug } = await createRecord('/v1/booking-links', { title: 'Intro call' });
      await guestClient.get(`/book/${slug}`).expect(200, /Intro call/);
      const { body } = await guestClient.get(`/v1/public/links/${slug}/slots`).expect(200);

      await guestClient
        .post(`/v1/public/links/${slug}/bookings`)
        .send({ start: body.slots.at(-1).start, guestName: 'Sam', guestEmail: 'sam@example.com' })
        .expect(201);

      expect((await waitForMail('sam@example.com')).subject).toMatch(/^Booked: Intro call/);
    });

    test('turn a voice request into a draft', async () => {
      // On a slow machine, loading the models can exceed a request's timeout.
      const { body } = await vi.waitFor(
        async () =>
          client
            .post('/v1/assistant/drafts')
            .attach('audio', readClip('lunch-with-sam'), 'clip.wav')
            .expect(201),
        { timeout: 150_000, interval: 1000 },
      );

      expect(body).toMatchObject({
        transcript: CLIP_TEXTS['lunch-with-sam'],
        payload: { title: 'Lunch with Sam' },
      });
    });

    test('read an imported PDF', async () => {
      const job = await waitForOutcome({ client }, await startImport({ client }));

      expect(job.status).toBe('review');
      expect(job.items.map(({ type }) => type)).toContain('quiz');
    });

    test('limit each address that the proxy reports, whatever the client prepends', async () => {
      const sendBooking = (forwardedFor: string) =>
        guestClient
          .post('/v1/public/links/unknown-slug/bookings')
          .set('X-Forwarded-For', forwardedFor)
          .send({ start: new Date(), guestName: 'Sam', guestEmail: `${randomUUID()}@example.com` });
      for (let index = 0; index < 300; index += 1) {
        await sendBooking(`198.51.100.${index % 256}, 192.0.2.1`).expect(404);
      }

      await sendBooking('198.51.100.99, 192.0.2.1').expect(429).expect('Retry-After', /^\d+$/);
      await sendBooking('192.0.2.1, 192.0.2.2').expect(404);
    });

    test('finish a running request and a running job after SIGTERM, and exit with status 0', async () => {
      const database = new pg.Client(databaseUrl);
      await database.connect();
      onTestFinished(() => database.end());
      await database.query('begin; lock table areas, magic_links in exclusive mode');
      await guestClient
        .post('/v1/auth/magic-links')
        .send({ email: 'late@example.com', verifier: randomUUID() })
        .expect(202);
      const areaRequest = createRecord('/v1/areas', { name: 'Work' });
      const blockedTablesQuery = `
      select distinct relation from pg_locks
      where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
      await vi.waitUntil(
        async () => (await database.query(blockedTablesQuery)).rowCount === 2,
        WAIT_OPTIONS,
      );

      const exitCodes = Promise.all([api.stop(), worker.stop()]);
      await vi.waitFor(
        () => expect(guestClient.get('/healthz')).rejects.toThrow('ECONNREFUSED'),
        WAIT_OPTIONS,
      );
      await database.query('commit');

      expect(await areaRequest).toMatchObject({ name: 'Work' });
      expect(await exitCodes).toEqual([0, 0]);
      expect((await waitForMail('late@example.com')).subject).toBe('Sign in to Daylark');
    });
  },
);
