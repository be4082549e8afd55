import { getDefaultBoard } from '../edits/defaults.ts';
import { listAreas, listBoards } from '../life/ordering.ts';
import type { RecordSet } from '../records/index.ts';
import type { Board, Task } from '../schemas/entities/life.ts';
import type { ImportItem } from './importJob.ts';

type BoardRecords = Pick<RecordSet, 'area' | 'board' | 'task'>;

const SCHOOL_NAME = /\b(?:school|uni(?:versity)?|college|stud(?:y|ies)|class(?:es)?|courses?)\b/i;

function findLastImportedTask(records: BoardRecords): Task | undefined {
  let lastTask: Task | undefined;
  records.task.forEach((task) => {
    if (task.sourceImportId && task.createdAt >= (lastTask?.createdAt ?? '')) lastTask = task;
  });
  return lastTask;
}

function findSchoolBoard(records: BoardRecords): Board | undefined {
  return listAreas(records)
    .filter(({ icon, name }) => icon === 'school' || SCHOOL_NAME.test(name))
    .flatMap(({ id }) => listBoards(records, id))[0];
}

/**
 * The board that an import offers: the one that already holds half of `items`, else the last
 * import's unless that was the default board, else a School area's, else the default board.
 */
export function getImportBoard(
  records: BoardRecords,
  items: readonly Pick<ImportItem, 'existingTaskId' | 'movedTaskId'>[],
): Board {
  const defaultBoard = getDefaultBoard(records);
  const existingTasks = items.flatMap(
    (item) => records.task.get(item.existingTaskId ?? item.movedTaskId ?? '') ?? [],
  );
  // A few matches can be another course's "Quiz 1".
  const existingTask = existingTasks.length * 2 >= items.length ? existingTasks[0] : undefined;
  const board = records.board.get((existingTask ?? findLastImportedTask(records))?.boardId ?? '');
  if (board && (existingTask || board !== defaultBoard)) return board;
  return findSchoolBoard(records) ?? defaultBoard;
}
