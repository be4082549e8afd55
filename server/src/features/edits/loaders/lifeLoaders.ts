import type { Goal, Task } from '@daylark/core';

import { goals, tasks } from '../../life/tables.ts';
import { blocks } from '../../planning/tables.ts';
import type { EditLoaders, RecordLoader } from '../recordLoader.ts';
import {
  loadBlockEvents,
  loadOpenBlocks,
  loadRestorationInputs,
  type SubjectField,
} from './blockRelations.ts';

function listIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

async function loadAreasAndBoards(loader: RecordLoader): Promise<void> {
  await loader.loadRecords('area');
  await loader.loadRecords('board');
}

/** Only a new title or status has consequences for blocks. */
async function loadSubjectUpdate(
  loader: RecordLoader,
  field: SubjectField,
  subject: Task | Goal,
  { title = subject.title, status = subject.status }: { title?: string; status?: string },
): Promise<void> {
  if (title === subject.title && status === subject.status) return;
  const openBlocks = await loadOpenBlocks(loader, field, subject.id);
  await loadBlockEvents(loader, openBlocks);
  if (subject.status === 'done') await loadRestorationInputs(loader, openBlocks);
}

async function loadTaskCascade(loader: RecordLoader, deletedTasks: Task[]): Promise<void> {
  const taskIds = listIds(deletedTasks);
  await loadBlockEvents(loader, await loader.loadByColumn('block', blocks.taskId, taskIds));
}

async function loadGoalCascade(loader: RecordLoader, deletedGoals: Goal[]): Promise<void> {
  const goalIds = listIds(deletedGoals);
  await loader.loadByColumn('task', tasks.goalId, goalIds);
  await loadBlockEvents(loader, await loader.loadByColumn('block', blocks.goalId, goalIds));
}

async function loadBoardCascade(loader: RecordLoader, boardIds: string[]): Promise<void> {
  await loadTaskCascade(loader, await loader.loadByColumn('task', tasks.boardId, boardIds));
  await loadGoalCascade(loader, await loader.loadByColumn('goal', goals.boardId, boardIds));
}

export const lifeLoaders = {
  createArea: (loader) => loader.loadRecords('area'),
  updateArea: (loader, { id }) => loader.loadByIds('area', [id]),
  async deleteArea(loader, { id, fields }): Promise<void> {
    await loader.loadByIds('area', [id, fields.moveToAreaId]);
    const boards = await loader.loadRecords('board');
    if (fields.moveToAreaId) return;
    await loadBoardCascade(loader, listIds(boards.filter(({ areaId }) => areaId === id)));
  },

  createBoard: loadAreasAndBoards,
  updateBoard: loadAreasAndBoards,
  async deleteBoard(loader, { id }): Promise<void> {
    await loader.loadRecords('board');
    await loadBoardCascade(loader, [id]);
  },

  async createGoal(loader, { id }): Promise<void> {
    await loadAreasAndBoards(loader);
    await loader.loadByIds('goal', [id]);
  },
  async updateGoal(loader, { id, fields }): Promise<void> {
    const [goal] = await loader.loadByIds('goal', [id]);
    await loader.loadByIds('board', [fields.boardId]);
    if (goal) await loadSubjectUpdate(loader, 'goalId', goal, fields);
  },
  async deleteGoal(loader, { id }): Promise<void> {
    await loadGoalCascade(loader, await loader.loadByIds('goal', [id]));
  },

  async createTask(loader, { id, fields }): Promise<void> {
    await loadAreasAndBoards(loader);
    await loader.loadByIds('goal', [fields.goalId]);
    await loader.loadByIds('task', [id]);
  },
  async updateTask(loader, { id, fields }): Promise<void> {
    const [task] = await loader.loadByIds('task', [id]);
    await loader.loadByIds('board', [fields.boardId]);
    await loader.loadByIds('goal', [fields.goalId]);
    if (task) await loadSubjectUpdate(loader, 'taskId', task, fields);
  },
  async deleteTask(loader, { id }): Promise<void> {
    await loadTaskCascade(loader, await loader.loadByIds('task', [id]));
  },
} satisfies Partial<EditLoaders>;
