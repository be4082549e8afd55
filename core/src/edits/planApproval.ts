import { findConflicts } from '../availability/index.ts';
import {
  type DraftBlock,
  getPlanItemId,
  type ReviewDraft,
  selectIncludedBlocks,
} from '../planning/index.ts';
import { type RecordSet, selectByField } from '../records/index.ts';
import { type LocalDate, toInstantRange, toInterval } from '../time/index.ts';
import type { Edit } from './registry.ts';
import type { ShownBlock } from './rules/approval.ts';

type ApprovalOptions = { date: LocalDate; allowsPartial: boolean; createId: () => string };

export type PlanApprovalEdits = {
  edit: Edit;
  /** The ids that the draft's included blocks have afterwards. */
  blockIds: string[];
  /** Null if a removed block clashed, since it cannot be booked there again. */
  undoEdits: Edit[] | null;
};

/** The one edit that approves `draft`, and the edits that reverse it. */
export function createPlanApproval(
  records: RecordSet,
  draft: Pick<ReviewDraft, 'blocks' | 'bookedBlocks' | 'removedBlocks'>,
  { date, allowsPartial, createId }: ApprovalOptions,
): PlanApprovalEdits {
  const { bookedBlocks, removedBlocks } = draft;
  const toShown = (block: DraftBlock): ShownBlock => ({
    id: bookedBlocks.get(block)?.id ?? createId(),
    taskId: block.taskId ?? null,
    goalId: block.goalId ?? null,
    ...toInstantRange(block),
    previousStart: bookedBlocks.get(block)?.start,
  });
  const includedBlocks = selectIncludedBlocks(draft.blocks);
  const placements = includedBlocks.map(toShown);
  const removals = removedBlocks.map(({ id, taskId, goalId, start, end }) => ({
    id,
    taskId,
    goalId,
    start,
    end,
    previousStart: start,
  }));
  // A dismissal keeps its subject out of the date's later drafts.
  const listedIds = new Set([...includedBlocks, ...removedBlocks].map(getPlanItemId));
  const exclusions = draft.blocks
    .filter((block) => !listedIds.has(getPlanItemId(block)))
    .map(toShown);
  const dismissals = [...removals, ...exclusions].map((block) => ({ ...block, isDismissed: true }));

  const [plan] = selectByField(records.dailyPlan, 'date', [date]);
  const fields = {
    date,
    blocks: [...dismissals, ...placements],
    ...(allowsPartial && { allowsPartial }),
  };
  const undoEdits = [
    ...placements
      .map(({ id, start, end }): Edit[] => {
        const booked = records.block.get(id);
        if (!booked) return [{ type: 'updateBlock', id, fields: { status: 'dismissed' } }];
        if (booked.start === start && booked.end === end) return [];
        return [
          {
            type: 'updateEvent',
            id: booked.eventId ?? id,
            fields: { start: booked.start, end: booked.end },
          },
        ];
      })
      .flat(),
    ...removedBlocks.map(({ id }): Edit => ({
      type: 'updateBlock',
      id,
      fields: { status: 'approved' },
    })),
  ];
  const hasRemovedClash = removedBlocks.some(
    (block) =>
      findConflicts(records, toInterval(block), { ignoredEventId: block.eventId }).length > 0,
  );
  return {
    edit: { type: 'approvePlan', id: plan?.id ?? createId(), fields },
    blockIds: placements.map(({ id }) => id),
    undoEdits: hasRemovedClash ? null : undoEdits,
  };
}
