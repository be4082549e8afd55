import { addDays, getWorkDate } from '@daylark/core';
import { useStoredPlan } from '@Features/Planning/useStoredPlan';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';

import { useFreeTime } from '../hooks/useFreeTime';
import { BlockConflictPrompt } from './BlockConflictPrompt';
import { FreeTimeCard } from './FreeTimeCard';
import { PlanBanner } from './PlanBanner';

/** Today's free time and plan; after working hours, tomorrow's. */
export function DayOverview(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const today = getWorkDate(now, useUser());
  const tomorrow = addDays(today, 1);
  const todayFreeTime = useFreeTime(today);
  const tomorrowFreeTime = useFreeTime(tomorrow);
  const todayPlan = useStoredPlan(today);
  const tomorrowPlan = useStoredPlan(tomorrow);

  const isAfterHours = now >= todayFreeTime.period.end;
  // A goal's evening window can put a proposed block after working hours.
  const hasUpcomingProposal = todayPlan.proposedBlocks.some(({ end }) => Date.parse(end) > now);

  return (
    <>
      <FreeTimeCard
        today={todayFreeTime}
        tomorrow={isAfterHours ? tomorrowFreeTime : null}
        onShare={() => navigation.navigate('Tabs', { screen: 'Share' })}
      />
      {(!isAfterHours || hasUpcomingProposal) && (
        <PlanBanner day="today" date={today} storedPlan={todayPlan} />
      )}
      {isAfterHours && <PlanBanner day="tomorrow" date={tomorrow} storedPlan={tomorrowPlan} />}
      <BlockConflictPrompt />
    </>
  );
}
