import { PLAN_TEXT } from '@Constants/Text/plan';
import { addDays, getWorkDate, type LocalDate } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '@Types/navigation';

/** The action of a notice or an empty state that opens the plan for the day after `date`. */
export function useNextPlanAction(date: LocalDate): { actionLabel: string; onAction: () => void } {
  const navigation = useNavigation<RootNavigation>();
  const today = getWorkDate(useNow(), useUser());
  return {
    actionLabel: date === today ? PLAN_TEXT.planTomorrow : PLAN_TEXT.planNextDay,
    onAction: () => navigation.navigate('PlanReview', { date: addDays(date, 1) }),
  };
}
