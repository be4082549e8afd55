import { getUser, type RecordSet } from '../records/recordSet.ts';
import type { BookingLink } from '../schemas/entities/booking.ts';
import { isWithinLimit } from '../schemas/limits.ts';

export const BOOKING_LINK_DEFAULTS = {
  durationMin: 30,
  windowDays: 14,
  bufferMin: 10,
  minNoticeMin: 0,
  /** Eight hours of 15-minute meetings. */
  maxBookingsPerDay: 32,
  active: true,
} as const;

/** The URL of the guest's page. */
export function getBookingUrl(apiUrl: string, slug: string): string {
  return `${apiUrl.replace(/\/$/, '')}/book/${slug}`;
}

/** Whether `link` is active, its owner has Pro and, for a single-use link, its offer is open. */
export function isLinkAccepting(
  records: Pick<RecordSet, 'user' | 'slotOffer'>,
  link: Pick<BookingLink, 'active' | 'offerId'>,
): boolean {
  if (!link.active || !isWithinLimit(getUser(records).tier, 'bookingLinks', 0)) return false;
  return link.offerId === null || records.slotOffer.get(link.offerId)?.status === 'open';
}
