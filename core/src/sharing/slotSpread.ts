import { intervalsOverlap } from '../time/intervals.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units.ts';
import { COSTS } from './slotCost.ts';
import type { ShareSlot } from './types.ts';

/** `dayOffset` counts days from the first searched date to the slot's. */
export type SlotCandidate = { slot: ShareSlot; dayOffset: number };

const SAME_TIME_OF_DAY_MS = 30 * MINUTE_MS;
const SIMILAR_TIME_OF_DAY_MS = 3 * HOUR_MS;
/** Two slots that are close on one day give the recipient almost no choice. */
const MIN_GAP_MS = 30 * MINUTE_MS;
const SAME_DAY_SIMILARITY_FACTOR = 4;

function getSimilarityCost(first: SlotCandidate, second: SlotCandidate): number {
  const remainderMs = Math.abs(first.slot.start - second.slot.start) % DAY_MS;
  const distanceMs = Math.min(remainderMs, DAY_MS - remainderMs);
  const dayDistance = Math.abs(first.dayOffset - second.dayOffset);
  const cost =
    COSTS.similarTimeOfDay * Math.max(0, 1 - distanceMs / SIMILAR_TIME_OF_DAY_MS) +
    (distanceMs < SAME_TIME_OF_DAY_MS ? COSTS.sameTimeOfDay / Math.max(1, dayDistance) : 0);
  if (dayDistance > 0) return cost;
  const gapMs = Math.max(first.slot.start - second.slot.end, second.slot.start - first.slot.end);
  const adjacencyCost = gapMs < MIN_GAP_MS ? COSTS.adjacentSlot : 0;
  return COSTS.sameDay + adjacencyCost + cost * SAME_DAY_SIMILARITY_FACTOR;
}

/** The largest number of disjoint candidates that avoid `excludedSlot`, up to `maxCount`. */
function countDisjointSlots(
  candidates: readonly SlotCandidate[],
  maxCount: number,
  excludedSlot?: ShareSlot,
): number {
  let count = 0;
  let previousEnd = -Infinity;
  for (const { slot } of candidates) {
    if (count === maxCount) break;
    if (slot.start < previousEnd || (excludedSlot && intervalsOverlap(slot, excludedSlot)))
      continue;
    count += 1;
    previousEnd = slot.end;
  }
  return count;
}

/** The cheapest candidate that does not reduce how many of `missingCount` slots can be selected. */
function findNextCandidate(
  candidates: readonly SlotCandidate[],
  selection: readonly SlotCandidate[],
  missingCount: number,
): SlotCandidate | null {
  const laterCount = countDisjointSlots(candidates, missingCount) - 1;
  let bestCandidate: SlotCandidate | null = null;
  let bestCost = Infinity;
  for (const candidate of candidates) {
    let cost = candidate.slot.cost + candidate.dayOffset * COSTS.delayPerDay;
    for (const selected of selection) {
      if (cost < bestCost) cost += getSimilarityCost(candidate, selected);
    }
    if (cost >= bestCost) continue;
    if (countDisjointSlots(candidates, laterCount, candidate.slot) < laterCount) continue;
    bestCandidate = candidate;
    bestCost = cost;
  }
  return bestCandidate;
}

/**
 * Greedily selects up to `maxCount` disjoint slots that are cheap and differ in day and time of
 * day. `candidates` and the result are in time order.
 */
export function selectSpreadSlots(
  candidates: readonly SlotCandidate[],
  maxCount: number,
): ShareSlot[] {
  const selection: SlotCandidate[] = [];
  let remainder = candidates;
  while (selection.length < maxCount) {
    const candidate = findNextCandidate(remainder, selection, maxCount - selection.length);
    if (!candidate) break;
    selection.push(candidate);
    remainder = remainder.filter(({ slot }) => !intervalsOverlap(slot, candidate.slot));
  }
  return selection.map(({ slot }) => slot).sort((first, second) => first.start - second.start);
}
