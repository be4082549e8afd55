import type { AssistantActionType } from '@daylark/core';

import { MASK } from './dates/mention.ts';
import type { TimeSpec } from './interpretation.ts';
import {
  CALENDAR_NOUN,
  CHORE_VERB,
  CREATE_VERB,
  DELETE_VERB,
  ENTRY_NOUN,
  MOVE_VERB,
  OCCASION_NOUN,
  REMINDER_NOUN,
  TASK_NOUN,
  WEAK_DELETE_VERB,
  WEAK_MOVE_VERB,
} from './lexicon.ts';
import { regex } from './regex.ts';

export type RequestClass = AssistantActionType | 'help' | 'unsupported';

type Cue = RequestClass | 'create';

/** Where an imperative can begin: at the start, after a leading time, or after another clause. */
const CLAUSE_START = String.raw`^|(?<=[,.;] |${MASK} |\b(?:so|and|then|you) )`;
const PLANNER_NOUN = `${CALENDAR_NOUN}|${ENTRY_NOUN}|${TASK_NOUN}|lists?`;
const QUESTION_WORD = 'what|when|where|which|who|how';
const REMIND_VERB = 'remind|alert|notify|ping|nudge|warn';

const HELP_PATTERN = regex`^(?:help(?: me)?|what (?:else )?(?:can|do) (?:you do|i (?:say|ask)).*|how do(?:es)? (?:this|you) work|who are you|)$`;

const OTHER_DOMAIN_PATTERN = regex`
  ^(?:(?:turn|switch) (?:on|off|up|down|the)\b(?!.*\b${PLANNER_NOUN}\b)|(?:set|start) (?:an? |the )?(?:${MASK}+ )?timer\b
  |(?:navigate|translate|define|calculate|convert|sing|google|rename|extend|shorten|mute)\b
  |(?:don't|never) (?:${DELETE_VERB}|${MOVE_VERB}|${CREATE_VERB})\b|what day is it$
  |mark\b.*\b(?:done|complete|finished)$|make\b.*\b(?:longer|shorter)$
  |(?:${QUESTION_WORD}|is|will|tell|show|give|read|check|any)\b(?!.*\b${PLANNER_NOUN}\b)
  .*\b(?:weather|forecast|temperature|rain(?:ing)?|snow(?:ing)?|news|jokes?|traffic|stocks?|score|won|recipe)\b
  |what(?:'s the| is the)? time(?: is it)?(?: now| in \w+)?$|how (?:are you|do (?:i|you)|to)\b)`;

const PLAN_PATTERN = regex`
  ^(?:(?:re-?)?plan(?:ning)?|organi[sz]e|schedule(?! for)|arrange|structure|sort|map|lay|fill|block|work|figure|draft|set up
  |(?:make|create|build|draft|generate|give|i need|i want)(?: me)? (?:a|my|the) (?:${MASK}+ |week )?plan
  |find time (?=for my (?:tasks|goals)))
  (?: ?(?:\b(?:out|in|up|for|of|all|my|the|our|and|rest|remainder|whole|entire|work|week|day|ahead|tasks|goals|me)\b|${MASK}))*$`;

