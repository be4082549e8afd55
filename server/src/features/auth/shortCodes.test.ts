import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, test } from 'vitest';

import { createTestServer } from '../../../test/createTestServer.ts';
import { magicLinks } from './tables.ts';

const server = await createTestServer();
afterAll(server.stop);
beforeEach(() => server.clock.setTime('2027-05-11T09:00:00Z'));

const verifier = randomUUID();
const createSession = (fields) =>
  server.client.post('/v1/auth/sessions').send({ verifier, ...fields });

async function requestMail(email = `${randomUUID()}@example.com`) {
  await server.client.post('/v1/auth/magic-links').send({ email, verifier }).expect(202);
  await server.waitForJobs();
  const { text, html } = (await server.inbox.listMessages()).at(-1);
  const [shortCode] = /^\d{4} \d{4}$/m.exec(text);
  return {
    html,
    typed: { email, shortCode },
    mistyped: { email, shortCode: shortCode.replace(/\d/, (digit) => String(9 - digit)) },
    link: { code: /code=(\S+)/.exec(text)[1] },
  };
}

test('the mailed code signs in once, and uses up its link', async () => {
  const { userId } = await server.createUser({ email: 'laptop@example.com' });
  const { html, typed, link } = await requestMail('laptop@example.com');

  expect(html).toContain(typed.shortCode);
  expect((await createSession(typed).expect(201)).body.userId).toBe(userId);
  await createSession(typed).expect(401, /invalid_code/);
  await createSession(link).expect(401, /invalid_code/);
});

test('an address with an internationalized domain signs in to the account of its ASCII form', async () => {
  const { userId } = await server.createUser({ email: 'info@xn--mller-kva.example' });
  const { typed } = await requestMail('Info@Müller.example');

  expect((await createSession(typed).expect(201)).body.userId).toBe(userId);
});

test('another installation can neither use a code nor spend its attempts', async () => {
  const { typed } = await requestMail();
  for (let count = 0; count < 6; count += 1) {
    await createSession({ ...typed, verifier: randomUUID() }).expect(401, /invalid_code/);
  }

  await createSession(typed).expect(201);
});

test('a code does not sign in to another address that the installation asked for', async () => {
  const [own, other] = [await requestMail(), await requestMail()];

  await createSession({ ...own.typed, email: other.typed.email }).expect(401, /wrong_code/);
});

test('the fifth attempt counts, and a malformed code is no attempt', async () => {
  const { typed, mistyped } = await requestMail();
  for (let count = 0; count < 4; count += 1)
    await createSession(mistyped).expect(401, /wrong_code/);
  await createSession({ ...typed, shortCode: '1234' }).expect(400, /8 digits/);

  await createSession({ ...typed, shortCode: ` ${typed.shortCode.replace(' ', '-')}\n` }).expect(
    201,
  );
});

test('five wrong attempts end the code, also when concurrent, and leave the link', async () => {
  const { typed, mistyped, link } = await requestMail();
  const responses = await Promise.all(Array(12).fill(mistyped).map(createSession));

  expect(responses.filter(({ body }) => body.error.code === 'wrong_code')).toHaveLength(4);
  await createSession(typed).expect(401, /invalid_code/);
  await createSession(link).expect(201);
});

test('a code lasts 15 minutes, and outlives a resend', async () => {
  const [early, late] = [await requestMail(), await requestMail()];
  await requestMail(early.typed.email);

  server.clock.setTime('2027-05-11T09:14:59Z');
  await createSession(early.typed).expect(201);
  server.clock.setTime('2027-05-11T09:15:00Z');
  await createSession(late.typed).expect(401, /invalid_code/);
});

test('a code is not stored as text', async () => {
  const { typed } = await requestMail();
  const rows = await server.dependencies.database.select().from(magicLinks);

  expect(JSON.stringify(rows)).not.toContain(typed.shortCode.replace(' ', ''));
});
