import { TIER_LIMITS } from '@daylark/core';
import { useApiClient } from '@Hooks/useApiClient';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { useEffect, useState } from 'react';

import { fetchUsedCount } from '../assistantApi';

/** Today's remaining requests, read on opening and for each new draft. Null if unlimited or unknown. */
export function useRemainingRequests(isOpen: boolean, draftId: string | undefined): number | null {
  const api = useApiClient();
  const today = useToday();
  const limit = TIER_LIMITS[useUser().tier].assistantRequestsPerDay;
  const isLimited = Number.isFinite(limit);
  const [usage, setUsage] = useState<{ date: string; usedCount: number }>();

  useEffect(() => {
    if (!isOpen || !isLimited) return undefined;
    const controller = new AbortController();
    fetchUsedCount(api, controller.signal).then(
      (usedCount) => setUsage({ date: today, usedCount }),
      // The server enforces the limit, so an unknown count blocks nothing.
      () => undefined,
    );
    return () => controller.abort();
  }, [api, draftId, isLimited, isOpen, today]);

  return isLimited && usage?.date === today ? Math.max(0, limit - usage.usedCount) : null;
}
