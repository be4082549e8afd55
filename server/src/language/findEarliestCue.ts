import { MASK, regex } from '@daylark/core';

import {
  CALENDAR_NOUN,
  CREATE_VERB,
  DELETE_VERB,
  ENTRY_NOUN,
  EVENT_REFERENCE,
  MOVE_VERB,
  NEW_TIME_LEAD_IN,
  OCCASION_NOUN,
  PLANNER_NOUN,
  QUESTION_WORD,
  REMINDER_NOUN,
  REPORTED_WISH,
  WEAK_DELETE_VERB,
  WEAK_MOVE_VERB,
} from './lexicon.ts';

type Cue = 'query' | 'deleteEvent' | 'moveEvent' | 'createTask' | 'create';

/** Where an imperative can begin: at the start, after a leading time, or after another clause. */
const CLAUSE_START = String.raw`^|(?<=[,.;] |${MASK} |\b(?:so|and|then|you) )`;
const DELETED = 'cancell?ed|called off|deleted|removed|cleared|erased|wiped|taken off';
const MOVED = 'moved|rescheduled|postponed|pushed|delayed|bumped';
const REMIND_VERB = 'remind|alert|notify|ping|nudge|warn';

/** The cue that starts earliest decides, so "remind me to cancel the gym" is a task. */
const CUES: [Cue, RegExp][] = [
  // "Cancel the dentist and move it to Friday" deletes nothing
  ['moveEvent', regex`^${DELETE_VERB}\b.*\b${MOVE_VERB} (?:it|that|for|to)\b`],
  // "Find the dentist and cancel it"
  [
    'deleteEvent',
    regex`^(?:find|look|search|open|get|go)\b.*\b(?:(?:and|then) ${DELETE_VERB}|(?:off|out of) (?:my|the) ${CALENDAR_NOUN})\b|^(?:get rid|free my)\b|^make (?:my )?${MASK}+ free$`,
  ],
  // "Can we do the call at 4?"
  ['moveEvent', regex`^(?:can|could) we (?:do|have) ${EVENT_REFERENCE} (?:(?:at|on) )?${MASK}`],
  // An indirect question
  [
    'query',
    regex`\b(?:${REMIND_VERB} me|let me know|tell me|know|see|check|find out|confirm) (?:of |about )?(?:what|which|where|who|how|if|whether|when(?! it))\b`,
  ],
  // A question word
  [
    'query',
    regex`${CLAUSE_START}(?<! and )(?:(?:at|on|for|with) )?(?:${QUESTION_WORD}|whom)\b(?! about (?:an? )?${OCCASION_NOUN})`,
  ],
  // An inverted auxiliary
  [
    'query',
    regex`${CLAUSE_START}(?:(?:do|did|have|will|should|can|could) (?:i|we)(?!(?<=(?:can|could) \w+) (?:get|have) an? (?:${REMINDER_NOUN}|${ENTRY_NOUN}))|am i|(?:is|are|was|were|will) there|do you (?:know|have|see))\b`,
  ],
  // A yes-or-no question
  [
    'query',
    regex`^(?:is|are|was|were|does|did|has|any|anything|will \w+ (?:be|attend|come)|will (?:my|the|it)|have you)\b`,
  ],
  // A verb that asks for information
  [
    'query',
    regex`^(?:show(?! at\b|.*\bas (?:busy|away|out)\b)|list|display|describe|explain|summari[sz]e|recap|verify|know|hear|find out|let me (?:see|hear)|i wonder|(?:tell|give|brief|update|inform) me(?! to\b| when it| an? (?:${MASK}+ )?${REMINDER_NOUN}|.*${MASK} (?:before|in advance))|(?:walk|run|talk|take) me through|look (?:up|for)|search(?! committee)|find (?:my|our|an event)|pull up|bring up|(?:fill|catch) me (?:in|up)|(?:get|bring) me up to|got any(?:thing)?|check for|(?:check|read(?: out| me)?) ${MASK}+$|remind me (?:of|about) my next ${ENTRY_NOUN}$)\b`,
  ],
  // A verb that asks for information only about the planner
  [
    'query',
    regex`^(?:check(?![ -]?(?:in|up) with)|read|view|find(?! (?:a |some )?time)|search|look|go (?:over|through)|tell(?! me)|provide|confirm|(?:open|see|get|give|review)(?= (?:me|my|the|all|up|next|${CALENDAR_NOUN}|${MASK})))\b(?! (?:me )?an? (?:${MASK}+ )?(?:${REMINDER_NOUN}|${ENTRY_NOUN})).*\b(?:${PLANNER_NOUN}|availability|details)\b`,
  ],
  // A search for free time
  [
    'query',
    regex`^find (?:me )?(?:(?:a|an|some) )?(?:(?:free|open) )?(?:time|slots?|gaps?|${MASK})`,
  ],
  // "Remind me of my meetings"
  [
    'query',
    regex`^(?:remind me|let me know) (?:(?:of|about) )?(?:(?:all|any) (?:of )?)?(?:my |the )?(?:${MASK}+(?:'s)? |upcoming |pending )?(?:${CALENDAR_NOUN}|events|meetings|appointments|plans|tasks|reminders)\b`,
  ],
  // A verb that always deletes, as a command or with the planner as its object
  [
    'deleteEvent',
    regex`(?:${CLAUSE_START}|(?<=${REPORTED_WISH} ))${DELETE_VERB}\b|(?<!\b(?:about|might|may|could|whether to|not|${ENTRY_NOUN} to|${OCCASION_NOUN} to) )\b${DELETE_VERB}\b(?:(?: it| that| this)?$|.*\b${PLANNER_NOUN}\b)`,
  ],
  // A verb that deletes given its object
  [
    'deleteEvent',
    regex`${CLAUSE_START}${WEAK_DELETE_VERB}(?: (?:my |the |all )?(?:${MASK}|day\b|week\b)|\b(?:(?! (?:at|to|for|before) ).)*\b(?:${PLANNER_NOUN}|${OCCASION_NOUN}|everything|all)\b)`,
  ],
  // "Take it off my calendar"
  [
    'deleteEvent',
    regex`\b(?:take|get|cross|knock|${WEAK_DELETE_VERB})\b.* (?:off|out of|from)(?: of)? (?:my |the )?${CALENDAR_NOUN}\b|^take\b.*\b${ENTRY_NOUN}\b.* (?:off|out)$|^(?:make|keep|leave) my (?:\w+ )?${CALENDAR_NOUN}\b.*\b(?:clear|empty|blank|free)\b`,
  ],
  // "The review is cancelled"
  [
    'deleteEvent',
    regex`(?:'s|\b(?:is|was|been|got|are)) (?:${DELETED}|off$|(?:not|no longer) happening)|\b(?:cancell?ed|called off)(?=$| (?:the|our|my|on|for)\b| ${MASK})|^no (?:\w+ )?(?:${OCCASION_NOUN}|lab)\b|\b(?:i (?:want|need|would like)|i'd like|(?:needs?|has) to be|should be)\b.*\b${DELETED}\b`,
  ],
  // "I can't make the dentist"
  [
    'deleteEvent',
    regex`\b(?:i|we)(?:'m| am|'re| are| will)? (?:can't|won't|not|no longer)(?: be)?(?: able to)? (?:make|attend|go|need|have|at)(?:ing)?\b(?!.*\b${MOVE_VERB}\b)|^(?:i|we)(?:'m| am|'re| are|'ll| will) (?:going to )?(?:skip(?:ping)?|ditch(?:ing)?)\b|\b(?:don't|stop) remind|\b(?:i don't (?:want|need)|no more)\b.*\b${PLANNER_NOUN}\b`,
  ],
  // A verb that always moves
  [
    'moveEvent',
    regex`${CLAUSE_START}${MOVE_VERB}\b(?! (?:house|day|at|from)\b|(?<=shift) (?:on )?${MASK}+(?: |$))|\b(?:reschedule|postpone)\b|\bmove ${EVENT_REFERENCE}.* to (?:the )?${MASK}`,
  ],
  // A verb that moves given a direction, a new time, or an event and no other new value
  [
    'moveEvent',
    regex`${CLAUSE_START}(?:${WEAK_MOVE_VERB}\b.*(?:\b(?:forward|earlier|later$|the (?:time|date) of)\b|\bback (?:by |to )?${MASK})
    |(?:make|start)\b.*${MASK} (?:earlier|later)$
    |(?:change|switch|swap|slide|update(?= my| our|.* to )|adjust|modify)\b(?:.* to (?:\w+ ){0,2}${MASK}| (?!.*\b(?:name|title|location|notes|agenda|slides)\b)${EVENT_REFERENCE}(?:$| (?:on|at|from|for|to|and)\b| ${MASK})))`,
  ],
  // A time that replaces another: "lunch at 1 instead of 2", "it was postponed"
  [
    'moveEvent',
    regex`^(?!add|create|schedule|book|set|${REMIND_VERB}).*${MASK},? (?:instead of|rather than|not) (?:at |on )?${MASK}+$|(?:'s|\b(?:is|was|be|been|got|has)) ${MOVED}\b`,
  ],
  // "Jo wants to move the call", "Jo moved the call to 4"
  [
    'moveEvent',
    regex`${REPORTED_WISH} ${MOVE_VERB} (?:the|our|my|${MASK})|\b(?:${MOVED}|changed|changing)\b.* (?:to|until|by) (?:the )?${MASK}`,
  ],
  // "The call is now at 4", "the call is running 10 minutes late"
  [
    'moveEvent',
    regex`(?<!^it)${NEW_TIME_LEAD_IN} (?:the )?${MASK}|(?:'s| is) (?:running|starting) ${MASK}+ (?:late|early)$`,
  ],
  // A request for a reminder
  [
    'createTask',
    regex`\b(?:${REMIND_VERB} (?:me|us)|remind|reminded|notified|remember|don't (?:let me )?forget|(?:tell|inform) me|let me know|note to self|make sure)\b`,
  ],
  // A new event or task; the rest of the request tells which
  [
    'create',
    regex`${CLAUSE_START}(?:${CREATE_VERB}|new)\b(?! for ${MASK}+$)|^(?:i|we)(?: have|'ve)(?: got)? (?:an?|plans)\b`,
  ],
];

export function findEarliestCue(maskedText: string): Cue | undefined {
  // The underscore removes the word boundary, so that the "move" of "move-in" is no verb.
  const text = maskedText.replace(/^([a-z]+)-(?=[a-z]+ (?!an? ))/i, '$1_');
  const matches = CUES.map(([cue, pattern]) => ({ cue, index: text.search(pattern) }));
  return matches
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)[0]?.cue;
}
