import { BUFFER_MIN, generateSlots } from '../availability/openSlots.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import type { Goal } from '../schemas/entities/life.ts';
import { addDays, countDaysBetween, getWeekStart } from '../time/dates.ts';
import { subtractIntervals } from '../time/intervals.ts';
import type { Interval, LocalDate } from '../time/types.ts';
import { MINUTE_MS, WEEK_DAY_COUNT } from '../time/units.ts';
import { getWorkDate } from '../time/workWeek.ts';
import { getGoalProgress, listGoalBlocks } from './goalProgress.ts';
import { findDayIntervals, isDayUsable, listWorkloadDays, type WorkloadDay } from './planDay.ts';

const SHORTER_SESSION_MINS = [180, 120, 90, 60, 45, 30, 15];
const SHORTER_SESSION_COUNT = 3;

type SessionGoal = Pick<Goal, 'id' | 'weeklyTargetMin' | 'sessionMin' | 'windows' | 'deadline'>;

export type GoalSession = Interval & { isNextWeek: boolean };

export type GoalProposal = {
  /**
   * - `fits`: at least one session is in this week.
   * - `noFreeTime`: nothing fits this week; `sessions` may still hold some in next week.
   * - `bookedNextWeek`: nothing fits this week, and next week's sessions cover the remainder.
   * - `targetMet` and `pastDeadline`: there is nothing to propose.
   */
  outcome: 'fits' | 'noFreeTime' | 'bookedNextWeek' | 'targetMet' | 'pastDeadline';
  /** In time order. */
  sessions: GoalSession[];
  /** How far the goal is short of this week's target, before `sessions`. */
  remainingMin: number;
  /** The part of `remainingMin` that neither `sessions` nor next week's bookings cover. */
  shortfallMin: number;
  /** When nothing fits this week, the session lengths that do fit this week, longest first. */
  shorterSessionMins: number[];
};

/** `sessionCount` is the number of the goal's booked sessions on that day. */
type GoalDay = { isOpen: boolean; openIntervals: Interval[]; sessionCount: number };

function countBits(mask: number): number {
  return mask === 0 ? 0 : 1 + countBits(mask & (mask - 1));
}

/**
 * The indexes of `count` open days without a session, or of all if there are fewer. The choice has
 * the fewest and shortest runs of consecutive sessions, and then the earliest days.
 */
function selectSpreadDays(days: readonly GoalDay[], sessionMin: number, count: number): number[] {
  // The first day has the highest bit, so a larger mask has earlier days.
  const toBit = (index: number): number => 1 << (days.length - 1 - index);
  const toMask = (isIncluded: (day: GoalDay) => boolean): number =>
    days.reduce((mask, day, index) => (isIncluded(day) ? mask | toBit(index) : mask), 0);
  const bookedMask = toMask(({ sessionCount }) => sessionCount > 0);
  const openMask =
    ~bookedMask & toMask((day) => generateSlots(day.openIntervals, sessionMin).length > 0);
  const dayCount = Math.min(count, countBits(openMask));
  let best = { mask: 0, runCost: Infinity };
  for (let mask = openMask; mask > 0; mask = (mask - 1) & openMask) {
    if (countBits(mask) !== dayCount) continue;
    const pairs = (mask | bookedMask) & ((mask | bookedMask) >> 1);
    const runCost = countBits(pairs) + countBits(pairs & (pairs >> 1));
    if (runCost < best.runCost) best = { mask, runCost };
  }
  return days.flatMap((_day, index) => (best.mask & toBit(index) ? [index] : []));
}

/** `days` with the day before them, which counts only for its booked sessions. */
function listGoalDays(
  records: RecordSet,
  goal: SessionGoal,
  days: readonly WorkloadDay[],
): GoalDay[] {
  const countSessions = (firstDate: LocalDate): number =>
    listGoalBlocks(records, goal, { firstDate, dayCount: 1 }).length;
  const goalDays = days.map((day) => {
    const isOpen = isDayUsable(day, goal.windows) && day.date <= (goal.deadline ?? day.date);
    const openIntervals = isOpen ? findDayIntervals(day, goal.windows) : [];
    return { isOpen, openIntervals, sessionCount: countSessions(day.date) };
  });
  const sessionCount = days[0] ? countSessions(addDays(days[0].date, -1)) : 0;
  return [{ isOpen: false, openIntervals: [], sessionCount }, ...goalDays];
}

