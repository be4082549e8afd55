import { type AssistantActionType, MASK, regex, type TimeSpec } from '@daylark/core';

import { findEarliestCue } from './findEarliestCue.ts';
import {
  CALENDAR_NOUN,
  CHORE_VERB,
  COMMITMENT_NOUN,
  CREATE_VERB,
  DELETE_VERB,
  ENTRY_NOUN,
  EVENT_NOUN,
  EVENT_REFERENCE,
  FUNCTION_WORD,
  MOVE_VERB,
  OCCASION_NOUN,
  PLANNER_NOUN,
  QUESTION_WORD,
  REMINDER_NOUN,
  TASK_NOUN,
  WEAK_CHORE_VERB,
} from './lexicon.ts';

export type RequestClass = AssistantActionType | 'help' | 'unsupported';

const HELP_PATTERN = regex`^(?:help(?: me)?|what (?:else )?(?:can|do) (?:you do|i (?:say|ask)).*|how do(?:es)? (?:this|you) work|who are you|)$`;

const OTHER_DOMAIN_PATTERN = regex`
  ^(?:(?:turn|switch) (?:on|off|up|down|the)\b(?!.*\b${PLANNER_NOUN}\b)|(?:set|start) (?:an? |the )?(?:${MASK}+ )?timer\b
  |(?:navigate|translate|define|calculate|convert|sing|google|rename|extend|shorten|mute)\b(?!-|(?<=google) (?!${FUNCTION_WORD}\b)\w+ (?:\w+ )?${MASK})
  |(?:don't|never) (?:${DELETE_VERB}|${MOVE_VERB}|${CREATE_VERB})\b|what day is it$
  |(?:what|which|how many)\b.*\b(?:have i (?:done|finished|completed)|did i (?:finish|complete|get done))\b
  |mark\b.*\b(?:not (?:done|complete|finished)|undone|incomplete)$|make\b.*\b(?:longer|shorter)$
  |(?:${QUESTION_WORD}|is|will|tell|show|give|read|check|any)\b(?!.*\b${PLANNER_NOUN}\b)
  .*\b(?:weather|forecast|temperature|rain(?:ing)?|snow(?:ing)?|news|jokes?|traffic|stocks?|score|won|recipe)\b
  |what(?:'s the| is the)? time(?: is it)?(?: now| in \w+)?$|how (?:are you|do (?:i|you)|to)\b)`;

const PLAN_PATTERN = regex`
  ^(?:(?:re-?)?plan(?:ning)?|organi[sz]e|schedule(?! for)|arrange|structure|sort|map|lay|fill|block|work|figure|draft|set up
  |(?:make|create|build|draft|generate|give|i need|i want)(?: me)? (?:a|my|the) (?:${MASK}+ |week )?plan
  |find time (?=for my (?:tasks|goals)))
  (?: ?(?:\b(?:out|in|up|for|of|all|my|the|our|and|rest|remainder|whole|entire|work|week|day|ahead|tasks|goals|me)\b|${MASK}))*$`;

/** "Make the call 4pm", "make my 3pm 90 minutes" */
const RETIMING_PATTERN = regex`^make (?:${EVENT_REFERENCE} ${MASK}+|(?=my )${EVENT_REFERENCE}(?: (?:at|on) ${MASK}+)+)$`;

const TASK_WORD_PATTERN = regex`\b(?:${TASK_NOUN}|${REMINDER_NOUN}|alarm|due|(?:my|the|a|to) (?:\w+ )?list|a note)\b`;
const CALENDAR_WORD_PATTERN = regex`\b(?:(?<!\ba )(?:calendar|diary)|(?:an|new|calendar) (?:event|entry))\b`;
const OBLIGATION_PATTERN = regex`\b(?:(?:need|have|got|ought) to|i must|i should)\b(?! (?:meet|attend|go(?! (?:over|through))|spend|be at)\b)`;
const CHORE_PATTERN = regex`^(?:${MASK}+,? )?(?:add )?(?:${CHORE_VERB}\b(?! with\b|'s)|${WEAK_CHORE_VERB}\b(?!(?: (?!the|my|for)\w+)? (?:${ENTRY_NOUN}|${OCCASION_NOUN})\b)|follow up\b|book (?:the |a |my )?(?:flight|ticket|hotel)s?\b)`;
/** "Start the new job on June 1", "start on Monday at Acme" */
const FIRST_DAY_PATTERN = regex`
  ^(?:${MASK}+,? )?(?:add )?start (?:on (?:the )?${MASK}+(?: |$)
  |the (?:(?!for |of )\S+ ){0,2}${COMMITMENT_NOUN}(?:$| (?:on|at|in|with|from) | ${MASK}))`;
