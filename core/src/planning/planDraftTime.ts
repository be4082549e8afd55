import { addDays } from '../time/dates.ts';
import { getWorkPeriodOnDate } from '../time/hours.ts';
import type { LocalDate, WallTime } from '../time/types.ts';
import { getWorkDay, type WorkSettings } from '../time/workWeek.ts';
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
  const period = getWorkPeriodOnDate(getWorkDay(date, user));
  return draftTime < period.end ? draftTime : toEpoch(addDays(date, -1), planTime, timeZone);
}
