import type { DateOrder, LocalDate } from '../time/types.ts';
import type { ClockTime, DayPart, Repeat } from './mention.ts';

/** What a request says about a time. Absent fields were not said. */
export type TimeSpec = {
  date?: LocalDate;
  /** Inclusive. */
  lastDate?: LocalDate;
  /** `date` came from a bare weekday, so it can also mean the following week. */
  isWeekday?: boolean;
  /** The dates bound a search ("next week") instead of giving a length ("Monday to Friday"). */
  isPeriod?: boolean;
  /** The request names a date that does not exist. */
  hasInvalidDate?: boolean;
  /** The nearest date with the weekday that was said, when `date` falls on another weekday. */
  conflictingDate?: LocalDate;
  time?: ClockTime;
  endTime?: ClockTime;
  /** `time`, or else `date`, is a limit: "after 3", "by Friday". */
  bound?: 'after' | 'before';
  dayPart?: DayPart;
  /** The request is for the whole of `dayPart`, and not for some time within it. */
  fillsDayPart?: boolean;
  durationMin?: number;
  allDay?: boolean;
  /** The zone in which `date`, `time` and `endTime` were given: "3pm ET". */
  timeZone?: string;
  repeat?: Repeat;
  /** The inclusive end of `repeat`. */
  repeatLastDate?: LocalDate;
};

/** `now` is epoch milliseconds. `dateOrder` defaults from `timeZone`. */
export type UserTime = { now: number; timeZone: string; dateOrder?: DateOrder | null };
