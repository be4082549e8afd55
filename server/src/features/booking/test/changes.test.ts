import { expect, test } from 'vitest';

import type { TestUser } from '../../../../test/createTestServer.ts';
import { createConnectedAccount } from '../../calendarSync/test/connectedAccount.ts';
import { createEvent, listBookingRecords, setUpBookingTests, START } from './bookingFixture.ts';

const { server, createOwner, createLink, listMessages } = await setUpBookingTests();

const BOOKED_SUBJECT = 'Booked: Intro call · Wed 12 May, 10:00';
const CANCELLED_SUBJECT = 'Cancelled: Intro call · Wed 12 May, 10:00';

async function listSubjects(recipient: string) {
  return (await listMessages(recipient)).map(({ subject }) => subject);
}

async function createBooking(owner: TestUser) {
  const link = await createLink(owner);
  const { guestEmail, confirmationPath } = (await link.bookSlot().expect(201)).body;
  await server.waitForJobs();
  const { bookings, events } = await listBookingRecords(owner);
  return {
    link,
    guestEmail,
    cancelPath: `${confirmationPath}/cancel`,
    id: bookings[0].id,
    event: events[0],
  };
}

test('opening the mailed links cancels nothing; the page’s form frees the slot and tells the owner', async () => {
  const owner = await createOwner();
  const { link, guestEmail, cancelPath } = await createBooking(owner);
  const mailedUrls = (await listMessages(guestEmail))[0].text.match(/http\S+/g);
  expect(mailedUrls).toContain(server.url + cancelPath);

  for (const url of mailedUrls) {
    for (const method of ['HEAD', 'GET']) expect((await fetch(url, { method })).status).toBe(200);
  }
  expect(await link.listStarts()).not.toContain(START);

  await server.client.post(cancelPath).expect(303);
  await server.client.post(cancelPath).expect(303);

  expect(await listBookingRecords(owner)).toMatchObject({
    bookings: [{ status: 'cancelled', cancelledBy: 'guest' }],
    events: [],
  });
  expect(await link.listStarts()).toContain(START);
  expect(await listSubjects(owner.email)).toEqual([
    'Sam Lee booked: Intro call · Wed 12 May, 10:00',
    'Sam Lee cancelled: Intro call · Wed 12 May, 10:00',
  ]);
});

test.each(['cancels the booking', 'deletes the event'])(
  'the slot is freed and the guest told when the owner %s',
  async (action) => {
    const owner = await createOwner();
    const { link, guestEmail, id, event } = await createBooking(owner);

    if (action === 'deletes the event')
      await owner.client.delete(`/v1/events/${event.id}`).expect(204);
    else await owner.client.post(`/v1/bookings/${id}/cancel`).expect(200);

    expect(await listBookingRecords(owner)).toMatchObject({
      bookings: [{ status: 'cancelled', cancelledBy: 'owner' }],
      events: [],
    });
    expect(await link.listStarts()).toContain(START);
    expect(await listSubjects(guestEmail)).toEqual([BOOKED_SUBJECT, CANCELLED_SUBJECT]);
    const [, { text, attachments }] = await listMessages(guestEmail);
    expect(text).toContain(`/book/${link.slug}`);
    expect(attachments[0].content.split(/\r?\n/)).toEqual(
      expect.arrayContaining(['METHOD:CANCEL', `UID:${id}`, 'SEQUENCE:1']),
    );
    expect(await listSubjects(owner.email)).toHaveLength(1);
  },
);

test('moving the event moves the booking and tells the guest; renaming it does not', async () => {
  const owner = await createOwner();
  const { link, guestEmail, id, event } = await createBooking(owner);
  const times = { start: '2027-05-13T14:00:00.000Z', end: '2027-05-13T14:30:00.000Z' };

  await owner.client.patch(`/v1/events/${event.id}`).send({ title: 'Private note' }).expect(200);
  await owner.client.patch(`/v1/events/${event.id}`).send(times).expect(200);

  expect((await listBookingRecords(owner)).bookings).toMatchObject([times]);
  expect(await link.listStarts()).toContain(START);
  expect(await listSubjects(guestEmail)).toEqual([
    BOOKED_SUBJECT,
    'New time: Intro call · Thu 13 May, 14:00',
  ]);
  const [, message] = await listMessages(guestEmail);
  expect(message.attachments[0].content.split(/\r?\n/)).toEqual(
    expect.arrayContaining([`UID:${id}`, 'SEQUENCE:1', 'DTSTART:20270513T140000Z']),
  );
  expect(JSON.stringify(message)).not.toContain('Private note');
});

