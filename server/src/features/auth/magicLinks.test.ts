import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { createTestServer } from '../../../test/createTestServer.ts';
import { magicLinks, sessionTokens } from './tables.ts';

const server = await createTestServer({
  settings: { RATE_LIMIT_MULTIPLIER: '1', LOG_LEVEL: 'silent' },
});
afterAll(server.stop);
beforeEach(() => server.clock.setTime('2027-05-11T09:00:00Z'));

const verifier = randomUUID();
const requestLink = (email: unknown) =>
  server.client.post('/v1/auth/magic-links').send({ email, verifier });
const redeemCode = (code: string) =>
  server.client.post('/v1/auth/sessions').send({ code, verifier });

async function requestCode(email: string) {
  await requestLink(email).expect(202);
  await server.waitForJobs();
  const { text } = (await server.inbox.listMessages()).at(-1);
  return /\/sign-in\?code=(\S+)/.exec(text)[1];
}

test('the mailed link creates an account with the default records', async () => {
  const code = await requestCode('new@example.com');
  const mail = (await server.inbox.listMessages()).at(-1);
  const { body } = await redeemCode(code).expect(201);
  const records = await server.createClient(body).getRecords();

  expect(mail).toMatchObject({ to: 'new@example.com', subject: 'Sign in to Daylark' });
  expect(mail.html).toContain(`${server.url}/sign-in?code=${code}`);
  expect(body.expiresAt).toBe('2027-08-09T09:00:00.000Z');
  expect(records.user.get(body.userId)).toMatchObject({
    email: 'new@example.com',
    workStart: '09:00',
    workEnd: '17:00',
    planTime: '07:00',
    tier: 'free',
    onboarded: false,
    createdAt: '2027-05-11T09:00:00.000Z',
  });
  expect([...records.calendar.values()]).toMatchObject([
    { name: 'Daylark', accountId: null, isDefaultWrite: true },
  ]);
  expect([...records.area.values()]).toMatchObject([{ name: 'Personal' }]);
  expect([...records.board.values()]).toMatchObject([{ name: 'Inbox' }]);
});

test('a mail scanner leaves the code unused, and the owner uses it once', async () => {
  const code = await requestCode('owner@example.com');
  await server.client.head(`/sign-in?code=${code}`).expect(200);
  await server.client.get(`/sign-in?code=${code}`).expect(200);
  const page = await server.client.get(`/sign-in?code=${code}`).expect(200);

  expect(page.text).not.toMatch(/<script|http-equiv|token/i);
  expect(page.headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
  });
  await redeemCode(code).expect(201);
  expect((await redeemCode(code).expect(401)).body.error.code).toBe('invalid_code');
  await server.client.get(`/sign-in?code=${code}`).expect(410, /This link has expired/);
});

test('a code without its installation’s verifier is refused and stays usable', async () => {
  const code = await requestCode('bound@example.com');
  const otherVerifier = randomUUID();
  await server.client
    .post('/v1/auth/magic-links')
    .send({ email: 'bound@example.com', verifier: otherVerifier })
    .expect(202);
  await server.waitForJobs();

  await server.client
    .post('/v1/auth/sessions')
    .send({ code })
    .expect(400, /verifier/);
  await server.client
    .post('/v1/auth/sessions')
    .send({ code, verifier: otherVerifier })
    .expect(401, /invalid_verifier/);
  await redeemCode(code).expect(201);
});

test('the page hands the code only to the Android app’s package, never to a bare scheme', async () => {
  const code = await requestCode('scheme@example.com');
  const loadPage = async (userAgent) =>
    (await server.client.get(`/sign-in?code=${code}`).set('User-Agent', userAgent)).text;

  expect(await loadPage('Mozilla/5.0 (Linux; Android 10; K)')).toContain(
    `href="intent://sign-in?code=${code}#Intent;scheme=daylark;package=app.daylark;end"`,
  );
  const iosPage = await loadPage('Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X)');
  expect(iosPage).toContain('type the code');
  expect(iosPage).not.toContain(code);
});

test('a link lasts 15 minutes', async () => {
  const firstCode = await requestCode('early@example.com');
  const secondCode = await requestCode('late@example.com');

  server.clock.setTime('2027-05-11T09:14:59Z');
  await redeemCode(firstCode).expect(201);
  server.clock.setTime('2027-05-11T09:15:00Z');
  await redeemCode(secondCode).expect(401);
});

test('concurrent redemptions of one code create one session', async () => {
  const code = await requestCode('concurrent@example.com');
  const responses = await Promise.all([code, code, code].map(redeemCode));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 401, 401]);
});

test('an earlier link works after a resend, and signing in revokes the other', async () => {
  const firstCode = await requestCode('resend@example.com');
  const secondCode = await requestCode('resend@example.com');

  await redeemCode(firstCode).expect(201);
  await redeemCode(secondCode).expect(401);
});

test('capitals and surrounding spaces name the same account', async () => {
  const { userId } = await server.createUser({ email: 'maya@example.com' });
  const { body } = await redeemCode(await requestCode('  Maya@Example.COM '));

  expect(body.userId).toBe(userId);
});

test('codes, verifiers and tokens are stored only as hashes', async () => {
  const { database } = server.dependencies;
  const code = await requestCode('hash@example.com');
  expect(JSON.stringify(await database.select().from(magicLinks))).not.toMatch(
    new RegExp(`${code}|${verifier}`),
  );

  const { body } = await redeemCode(code).expect(201);
  expect(JSON.stringify(await database.select().from(sessionTokens))).not.toContain(body.token);
});

test.each([
  undefined,
  7,
  'maya',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b',
  'a\0@example.com',
])('the address %j is refused by field name', async (email) => {
  expect((await requestLink(email).expect(400)).body.error.field).toBe('email');
});

test('an address gets five links in a window', async () => {
  for (let count = 0; count < 5; count += 1) await requestCode('limit@example.com');
  const response = await requestLink('LIMIT@example.com').expect(429);

  expect(Number(response.headers['retry-after'])).toBeGreaterThan(800);
});

test('a mail that SMTP refuses is retried', async () => {
  vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('421'));
  await requestLink('retry@example.com').expect(202);

  await expect
    .poll(async () => (await server.inbox.listMessages()).at(-1)?.to, { timeout: 30_000 })
    .toBe('retry@example.com');
});

test.each(['page.css', 'lark.png', 'fonts/regular.ttf', 'fonts/semibold.ttf'])(
  'the page asset %s is served and cacheable',
  async (path) => {
    await server.client
      .get(`/assets/${path}`)
      .expect(200)
      .expect('Cache-Control', /public/);
  },
);
