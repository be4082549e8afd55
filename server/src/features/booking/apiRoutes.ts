import {
  assertLinkAccepting,
  bookingRequestSchema,
  DomainError,
  isLinkAccepting,
  listBookingSlots,
  parseInput,
  toInstantRange,
} from '@daylark/core';
import { Router } from 'express';

import { runUserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { encodeEmailDomain } from '../../http/encodeEmailDomain.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import { getMailboxKey, getNetworkKey } from '../../http/rateLimitKeys.ts';
import { bookSlot } from './bookSlot.ts';
import { getGuestPath } from './guestBooking.ts';
import {
  assertGuestWithinLimit,
  BOOKINGS_PER_NETWORK,
  LISTINGS_PER_NETWORK,
  REQUESTS_PER_MAILBOX,
  REQUESTS_PER_NETWORK,
} from './guestLimits.ts';
import {
  findLinkBySlug,
  loadSlotRecords,
  type PublicLink,
  refreshProviders,
} from './linkRecords.ts';
import { assertBookingNotSuspended } from './staleCalendars.ts';

/** An event can land while the guest fills in the form. Simultaneous guests share one refresh. */
const MAX_BOOKING_COPY_AGE_MS = 2000;

function encodeGuestDomain(body: unknown): unknown {
  const { guestEmail }: { guestEmail?: unknown } = Object(body) as object;
  if (typeof guestEmail !== 'string') return body;
  return { ...(body as object), guestEmail: encodeEmailDomain(guestEmail) };
}

async function getRefreshedLink(
  dependencies: Dependencies,
  slug: string,
  maxAgeMs?: number,
): Promise<PublicLink> {
  const publicLink = await findLinkBySlug(dependencies, slug);
  if (!publicLink) throw new DomainError('not_found', 'slug: no bookingLink has this slug.');
  if (isLinkAccepting(publicLink.loader.records, publicLink.link)) {
    await refreshProviders(dependencies, publicLink.owner.id, maxAgeMs);
  }
  return publicLink;
}

export function createGuestApiRouter(dependencies: Dependencies): Router {
  const limitListings = createRateLimiter(dependencies, LISTINGS_PER_NETWORK);
  const limitRequestsByNetwork = createRateLimiter(dependencies, REQUESTS_PER_NETWORK);
  const limitRequestsByMailbox = createRateLimiter(dependencies, REQUESTS_PER_MAILBOX);
  const limitBookings = createRateLimiter(dependencies, BOOKINGS_PER_NETWORK);
  const router = Router();

  router.get('/v1/public/links/:slug/slots', async (request, response) => {
    await limitListings(getNetworkKey(request));
    const { link, loader } = await getRefreshedLink(dependencies, request.params.slug);
    assertLinkAccepting(loader.records, link);
    await assertBookingNotSuspended(loader.tx);
    await loadSlotRecords(loader, link);
    const slots = listBookingSlots(loader.records, link, loader.tx.now);
    response.json({ slots: slots.map(toInstantRange) });
  });

  router.post('/v1/public/links/:slug/bookings', async (request, response) => {
    const bookingRequest = parseInput(bookingRequestSchema, encodeGuestDomain(request.body));
    const { guestName, guestEmail } = bookingRequest;
    await limitRequestsByNetwork(getNetworkKey(request));
    await limitRequestsByMailbox(getMailboxKey(guestEmail));
    const { link, owner } = await getRefreshedLink(
      dependencies,
      request.params.slug,
      MAX_BOOKING_COPY_AGE_MS,
    );
    const { refundRequest } = await limitBookings(`${link.id} ${getNetworkKey(request)}`);
    const slot = await runUserTransaction(dependencies, owner.id, async (tx) => {
      const bookedSlot = await bookSlot(
        tx,
        link.id,
        bookingRequest,
        request.get('Idempotency-Key'),
      );
      await assertGuestWithinLimit(tx, dependencies.config, { linkId: link.id, guestEmail });
      return bookedSlot;
    }).catch(async (error: unknown) => {
      await refundRequest();
      throw error;
    });
    response.status(201).json({
      start: slot.start,
      end: slot.end,
      guestName,
      guestEmail,
      status: slot.status,
      confirmationPath: getGuestPath(slot),
    });
  });

  return router;
}
