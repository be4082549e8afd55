import { HOME_TEXT } from '@Constants/Text/home';
import {
  addDays,
  getDateRangeInterval,
  getNextWorkDate,
  getWeekday,
  getWorkDate,
  INPUT_LIMITS,
  listAwayQuestions,
  WEEKDAY_NAMES,
} from '@daylark/core';
import { AwayPrompt } from '@Features/Events/AwayPrompt';
import { useAllDayItems } from '@Features/Events/useAllDayItems';
import { useStoredPlan } from '@Features/Planning/useStoredPlan';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';
import type { ReactElement } from 'react';

import { useFreeTime } from '../hooks/useFreeTime';
import { BlockConflictPrompt } from './BlockConflictPrompt';
import { FreeTimeCard } from './FreeTimeCard';
import { PlanBanner } from './PlanBanner';

const TEXT = HOME_TEXT.plan;

/** Today's free time and plan; after working hours, the next work day's. */
export function DayOverview(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const user = useUser();
  const records = useRecords();
  const today = getWorkDate(now, user);
  const nextDate = getNextWorkDate(today, user);
  const nextDayName =
    nextDate === addDays(today, 1) ? TEXT.tomorrow : WEEKDAY_NAMES[getWeekday(nextDate)];
  const [awayQuestion] = listAwayQuestions(
    records,
    getDateRangeInterval(today, INPUT_LIMITS.windowDays.max, user.timeZone),
  );
  const todayFreeTime = useFreeTime(today);
  const nextFreeTime = useFreeTime(nextDate);
  const todayPlan = useStoredPlan(today);
  const nextPlan = useStoredPlan(nextDate);

  const isAfterHours = now >= todayFreeTime.period.end;
  // A goal's evening window can put a proposed block after working hours.
  const hasUpcomingProposal = todayPlan.proposedBlocks.some(({ end }) => Date.parse(end) > now);

  const isApproved = todayPlan.acceptedBlocks.length > 0;
  const isAway = useAllDayItems(today).some(({ busy }) => busy);
  const isAwayNextDay = useAllDayItems(nextDate).some(({ busy }) => busy);

  return (
    <>
      <FreeTimeCard
        today={{ ...todayFreeTime, isAway }}
        nextDay={
          isAfterHours ? { ...nextFreeTime, name: nextDayName, isAway: isAwayNextDay } : null
        }
        onShare={() => navigation.navigate('Tabs', { screen: 'Share' })}
      />
      {(hasUpcomingProposal || (!isAfterHours && !isApproved && !isAway)) && (
        <PlanBanner text={TEXT.today} date={today} storedPlan={todayPlan} />
      )}
      {isAfterHours && !isAwayNextDay && (
        <PlanBanner text={TEXT.nextDay(nextDayName)} date={nextDate} storedPlan={nextPlan} />
      )}
      {awayQuestion && <AwayPrompt event={awayQuestion.event} />}
      <BlockConflictPrompt />
    </>
  );
}
