import { regex, UNIT } from '@daylark/core';

// The constants in this file are regular expression fragments.

/** Work that takes place on its date, and so needs no "due". */
export const EVENT_NOUN =
  'exam(?:ination)?s?|mid[ -]?terms?|prelims?|quiz(?:zes)?|tests?|presentations?|practicals?|practicum|poster session';

/** Work that is handed in. */
export const DELIVERABLE_NOUN = regex`
  assignments?|home ?works?|hws?|hwk|problem ?sets?|p-?sets?|essays?|papers?|projects?|proposals?
  |reports?|drafts?|milestones?|checkpoints?|deliverables?|reflections?|memos?|portfolios?
  |write-?ups?|bibliography|prospectus|coursework|submissions?|(?:ps|pa|mp|proj|asst)(?= ?#?\d)`
  .source;

/** Nouns that name a class activity or a topic as often as graded work. */
const ACTIVITY_NOUN = regex`
  labs?|exercises?|worksheets?|responses?|journals?|outlines?|abstracts?|posters?|surveys?|plans?
  |critiques?|summar(?:y|ies)|analysis|posts?|tasks?|activity|slides|thesis|evaluations?|demos?
  |(?:peer|literature|book) reviews?|case stud(?:y|ies)|pitch|briefs?|discussion boards?|revisions?
  |assessments?|guides?|prototypes?|(?:program|discussion|case|challenge)(?= ?#?\d)`.source;

export const WORK_NOUN = `${EVENT_NOUN}|${DELIVERABLE_NOUN}|${ACTIVITY_NOUN}`;

export const WORK_MODIFIER = regex`
  final|first|second|third|fourth|fifth|last|\d(?:st|nd|rd|th)|group|team|individual|term|research
  |take[ -]?home|in[ -]class|online|oral|written|short|rough|initial|revised|annotated|reading
  |programming|coding|writing|course|progress|data|mini|cumulative|comprehensive|student|lecture
  |mid-?semester|(?:unit|module|chapter|week) \d\d?`.source;

export const WORK_NUMBER = regex`
  (?:[ -]?(?:# ?|no\. ?)?\d\d?(?:\.\d\d?|[a-e])?(?![\d%]|:\d| ?(?:%|points|pts|marks|min))
  | (?:i{1,3}|iv|vi{0,3}|ix|${UNIT}|ten|[b-f]|a(?! (?!due)\w)))\b`.source;

/** A name up to its first noun, which compiles far faster than `WORK_PHRASE`. */
export const WORK_PHRASE_START =
  regex`(?<![\w-])(?:${WORK_MODIFIER}[ -](?=\w)){0,4}${WORK_NOUN}(?![a-z])`.source;

/** A whole name: "Final project proposal", "Lab 3 report", "HW #2". */
export const WORK_PHRASE = regex`
  ${WORK_PHRASE_START}(?:${WORK_NUMBER}|\b)
  (?: (?:${WORK_MODIFIER} )?${WORK_NOUN}\b${WORK_NUMBER}?){0,4}
  (?: part \w{1,3}\b)?`.source;

/** Numbered things that are not work. */
const MATERIAL_NOUN = regex`
  (?:ch|chap|chapter|sec|section|pp?|pg|page|week|wk|lecture|lec|class|session|day|meeting|module|unit|lesson
  |seminar|topic|reading|video|note|handout|tutorial|recitation|group|team|room|book|act|vol|volume|and|to)s?`
  .source;

/** A member of a series, whatever the series is called: "Self-check 4", "Sprint #2". */
export const NUMBERED_NAME = regex`
  (?:[a-z][a-z-]* ){0,2}(?!${MATERIAL_NOUN}(?![a-z]))[a-z][a-z-]* ?
  (?:# ?\d|\d\d?(?= ?\(|:| - |$))`.source;

export const DUE_CUE = regex`
  \b(?:due(?: dates?)?(?! (?:process|diligence|credit|course)| to (?!(?:\S+ ){1,2}(?:by|on|before)\b))
  |deadlines?)\b`.source;

export const SUBMIT_VERB = 'submit|(?:turn|hand)[ -]in|upload';

export const RELEASE_CUE = regex`
  \b(?:(?:handed |goes |given )?out(?! of)|assigned|released|(?<!(?:alpha|beta|final|press|software) )release|posted|distributed|given|available
  |opens?|issued|announced|returned|introduced|starts|begins)\b`.source;
