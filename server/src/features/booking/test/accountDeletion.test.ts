import { expect, test, vi } from 'vitest';

import { listBookingRecords, setUpBookingTests, START } from './bookingFixture.ts';

const { server, createOwner, createLink, listMessages } = await setUpBookingTests();

async function listCancellations(guestEmail: string) {
  return (await listMessages(guestEmail)).filter(({ subject }) => subject.startsWith('Cancelled'));
}

test('deleting an account sends one cancellation to each guest with an upcoming booking', async () => {
  const owner = await createOwner({ clockFormat: '24h' });
  const { bookSlot } = await createLink(owner);
  await bookSlot('2027-05-12T10:00:00Z', { guestEmail: 'past@example.com' }).expect(201);
  await bookSlot('2027-05-13T10:00:00Z', { guestEmail: 'upcoming@example.com' }).expect(201);
  const { body } = await bookSlot('2027-05-14T10:00:00Z', { guestEmail: 'cancelled@example.com' });
  await server.client.post(`${body.confirmationPath}/cancel`).expect(303);
  await server.waitForJobs();
  server.clock.setTime('2027-05-12T12:00:00Z');

  await owner.client.delete('/v1/account').expect(204);

  expect(await listCancellations('upcoming@example.com')).toMatchObject([
    {
      subject: 'Cancelled: Intro call · Thu 13 May, 10:00',
      text: expect.not.stringContaining('Book another time'),
      attachments: expect.arrayContaining([
        expect.objectContaining({ content: expect.stringMatching(/METHOD:CANCEL.*SEQUENCE:1/s) }),
      ]),
    },
  ]);
  expect(await listCancellations('past@example.com')).toEqual([]);
  expect(await listCancellations('cancelled@example.com')).toHaveLength(1);
});

test('a cancellation that is unsent when the account is deleted still arrives', async () => {
  const owner = await createOwner();
  await (await createLink(owner)).bookSlot(START, { guestEmail: 'unsent@example.com' }).expect(201);
  await server.waitForJobs();
  const [booking] = (await listBookingRecords(owner)).bookings;
  vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('Timeout'));
  await owner.client.post(`/v1/bookings/${booking.id}/cancel`).expect(200);
  await server.waitForJobs();

  await owner.client.delete('/v1/account').expect(204);

  expect(await listCancellations('unsent@example.com')).not.toEqual([]);
});
