import { Screen } from '@Components/Screen';
import { PLAN_TEXT } from '@Constants/Text/plan';
import { ScreenReadyContext } from '@Contexts/ScreenReadyContext';
import { addDays, formatDate, getWorkDate, isLocalDate, type LocalDate } from '@daylark/core';
import { usePlanChoices } from '@Features/Planning/usePlanChoices';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';
import { useContext, useState } from 'react';

import { PlanPage } from './Components/PlanPage';

export function PlanReviewScreen({ route }: ScreenProps<'PlanReview'>): ReactElement {
  const isReady = useContext(ScreenReadyContext);
  const user = useUser();
  const today = getWorkDate(useNow(), user);
  const { choicesByKey } = usePlanChoices();
  const { date: requestedDate = today, lastDate = '', isReplan = false } = route.params ?? {};
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  // A link or an old notification can carry a malformed or past date.
  const firstDate = isLocalDate(requestedDate) && requestedDate > today ? requestedDate : today;
  const isWeek = lastDate > firstDate;
  const date = isWeek && selectedDate && selectedDate >= firstDate ? selectedDate : firstDate;
  const otherDates = Object.keys(choicesByKey).filter(
    (key) => isLocalDate(key) && key !== date && key >= firstDate && key <= lastDate,
  );

  function formatTitle(): string {
    if (isReplan) return PLAN_TEXT.replan;
    if (isWeek) return PLAN_TEXT.weekTitle;
    if (date === today) return PLAN_TEXT.todayTitle;
    return date === addDays(today, 1) ? PLAN_TEXT.tomorrowTitle : formatDate(date, user);
  }

  // Drafting waits for the header's paint.
  if (!isReady) return <Screen title={formatTitle()} />;

  return (
    <PlanPage
      key={`${date}-${isReplan}`}
      title={formatTitle()}
      scope={{ date, isReplan, otherDates }}
      onSelectDate={setSelectedDate}
    />
  );
}
