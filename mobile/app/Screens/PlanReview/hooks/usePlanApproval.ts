import { PLAN_TEXT } from '@Constants/Text/plan';
import { type Block, createPlanApproval, type Edit } from '@daylark/core';
import {
  type ChoicesByKey,
  getChoicesKey,
  usePlanChoices,
} from '@Features/Planning/usePlanChoices';
import { useFailedEdits } from '@Features/Sync/useFailedEdits';
import { useWriteProgress } from '@Features/Sync/useWriteProgress';
import { formatWriteProgress } from '@Features/Sync/writeProgress';
import { useIsOnline } from '@Hooks/useIsOnline';
import { usePreference } from '@Hooks/usePreference';
import { useRecords } from '@Hooks/useRecords';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import { useSync } from '@Hooks/useSync';
import { useNavigation } from '@react-navigation/native';
import { createId } from '@Utils/createId';
import { showNotice } from '@Utils/showNotice';
import { useEffectEvent, useLayoutEffect, useState } from 'react';

import type { PlanReview } from './usePlanReview';

export type PlanApproval = {
  approvePlan: () => void;
  /** True until the server has answered or proved unreachable. */
  isApproving: boolean;
  /** Whether the server refused the last approval as out of date. */
  wasRefused: boolean;
  /** The blocks of the user's first approval, once they are saved; otherwise null. */
  successBlocks: Block[] | null;
};

type Submission = {
  blockIds: string[];
  undoEdits: Edit[] | null;
  /** Restored by Undo and by a refusal. */
  choices: ChoicesByKey;
  showsSuccess: boolean;
};

export function usePlanApproval({ date, isReplan, otherDates, draft }: PlanReview): PlanApproval {
  const navigation = useNavigation();
  const records = useRecords();
  const isOnline = useIsOnline();
  const submitEdit = useSubmitEdit();
  const { syncRecords, isSyncing } = useSync();
  const { failedEdits, discardEdit } = useFailedEdits();
  const { choicesByKey, updateChoices } = usePlanChoices();
  const [hasSeenSuccess, setHasSeenSuccess] = usePreference('hasSeenPlanSuccess', false);
  const [submission, setSubmission] = useState<Submission | null>(null);
  const [wasRefused, setWasRefused] = useState(false);
  const savedBlocks = submission?.blockIds.flatMap((id) => records.block.get(id) ?? []) ?? [];
  const progress = useWriteProgress(savedBlocks.map(({ eventId }) => eventId));

  // Retrying a stale approval cannot succeed, so a fresh draft replaces the failed edit. One that
  // has dependent edits stays in SyncBanner, which asks before it discards them.
  const staleEditKey = failedEdits.find(
    ({ edit, error, dependentCount }) =>
      edit.type === 'approvePlan' &&
      edit.fields.date === date &&
      error.code === 'plan_stale' &&
      dependentCount === 0,
  )?.key;
  const replaceStaleEdit = useEffectEvent((key: string) => {
    discardEdit(key);
    if (submission) updateChoices(submission.choices);
    setSubmission(null);
    setWasRefused(true);
  });
  useLayoutEffect(() => {
    if (staleEditKey) replaceStaleEdit(staleEditKey);
  }, [staleEditKey]);

  // If the server omitted a block, the plan's page stays, and its SyncBanner names it.
  const isSaved =
    submission !== null &&
    !isSyncing &&
    savedBlocks.length === submission.blockIds.length &&
    !failedEdits.some(({ edit }) => edit.type === 'approvePlan' && edit.fields.date === date);
  const confirmApproval = useEffectEvent(() => {
    if (!submission) return;
    const { showsSuccess, undoEdits, choices } = submission;
    if (showsSuccess) return setHasSeenSuccess(true);
    const undo = undoEdits && {
      actionLabel: PLAN_TEXT.undo,
      onAction: () => submitEdit(undoEdits) && updateChoices(choices),
    };
    const subject = isReplan
      ? PLAN_TEXT.replannedSubject
      : PLAN_TEXT.success.subject(savedBlocks.length);
    const isDelivered = !progress || (isReplan && progress.stage === 'delivered');
    showNotice({
      text: isDelivered ? PLAN_TEXT.replanned : formatWriteProgress(subject, progress),
      ...undo,
    });
    setSubmission(null);
    if (navigation.isFocused()) navigation.goBack();
  });
  useLayoutEffect(() => {
    if (isSaved) confirmApproval();
  }, [isSaved]);

  function approvePlan(): void {
    const approvals = [
      createPlanApproval(records, draft, { date, allowsPartial: !isOnline, createId }),
      ...otherDates.map((otherDate) =>
        createPlanApproval(
          records,
          {
            blocks: choicesByKey[otherDate]?.blocks ?? [],
            bookedBlocks: new Map(),
            removedBlocks: [],
          },
          { date: otherDate, allowsPartial: true, createId },
        ),
      ),
    ];
    if (!submitEdit(approvals.map(({ edit }) => edit))) return;
    const keys = [date, getChoicesKey(date, true), ...otherDates];
    const shownChoices = {
      ...choicesByKey[getChoicesKey(date, isReplan)],
      blocks: draft.blocks,
      isComplete: true,
    };
    updateChoices(Object.fromEntries(keys.map((key) => [key, undefined])));
    setWasRefused(false);
    setSubmission({
      blockIds: approvals.flatMap(({ blockIds }) => blockIds),
      undoEdits: approvals[0]?.undoEdits
        ? approvals.flatMap(({ undoEdits }) => undoEdits ?? [])
        : null,
      choices: {
        ...Object.fromEntries(keys.map((key) => [key, choicesByKey[key]])),
        ...(!isReplan && { [date]: shownChoices }),
      },
      showsSuccess: !hasSeenSuccess && !isReplan && otherDates.length === 0,
    });
    void syncRecords();
  }

  return {
    approvePlan,
    isApproving: isSyncing,
    wasRefused,
    successBlocks: isSaved && submission.showsSuccess ? savedBlocks : null,
  };
}
