import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { createTestServer, type TestServer } from '../../../test/createTestServer.ts';

const TIMES = { start: '2027-05-11T10:00:00+01:00', end: '2027-05-11T11:00:00+01:00' };

let server: TestServer;

beforeAll(async () => {
  server = await createTestServer();
});
afterAll(() => server.stop());

async function exportEventLines(fields: object) {
  const { client } = await server.createUser({ timeZone: 'Pacific/Auckland' });
  await client
    .post('/v1/events')
    .send({ id: randomUUID(), ...fields })
    .expect(201);
  const { text } = await client
    .get('/v1/account/events.ics')
    .expect(200)
    .expect('Content-Type', 'text/calendar; charset=utf-8');
  return text.split('\r\n');
}

test('a timed event is written in UTC', async () => {
  expect(await exportEventLines({ ...TIMES, title: 'Review', location: 'Café' })).toEqual(
    expect.arrayContaining([
      'DTSTART:20270511T090000Z',
      'DTEND:20270511T100000Z',
      'SUMMARY:Review',
      'LOCATION:Café',
      'TRANSP:OPAQUE',
    ]),
  );
});

test.each(['America/Los_Angeles', 'Asia/Tokyo'])(
  'an all-day event keeps its date on a server in %s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const fields = {
      title: 'Holiday',
      allDay: true,
      busy: false,
      start: '2027-05-31',
      end: '2027-06-01',
    };

    expect(await exportEventLines(fields)).toEqual(
      expect.arrayContaining([
        'DTSTART;VALUE=DATE:20270531',
        'DTEND;VALUE=DATE:20270601',
        'TRANSP:TRANSPARENT',
      ]),
    );
  },
);

test('calendar syntax in a user’s text stays text', async () => {
  const lines = await exportEventLines({
    ...TIMES,
    title: 'Tea, cake; talk',
    location: 'Hall\r\nBEGIN:VEVENT',
  });

  expect(lines).toContain('SUMMARY:Tea\\, cake\\; talk');
  expect(lines.filter((line) => line === 'BEGIN:VEVENT')).toHaveLength(1);
});

test('a long line is folded at 75 bytes, and the event lies inside the calendar', async () => {
  const lines = await exportEventLines({ ...TIMES, title: 'é'.repeat(40) });

  expect(lines).toContain(`SUMMARY:${'é'.repeat(33)}`);
  expect(lines).toContain(' ééééééé');
  expect([lines[0], ...lines.slice(-2)]).toEqual([
    'BEGIN:VCALENDAR',
    'END:VEVENT',
    'END:VCALENDAR',
  ]);
});
