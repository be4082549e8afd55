import { type BlockConflict, getDateRangeInterval, listBlockConflicts } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { usePreference } from '@Hooks/usePreference';
import { useRecords } from '@Hooks/useRecords';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useMemo } from 'react';

type DismissibleConflict = BlockConflict & {
  /** Hides the block's current conflicts on this phone. A later conflict shows again. */
  dismissConflict: () => void;
};

const CHECKED_DAY_COUNT = 2;
const NO_KEYS: string[] = [];

function getConflictKey({ blockItem, eventItem }: BlockConflict): string {
  return `${blockItem.id}/${eventItem.id}`;
}

/** The first undismissed conflict of today or tomorrow whose overlap has not ended. */
export function useBlockConflict(): DismissibleConflict | null {
  const records = useRecords();
  const now = useNow();
  const today = useToday();
  const { timeZone } = useUser();
  const [dismissedKeys, setDismissedKeys] = usePreference('dismissedBlockConflicts', NO_KEYS);
  const conflicts = useMemo(
    () => listBlockConflicts(records, getDateRangeInterval(today, CHECKED_DAY_COUNT, timeZone)),
    [records, today, timeZone],
  );
  const isDismissed = (entry: BlockConflict): boolean =>
    dismissedKeys.includes(getConflictKey(entry));

  const conflict = conflicts.find(
    (entry) => Math.min(entry.blockItem.end, entry.eventItem.end) > now && !isDismissed(entry),
  );
  if (!conflict) return null;
  return {
    ...conflict,
    dismissConflict: () =>
      setDismissedKeys(
        conflicts
          .filter((entry) => entry.blockItem === conflict.blockItem || isDismissed(entry))
          .map(getConflictKey),
      ),
  };
}
