import type { ClockFormat, Instant, WeeklyHours } from '../../time/types.ts';

export const BOOKING_STATUSES = ['confirmed', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const BOOKING_PARTIES = ['owner', 'guest'] as const;
export type BookingParty = (typeof BOOKING_PARTIES)[number];

export type BookingLink = {
  id: string;
  userId: string;
  /** Empty in the app's optimistic view, until the server has generated it. */
  slug: string;
  title: string;
  durationMin: number;
  /** The number of dates with slots, counting from today in the owner's zone. */
  windowDays: number;
  bufferMin: number;
  minNoticeMin: number;
  /** Limits the confirmed bookings that start on one date in the owner's zone. Null is no limit. */
  maxBookingsPerDay: number | null;
  hours: WeeklyHours;
  calendarId: string;
  active: boolean;
  /**
   * Set on a single-use link, whose slots are this offer's rather than those of `hours`. The link
   * precedes the offer, because its URL is part of the offer's message.
   */
  offerId: string | null;
  createdAt: Instant;
};

export type Booking = {
  id: string;
  /** A booking outlives its link. */
  linkId: string;
  /** The link's title at the time of booking. */
  title: string;
  guestName: string;
  guestEmail: string;
  guestTimeZone: string;
  guestClockFormat: ClockFormat;
  start: Instant;
  end: Instant;
  status: BookingStatus;
  /** Null unless `status` is `cancelled`. */
  cancelledBy: BookingParty | null;
  /** Remains after the event is deleted, so that undoing the deletion restores the booking. */
  eventId: string;
  createdAt: Instant;
};
