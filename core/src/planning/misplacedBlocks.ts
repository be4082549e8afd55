import { BUFFER_MIN, generateSlots } from '../availability/openSlots.ts';
import { filterRecords, getUser, type RecordSet } from '../records/recordSet.ts';
import type { Goal } from '../schemas/entities/life.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { addDays, getWeekStart, listDates } from '../time/dates.ts';
import { getDurationMin, subtractIntervals, toInterval } from '../time/intervals.ts';
import type { Interval, LocalDate } from '../time/types.ts';
import { MINUTE_MS, WEEK_DAY_COUNT } from '../time/units.ts';
import { getWorkDate } from '../time/workWeek.ts';
import { toLocalDate } from '../time/zones.ts';
import { getDueTime } from './dueDates.ts';
import { findDayIntervals, getDayContext, isDayUsable } from './planDay.ts';

/** `slot` is null when no free time is left for the block. */
export type BlockMove = { block: Block; slot: Interval | null };

function findGoal(records: RecordSet, { taskId, goalId }: Block): Goal | undefined {
  return taskId ? undefined : records.goal.get(goalId ?? '');
}

function isWithinHours(records: RecordSet, block: Block): boolean {
  const goal = findGoal(records, block);
  const { start, end } = toInterval(block);
  const startDate = toLocalDate(start, getUser(records).timeZone);
  // Hours that cross midnight belong to the previous date.
  return [startDate, addDays(startDate, -1)]
    .filter((date) => date <= (goal?.deadline ?? date))
    .flatMap((date) => {
      const context = getDayContext(records, { now: start, date });
      if (!isDayUsable(context, goal?.windows)) return [];
      return findDayIntervals({ ...context, busyIntervals: [] }, goal?.windows);
    })
    .some((hours) => hours.start <= start && end <= hours.end);
}

/**
 * The upcoming approved blocks that lie outside their goal's windows (by default, the working
 * hours) or after its deadline, in time order. Only those that `isChecked` accepts are examined.
 */
export function listMisplacedBlocks(
  records: RecordSet,
  { now, isChecked }: { now: number; isChecked: (block: Block) => boolean },
): Block[] {
  return filterRecords(
    records.block,
    (block) =>
      block.status === 'approved' &&
      Date.parse(block.start) > now &&
      isChecked(block) &&
      !isWithinHours(records, block),
  ).sort((first, second) => first.start.localeCompare(second.start));
}

/** The remaining dates of the block's week and the next, in its own week first, nearest first. */
function listCandidateDates(records: RecordSet, block: Block, now: number): LocalDate[] {
  const user = getUser(records);
  const today = getWorkDate(now, user);
  const blockDate = toLocalDate(Date.parse(block.start), user.timeZone);
  const deadline = findGoal(records, block)?.deadline ?? null;
  const targetDate = deadline !== null && deadline < blockDate ? deadline : blockDate;
  const weekStart = getWeekStart(targetDate);
  const firstDate = records.task.get(block.taskId ?? '')?.startDate ?? today;
  const getDistance = (date: LocalDate): number =>
    Math.abs(Date.parse(date) - Date.parse(targetDate));
  return [weekStart, addDays(weekStart, WEEK_DAY_COUNT)]
    .flatMap((start) =>
      listDates(start, WEEK_DAY_COUNT).sort(
        (left, right) => getDistance(left) - getDistance(right),
      ),
    )
    .filter((date) => date >= today && date >= firstDate && date <= (deadline ?? date));
}

/** A free slot for each of `blocks`, on the nearest day that has one and before a task's due time. */
export function proposeBlockMoves(
  records: RecordSet,
  { blocks, now }: { blocks: readonly Block[]; now: number },
): BlockMove[] {
  const takenSlots: Interval[] = [];
  return blocks.map((block) => {
    const due = records.task.get(block.taskId ?? '')?.due;
    const dueTime = due ? getDueTime(due, getUser(records).timeZone) : Infinity;
    const windows = findGoal(records, block)?.windows;
    const latestEnd = Math.max(dueTime, Date.parse(block.end));
    for (const date of listCandidateDates(records, block, now)) {
      const context = getDayContext(records, { now, date, ignoredEventId: block.eventId });
      if (!isDayUsable(context, windows)) continue;
      const dayIntervals = findDayIntervals(context, windows);
      const openIntervals = subtractIntervals(dayIntervals, takenSlots, BUFFER_MIN * MINUTE_MS);
      const [slot] = generateSlots(openIntervals, getDurationMin(toInterval(block)));
      if (slot && slot.end <= latestEnd) {
        takenSlots.push(slot);
        return { block, slot };
      }
    }
    return { block, slot: null };
  });
}
