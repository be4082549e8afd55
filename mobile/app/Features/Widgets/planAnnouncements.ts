import {
  addDays,
  draftPlanForDate,
  EMPTY_RECORD_SET,
  filterRecords,
  getFinalizedRecords,
  getPlanDraftTime,
  getUser,
  getWeekday,
  getWorkDay,
  listDates,
  listUnfinishedTasks,
  type LocalDate,
  type RecordSet,
  type Task,
  toLocalDate,
} from '@daylark/core';

/** How many days the notifications continue after the app was last open. */
const SCHEDULED_DAY_COUNT = 8;

const TASK_SAMPLE_SIZE = 20;

/** `date` is the plan's; `deliverAt` is epoch milliseconds, and can be on the evening before. */
export type PlanAnnouncement = { date: LocalDate; deliverAt: number };

export type PlanAnnouncements = { delivered: PlanAnnouncement[]; upcoming: PlanAnnouncement[] };

type AnnouncementOptions = {
  now: number;
  /** Both lists of the previous result. Those that are due by `now` count as delivered. */
  previousAnnouncements: readonly PlanAnnouncement[];
};

/** At most one announcement for each date, and none for an empty or approved plan. */
export function getPlanAnnouncements(
  records: RecordSet,
  { now, previousAnnouncements }: AnnouncementOptions,
): PlanAnnouncements {
  const { timeZone, planNotificationDays } = getUser(records);
  const today = toLocalDate(now, timeZone);
  // Yesterday's is kept because a change of zone can make that date today again.
  const delivered = previousAnnouncements.filter(
    ({ date, deliverAt }) => deliverAt <= now && date >= addDays(today, -1),
  );
  const upcoming = listDates(today, SCHEDULED_DAY_COUNT)
    .filter((date) => planNotificationDays.includes(getWeekday(date)))
    .filter((date) => !delivered.some((announcement) => announcement.date === date))
    .flatMap((date) => {
      const deliverAt = getDeliveryTime(records, date, now);
      return deliverAt === null ? [] : [{ date, deliverAt }];
    });
  return { delivered, upcoming };
}

function getDeliveryTime(records: RecordSet, date: LocalDate, now: number): number | null {
  const [plan] = filterRecords(records.dailyPlan, (dailyPlan) => dailyPlan.date === date);
  if (plan && plan.status !== 'draft') return null;

  // The app may be closed at planTime, so it predicts the server's draft with the same function.
  const draftTime = getPlanDraftTime(date, getUser(records));
  if (draftTime > now) return willDraftBlocks(records, date, draftTime) ? draftTime : null;

  if (!plan?.announcedAt) return null;
  const remainingBlocks = filterRecords(
    records.block,
    ({ planId, status, end }) =>
      planId === plan.id && status === 'proposed' && Date.parse(end) > now,
  );
  return remainingBlocks.length > 0 ? now : null;
}

/** If a sample of the tasks gives a block, all of them do, so the full forecast is rarely needed. */
function willDraftBlocks(records: RecordSet, date: LocalDate, now: number): boolean {
  const hasBlocks = (candidate: RecordSet, tasks: readonly Task[]): boolean => {
    const task = new Map(tasks.map((record) => [record.id, record]));
    return (
      draftPlanForDate({ ...candidate, task }, { now, date, mode: 'scheduled' }).blocks.length > 0
    );
  };
  // Instants and dates compare as text. The margin of a day covers every time zone.
  const [firstDue, endDue] = [addDays(date, -1), addDays(date, 2)];
  const { isWorkDay } = getWorkDay(date, getUser(records));
  const isNear = ({ due }: Task): boolean =>
    isWorkDay ? due === null || due < endDue : due !== null && due >= firstDue && due < endDue;

  // A day off takes only the tasks that are due on it.
  const isSampled = (task: Task): boolean =>
    isWorkDay ? isNear(task) : task.due?.startsWith(date) === true;

  const sampledTasks: Task[] = [];
  for (const task of listUnfinishedTasks(records.task)) {
    if (sampledTasks.length === TASK_SAMPLE_SIZE) break;
    if (task.status === 'todo' && task.estimateMin !== null && isSampled(task))
      sampledTasks.push(task);
  }
  // One task needs no search, which a sample that overfills the day does.
  const withoutGoals = { ...records, goal: EMPTY_RECORD_SET.goal };
  if (sampledTasks.length > 1 && hasBlocks(withoutGoals, sampledTasks.slice(0, 1))) return true;
  if (hasBlocks(records, sampledTasks)) return true;

  // The server finalizes ended blocks first, so the subject of a block that has ended is planned.
  const finalizedRecords = getFinalizedRecords(records, now);
  const tasks = listUnfinishedTasks(finalizedRecords.task);
  return hasBlocks(finalizedRecords, isWorkDay ? tasks : tasks.filter(isNear));
}
