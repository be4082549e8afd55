import type { RecordSet } from '../records/recordSet.ts';
import { sumBlockMinutes } from './bookedBlocks.ts';
import { getWorkload, type WorkloadOptions } from './workload.ts';

export type TaskRisk = {
  taskId: string;
  /** The minutes that are neither done nor booked before the due time. */
  remainingMin: number;
  /**
   * The free minutes that the task could use before it is due, after the tasks that are due
   * earlier. It is 0 for a task that cannot be split and has no gap of its length.
   */
  availableMin: number;
  /** Whether the only cause is a session that is booked after the due time. */
  isBookedLate: boolean;
};

/** The tasks that are not yet overdue and cannot be finished in time, by due time. */
export function listTaskRisks(records: RecordSet, options: WorkloadOptions): TaskRisk[] {
  const { tasks, forecast } = getWorkload(records, options);
  const risks: TaskRisk[] = [];
  for (const { id: taskId, remainingMin, dueTime, blocks } of tasks) {
    if (dueTime <= options.now) continue;
    const availableMin = forecast.availableMins.get(taskId);
    if (availableMin === undefined && blocks.length === 0) continue;
    const lateMin = sumBlockMinutes(
      blocks.filter(({ status, end }) => status === 'approved' && Date.parse(end) > dueTime),
    );
    if (availableMin === undefined && lateMin === 0) continue;
    risks.push({
      taskId,
      remainingMin: remainingMin + lateMin,
      availableMin: availableMin ?? remainingMin,
      isBookedLate: availableMin === undefined,
    });
  }
  return risks;
}

/** The risks that `changedRecords` has and `records` lacks, as after adding an event or a hold. */
export function listNewRisks(
  records: RecordSet,
  changedRecords: RecordSet,
  now: number,
): TaskRisk[] {
  const risks = listTaskRisks(changedRecords, { now });
  if (risks.length === 0) return risks;
  const knownIds = new Set(listTaskRisks(records, { now }).map(({ taskId }) => taskId));
  return risks.filter(({ taskId }) => !knownIds.has(taskId));
}
