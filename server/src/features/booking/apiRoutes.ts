import {
  assertLinkAccepting,
  bookingRequestSchema,
  DomainError,
  isLinkAccepting,
  listBookingSlots,
  MINUTE_MS,
  parseInput,
  toInstantRange,
} from '@daylark/core';
import { Router } from 'express';

import { runUserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import { getMailboxKey, getNetworkKey } from '../../http/rateLimitKeys.ts';
import { refreshStaleAccounts } from '../calendarSync/index.ts';
import { bookSlot } from './bookSlot.ts';
import { getGuestPath } from './guestBooking.ts';
import { findLinkBySlug, loadSlotRecords, type PublicLink } from './linkRecords.ts';

const PROVIDER_REFRESH = { maxAgeMs: MINUTE_MS, timeoutMs: 2500 };

const LISTINGS_PER_IP = { name: 'booking-slots-ip', maxRequests: 300, windowMin: 15 };
const BOOKINGS_PER_IP = { name: 'booking-ip', maxRequests: 30, windowMin: 60 };
const BOOKINGS_PER_EMAIL = { name: 'booking-email', maxRequests: 10, windowMin: 60 };

/** If a provider fails or exceeds the timeout, its cached events apply. */
async function getRefreshedLink(dependencies: Dependencies, slug: string): Promise<PublicLink> {
  const publicLink = await findLinkBySlug(dependencies, slug);
  if (!publicLink) throw new DomainError('not_found', 'slug: no bookingLink has this slug.');
  if (isLinkAccepting(publicLink.loader.records, publicLink.link)) {
    await refreshStaleAccounts(dependencies, publicLink.owner.id, PROVIDER_REFRESH);
  }
  return publicLink;
}

export function createGuestApiRouter(dependencies: Dependencies): Router {
  const limitListingsByIp = createRateLimiter(dependencies, LISTINGS_PER_IP);
  const limitBookingsByIp = createRateLimiter(dependencies, BOOKINGS_PER_IP);
  const limitBookingsByEmail = createRateLimiter(dependencies, BOOKINGS_PER_EMAIL);
  const router = Router();

  router.get('/v1/public/links/:slug/slots', async (request, response) => {
    await limitListingsByIp(getNetworkKey(request));
    const { link, loader } = await getRefreshedLink(dependencies, request.params.slug);
    assertLinkAccepting(loader.records, link);
    await loadSlotRecords(loader, link);
    const slots = listBookingSlots(loader.records, link, loader.tx.now);
    response.json({ slots: slots.map(toInstantRange) });
  });

  router.post('/v1/public/links/:slug/bookings', async (request, response) => {
    const bookingRequest = parseInput(bookingRequestSchema, request.body);
    const { guestName, guestEmail } = bookingRequest;
    await limitBookingsByIp(getNetworkKey(request));
    await limitBookingsByEmail(getMailboxKey(guestEmail));
    const { link, owner } = await getRefreshedLink(dependencies, request.params.slug);
    const slot = await runUserTransaction(dependencies, owner.id, (tx) =>
      bookSlot(tx, link.id, bookingRequest, request.get('Idempotency-Key')),
    );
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
