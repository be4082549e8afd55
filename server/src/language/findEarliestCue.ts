import {
  makeOptional,
  MASK,
  regex,
  splitWords,
  startsWithSequence,
  type Words,
} from '@daylark/core';

import { findMove, isIndirectMove } from './cues/findMove.ts';
import { findQuestion } from './cues/findQuestion.ts';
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
  REMIND_VERBS,
  REPORTED_WISH,
  WEAK_DELETE_VERB,
} from './lexicon.ts';

type Cue = 'query' | 'deleteEvent' | 'moveEvent' | 'createTask' | 'create';

/** Where an imperative can begin: at the start, after a leading time, or after another clause. */
const CLAUSE_START = String.raw`^|(?<=[,.;] |${MASK} |\b(?:so|and|then|you) )`;
const DELETED = 'cancell?ed|called off|deleted|removed|cleared|erased|wiped|taken off';
const OWN_WISH = String.raw`(?: and| so|[,.]) i(?:'d| would)? (?:like|want|need) to `;

/** The cue that starts earliest decides, so "remind me to cancel the gym" is a task. */
const CUES: [Cue, RegExp | ((words: Words) => number)][] = [
  // "Find the dentist and cancel it"
  [
    'deleteEvent',
    regex`^(?:find|look|search|open|get|go)\b.*\b(?:(?:and|then) ${DELETE_VERB}|(?:off|out of) (?:my|the) ${CALENDAR_NOUN})\b|^(?:get rid|free my)\b|^make (?:my )?${MASK}+ free$`,
  ],
  ['query', findQuestion],
  // A verb that always deletes, as a command or with the planner as its object
  [
    'deleteEvent',
    regex`(?:${CLAUSE_START}|(?<=${REPORTED_WISH} |${OWN_WISH}))${DELETE_VERB}\b|(?<!\b(?:about|might|may|could|whether to|not|${ENTRY_NOUN} to|${OCCASION_NOUN} to) )\b${DELETE_VERB}\b(?:(?: it| that| this)?$|.*\b${PLANNER_NOUN}\b)`,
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
  ['moveEvent', findMove],
  // "The call is now at 4", "the call is running 10 minutes late"
  [
    'moveEvent',
    regex`(?<!^it)${NEW_TIME_LEAD_IN} (?:the )?${MASK}|(?:'s| is) (?:running|starting) ${MASK}+ (?:late|early)$`,
  ],
  // A request for a reminder
  [
    'createTask',
    regex`\b(?:${REMIND_VERBS.join('|')} (?:me|us)|remind|reminded|notified|remember|don't (?:let me )?forget|(?:tell|inform) me|let me know|note to self|make sure)\b`,
  ],
  // A new event or task; the rest of the request tells which
  ['create', regex`${CLAUSE_START}(?:${CREATE_VERB}|new)\b(?! for ${MASK}+$)`],
];

function findWordIndex(text: string, pattern: RegExp): number {
  const offset = text.search(pattern);
  return offset < 0 ? offset : splitWords(text.slice(0, offset)).length;
}

export function findEarliestCue(maskedText: string): Cue | undefined {
  // The underscore removes the word boundary, so that the "move" of "move-in" is no verb.
  const text = maskedText.replace(/^([a-z]+)-(?=[a-z]+ (?!an? ))/i, '$1_');
  const words = splitWords(text);
  if (isIndirectMove(words)) return 'moveEvent';
  const earliestCue = CUES.map(([cue, finder]) => ({
    cue,
    index: finder instanceof RegExp ? findWordIndex(text, finder) : finder(words),
  }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)[0]?.cue;
  // "I have a lunch tomorrow" announces an event, unless a question about it follows.
  const isAnnouncement = startsWithSequence(
    words,
    ['i have', 'we have', "i've", "we've"],
    makeOptional('got'),
    ['a', 'an', 'plans'],
  );
  return isAnnouncement && earliestCue !== 'query' ? 'create' : earliestCue;
}
