import { addDays } from '../time/dates.ts';
import { getWorkHours, getWorkPeriodOnDate, type WorkSettings } from '../time/hours.ts';
import type { LocalDate, WallTime } from '../time/types.ts';
import { toEpoch } from '../time/zones.ts';

/**
 * When the plan for `date` is drafted. A `planTime` that leaves none of the working period falls
 * on the previous date, so an evening plan is for the next day.
 */
export function getPlanDraftTime(
  date: LocalDate,
  user: WorkSettings & { planTime: WallTime },
): number {
  const { planTime, timeZone } = user;
  const draftTime = toEpoch(date, planTime, timeZone);
  const period = getWorkPeriodOnDate({ date, timeZone, workHours: getWorkHours(user) });
  return draftTime < period.end ? draftTime : toEpoch(addDays(date, -1), planTime, timeZone);
}
