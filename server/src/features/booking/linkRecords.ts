import {
  type BookingLink,
  DAY_MS,
  getBookingRange,
  getBookingUrl,
  isLinkAccepting,
  MINUTE_MS,
  padInterval,
  type User,
} from '@daylark/core';
import { eq, type SQL } from 'drizzle-orm';

import { ENTITY_TABLES } from '../../db/entityTables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { refreshStaleAccounts } from '../calendarSync/index.ts';
import { loadUnavailableTime } from '../edits/loadUnavailableTime.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { users } from '../users/tables.ts';
import { hasSuspendedLinks } from './staleCalendars.ts';
import { bookingLinks } from './tables.ts';

const SLUG_PATTERN = /^[\w-]{8,32}$/;

const REFRESH_TIMEOUT_MS = 2500;

/** `loader` reads without the owner's lock, and already holds what `isLinkAccepting` needs. */
export type PublicLink = { link: BookingLink; owner: User; loader: RecordLoader };

async function findPublicLink(
  { clock, database }: Dependencies,
  condition: SQL,
): Promise<PublicLink | undefined> {
  const [row] = await database
    .select({
      link: ENTITY_TABLES.bookingLink.recordColumns,
      owner: ENTITY_TABLES.user.recordColumns,
    })
    .from(bookingLinks)
    .innerJoin(users, eq(users.id, bookingLinks.userId))
    .where(condition);
  if (!row) return undefined;
  const { link, owner } = row as Omit<PublicLink, 'loader'>;
  const loader = new RecordLoader({ db: database, user: owner, now: clock.now() });
  await loader.loadByIds('slotOffer', [link.offerId]);
  return { link, owner, loader };
}

export async function findLinkBySlug(
  dependencies: Dependencies,
  slug: string,
): Promise<PublicLink | undefined> {
  if (!SLUG_PATTERN.test(slug)) return undefined;
  return findPublicLink(dependencies, eq(bookingLinks.slug, slug));
}

/** Loads what `listBookingSlots` reads. `loader` must already hold the link's offer. */
export async function loadSlotRecords(loader: RecordLoader, link: BookingLink): Promise<void> {
  const range = getBookingRange(loader.records, link, loader.tx.now);
  await Promise.all([
    loadUnavailableTime(loader, range, { bufferMin: link.bufferMin }),
    // The daily maximum counts the bookings of whole dates, which can last 25 hours.
    loader.loadRange('booking', padInterval(range, 2 * DAY_MS)),
  ]);
}

/** If a provider fails or exceeds the timeout, its cached events apply. */
export async function refreshProviders(
  dependencies: Dependencies,
  userId: string,
  maxAgeMs = MINUTE_MS,
): Promise<void> {
  await refreshStaleAccounts(dependencies, userId, { maxAgeMs, timeoutMs: REFRESH_TIMEOUT_MS });
}

/** Whether a guest can book. It waits for the providers only if the answer would be no. */
export async function isLinkOpen(
  dependencies: Dependencies,
  { link, owner, loader }: PublicLink,
): Promise<boolean> {
  if (!isLinkAccepting(loader.records, link)) return false;
  if (!(await hasSuspendedLinks(loader.tx))) return true;
  await refreshProviders(dependencies, owner.id);
  return !(await hasSuspendedLinks(loader.tx));
}

/** The link's URL, provided that the link still exists and accepts bookings. */
export async function findRebookingUrl(
  dependencies: Dependencies,
  linkId: string,
): Promise<string | undefined> {
  const publicLink = await findPublicLink(dependencies, eq(bookingLinks.id, linkId));
  if (!publicLink || !(await isLinkOpen(dependencies, publicLink))) return undefined;
  return getBookingUrl(dependencies.config.publicUrl, publicLink.link.slug);
}
