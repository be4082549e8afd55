import { globalRegex, regex } from '@daylark/core';

import { EVENT_NOUN, WORK_MODIFIER, WORK_NUMBER, WORK_PHRASE } from '../lexicon.ts';
import { cleanName, countWords, normalizeCase } from './buildTitle.ts';
import { DATE } from './tokenizeDates.ts';

type EventMatch = { title: string; dateText: string };

const CONTEXT_LENGTH = 120;
const MAX_QUALIFIER_WORD_COUNT = 2;

const WORK_PHRASES = globalRegex`${WORK_PHRASE}|\bfinal(?=$|:| ?[(,-]| ${DATE}| (?:is|will|on)\b)`;
export const EVENT_HEAD = regex`(?:${EVENT_NOUN}|^final)${WORK_NUMBER}?(?: part \w+)?$`;
/** These nouns also end lecture topics: "unit tests", "data presentation". */
const TOPIC_HEAD = regex`^(?:tests?|presentation|practicals?|final|examination)$|tests$`;
const NEGATING_PREFIX = regex`
  \b(?:no|not|review(?:ing)?|prep\w*|(?:practice|sample|mock)(?: [a-z]+)?|study\w*|discuss\w*|return\w*|go(?:ing)? over|work(?:ing)? on
  |before|after|make-?up|for|of|pre|post|about|until|during)(?: (?:an?|the|your|be|have))* $|^\W*(?:review|instructions|guidelines)(?::| -) $`;
const NEGATING_SUFFIX = regex`
  ^[ :-]{1,3}(?:review|prep\w*|practice|study|solutions?|results?|grades?|feedback|recap|debrief|discussion|q ?& ?a
  |week|period|corrections?|questions|info\w*|overview|out|released|posted|returned|assigned|distributed|handed
  |available|begins?|skills|tips|guidelines|workshop|break|recess|revision|schedule|work)\b`;
const RELEASE_SUFFIX =
  /^(?: [a-z]+){0,3} (?:distributed|posted|released|returned|handed out|available)\b/i;
const LABEL_START = regex`(?:^(?:the )?|[,:(/&+*]|\band|-|${DATE})[^a-z]*$`;
const SCHEDULED_AFTER = regex`
  ^(?:[^a-z]|\([^()a-z]*[a-z][^()]*\)|\b(?:date|time|is|are|will|be|on|in|at|class|held|and|for|the|tentative(?:ly)?|scheduled)\b){0,40}?${DATE}
  |^ (?:will|is|as) .{0,20}\b(?:held|place|scheduled)\b.{0,40}${DATE}
  |^ (?:date|time)\b[a-z ]{0,30} (?:is|will be) ${DATE}
  |^.{0,70}?\b(?:on|held|scheduled for|place|given|dates?(?: are| is)?:?) ${DATE}`;
const SCHEDULED_BEFORE = regex`${DATE}.{0,30}\b(?:be|have|take|is|hold|give) (?:an?|the|our|your) $`;
const MORE_NUMBERS = /^(?:, #?\d\d?)*,? (?:and|&) #?\d\d?\b/;
const IS_SPECIFIC = regex`^${WORK_MODIFIER}\b|${WORK_NUMBER}$|^mid`;

/** The capitalized words that complete a name at the start of a clause: "Syllabus Quiz". */
function findQualifier(prefix: string): string | null {
  if (/^\W*(?:lecture|class|session) \d/i.test(prefix)) return null;
  const qualifier = cleanName(prefix.split(/ [/+] /).at(-1) ?? '');
  const isName = /^[A-Z][\w -]*$/.test(qualifier) && prefix.trimEnd().endsWith(qualifier);
  return isName && countWords(qualifier) <= MAX_QUALIFIER_WORD_COUNT ? qualifier : null;
}

function readPhrase(text: string, { 0: phrase, index }: RegExpExecArray): EventMatch | null {
  const prefix = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
  const suffix = text.slice(index + phrase.length, index + phrase.length + CONTEXT_LENGTH);
  if (!EVENT_HEAD.test(phrase) || NEGATING_PREFIX.test(prefix) || NEGATING_SUFFIX.test(suffix)) {
    return null;
  }
  if (RELEASE_SUFFIX.test(suffix)) return null;
  const title = normalizeCase(
    phrase + (MORE_NUMBERS.exec(/\d$/.test(phrase) ? suffix : '')?.[0] ?? ''),
  );
  const startsLabel = LABEL_START.test(prefix);
  const isTopicLike = TOPIC_HEAD.test(phrase);
  if (
    SCHEDULED_AFTER.test(suffix) &&
    (!isTopicLike || startsLabel || /\b(?:the|an?|our|your) $/i.test(prefix))
  ) {
    return { title, dateText: suffix };
  }
  if (SCHEDULED_BEFORE.test(prefix)) return { title, dateText: text };
  const isNumberedLabel =
    startsLabel && /\d$/.test(phrase) && !/^ (?:is|was|will|has)\b/.test(suffix);
  const continuesSentence =
    !isNumberedLabel &&
    /^ (?!in[ -]class|on\b|at\b|cover|today|(?:in )?this week|during|and [A-Z])[a-z]/.test(suffix);
  if (continuesSentence || (isTopicLike && (/[a-z]/i.test(prefix) || /^ [a-z]/i.test(suffix))))
    return null;
  if (startsLabel) return { title, dateText: text };
  const qualifier = findQualifier(prefix);
  if (qualifier) return { title: normalizeCase(`${qualifier} ${phrase}`), dateText: text };
  return /^[A-Z]/.test(phrase) &&
    IS_SPECIFIC.test(phrase) &&
    !/\b(?:the|on|to|in|with|from|as|than|by) $/i.test(prefix)
    ? { title, dateText: text }
    : null;
}

/** Finds an exam, quiz or presentation that takes place, unlike "exam review" or "no quiz". */
export function findEvent(text: string): EventMatch | null {
  for (const match of text.matchAll(WORK_PHRASES)) {
    const event = readPhrase(text, match);
    if (event) return event;
  }
  return null;
}
