import { findConflicts, type ScheduleItem } from '../availability/scheduleItems.ts';
import { filterRecords, type RecordSet } from '../records/recordSet.ts';
import type { SlotOffer } from '../schemas/entities/offer.ts';
import { intervalsOverlap } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { listLineSlots, listOfferLines } from './offerSlots.ts';

export type SlotStatus = 'free' | 'taken' | 'past';

export type SlotAvailability = { status: SlotStatus; conflicts: ScheduleItem[] };

/** One line of a message. A joined range is `free`, despite `conflicts`, while any start is. */
export type OfferOption = Interval & SlotAvailability & { freeSlots: Interval[] };

/** Only an overlap with busy time takes a slot: buffers and holds do not. */
export function getSlotStatus(records: RecordSet, slot: Interval, now: number): SlotAvailability {
  if (slot.start < now) return { status: 'past', conflicts: [] };
  const conflicts = findConflicts(records, slot);
  return { status: conflicts.length > 0 ? 'taken' : 'free', conflicts };
}

/** Each line of the message, in time order. The offer's own event is not a conflict. */
export function listOfferOptions(records: RecordSet, offer: SlotOffer, now: number): OfferOption[] {
  return listOfferLines(offer).map((line) => {
    const futureSlots = listLineSlots(offer, line).filter(({ start }) => start >= now);
    const [firstSlot] = futureSlots;
    if (!firstSlot) return { ...line, status: 'past', conflicts: [], freeSlots: [] };
    const conflicts = findConflicts(
      records,
      { start: firstSlot.start, end: line.end },
      { ignoredEventId: offer.eventId },
    );
    const freeSlots = futureSlots.filter(
      (slot) => !conflicts.some((conflict) => intervalsOverlap(conflict, slot)),
    );
    return { ...line, status: freeSlots.length > 0 ? 'free' : 'taken', conflicts, freeSlots };
  });
}

/** Whether `offer` is open and has a slot that has not started. */
export function isOfferAwaiting({ status, slots }: SlotOffer, now: number): boolean {
  return status === 'open' && slots.some(({ start }) => Date.parse(start) >= now);
}

/** Newest first. Ties fall back to `id`, because record tables have no stable order. */
export function compareOffers(first: SlotOffer, second: SlotOffer): number {
  return Date.parse(second.sentAt) - Date.parse(first.sentAt) || (first.id < second.id ? -1 : 1);
}

export function listAwaitingOffers(
  records: Pick<RecordSet, 'slotOffer'>,
  now: number,
): SlotOffer[] {
  return filterRecords(records.slotOffer, (offer) => isOfferAwaiting(offer, now)).sort(
    compareOffers,
  );
}
