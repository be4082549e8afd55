import { generateSlots } from '../availability/openSlots.ts';
import type { SlotOffer } from '../schemas/entities/offer.ts';
import { containsInterval, getDurationMin, mergeIntervals, toInterval } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';

/** Sorts by start. Of several slots with one start, the last remains. */
function sortDistinctSlots(slots: readonly Interval[]): Interval[] {
  const slotsByStart = new Map(slots.map((slot) => [slot.start, slot]));
  return [...slotsByStart.values()].sort((first, second) => first.start - second.start);
}

/** The slots as picked, in time order. A picked range gives every quarter hour that fits. */
export function listOfferSlots({ slots, isJoined, durationMin }: SlotOffer): Interval[] {
  const expandRange = (slot: Interval): Interval[] =>
    isJoined && getDurationMin(slot) > durationMin ? generateSlots([slot], durationMin) : [slot];
  return sortDistinctSlots(slots.map(toInterval).flatMap(expandRange));
}

/** The interval of each line of the offer's message, in time order. */
export function listOfferLines({ slots, isJoined }: SlotOffer): Interval[] {
  const intervals = slots.map(toInterval);
  return isJoined ? mergeIntervals(intervals) : sortDistinctSlots(intervals);
}

/** The slots of one line: for a joined range, its selected slots and every quarter hour that fits. */
export function listLineSlots(offer: SlotOffer, line: Interval): Interval[] {
  if (!offer.isJoined) return [line];
  const selectedSlots = listOfferSlots(offer).filter((slot) => containsInterval(line, slot));
  return sortDistinctSlots([...generateSlots([line], offer.durationMin), ...selectedSlots]);
}

/** The slot that accepting `start` takes. A joined range offers every start whose slot fits. */
export function findOfferedSlot(offer: SlotOffer, start: number): Interval | undefined {
  const listedSlot = listOfferSlots(offer).find((slot) => slot.start === start);
  if (listedSlot || !offer.isJoined) return listedSlot;
  const slot = { start, end: start + offer.durationMin * MINUTE_MS };
  return listOfferLines(offer).some((line) => containsInterval(line, slot)) ? slot : undefined;
}
