import {
  endsWithSequence,
  listPhrases,
  makeOptional,
  MASK,
  maskSpans,
  parseNumber,
  readTimeSpec,
  splitWords,
  startsWithSequence,
  stripSequence,
  type Utterance,
  type Words,
} from '@daylark/core';

import { extractTitle, formatTitle } from './extractTitle.ts';
import { findEarliestCue } from './findEarliestCue.ts';
import type { Interpretation } from './interpretation.ts';
import { omitWords } from './parseUtterance.ts';
import { readEventDescription } from './readEventDescription.ts';
import { findSplit, joinText, listSplits, matchPrefix } from './text/phrases.ts';

const SHARE_VERBS = listPhrases(
  'send, share, offer, propose, suggest, give, text, email, e-mail, message',
);
const OPEN_TIME_NOUNS =
  listPhrases(`slot, slots, time slot, time slots, timeslot, timeslots, times, options,
  availability, free time, when i'm free, when i am free, when i'm available, when i am available`);
const COUNT_WORDS = listPhrases('one, two, three, four, five, six, seven, eight, nine, ten');
const VAGUE_QUANTITIES = listPhrases('some, a few, a couple of');

/** The first group counts sessions. Without one, a length before the match is the weekly total. */
const FREQUENCY_PATTERN =
  /(?:\b(?:(once|twice)|(\w+?) ?(?:times|x|days|sessions))|(?<=hours?|hrs?|\dh|minutes|mins?)) ?(?:(?:a|per|each|every) |\/)week\b/i;

/** The subject is the user or the day. "The review is running late" moves that event. */
function reportsDelay(words: Words): boolean {
  const rest = stripSequence(
    words,
    makeOptional(
      ...listPhrases("i, we, i'm, we're, i've, we've, i'll, we'll, my day, everything"),
      MASK,
    ),
    makeOptional(...listPhrases("'s, am, are, is, have, will")),
    makeOptional('be', 'going to be'),
    makeOptional(...listPhrases('running, falling, fallen, fell, got')),
    makeOptional(MASK, ...listPhrases('a bit, a little, so, really, way')),
    ['late', 'behind', 'overslept'],
  );
  if (!rest) return false;
  // "Late for" without a subject can be a title.
  return (
    stripSequence(rest, makeOptional('schedule', 'again', MASK))?.length === 0 ||
    startsWithSequence(rest, ['by', ',', '.', ...(words[0] === 'late' ? [] : ['for'])])
  );
}

function asksToReplan(text: string): boolean {
  const object = matchPrefix(
    text,
    listPhrases('replan, re-plan, redo, fix'),
    makeOptional('the rest of'),
  );
  if (object === '') return endsWithSequence(splitWords(text), ['replan', 're-plan']);
  const days = ['my', 'the'].flatMap((determiner) =>
    listPhrases('day, plan, morning, afternoon').map((noun) => `${determiner} ${noun}`),
  );
  return matchPrefix(object ?? '', [...days, 'today', "today's plan"]) === '';
}

/** A verb of sending whose object is open time. */
function readShare(utterance: Utterance): Interpretation | undefined {
  const object = matchPrefix(maskSpans(utterance.text, utterance.mentions), SHARE_VERBS) ?? '';
  const times = findSplit(object, makeOptional('free', 'open', 'available'), OPEN_TIME_NOUNS);
  if (!times || splitWords(object)[0] === 'me') return undefined;
  const count = splitWords(times.before).find(
    (word) => COUNT_WORDS.includes(word) || Number(word) > 0,
  );
  const quantity = findSplit(times.before, count ? [count] : VAGUE_QUANTITIES);
  // In "send Jo the train times" the words after the recipient make it another kind of time.
  const kind = times.before.split(' ').slice(1).join(' ');
  if (!quantity && readEventDescription(kind).title !== '') return undefined;
  const recipient = quantity ? joinText(quantity.before, quantity.after) : times.before;
  const addressee =
    listSplits(times.after, ['to', 'with']).find(
      ({ after }) => matchPrefix(after, ['meet', 'talk']) === undefined,
    )?.after ?? '';
  const [title = ''] = [recipient, findSplit(addressee, ['to', 'with'])?.before ?? addressee]
    .map((words) => readEventDescription(words).title)
    .filter(Boolean);
  return {
    actionType: 'query',
    topic: 'share',
    title: formatTitle(title),
    when: readTimeSpec(utterance).spec,
    count: count ? parseNumber(count) : undefined,
  };
}

function readGoal(utterance: Utterance): Interpretation | undefined {
  const [match, adverb, cardinal] = FREQUENCY_PATTERN.exec(utterance.text) ?? [];
  if (!match) return undefined;
  const remainder = omitWords(utterance, FREQUENCY_PATTERN);
  const { spec: when, usedMentions } = readTimeSpec(remainder);
  const maskedText = maskSpans(remainder.text, usedMentions);
  const cue = findEarliestCue(maskedText);
  // With a clock time it is a repeating event, which the planner must not place elsewhere.
  if (when.time || (cue && cue !== 'create')) return undefined;
  const countWord = adverb ? String(adverb.toLowerCase() === 'once' ? 1 : 2) : cardinal;
  return {
    actionType: 'query',
    topic: 'goal',
    title: formatTitle(extractTitle(maskedText)),
    when,
    count: (countWord && parseNumber(countWord)) || undefined,
  };
}

/** Reads a request that another screen serves: Replan, Share or the goal editor. */
export function readHandover(utterance: Utterance): Interpretation | undefined {
  const maskedText = maskSpans(utterance.text, utterance.mentions);
  // "I'm late, move the review to 4" names its own remedy.
  if (
    (reportsDelay(splitWords(maskedText)) || asksToReplan(utterance.text)) &&
    !findEarliestCue(maskedText)
  )
    return { actionType: 'query', topic: 'replan', title: '', when: {} };
  return readGoal(utterance) ?? readShare(utterance);
}
