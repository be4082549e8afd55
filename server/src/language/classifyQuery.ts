import { MASK, regex } from '@daylark/core';

import type { QueryTopic } from './interpretation.ts';
import { CALENDAR_NOUN, ENTRY_NOUN, OCCASION_NOUN, REMINDER_NOUN, TASK_NOUN } from './lexicon.ts';

/** The first match decides. */
const TOPIC_PATTERNS: [QueryTopic, RegExp][] = [
  ['overdue', /\b(?:overdue|past due|behind on)\b/i],
  ['current', /(?<!from |until |\bshould\b.*)\b(?:now|at the moment)$/i],
  [
    'availability',
    regex`\b(?:free|busy|available|availability|gaps?|slots?|openings?|spare|fit|squeeze|(?:have|got|find|much)(?: me)?(?: any| some| a)? (?:time|room))\b|.\b(?:clear|open)\b(?! tasks)|^am i booked|^(?:find(?: me)?|(?:when )?do i have) (?:an? )?${MASK}`,
  ],
  [
    'tasks',
    regex`\b(?:${TASK_NOUN}|${REMINDER_NOUN}|to remind|reminded|due|(?<!^)lists?(?! of)|things to do|(?:need|have) to (?:do|finish|get done)|should i (?:work|focus) on)\b`,
  ],
  [
    'event',
    regex`\b(?:when|where|what (?:time|day|date)|which day|how long|coming up|upcoming)\b|^(?:(?:do|did|have) (?:i|we)|is|are|was|has|will|who|find|search)|\b(?:about|details (?:of|for|on)) (?:my|the)\b`,
  ],
  [
    'agenda',
    regex`${MASK}|\b(?:${CALENDAR_NOUN}|${ENTRY_NOUN}|${OCCASION_NOUN}|left|remaining|pending|attending|invited|next|planned|scheduled|happening|going on|what's (?:on|up)|(?:do|am|have|should) i|i have|my (?:day|week|month))\b`,
  ],
];

export function classifyQuery(maskedText: string): QueryTopic {
  return TOPIC_PATTERNS.find(([, pattern]) => pattern.test(maskedText))?.[0] ?? 'unsupported';
}
