import {
  endsWithSequence,
  INPUT_LIMITS,
  listPhrases,
  makeOptional,
  MASKED_TIME,
  type Phrases,
  splitWords,
  startsWithSequence,
  WEEKDAY_WORDS,
} from '@daylark/core';

import {
  ARTICLES,
  CALENDAR_NOUNS,
  CREATE_VERBS,
  FALSE_COMMANDS,
  PRONOUNS,
  PUNCTUATION,
  REMIND_VERBS,
  REMINDER_NOUNS,
  TASK_NOUNS,
} from './lexicon.ts';
import {
  findSplit,
  joinText,
  listSplits,
  matchPrefix,
  matchSuffix,
  shortenRepeatedly,
  stripPrefix,
  stripSuffix,
  type TextSplit,
} from './text/phrases.ts';

/** The words that introduce a time. "On" and "in" are apart, because they can be a verb's particle. */
const TIME_LEAD_INS = [
  '-',
  ...listPhrases(`at, for, from, to, until, through, by, before, after, between, and, around, about, within,
    of, the, this, a, an, due, is, are, no later than, sometime, some time, later, early, starting, starts,
    beginning, ending, lasting, taking, estimate, estimated, during, at least, all of, to be, will be,
    to start, to begin, to happen, that starts, that's`),
  ...[
    '',
    'it',
    "it'll",
    'it will',
    'it should',
    'that',
    'that will',
    'which',
    'which will',
    'should',
    'will',
  ].flatMap((subject) =>
    listPhrases('take, takes, last, lasts').map((verb) => `${subject} ${verb}`.trim()),
  ),
];
const TIME_PREPOSITIONS = listPhrases('at, by, on, in');
const PARTICLE_VERBS = listPhrases('check in, sign in, drop in, log in');

const CONTAINER_PREPOSITIONS = listPhrases('to, on, in, into, onto');
const CONTAINERS = [
  ...CALENDAR_NOUNS,
  ...TASK_NOUNS.flatMap((noun) => [noun, `${noun} list`, `list of ${noun}`]),
  ...listPhrases('list, list of things to do, reminders'),
];
const MAX_CONTAINER_NAME_LENGTH = 2;

/** After one of these, the rest is the title, even when it starts with a command verb. */
const TASK_FRAME = [
  [
    ...[...REMIND_VERBS, 'tell', 'remember'].flatMap((verb) => [verb, `${verb} me`, `${verb} us`]),
    ...listPhrases("i'd like, i would like, i want, i need, i would need").flatMap((wish) => [
      `${wish} to be reminded`,
      `${wish} to be notified`,
    ]),
    ...listPhrases(`let me know, don't forget, don't let me forget, note to self, make sure, make sure i,
      make sure that i, make a note`),
  ],
  makeOptional(':', ','),
  makeOptional(...listPhrases('to, about, of, that, for')),
];

const NOUN_FRAME = [
  makeOptional(
    ...listPhrases('give me, send me, get me, can i get, can i have, could i get, could i have'),
  ),
  makeOptional(...ARTICLES, 'the', 'this', 'another', 'my', 'some'),
  makeOptional('new'),
  makeOptional('calendar'),
  [
    ...listPhrases(
      'event, entry, item, alarm, goal, goal is, calendar, time for, time to, slot for',
    ),
    ...TASK_NOUNS,
    ...REMINDER_NOUNS,
  ],
  makeOptional('item'),
  makeOptional(':', ','),
  makeOptional('for me', 'to remind me'),
  makeOptional(...listPhrases('to, for, about, of, that')),
];

const SUBJECTS = listPhrases(
  "i, we, i've, we've, i have, we have, i'll, we'll, i will, we will, i'd, we'd, i would, we would",
);
const SUBJECT_FRAMES: Phrases[][] = [
  [
    makeOptional(...SUBJECTS),
    makeOptional('really', 'still', 'also'),
    listPhrases('need to, have to, got to, want to, like to, ought to, must, should'),
  ],
  [
    SUBJECTS,
    makeOptional('just', 'also'),
    listPhrases(`have, got, need, want, like, booked, scheduled, arranged, fixed, ordered, signed up for,
      registered for, paid for`),
  ],
  [
    listPhrases("i'm, i am, we're, we are, i'll be, i will be, we'll be, we will be"),
    makeOptional('having', 'going to', 'going for', 'going on'),
  ],
  [
    listPhrases(
      "there's, there is, it's, it is, is, have, need, get me, show me as, can i, can we, can i get, can i have",
    ),
  ],
];

const TRAILING_COMMANDS = [
  ...CREATE_VERBS.flatMap((verb) => PRONOUNS.map((pronoun) => `${verb} ${pronoun}`)),
  ...listPhrases(`and add, remind me, remind me of it, remind me of that, remind me about it,
    remind me about that, set a reminder, added`),
];
const LEADING_WORDS = [
  ...PUNCTUATION,
  ...listPhrases("a, an, a new, another, the, my, for, and, as, that, about, before, when it's"),
];
const TRAILING_WORDS = [
  ...PUNCTUATION,
  ...listPhrases('at, for, and, is, the, a, an, from, with, put, scheduled, booked'),
];

/** `text` precedes a time. `nextWord` is the lead-in that was removed last. */
function stripTimeLeadIns(text: string, nextWord = ''): string {
  const words = splitWords(text);
  const isParticle =
    TIME_PREPOSITIONS.includes(nextWord) || endsWithSequence(words, PARTICLE_VERBS);
  const rest = matchSuffix(text, isParticle ? TIME_LEAD_INS : [...TIME_LEAD_INS, 'on', 'in']);
  if (rest === undefined) return stripSuffix(text, [',']);
  return stripTimeLeadIns(rest, words[splitWords(rest).length]);
}

