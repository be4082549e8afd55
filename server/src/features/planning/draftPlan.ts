import { randomUUID } from 'node:crypto';

import {
  type Block,
  type DailyPlan,
  type DraftMode,
  draftPlanForDate,
  filterRecords,
  type LocalDate,
  type PlannedBlock,
  type RecordChange,
  toDeletion,
  toInstant,
  toInstantRange,
  toUpsert,
} from '@daylark/core';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { finalizeUserBlocks } from './finalizeUserBlocks.ts';
import { loadPlanningRecords } from './loadPlanningRecords.ts';
import { hasApprovedBlock } from './planBlocks.ts';

function toProposedBlock(plan: DailyPlan, plannedBlock: PlannedBlock): Block {
  return {
    id: randomUUID(),
    userId: plan.userId,
    planId: plan.id,
    taskId: plannedBlock.taskId ?? null,
    goalId: plannedBlock.goalId ?? null,
    eventId: null,
    ...toInstantRange(plannedBlock),
    status: 'proposed',
  };
}

/** A subject's block keeps its id when it moves, so a queued dismissal of it still applies. */
function diffProposals(storedBlocks: Block[], draftedBlocks: Block[]): RecordChange[] {
  const unmatchedBlocks = new Set(
    storedBlocks.toSorted((first, second) => first.start.localeCompare(second.start)),
  );
  const upserts = draftedBlocks.flatMap((block) => {
    const stored = [...unmatchedBlocks].find(
      ({ taskId, goalId }) => taskId === block.taskId && goalId === block.goalId,
    );
    if (stored) unmatchedBlocks.delete(stored);
    const isUnchanged = stored?.start === block.start && stored.end === block.end;
    return isUnchanged ? [] : [toUpsert('block', { ...block, id: stored?.id ?? block.id })];
  });
  return [...[...unmatchedBlocks].map(({ id }) => toDeletion('block', id)), ...upserts];
}

/**
 * Creates or refreshes the draft for `date` from the current time and data. An approved plan
 * becomes a draft again only if there is more to propose. A scheduled run leaves an approved plan
 * unchanged, and releases a non-empty draft for announcement once.
 */
export async function draftPlan(
  tx: UserTransaction,
  date: LocalDate,
  mode?: DraftMode,
): Promise<DailyPlan> {
  const isScheduled = mode === 'scheduled';
  await finalizeUserBlocks(tx);
  const loader = await loadPlanningRecords(tx, date);
  const { records } = loader;
  const [storedPlan] = records.dailyPlan.values();
  if (isScheduled && storedPlan?.status === 'approved') return storedPlan;

  const nowInstant = toInstant(tx.now);
  const previousPlan: DailyPlan = storedPlan ?? {
    id: randomUUID(),
    userId: tx.user.id,
    date,
    status: 'draft',
    revision: 0,
    generatedAt: nowInstant,
    announcedAt: null,
  };
  const storedBlocks = filterRecords(records.block, ({ planId }) => planId === previousPlan.id);
  const { blocks } = await loader.runWithRecords((planningRecords) =>
    draftPlanForDate(planningRecords, { now: tx.now, date, mode }),
  );
  const blockChanges = diffProposals(
    storedBlocks.filter(({ status }) => status === 'proposed'),
    blocks.map((block) => toProposedBlock(previousPlan, block)),
  );

  const isEmpty = blocks.length === 0;
  const plan: DailyPlan = {
    ...previousPlan,
    status: isEmpty && hasApprovedBlock(storedBlocks) ? 'approved' : 'draft',
    revision: previousPlan.revision + (blockChanges.length > 0 ? 1 : 0),
    generatedAt: nowInstant,
    announcedAt: previousPlan.announcedAt ?? (isScheduled && !isEmpty ? nowInstant : null),
  };
  await tx.saveChanges([toUpsert('dailyPlan', plan), ...blockChanges]);
  return plan;
}
