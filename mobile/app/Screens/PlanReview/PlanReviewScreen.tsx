import { PLAN_TEXT } from '@Constants/Text/plan';
import {
  addDays,
  type DateFormatOptions,
  formatDate,
  getWorkDate,
  isLocalDate,
  type LocalDate,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import type { ScreenProps } from '@Types/navigation';
import type { ReactElement } from 'react';

import { PlanPage } from './Components/PlanPage';

function formatTitle(date: LocalDate, today: LocalDate, options: DateFormatOptions): string {
  if (date === today) return PLAN_TEXT.todayTitle;
  return date === addDays(today, 1) ? PLAN_TEXT.tomorrowTitle : formatDate(date, options);
}

export function PlanReviewScreen({ route }: ScreenProps<'PlanReview'>): ReactElement {
  const user = useUser();
  const today = getWorkDate(useNow(), user);
  // A link or an old notification can carry a malformed or past date.
  const requestedDate = route.params?.date ?? today;
  const date = isLocalDate(requestedDate) && requestedDate > today ? requestedDate : today;
  return <PlanPage key={date} date={date} title={formatTitle(date, today, user)} />;
}
