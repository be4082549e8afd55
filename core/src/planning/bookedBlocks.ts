import { selectNearRange } from '../availability/rangeIndex.ts';
import type { RecordSet } from '../records/recordSet.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { sumMinutes, toInstantRange, toInterval } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';

/** The approved and completed blocks that start in `range`. Missed minutes count for nothing. */
export function listBookedBlocks(records: Pick<RecordSet, 'block'>, range: Interval): Block[] {
  const bounds = toInstantRange(range);
  return selectNearRange(records.block, range).filter(
    ({ status, start }) =>
      (status === 'approved' || status === 'completed') &&
      start >= bounds.start &&
      start < bounds.end,
  );
}

export function sumBlockMinutes(blocks: readonly Block[]): number {
  return sumMinutes(blocks.map((block) => toInterval(block)));
}
