import { listAwayQuestions } from '../availability/awayQuestions.ts';
import { getBusyIntervals, getUnavailableIntervals } from '../availability/busyIntervals.ts';
import { findOpenSlots } from '../availability/openSlots.ts';
import { listOfferSlots } from '../offers/offerSlots.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import type { BookingLink } from '../schemas/entities/booking.ts';
import { containsInterval, padInterval, subtractIntervals, toInterval } from '../time/intervals.ts';
import type { Interval, LocalDate } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { getDateRangeInterval, toLocalDate } from '../time/zones.ts';

/** The fields that determine a link's slots, which an unsaved form also has. */
export type BookingRules = Pick<
  BookingLink,
  | 'durationMin'
  | 'windowDays'
  | 'bufferMin'
  | 'minNoticeMin'
  | 'maxBookingsPerDay'
  | 'hours'
  | 'offerId'
> & { id?: string };

function listSlotsOfOffer(records: Pick<RecordSet, 'slotOffer'>, offerId: string): Interval[] {
  const offer = records.slotOffer.get(offerId);
  return offer ? listOfferSlots(offer) : [];
}

/** The interval that contains every slot of `link`. It is empty when the notice exceeds it. */
export function getBookingRange(
  records: Pick<RecordSet, 'user' | 'slotOffer'>,
  link: BookingRules,
  now: number,
): Interval {
  const { timeZone } = getUser(records);
  const start = now + link.minNoticeMin * MINUTE_MS;
  const intervals = link.offerId
    ? listSlotsOfOffer(records, link.offerId)
    : [getDateRangeInterval(toLocalDate(now, timeZone), link.windowDays, timeZone)];
  return { start, end: Math.max(start, ...intervals.map(({ end }) => end)) };
}

/** The dates on which `link` has reached its `maxBookingsPerDay`. */
function listFullDates(records: RecordSet, { id, maxBookingsPerDay }: BookingRules): LocalDate[] {
  if (maxBookingsPerDay === null) return [];
  const { timeZone } = getUser(records);
  const countsByDate = new Map<LocalDate, number>();
  records.booking.forEach(({ linkId, status, start }) => {
    if (linkId !== id || status !== 'confirmed') return;
    const date = toLocalDate(Date.parse(start), timeZone);
    countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);
  });
  return [...countsByDate].filter(([, count]) => count >= maxBookingsPerDay).map(([date]) => date);
}

/** The free slots of `link` in time order, whether or not it is accepting bookings. */
export function listBookingSlots(records: RecordSet, link: BookingRules, now: number): Interval[] {
  const { durationMin, bufferMin, hours: weeklyHours, offerId } = link;
  const range = getBookingRange(records, link, now);
  const bufferMs = bufferMin * MINUTE_MS;
  // Holds do not apply to an offer's link: a time offered to two people goes to the first answer.
  const busyIntervals = offerId
    ? getBusyIntervals(records, padInterval(range, bufferMs))
    : getUnavailableIntervals(records, { range, now, bufferMin });
  // A booking blocks even when its event is marked free or its calendar is ignored.
  records.booking.forEach((booking) => {
    if (booking.status === 'confirmed') busyIntervals.push(toInterval(booking));
  });

  if (offerId) {
    const openIntervals = subtractIntervals([range], busyIntervals, bufferMs);
    return listSlotsOfOffer(records, offerId).filter((slot) =>
      openIntervals.some((interval) => containsInterval(interval, slot)),
    );
  }
  const { timeZone, breakHours } = getUser(records);
  const fullDays = listFullDates(records, link).map((date) =>
    getDateRangeInterval(date, 1, timeZone),
  );
  return findOpenSlots({
    now,
    timeZone,
    range,
    weeklyHours,
    breakHours,
    busyIntervals: [...busyIntervals, ...listAwayQuestions(records, range)],
    durationMin,
    bufferMin,
  }).filter(({ start }) => !fullDays.some((day) => day.start <= start && start < day.end));
}
