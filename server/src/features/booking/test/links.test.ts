import { randomUUID } from 'node:crypto';

import { getDefaultCalendar, getUser, toUpsert } from '@daylark/core';
import { describe, expect, test } from 'vitest';

import { createEvent, listBookingRecords, setUpBookingTests, START } from './bookingFixture.ts';

const { server, createOwner, createLink } = await setUpBookingTests();

describe('a link', () => {
  test('needs only an id and a title, and gets its slug from the server', async () => {
    const owner = await createOwner();
    const link = await createLink(owner, { slug: 'chosen-by-client' });
    const workHours = [{ start: '09:00', end: '17:00' }];

    expect(link).toMatchObject({
      slug: expect.stringMatching(/^[0-9a-f]{24}$/),
      active: true,
      durationMin: 30,
      windowDays: 14,
      bufferMin: 10,
      minNoticeMin: 0,
      maxBookingsPerDay: 32,
      calendarId: getDefaultCalendar(await owner.getRecords()).id,
    });
    expect(link.hours).toEqual({
      mon: workHours,
      tue: workHours,
      wed: workHours,
      thu: workHours,
      fri: workHours,
    });
    const starts = await link.listStarts();
    expect([starts[0], starts.at(-1)]).toEqual([
      '2027-05-11T09:00:00.000Z',
      '2027-05-24T16:30:00.000Z',
    ]);
  });

  test('keeps its other fields when one is updated', async () => {
    const owner = await createOwner();
    const link = await createLink(owner);

    const { body } = await owner.client
      .patch(`/v1/booking-links/${link.id}`)
      .send({ minNoticeMin: 125 })
      .expect(200);

    expect(body).toMatchObject({ slug: link.slug, hours: link.hours, title: 'Intro call' });
    expect((await link.listStarts())[0]).toBe('2027-05-11T11:15:00.000Z');
    await link.bookSlot('2027-05-11T11:00:00Z').expect(409);
  });

  test.each([
    ['windowDays', { windowDays: 61 }],
    ['durationMin', { durationMin: 0 }],
    ['bufferMin', { bufferMin: -1 }],
    ['hours', { hours: {} }],
    ['hours', { hours: 'always' }],
    ['hours.mon[0]', { hours: { mon: [null] } }],
    ['hours.mon[0].end', { hours: { mon: [{ start: '09:00', end: '25:00' }] } }],
  ])('refuses an invalid %s', async (field, fields) => {
    const { client } = await createOwner();

    const { body } = await client
      .post('/v1/booking-links')
      .send({ id: randomUUID(), title: 'Call', ...fields })
      .expect(400);

    expect(body.error.field).toBe(field);
  });

  test('needs Pro', async () => {
    const { client } = await createOwner({ tier: 'free' });

    await client.post('/v1/booking-links').send({ id: randomUUID(), title: 'Call' }).expect(402);
  });

  test.each([
    ['it is inactive', false, 'pro'],
    ['Pro has expired', true, 'free'],
  ] as const)('is not accepting bookings when %s', async (_cause, active, tier) => {
    const owner = await createOwner();
    const link = await createLink(owner, { active });
    await owner.saveChanges([toUpsert('user', { ...getUser(await owner.getRecords()), tier })]);

    expect((await server.client.get(`/book/${link.slug}`)).text).toContain(
      'Not accepting bookings',
    );
    await server.client.get(`${link.path}/slots`).expect(403);
    expect((await link.bookSlot().expect(403)).body.error.code).toBe('link_inactive');
  });

  test('reveals neither the owner’s events nor their address', async () => {
    const owner = await createOwner({ name: null });
    await createEvent(owner, { start: START, end: '2027-05-12T11:00:00Z' });
    const link = await createLink(owner);

    const page = await server.client.get(`/book/${link.slug}`).expect(200);
    const listing = await server.client.get(`${link.path}/slots`).expect(200);

    for (const secret of ['Therapy', owner.email, owner.userId]) {
      expect(page.text + listing.text).not.toContain(secret);
    }
    expect((await link.bookSlot()).body).toEqual((await link.bookSlot('2027-05-12T03:00Z')).body);
  });

  test('leaves its bookings cancellable after it is deleted, by their owner only', async () => {
    const [owner, otherUser] = [await createOwner(), await createOwner()];
    const link = await createLink(owner);
    await link.bookSlot().expect(201);
    const [{ id }] = (await listBookingRecords(owner)).bookings;

    await otherUser.client.delete(`/v1/booking-links/${link.id}`).expect(404);
    await otherUser.client.post(`/v1/bookings/${id}/cancel`).expect(404);
    await owner.client.delete(`/v1/booking-links/${link.id}`).expect(204);

    await link.bookSlot().expect(404);
    await owner.client.post(`/v1/bookings/${id}/cancel`).expect(200);
  });

  test.each([
    '/book/unknown-slug',
    '/book/%00',
    '/bookings/x',
    `/bookings/${'0'.repeat(32)}/cancel`,
  ])('%s is a page that says so', async (path) => {
    expect((await server.client.get(path).expect(404)).text).toContain('We can’t find that link');
  });
});

