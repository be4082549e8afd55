import { computeFreeTime } from '../availability/freeTime.ts';
import { SLOT_STEP_MIN } from '../availability/openSlots.ts';
import { filterRecords, getUser, type RecordSet } from '../records/recordSet.ts';
import { getWeekStart } from '../time/dates.ts';
import { getDurationMin, sumMinutes } from '../time/intervals.ts';
import type { LocalDate } from '../time/types.ts';
import { getWorkDayInterval } from '../time/workWeek.ts';
import { listBookedBlocks, sumBlockMinutes } from './bookedBlocks.ts';
import type { PlanGoal, PlannedBlock, PlanTask } from './dailyPlan.ts';
import { compareByCreation } from './dueDates.ts';
import { getGoalProgress } from './goalProgress.ts';
import { countWeekDaysLeft, isSessionDue } from './goalSessions.ts';
import type { WorkloadDay } from './planDay.ts';
import { getPlanItemId } from './planItems.ts';
import { MAX_SESSION_MIN } from './taskProgress.ts';
import type { Workload, WorkloadTask } from './workload.ts';
import { createShareGetter, MAX_SHARE_MIN } from './workShare.ts';

const LOAD_FRACTION = 2 / 3;
const MAX_LOAD_MIN = 6 * 60;

export type DemandOptions = {
  date: LocalDate;
  /** `lighter` halves the work ahead, and `fuller` lets it fill the day. */
  load?: 'lighter' | 'fuller';
  /** For a replan: blocks that `records` no longer holds. They replace the goals and work ahead. */
  carriedBlocks?: readonly PlannedBlock[];
};

function sumCarriedMinutes({ carriedBlocks = [] }: DemandOptions, id: string): number {
  return sumMinutes(carriedBlocks.filter((block) => getPlanItemId(block) === id));
}

export function listPlanGoals(
  records: RecordSet,
  options: DemandOptions,
  days: WorkloadDay[],
): PlanGoal[] {
  const { date, carriedBlocks } = options;
  const weekDays = days.slice(0, countWeekDaysLeft(date));
  return filterRecords(records.goal, ({ status }) => status === 'active')
    .sort(compareByCreation)
    .map((goal) => ({ ...goal, ...getGoalProgress(records, goal, getWeekStart(date)) }))
    .flatMap((goal) => {
      if (!carriedBlocks)
        return goal.remainingMin > 0 && isSessionDue(records, goal, weekDays) ? goal : [];
      const sessionMin = sumCarriedMinutes(options, goal.id);
      return sessionMin > 0 ? { ...goal, sessionMin, remainingMin: sessionMin } : [];
    });
}

/** The minutes of tasks that the day can still take before work ahead stops. */
export function getLoadMin(records: RecordSet, day: WorkloadDay): number {
  if (getUser(records).dailyTaskCapMin !== null) return day.taskCapMin;
  const { freeMin } = computeFreeTime(day);
  const loadMin = Math.min((freeMin + day.bookedMin) * LOAD_FRACTION, MAX_LOAD_MIN);
  return loadMin - (loadMin % SLOT_STEP_MIN) - day.bookedMin;
}

/** Returns a function that says how much of a task the workload's first day should hold. */
export function createPlanTaskMapper(
  records: RecordSet,
  options: DemandOptions,
  { days, forecast }: Workload,
): (entry: WorkloadTask) => PlanTask {
  const today = getWorkDayInterval(options.date, getUser(records));
  const todayBlocks = new Set(listBookedBlocks(records, today));
  const getShareMin = createShareGetter(days);
  const longestGapMin = Math.max(
    0,
    ...days.flatMap((day) => (day.isWorkDay ? day.relaxedIntervals.map(getDurationMin) : [])),
  );
  return (entry) => {
    const { id, task, remainingMin, dueTime, isSplittable, blocks } = entry;
    const isUrgent = dueTime <= today.end || forecast.availableMins.has(id);
    const bookedMin =
      blocks.length > 0 ? sumBlockMinutes(blocks.filter((block) => todayBlocks.has(block))) : 0;
    let shareMin = 0;
    if (options.carriedBlocks) shareMin = sumCarriedMinutes(options, id);
    else if (options.load === 'fuller') shareMin = isSplittable ? MAX_SHARE_MIN : remainingMin;
    else if (!isUrgent)
      shareMin =
        getShareMin({ remainingMin: remainingMin + bookedMin, dueTime, isSplittable }) - bookedMin;
    return {
      id,
      estimateMin: remainingMin,
      due: task.due,
      hasHardDeadline: task.hasHardDeadline,
      isSplittable,
      requiredMin: isUrgent ? remainingMin : (forecast.firstDayMins.get(id) ?? 0),
      shareMin: Math.max(0, Math.min(shareMin, remainingMin)),
      prefersWhole: remainingMin <= Math.min(MAX_SESSION_MIN, longestGapMin, shareMin),
    };
  };
}
