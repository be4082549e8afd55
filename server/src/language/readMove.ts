import {
  DAY_MIN,
  filterMentions,
  isPrecededBy,
  type Mention,
  readTimeSpec,
  type TimeSpec,
  type Utterance,
  WEEK_DAY_COUNT,
} from '@daylark/core';

import type { Interpretation } from './interpretation.ts';
import { NEW_TIME_LEAD_IN } from './lexicon.ts';
import { parseUtterance } from './parseUtterance.ts';

type Move = Pick<Interpretation, 'target' | 'when' | 'shiftMin' | 'weekdayAnchor'>;

const ANCHORED_DAY_PATTERN =
  /\b(?:to|until|for) (?:the )?(?:(next|following|previous) )?(week|(?:mon|tues|wednes|thurs|fri|satur|sun)?day)\b(?: (?:of |in )?((?:before|after)(?= at\b|$)|(?:that|(?:that |the )?same) week))?/i;

const EARLIER_PATTERN =
  /\b(?:earlier|sooner|early$)\b|^(?!push).*(?:\bforward\b|(?<!stand|catch|check|follow|meet) up\b)|^(?:bring|pull)\b/i;

const REPLACED_TIME_LEAD_IN = '(?:instead of|rather than|not)(?: at| on)?';
const DESTINATION_LEAD_IN = `(?:to|until|into)(?: (?:start at|be(?: at| on| in)?|(?:the )?same time(?: on)?|sometime))?|${NEW_TIME_LEAD_IN}`;
/** No preposition marks the new time or length in "make my 3pm 90 minutes". */
const UNMARKED_DESTINATION_PATTERN = /^(?:make|\w+ we (?:do|have))\b(?!.*\b(?:earlier|later)$)/i;

/** "Back" is later and "forward" is earlier, except in "push forward". */
export function readShiftMin({ text, mentions }: Utterance): number | undefined {
  // In "my 30 minute call" the duration describes the event.
  const shift = filterMentions(mentions, 'duration').findLast(({ end }) =>
    /^(?:$|,| (?:earlier|early|sooner|later?|back|forward|ahead|today|tomorrow|on)\b)/i.test(
      text.slice(end),
    ),
  );
  return shift && (EARLIER_PATTERN.test(text) ? -shift.durationMin : shift.durationMin);
}

/** The first mention of the new time. */
function findDestination({ text, mentions }: Utterance): Mention | undefined {
  const points = mentions.filter(({ kind }) => kind !== 'duration');
  const destination =
    points.find((mention) => isPrecededBy(text, mention, DESTINATION_LEAD_IN)) ??
    points.findLast((mention) => isPrecededBy(text, mention, 'for'));
  if (destination || !UNMARKED_DESTINATION_PATTERN.test(text)) return destination;
  return mentions.find((mention) => !isPrecededBy(text, mention, '(?:make|do|have) \\w+'));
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

/** Divides the times in a move between the event as it is and its destination. */
export function readMove(utterance: Utterance): Move {
  const anchoredMove = readAnchoredMove(utterance);
  if (anchoredMove) return anchoredMove;
  const { text, mentions } = utterance;
  const points = mentions.filter(({ kind }) => kind !== 'duration');
  const replaced = points.find((mention) => isPrecededBy(text, mention, REPLACED_TIME_LEAD_IN));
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
  return { target, when };
}
