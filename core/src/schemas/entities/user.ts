import type {
  ClockFormat,
  DateOrder,
  Instant,
  TimeRange,
  WallTime,
  Weekday,
} from '../../time/types.ts';

export const TIERS = ['free', 'pro'] as const;
export type Tier = (typeof TIERS)[number];

export type User = {
  id: string;
  email: string;
  name: string | null;
  timeZone: string;
  /** With `workEnd`, the usual hours. Read a date's hours with `getDayHours`. */
  workStart: WallTime;
  workEnd: WallTime;
  workDays: Weekday[];
  /** The weekdays whose hours differ from the usual hours. */
  dayHours: Partial<Record<Weekday, TimeRange>>;
  breakHours: TimeRange | null;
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
