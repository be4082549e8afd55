import {
  addDays,
  countDaysBetween,
  DAY_MIN,
  endsWithSequence,
  filterMentions,
  hasSequence,
  listPhrases,
  type LocalDate,
  makeOptional,
  type Mention,
  type Phrases,
  readTimeSpec,
  splitWords,
  startsWithSequence,
  type TimeSpec,
  toLocalDate,
  type Utterance,
  WEEK_DAY_COUNT,
} from '@daylark/core';

import type { Interpretation } from './interpretation.ts';
import { DEFINITE_DETERMINERS, HAPPEN_VERBS, NEW_TIME_LEAD_INS } from './lexicon.ts';
import { parseUtterance } from './parseUtterance.ts';
import { removeSequences } from './text/phrases.ts';

type Move = Pick<Interpretation, 'target' | 'when' | 'shiftMin' | 'weekdayAnchor'>;

const ANCHORED_DAY_PATTERN =
  /\b(?:to|until|for) (?:the )?(?:(next|following|previous) )?(week|(?:mon|tues|wednes|thurs|fri|satur|sun)?day)\b(?: (?:of |in )?((?:before|after)(?= at\b|$)|(?:that|(?:that |the )?same) week))?/i;

const PREPOSITIONS = makeOptional(...listPhrases('at, on, in, from, for, during'));
const DESTINATION_LEAD_INS = [
  ...listPhrases('to, until, into, to same time, to the same time, to sometime, to some time'),
  ...HAPPEN_VERBS.flatMap((verb) => [`to ${verb}`, `${verb} from`]),
  ...NEW_TIME_LEAD_INS,
];
const DIRECTIONS = listPhrases(
  'earlier, early, sooner, later, late, back, forward, ahead, before, after, from',
);
const SHIFT_FOLLOWERS = [
  ',',
  ...listPhrases('earlier, early, sooner, later, late, back, forward, ahead, today, tomorrow, on'),
];
const UP_COMPOUNDS = listPhrases('stand up, catch up, check up, follow up, meet up');

function isIntroducedBy(text: string, { start }: Mention, ...tables: Phrases[]): boolean {
  return endsWithSequence(
    splitWords(text.slice(0, start)),
    ...tables,
    makeOptional('the', 'about', 'around'),
  );
}

/** "Back" is later and "forward" is earlier, except in "push forward". */
function isEarlierShift(text: string): boolean {
  const words = splitWords(removeSequences(text, UP_COMPOUNDS));
  return (
    hasSequence(words, ['earlier', 'sooner']) ||
    words.at(-1) === 'early' ||
    startsWithSequence(words, ['bring', 'pull']) ||
    (words[0] !== 'push' && hasSequence(words, ['forward', 'up']))
  );
}

export function readShiftMin({ text, mentions }: Utterance): number | undefined {
  // In "my 30 minute call" the duration describes the event.
  const shift = filterMentions(mentions, 'duration').findLast(
    ({ end }) =>
      end === text.length || startsWithSequence(splitWords(text.slice(end)), SHIFT_FOLLOWERS),
  );
  return shift && (isEarlierShift(text) ? -shift.durationMin : shift.durationMin);
}

/** "To 2 hours" gives a new length, and "to 2 hours later" a shift. */
function findNewLength({ text, mentions }: Utterance): Mention | undefined {
  return filterMentions(mentions, 'duration').find(
    (mention) =>
      mention.durationMin < DAY_MIN &&
      isIntroducedBy(text, mention, ['to', 'be', 'last']) &&
      !startsWithSequence(splitWords(text.slice(mention.end)), DIRECTIONS),
  );
}

/** The first mention of the new time. */
function findDestination(utterance: Utterance): Mention | undefined {
  const { text, mentions } = utterance;
  // "Scheduled to start at 5" gives the present time.
  const points = mentions.filter(
    (mention) =>
      mention.kind !== 'duration' &&
      !isIntroducedBy(
        text,
        mention,
        listPhrases('scheduled to, supposed to, due to, meant to'),
        HAPPEN_VERBS,
        PREPOSITIONS,
      ),
  );
  const destination =
    points.find((mention) => isIntroducedBy(text, mention, DESTINATION_LEAD_INS, PREPOSITIONS)) ??
    findNewLength(utterance) ??
    points.findLast((mention) => isIntroducedBy(text, mention, HAPPEN_VERBS, PREPOSITIONS)) ??
    points.findLast((mention) => isIntroducedBy(text, mention, ['for']));
  // No preposition marks the new time or length in "make my 3pm 90 minutes".
  const words = splitWords(text);
  const isUnmarked =
    (words[0] === 'make' || startsWithSequence(words.slice(1), ['we do', 'we have'])) &&
    !endsWithSequence(words, ['earlier', 'later']) &&
    !hasSequence(words, HAPPEN_VERBS, ['at', 'in']);
  if (destination || !isUnmarked) return destination;
  return mentions.find(
    (mention) => !isIntroducedBy(text, mention, ['make', 'do', 'have'], DEFINITE_DETERMINERS),
  );
}

