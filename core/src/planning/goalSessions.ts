import { BUFFER_MIN, generateSlots } from '../availability/openSlots.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import type { Goal } from '../schemas/entities/life.ts';
import { addDays, getWeekStart, listDates } from '../time/dates.ts';
import { subtractIntervals } from '../time/intervals.ts';
import type { Interval, LocalDate } from '../time/types.ts';
import { MINUTE_MS, WEEK_DAY_COUNT } from '../time/units.ts';
import { getWorkDate, getWorkDay } from '../time/workWeek.ts';
import { getGoalProgress, listGoalBlocks } from './goalProgress.ts';
import { findDayIntervals, getDayContext, isDayUsable } from './planDay.ts';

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

type GoalDay = { openIntervals: Interval[]; sessionCount: number };

function listGoalDays(
  records: RecordSet,
  { goal, now, weekStart }: { goal: SessionGoal; now: number; weekStart: LocalDate },
): GoalDay[] {
  const user = getUser(records);
  const today = getWorkDate(now, user);
  return listDates(weekStart, WEEK_DAY_COUNT)
    .filter((date) => isDayUsable(getWorkDay(date, user), goal.windows))
    .filter((date) => date >= today && (goal.deadline === null || date <= goal.deadline))
    .map((date) => ({
      openIntervals: findDayIntervals(getDayContext(records, { now, date }), goal.windows),
      sessionCount: listGoalBlocks(records, goal, { firstDate: date, dayCount: 1 }).length,
    }));
}

/** Covers `targetMin` by repeatedly taking the earliest slot among the least used days. */
function distributeSessions(
  goalDays: readonly GoalDay[],
  sessionMin: number,
  targetMin: number,
): Interval[] {
  let days = goalDays.map((day) => ({ ...day }));
  const sessions: Interval[] = [];
  while (days.length > 0 && sessions.length * sessionMin < targetMin) {
    const day = days.reduce((best, other) =>
      other.sessionCount < best.sessionCount ? other : best,
    );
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

  const days = listGoalDays(records, { goal, now, weekStart });
  const slots = distributeSessions(days, sessionMin, remainingMin);
  const sessions = slots.map((slot) => ({ ...slot, isNextWeek: false }));

  // Sessions already booked next week count, so a confirmed overflow is not proposed again.
  const nextWeekStart = addDays(weekStart, WEEK_DAY_COUNT);
  const { doneMin, scheduledMin } = getGoalProgress(records, goal, nextWeekStart);
  const overflowMin = remainingMin - slots.length * sessionMin - doneMin - scheduledMin;
  if (overflowMin > 0) {
    const nextWeekDays = listGoalDays(records, { goal, now, weekStart: nextWeekStart });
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
