import type { RecordSet } from '../records/recordSet.ts';
import { DEFAULT_SLOT_QUERY, listHoldRisks, overlapsForecastSession } from '../sharing/index.ts';
import type { Interval } from '../time/index.ts';

type RiskSearch = { now: number; offer?: { id: string } };

/** A miss runs a forecast, which takes 50 ms on a large account, and each keystroke asks again. */
const riskCache = new WeakMap<RecordSet, Map<string, boolean>>();

/** Whether a task that can be finished in time no longer could, once `slots` are taken. */
export function risksDeadline(
  records: RecordSet,
  slots: readonly Interval[],
  { now, offer }: RiskSearch,
): boolean {
  const results = riskCache.get(records) ?? new Map<string, boolean>();
  const key = JSON.stringify([now, offer?.id, slots]);
  const search = { query: DEFAULT_SLOT_QUERY, now, offerId: offer?.id };
  const isRisky = results.get(key) ?? listHoldRisks(records, slots, search).length > 0;
  riskCache.set(records, results.set(key, isRisky));
  return isRisky;
}

/** `selectSlots(candidates)`, or if that risks a deadline, its choice among those that no task uses. */
export function selectSafeSlots(
  records: RecordSet,
  candidates: Interval[],
  search: RiskSearch,
  selectSlots: (candidates: Interval[]) => Interval[],
): Interval[] {
  const slots = selectSlots(candidates);
  if (slots.length === 0 || !risksDeadline(records, slots, search)) return slots;
  return selectSlots(
    candidates.filter((slot) => !overlapsForecastSession(records, slot, search.now)),
  );
}