/** The cue that starts earliest decides, so "remind me to cancel the gym" is a task. */
const CUES: [Cue, RegExp][] = [
  [
    'deleteEvent',
    regex`^(?:find|look|search|open|get|go)\b.*\b(?:(?:and|then) ${DELETE_VERB}|(?:off|out of) my ${CALENDAR_NOUN})\b|^get rid\b`,
  ],
  [
    'query',
    regex`\b(?:${REMIND_VERB} me|let me know|tell me|know|see|check|find out|confirm) (?:of |about )?(?:what|which|where|who|how|if|whether|when(?! it))\b`,
  ],
  [
    'query',
    regex`${CLAUSE_START}(?:(?:at|on|for|with) )?(?:${QUESTION_WORD}|whom)\b(?! about (?:an? )?${OCCASION_NOUN})`,
  ],
  [
    'query',
    regex`${CLAUSE_START}(?:(?:do|did|have|will|should|can|could) (?:i|we)(?!(?<=(?:can|could) \w+) (?:get|have) an? (?:${REMINDER_NOUN}|${ENTRY_NOUN}))|am i|(?:is|are|was|were|will) there|do you (?:know|have|see))\b`,
  ],
  ['query', regex`^(?:is|are|was|were|does|did|has|any|anything|will (?:my|the|it)|have you)\b`],
  [
    'query',
    regex`^(?:show(?! at\b)|list|display|describe|explain|summari[sz]e|recap|verify|know|hear|find out|let me (?:see|hear)|i wonder|(?:tell|give|brief|update|inform) me(?! to\b| when it| an? (?:${MASK}+ )?${REMINDER_NOUN}|.*${MASK} (?:before|in advance))|(?:walk|run|talk|take) me through|look up|pull up|bring up)\b`,
  ],
  [
    'query',
    regex`^(?:check(?![ -]?(?:in|up) with)|read|view|find(?! (?:a |some )?time)|search|look|go (?:over|through)|tell(?! me)|provide|confirm|(?:open|see|get|give|review)(?= (?:me|my|the|all|up|next|${CALENDAR_NOUN}|${MASK})))\b(?! (?:me )?an? (?:${MASK}+ )?(?:${REMINDER_NOUN}|${ENTRY_NOUN})).*\b(?:${PLANNER_NOUN}|availability|details)\b`,
  ],
  [
    'query',
    regex`^find (?:me )?(?:(?:a|an|some) )?(?:(?:free|open) )?(?:time|slots?|gaps?|${MASK})`,
  ],
  [
    'query',
    regex`^(?:remind me|let me know) (?:(?:of|about) )?(?:(?:all|any) (?:of )?)?(?:my |the )?(?:${MASK}+(?:'s)? |upcoming |pending )?(?:${CALENDAR_NOUN}|events|meetings|appointments|plans|tasks|reminders)\b`,
  ],
  ['deleteEvent', regex`(?<!\b(?:about|${ENTRY_NOUN} to|${OCCASION_NOUN} to) )\b${DELETE_VERB}\b`],
  [
    'deleteEvent',
    regex`${CLAUSE_START}${WEAK_DELETE_VERB}(?: (?:my |the |all )?(?:${MASK}|day\b|week\b)|\b(?:(?! (?:at|to|for|before) ).)*\b(?:${PLANNER_NOUN}|${OCCASION_NOUN}|everything|all)\b)`,
  ],
  [
    'deleteEvent',
    regex`\b(?:take|get|cross|knock|${WEAK_DELETE_VERB})\b.* (?:off|out of|from)(?: of)? (?:my |the )?${CALENDAR_NOUN}\b|^take\b.*\b${ENTRY_NOUN}\b.* (?:off|out)$|^(?:make|keep|leave) my (?:\w+ )?${CALENDAR_NOUN}\b.*\b(?:clear|empty|blank|free)\b`,
  ],
  [
    'deleteEvent',
    regex`\b(?:is|was|been|got|are) (?:cancell?ed|called off|off$|not happening|deleted|removed)|\bi (?:want|need)\b.*\b(?:cancell?ed|deleted|removed|cleared|erased)\b`,
  ],
  [
    'deleteEvent',
    regex`\b(?:i|we)(?:'m| am|'re| are| will)? (?:can't|won't|not|no longer)(?: be)?(?: able to)? (?:make|attend|go|need|have)(?:ing)?\b(?!.*\b${MOVE_VERB}\b)|\b(?:don't|stop) remind|\b(?:i don't (?:want|need)|no more)\b.*\b${PLANNER_NOUN}\b`,
  ],
  [
    'moveEvent',
    regex`${CLAUSE_START}${MOVE_VERB}\b(?! (?:house|day|at|from)\b)|\b(?:reschedule|postpone)\b`,
  ],
  [
    'moveEvent',
    regex`${CLAUSE_START}${WEAK_MOVE_VERB}\b.*(?:\b(?:forward|earlier|later$|the (?:time|date) of)\b|\bback (?:by |to )?${MASK})`,
  ],
  [
    'moveEvent',
    regex`^(?:make|start)\b.*${MASK} (?:earlier|later)$|^(?:change|switch|slide|update)\b.* to (?:the )?${MASK}|\b(?:is|was|been|got|has) (?:moved|rescheduled|postponed|pushed|delayed)\b`,
  ],
  [
    'createTask',
    regex`\b(?:${REMIND_VERB} (?:me|us)|remind|reminded|notified|remember|don't (?:let me )?forget|(?:tell|inform) me|let me know|note to self|make sure)\b`,
  ],
  [
    'create',
    regex`${CLAUSE_START}(?:${CREATE_VERB}|new)\b(?! for ${MASK}+$)|^(?:i|we)(?: have|'ve)(?: got)? (?:an?|plans)\b`,
  ],
];

