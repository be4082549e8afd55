import { type LocalDate, toLocalDate } from '@daylark/core';

import { useNow } from './useNow';
import { useUser } from './useUser';

/** The calendar date in the user's time zone. */
export function useToday(): LocalDate {
  return toLocalDate(useNow(), useUser().timeZone);
}
