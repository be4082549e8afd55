import { getUnavailableIntervals } from '../availability/busyIntervals.ts';
import {
  applyChanges,
  getUser,
  type RecordSet,
  selectByField,
  toDeletion,
} from '../records/recordSet.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { intervalsOverlap, toInterval } from '../time/intervals.ts';
import type { LocalDate } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { getWorkDate, getWorkDay } from '../time/workWeek.ts';
import type { UnplannedItem } from './dailyPlan.ts';
import type { DraftBlock, PlanChoices } from './planChoices.ts';
import { getPlanDraftTime } from './planDraftTime.ts';
import { type DraftMode, draftPlanForDate, type PlanDateOptions } from './planForDate.ts';
import { getPlanItemId, scoreBlocks, simulateApproval } from './planItems.ts';
import {
  APPROVAL_GRACE_MIN,
  isBlockMismatched,
  isBlockObsolete,
  listPlanDayBlocks,
  toPlannedBlock,
} from './planReview.ts';
import { listReplanBlocks, matchBookedBlocks, removeBookedBlocks } from './replan.ts';
import { listTaskRisks, type TaskRisk } from './taskRisks.ts';

export type ReviewOptions = {
  date: LocalDate;
  now: number;
  choices?: PlanChoices;
  isReplan?: boolean;
};

export type ReviewDraft = {
  /** The records that the draft was made from: in a replan, they lack the blocks that can move. */
  records: RecordSet;
  /** In time order, with the excluded ones. */
  blocks: DraftBlock[];
  /** For a replan, the booked blocks that can move. */
  replanBlocks: Block[];
  /** For a replan, the booked block that each of `blocks` keeps or moves. */
  bookedBlocks: Map<DraftBlock, Block>;
  /** For a replan, the upcoming blocks that approval takes off the calendar. */
  removedBlocks: Block[];
  unplannedItems: UnplannedItem[];
  riskIds: ReadonlySet<string>;
  /** Whether the date's plan is approved and the user has asked for nothing more. */
  isApproved: boolean;
  mode: DraftMode | undefined;
};

type Draft = Pick<ReviewDraft, 'blocks' | 'unplannedItems' | 'riskIds'>;

export function selectIncludedBlocks(blocks: readonly DraftBlock[]): DraftBlock[] {
  return blocks.filter(({ isExcluded }) => !isExcluded);
}

/** Without a stored plan, as offline, a day off gets the draft that was announced for it. */
function getDraftMode(records: RecordSet, options: ReviewOptions): DraftMode | undefined {
  const { date, now, choices, isReplan } = options;
  if (isReplan || choices?.includesAllTasks) return 'allTasks';
  const user = getUser(records);
  const isAnnounced =
    !getWorkDay(date, user).isWorkDay &&
    now >= getPlanDraftTime(date, user) &&
    selectByField(records.dailyPlan, 'date', [date]).length === 0 &&
    draftPlanForDate(records, { date, now, mode: 'scheduled' }).blocks.length > 0;
  return isAnnounced ? 'scheduled' : undefined;
}

/** The blocks that can keep their time. Of two that overlap, a pinned one wins, then the first. */
function selectPossibleBlocks(
  records: RecordSet,
  blocks: readonly DraftBlock[],
  { date, now, isReplan }: ReviewOptions,
): DraftBlock[] {
  const possibleBlocks: DraftBlock[] = [];
  const byPin = (first: DraftBlock, second: DraftBlock): number =>
    Number(second.isPinned ?? false) - Number(first.isPinned ?? false);
  for (const block of [...blocks].sort(byPin)) {
    const takenIntervals = [
      ...getUnavailableIntervals(records, { range: block, now }),
      ...possibleBlocks,
    ];
    const isPossible =
      block.start > now - APPROVAL_GRACE_MIN * MINUTE_MS &&
      !takenIntervals.some((taken) => intervalsOverlap(taken, block)) &&
      (block.isPinned || isReplan || !isBlockMismatched(records, block, date, now));
    if (isPossible) possibleBlocks.push(block);
  }
  return possibleBlocks;
}

/** Keeps `keptBlocks`, and finds new times for the work of `movedBlocks`. */
function draftAround(
  records: RecordSet,
  options: PlanDateOptions & { isComplete: boolean },
  { keptBlocks, movedBlocks }: { keptBlocks: DraftBlock[]; movedBlocks: DraftBlock[] },
): Draft {
  const movedIds = new Set(movedBlocks.map(getPlanItemId));
  // The planner gives a pinned block's subject no other block, so these count as booked instead.
  const siblingBlocks = keptBlocks.filter((block) => movedIds.has(getPlanItemId(block)));
  const { blocks, unplannedItems, riskIds } = draftPlanForDate(
    simulateApproval(records, siblingBlocks),
    {
      ...options,
      pinnedBlocks: keptBlocks.filter((block) => !siblingBlocks.includes(block)),
      ...(options.isComplete && { carriedBlocks: movedBlocks, load: undefined }),
    },
  );
  const siblingIds = new Set(siblingBlocks.map(getPlanItemId));
  return {
    blocks: [...blocks, ...siblingBlocks],
    riskIds,
    unplannedItems: unplannedItems.filter((item) => !siblingIds.has(getPlanItemId(item))),
  };
}

/**
 * Moves only the blocks that lost their time, unless moving the unpinned ones too scores higher or,
 * in a replan, leaves fewer tasks at risk.
 */
