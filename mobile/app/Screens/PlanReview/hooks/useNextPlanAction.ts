import { PLAN_TEXT } from '@Constants/Text/plan';
import { addDays, getNextWorkDate, getWorkDate, type LocalDate } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';

/** The action of a notice or an empty state that opens the plan for the work day after `date`. */
export function useNextPlanAction(date: LocalDate): { actionLabel: string; onAction: () => void } {
  const navigation = useNavigation<RootNavigation>();
  const user = useUser();
  const tomorrow = addDays(getWorkDate(useNow(), user), 1);
  const nextDate = getNextWorkDate(date, user);
  return {
    actionLabel: nextDate === tomorrow ? PLAN_TEXT.planTomorrow : PLAN_TEXT.planNextDay,
    onAction: () => navigation.navigate('PlanReview', { date: nextDate }),
  };
}