const EVENT_WORD_PATTERN = regex`\b(?:${ENTRY_NOUN}|${OCCASION_NOUN}|meet)\b`;
const MEETING_PATTERN = regex`^(?:${CREATE_VERB} )?(?:an? (?:\w+ )?)?(?:meeting|appointment)(?! (?:notes|minutes|agenda))`;
const LISTING_PATTERN = regex`\b(?:${CALENDAR_NOUN}|events|meetings|appointments|reminders|plans|tasks|list|upcoming|availability|free time|things to do|^(?:every|any)thing|details|info|information|pending|(?:time|location) of|(?:do|did|have) i|am i|(?:is|are) there|${QUESTION_WORD}|next ${ENTRY_NOUN})\b|^(?:free|busy) (?:\w+ )?${MASK}`;

/** Words that only modify an event's noun: "Google interview", "task force meeting". */
const NOUN_PHRASE_PATTERN = regex`^(?!(?:new|need|have|got|calendar|event|${REMINDER_NOUN})\b)(?:(?!${FUNCTION_WORD}\b)[\w-]+ ){1,3}${EVENT_NOUN}(?: (?:on|at|from|this|next))* ${MASK}`;

/** A verb that is also a noun, before an occasion with no determiner and no new time: "show rehearsal at 2". */
const COMPOUND_NOUN_PATTERN = regex`^(?:show|display|push|shift|bump) (?:(?!${FUNCTION_WORD}\b)[\w-]+ ){0,2}${OCCASION_NOUN}(?:(?: (?:on|at|this|next))* ${MASK}+)+$`;

export function canBeCompoundNoun(maskedText: string): boolean {
  return COMPOUND_NOUN_PATTERN.test(maskedText);
}

/** Whether the text names an event and holds no command, whatever its first word can also mean. */
export function isNounPhrase(maskedText: string): boolean {
  return NOUN_PHRASE_PATTERN.test(maskedText) && !findEarliestCue(maskedText);
}

function describesTask(maskedText: string, when: TimeSpec): boolean {
  if (CALENDAR_WORD_PATTERN.test(maskedText)) return false;
  if (
    TASK_WORD_PATTERN.test(maskedText) ||
    (when.bound === 'before' && !MEETING_PATTERN.test(maskedText))
  )
    return true;
  if (when.time || when.allDay || FIRST_DAY_PATTERN.test(maskedText)) return false;
  return OBLIGATION_PATTERN.test(maskedText) || CHORE_PATTERN.test(maskedText);
}

/** `maskedText` is the normalized request with its expressions of time masked. */
export function classifyRequest(maskedText: string, when: TimeSpec): RequestClass {
  if (HELP_PATTERN.test(maskedText)) return 'help';
  if (when.time && !when.bound && isNounPhrase(maskedText)) return 'createEvent';
  if (OTHER_DOMAIN_PATTERN.test(maskedText)) return 'unsupported';
  const namesOnlyDays = !when.time && !when.durationMin && !when.dayPart && !when.allDay;
  const isPlanObject = when.isPeriod || /plan|week|day|tasks|goals|^organi/i.test(maskedText);
  if (namesOnlyDays && isPlanObject && PLAN_PATTERN.test(maskedText)) return 'planWeek';

  if ((when.time ?? when.durationMin) && RETIMING_PATTERN.test(maskedText)) return 'moveEvent';
  const cue = findEarliestCue(maskedText);
  // "Cancel the subscription by Friday" has a deadline, which a change to an event does not.
  const isChore =
    when.bound === 'before' && !EVENT_WORD_PATTERN.test(maskedText) && /\bby\b/i.test(maskedText);
  if (cue === 'deleteEvent' && isChore) return 'createTask';
  if (cue === 'createTask' && CALENDAR_WORD_PATTERN.test(maskedText)) return 'createEvent';
  if (cue === 'query' && when.time && canBeCompoundNoun(maskedText)) return 'createEvent';
  if (cue && cue !== 'create') return cue;
  if (!cue && !when.time && LISTING_PATTERN.test(maskedText)) return 'query';
  if (describesTask(maskedText, when)) return 'createTask';
  const isEvent = cue || maskedText.includes(MASK) || EVENT_WORD_PATTERN.test(maskedText);
  return isEvent ? 'createEvent' : 'unsupported';
}
