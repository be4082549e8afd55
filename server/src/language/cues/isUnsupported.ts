import {
  endsWithSequence,
  hasSequence,
  listPhrases,
  makeOptional,
  MASK,
  startsWithSequence,
  stripSequence,
  type Words,
} from '@daylark/core';

import {
  CREATE_VERBS,
  DELETE_VERBS,
  FUNCTION_WORDS,
  MOVE_VERBS,
  PLANNER_NOUNS,
  QUESTION_WORDS,
} from '../lexicon.ts';

const OTHER_REQUESTS = listPhrases(
  'rename, extend, shorten, mute, how are you, how do i, how do you, how to',
);
/** With a time these name an activity: "sing at the concert on Friday". */
const OTHER_COMMANDS = listPhrases('navigate, translate, define, calculate, convert, sing');
const OTHER_TOPICS =
  listPhrases(`weather, forecast, temperature, rain, raining, snow, snowing, news, joke,
  jokes, traffic, stock, stocks, score, won, recipe`);
const ASKING_WORDS = [
  ...QUESTION_WORDS,
  ...listPhrases('is, will, tell, show, give, read, check, any'),
];

function asksForClock(words: Words): boolean {
  const rest = stripSequence(
    words,
    ["what's the", 'what is the', 'what'],
    ['time', 'day is it'],
    makeOptional('is it'),
    makeOptional('now'),
  );
  return (
    rest !== undefined &&
    (rest.length === 0 || (rest.length === 2 && rest[0] === 'in' && rest[1] !== MASK))
  );
}

/** "Google onsite at 2" is an event. */
function asksForWebSearch([verb, object = '', ...rest]: Words): boolean {
  return verb === 'google' && (FUNCTION_WORDS.includes(object) || !rest.slice(0, 2).includes(MASK));
}

function isOtherDomain(words: Words): boolean {
  return (
    startsWithSequence(words, ['turn', 'switch'], listPhrases('on, off, up, down')) ||
    (startsWithSequence(words, ['turn the', 'switch the']) && !words.includes(MASK)) ||
    (startsWithSequence(words, ASKING_WORDS) && hasSequence(words, OTHER_TOPICS))
  );
}

/** Whether the request is one that Lark cannot serve, or asks for nothing to be done. */
export function isUnsupported(words: Words): boolean {
  return (
    startsWithSequence(words, OTHER_REQUESTS) ||
    (startsWithSequence(words, OTHER_COMMANDS) && !words.includes(MASK)) ||
    asksForClock(words) ||
    asksForWebSearch(words) ||
    (isOtherDomain(words) && !hasSequence(words, PLANNER_NOUNS)) ||
    startsWithSequence(
      words,
      ['set', 'start'],
      makeOptional('a', 'an', 'the'),
      makeOptional(MASK),
      ['timer'],
    ) ||
    startsWithSequence(words, listPhrases("don't, never, i don't want to, i don't need to"), [
      ...DELETE_VERBS,
      ...MOVE_VERBS,
      ...CREATE_VERBS,
    ]) ||
    (startsWithSequence(words, ['what', 'which', 'how many']) &&
      hasSequence(
        words,
        ['have i', 'did i'],
        listPhrases('done, finished, completed, finish, complete, get done'),
      )) ||
    (words[0] === 'mark' &&
      endsWithSequence(
        words,
        listPhrases('not done, not complete, not finished, undone, incomplete'),
      )) ||
    (words[0] === 'make' && endsWithSequence(words, ['longer', 'shorter']))
  );
}
