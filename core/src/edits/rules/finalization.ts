import { selectNearRange } from '../../availability/rangeIndex.ts';
import { finalizeEndedBlocks } from '../../planning/index.ts';
import { toInstant } from '../../time/index.ts';
import type { EditContext } from '../editContext.ts';
import { findSubject, syncTaskStatus } from './blocks.ts';

/** Blocks that became `missed` between `now` and `arrivedAt` were still approved for the user. */
function revertFinalization(context: EditContext): void {
  const range = { start: context.now, end: context.arrivedAt };
  const arrivalInstant = toInstant(context.arrivedAt);
  for (const block of selectNearRange(context.initialRecords.block, range)) {
    const hasEndedSinceEdit = block.end > context.nowInstant && block.end <= arrivalInstant;
    if (block.status !== 'missed' || !hasEndedSinceEdit) continue;
    if (findSubject(context, block)?.status === 'done') continue;
    context.updateRecord('block', block.id, { status: 'approved' });
    syncTaskStatus(context, block.taskId);
  }
}

/** Runs `applyRule` on the blocks as they were at `now`, then finalizes them at `arrivedAt`. */
export function runAtEditTime(context: EditContext, applyRule: () => void): void {
  if (context.arrivedAt === context.now) return applyRule();
  revertFinalization(context);
  applyRule();

  const arrivalInstant = toInstant(context.arrivedAt);
  const hasEndedBlock = context
    .listChanges()
    .some(
      ({ entity, record }) =>
        entity === 'block' && record?.status === 'approved' && record.end <= arrivalInstant,
    );
  if (!hasEndedBlock) return;
  for (const { entity, id, record } of finalizeEndedBlocks(
    context.toRecordSet(),
    context.arrivedAt,
  )) {
    if (record) context.updateRecord(entity, id, record);
  }
}
