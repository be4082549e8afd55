import type { DayWindow, Instant } from '../../time/types.ts';

export const OFFER_STATUSES = ['open', 'accepted', 'closed'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

/** One sent message of open slots. */
export type SlotOffer = {
  id: string;
  userId: string;
  /** The recipient, in the user's words. */
  label: string | null;
  /** The slots as picked, before any joining. */
  slots: { start: Instant; end: Instant }[];
  durationMin: number;
  /** Whether adjacent slots merge into ranges, and a slot longer than `durationMin` is one. */
  isJoined: boolean;
  /** An empty list means the user's working hours. */
  windows: DayWindow[];
  includesWeekends: boolean;
  recipientTimeZone: string | null;
  message: string;
  status: OfferStatus;
  /** Applies only while `status` is `open`, so reopening an offer restores an unexpired hold. */
  holdUntil: Instant | null;
  /** The event that acceptance wrote; null unless `status` is `accepted`. */
  eventId: string | null;
  sentAt: Instant;
};
