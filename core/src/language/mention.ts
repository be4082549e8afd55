import type { LocalDate, Weekday } from '../time/types.ts';

/** Character offsets; `end` is exclusive. */
export type Span = { start: number; end: number };

/**
 * When `isExact` is false, `minuteOfDay` is the a.m. reading and p.m. is possible too. "Midnight"
 * ends its day, so it is 1440.
 */
export type ClockTime = { minuteOfDay: number; isExact: boolean };

export type DayPart = 'morning' | 'midday' | 'afternoon' | 'evening' | 'night';

export type DateMention = Span & {
  kind: 'date';
  /** The first reading that is not past, or else the latest one. */
  date: LocalDate;
  /** The inclusive end of a `range` or `period`. */
  lastDate?: LocalDate;
  form: 'day' | 'weekday' | 'range' | 'period';
  isMonth?: boolean;
  /** The text gives no month: "the 15th". */
  isDayOfMonth?: boolean;
  /** The words can also be part of a title: "3/4", "for Christmas". Another date outranks them. */
  isWeak?: boolean;
  /** The words count from another date, here taken as today: "the next day", "that week". */
  isRelative?: boolean;
};

export type TimeMention = Span & { kind: 'time'; time: ClockTime };
export type DayPartMention = Span & { kind: 'dayPart'; dayPart: DayPart; isToday: boolean };
/** With a `monthCount`, `durationMin` assumes months of 30 days. */
export type DurationMention = Span & { kind: 'duration'; durationMin: number; monthCount?: number };
export type InvalidDateMention = Span & { kind: 'invalidDate' };
export type AllDayMention = Span & { kind: 'allDay' };
export type ZoneMention = Span & { kind: 'zone'; timeZone: string };

/** With no `weekdays`, a weekly repeat falls on the weekday of its first date. */
export type Repeat = {
  frequency: 'DAILY' | 'WEEKLY' | 'MONTHLY' | 'YEARLY';
  interval: number;
  weekdays: Weekday[];
};
/** `repeat` is absent when no rule expresses the words: "hourly", "3 times a week". */
export type RecurrenceMention = Span & { kind: 'recurrence'; phrase: string; repeat?: Repeat };

export type Mention =
  | DateMention
  | TimeMention
  | DayPartMention
  | DurationMention
  | InvalidDateMention
  | AllDayMention
  | ZoneMention
  | RecurrenceMention;

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

/** A private-use character, which no pattern for words or punctuation matches. */
export const MASK = '\ue000';

/** Overwrites `spans` with `MASK`, which keeps every offset valid. */
export function maskSpans(text: string, spans: readonly Span[]): string {
  return spans.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + MASK.repeat(end - start) + result.slice(end),
    text,
  );
}
