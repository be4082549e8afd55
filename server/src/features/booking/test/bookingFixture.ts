import { randomUUID } from 'node:crypto';

import { type BookingLink, toWeeklyHours, type User } from '@daylark/core';
import { afterAll, afterEach } from 'vitest';

import { createTestServer, type TestUser } from '../../../../test/createTestServer.ts';

const NOW = '2027-05-11T09:00:00Z';

/** The Wednesday after `NOW`. */
export const START = '2027-05-12T10:00:00.000Z';

export function toDailyHours(start: string, end: string) {
  return toWeeklyHours([{ start, end }]);
}

/** Starts one server for a test file. */
export async function setUpBookingTests(options: Parameters<typeof createTestServer>[0] = {}) {
  const settings = { LOG_LEVEL: 'silent', ...options.settings };
  const server = await createTestServer({ ...options, now: NOW, settings });
  afterEach(() => server.clock.setTime(NOW));
  afterAll(() => server.stop());

  async function createOwner(profile: Partial<User> = {}) {
    const email = `${randomUUID()}@example.com`;
    return {
      email,
      ...(await server.createUser({ email, name: 'Alex', tier: 'pro', ...profile })),
    };
  }

  async function createLink(owner: TestUser, fields: Partial<BookingLink> = {}) {
    const { body } = await owner.client
      .post('/v1/booking-links')
      .send({ id: randomUUID(), title: 'Intro call', ...fields })
      .expect(201);
    const path = `/v1/public/links/${body.slug}`;
    return {
      ...(body as BookingLink),
      path,
      async listStarts(date = ''): Promise<string[]> {
        const { slots } = (await server.client.get(`${path}/slots`).expect(200)).body;
        return slots.map(({ start }) => start).filter((start) => start.startsWith(date));
      },
      bookSlot: (start = START, guest: object = {}) =>
        server.client.post(`${path}/bookings`).send({
          start,
          guestName: 'Sam Lee',
          guestEmail: `${randomUUID()}@example.com`,
          ...guest,
        }),
    };
  }

  async function listMessages(recipient: string) {
    await server.waitForJobs();
    return (await server.inbox.listMessages()).filter(({ to }) => to === recipient);
  }

  return { server, createOwner, createLink, listMessages };
}

export async function listBookingRecords(owner: TestUser) {
  const records = await owner.getRecords();
  return { bookings: [...records.booking.values()], events: [...records.event.values()] };
}

export function createEvent(owner: TestUser, fields: object) {
  return owner.client
    .post('/v1/events')
    .send({ id: randomUUID(), title: 'Therapy', ...fields })
    .expect(201);
}
