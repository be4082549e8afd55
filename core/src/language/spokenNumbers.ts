import { applyRewrites, globalRegex, type Rewrite } from './regex.ts';
import {
  CARDINAL,
  DAY_NAME,
  HOUR,
  MONTH,
  MONTH_WORDS,
  ORDINAL,
  parseNumber,
  startsWithNoun,
  TWO_DIGIT_WORD,
  UNIT,
  WEEKDAY,
  WEEKDAY_WORDS,
} from './vocabulary.ts';
import {
  endsWithSequence,
  listPhrases,
  makeOptional,
  splitWords,
  startsWithSequence,
} from './words.ts';

const AMOUNT = String.raw`${CARDINAL}|\d+`;
const TIME_UNIT = '(?:minute|min|hour|day|week|month)s?';
const TIME_PREPOSITION = `at|to|from|until|by|around|between|and|after|before|for|my|${DAY_NAME}`;
const SPOKEN_MINUTES = `(?:oh?|zero) (?:${UNIT})|${TWO_DIGIT_WORD}`;
// Hermes has no `Intl.PluralRules`.
const ORDINAL_SUFFIXES: Record<number, string> = {
  1: 'st',
  2: 'nd',
  3: 'rd',
  21: 'st',
  22: 'nd',
  23: 'rd',
  31: 'st',
};

function formatOrdinal(words: string): string {
  const day = parseNumber(words);
  return `${day}${ORDINAL_SUFFIXES[day] ?? 'th'}`;
}

/** A negative `offsetMin` counts back from the hour. */
function formatClock(hourText: string, offsetMin: number): string {
  const hour = parseNumber(hourText);
  const minutes = String((offsetMin + 60) % 60).padStart(2, '0');
  return `${offsetMin < 0 ? hour - 1 || 12 : hour}:${minutes}`;
}

function parseMinutes(text: string): number {
  if (/half/i.test(text)) return 30;
  return /quarter/i.test(text) ? 15 : parseNumber(text);
}

const RELATIVE_TIME_REWRITES: Rewrite[] = [
  [
    globalRegex`\b(half|(?:a )?quarter|${AMOUNT})(?: minutes)? (?:past|(?<=quarter )after) (${HOUR})\b`,
    (_, minutes, hour) => formatClock(hour, parseMinutes(minutes)),
  ],
  [
    // Without "at", "ten to eleven" is a range; in a move, "at ten to eleven" is two times.
    globalRegex`\b((?:a )?quarter|(?<=\bat )(?<!\b(?:move|push|change|shift|reschedule)\b.*)(?:twenty[ -]five|twenty|ten|five)) to (${HOUR})\b`,
    (_, minutes, hour) => formatClock(hour, -parseMinutes(minutes)),
  ],
  [globalRegex`(?<=\b${TIME_PREPOSITION} )half (${HOUR})\b`, (_, hour) => formatClock(hour, 30)],
];

const DURATION_REWRITES: Rewrite[] = [
  [/\b(?:three|3)[ -]quarters of an hour\b/gi, '45 minutes'],
  [/\b(?:a )?quarter(?: of an)?[ -]hour\b/gi, '15 minutes'],
  [
    globalRegex`\b(an|${AMOUNT}) (?:hours? and a half|and a half hours?)\b`,
    (_, hours) => `${parseNumber(hours) * 60 + 30} minutes`,
  ],
  [/\b(?:a )?half(?:[ -]an?)?[ -]hour\b/gi, '30 minutes'],
  [
    globalRegex`\b(?:a )?(?:(few)|couple(?: of)?) (?=${TIME_UNIT}\b)`,
    (_, few) => (few ? '3 ' : '2 '),
  ],
  [globalRegex`\b(?:the )?(week|weekend|${WEEKDAY}) after next\b`, '1 week from next $1'],
  [/\ba fortnight\b/gi, '2 weeks'],
  [/\b(?:an?|(?<=\bin )the next) hour\b/gi, '1 hour'],
  [/(?<=\b(?:in|by|for|back|forward|up|out) )a (?=(?:day|week|month)\b)/gi, '1 '],
  [
    /\ba (?=(?:day|week) (?:from|on|later|earlier|before|today|tomorrow)\b)(?<!(?:once|twice|times) a )/gi,
    '1 ',
  ],
  [
    globalRegex`\b((?:a|one) hundred (?:and )?)?(${CARDINAL})(?=[ -]${TIME_UNIT}\b)`,
    (_, hundred, amount) => String((hundred ? 100 : 0) + parseNumber(amount)),
  ],
];

