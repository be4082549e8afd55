import { sql } from 'drizzle-orm';
import ICAL from 'ical.js';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { listBookingRecords, setUpBookingTests, START } from './bookingFixture.ts';

const GUEST_EMAIL = 'sam@example.com';

let isSmtpAvailable = true;
let deliveries = [];

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onMailFrom: (_address, _session, callback) =>
    callback(
      isSmtpAvailable ? null : Object.assign(new Error('Unavailable'), { responseCode: 451 }),
    ),
  async onData(stream, { envelope }, callback) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    const message = await simpleParser(stream);
    deliveries.push({ recipients, message });
    callback();
  },
});
await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

const { server, createOwner, createLink } = await setUpBookingTests({
  settings: {
    MAIL_FROM: 'Daylark <hello@daylark.example>',
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
  },
});

beforeEach(() => {
  isSmtpAvailable = true;
  deliveries = [];
});

async function findMessage(recipient: string) {
  await server.waitForJobs();
  return deliveries.find(({ recipients }) => recipients.includes(recipient))?.message;
}

function listCalendarLines({ attachments }): string[] {
  return attachments[0].content
    .toString()
    .replace(/\r?\n /g, '')
    .split(/\r?\n/);
}

/** Reads an invitation with ical.js, which shares no code with the library that writes it. */
function parseInvitation({ attachments }) {
  const calendar = ICAL.Component.fromString(attachments[0].content.toString());
  const [event, ...otherEvents] = calendar.getAllSubcomponents('vevent');
  const readPerson = (name) => {
    const [, parameters, , address] = event.getFirstProperty(name).toJSON();
    return { ...parameters, address };
  };
  const { uid, sequence, summary, startDate, endDate } = new ICAL.Event(event);
  expect(otherEvents).toEqual([]);
  return {
    method: calendar.getFirstPropertyValue('method'),
    status: event.getFirstPropertyValue('status'),
    uid,
    sequence,
    summary,
    times: [startDate, endDate].map((time) => time.toJSDate().toISOString()),
    organizer: readPerson('organizer'),
    attendee: readPerson('attendee'),
  };
}

test('an independent parser reads a booking, its move and its cancellation as one event', async () => {
  const title = `Café; Q&A, 日本語 ${'🌅'.repeat(30)}`;
  const owner = await createOwner({ name: 'Lee, Alex' });
  const link = await createLink(owner, { title });
  const { body } = await link.bookSlot(START, { guestEmail: GUEST_EMAIL }).expect(201);
  const booked = parseInvitation(await findMessage(GUEST_EMAIL));
  const { bookings, events } = await listBookingRecords(owner);
  deliveries = [];
  await owner.client
    .patch(`/v1/events/${events[0].id}`)
    .send({ start: '2027-05-12T14:00Z', end: '2027-05-12T14:30Z' })
    .expect(200);
  const moved = parseInvitation(await findMessage(GUEST_EMAIL));
  const download = await server.client.get(`${body.confirmationPath}/invite.ics`).expect(200);
  deliveries = [];
  await owner.client.post(`/v1/bookings/${bookings[0].id}/cancel`).expect(200);
  const cancelled = parseInvitation(await findMessage(GUEST_EMAIL));

  expect(booked).toMatchObject({
    method: 'REQUEST',
    status: 'CONFIRMED',
    uid: bookings[0].id,
    sequence: 0,
    summary: `Lee, Alex: ${title}`,
    times: ['2027-05-12T10:00:00.000Z', '2027-05-12T10:30:00.000Z'],
    organizer: {
      cn: 'Lee, Alex',
      address: `mailto:${owner.email}`,
      'sent-by': 'mailto:hello@daylark.example',
    },
    attendee: { cn: 'Sam Lee', partstat: 'ACCEPTED' },
  });
  expect(booked.attendee.address.toLowerCase()).toBe('mailto:sam@example.com');
  const times = ['2027-05-12T14:00:00.000Z', '2027-05-12T14:30:00.000Z'];
  expect(moved).toEqual({ ...booked, sequence: 1, times });
  expect(cancelled).toEqual({ ...moved, sequence: 2, method: 'CANCEL', status: 'CANCELLED' });
  expect(download.text).toMatch(/\r\nEND:VCALENDAR\r\n$/);
});

test.each(['x7k@privaterelay.appleid.com', 'x7k@private.icloud.com'])(
  'a guest is neither shown %s nor told to reply to it',
  async (email) => {
    const link = await createLink(await createOwner({ email, name: null }));

    const { body } = await link.bookSlot(START, { guestEmail: GUEST_EMAIL }).expect(201);

    const message = await findMessage(GUEST_EMAIL);
    const page = await server.client.get(body.confirmationPath).expect(200);
    expect(message.replyTo).toBeUndefined();
    expect(message.text + page.text).not.toMatch(/x7k@|Reply to/);
    expect(parseInvitation(message).organizer).toEqual({
      cn: 'Your host',
      address: 'mailto:hello@daylark.example',
    });
    expect((await findMessage(email)).subject).toContain('Sam Lee booked');
  },
);

