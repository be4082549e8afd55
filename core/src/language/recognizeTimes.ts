import { DAY_MIN } from '../time/units.ts';
import { type ClockTime, getMatchSpan, MASK, type TimeMention } from './mention.ts';
import { globalRegex, regex } from './regex.ts';
import {
  DAY_WORDS,
  HOUR,
  MONTH,
  parseNumber,
  RANGE_CONNECTOR,
  RANGE_CONNECTORS,
} from './vocabulary.ts';
import {
  endsWithSequence,
  listPhrases,
  makeOptional,
  splitWords,
  startsWithSequence,
  type Words,
} from './words.ts';

const NOON_MINUTE = 12 * 60;
const CONTEXT_LENGTH = 40;

const TIME_PATTERN = globalRegex`
  (?<![\w:/$£€#]|\d\.|\d{4}-(?:\d\d-)?)
  (?:(noon|midday|midnight)|(${HOUR})(?::([0-5]\d))?( o'clock)?(?: ?([ap])m)?)
  (?![\w/%']|[:.]\d|-on-)`;

const CONNECTOR = `${RANGE_CONNECTOR}| and `;
const NUMBERED_NOUN =
  '(?:chapter|page|room|gate|floor|level|question|exercise|problem|section|part|unit|step|number|age|grade|week|version)s?';

/** What precedes or follows a number that is a day, a label or part of an address. */
const NON_TIME_PREFIX = regex`\b(?:${MONTH}|${NUMBERED_NOUN}) (?:\w+${CONNECTOR})?$|\bone[ -](?:on|to)[ -]$`;
const NON_TIME_SUFFIX = regex`
  ^(?:${CONNECTOR}\d+\w*)? (?:of )?${MONTH}\b(?! (?:the )?\d\d?(?!\d))
  |^ (?:(?!(?:on|in|at)\b)\w+ ){1,2}(?:street|st|road|rd|avenue|ave|lane|square)\b
  |^[ -](?:on|to)[ -]one (?:with|meeting)\b`;
const DAY_OR_PART_WORDS = [...DAY_WORDS, 'morning', 'afternoon', 'evening'];
const STRONG_CUES = listPhrases('at, around, until');
const WEAK_CUES = [
  ...DAY_OR_PART_WORDS,
  ...listPhrases(`by, due, from, to, after, before, about, my, the, no, wait, mean, meant, actually,
    sorry, rather, say, make it, make that`),
];
/** A number that counts something is followed by its noun, and not by one of these. */
const PHRASE_ENDS = [
  ...DAY_WORDS,
  ...Array.from(`,.?!;${MASK}`),
  ...listPhrases(`on, to, for, with, in, at, this, next, every, and, or, no, back, forward, instead,
    actually, sorry, by, until`),
];
const DAY_PART_SUFFIX = /^ (?:in the|this|at) (?:morning|afternoon|evening|night)\b/i;
const RANGE_END = regex`^${CONNECTOR}(?:noon|midnight|${HOUR})\b(:\d\d)?|^${CONNECTOR}\d+([ap]m)`;
const RANGE_GAPS = [...RANGE_CONNECTORS, 'and'];
const PARTY_SIZE_PREFIX = /\b(?:table|dinner|lunch|reservation|tickets?|room) for $/i;

function toClockTime([, name, hourText = '', minuteText, , meridiem]: RegExpExecArray): ClockTime {
  if (name) return { minuteOfDay: /night/i.test(name) ? DAY_MIN : NOON_MINUTE, isExact: true };
  const hour = parseNumber(hourText);
  const minuteOfDay = hour * 60 + Number(minuteText ?? 0);
  if (hour > 12 || (!meridiem && hourText.startsWith('0'))) return { minuteOfDay, isExact: true };
  const offsetMin = meridiem?.toLowerCase() === 'p' ? NOON_MINUTE : 0;
  return { minuteOfDay: (minuteOfDay % NOON_MINUTE) + offsetMin, isExact: meridiem !== undefined };
}

function endsPhrase(suffix: string): boolean {
  return suffix === '' || startsWithSequence(splitWords(suffix), PHRASE_ENDS);
}

/** Whether the number after `words` replaces an earlier one: "at 3 instead of", "3pm, not". */
function replacesNumber(words: Words): boolean {
  const lastNumberIndex = words.map((word) => parseInt(word) >= 0).lastIndexOf(true);
  const rest = words
    .slice(lastNumberIndex + 1)
    .filter((word) => ![',', 'am', 'pm', 'about'].includes(word));
  return lastNumberIndex >= 0 && ['instead of', 'not'].includes(rest.join(' '));
}

function startsRange(prefix: string, suffix: string): boolean {
  const match = RANGE_END.exec(suffix);
  if (!match || (/^ and/i.test(suffix) && !/\bbetween $/i.test(prefix))) return false;
  const rest = suffix.slice(match[0].length);
  return (
    Boolean(match[1] ?? match[2]) ||
    /\b(?:from|between) $/i.test(prefix) ||
    /^ (?:[ap]m|o'clock)\b/i.test(rest) ||
    endsPhrase(rest)
  );
}

/** Whether a number with no minutes and no a.m. or p.m. is an hour, judging by its neighbours. */
function isBareHour(prefix: string, suffix: string, isOnlyNumber: boolean): boolean {
  const words = splitWords(prefix);
  if (endsWithSequence(words, STRONG_CUES, makeOptional('about'))) return true;
  if (replacesNumber(words) || DAY_PART_SUFFIX.test(suffix)) return true;
  if (startsRange(prefix, suffix)) return true;
  if (!endsPhrase(suffix)) return false;
  if (/\bfor $/i.test(prefix)) {
    return /\breschedule\b/i.test(prefix) || (isOnlyNumber && !PARTY_SIZE_PREFIX.test(prefix));
  }
  return prefix === '' || endsWithSequence(words, WEAK_CUES, makeOptional("'s"), makeOptional(','));
}

/** Finds each clock time separately, since "move my 3pm to 4pm" is not a range. */
export function recognizeTimes(text: string): TimeMention[] {
  const matches = [...text.matchAll(TIME_PATTERN)];
  const mentions: TimeMention[] = [];
  for (const match of matches) {
    const { start, end } = getMatchSpan(match);
    if (match[0] === match[2]) {
      const prefix = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
      const suffix = text.slice(end, end + CONTEXT_LENGTH);
      const isPronoun =
        /^one$/i.test(match[0]) &&
        endsWithSequence(splitWords(prefix), ['the', ...DAY_OR_PART_WORDS], makeOptional("'s"));
      if (isPronoun || NON_TIME_PREFIX.test(prefix) || NON_TIME_SUFFIX.test(suffix)) continue;
      const previous = mentions.at(-1);
      const endsRange =
        previous !== undefined &&
        RANGE_GAPS.includes(text.slice(previous.end, start).trim().toLowerCase());
      if (!endsRange && !isBareHour(prefix, suffix, matches.length === 1)) continue;
    }
    mentions.push({ kind: 'time', start, end, time: toClockTime(match) });
  }
  return mentions;
}
