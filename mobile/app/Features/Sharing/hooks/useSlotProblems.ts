import { checkSelectedSlots, type Interval, type SlotProblem } from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useServices } from '@Hooks/useServices';
import { useMemo, useState } from 'react';

import type { SlotSelection } from '../types';

export type SlotProblems = {
  /** The selected slots that are taken or past, except those that the user chose to keep. */
  problems: SlotProblem[];
  keptCount: number;
  /** Checks against the store and the clock as they are now, and returns whether all selected slots pass. */
  validateSelection: () => boolean;
  /** Swaps each problem's selected slot for its replacement, and removes a selected slot that has none. */
  replaceSelection: () => void;
  removeSlot: (problem: SlotProblem) => void;
  keepSlot: (problem: SlotProblem) => void;
};

/** Includes the status and conflicts, so that a kept slot is reported again when they change. */
export function getProblemKey({ slot, status, conflicts }: SlotProblem): string {
  return [slot.start, slot.end, status, ...conflicts.map(({ id }) => id)].join();
}

function isProblemOfSlot({ slot }: SlotProblem, selectedSlot: Interval): boolean {
  return slot.start === selectedSlot.start && slot.end === selectedSlot.end;
}

export function useSlotProblems(
  { selectedSlots, query, offerId }: SlotSelection,
  onSelectionChange: (selectedSlots: Interval[]) => void,
): SlotProblems {
  const { store } = useClient();
  const { clock } = useServices();
  const records = useRecords();
  const [keptKeys, setKeptKeys] = useState<string[]>([]);
  // useNow lags by up to a minute, and the rendered problems must include those that block sending.
  const [validatedAt, setValidatedAt] = useState({ tickTime: 0, time: 0 });
  const tickTime = useNow();
  const now = validatedAt.tickTime === tickTime ? validatedAt.time : tickTime;
  const isUnresolved = (problem: SlotProblem): boolean =>
    !keptKeys.includes(getProblemKey(problem));
  const allProblems = useMemo(
    () => checkSelectedSlots(records, selectedSlots, { query, now, offerId }),
    [now, offerId, selectedSlots, query, records],
  );
  const problems = allProblems.filter(isUnresolved);

  return {
    problems,
    keptCount: allProblems.length - problems.length,
    validateSelection() {
      const search = { query, offerId, now: clock.now() };
      setValidatedAt({ tickTime, time: search.now });
      return !checkSelectedSlots(store.getState().replica.records, selectedSlots, search).some(
        isUnresolved,
      );
    },
    replaceSelection() {
      const validSlots = selectedSlots.filter(
        (selectedSlot) => !problems.some((problem) => isProblemOfSlot(problem, selectedSlot)),
      );
      const replacements = problems.flatMap(({ replacement }) => replacement ?? []);
      onSelectionChange(
        [...validSlots, ...replacements].sort((first, second) => first.start - second.start),
      );
    },
    removeSlot: (problem) =>
      onSelectionChange(
        selectedSlots.filter((selectedSlot) => !isProblemOfSlot(problem, selectedSlot)),
      ),
    keepSlot: (problem) => setKeptKeys([...keptKeys, getProblemKey(problem)]),
  };
}
