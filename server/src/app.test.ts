import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { Router } from 'express';
import { afterAll, describe, expect, test } from 'vitest';

import { createTestServer } from '../test/createTestServer.ts';
import { createAreaChange } from '../test/records.ts';
import { FEATURES } from './features/index.ts';
import { handleWrite } from './http/handleWrite.ts';
import { getIdParam } from './http/params.ts';
import { createRateLimiter } from './http/rateLimiter.ts';
import { getNetworkKey } from './http/rateLimitKeys.ts';
import { enqueueJob } from './jobs/enqueueJob.ts';
import { createLogger } from './logger.ts';

const runInvalidQuery = (db, title: string) => db.execute(sql`select ${title} from missing_table`);

const feature = {
  createJobs: ({ database }) => ({ failingJob: ({ title }) => runInvalidQuery(database, title) }),
  createPrivateRouter(dependencies) {
    const limitByIp = createRateLimiter(dependencies, {
      name: 'test',
      maxRequests: 1,
      windowMin: 1,
    });
    const router = Router();
    const addWrite = (path, write) =>
      router.post(`/v1/test${path}`, handleWrite(dependencies, write));
    addWrite('/areas', async (tx, { body }) => {
      const change = createAreaChange(tx.user.id, body);
      await tx.saveChanges([change]);
      return { status: 201, body: change.record };
    });
    addWrite('/areas/:id', (_tx, request) => ({ status: 200, body: getIdParam(request) }));
    addWrite('/failure', (tx, { body }) => runInvalidQuery(tx.db, body.title));
    addWrite('/disconnect', (tx) =>
      tx.db.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    );
    return router.get('/v1/test/limited', async (request, response) => {
      await limitByIp(getNetworkKey(request));
      response.end();
    });
  },
};

const logLines: string[] = [];
const server = await createTestServer({
  settings: {
    CORS_ORIGINS: 'https://app.test',
    RATE_LIMIT_MULTIPLIER: '1',
    TRUSTED_PROXY_COUNT: '1',
  },
  overrides: {
    features: [...FEATURES, feature],
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  },
});
afterAll(server.stop);
const { client } = await server.createUser();

describe('idempotency', () => {
  const createArea = (user, key: string, name = 'Work') =>
    user.client.post('/v1/test/areas').set('Idempotency-Key', key).send({ name });

  test('concurrent requests with one key write once and get the same response', async () => {
    const user = await server.createUser();
    const [first, second] = await Promise.all([createArea(user, 'a'), createArea(user, 'a')]);

    expect([first.status, second.status]).toEqual([201, 201]);
    expect(second.text).toBe(first.text);
    expect((await user.getRecords()).area.size).toBe(2);
  });

  test('a key belongs to one request of one user', async () => {
    const user = await server.createUser();
    await createArea(user, 'b').expect(201);

    await createArea(user, 'b', 'Health').expect(422);
    await createArea(await server.createUser(), 'b', 'Health').expect(201);
    await createArea(user, 'b'.repeat(256)).expect(400);
  });
});

describe('bad input', () => {
  test.each([
    ['malformed JSON', '{"name":', 400, 'body'],
    ['null', 'null', 400, 'body'],
    ['an array', '[]', 400, 'body'],
    ['a NUL character', '{"items":[{"name":"a\\u0000"}]}', 400, 'items[0].name'],
    ['an unpaired surrogate', '{"name":"\\ud83d"}', 400, 'name'],
    [
      'deep nesting',
      `{"a":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
      400,
      `a${'[0]'.repeat(15)}`,
    ],
    ['more than 1 MB', JSON.stringify({ name: 'a'.repeat(1_100_000) }), 413, 'body'],
    ['an integer that PostgreSQL rejects', '{"order":1e12}', 400, undefined],
  ])('a body with %s is refused', async (_name, text, status, field) => {
    const response = await client.post('/v1/test/areas').type('json').send(text).expect(status);

    expect(response.body.error.field).toBe(field);
  });

  test.each([
    ['Content-Type', 'text/plain'],
    ['Content-Type', 'application/x-www-form-urlencoded'],
    ['Content-Type', 'application/json; charset=latin1'],
    ['Content-Encoding', 'gzip'],
  ])('a JSON body sent with %s: %s is refused', async (header, value) => {
    await client.post('/v1/test/areas').type('json').set(header, value).send('{}').expect(400);
  });

  test('an emoji is accepted', async () => {
    await client.post('/v1/test/areas').send({ name: '🐦' }).expect(201);
  });

  test.each([
    ['/v1/test/areas/7', 404],
    ['/v1/test/areas/%00', 404],
    ['/v1/test/areas/%E0%A4', 400],
    ['/v1/unknown', 404],
  ])('the path %s gets a JSON error with status %i', async (path, status) => {
    await client.post(path).expect(status).expect('Content-Type', /json/);
  });
});

test('logs hold no token, query string, path parameter or query parameter', async () => {
  const user = await server.createUser();
  const secret = randomUUID();
  await server.client.get(`/sign-in?code=${secret}`);
  await user.client.post(`/v1/test/areas/${secret}`).expect(200);
  const failure = await user.client.post('/v1/test/failure').send({ title: secret }).expect(500);
  await enqueueJob(
    server.dependencies.database,
    'failingJob',
    { title: secret },
    { maxAttempts: 1 },
  );
  await server.waitForJobs();

  const log = logLines.join('');
  expect(log).toContain('"route":"/sign-in"');
  expect(log).toMatch(/42P01.*Request failed/);
  expect(log).toMatch(/42P01.*Job failed/);
  expect(log).not.toContain(secret);
  expect(log).not.toContain(user.token);
  expect(failure.text).not.toContain('missing_table');
});

test('a dropped database connection fails only its own request', async () => {
  for (let count = 0; count < 6; count += 1) {
    expect((await client.post('/v1/test/disconnect')).serverError).toBe(true);
  }
  await client.post('/v1/test/areas').expect(201);
});

test('a rate limit counts the address that the trusted proxy reports', async () => {
  const sendFrom = (addresses: string) =>
    client.get('/v1/test/limited').set('X-Forwarded-For', addresses);

  await sendFrom('192.0.2.1').expect(200);
  await sendFrom('192.0.2.9, 192.0.2.1').expect(429);
  await sendFrom('192.0.2.2').expect(200);
  await sendFrom('::ffff:192.0.2.2').expect(429);
  await sendFrom('2001:db8:0:1::1').expect(200);
  await sendFrom('2001:DB8:0:1:ffff::2').expect(429);
  await sendFrom('2001:db8:0:2::1').expect(200);
});

test('CORS allows only the configured origins', async () => {
  const getAllowedOrigin = async (origin: string) =>
    (await server.client.options('/v1/changes').set('Origin', origin)).headers[
      'access-control-allow-origin'
    ];

  expect(await getAllowedOrigin('https://app.test')).toBe('https://app.test');
  expect(await getAllowedOrigin('https://other.test')).toBeUndefined();
});
