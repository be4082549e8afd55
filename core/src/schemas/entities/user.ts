import type { ClockFormat, Instant, WallTime, Weekday } from '../../time/types.ts';

export const TIERS = ['free', 'pro'] as const;
export type Tier = (typeof TIERS)[number];

export type User = {
  id: string;
  email: string;
  name: string | null;
  timeZone: string;
  workStart: WallTime;
  workEnd: WallTime;
  planTime: WallTime;
  tier: Tier;
  onboarded: boolean;
  clockFormat: ClockFormat;
  /** The most minutes of tasks that one day's plan holds; null means no cap. */
  dailyTaskCapMin: number | null;
  /** The weekdays on which a drafted plan is announced. */
  planNotificationDays: Weekday[];
  createdAt: Instant;
};
