import type { ClockFormat, DateOrder, Instant, WallTime, Weekday } from '../../time/types.ts';
import type { WorkWeek } from '../../time/workWeek.ts';

export const TIERS = ['free', 'pro'] as const;
export type Tier = (typeof TIERS)[number];

export type User = WorkWeek & {
  id: string;
  email: string;
  name: string | null;
  timeZone: string;
  /** By the id of an all-day event, whether the user is away on its dates. */
  awayAnswers: Record<string, boolean>;
  planTime: WallTime;
  tier: Tier;
  onboarded: boolean;
  clockFormat: ClockFormat;
  /** Null follows `timeZone`. */
  dateOrder: DateOrder | null;
  /** The most minutes of tasks that one day's plan holds; null means no cap. */
  dailyTaskCapMin: number | null;
  /** The weekdays on which a drafted plan is announced. */
  planNotificationDays: Weekday[];
  createdAt: Instant;
};
