import { randomUUID } from 'node:crypto';

import { getUser, toHttpRequest } from '@daylark/core';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import {
  createTestServer,
  type TestServer,
  type TestUser,
} from '../../../test/createTestServer.ts';
import { createReceipt } from '../../../test/receipts.ts';
import { createPurchaseVerifier } from '../../adapters/purchaseVerifier.ts';
import { runGrantCommand } from './runGrantCommand.ts';

let server: TestServer;

beforeAll(async () => {
  server = await createTestServer();
});
beforeEach(() => {
  vi.restoreAllMocks();
  server.clock.setTime('2027-05-11T09:00:00Z');
});
afterAll(() => server.stop());

const sendReceipt = (user: TestUser, receipt: unknown) =>
  user.client.post('/v1/purchases').send({ receipt });
const createArea = (user: TestUser) =>
  user.client.post('/v1/areas').send({ id: randomUUID(), name: 'Work' });
const spyOnVerifier = () => vi.spyOn(server.dependencies.purchaseVerifier, 'verifyReceipt');

async function getStatus(user: TestUser) {
  const records = await user.getRecords();
  return { tier: getUser(records).tier, ...records.entitlement.get(user.userId) };
}

async function advanceClock(now: string) {
  server.clock.setTime(now);
  await server.runPeriodicJobs();
}

async function createSubscriber(receipt = createReceipt(), email = `${randomUUID()}@example.com`) {
  const user = await server.createUser({ email });
  await sendReceipt(user, receipt).expect(200);
  return user;
}

