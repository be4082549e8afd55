import { getDateOrder } from '../time/dateOrder.ts';
import type { LocalDate } from '../time/types.ts';
import { DAY_MIN } from '../time/units.ts';
import { type DayPart, getMatchSpan, maskSpans, type Mention } from './mention.ts';
import { recognizeDates } from './recognizeDates.ts';
import { recognizeRepeats } from './recognizeRepeats.ts';
import { recognizeTimes } from './recognizeTimes.ts';
import { recognizeZones } from './recognizeZones.ts';
import { globalRegex } from './regex.ts';
import type { UserTime } from './timeSpec.ts';
import { DAY_NAME, DAY_PART, MONTH } from './vocabulary.ts';

const UNIT_MINUTES: Record<string, number> = { m: 1, h: 60, d: DAY_MIN, w: 7 * DAY_MIN };
const MONTH_MIN = 30 * DAY_MIN;

/** Of a range such as "2-3 hours", the longer length counts. */
const DURATION_PATTERN = globalRegex`
  (?<![\w:.]|\b(?:next|last|past|coming) )(?:(?<!\b(?:at|from) |day )\d\d?-(?=\d\d? ?[hm]))?(\d{1,3}(?:\.\d+)?)[ -]?(minutes?|mins?|m|hours?|hrs?|h|days?|weeks?|months?)
  (?:(?<=h|hrs?|hours?)(?: (?:and )?(?=\d\d? ?(?:m|mins?|minutes?)\b))?(\d\d?)(?: ?(?:minutes?|mins?|m))?)?(?:[ -]long)?\b`;
const INVALID_DATE_PATTERN = globalRegex`\b(?:${MONTH} (?:the )?3[2-9](?:st|nd|th)?|3[2-9](?:st|nd|th)? (?:of )?${MONTH})\b`;
const ALL_DAY_PATTERN = /\b(?:all|(?:the )?(?:whole|entire)|full)[ -]day\b/gi;
/** A bare part of the day belongs to the title: "morning run", "movie night". */
const DAY_PART_PATTERN = globalRegex`
  \b(?:(?:this|in the|at|all(?! night)|the (?:whole|entire)) (?:early |late )?${DAY_PART}
  |(?:the|my) ${DAY_PART}(?! (?!(?:of|on|at|one|look|free|${DAY_NAME})\b)\w)
  |(?<=(?:${DAY_NAME}|every|each|\d(?:st|nd|rd|th)|[\d ][ap]m) )${DAY_PART}
  |^${DAY_PART}$
  |tonight|lunch ?time|(?:at|over|after) lunch|after work|first thing)\b`;

const DAY_PART_CUES: [DayPart, RegExp][] = [
  ['morning', /morning|first thing/i],
  ['afternoon', /afternoon|after lunch/i],
  ['midday', /lunch/i],
  ['night', /night/i],
];

function findDurations(text: string): Mention[] {
  return [...text.matchAll(DURATION_PATTERN)].flatMap((match): Mention[] => {
    const [, amount, unit = '', extraMinutes = 0] = match;
    if (/^month/i.test(unit)) {
      const monthCount = Math.round(Number(amount));
      return [
        {
          kind: 'duration',
          ...getMatchSpan(match),
          durationMin: monthCount * MONTH_MIN,
          monthCount,
        },
      ];
    }
    const unitMin = UNIT_MINUTES[unit.charAt(0).toLowerCase()] ?? 1;
    const durationMin = Math.round(Number(amount) * unitMin) + Number(extraMinutes);
    const isDistance =
      unit === 'm' && (durationMin < 5 || (durationMin >= 100 && !/^1[258]0$/.test(amount ?? '')));
    if (durationMin === 0 || isDistance) return [];
    return [{ kind: 'duration', ...getMatchSpan(match), durationMin }];
  });
}

function findDayParts(text: string): Mention[] {
  return [...text.matchAll(DAY_PART_PATTERN)].map((match) => ({
    kind: 'dayPart',
    ...getMatchSpan(match),
    dayPart: DAY_PART_CUES.find(([, cue]) => cue.test(match[0]))?.[0] ?? 'evening',
    isToday: /^(?:this|tonight)/i.test(match[0]),
  }));
}

function findPhrases(text: string, kind: 'allDay' | 'invalidDate', pattern: RegExp): Mention[] {
  return [...text.matchAll(pattern)].map((match) => ({
    kind,
    ...getMatchSpan(match),
  }));
}

/**
 * Finds every expression of time in normalized `text`, in order. `readSourceText` normalizes text
 * as it was typed.
 */
export function findMentions(
  text: string,
  today: LocalDate,
  { timeZone = 'UTC', dateOrder }: Partial<UserTime> = {},
): Mention[] {
  const mentions: Mention[] = recognizeRepeats(text);
  mentions.push(...findDurations(maskSpans(text, mentions)));
  const zones = recognizeZones(text, timeZone);
  const times = [
    ...recognizeTimes(maskSpans(text, [...mentions, ...zones])),
    ...findDayParts(text),
  ];
  if (times.length > 0) mentions.push(...times, ...zones);
  mentions.push(...findPhrases(text, 'allDay', ALL_DAY_PATTERN));
  mentions.push(
    ...recognizeDates(maskSpans(text, mentions), today, getDateOrder({ timeZone, dateOrder })),
  );
  mentions.push(...findPhrases(maskSpans(text, mentions), 'invalidDate', INVALID_DATE_PATTERN));
  return mentions.sort((first, second) => first.start - second.start);
}
