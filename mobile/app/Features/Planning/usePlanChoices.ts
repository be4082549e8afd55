import {
  type Block,
  getWorkDate,
  type LocalDate,
  type PlanChoices,
  toPlannedBlock,
} from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { usePreference } from '@Hooks/usePreference';
import { useServices } from '@Hooks/useServices';
import { useUser } from '@Hooks/useUser';

/** By `getChoicesKey`. */
export type ChoicesByKey = Record<string, PlanChoices | undefined>;

type BlockTimes = Pick<Block, 'taskId' | 'goalId' | 'start' | 'end'>;

type PlanChoicesStore = {
  choicesByKey: ChoicesByKey;
  /** An undefined value deletes its entry. The entries of past dates are deleted too. */
  updateChoices: (changes: ChoicesByKey) => void;
  /** Makes `blocks`, which are in time order, the drafts of their dates, and returns those dates. */
  storeBlocks: (blocks: readonly BlockTimes[]) => { date?: LocalDate; lastDate?: LocalDate };
};

const PREFERENCE_KEY = 'planChoices';
const NO_CHOICES: ChoicesByKey = {};

export function getChoicesKey(date: LocalDate, isReplan: boolean): string {
  return isReplan ? `${date}/replan` : date;
}

export function usePlanChoices(): PlanChoicesStore {
  const { store } = useClient();
  const { clock } = useServices();
  const user = useUser();
  const [choicesByKey, setChoicesByKey] = usePreference(PREFERENCE_KEY, NO_CHOICES);

  function updateChoices(changes: ChoicesByKey): void {
    // Undo calls this after its screen has closed, so it reads the store and not the last render.
    const stored = store.getState().preferences[PREFERENCE_KEY] as ChoicesByKey | undefined;
    const today = getWorkDate(clock.now(), user);
    const entries = Object.entries({ ...stored, ...changes });
    setChoicesByKey(
      Object.fromEntries(entries.filter(([key, choices]) => choices && key >= today)),
    );
  }

  function storeBlocks(blocks: readonly BlockTimes[]): { date?: LocalDate; lastDate?: LocalDate } {
    const getDate = ({ start }: BlockTimes): LocalDate => getWorkDate(Date.parse(start), user);
    const changes: ChoicesByKey = {};
    for (const block of blocks) {
      const date = getDate(block);
      const dateBlocks = [...(changes[date]?.blocks ?? []), toPlannedBlock(block)];
      changes[date] = { blocks: dateBlocks, isComplete: true };
    }
    const dates = Object.keys(changes);
    const [date, lastDate] = [dates[0], dates[dates.length - 1]];
    const replacedKeys = Object.keys(choicesByKey).filter(
      (key) => date && lastDate && key >= date && key <= lastDate,
    );
    updateChoices({
      ...Object.fromEntries(replacedKeys.map((key) => [key, undefined])),
      ...changes,
    });
    return { date, lastDate };
  }

  return { choicesByKey, updateChoices, storeBlocks };
}