/** The number of days from `date` to its week's Sunday. */
export function countWeekDaysLeft(date: LocalDate): number {
  return WEEK_DAY_COUNT - countDaysBetween(getWeekStart(date), date);
}

/** Whether the first of `days`, which end on a Sunday, is one of the goal's days this week. */
export function isSessionDue(
  records: RecordSet,
  goal: SessionGoal & { remainingMin: number },
  days: readonly WorkloadDay[],
): boolean {
  const count = Math.ceil(goal.remainingMin / goal.sessionMin);
  const goalDays = listGoalDays(records, goal, days);
  const { isOpen, sessionCount } = goalDays[1] as GoalDay;
  if (!isOpen || sessionCount > 0) return false;
  const indexes = selectSpreadDays(goalDays, goal.sessionMin, count);
  return indexes.includes(1) || indexes.length < count;
}

/** Covers `targetMin` with the earliest slots of spread days, then of the least used days. */
function distributeSessions(
  goalDays: readonly GoalDay[],
  sessionMin: number,
  targetMin: number,
): Interval[] {
  const count = Math.ceil(targetMin / sessionMin);
  let days = goalDays.map((day) => ({ ...day }));
  const spreadDays = selectSpreadDays(days, sessionMin, count).map((index) => days[index]);
  const sessions: Interval[] = [];
  while (days.length > 0 && sessions.length < count) {
    const day =
      spreadDays.pop() ??
      days.reduce((best, other) => (other.sessionCount < best.sessionCount ? other : best));
    const [slot] = generateSlots(day.openIntervals, sessionMin);
    if (slot) {
      sessions.push(slot);
      day.sessionCount += 1;
      day.openIntervals = subtractIntervals(day.openIntervals, [slot], BUFFER_MIN * MINUTE_MS);
    } else {
      days = days.filter((other) => other !== day);
    }
  }
  return sessions.sort((first, second) => first.start - second.start);
}

/** "Find time": sessions that cover what is left of this week's target, overflowing to next week. */
export function proposeGoalSessions(
  records: RecordSet,
  options: { goal: SessionGoal; now: number; sessionMin?: number },
): GoalProposal {
  const { goal, now, sessionMin = goal.sessionMin } = options;
  const today = getWorkDate(now, getUser(records));
  const weekStart = getWeekStart(today);
  const { remainingMin } = getGoalProgress(records, goal, weekStart);
  const isPastDeadline = goal.deadline !== null && goal.deadline < today;
  if (isPastDeadline || remainingMin === 0) {
    const outcome = isPastDeadline ? 'pastDeadline' : 'targetMet';
    return { outcome, sessions: [], remainingMin, shortfallMin: 0, shorterSessionMins: [] };
  }

  const listDaysFrom = (date: LocalDate): GoalDay[] =>
    listGoalDays(
      records,
      goal,
      listWorkloadDays(records, { now, date, dayCount: countWeekDaysLeft(date) }),
    );
  const days = listDaysFrom(today);
  const slots = distributeSessions(days, sessionMin, remainingMin);
  const sessions = slots.map((slot) => ({ ...slot, isNextWeek: false }));

  // Sessions already booked next week count, so a confirmed overflow is not proposed again.
  const nextWeekStart = addDays(weekStart, WEEK_DAY_COUNT);
  const { doneMin, scheduledMin } = getGoalProgress(records, goal, nextWeekStart);
  const overflowMin = remainingMin - slots.length * sessionMin - doneMin - scheduledMin;
  if (overflowMin > 0) {
    const nextWeekDays = listDaysFrom(nextWeekStart);
    const nextWeekSlots = distributeSessions(nextWeekDays, sessionMin, overflowMin);
    sessions.push(...nextWeekSlots.map((slot) => ({ ...slot, isNextWeek: true })));
  }
  const shortfallMin = Math.max(0, overflowMin - (sessions.length - slots.length) * sessionMin);
  const proposal = { sessions, remainingMin, shortfallMin };
  if (slots.length > 0) return { ...proposal, outcome: 'fits', shorterSessionMins: [] };

  const openIntervals = days.flatMap((day) => day.openIntervals);
  const shorterSessionMins = SHORTER_SESSION_MINS.filter(
    (durationMin) => generateSlots(openIntervals, durationMin).length > 0,
  ).slice(0, SHORTER_SESSION_COUNT);
  const outcome = overflowMin > 0 ? 'noFreeTime' : 'bookedNextWeek';
  return { ...proposal, outcome, shorterSessionMins };
}
