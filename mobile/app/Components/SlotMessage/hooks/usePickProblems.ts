import { checkPicks, type Interval, type PickProblem } from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useServices } from '@Hooks/useServices';
import { useMemo, useState } from 'react';

import type { SlotSelection } from '../types';

export type PickProblems = {
  /** The picks that are taken or past, except those that the user chose to keep. */
  problems: PickProblem[];
  /** Checks against the store and the clock as they are now, and returns whether all picks pass. */
  validatePicks: () => boolean;
  /** Swaps each problem's pick for its replacement, and removes a pick that has none. */
  replacePicks: () => void;
  removePick: (problem: PickProblem) => void;
  keepPick: (problem: PickProblem) => void;
};

/** Includes the status and conflicts, so that a kept pick is reported again when they change. */
export function getProblemKey({ slot, status, conflicts }: PickProblem): string {
  return [slot.start, slot.end, status, ...conflicts.map(({ id }) => id)].join();
}

function isProblemOfPick({ slot }: PickProblem, pick: Interval): boolean {
  return slot.start === pick.start && slot.end === pick.end;
}

export function usePickProblems(
  { picks, query, offerId }: SlotSelection,
  onPicksChange: (picks: Interval[]) => void,
): PickProblems {
  const { store } = useClient();
  const { clock } = useServices();
  const records = useRecords();
  const [keptKeys, setKeptKeys] = useState<string[]>([]);
  // useNow lags by up to a minute, and the rendered problems must include those that block sending.
  const [validatedAt, setValidatedAt] = useState({ tickTime: 0, time: 0 });
  const tickTime = useNow();
  const now = validatedAt.tickTime === tickTime ? validatedAt.time : tickTime;
  const isUnresolved = (problem: PickProblem): boolean =>
    !keptKeys.includes(getProblemKey(problem));
  const problems = useMemo(
    () => checkPicks(records, picks, { query, now, offerId }),
    [now, offerId, picks, query, records],
  ).filter(isUnresolved);

  return {
    problems,
    validatePicks() {
      const search = { query, offerId, now: clock.now() };
      setValidatedAt({ tickTime, time: search.now });
      return !checkPicks(store.getState().replica.records, picks, search).some(isUnresolved);
    },
    replacePicks() {
      const validPicks = picks.filter(
        (pick) => !problems.some((problem) => isProblemOfPick(problem, pick)),
      );
      const replacements = problems.flatMap(({ replacement }) => replacement ?? []);
      onPicksChange(
        [...validPicks, ...replacements].sort((first, second) => first.start - second.start),
      );
    },
    removePick: (problem) => onPicksChange(picks.filter((pick) => !isProblemOfPick(problem, pick))),
    keepPick: (problem) => setKeptKeys([...keptKeys, getProblemKey(problem)]),
  };
}
