import { isOfferHeld } from '../offers/holds.ts';
import {
  applyChanges,
  filterRecords,
  getUser,
  type RecordChange,
  type RecordSet,
  toUpsert,
} from '../records/recordSet.ts';
import type { Task } from '../schemas/entities/life.ts';
import { addDays, isDateOnly } from '../time/dates.ts';
import { sumMinutes, toInstant } from '../time/intervals.ts';
import type { Interval, LocalDate } from '../time/types.ts';
import { getWorkDate } from '../time/workWeek.ts';
import { toEpoch, toWallTime } from '../time/zones.ts';
import { type Due, getDueDate } from './dueDates.ts';
import { FORECAST_DAY_COUNT } from './forecast.ts';
import { roundUpToStep } from './gapFilling.ts';
import { simulateApproval } from './planItems.ts';
import { listReplanBlocks } from './replan.ts';
import { draftForReview } from './reviewDraft.ts';
import { MIN_SESSION_MIN } from './taskProgress.ts';
import { listTaskRisks, type TaskRisk } from './taskRisks.ts';
import { layOutTask, releaseTaskBlocks } from './taskSessions.ts';
import { getWorkload } from './workload.ts';

export type Remedy =
  /** Replan `date`, whose other blocks hold time that the task needs. */
  | { type: 'replan'; date: LocalDate }
  /** Book these sessions, on days off, beside the task's other blocks. */
  | { type: 'useDayOff'; sessions: Interval[] }
  | { type: 'releaseHolds'; offerIds: string[] }
  | { type: 'liftCap' }
  /** Give up the task's upcoming blocks, of which one is late, so that the plans place it again. */
  | { type: 'unschedule' }
  | { type: 'allowSplitting' }
  | { type: 'clearStartDate' }
  | { type: 'changeDue'; due: Due }
  | { type: 'reduceEstimate'; estimateMin: number };

type RemedyContext = {
  records: RecordSet;
  now: number;
  task: Task;
  risk: TaskRisk;
  /** Whether the task is on time in `changedRecords`, with no other task newly at risk. */
  isSolved: (changedRecords: RecordSet) => boolean;
};

function findReplanRemedy({ records, now, isSolved }: RemedyContext): Remedy | null {
  const date = getWorkDate(now, getUser(records));
  if (listReplanBlocks(records, { date, now }).length === 0) return null;
  const draft = draftForReview(records, { date, now, isReplan: true });
  return isSolved(simulateApproval(draft.records, draft.blocks)) ? { type: 'replan', date } : null;
}

function findDayOffRemedy({ records, now, task, risk, isSolved }: RemedyContext): Remedy | null {
  const { days, tasks } = getWorkload(records, { now });
  const entry = tasks.find(({ id }) => id === task.id);
  if (!entry) return null;
  const daysOff = days.filter(
    ({ isWorkDay, end }) => !isWorkDay && end > entry.earliestTime && end < entry.dueTime,
  );
  const shortfallMin = Math.max(
    MIN_SESSION_MIN,
    roundUpToStep(risk.remainingMin - risk.availableMin),
  );
  for (const targetMin of [shortfallMin, shortfallMin + MIN_SESSION_MIN, entry.remainingMin]) {
    const sessions: Interval[] = [];
    for (const day of daysOff) {
      const bookedMin = sumMinutes(sessions);
      if (bookedMin >= targetMin) break;
      const rest = { ...entry, remainingMin: entry.remainingMin - bookedMin };
      sessions.push(...layOutTask(day, rest, Math.max(MIN_SESSION_MIN, targetMin - bookedMin)));
    }
    const blocks = sessions.map((session) => ({ ...session, taskId: task.id }));
    if (blocks.length > 0 && isSolved(simulateApproval(records, blocks)))
      return { type: 'useDayOff', sessions };
  }
  return null;
}

/** One offer's hold if that is enough, else all. */
function findHoldRemedy({ records, now, isSolved }: RemedyContext): Remedy | null {
  const heldOffers = filterRecords(records.slotOffer, (offer) => isOfferHeld(offer, now));
  const choices = [
    ...heldOffers.map((offer) => [offer]),
    ...(heldOffers.length > 1 ? [heldOffers] : []),
  ];
  const offers = choices.find((choice) =>
    isSolved(
      applyChanges(
        records,
        choice.map((offer) => toUpsert('slotOffer', { ...offer, holdUntil: null })),
      ),
    ),
  );
  return offers ? { type: 'releaseHolds', offerIds: offers.map(({ id }) => id) } : null;
}

/** The nearest date that works, at the same time of day. Later dates are tried in growing steps. */
function findDueRemedy({ records, task, isSolved }: RemedyContext): Remedy | null {
  if (!task.due || task.hasHardDeadline) return null;
  const { timeZone } = getUser(records);
  const wallTime = isDateOnly(task.due) ? null : toWallTime(Date.parse(task.due), timeZone);
  for (let offset = 1; offset < FORECAST_DAY_COUNT; offset += 1 + Math.floor(offset / 7)) {
    const date = addDays(getDueDate(task.due, timeZone), offset);
    const due = wallTime ? toInstant(toEpoch(date, wallTime, timeZone)) : date;
    if (isSolved(applyChanges(records, [toUpsert('task', { ...task, due })])))
      return { type: 'changeDue', due };
  }
  return null;
}

/** "Make room": the changes that each put the task on time alone, checked by a new forecast. */
export function listRemedies(
  records: RecordSet,
  { taskId, now }: { taskId: string; now: number },
): Remedy[] {
  const task = records.task.get(taskId);
  const risks = listTaskRisks(records, { now });
  const risk = risks.find((other) => other.taskId === taskId);
  if (!task || !risk) return [];
  const otherRiskIds = new Set(
    risks.filter((other) => other !== risk).map((other) => other.taskId),
  );
  const isSolved = (changedRecords: RecordSet): boolean =>
    listTaskRisks(changedRecords, { now }).every((other) => otherRiskIds.has(other.taskId));
  const context = { records, now, task, risk, isSolved };
  const verify = (remedy: Remedy, change: RecordChange): Remedy | null =>
    isSolved(applyChanges(records, [change])) ? remedy : null;
  const verifyTask = (remedy: Remedy, fields: Partial<Task>): Remedy | null =>
    verify(remedy, toUpsert('task', { ...task, ...fields }));

  const user = getUser(records);
  const estimateMin = (task.estimateMin ?? 0) - risk.remainingMin + risk.availableMin;
  return [
    findReplanRemedy(context),
    risk.isBookedLate &&
      isSolved(releaseTaskBlocks(records, taskId, now)) && { type: 'unschedule' as const },
    task.isSingleSession && verifyTask({ type: 'allowSplitting' }, { isSingleSession: false }),
    task.startDate !== null && verifyTask({ type: 'clearStartDate' }, { startDate: null }),
    findHoldRemedy(context),
    user.dailyTaskCapMin !== null &&
      verify({ type: 'liftCap' }, toUpsert('user', { ...user, dailyTaskCapMin: null })),
    findDayOffRemedy(context),
    findDueRemedy(context),
    !risk.isBookedLate &&
      risk.availableMin >= MIN_SESSION_MIN &&
      verifyTask({ type: 'reduceEstimate', estimateMin }, { estimateMin }),
  ].filter((remedy) => remedy !== null && remedy !== false);
}