function draftWithChoices(
  records: RecordSet,
  options: ReviewOptions & { mode: DraftMode | undefined },
  { blocks: chosenBlocks, isComplete = false, load }: PlanChoices,
): Draft {
  const openBlocks = chosenBlocks.filter((block) => !isBlockObsolete(records, block));
  const includedBlocks = selectIncludedBlocks(openBlocks);
  const excludedBlocks = openBlocks.filter(({ isExcluded }) => isExcluded);
  const includedIds = new Set(includedBlocks.map(getPlanItemId));
  const excludedIds = excludedBlocks.map(getPlanItemId).filter((id) => !includedIds.has(id));
  const draftKeeping = (keptBlocks: DraftBlock[]): Draft =>
    draftAround(
      records,
      { ...options, load, excludedIds, isComplete },
      { keptBlocks, movedBlocks: includedBlocks.filter((block) => !keptBlocks.includes(block)) },
    );

  const possibleBlocks = selectPossibleBlocks(records, includedBlocks, options);
  let draft = draftKeeping(possibleBlocks);
  const hasMovedBlock = possibleBlocks.length < includedBlocks.length;
  if (isComplete && (hasMovedBlock || (options.isReplan && draft.riskIds.size > 0))) {
    const rearranged = draftKeeping(possibleBlocks.filter(({ isPinned }) => isPinned));
    const getScore = ({ blocks }: Draft): number => scoreBlocks(records, blocks, options.date);
    const hasFewerRisks = options.isReplan && rearranged.riskIds.size < draft.riskIds.size;
    if (hasFewerRisks || (hasMovedBlock && getScore(rearranged) > getScore(draft)))
      draft = rearranged;
  }
  return { ...draft, blocks: [...draft.blocks, ...excludedBlocks] };
}

function computeReviewDraft(storedRecords: RecordSet, options: ReviewOptions): ReviewDraft {
  const { date, now, choices, isReplan = false } = options;
  const { plan, acceptedBlocks, dismissedBlocks } = listPlanDayBlocks(storedRecords, date);
  const replanBlocks = isReplan ? listReplanBlocks(storedRecords, { date, now }) : [];
  // An undone approval leaves its blocks dismissed, which must not keep their subjects out.
  const undoneBlocks =
    plan?.status === 'approved' && acceptedBlocks.length === 0 ? dismissedBlocks : [];
  const records = applyChanges(
    removeBookedBlocks(storedRecords, replanBlocks),
    undoneBlocks.map(({ id }) => toDeletion('block', id)),
  );
  const mode = getDraftMode(records, options);
  const { blocks: chosenBlocks = [], isComplete = replanBlocks.length > 0, load } = choices ?? {};
  const chosenIds = new Set(chosenBlocks.map(getPlanItemId));
  const unchosenBlocks = replanBlocks.filter(
    (block) => isComplete && !chosenIds.has(getPlanItemId(block)),
  );
  const draft = draftWithChoices(
    records,
    { ...options, mode },
    { blocks: [...chosenBlocks, ...unchosenBlocks.map(toPlannedBlock)], isComplete, load },
  );
  const isApproved = acceptedBlocks.length > 0 && !choices && !isReplan;
  const blocks = isApproved ? [] : draft.blocks.sort((first, second) => first.start - second.start);

  const spareItems = new Map<string, UnplannedItem>();
  for (const { start, end, ...item } of isApproved ? draft.blocks : []) {
    spareItems.set(getPlanItemId(item), { ...item, cause: 'notDrafted' });
  }
  const bookedBlocks = matchBookedBlocks(selectIncludedBlocks(blocks), replanBlocks);
  const matchedBlocks = new Set(bookedBlocks.values());
  return {
    records,
    blocks,
    replanBlocks,
    bookedBlocks,
    removedBlocks: replanBlocks.filter(
      (block) => !matchedBlocks.has(block) && toInterval(block).end > now,
    ),
    unplannedItems: [...spareItems.values(), ...draft.unplannedItems],
    riskIds: draft.riskIds,
    isApproved,
    mode,
  };
}

/** Home counts the draft that Plan Review then opens with. */
const draftCache = new WeakMap<RecordSet, { inputs: unknown[]; draft: ReviewDraft }>();

/**
 * The draft that Plan Review shows: `draftPlanForDate` with the user's choices. It reads no stored
 * proposal, so it is the same online and offline.
 */
export function draftForReview(records: RecordSet, options: ReviewOptions): ReviewDraft {
  const inputs = [options.date, options.now, options.choices, options.isReplan ?? false];
  const cached = draftCache.get(records);
  if (cached?.inputs.every((input, index) => input === inputs[index])) return cached.draft;
  const draft = computeReviewDraft(records, options);
  draftCache.set(records, { inputs, draft });
  return draft;
}

/** The tasks that cannot be on time if the draft is approved and its excluded tasks wait. */
export function listDraftRisks(
  { records, blocks }: ReviewDraft,
  { date, now }: Pick<ReviewOptions, 'date' | 'now'>,
): TaskRisk[] {
  const isToday = date === getWorkDate(now, getUser(records));
  const excludedIds = new Set(
    blocks.filter(({ isExcluded }) => isToday && isExcluded).map(getPlanItemId),
  );
  return listTaskRisks(simulateApproval(records, selectIncludedBlocks(blocks)), {
    now,
    excludedIds,
  });
}
