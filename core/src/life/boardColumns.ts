import { compareByCreation, groupByDueTime } from '../planning/dueDates.ts';
import type { RecordSet } from '../records/recordSet.ts';
import type { Task, TaskStatus } from '../schemas/entities/life.ts';
import type { Block } from '../schemas/entities/plan.ts';
import type { GoalState, GoalSummary } from './goalSummaries.ts';

/** A task's column is its status. */
export type BoardColumn = TaskStatus;

export type BoardItem = Task | GoalSummary;

const GOAL_COLUMNS: Record<GoalState, BoardColumn> = {
  needsTime: 'todo',
  pastDeadline: 'todo',
  paused: 'todo',
  covered: 'scheduled',
  done: 'done',
};

export function isGoalItem(item: BoardItem): item is GoalSummary {
  return 'goal' in item;
}

export function getItemRecord(item: BoardItem): Pick<Task, 'id' | 'boardId' | 'title'> {
  return isGoalItem(item) ? item.goal : item;
}

export function getItemColumn(item: BoardItem): BoardColumn {
  return isGoalItem(item) ? GOAL_COLUMNS[item.state] : item.status;
}

/** The latest approved block of each task, by task id. */
export function indexTaskBlocks(records: Pick<RecordSet, 'block'>): ReadonlyMap<string, Block> {
  const blocksByTaskId = new Map<string, Block>();
  records.block.forEach((block) => {
    if (block.taskId === null || block.status !== 'approved') return;
    const indexedBlock = blocksByTaskId.get(block.taskId);
    if (!indexedBlock || indexedBlock.start < block.start) blocksByTaskId.set(block.taskId, block);
  });
  return blocksByTaskId;
}

function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** To do is sorted by due time, Scheduled by start time, and Done by latest completion. */
export function groupTasksByColumn(
  tasks: readonly Task[],
  { timeZone, taskBlocks }: { timeZone: string; taskBlocks: ReadonlyMap<string, Block> },
): Record<BoardColumn, Task[]> {
  const groups: Record<BoardColumn, Task[]> = { todo: [], scheduled: [], done: [] };
  for (const task of tasks) groups[task.status].push(task);
  const getStart = ({ id }: Task): string => taskBlocks.get(id)?.start ?? '';

  return {
    // Sorting each due time's tasks takes far fewer comparisons than sorting the whole column.
    todo: groupByDueTime(groups.todo, timeZone).flatMap((group) =>
      group.tasks.sort(compareByCreation),
    ),
    scheduled: groups.scheduled.sort(
      (first, second) =>
        compareStrings(getStart(first), getStart(second)) || compareByCreation(first, second),
    ),
    done: groups.done.sort((first, second) => {
      if (first.completedAt === second.completedAt) return compareByCreation(first, second);
      return (first.completedAt ?? '') < (second.completedAt ?? '') ? 1 : -1;
    }),
  };
}