test('each side reads the time in its own zone, and the guest gets an invitation', async () => {
  const owner = await createOwner({ timeZone: 'Europe/London' });
  const link = await createLink(owner);

  await link
    .bookSlot(START, { guestEmail: GUEST_EMAIL, timeZone: 'Asia/Calcutta', clockFormat: '12h' })
    .expect(201);

  const guestMessage = await findMessage(GUEST_EMAIL);
  expect(guestMessage.text).toContain('Wednesday 12 May 2027, 3:30–4:00 PM · Kolkata (GMT+5:30)');
  expect(guestMessage.replyTo.value).toEqual([{ name: 'Alex', address: owner.email }]);
  expect(listCalendarLines(guestMessage)).toEqual(
    expect.arrayContaining([
      'METHOD:REQUEST',
      'DTSTART:20270512T100000Z',
      'DTEND:20270512T103000Z',
      'SUMMARY:Alex: Intro call',
    ]),
  );
  expect((await findMessage(owner.email)).text).toContain('11:00–11:30 · London (GMT+1)');
});

test('an unknown guest zone falls back to the owner’s', async () => {
  const link = await createLink(await createOwner({ timeZone: 'Europe/London' }));

  await link.bookSlot(START, { guestEmail: GUEST_EMAIL, timeZone: 'Mars/Olympus' }).expect(201);

  expect((await findMessage(GUEST_EMAIL)).text).toContain('11:00–11:30 · London (GMT+1)');
});

test('a mail outage loses no booking, and afterwards each side gets its current state', async () => {
  const owner = await createOwner();
  const link = await createLink(owner);
  isSmtpAvailable = false;

  await link.bookSlot(START, { guestEmail: GUEST_EMAIL }).expect(201);
  const [event] = (await listBookingRecords(owner)).events;
  await owner.client
    .patch(`/v1/events/${event.id}`)
    .send({ start: '2027-05-12T14:00Z', end: '2027-05-12T14:30Z' })
    .expect(200);
  expect(await findMessage(GUEST_EMAIL)).toBeUndefined();

  isSmtpAvailable = true;
  await server.dependencies.database.execute(
    sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`,
  );

  expect((await findMessage(GUEST_EMAIL)).subject).toBe('Booked: Intro call · Wed 12 May, 14:00');
  expect(deliveries).toHaveLength(2);
});

test('what the owner and the guest type stays text in pages, mails, headers and the invitation', async () => {
  const owner = await createOwner({ name: '<i>Al</i>";ROLE=CHAIR:\r\nBcc: eve@example.com' });
  const link = await createLink(owner, {
    title: '"><script>alert(1)</script>\r\nEND:VEVENT\u000b;a,b\\',
  });
  const guestName = '<i>Sam</i>";RSVP=TRUE: =?utf-8?Q?x?=\r\nCc: eve@example.com';

  const { confirmationPath } = (
    await link.bookSlot(START, { guestName, guestEmail: GUEST_EMAIL }).expect(201)
  ).body;

  const [guestMessage, ownerMessage] = [
    await findMessage(GUEST_EMAIL),
    await findMessage(owner.email),
  ];
  const paths = [`/book/${link.slug}`, confirmationPath, `${confirmationPath}/cancel`];
  const pages = await Promise.all(paths.map((path) => server.client.get(path).expect(200)));
  for (const markup of [...pages.map(({ text }) => text), guestMessage.html, ownerMessage.html]) {
    expect(markup).toContain('&quot;&gt;&lt;script&gt;alert(1)');
    expect(markup).not.toMatch(/<script>|<i>/);
  }

  expect(deliveries.flatMap(({ recipients }) => recipients).sort()).toEqual([
    owner.email,
    GUEST_EMAIL,
  ]);
  expect([guestMessage.cc, guestMessage.bcc, ownerMessage.cc, ownerMessage.bcc]).toEqual(
    Array(4).fill(undefined),
  );
  expect(ownerMessage.subject).toContain(
    '<i>Sam</i>";RSVP=TRUE: =?utf-8?Q?x?= Cc: eve@example.com booked',
  );
  expect(ownerMessage.replyTo.value).toMatchObject([{ address: GUEST_EMAIL }]);

  const lines = listCalendarLines(guestMessage);
  expect(lines.filter((line) => /^(END:VEVENT|B?cc)/i.test(line))).toEqual(['END:VEVENT']);
  expect(parseInvitation(guestMessage).organizer).toEqual({
    cn: '<i>Al</i>”;ROLE=CHAIR: Bcc: eve@example.com',
    'sent-by': 'mailto:hello@daylark.example',
    address: `mailto:${owner.email}`,
  });
  expect(lines.find((line) => line.startsWith('ATTENDEE')).match(/"/g)).toHaveLength(2);
  expect(lines.find((line) => line.startsWith('SUMMARY'))).toContain('END:VEVENT \\;a\\,b\\\\');
});
