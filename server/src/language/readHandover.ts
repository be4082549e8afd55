import { maskSpans, parseNumber, readTimeSpec, type Utterance } from '@daylark/core';

import { extractTitle, formatTitle } from './extractTitle.ts';
import { findEarliestCue } from './findEarliestCue.ts';
import type { Interpretation } from './interpretation.ts';
import { omitWords } from './parseUtterance.ts';
import { readEventDescription } from './readEventDescription.ts';

/** The subject is the user or the day. "The review is running late" moves that event. */
const REPLAN_PATTERN =
  /^(?:(?:i|we|my day|today|everything)(?:'m|'re|'ve|'s|'ll| am| are| is| have| will)? )?(?:(?:going to )?be )?(?:(?:running|falling|fallen|fell|got) )?(?:\S+ (?:minutes?|mins?|hours?) |a (?:bit|little) |so |really |way )?(?:late|behind|overslept)(?: (?:schedule|today|again|this \w+|by .*)|(?<!^late) for .*|[,.] .*)?$|^(?:re-?plan|redo|fix)(?: the rest of)?(?: (?:my|the) (?:day|plan|morning|afternoon)| today(?:'s plan)?)$|^re-?plan$/i;

/** A verb of sending whose object is open time. The groups are the words around that object. */
const SHARE_PATTERN =
  /^(?:send|share|offer|propose|suggest|give|text|e-?mail|message)\b(?! me\b)(.*?)(?: (?:free|open|available))?(?: (?:time ?)?slots?| times| options| availability|(?<=free) time| when i(?:'m| am) (?:free|available))\b(.*)/i;
const QUANTITY_PATTERN =
  /(?:^| )(?:(\d+|one|two|three|four|five|six|seven|eight|nine|ten)|some|a few|a couple of)\b/i;

/** The first group counts sessions. Without one, a length before the match is the weekly total. */
const FREQUENCY_PATTERN =
  /(?:\b(?:(once|twice)|(\w+?) ?(?:times|x|days|sessions))|(?<=hours?|hrs?|\dh|minutes|mins?)) ?(?:(?:a|per|each|every) |\/)week\b/i;

function readShare(utterance: Utterance): Interpretation | undefined {
  const [match, before = '', after = ''] =
    SHARE_PATTERN.exec(maskSpans(utterance.text, utterance.mentions)) ?? [];
  // In "send Jo the train times" the words after the recipient make it another kind of time.
  const kind = before.trim().split(' ').slice(1).join(' ');
  const hasOtherObject = !QUANTITY_PATTERN.test(before) && readEventDescription(kind).title !== '';
  if (!match || hasOtherObject) return undefined;
  const count = QUANTITY_PATTERN.exec(before)?.[1];
  const recipient = before.replace(QUANTITY_PATTERN, '');
  const [title = ''] = [recipient, after.split(/ (?:to|with) (?!meet|talk)/i)[1] ?? '']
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
  const { text } = utterance;
  // "I'm late, move the review to 4" names its own remedy.
  if (REPLAN_PATTERN.test(text) && !findEarliestCue(maskSpans(text, utterance.mentions)))
    return { actionType: 'query', topic: 'replan', title: '', when: {} };
  return readGoal(utterance) ?? readShare(utterance);
}