const TASK_WORD_PATTERN = regex`\b(?:${TASK_NOUN}|${REMINDER_NOUN}|alarm|due|(?:my|the|a|to) (?:\w+ )?list|a note)\b`;
const CALENDAR_WORD_PATTERN = regex`\b(?:(?<!\ba )(?:calendar|diary)|(?:an|new|calendar) (?:event|entry))\b`;
const OBLIGATION_PATTERN = regex`\b(?:(?:need|have|got|ought) to|i must|i should)\b`;
const CHORE_PATTERN = regex`^(?:${MASK}+,? )?(?:add )?(?:${CHORE_VERB}\b(?! with\b)|book (?:the |a |my )?(?:flight|ticket|hotel)s?\b)`;
const EVENT_WORD_PATTERN = regex`\b(?:${ENTRY_NOUN}|${OCCASION_NOUN}|meet)\b`;
const LISTING_PATTERN = regex`\b(?:${CALENDAR_NOUN}|events|meetings|appointments|reminders|plans|tasks|list|upcoming|availability|free time|details|info|information|pending|(?:time|location) of|(?:do|did|have) i|am i|(?:is|are) there|${QUESTION_WORD}|next ${ENTRY_NOUN})\b|^(?:free|busy) (?:\w+ )?${MASK}`;

function findEarliestCue(maskedText: string): Cue | undefined {
  const matches = CUES.map(([cue, pattern]) => ({ cue, index: maskedText.search(pattern) }));
  return matches
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)[0]?.cue;
}

function describesTask(maskedText: string, when: TimeSpec): boolean {
  if (CALENDAR_WORD_PATTERN.test(maskedText)) return false;
  if (TASK_WORD_PATTERN.test(maskedText) || when.bound === 'before') return true;
  if (when.time || when.allDay) return false;
  return OBLIGATION_PATTERN.test(maskedText) || CHORE_PATTERN.test(maskedText);
}

/** `maskedText` is the normalized request with its expressions of time masked. */
export function classifyRequest(maskedText: string, when: TimeSpec): RequestClass {
  if (HELP_PATTERN.test(maskedText)) return 'help';
  if (OTHER_DOMAIN_PATTERN.test(maskedText)) return 'unsupported';
  const namesOnlyDays = !when.time && !when.durationMin && !when.dayPart && !when.allDay;
  const isPlanObject = when.isPeriod || /plan|week|day|tasks|goals|^organi/i.test(maskedText);
  if (namesOnlyDays && isPlanObject && PLAN_PATTERN.test(maskedText)) return 'planWeek';

  const cue = findEarliestCue(maskedText);
  // "Cancel the subscription by Friday" has a deadline, which a change to an event does not.
  const isChore =
    when.bound === 'before' && !EVENT_WORD_PATTERN.test(maskedText) && /\bby\b/i.test(maskedText);
  if (cue === 'deleteEvent' && isChore) return 'createTask';
  if (cue === 'createTask' && CALENDAR_WORD_PATTERN.test(maskedText)) return 'createEvent';
  if (cue && cue !== 'create') return cue;
  if (!cue && !when.time && LISTING_PATTERN.test(maskedText)) return 'query';
  if (describesTask(maskedText, when)) return 'createTask';
  const isEvent = cue || maskedText.includes(MASK) || EVENT_WORD_PATTERN.test(maskedText);
  return isEvent ? 'createEvent' : 'unsupported';
}
