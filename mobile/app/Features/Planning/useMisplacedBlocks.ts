import { type Block, getUser, listMisplacedBlocks, type RecordSet } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { usePreference } from '@Hooks/usePreference';
import { useRecords } from '@Hooks/useRecords';
import { useEffect } from 'react';

/** For each goal's id, and for `TASKS_KEY`: the settings that place its blocks, serialized. */
type Constraints = Record<string, string>;

const TASKS_KEY = 'tasks';
const NO_CONSTRAINTS: Constraints = {};

function getConstraintKey({ taskId, goalId }: Block): string {
  return taskId || !goalId ? TASKS_KEY : goalId;
}

function getConstraints(records: RecordSet): Constraints {
  const { timeZone, workStart, workEnd, workDays, dayHours, breakHours } = getUser(records);
  const workHours = JSON.stringify([workStart, workEnd, workDays, dayHours, breakHours]);
  const constraints: Constraints = { [TASKS_KEY]: [timeZone, workHours].join() };
  for (const { id, windows, deadline } of records.goal.values()) {
    constraints[id] = [timeZone, windows.length > 0 ? windows : workHours, deadline].join();
  }
  return constraints;
}

/**
 * The blocks that stopped fitting when the zone, the hours, or their goal's windows or deadline
 * changed. A block that the user put outside unchanged hours is not one of them.
 */
export function useMisplacedBlocks(): { blocks: Block[]; keepBlocks: () => void } {
  const records = useRecords();
  const now = useNow();
  const [accepted, setAccepted] = usePreference('acceptedBlockConstraints', NO_CONSTRAINTS);
  const current = getConstraints(records);
  const changedKeys = Object.keys(current).filter((key) => current[key] !== accepted[key]);
  const isChecked = (block: Block): boolean =>
    getConstraintKey(block) in accepted && changedKeys.includes(getConstraintKey(block));
  const blocks = changedKeys.length > 0 ? listMisplacedBlocks(records, { now, isChecked }) : [];

  useEffect(() => {
    const unresolvedKeys = new Set(blocks.map(getConstraintKey));
    if (changedKeys.every((key) => unresolvedKeys.has(key))) return;
    const unresolved = Object.entries(accepted).filter(([key]) => unresolvedKeys.has(key));
    setAccepted({ ...current, ...Object.fromEntries(unresolved) });
  });

  return { blocks, keepBlocks: () => setAccepted(current) };
}
