import {
  applyRewrites,
  globalRegex,
  INPUT_LIMITS,
  MASK,
  regex,
  type Rewrite,
  stripRepeatedly,
  WEEKDAY,
} from '@daylark/core';

import { CALENDAR_NOUN, CREATE_VERB, REMINDER_NOUN, TASK_NOUN } from './lexicon.ts';

const TIME_LEAD_IN = `at|(?:on|in)(?! (?:at|by|on|in) )|for|from|to|until|through|by|before|after|between|and|around|about|within|of|the|this|an?|due|is|are|no later than|sometime|later|early|starting|starts|beginning|ending|lasting|(?:(?:it|that|which)(?:'ll| will| should)? |should |will )?(?:takes?|lasts?)|taking|estimated?`;
const CONTAINER = `${CALENDAR_NOUN}|(?:${TASK_NOUN})(?: list)?|list(?: of (?:things to do|${TASK_NOUN}))?|reminders`;

const CALENDAR_NAME_PATTERN = regex`\b(?:to|on|in|into|onto) (?:my|the|our) ((?:(?!(?:to|on|in|my)\b)[\w'-]+ ){1,2})calendar\b`;

const REMOVALS: Rewrite[] = [
  [globalRegex`(?<=${MASK})(?:(?:,| and|, and) (?:(?:every|${MASK}+) )?${WEEKDAY})+`, ''],
  [
    globalRegex`(?:, )?(?:(?<![\w'-])(?<!\b(?:check|sign|drop|log) (?=in ))${TIME_LEAD_IN} ){0,5}-? ?${MASK}+(?:'s?)?(?: (?:from now|time$|sharp|long|of|in advance|before$)\b)?,?`,
    ' ',
  ],
  [
    globalRegex`\b(?:to|on|in|into|onto) (?:(?:my|the|our) (?:(?!(?:to|on|in|my)\b)[\w'-]+ ){0,2}?)?${CONTAINER}\b(?<!to schedule|to list)`,
    ' ',
  ],
  [/ +/g, ' '],
];

const COMMAND_PATTERN = regex`^${CREATE_VERB}\b(?!['-]| and\b)(?: (?:me|us)(?: in| down)?(?: for)?\b)?`;
/** After one of these, the rest is the title, even when it starts with a command verb. */
const TASK_FRAME_PATTERN = regex`
  ^(?:(?:remind|alert|notify|ping|nudge|warn|tell)(?: me| us)?|let me know|remember(?: me)?|don't (?:let me )?forget|note to self
  |i(?:'d| would)? (?:like|want|need) to be (?:reminded|notified)|make sure(?: that)?(?: i)?|make a note)\b
  [:,]?(?: (?:to|about|of|that|for)\b)?`;
const NOUN_FRAME_PATTERN = regex`
  ^(?:(?:give|send|get) me |(?:can|could) i (?:get|have) )?(?:(?:an?|the|this) )?(?:new )?(?:calendar )?(?:event|entry|item|alarm|goal(?: is)?|(?:my )?calendar|${TASK_NOUN}|${REMINDER_NOUN}|(?:some )?time(?= (?:for|to)\b))
  \b(?! with\b)(?: item\b)?[:,]?(?: (?:to remind me(?: to| about| of)?|to|for|about|of|that)\b)?`;
const SUBJECT_PATTERN = regex`
  ^(?:(?:(?:i|we)(?:'ve| have|'ll| will|'d| would)? )?(?:really |still )?(?:(?:need|have|got|want|like|ought) to|must|should)
  |(?:i|we)(?:'ve| have|'ll| will|'d| would)? (?:have|got|need|want|like|(?:just )?(?:booked|scheduled|arranged|fixed|ordered|(?:signed up|registered|paid) for))
  |(?:i'm|i am|we're|we are)(?: (?:having|going (?:to|for|on)(?: the)?))?|there(?:'s| is)|it(?:'s| is)|(?:have|need|get me)(?= ))\b`;
const EXPLICIT_NAME_PATTERN =
  /\b(?:(?:event|meeting|appointment|task|reminder|one|entry),? (?:called|named|(?:en)?titled|label?led)|(?:call|name) it) (.+)/i;
const TRAILING_COMMAND_PATTERN = regex`[,.]? (?:(?:and|so|can you|could you) )*(?:${CREATE_VERB} (?:it|that|this)(?: in| down)?|and add|remind me(?: (?:of|about) (?:it|that))?|set a reminder)$`;
const EDGE_PATTERN =
  /^(?:[,.;:!?-]|(?:an?(?: new)?|the|my|for|and|as|that|about|before|when it's)(?: |$))|(?:[,.;:!?-]| (?:at|for|and|is|the|an?|from|with))$|^(?:it|this|something)$/i;

/** Capitalizes `text` and keeps it within the length that a record allows. */
export function formatTitle(text: string): string {
  // A word with an inner capital, such as "iPhone", keeps its spelling.
  const title = text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());
  return Array.from(title).slice(0, INPUT_LIMITS.titleLength).join('').trim();
}

export function removeTimePhrases(maskedText: string): string {
  return stripRepeatedly(applyRewrites(maskedText, REMOVALS), /^[,.;:-]|[,.;:-]$/);
}

/** The title of a new event or task: the request without its command and its masked times. */
export function extractTitle(maskedText: string, { keepsVerb = false } = {}): string {
  const text = removeTimePhrases(maskedText).replace(TRAILING_COMMAND_PATTERN, '');
  const explicitName = EXPLICIT_NAME_PATTERN.exec(text)?.[1];
  if (explicitName) return explicitName;

  const frames =
    keepsVerb || TASK_FRAME_PATTERN.test(text)
      ? [TASK_FRAME_PATTERN, SUBJECT_PATTERN]
      : [
          COMMAND_PATTERN,
          SUBJECT_PATTERN,
          NOUN_FRAME_PATTERN,
          SUBJECT_PATTERN,
          /^new(?= (?:meeting|appointment))/i,
        ];
  const title = frames.reduce((result, frame) => result.replace(frame, '').trim(), text);
  return stripRepeatedly(title, EDGE_PATTERN);
}

/** "Work", for "on my work calendar". */
export function extractCalendarName(text: string): string | undefined {
  return CALENDAR_NAME_PATTERN.exec(text)?.[1]?.trim();
}