/** `text` follows a time. */
function stripTimeFollowers(text: string): string {
  const rest = shortenRepeatedly(text, (part) =>
    stripPrefix(part, [',', 'and', ', and'], makeOptional('every'), WEEKDAY_WORDS),
  );
  if (['time', 'before'].includes(rest.toLowerCase())) return '';
  return stripPrefix(
    rest,
    makeOptional("'s", "'"),
    makeOptional(...listPhrases('from now, sharp, instead, long, of, in advance')),
    makeOptional(','),
  );
}

function removeTimes(maskedText: string): string {
  const split = findSplit(maskedText, MASKED_TIME);
  if (!split) return maskedText;
  return joinText(stripTimeLeadIns(split.before), removeTimes(stripTimeFollowers(split.after)));
}

/** Finds "on my work calendar". `match` is the container's name: "work". */
function findContainer(text: string, containers: Phrases): TextSplit | undefined {
  for (const { before, match, after } of listSplits(
    text,
    CONTAINER_PREPOSITIONS,
    makeOptional('my', 'the', 'our'),
  )) {
    const container = findSplit(after, containers);
    if (!container) continue;
    const name = splitWords(container.before).filter((word) => word !== "'s");
    const hasDeterminer = match.includes(' ');
    // In "to schedule" and "to list" the noun is a verb.
    const isVerb = startsWithSequence(splitWords(`${match} ${after}`), ['to schedule', 'to list']);
    const isName =
      name.length <= (hasDeterminer ? MAX_CONTAINER_NAME_LENGTH : 0) &&
      !name.some((word) => [...CONTAINER_PREPOSITIONS, ...PUNCTUATION, 'my'].includes(word));
    if (isName && !isVerb) return { before, match: container.before, after: container.after };
  }
  return undefined;
}

function removeContainer(text: string): string {
  const container = findContainer(text, CONTAINERS);
  return container ? joinText(container.before, container.after) : text;
}

function stripCommand(text: string): string {
  // "Find an hour to read" has lost its time here, and "find the receipt" is a title.
  const findsTime =
    matchPrefix(
      text,
      ['find', 'find me'],
      makeOptional('a', 'some'),
      listPhrases('to, for, time, slot, room'),
    ) !== undefined;
  const object = matchPrefix(text, findsTime ? ['find'] : CREATE_VERBS);
  if (
    object === undefined ||
    matchPrefix(text, FALSE_COMMANDS) !== undefined ||
    matchPrefix(object, ['and']) !== undefined
  )
    return text;
  return stripPrefix(
    stripPrefix(object, ['me', 'us'], makeOptional('in', 'down'), makeOptional('for')),
    ['to'],
  );
}

function stripSubject(text: string): string {
  return (
    SUBJECT_FRAMES.map((frame) => matchPrefix(text, ...frame)).find((rest) => rest !== undefined) ??
    text
  );
}

/** "An event with Jo" keeps its noun, without which it would have no head. */
function stripNounFrame(text: string): string {
  const rest = stripPrefix(text, ...NOUN_FRAME);
  return startsWithSequence(splitWords(rest), ['with', 'after', 'between']) ? text : rest;
}

function findExplicitName(text: string): string | undefined {
  const nouns = listPhrases('event, meeting, appointment, task, reminder, one, entry');
  const participles = listPhrases(
    'called, named, titled, entitled, labeled, labelled, with subject, with the title',
  );
  const description = findSplit(text, nouns)?.after ?? '';
  const name = findSplit(description, participles, makeOptional(',', ':'));
  // In "meeting with a man called Jo" the name is the person's.
  const isOwnName = name && !findSplit(name.before, ['with', 'at', 'in', 'for', 'to', 'about']);
  return isOwnName ? name.after : findSplit(text, ['call it', 'name it', 'title it'])?.after;
}

/** Capitalizes `text` and keeps it within the length that a record allows. */
export function formatTitle(text: string): string {
  // A word with an inner capital, such as "iPhone", keeps its spelling.
  const title = text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
  return Array.from(title).slice(0, INPUT_LIMITS.titleLength).join('').trim();
}

export function removeTimePhrases(maskedText: string): string {
  const text = shortenRepeatedly(removeTimes(maskedText), removeContainer);
  return shortenRepeatedly(text, (rest) =>
    stripSuffix(stripPrefix(rest, PUNCTUATION), PUNCTUATION),
  );
}

/** The title of a new event or task: the request without its command and its masked times. */
export function extractTitle(maskedText: string, { keepsVerb = false } = {}): string {
  const request = removeTimePhrases(maskedText);
  const statement = matchSuffix(
    request,
    makeOptional('and', 'so'),
    makeOptional('can you', 'could you'),
    TRAILING_COMMANDS,
    makeOptional('in', 'down'),
  );
  const text = statement?.length ? statement : request;
  const explicitName = findExplicitName(text);
  if (explicitName) return explicitName;

  const task = matchPrefix(text, ...TASK_FRAME) ?? (keepsVerb ? text : undefined);
  const phrase = stripSubject(task ?? stripNounFrame(stripSubject(stripCommand(text))));
  const title = shortenRepeatedly(phrase, (rest) =>
    stripSuffix(stripPrefix(rest, LEADING_WORDS), TRAILING_WORDS),
  );
  if (['it', 'this', 'something', 'one'].includes(title.toLowerCase())) return '';
  return matchPrefix(title, ['new meeting', 'new appointment']) === undefined
    ? title
    : stripPrefix(title, ['new']);
}

/** "Work", for "on my work calendar". */
export function extractCalendarName(maskedText: string): string | undefined {
  const name = findContainer(maskedText, ['calendar'])?.match;
  return name && !findSplit(name, MASKED_TIME) ? name : undefined;
}
