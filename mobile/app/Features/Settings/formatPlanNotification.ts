import { SETTINGS_TEXT } from '@Constants/Text/settings';
import {
  formatWallTime,
  getPlanDraftTime,
  getWeekday,
  listDates,
  type LocalDate,
  toLocalDate,
  type User,
  WEEK_DAY_COUNT,
} from '@daylark/core';

/** Names the days on which the notification arrives, which can precede the days it is about. */
export function formatPlanNotification(user: User, today: LocalDate): string {
  const planDates = listDates(today, WEEK_DAY_COUNT).filter((date) =>
    user.planNotificationDays.includes(getWeekday(date)),
  );
  const draftDates = planDates.map((date) =>
    toLocalDate(getPlanDraftTime(date, user), user.timeZone),
  );
  return SETTINGS_TEXT.planNotificationSummary(
    [...new Set(draftDates.map(getWeekday))],
    formatWallTime(user.planTime, user.clockFormat),
    draftDates.every((date, index) => date !== planDates[index]),
  );
}
