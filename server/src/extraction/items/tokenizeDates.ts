import {
  DAY_MIN,
  type ExtractedItem,
  fromMinuteOfDay,
  maskSpans,
  RANGE_CONNECTOR,
  recognizeTimes,
  recognizeZones,
  regex,
  scanWrittenDates,
  type Span,
  type TimeMention,
  toMinuteOfDay,
  type WallTime,
  type WrittenDate,
} from '@daylark/core';

import { splitRuns } from '../collections.ts';

export type ItemTime = Pick<ExtractedItem, 'time' | 'durationMin'> & {
  /** The time with the zone that follows it; which zone "CST" is depends on the user. */
  zoneText?: string;
};

type Token = Span & Partial<ItemTime> & { source: string; date?: WrittenDate };

/** Text in which each date and time is one private-use character, so patterns can refer to them. */
export type TokenizedText = { text: string; tokens: ReadonlyMap<string, Token> };

// Regular expression fragments.
export const DATE = '[\\ue100-\\ue8ff]';
export const TIME = '[\\ue900-\\uf0ff]';

const FIRST_DATE_CODE = 0xe100;
const FIRST_TIME_CODE = 0xe900;
const TOKEN_PATTERN = new RegExp(`${DATE}|${TIME}`, 'g');
const NOON_MINUTE = DAY_MIN / 2;
const EARLIEST_CLASS_MINUTE = 7.5 * 60;
const CLOCK_TIME = /\d:\d\d|\d ?[ap]m\b|noon|midnight/i;
const RANGE_GAP = regex`^${RANGE_CONNECTOR}$`;

/** Chooses between a.m. and p.m. by the end of the range, or else by when classes take place. */
function toWallTime({ time }: TimeMention, rangeEnd?: TimeMention): WallTime {
  const afternoonMinute = time.minuteOfDay + NOON_MINUTE;
  const isAfternoon = rangeEnd?.time.isExact
    ? afternoonMinute <= rangeEnd.time.minuteOfDay
    : time.minuteOfDay < EARLIEST_CLASS_MINUTE || time.minuteOfDay >= NOON_MINUTE - 5;
  const minute = !time.isExact && isAfternoon ? afternoonMinute : time.minuteOfDay;
  return fromMinuteOfDay(Math.min(minute, DAY_MIN - 1));
}

/** An end without a.m. or p.m. is the first such time after `start`. */
function getRangeDurationMin(start: WallTime, { time: end }: TimeMention): number | null {
  const periodMin = end.isExact ? DAY_MIN : NOON_MINUTE;
  return (end.minuteOfDay - toMinuteOfDay(start) + DAY_MIN) % periodMin || null;
}

function findTimes(text: string): (Span & ItemTime)[] {
  if (!CLOCK_TIME.test(text)) return [];
  const zones = recognizeZones(text);
  return splitRuns(
    recognizeTimes(text),
    (mention, previous) => !RANGE_GAP.test(text.slice(previous.end, mention.start)),
  )
    .map(([first, last]) => {
      const time = toWallTime(first, last);
      const durationMin = last ? getRangeDurationMin(time, last) : null;
      const { end } = last ?? first;
      const zone = zones.find(({ start }) => start >= end && start <= end + ', '.length);
      const zoneText = zone && text.slice(first.start, zone.end);
      return { start: first.start, end, time, durationMin, zoneText };
    })
    .filter(({ start, end }) => CLOCK_TIME.test(text.slice(start, end)));
}

/** `text` must be shorter than 4,096 characters, which keeps the tokens within their ranges. */
export function tokenizeDates(text: string): TokenizedText {
  const dates = scanWrittenDates(text);
  const spans = [
    ...dates.map((date) => ({ start: date.start, end: date.end, date })),
    ...findTimes(maskSpans(text, dates).replaceAll('\n', ' ')),
  ].sort((first, second) => first.start - second.start);
  const tokens = new Map<string, Token>();
  let result = '';
  let offset = 0;
  for (const span of spans) {
    const key = String.fromCharCode(
      ('date' in span ? FIRST_DATE_CODE : FIRST_TIME_CODE) + tokens.size,
    );
    tokens.set(key, { ...span, source: text.slice(span.start, span.end) });
    result += text.slice(offset, span.start) + key;
    offset = span.end;
  }
  return { text: result + text.slice(offset), tokens };
}

export function listTokens(text: string, { tokens }: TokenizedText): Token[] {
  return (text.match(TOKEN_PATTERN) ?? []).flatMap((key) => tokens.get(key) ?? []);
}

/** The first time in `text`. */
export function findItemTime(text: string, tokenized: TokenizedText): ItemTime {
  const token = listTokens(text, tokenized).find(({ time }) => time);
  return {
    time: token?.time ?? null,
    durationMin: token?.durationMin ?? null,
    zoneText: token?.zoneText,
  };
}

export function restoreTokens(text: string, { tokens }: TokenizedText): string {
  return text.replace(TOKEN_PATTERN, (key) => tokens.get(key)?.source ?? '');
}