describe('a purchase', () => {
  test('unlocks Pro, and sending it again gives the same entitlement', async () => {
    const user = await server.createUser();
    const receipt = createReceipt();
    const entitlement = {
      id: user.userId,
      userId: user.userId,
      active: true,
      productId: 'pro.monthly',
      expiresAt: '2027-06-10T09:00:00.000Z',
      inTrial: false,
    };

    await sendReceipt(user, receipt).expect(200, entitlement);
    await sendReceipt(user, receipt).expect(200, entitlement);

    expect(await getStatus(user)).toEqual({ tier: 'pro', ...entitlement });
  });

  test('unlocks one account when several send it at once', async () => {
    const users = await Promise.all([1, 2, 3, 4].map(() => server.createUser()));
    const receipt = createReceipt();

    const responses = await Promise.all(users.map((user) => sendReceipt(user, receipt)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    const statuses = await Promise.all(users.map(getStatus));
    expect(statuses.map(({ tier }) => tier).sort()).toEqual(['free', 'free', 'free', 'pro']);
  });

  test('can be restored to a new account after its account is deleted', async () => {
    const receipt = createReceipt();
    await (await createSubscriber(receipt)).client.delete('/v1/account').expect(204);

    expect(await getStatus(await createSubscriber(receipt))).toMatchObject({ tier: 'pro' });
  });

  test('that has ended does not replace a current one', async () => {
    const user = await createSubscriber();

    await sendReceipt(user, createReceipt({ purchaseTime: Date.parse('2026-01-01') })).expect(200);

    expect(await getStatus(user)).toMatchObject({
      tier: 'pro',
      expiresAt: '2027-06-10T09:00:00.000Z',
    });
  });

  test('from the sandbox is rejected by the production verifier', async () => {
    spyOnVerifier().mockImplementation(createPurchaseVerifier().verifyReceipt);
    const user = await server.createUser();

    const { body } = await sendReceipt(user, createReceipt()).expect(400);

    expect(body.error.code).toBe('invalid_receipt');
    expect(await getStatus(user)).toEqual({ tier: 'free' });
  });

  test.each([
    [undefined, 'invalid_input'],
    [{ tier: 'pro' }, 'invalid_input'],
    ['pro', 'invalid_receipt'],
    ['sandbox:{', 'invalid_receipt'],
    ['sandbox:{}', 'invalid_receipt'],
  ])('with the receipt %j is refused as %s', async (receipt, code) => {
    const { body } = await sendReceipt(await server.createUser(), receipt).expect(400);
    expect(body.error.code).toBe(code);
  });

  test('gets 503 while the verifier is unreachable, and succeeds on retry', async () => {
    spyOnVerifier().mockRejectedValueOnce(new Error('Timeout'));
    const user = await server.createUser();
    const receipt = createReceipt();

    await sendReceipt(user, receipt).expect(503);

    expect((await sendReceipt(user, receipt).expect(200)).body.active).toBe(true);
  });
});

test('a client cannot set its own tier', async () => {
  const user = await server.createUser();
  const { path } = toHttpRequest({ type: 'updateUser', id: user.userId, fields: {} });

  await user.client.patch(path).send({ name: 'Sam', tier: 'pro' }).expect(200);

  expect(await getStatus(user)).toEqual({ tier: 'free' });
});

describe('at the end of a period', () => {
  test('Pro expires, keeps the data and refuses more of it', async () => {
    const user = await createSubscriber();
    await Promise.all([1, 2, 3, 4].map(() => createArea(user).expect(201)));

    await advanceClock('2027-06-10T08:59:59Z');
    expect(await getStatus(user)).toMatchObject({ tier: 'pro', active: true });
    await advanceClock('2027-06-10T09:00:00Z');

    expect(await getStatus(user)).toMatchObject({ tier: 'free', active: false });
    expect((await user.getRecords()).area.size).toBe(5);
    await createArea(user).expect(402);
  });

  test('a trial renews into a paid period without the app', async () => {
    const user = await createSubscriber(
      createReceipt({ periodDays: 365, trialDays: 7, renewalCount: 1 }),
    );
    expect(await getStatus(user)).toMatchObject({
      inTrial: true,
      expiresAt: '2027-05-18T09:00:00.000Z',
    });

    await advanceClock('2027-05-18T09:00:00Z');

    expect(await getStatus(user)).toMatchObject({
      tier: 'pro',
      inTrial: false,
      expiresAt: '2028-05-17T09:00:00.000Z',
    });
  });

  test('an unreachable verifier extends Pro by three days at most', async () => {
    const user = await createSubscriber();
    spyOnVerifier().mockRejectedValue(new Error('Timeout'));

    await advanceClock('2027-06-13T08:59:00Z');
    expect(await getStatus(user)).toMatchObject({ tier: 'pro' });
    await advanceClock('2027-06-13T09:00:00Z');
    expect(await getStatus(user)).toMatchObject({ tier: 'free' });
  });
});

describe('the grant command', () => {
  const runCommand = (...args: string[]) => runGrantCommand(server.dependencies, args);

  test('grants Pro with no expiry, and revokes it', async () => {
    const user = await server.createUser({ email: 'sam@example.com' });

    expect(await runCommand('Sam@Example.com')).toBe('sam@example.com has Pro with no expiry.');
    expect(await getStatus(user)).toMatchObject({ tier: 'pro', productId: 'granted' });
    expect(await runCommand('sam@example.com', '--revoke')).toBe(
      'sam@example.com is on the free tier.',
    );
    expect(await getStatus(user)).toEqual({ tier: 'free' });
  });

  test('ends a grant after the given day in the user’s zone', async () => {
    const user = await server.createUser({ email: 'yui@example.com', timeZone: 'Asia/Tokyo' });

    expect(await runCommand('yui@example.com', '--until', '2027-05-31')).toBe(
      'yui@example.com has Pro until 2027-05-31T15:00:00.000Z.',
    );
    await advanceClock('2027-05-31T15:00:00Z');
    expect(await getStatus(user)).toMatchObject({ tier: 'free' });
  });

  test('leaves a purchase in effect when it revokes', async () => {
    await createSubscriber(createReceipt(), 'kim@example.com');
    await runCommand('kim@example.com');

    expect(await runCommand('kim@example.com', '--revoke')).toBe(
      'kim@example.com has Pro until 2027-06-10T09:00:00.000Z.',
    );
  });

  test.each([
    [[], 'Usage'],
    [['ana@example.com', '--until', 'June'], 'Usage'],
    [['ana@example.com', '--until', '2027-05-10'], 'is in the past'],
    [['nobody@example.com'], 'No user has the email nobody@example.com'],
  ])('refuses the arguments %j', async (args, message) => {
    await server.createUser({ email: 'ana@example.com' });
    await expect(runCommand(...args)).rejects.toThrow(message);
  });
});

test.each(['2001-01-01T00:00:00Z', '2090-01-01T00:00:00Z'])(
  'a Pro dev session is still Pro at %s',
  async (now) => {
    const user = await server.createUser({ tier: 'pro' });
    await advanceClock(now);
    expect(await getStatus(user)).toMatchObject({ tier: 'pro' });
  },
);
