import { type Goal, type GoalProposal, type GoalSession, proposeGoalSessions } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useSheetDraft } from '@Hooks/useSheetDraft';
import { useMemo } from 'react';

/** The fields of a goal that an unsaved form also has. */
export type GoalDraft = Omit<Goal, 'createdAt' | 'previousTargets'>;

type GoalProposalState = {
  /** Null while `goal` is null. */
  proposal: GoalProposal | null;
  selectedSessions: GoalSession[];
  toggleSession: (session: GoalSession) => void;
  /** Replaces the goal's session length for this proposal only. */
  shorterSessionMin: number | undefined;
  setShorterSessionMin: (sessionMin: number | undefined) => void;
};

/** The choices reset each time `goal` changes from null. */
export function useGoalProposal(goal: GoalDraft | null): GoalProposalState {
  const records = useRecords();
  const now = useNow();
  const [{ sessionMin, excludedStarts }, setChoices] = useSheetDraft<{
    sessionMin?: number;
    excludedStarts: number[];
  }>(goal !== null, { excludedStarts: [] });

  const proposal = useMemo(
    () => goal && proposeGoalSessions(records, { goal, now, sessionMin }),
    [records, goal, now, sessionMin],
  );

  return {
    proposal,
    selectedSessions:
      proposal?.sessions.filter(({ start }) => !excludedStarts.includes(start)) ?? [],
    toggleSession: ({ start }) =>
      setChoices({
        sessionMin,
        excludedStarts: excludedStarts.includes(start)
          ? excludedStarts.filter((excludedStart) => excludedStart !== start)
          : [...excludedStarts, start],
      }),
    shorterSessionMin: sessionMin,
    setShorterSessionMin: (value) => setChoices({ sessionMin: value, excludedStarts: [] }),
  };
}