/** Reads "to the day before" and "to Friday that week", which count from the event and not from today. */
function readAnchoredMove(utterance: Utterance): Move | undefined {
  const { text } = utterance;
  const match = ANCHORED_DAY_PATTERN.exec(text);
  if (!match) return undefined;
  const [phrase, adjective, noun = '', adverb] = match;
  const unit = noun.toLowerCase();
  const direction = (adjective ?? adverb)?.toLowerCase();
  if (!direction || (direction === 'next' && unit !== 'day')) return undefined;

  const readPart = (part: string): TimeSpec => readTimeSpec(parseUtterance(part, utterance)).spec;
  const target = readPart(text.slice(0, match.index));
  const rest = text.slice(match.index + phrase.length);
  const isEarlier = direction === 'previous' || direction === 'before';
  if (unit === 'day' || unit === 'week') {
    const dayCount = (unit === 'day' ? 1 : WEEK_DAY_COUNT) * (isEarlier ? -1 : 1);
    return { target, when: readPart(rest), shiftMin: dayCount * DAY_MIN };
  }
  const laterAnchor = direction.endsWith('week') ? 'sameWeek' : 'after';
  return {
    target,
    when: readPart(noun + rest),
    weekdayAnchor: isEarlier ? 'before' : laterAnchor,
  };
}

/** In "Friday's lunch at 1 instead of 2" the last time of the replaced kind is the new one. */
function readReplacement(utterance: Utterance, replaced: Mention): Move {
  const earlierMentions = utterance.mentions.filter(({ start }) => start < replaced.start);
  const destination = earlierMentions.findLast(({ kind }) => kind === replaced.kind);
  const splitIndex = destination?.start ?? 0;
  const isNew = ({ start }: Mention): boolean => start >= splitIndex && start < replaced.start;
  const readMentions = (predicate: (mention: Mention) => boolean): TimeSpec =>
    readTimeSpec({ ...utterance, mentions: utterance.mentions.filter(predicate) }).spec;
  return { target: readMentions((mention) => !isNew(mention)), when: readMentions(isNew) };
}

/** In "to Friday from Thursday" the present day comes last. */
function findReplacedMention({ text, mentions }: Utterance): Mention | undefined {
  const [firstDate, secondDate] = filterMentions(mentions, 'date');
  const isInverted =
    firstDate &&
    secondDate &&
    isIntroducedBy(text, firstDate, ['to']) &&
    isIntroducedBy(text, secondDate, ['from']);
  if (isInverted) return secondDate;
  return mentions.find(
    (mention) =>
      mention.kind !== 'duration' &&
      isIntroducedBy(text, mention, ['instead of', 'rather than', 'not'], makeOptional('at', 'on')),
  );
}

/** Once the event's day is named, a bare weekday is the one nearest to it: "Friday's call to Monday". */
function alignWeekday(move: Move, today: LocalDate): Move {
  const { target, when } = move;
  if (!target?.date || target.lastDate || !when.date || !when.isWeekday || when.lastDate)
    return move;
  const weekCount = Math.round(countDaysBetween(when.date, target.date) / WEEK_DAY_COUNT);
  const date = addDays(when.date, weekCount * WEEK_DAY_COUNT);
  return date > today ? { ...move, when: { ...when, date } } : move;
}

/** Divides the times in a move between the event as it is and its destination. */
function divideTimes(utterance: Utterance, today: LocalDate): Move {
  const { text, mentions } = utterance;
  const points = mentions.filter(({ kind }) => kind !== 'duration');
  const replaced = findReplacedMention(utterance);
  if (replaced) return readReplacement(utterance, replaced);
  const destination = findDestination(utterance);
  const splitIndex = destination?.start ?? text.length;
  const target = readTimeSpec({
    ...utterance,
    mentions: points.filter(({ start }) => start < splitIndex),
  }).spec;
  if (!destination) return { target, when: {}, shiftMin: readShiftMin(utterance) };
  const when = readTimeSpec({
    ...utterance,
    mentions: mentions.filter(({ start }) => start >= splitIndex),
  }).spec;
  // "To 1pm the next day" counts from the event.
  const relativeDay = filterMentions(mentions, 'date').find(
    ({ start, isRelative, form }) => start >= splitIndex && isRelative && form === 'day',
  );
  if (!relativeDay) return { target, when };
  return {
    target,
    when: { ...when, date: undefined },
    shiftMin: countDaysBetween(today, relativeDay.date) * DAY_MIN,
  };
}

export function readMove(utterance: Utterance): Move {
  const today = toLocalDate(utterance.now, utterance.timeZone);
  return readAnchoredMove(utterance) ?? alignWeekday(divideTimes(utterance, today), today);
}