const MONTH_PHRASES = [
  ...MONTH_WORDS,
  ...listPhrases('this month, next month, the month, every month, each month'),
];
const DAY_CUES = [...WEEKDAY_WORDS, 'on', 'by', 'for'];
const DAY_CUES_WITH_ARTICLE = [...DAY_CUES, ...listPhrases('to, from, until, before, due')];

/** An ordinal is a day beside a month, or after a cue when it describes no noun. */
function isOrdinalDay(prefix: string, suffix: string): boolean {
  const words = splitWords(prefix);
  const hasCue =
    endsWithSequence(words, DAY_CUES) ||
    endsWithSequence(words, DAY_CUES_WITH_ARTICLE, makeOptional(','), ['the']);
  return (
    endsWithSequence(words, MONTH_WORDS, makeOptional('the')) ||
    startsWithSequence(splitWords(suffix), makeOptional('of'), MONTH_PHRASES) ||
    (hasCue && !startsWithNoun(suffix) && !/^(?:-| \d)/.test(suffix))
  );
}

const DATE_REWRITES: Rewrite[] = [
  [
    globalRegex`\b${ORDINAL}\b(?<=(.{0,40}))(?=(.{0,20}))`,
    (ordinal, prefix, suffix) =>
      isOrdinalDay(prefix.slice(0, -ordinal.length), suffix) ? formatOrdinal(ordinal) : ordinal,
  ],
  [
    globalRegex`\b(?:two thousand (?:and )?|(?<=(?:\d(?:st|nd|rd|th)|\d\w* (?:of )?${MONTH}),? )twenty )(${TWO_DIGIT_WORD})\b`,
    (_, year) => String(2000 + parseNumber(year)),
  ],
  [
    globalRegex`(?<=\b(?<!\d\w* (?:of )?)${MONTH} )${CARDINAL}\b(?! (?:[ap]m|o'clock)\b)`,
    formatOrdinal,
  ],
  [
    globalRegex`(?<!\bat )\b${CARDINAL}(?= (?:of )?${MONTH}\b(?! (?:the )?\d\d?(?!\d)))`,
    formatOrdinal,
  ],
];

const CLOCK_REWRITES: Rewrite[] = [
  [
    globalRegex`(?<=\b${TIME_PREPOSITION} )(?:oh |zero )?(${CARDINAL}) hundred(?: hours\b|(?<=\bat .*))`,
    (_, hour) => formatClock(hour, 0).padStart(5, '0'),
  ],
  [
    globalRegex`(?<![:\d]|\b${MONTH} )\b(${HOUR}|(?<=\bat )${TWO_DIGIT_WORD})[ -](${SPOKEN_MINUTES})\b`,
    (match, hour, minutes) =>
      parseNumber(minutes) < 60 ? formatClock(hour, parseNumber(minutes)) : match,
  ],
  [globalRegex`(?<![:\d/-]|\b${MONTH} )\b(1[0-2]|0?\d)[ .;]?([0-5]\d)(?= ?[ap]m\b)`, '$1:$2'],
  [
    /(?<=\bat )(2[0-3]|[01]?\d)[ h]?([0-5]\d)\b(?![:/-]| \w+ (?:st|street|road|avenue)\b)/gi,
    '$1:$2',
  ],
  [
    globalRegex`(?<=\b${TIME_PREPOSITION} |:\d\d ?- ?)(\d\d?)\.([0-5]\d)\b(?!\.\d| ${TIME_UNIT})`,
    '$1:$2',
  ],
  [/\b(?:12|twelve)(?: o'clock)? (noon|midday|midnight)\b/gi, '$1'],
];

/** Writes times, dates and durations in digits. Other numbers belong to the title and stay. */
export const SPOKEN_NUMBER_REWRITES: Rewrite[] = [
  ...RELATIVE_TIME_REWRITES,
  ...DURATION_REWRITES,
  ...DATE_REWRITES,
  ...CLOCK_REWRITES,
];

export function convertSpokenNumbers(text: string): string {
  return applyRewrites(text, SPOKEN_NUMBER_REWRITES);
}
