import { type RecordSet, selectByField } from '../records/recordSet.ts';
import type { SlotOffer } from '../schemas/entities/offer.ts';
import { addDays } from '../time/dates.ts';
import { intervalsOverlap, toInstant } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { HOUR_MS } from '../time/units.ts';
import { getWorkDay, type WorkSettings } from '../time/workWeek.ts';
import { getDayInterval, toLocalDate } from '../time/zones.ts';
import { listOfferLines } from './offerSlots.ts';

export const HOLD_HOURS = 48;

export type Hold = Interval & { offer: SlotOffer };
export type OfferedSlot = Hold & { isHeld: boolean };

type OfferRecords = Pick<RecordSet, 'slotOffer'>;
type OfferSearch = { range: Interval; now: number };

/** `HOLD_HOURS` after `sentTime`, not counting the user's days off. Epoch ms. */
export function getHoldExpiry(sentTime: number, user: WorkSettings): number {
  const { timeZone } = user;
  let remainingMs = HOLD_HOURS * HOUR_MS;
  for (let date = toLocalDate(sentTime, timeZone); ; date = addDays(date, 1)) {
    if (!getWorkDay(date, user).isWorkDay) continue;
    const day = getDayInterval(date, timeZone);
    const expiry = Math.max(sentTime, day.start) + remainingMs;
    if (expiry <= day.end) return expiry;
    remainingMs = expiry - day.end;
  }
}

export function isOfferHeld({ status, holdUntil }: SlotOffer, now: number): boolean {
  return status === 'open' && holdUntil !== null && Date.parse(holdUntil) > now;
}

/** The lines of open offers that overlap `range` and have not ended, held or not, by start. */
export function listOfferedSlots(
  records: OfferRecords,
  { range, now }: OfferSearch,
): OfferedSlot[] {
  const nowInstant = toInstant(now);
  const currentOffers = selectByField(records.slotOffer, 'status', ['open']).filter(({ slots }) =>
    slots.some(({ end }) => end > nowInstant),
  );
  return currentOffers
    .flatMap((offer) => {
      const isHeld = isOfferHeld(offer, now);
      return listOfferLines(offer)
        .filter((line) => line.end > now && intervalsOverlap(line, range))
        .map((line) => ({ ...line, offer, isHeld }));
    })
    .sort(
      (first, second) => first.start - second.start || (first.offer.id < second.offer.id ? -1 : 1),
    );
}

export function listHolds(records: OfferRecords, search: OfferSearch): Hold[] {
  return listOfferedSlots(records, search).filter(({ isHeld }) => isHeld);
}
