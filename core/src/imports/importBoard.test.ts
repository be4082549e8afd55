import { expect, test } from 'vitest';

import { BOARD_ID, buildArea, buildBoard, buildRecords, buildTask } from '../../test/builders.ts';
import type { Area, Task } from '../schemas/index.ts';
import { getImportBoard } from './importBoard.ts';

const CLUB_BOARD = buildBoard({ name: 'Club', order: 1 });

function buildImportedTask(boardId: string, date: string): Task {
  return buildTask({ boardId, sourceImportId: 'import', createdAt: `${date}T09:00:00.000Z` });
}

function getBoardName(
  areaFields: Partial<Area>,
  task: Task[] = [],
  existingTaskId: string | null = null,
) {
  const area = buildArea({ order: 1, ...areaFields });
  const board = [CLUB_BOARD, buildBoard({ name: 'Courses', areaId: area.id })];
  return getImportBoard(buildRecords({ area: [area], board, task }), [{ existingTaskId }]).name;
}

test('a first import goes to an area with a school’s icon or name, or else to the Inbox', () => {
  expect(getBoardName({ name: 'MIT', icon: 'school' })).toBe('Courses');
  expect(getBoardName({ name: 'Uni', icon: 'personal' })).toBe('Courses');
  expect(getBoardName({ name: 'Community', icon: 'people' })).toBe('Inbox');
});

test('the last import’s board outranks School, unless it is the Inbox', () => {
  const clubTask = buildImportedTask(CLUB_BOARD.id, '2027-05-02');
  const earlierTask = buildImportedTask(BOARD_ID, '2027-05-01');
  const laterTask = buildImportedTask(BOARD_ID, '2027-05-03');

  expect(getBoardName({ icon: 'school' }, [clubTask, earlierTask])).toBe('Club');
  expect(getBoardName({ icon: 'school' }, [laterTask, clubTask])).toBe('Courses');
});

test('a document that was imported before goes to the board of its tasks', () => {
  const task = buildImportedTask(BOARD_ID, '2027-05-01');
  const laterTask = buildImportedTask(CLUB_BOARD.id, '2027-05-02');

  expect(getBoardName({ icon: 'school' }, [task, laterTask], task.id)).toBe('Inbox');
});
