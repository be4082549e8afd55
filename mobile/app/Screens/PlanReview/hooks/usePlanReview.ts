import { PLAN_TEXT } from '@Constants/Text/plan';
import {
  APPROVAL_GRACE_MIN,
  type DraftBlock,
  draftForReview,
  findItemSlot,
  formatTimeRange,
  getPlanItemId,
  type Interval,
  isDayOffDraft,
  listDraftRisks,
  type LocalDate,
  MINUTE_MS,
  type PlanChoices,
  releaseDraftBlocks,
  type ReviewDraft,
  selectIncludedBlocks,
  setDraftBlock,
  simulateApproval,
  sumMinutes,
  type TaskRisk,
} from '@daylark/core';
import { getChoicesKey, usePlanChoices } from '@Features/Planning/usePlanChoices';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useUser } from '@Hooks/useUser';
import { showNotice } from '@Utils/showNotice';
import { useDeferredValue, useMemo, useState } from 'react';

import { buildPlanView, type PlanSubject, type PlanView } from '../buildPlanView';

/** `otherDates` are the days of a week plan that are approved together with `date`. */
export type PlanScope = { date: LocalDate; isReplan: boolean; otherDates: readonly LocalDate[] };

export type LoadOption = { load: PlanChoices['load']; plannedMin: number };

export type PlanReview = PlanScope &
  PlanView & {
    draft: ReviewDraft;
    /** The risks that remain after approval; null in the first render. */
    risks: TaskRisk[] | null;
    /** Whether approval would write anything. */
    hasChanges: boolean;
    /** The blocks that a replan moves or adds. */
    movedCount: number;
    /** Drafts again from now. If that changes nothing, it returns the loads that would. */
    regeneratePlan: () => LoadOption[];
    setLoad: (load: PlanChoices['load']) => void;
    /** Null unless the draft omits tasks because its date is a day off. */
    planOtherTasks: (() => void) | null;
    /** Stores the draft as it is shown. */
    keepDraft: () => void;
    setBlockIncluded: (block: DraftBlock, isIncluded: boolean) => void;
    setBlockTime: (block: DraftBlock, interval: Interval) => void;
    addSubject: (subject: PlanSubject) => void;
  };

const LOADS = ['lighter', undefined, 'fuller'] as const;

function serializeBlocks({ blocks }: ReviewDraft): string {
  return selectIncludedBlocks(blocks)
    .map((block) => [getPlanItemId(block), block.start, block.end].join())
    .join();
}

export function usePlanReview(scope: PlanScope): PlanReview {
  const { date, isReplan, otherDates } = scope;
  const storedRecords = useRecords();
  const user = useUser();
  const now = useNow();
  const { choicesByKey, updateChoices } = usePlanChoices();
  const choicesKey = getChoicesKey(date, isReplan);
  const choices = choicesByKey[choicesKey];

  // The draft holds still while the user reads it, for as long as its first block can be approved.
  const [draftedAt, setDraftedAt] = useState(now);
  if (Math.abs(now - draftedAt) >= APPROVAL_GRACE_MIN * MINUTE_MS) setDraftedAt(now);

  const records = useMemo(() => {
    const otherBlocks = otherDates.flatMap((otherDate) => choicesByKey[otherDate]?.blocks ?? []);
    return simulateApproval(storedRecords, selectIncludedBlocks(otherBlocks));
  }, [storedRecords, otherDates, choicesByKey]);
  const draftOptions = { date, now, isReplan };
  const draft = useMemo(() => {
    // A chosen block can be older than the draft, so it is judged at the current time.
    const hasExpiredBlock = choices?.blocks.some(({ start }) => start < draftedAt) ?? isReplan;
    return draftForReview(records, {
      date,
      isReplan,
      choices,
      now: hasExpiredBlock ? now : draftedAt,
    });
  }, [records, date, isReplan, choices, draftedAt, now]);
  const view = useMemo(() => buildPlanView(draft, { date, now }), [draft, date, now]);

  // The second forecast runs in a deferred render, so a tap is painted before it.
  const deferredDraft = useDeferredValue<ReviewDraft | null>(draft, null);
  const risks = useMemo(
    () => deferredDraft && listDraftRisks(deferredDraft, { date, now }),
    [deferredDraft, date, now],
  );

  function saveChoices(nextChoices: PlanChoices): void {
    updateChoices({ [choicesKey]: nextChoices });
  }

  function changeBlock(previous: DraftBlock | undefined, block: DraftBlock): void {
    saveChoices(setDraftBlock(choices, draft.blocks, { previous, block }));
  }

  const releasedChoices = releaseDraftBlocks(choices, draft.blocks);

  function regeneratePlan(): LoadOption[] {
    const shownBlocks = serializeBlocks(draft);
    const draftWithLoad = (load: PlanChoices['load']): ReviewDraft =>
      draftForReview(records, { ...draftOptions, choices: { ...releasedChoices, load } });
    setDraftedAt(now);
    if (serializeBlocks(draftWithLoad(choices?.load)) !== shownBlocks) {
      saveChoices(releasedChoices);
      showNotice({ text: PLAN_TEXT.redrafted, tone: 'info' });
      return [];
    }
    const options = LOADS.flatMap((load) => {
      const plannedMin = sumMinutes(selectIncludedBlocks(draftWithLoad(load).blocks));
      return plannedMin === sumMinutes(view.includedBlocks) ? [] : [{ load, plannedMin }];
    });
    if (options.length === 0) {
      showNotice({
        text: draft.isApproved ? PLAN_TEXT.nothingAdded : PLAN_TEXT.unchanged,
        tone: 'info',
      });
    }
    return options;
  }

  function addSubject({ type, record }: PlanSubject): void {
    const item = type === 'task' ? { taskId: record.id } : { goalId: record.id };
    const slot = findItemSlot(draft.records, item, { date, now, blocks: view.includedBlocks });
    if (!slot) return showNotice({ text: PLAN_TEXT.add.noRoom, tone: 'warning' });
    changeBlock(undefined, { ...item, ...slot, isPinned: true });
    showNotice({ text: PLAN_TEXT.add.added(record.title, formatTimeRange(slot, user)) });
  }

  const movedCount = view.includedBlocks.filter((block) => {
    const booked = draft.bookedBlocks.get(block);
    return (
      !booked || Date.parse(booked.start) !== block.start || Date.parse(booked.end) !== block.end
    );
  }).length;

  return {
    ...scope,
    ...view,
    draft,
    risks,
    movedCount,
    hasChanges: movedCount + draft.removedBlocks.length + otherDates.length > 0,
    regeneratePlan,
    setLoad: (load) => saveChoices({ ...releasedChoices, load }),
    planOtherTasks:
      !draft.isApproved && isDayOffDraft(draft.records, { date, mode: draft.mode })
        ? () => saveChoices({ ...releasedChoices, includesAllTasks: true })
        : null,
    keepDraft: () => saveChoices({ ...choices, blocks: draft.blocks, isComplete: true }),
    setBlockIncluded: (block, isIncluded) =>
      changeBlock(block, { ...block, isExcluded: !isIncluded }),
    setBlockTime: (block, { start, end }) =>
      changeBlock(block, { ...block, start, end, isPinned: true, isExcluded: false }),
    addSubject,
  };
}
