import { BUFFER_MIN } from '../availability/openSlots.ts';
import { listTaskRisks, type TaskRisk } from '../planning/taskRisks.ts';
import { getWorkload, type Workload } from '../planning/workload.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import type { SlotOffer } from '../schemas/entities/offer.ts';
import { intervalsOverlap, padInterval, toInstant, toInstantRange } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { DAY_MS, MINUTE_MS } from '../time/units.ts';
import { PRESELECTED_SLOT_COUNT, preselectSlots } from './preselection.ts';
import type { SlotDay, SlotSearch } from './types.ts';

const BUFFER_MS = BUFFER_MIN * MINUTE_MS;

function listSessionIntervals({ forecast }: Workload): Interval[] {
  return forecast.sessions.map((session) => padInterval(session, BUFFER_MS));
}

function overlapsAny(slot: Interval, intervals: readonly Interval[]): boolean {
  return intervals.some((interval) => intervalsOverlap(interval, slot));
}

/** Whether the forecast uses `slot` for a task. If not, taking `slot` puts no task at risk. */
export function overlapsForecastSession(records: RecordSet, slot: Interval, now: number): boolean {
  return overlapsAny(padInterval(slot, BUFFER_MS), getWorkload(records, { now }).forecast.sessions);
}

function addHold(records: RecordSet, slots: readonly Interval[], search: SlotSearch): RecordSet {
  const { query, now, offerId } = search;
  const offer: SlotOffer = {
    ...query,
    id: offerId ?? 'unsent',
    userId: getUser(records).id,
    label: null,
    slots: slots.map(toInstantRange),
    isJoined: false,
    message: '',
    status: 'open',
    holdUntil: toInstant(now + DAY_MS),
    eventId: null,
    sentAt: toInstant(now),
  };
  return { ...records, slotOffer: new Map(records.slotOffer).set(offer.id, offer) };
}

/** The tasks that can be finished in time now, but not once `slots` are held. */
export function listHoldRisks(
  records: RecordSet,
  slots: readonly Interval[],
  search: SlotSearch,
): TaskRisk[] {
  const workload = getWorkload(records, { now: search.now });
  const sessions = listSessionIntervals(workload);
  // The forecast's schedule stays valid unless a slot touches it.
  if (!slots.some((slot) => overlapsAny(slot, sessions))) return [];
  return listTaskRisks(addHold(records, slots, search), { now: search.now }).filter(
    ({ taskId, isBookedLate }) => !isBookedLate && !workload.forecast.availableMins.has(taskId),
  );
}

/** The open working time before the due time of a task that already lacks time. */
function listShortfallIntervals({ days, tasks, forecast }: Workload): Interval[] {
  const lateTasks = tasks.filter(({ id }) => (forecast.availableMins.get(id) ?? 0) > 0);
  const start = Math.min(...lateTasks.map(({ earliestTime }) => earliestTime));
  const end = Math.max(...lateTasks.map(({ dueTime }) => dueTime));
  return days
    .flatMap(({ isWorkDay, openIntervals }) => (isWorkDay ? openIntervals : []))
    .map((open) => ({ start: Math.max(start, open.start), end: Math.min(end, open.end) }))
    .filter((interval) => interval.start < interval.end);
}

export function excludeSlots(days: readonly SlotDay[], intervals: readonly Interval[]): SlotDay[] {
  return days.map((day) => {
    const dayIntervals = intervals.filter((interval) =>
      intervalsOverlap(interval, padInterval(day.range, DAY_MS)),
    );
    return { ...day, slots: day.slots.filter((slot) => !overlapsAny(slot, dayIntervals)) };
  });
}

/**
 * `preselectSlots` without the time that a deadline needs: holding the result together with
 * `keptSlots` puts no task at risk. It also spares a task that is already at risk, if it can.
 */
export function preselectSafeSlots(
  records: RecordSet,
  days: readonly SlotDay[],
  { keptSlots = [], ...search }: SlotSearch & { keptSlots?: readonly Interval[] },
): Interval[] {
  const workload = getWorkload(records, { now: search.now });
  const sessions = listSessionIntervals(workload);
  const shortfall = listShortfallIntervals(workload);
  const count = (search.query.preselectionCount ?? PRESELECTED_SLOT_COUNT) - keptSlots.length;
  const countedSearch = { ...search, query: { ...search.query, preselectionCount: count } };
  for (const excluded of [...(shortfall.length > 0 ? [shortfall] : []), []]) {
    const slots = preselectSlots(excludeSlots(days, excluded), countedSearch);
    if (slots.length === 0) continue;
    if (listHoldRisks(records, [...keptSlots, ...slots], search).length === 0) return slots;
  }
  return preselectSlots(excludeSlots(days, sessions), countedSearch);
}
