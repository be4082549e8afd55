import { formatBoundedRepeat, parseBoundedRepeat } from '@daylark/core';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';

/** Words `rule`, which has an occurrence at the date or instant `start`; null without either. */
export function useRepeatText(
  rule: string | null | undefined,
  start: string | null | undefined,
): string | null {
  const user = useUser();
  const today = useToday();
  if (!rule || !start) return null;
  return formatBoundedRepeat(parseBoundedRepeat(rule, start, user.timeZone), today, user);
}
