import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

import { DAY_MS, toLocalDate } from '@daylark/core';
import supertest from 'supertest';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { stopProcess } from '../../../../../dev/scripts/childProcess.ts';
import { REPOSITORY_DIRECTORY } from '../../../../../dev/scripts/expoCli.ts';
import { rateLimits } from '../../../http/tables.ts';
import { listBookingRecords, setUpBookingTests, START, toDailyHours } from './bookingFixture.ts';

const { server, createOwner, createLink, listMessages } = await setUpBookingTests({
  settings: { RATE_LIMIT_MULTIPLIER: '1' },
});

beforeEach(async () => {
  await server.dependencies.database.delete(rateLimits);
});

/** The process shares the test server's database, and runs on the real clock. */
async function startServerProcess() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/scripts/startServer.ts'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, PORT: '0', DATABASE_URL: server.dependencies.config.databaseUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => stopProcess(child));
  for await (const line of createInterface(child.stdout)) {
    const url = /^Daylark API: (\S+)/.exec(line)?.[1];
    if (url) return supertest(url);
  }
  throw new Error('The server process exited before printing its URL.');
}

test('a double tap books once and sends one mail to each side', async () => {
  const owner = await createOwner();
  const link = await createLink(owner);
  const sendRequest = (requestKey: string) =>
    link
      .bookSlot(START, { guestEmail: ' Double.Tap@Example.com ' })
      .set('Idempotency-Key', requestKey);

  const [first, second] = await Promise.all([
    sendRequest('a').expect(201),
    sendRequest('a').expect(201),
  ]);

  expect(second.body).toEqual(first.body);
  expect(await listBookingRecords(owner)).toMatchObject({ bookings: [{}], events: [{}] });
  expect(await listMessages('double.tap@example.com')).toHaveLength(1);
  expect(await listMessages(owner.email)).toHaveLength(1);
  // Knowing a guest's name and address does not give access to their booking.
  await sendRequest('b').expect(409);
});

test.each([
  ['moved', 'patch', { start: '2027-05-13T10:00:00Z', end: '2027-05-13T10:30:00Z' }, 'confirmed'],
  ['cancelled', 'delete', undefined, 'cancelled'],
])(
  'a repeated request gets the first booking after it was %s',
  async (_title, method, fields, status) => {
    const owner = await createOwner();
    const link = await createLink(owner);
    const guest = { guestEmail: `${status}@example.com` };
    const sendRequest = () => link.bookSlot(START, guest).set('Idempotency-Key', 'a').expect(201);
    const { confirmationPath } = (await sendRequest()).body;
    const [event] = (await listBookingRecords(owner)).events;
    await owner.client[method](`/v1/events/${event.id}`).send(fields);

    expect((await sendRequest()).body).toMatchObject({ confirmationPath, status });
    expect((await listBookingRecords(owner)).bookings).toMatchObject([{ status }]);
  },
);

test.each([
  ['guestEmail', 'sam@example'],
  ['guestEmail', 'sam@example.com, eve@example.com'],
  ['guestEmail', 'sam@example.com\r\nBcc: eve@example.com'],
  ['guestName', '  '],
  ['guestName', 'x'.repeat(101)],
  ['start', '2027-05-12T10:00'],
])('an invalid %s is refused by name: %j', async (field, value) => {
  const link = await createLink(await createOwner());

  const { body } = await link.bookSlot(START, { [field]: value }).expect(400);

  expect(body.error).toMatchObject({ code: 'invalid_input', field });
});

test.each([
  ['one e-mail address', 10, { guestEmail: 'repeat@example.com' }],
  ['one IP address', 300, {}],
])('%s may send %i booking requests in an hour', async (_name, maxRequests, guest) => {
  const link = await createLink(await createOwner());
  for (let index = 0; index < maxRequests; index += 1) {
    await link.bookSlot('2027-05-12T03:00Z', guest).expect(409);
  }

  const { headers } = await link.bookSlot(START, guest).expect(429);

  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
});

test(
  'fifty simultaneous guests over two processes, two links and two starts produce one event',
  { timeout: 180_000 },
  async () => {
    const clients = await Promise.all([startServerProcess(), startServerProcess()]);
    server.clock.setTime(null);
    const owner = await createOwner();
    const fields = { hours: toDailyHours('09:00', '17:00'), bufferMin: 0 };
    const links = [await createLink(owner, fields), await createLink(owner, fields)];
    const date = toLocalDate(Date.now() + 2 * DAY_MS, 'UTC');

    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        clients[index % 2].post(`${links[(index >> 1) % 2].path}/bookings`).send({
          start: `${date}T${['10:00', '10:15'][(index >> 2) % 2]}Z`,
          guestName: `Guest ${index}`,
          guestEmail: `guest${index}@example.com`,
        }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(409)]);
    expect(await listBookingRecords(owner)).toMatchObject({ bookings: [{}], events: [{}] });
  },
);

test('an address with an internationalized domain is accepted in its ASCII form', async () => {
  const link = await createLink(await createOwner());
  const { body } = await link.bookSlot(START, { guestEmail: 'Info@Müller.example' }).expect(201);
  expect(body.guestEmail).toBe('info@xn--mller-kva.example');
});
