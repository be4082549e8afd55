import {
  DAY_MIN,
  DAY_NAME,
  DAY_PART,
  type DayPart,
  getMatchSpan,
  globalRegex,
  type LocalDate,
  maskSpans,
  type Mention,
  MONTH,
  recognizeTimes,
  WEEKDAY,
} from '@daylark/core';

import { recognizeDates } from './recognizeDates.ts';

const UNIT_MINUTES: Record<string, number> = { m: 1, h: 60, d: DAY_MIN, w: 7 * DAY_MIN };
const MONTH_MIN = 30 * DAY_MIN;

/** A weekday or part of the day after "every" stays outside the match, to give the first date. */
const RECURRENCE_PATTERN = globalRegex`
  \b(?:(?:repeat(?:s|ing)?|recurring) )?(?:every|each)(?: (?:other|single|second|\d+))?
  (?: ?(?:(?:week|work)?day|weekend|week|fortnight|month|year|hour|minute)s?\b|(?=( (?:${WEEKDAY}|${DAY_PART}))\b))
  |\bevery(?=( \w+))
  |\b(?:on )?(?:weekdays|weekends)\b
  |\b(?:once|twice|\w+ times) (?:a|per) (?:day|week|month|year)\b
  |\b(?:daily|nightly|(?:bi-?)?weekly|fortnightly|monthly|yearly|quarterly|hourly|annually|recurring|repeat(?:s|ing)?)\b`;
const DURATION_PATTERN = globalRegex`
  (?<![\w:.]|\b(?:next|last|past|coming) )(\d{1,3}(?:\.\d+)?)[ -]?(minutes?|mins?|m|hours?|hrs?|h|days?|weeks?|months?)
  (?:(?<=h|hrs?|hours?)(?: (?:and )?(?=\d\d? ?m))?(\d\d?)(?: ?(?:minutes?|mins?|m))?)?(?:[ -]long)?\b`;
/** Matches only what the date library refused, such as "February 30". */
const INVALID_DATE_PATTERN = globalRegex`\b(?:${MONTH} (?:the )?[23]\d(?:st|nd|th)?|[23]\d(?:st|nd|th)? (?:of )?${MONTH})\b`;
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

function findRecurrences(text: string): Mention[] {
  return [...text.matchAll(RECURRENCE_PATTERN)].map((match) => ({
    kind: 'recurrence',
    ...getMatchSpan(match),
    phrase: match[0] + (match[1] ?? match[2] ?? ''),
  }));
}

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
    const isDistance = unit === 'm' && durationMin >= 100;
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

/** Finds every expression of time in `text`, in order. Amounts and days must be in digits. */
export function findMentions(text: string, today: LocalDate): Mention[] {
  const mentions = findRecurrences(text);
  mentions.push(...findDurations(maskSpans(text, mentions)));
  mentions.push(...recognizeTimes(maskSpans(text, mentions)));
  mentions.push(...findDayParts(text), ...findPhrases(text, 'allDay', ALL_DAY_PATTERN));
  mentions.push(...recognizeDates(maskSpans(text, mentions), today));
  mentions.push(...findPhrases(maskSpans(text, mentions), 'invalidDate', INVALID_DATE_PATTERN));
  return mentions.sort((first, second) => first.start - second.start);
}
