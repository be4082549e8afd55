import { randomUUID } from 'node:crypto';

import { afterAll, beforeEach, expect, test } from 'vitest';

import { createTestServer } from '../../../test/createTestServer.ts';

const server = await createTestServer();
afterAll(server.stop);
beforeEach(() => void server.clock.setTime('2027-05-10T08:00:00Z'));

const CLASS = { title: 'Chemistry', start: '2027-05-10T09:00:00Z', end: '2027-05-10T10:00:00Z' };

async function createSeries(recurrence: string) {
  const { client } = await server.createUser({ timeZone: 'Europe/London' });
  const id = randomUUID();
  const { body } = await client
    .post('/v1/events')
    .send({ id, ...CLASS, recurrence })
    .expect(201);
  expect(body).toMatchObject({ id, seriesId: id, isRecurring: true });
  async function listEvents() {
    const { changes } = (await client.get('/v1/changes').expect(200)).body;
    return changes
      .flatMap(({ entity, record }) => (entity === 'event' ? record : []))
      .sort((left, right) => left.start.localeCompare(right.start));
  }
  return { client, id, listEvents };
}

test('PATCH and DELETE take the scope from the query, and default to one occurrence', async () => {
  const { client, id, listEvents } = await createSeries('FREQ=WEEKLY;BYDAY=MO,WE;COUNT=5');
  const ids = (await listEvents()).map((event) => event.id);
  await client.patch(`/v1/events/${id}`).send({ title: 'Intro' }).expect(200);
  await client.patch(`/v1/events/${ids[2]}?scope=following`).send({ title: 'Lab' }).expect(200);
  await client.delete(`/v1/events/${ids[4]}`).expect(204);
  const titles = (await listEvents()).map(({ title }) => title);
  expect(titles).toEqual(['Intro', 'Chemistry', 'Lab', 'Lab']);
  await client.delete(`/v1/events/${id}?scope=every`).expect(400);
  await client.delete(`/v1/events/${id}?scope=all`).expect(204);
  expect(await listEvents()).toEqual([]);
});

test('the job keeps 12 months filled, and leaves changed and deleted occurrences alone', async () => {
  const { client, listEvents } = await createSeries('FREQ=DAILY');
  const events = await listEvents();
  expect(events.at(-1).start).toBe('2028-05-10T09:00:00.000Z');
  await client.patch(`/v1/events/${events[1].id}`).send({ title: 'Lab' }).expect(200);
  await client.delete(`/v1/events/${events[2].id}`).expect(204);
  const editedEvents = await listEvents();
  server.clock.setTime('2027-05-12T08:00:00Z');
  await server.runPeriodicJobs();
  expect(await listEvents()).toMatchObject([
    ...editedEvents,
    { start: '2028-05-11T09:00:00.000Z' },
    { start: '2028-05-12T09:00:00.000Z' },
  ]);
});

test('the .ics export holds every occurrence under its own UID', async () => {
  const { client, listEvents } = await createSeries('FREQ=WEEKLY;COUNT=3');
  const { text } = await client.get('/v1/account/events.ics').expect(200);
  const expectedLines = (await listEvents()).map(({ id }) => `UID:${id}`);
  expect(text.match(/^UID:\S+/gm).sort()).toEqual(expectedLines.sort());
  expect(expectedLines).toHaveLength(3);
});

test('an unsupported rule is refused by name and stores nothing', async () => {
  const { client, listEvents } = await createSeries('FREQ=DAILY;COUNT=1');
  const fields = { id: randomUUID(), ...CLASS, recurrence: 'FREQ=MINUTELY' };
  const { body } = await client.post('/v1/events').send(fields).expect(400);
  expect(body.error).toMatchObject({ code: 'invalid_input', field: 'recurrence' });
  expect(body.error.message).toContain('FREQ=MINUTELY');
  expect(await listEvents()).toHaveLength(1);
});