test.each([
  ['restores the booking', false, 'confirmed'],
  ['leaves it cancelled once another guest has the slot', true, 'cancelled'],
])('undoing the event’s deletion %s', async (_name, isRebooked, expectedStatus) => {
  const owner = await createOwner();
  const { link, guestEmail, id, event } = await createBooking(owner);
  await owner.client.delete(`/v1/events/${event.id}`).expect(204);
  await server.waitForJobs();
  if (isRebooked) await link.bookSlot().expect(201);

  await createEvent(owner, event);

  expect((await owner.getRecords()).booking.get(id)?.status).toBe(expectedStatus);
  expect((await listSubjects(guestEmail)).at(-1)).toBe(
    isRebooked ? CANCELLED_SUBJECT : BOOKED_SUBJECT,
  );
});

test('a meeting that has taken place is cancelled by neither its page nor its event', async () => {
  const owner = await createOwner();
  const { guestEmail, cancelPath, event } = await createBooking(owner);
  server.clock.setTime('2027-05-12T10:30:00Z');

  await server.client.post(cancelPath).expect(303);
  await owner.client.delete(`/v1/events/${event.id}`).expect(204);

  expect((await listBookingRecords(owner)).bookings).toMatchObject([{ status: 'confirmed' }]);
  expect(await listSubjects(guestEmail)).toEqual([BOOKED_SUBJECT]);
});

test('deleting the event at the provider cancels the booking', async () => {
  const owner = await createConnectedAccount(server, 'google', { tier: 'pro' });
  const { guestEmail, event } = await createBooking(owner);

  owner.fake.deleteEvent(event.externalId);
  await owner.syncAccount();

  expect(await listSubjects(guestEmail)).toEqual([BOOKED_SUBJECT, CANCELLED_SUBJECT]);
});

test('disconnecting the account keeps the booking and moves the link to the built-in calendar', async () => {
  const owner = await createConnectedAccount(server, 'google', { tier: 'pro' });
  const { link, guestEmail } = await createBooking(owner);

  await owner.client.delete(`/v1/calendar-accounts/${owner.accountId}`).expect(204);

  expect(await listSubjects(guestEmail)).toEqual([BOOKED_SUBJECT]);
  expect((await owner.getRecords()).bookingLink.get(link.id)?.calendarId).toBe(
    await owner.findCalendarId(null),
  );
  await link.bookSlot().expect(409);
  await link.bookSlot('2027-05-12T14:00Z').expect(201);
});

test('a booked event that becomes all day is all day for the guest, in any zone', async () => {
  const owner = await createOwner({ timeZone: 'Europe/London' });
  const link = await createLink(owner);
  const { confirmationPath, guestEmail } = (
    await link.bookSlot(START, { timeZone: 'Asia/Tokyo' }).expect(201)
  ).body;
  const { events } = await listBookingRecords(owner);
  await owner.client
    .patch(`/v1/events/${events[0].id}`)
    .send({ allDay: true, start: '2027-05-12', end: '2027-05-13' })
    .expect(200);

  const { text } = await server.client.get(confirmationPath);
  expect(text).toMatch(/Wednesday 12 May 2027[^]*All day/);
  expect(text).toContain('dates=20270512/20270513"');
  expect(text).toContain('startdt=2027-05-12&amp;enddt=2027-05-13&amp;allday=true');
  expect((await server.client.get(`${confirmationPath}/invite.ics`)).text).toContain(
    'DTSTART;VALUE=DATE:20270512\r\nDTEND;VALUE=DATE:20270513',
  );
  expect((await listSubjects(guestEmail)).at(-1)).toContain('Wed 12 May, all day');
});
