import type { LocalDate } from '../time/types.ts';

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
  /** The TIMEX expression, in which `X` marks what the text leaves out: `XXXX-03-15`. */
  timex: string;
};

export type TimeMention = Span & { kind: 'time'; time: ClockTime };
export type DayPartMention = Span & { kind: 'dayPart'; dayPart: DayPart; isToday: boolean };
/** With a `monthCount`, `durationMin` assumes months of 30 days. */
export type DurationMention = Span & { kind: 'duration'; durationMin: number; monthCount?: number };
export type InvalidDateMention = Span & { kind: 'invalidDate' };
export type AllDayMention = Span & { kind: 'allDay' };
export type RecurrenceMention = Span & { kind: 'recurrence'; phrase: string };

export type Mention =
  | DateMention
  | TimeMention
  | DayPartMention
  | DurationMention
  | InvalidDateMention
  | AllDayMention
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
