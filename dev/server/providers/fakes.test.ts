import { toInterval } from '@daylark/core';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createTestDatabaseUrl } from '../../../server/test/createTestServer.ts';
import { dropDatabase } from '../ensureDatabase.ts';
import { type DevServer, startDevServer } from '../startDevServer.ts';
import { EVENTS_SCOPE } from './google/googleOAuth.ts';
import { CALENDARS_SCOPE } from './outlook/microsoftOAuth.ts';

const SCOPES = { google: [EVENTS_SCOPE], outlook: [CALENDARS_SCOPE] };
const TIMES = { start: '2027-05-12T08:00:00.000Z', end: '2027-05-12T09:00:00.000Z' };

const databaseUrl = createTestDatabaseUrl();
let server: DevServer;

async function startServer() {
  server = await startDevServer({ port: 0, databaseUrl, isCronEnabled: false });
  server.clock.setTime('2027-05-11T08:00:00Z');
}

function createAuthorizedAccount(name: keyof typeof SCOPES) {
  const account = server.calendarFakes[name].createAccount();
  const accessToken = account.issueToken('access', SCOPES[name], null);
  return {
    account,
    accessToken,
    client: supertest.agent(server.url).auth(accessToken, { type: 'bearer' }),
  };
}

beforeAll(startServer);

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

describe.each(['google', 'outlook'] as const)('%s', (name) => {
  test('a grant and its events survive a restart, and an unknown one needs reauthorization', async () => {
    const { account, accessToken } = createAuthorizedAccount(name);
    account.addEvent({ ...TIMES, title: 'Saved\0' });

    await server.stop();
    await startServer();

    const listEvents = (token: string) =>
      server.dependencies.calendarProviders[name]!.createClient({
        tokens: { accessToken: token, refreshToken: token },
        saveTokens: async () => {},
      }).listEvents(account.primaryCalendarId, toInterval(TIMES));
    expect((await listEvents(accessToken)).events).toMatchObject([{ title: 'Saved' }]);
    await expect(listEvents('unknown')).rejects.toMatchObject({ kind: 'needsReauth' });
  });
});

test('sample events surround the dev clock, in the account’s zone', async () => {
  const { body } = await supertest(server.url)
    .put('/dev/providers/outlook/accounts/ada@example.com')
    .send({ seed: 'sample', timeZone: 'America/New_York' })
    .expect(200);

  expect(body.upcomingEvents[0]).toMatchObject({
    title: 'One-to-one with Dana',
    start: '2027-05-11T19:30:00.000Z',
  });
});

test('the Google fake refuses the requests that Google refuses', async () => {
  const { account, client } = createAuthorizedAccount('google');
  account.addSeries({ ...TIMES, timeZone: 'UTC', intervalDays: 7, count: 3 });
  const path = `/calendar/v3/calendars/${account.primaryCalendarId}/events`;
  const times = { start: { dateTime: TIMES.start }, end: { dateTime: TIMES.end } };

  await client.get('/calendar/v3/users/me/calendarList').expect(403, /insufficientPermissions/);
  await client.get(path).query({ timeMin: '2027-05-01T00:00:00' }).expect(400);
  await client.get(path).query({ timeMin: TIMES.start, syncToken: 'old' }).expect(400);
  await client
    .get(path)
    .query({ syncToken: 'old' })
    .expect(410, /fullSyncRequired/);
  await client
    .post(path)
    .send({ ...times, id: 'with-hyphens' })
    .expect(400);
  await client
    .post(path)
    .send({ ...times, id: 'abcde' })
    .expect(200);
  await client.delete(`${path}/abcde`).expect(204);
  await client.delete(`${path}/abcde`).expect(410, /deleted/);
  await client.get(`${path}/abcde`).expect(200, { id: 'abcde', status: 'cancelled' });
  await client
    .post(path)
    .send({ ...times, id: 'abcde' })
    .expect(409);
  expect((await client.get(path)).body.items).toHaveLength(1);
  expect((await client.get(path).query({ singleEvents: true })).body.items).toHaveLength(3);
});

test('the Graph fake refuses the requests that Graph refuses, and varies ids without Prefer', async () => {
  const { account, client } = createAuthorizedAccount('outlook');
  const [firstEvent, secondEvent] = [account.addEvent(TIMES), account.addEvent(TIMES)];
  const calendarPath = `/fakes/graph/v1.0/me/calendars/${account.primaryCalendarId}`;
  const eventPath = `/fakes/graph/v1.0/me/events/${firstEvent.id}`;
  const start = { dateTime: '2027-05-12T08:00:00', timeZone: 'UTC' };
  const end = { dateTime: '2027-05-13T00:00:00', timeZone: 'UTC' };

  await client
    .get(`${calendarPath}/calendarView`)
    .query({ startDateTime: TIMES.start })
    .expect(400);
  await client.post(`${calendarPath}/events`).send({ start, end, isAllDay: true }).expect(400);
  expect((await client.get(eventPath).expect(200)).body.id).not.toBe(firstEvent.id);
  expect((await client.get(eventPath).set('Prefer', 'IdType="ImmutableId"')).body).toMatchObject({
    id: firstEvent.id,
    start: { dateTime: '2027-05-12T08:00:00.0000000', timeZone: 'UTC' },
  });
  expect(secondEvent.id.toLowerCase()).toBe(firstEvent.id.toLowerCase());
});
