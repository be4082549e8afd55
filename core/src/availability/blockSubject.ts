import type { RecordSet } from '../records/recordSet.ts';
import type { Area } from '../schemas/entities/life.ts';
import type { Block } from '../schemas/entities/plan.ts';

export type BlockSubject = { title: string; area: Area | null };

const UNTITLED_BLOCK_TITLE = 'Busy';

/** The area of a task or a goal. */
export function getItemArea(
  records: Pick<RecordSet, 'area' | 'board'>,
  { boardId }: { boardId: string },
): Area | null {
  const board = records.board.get(boardId);
  return (board && records.area.get(board.areaId)) ?? null;
}

/** The title and area of the block's task or goal, or its event's title once that is deleted. */
export function getBlockSubject(
  records: RecordSet,
  { taskId, goalId, eventId }: Partial<Pick<Block, 'taskId' | 'goalId' | 'eventId'>>,
): BlockSubject {
  const item = (taskId && records.task.get(taskId)) || (goalId && records.goal.get(goalId));
  if (item) return { title: item.title, area: getItemArea(records, item) };
  const event = eventId ? records.event.get(eventId) : undefined;
  return { title: event?.title ?? UNTITLED_BLOCK_TITLE, area: null };
}