describe('an offer', () => {
  const slots = [
    { start: START, end: '2027-05-12T10:30:00.000Z' },
    { start: '2027-05-12T10:30:00.000Z', end: '2027-05-12T11:00:00.000Z' },
    { start: '2027-06-19T20:00:00.000Z', end: '2027-06-19T20:30:00.000Z' },
  ];

  async function createOffer(existingOwner?: Awaited<ReturnType<typeof createOwner>>) {
    const owner = existingOwner ?? (await createOwner());
    const offerId = randomUUID();
    const link = await createLink(owner, { offerId });
    await owner.client
      .post('/v1/slot-offers')
      .send({
        id: offerId,
        slots,
        durationMin: 30,
        isJoined: true,
        message: 'Any of these?',
        holdUntil: '2027-05-13T09:00:00Z',
      })
      .expect(201);
    return { owner, offerId, link };
  }

  test('lists exactly its free picks on its own link, and holds them against other links', async () => {
    const { owner, link } = await createOffer();
    expect(await link.listStarts()).toEqual([START, slots[1].start, slots[2].start]);
    await link.bookSlot('2027-05-12T10:15:00Z').expect(409);
    await (await createLink(owner)).bookSlot().expect(409);

    await createEvent(owner, slots[1]);

    expect(await link.listStarts()).toEqual([START, slots[2].start]);
  });

  test('shares a time with another held offer until the first recipient books it', async () => {
    const { owner, link } = await createOffer();
    const { link: secondLink } = await createOffer(owner);
    expect(await link.listStarts()).toEqual([START, slots[1].start, slots[2].start]);

    await secondLink.bookSlot(START).expect(201);

    expect(await link.listStarts()).toEqual([slots[1].start, slots[2].start]);
  });

  test('is accepted by the first booking, which a double tap repeats and no other follows', async () => {
    const { owner, offerId, link } = await createOffer();

    await link.bookSlot(START, { guestEmail: 'sam@example.com' }).expect(201);
    await link.bookSlot(START, { guestEmail: 'sam@example.com' }).expect(201);
    await link.bookSlot(slots[2].start).expect(403);

    const { events } = await listBookingRecords(owner);
    expect(events).toMatchObject([{ title: 'Sam Lee: Intro call', ...slots[0] }]);
    expect((await owner.getRecords()).slotOffer.get(offerId)).toMatchObject({
      status: 'accepted',
      eventId: events[0].id,
      label: 'Sam Lee',
    });
  });

  test('can be accepted by its owner at a time that it did not list', async () => {
    const { owner, offerId, link } = await createOffer();
    const acceptOffer = (end: string) =>
      owner.client
        .post(`/v1/slot-offers/${offerId}/accept`)
        .send({ eventId: randomUUID(), start: '2027-05-13T14:00:00Z', end });
    await createEvent(owner, { start: '2027-05-13T15:00:00Z', end: '2027-05-13T16:00:00Z' });

    await acceptOffer('2027-05-13T13:00:00Z').expect(400);
    await acceptOffer('2027-05-13T15:30:00Z').expect(409);
    await acceptOffer('2027-05-13T15:00:00Z').expect(200);

    await link.bookSlot().expect(403);
  });

  test('keeps its link until it is deleted, unlike a link that was never sent', async () => {
    const { owner, offerId, link } = await createOffer();
    await createLink(owner, { offerId: randomUUID() });

    server.clock.setTime('2027-05-19T09:00:00Z');
    await server.runPeriodicJobs();
    expect([...(await owner.getRecords()).bookingLink.keys()]).toEqual([link.id]);

    await owner.client.delete(`/v1/slot-offers/${offerId}`).expect(204);
    expect((await owner.getRecords()).bookingLink.size).toBe(0);
  });
});
