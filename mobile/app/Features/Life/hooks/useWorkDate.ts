import { getWorkDate, type LocalDate } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';

/** The date that planning treats as today. It is yesterday's during an overnight shift. */
export function useWorkDate(): LocalDate {
  return getWorkDate(useNow(), useUser());
}
