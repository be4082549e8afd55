import { countDaysBetween } from '../time/dates.ts';
import { mergeIntervals } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { selectSpreadSlots, type SlotCandidate } from './slotSpread.ts';
import type { ShareSlot, SlotDay, SlotSearch } from './types.ts';

export const PRESELECTED_SLOT_COUNT = 3;
/** The least time from now to a slot that Daylark proposes. The user can pick an earlier one. */
export const MIN_NOTICE_MIN = 60;

export function isPreselectable(slot: ShareSlot): boolean {
  return slot.isProposable && !slot.isRecipientNight;
}

/** The stretches of `day` that can be offered whole, in time order. */
export function listOpenStretches({ slots }: SlotDay): Interval[] {
  return mergeIntervals(slots.filter(isPreselectable));
}

/** A cost alone would not exclude them, because the selection first maximizes the slot count. */
function excludeUnusualStarts(candidates: SlotCandidate[]): SlotCandidate[] {
  const usualCandidates = candidates.filter(({ slot }) => !slot.isUnusualStart);
  return usualCandidates.some(({ slot }) => slot.offer === null) ? usualCandidates : candidates;
}

/**
 * The slots that a new message starts with, in time order. The result is empty, although `days`
 * has slots, when each of them is too soon, held, or in the recipient's night.
 */
export function preselectSlots(days: readonly SlotDay[], { now, query }: SlotSearch): Interval[] {
  const [firstDay] = days;
  if (!firstDay) return [];
  // `days` may have been listed before `now`.
  const earliestStart = now + MIN_NOTICE_MIN * MINUTE_MS;
  const candidates = days.flatMap(({ date, slots }) => {
    const dayOffset = countDaysBetween(firstDay.date, date);
    return slots
      .filter((slot) => isPreselectable(slot) && slot.start >= earliestStart)
      .map((slot) => ({ slot, dayOffset }));
  });
  const slots = selectSpreadSlots(
    excludeUnusualStarts(candidates),
    query.preselectionCount ?? PRESELECTED_SLOT_COUNT,
  );
  return slots.map(({ start, end }) => ({ start, end }));
}
