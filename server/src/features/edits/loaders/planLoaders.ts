import { type Block, getEnclosingInterval } from '@daylark/core';

import { blocks } from '../../planning/tables.ts';
import type { EditLoaders, RecordLoader } from '../recordLoader.ts';
import {
  loadBlockEvents,
  loadOpenBlocks,
  loadRestorationInputs,
  type SubjectField,
} from './blockRelations.ts';
import { loadUnavailableTime } from './loadUnavailableTime.ts';

/** Loads a block's task or goal, and returns its open blocks. */
async function loadSubject(
  loader: RecordLoader,
  { taskId, goalId }: Partial<Pick<Block, SubjectField>>,
): Promise<Block[]> {
  await loader.loadByIds('task', [taskId]);
  await loader.loadByIds('goal', [goalId]);
  return loadOpenBlocks(loader, taskId ? 'taskId' : 'goalId', taskId ?? goalId);
}

export const planLoaders = {
  async scheduleBlocks(loader, { fields }): Promise<void> {
    const newIds = fields.blocks.map(({ id }) => id);
    await loader.loadByIds('block', newIds);
    await loader.loadByIds('event', newIds);
    await loadBlockEvents(loader, await loadSubject(loader, fields));
    await loadUnavailableTime(loader, getEnclosingInterval(fields.blocks));
  },

  async updateBlock(loader, { id, fields: { status } }): Promise<void> {
    const [block] = await loader.loadByIds('block', [id]);
    if (!block) return;
    const affectedBlocks = [block, ...(await loadSubject(loader, block))];
    await loadBlockEvents(loader, affectedBlocks);
    if (status === 'dismissed' || status === 'completed') return;
    await loader.loadByColumn('block', blocks.planId, [block.planId]);
    await loadRestorationInputs(loader, affectedBlocks);
  },

  async approvePlan(loader, { id }): Promise<void> {
    await loader.loadByIds('dailyPlan', [id]);
    const planBlocks = await loader.loadByColumn('block', blocks.planId, [id]);
    await loader.loadByIds(
      'task',
      planBlocks.map(({ taskId }) => taskId),
    );
    await loader.loadByIds(
      'goal',
      planBlocks.map(({ goalId }) => goalId),
    );
    const proposals = planBlocks.filter(({ status }) => status === 'proposed');
    if (proposals.length > 0) await loadUnavailableTime(loader, getEnclosingInterval(proposals));
  },
} satisfies Partial<EditLoaders>;
