import {
  addDays,
  draftWeekPlan,
  getBlockSubject,
  getDefaultCalendar,
  getUser,
  getWeekStart,
  getWorkDate,
  listDates,
  type LocalDate,
  type RecordSet,
  type TimeSpec,
  toInstantRange,
  type User,
  WEEK_DAY_COUNT,
} from '@daylark/core';

import type { Interpretation } from '../../../language/interpretation.ts';
import { TEXT } from '../text.ts';
import type { Resolution, ResolutionContext } from './resolution.ts';

const MAX_LISTED_TITLE_COUNT = 3;

/** The requested dates from today to the end of next week. On Sunday "my week" is the coming one. */
function listPlanDates(when: TimeSpec, user: User, now: number): LocalDate[] {
  const today = getWorkDate(now, user);
  const firstDate = when.date ?? today;
  const isCurrentWeek = !when.date || (when.isPeriod && when.date === getWeekStart(today));
  const weekEnd = addDays(getWeekStart(addDays(today, 1)), WEEK_DAY_COUNT - 1);
  const lastDate =
    isCurrentWeek && (when.lastDate ?? today) === today ? weekEnd : (when.lastDate ?? firstDate);
  return listDates(getWeekStart(today), 2 * WEEK_DAY_COUNT).filter(
    (date) => date >= today && date >= firstDate && date <= lastDate,
  );
}

function listUnplannedNotices(
  records: RecordSet,
  plan: ReturnType<typeof draftWeekPlan>,
): string[] {
  const groups = {
    late: plan.risks,
    noRoom: plan.unplannedItems.filter(({ cause }) => cause !== 'noEstimate'),
    noEstimate: plan.unplannedItems.filter(({ cause }) => cause === 'noEstimate'),
  };
  return (['late', 'noRoom', 'noEstimate'] as const).flatMap((reason) => {
    const group = groups[reason];
    if (group.length === 0) return [];
    const titles = group
      .slice(0, MAX_LISTED_TITLE_COUNT)
      .map((item) => getBlockSubject(records, item).title)
      .join(', ');
    const omittedCount = group.length - MAX_LISTED_TITLE_COUNT;
    return TEXT.notPlanned[reason](
      omittedCount > 0 ? TEXT.moreTitles(titles, omittedCount) : titles,
    );
  });
}

export function resolveWeekPlan(
  { when }: Interpretation,
  { records, now }: ResolutionContext,
): Resolution {
  const actionType = 'planWeek';
  const dates = listPlanDates(when, getUser(records), now);
  if (dates.length === 0) return { actionType, payload: {}, message: TEXT.planOutOfRange };

  const calendar = getDefaultCalendar(records);
  const plan = draftWeekPlan(records, { now, dates });
  const blocks = plan.blocks.map((block) => {
    const { title, area } = getBlockSubject(records, block);
    const { taskId = null, goalId = null } = block;
    return {
      taskId,
      goalId,
      title,
      color: area?.color ?? calendar.color,
      ...toInstantRange(block),
    };
  });
  const lacksTime =
    plan.risks.length > 0 || plan.unplannedItems.some(({ cause }) => cause !== 'noEstimate');
  return {
    actionType,
    payload: { calendarId: calendar.id, calendarName: calendar.name, blocks },
    notices: listUnplannedNotices(records, plan),
    ...(blocks.length === 0 && { message: lacksTime ? TEXT.noTimeToPlan : TEXT.nothingToPlan }),
  };
}
