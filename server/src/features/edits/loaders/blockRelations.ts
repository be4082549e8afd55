import { type Block, getEnclosingInterval, toInstant } from '@daylark/core';
import { and, eq, gt, or } from 'drizzle-orm';

import { blocks } from '../../planning/tables.ts';
import type { RecordLoader } from '../recordLoader.ts';
import { loadUnavailableTime } from './loadUnavailableTime.ts';

export type SubjectField = 'taskId' | 'goalId';

/** Loads the blocks of a task or goal that are proposed or have not ended. */
export async function loadOpenBlocks(
  loader: RecordLoader,
  field: SubjectField,
  subjectId: string | null | undefined,
): Promise<Block[]> {
  if (!subjectId) return [];
  const isOpen = or(gt(blocks.end, toInstant(loader.tx.now)), eq(blocks.status, 'proposed'));
  return loader.loadRecords('block', and(eq(blocks[field], subjectId), isOpen));
}

/** Loads the calendars, and each event that a block references or whose id it shares. */
export async function loadBlockEvents(loader: RecordLoader, blockList: Block[]): Promise<void> {
  if (blockList.length === 0) return;
  await loader.loadRecords('calendar');
  await loader.loadByIds(
    'event',
    blockList.flatMap(({ id, eventId }) => [id, eventId]),
  );
}

/** Loads what decides whether dismissed or completed blocks can take their time again. */
export async function loadRestorationInputs(
  loader: RecordLoader,
  blockList: Block[],
): Promise<void> {
  await loader.loadByIds(
    'dailyPlan',
    blockList.map(({ planId }) => planId),
  );
  const unendedBlocks = blockList.filter(({ end }) => Date.parse(end) > loader.tx.now);
  if (unendedBlocks.length > 0) {
    await loadUnavailableTime(loader, getEnclosingInterval(unendedBlocks));
  }
}
