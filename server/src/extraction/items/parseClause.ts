import { regex } from '@daylark/core';

import {
  DELIVERABLE_NOUN,
  DUE_CUE,
  EVENT_NOUN,
  NUMBERED_NAME,
  RELEASE_CUE,
  SUBMIT_VERB,
  WORK_PHRASE_START,
} from '../lexicon.ts';
import type { Passage } from '../passages/passage.ts';
import { buildTitle, cleanName, countWords, SENTENCE_WORD } from './buildTitle.ts';
import { findEvent } from './findEvent.ts';
import { DATE, TIME } from './tokenizeDates.ts';

/**
 * `deadline` and `event` are certain. A `label` names work next to a date without saying that it
 * is due then. A `mention` is no item, but a later "due May 3" can refer to it.
 */
export type StatementKind = 'deadline' | 'event' | 'label' | 'mention';

export type Statement = {
  kind: StatementKind;
  /** Null when the clause refers to work that was named earlier. */
  title: string | null;
  /** The part of the clause that can hold the statement's date and time. */
  dateText: string;
};

type ClauseContext = Pick<Passage, 'role' | 'isKeyDate'>;

const MAX_LABEL_WORD_COUNT = 14;

const HAS_DATE = regex`${DATE}`;
/** "Before the deadline" refers to a deadline without stating it. */
const DUE = regex`
  (?<!\b(?:before|after|following|past|by|to|on|of|meet|miss) (?:the|an?|any|their|its|each) |to )${DUE_CUE}
  |${DUE_CUE}(?= (?:of|on) ${DATE})|\bcloses\b|(?<=^|/ ?)(?:submission|deliverable)s?(?=: (?!${DATE}))
  |\b(?:be|is|are) (?:submitted|(?:turned|handed) in|uploaded|completed)\b(?=.{0,60}${DATE})
  |\b(?:must|should|to) be (?:e-?mailed|sent|posted|received|approved|finished|chosen|formed)\b(?=.{0,40}${DATE})`;
const RELEASE = regex`${RELEASE_CUE}`;
const SUBMIT = regex`^\W*(?:last day to )?${SUBMIT_VERB}\b|\b${SUBMIT_VERB}\b(?=.*${DATE})|(?<=${DATE}.{0,60})\b${SUBMIT_VERB}\b`;
const BY_DATE = regex`\b(?:by|no later than|before|prior to) (?:(?:${TIME}|class|(?:the )?(?:end|start|beginning) of \w+)(?: \w{2,3})?,? (?:on )?)?${DATE}`;
const TASK_VERB = regex`
  (?<=^\W*|\b(?:please|must|should|(?:need|have|required|expected) to) )
  (?:complete|finish|e-?mail|send|post|choose|select|sign up|form|prepare|write|bring|read|fill|take)\b`;
const TEXT_BEFORE_ASIDE = /^.*[([](?=[A-Z][^()[\]]*$)/;
const OBJECT = regex`
  ^ (?:for|to(?= (?:complete|finish|choose|select|${SUBMIT_VERB}) )) (.*)|^-[^:]{0,30}- (${WORK_PHRASE_START}.*)|^[^:]{0,30}: (.*)
  |^.{0,30}(?:${DATE}|${TIME}) ?- (.*)|^[^a-z]*(?!on|by|at|in|before)(.*)`;
const OBJECT_START =
  /^(?:(?:(?: (?:by|via|on|in) [a-z ]{1,25})?:|-) (?!on|by|at|in|before)\d* ?[a-z]| for | to )/i;
/** "No homework" and "all late work" do not refer to work that was named earlier. */
const QUANTIFIED_SUBJECT = /^\W*(?:no|nothing|all|any|late)\b/i;
/** Dates work that was named earlier: "Date: May 3", "It will be held on May 3". */
const SCHEDULING = regex`
  ^(?:(?:date|when)(?:(?: and | & |/)time)?:|(?:it|they) (?:will be|is|are|will take place)(?: held| given| scheduled)?(?: in class)?(?: on| for)?) ${DATE}`;
/** A name with a date and a share of the grade is work, whatever it is called. */
const WEIGHTED_DATE = regex`^[^%]{3,70}(?:${DATE}\W{1,3}\d\d?%|\d%\W{1,3}${DATE})`;
const SERIES_MEMBER = regex`^${NUMBERED_NAME}`;
const WORK = regex`${WORK_PHRASE_START}`;
const DELIVERABLE_LABEL = regex`^(?:[\w-]+ ){0,3}?${DELIVERABLE_NOUN}(?![a-z])`;
const CLASSWORK = regex`
  ^(?:no|start|begin|work(?:ing|shop)?|continue|discuss|review|intro\w*|assign|go over|how|what|read|writing an?)\b
  |\b(?:work(?:shop|day|ing)?s?|time|help|overview|discussions?|intro\w*|q ?& ?a|solutions?|feedback
  |sessions?|meetings?|consultations?|day|week|updated?|revised on)$`;
const PREPARATION = regex`(?:^\W*|\s)(?:start|begin|study for|prepare for|work on) (?:the )?${WORK_PHRASE_START}`;
const SENTENCE_FRAGMENT = /^[a-z]+(?: [a-z]+){3,}$/;
const PREPOSITION = /\b(?:of|for|on|about|with|from)\b/i;
const CHAPTERS = /^(?:(?:ch(?:ap(?:ter)?)?|sec(?:tion)?)s?\.? ?\d[\d\s.,&-]{0,12}){1,3}$/i;
const CONTINUED = /\b(?:continued|cont'?d?|con't)\b/i;
const ADMINISTRATION =
  /\b(?:add\/drop|drop\/add|drop|withdraw\w*|registration|tuition|enroll?ment|pass\/fail|grades (?:are )?due)\b/i;
/** Deadlines for a special arrangement name the work, but apply to few students. */
const ARRANGEMENT = regex`
  \b(?:accommodations?|regrades?|deadline to request|requests? (?:for|an?)|(?:notify|inform) (?:me|us|the)
  |(?:${EVENT_NOUN}|make-?up|extension) (?:requests?|conflicts?|appeals?|petitions?))\b`;
const HYPOTHETICAL = /\b(?:suppose|for example|for instance)\b/i;
const CANCELLATION = regex`
  ${WORK_PHRASE_START}[^a-z]*(?:(?:on|due|is|was|has been)[^a-z]+){0,3}cancell?ed\b`;
/** The college's exam period, which does not date this course's exam. */
const EXAM_PERIOD = /\bfinal exam(?:ination)?s\W*$/i;
/** What a list of key dates holds besides work. */
const TERM_CALENDAR = regex`
  \b(?:class(?:es)?|lectures?|instruction|semester|term|quarter|course|days?|weeks?|period|recess|vacation
  |thanksgiving|easter|closed|begins?|ends?|commencement|graduation|grades|guest|review|census|schedule)\b`;
const READING = regex`
  ^(?:optional\W+)?(?:read(?:ings?)?\b(?! (?:response|reflection|${EVENT_NOUN}))
  |review (?!of|${WORK_PHRASE_START}|#?\d\d?\b)|skim\b|ch(?:ap(?:ter)?)?s?\b|pp?\.|watch\b)
  |\b(?:break|holiday|no class)\b`;

/** Tells recurring work apart: "Homework due online: Ch 3" becomes "Homework Ch 3". */
function addChapters(subject: string, objectText = ''): string {
  return !/[\d ]/.test(subject) && CHAPTERS.test(objectText) ? `${subject} ${objectText}` : subject;
}

/** In "Lab 3 Due: Lab 2", the first is the day's topic. */
function isNextInSeries(subject: string, object: string | null): boolean {
  return subject.replace(/\d+/, '#') === object?.replace(/\d+/, '#');
}

function parseDeadline(text: string, cue: RegExpExecArray): Statement | null {
  const before = text.slice(0, cue.index);
  const after = text.slice(cue.index + cue[0].length);
  const release = RELEASE.exec(before);
  const dateText = HAS_DATE.test(after) || release ? after : text;
  const subject = buildTitle(
    release && (release.index > 0 || HAS_DATE.test(before))
      ? before.slice(0, release.index)
      : before.replace(TEXT_BEFORE_ASIDE, ''),
    'last',
  );
  // The name follows the cue in "Due: HW 1" and "The deadline for the essay is May 3".
  const objectText = OBJECT.exec(after)?.slice(1).find(Boolean);
  const isObjectWork =
    objectText !== undefined && (OBJECT_START.test(after) || WORK.test(objectText));
  const object = isObjectWork ? buildTitle(objectText.split(/ (?:is|are) /)[0] ?? '') : null;
  const isSubjectGeneric =
    !subject ||
    (/^deadline/i.test(cue[0]) && after.startsWith(' to ')) ||
    (after.startsWith(':') &&
      ((!/[\d ]/.test(subject) && countWords(objectText ?? '') <= MAX_LABEL_WORD_COUNT) ||
        isNextInSeries(subject, object)));
  if (isSubjectGeneric && object) return { kind: 'deadline', title: object, dateText };
  if (!subject && QUANTIFIED_SUBJECT.test(before)) return null;
  return { kind: 'deadline', title: subject && addChapters(subject, objectText), dateText };
}

function parseRequest(text: string): Statement | null {
  const submit = SUBMIT.exec(text);
  const byDate = BY_DATE.exec(text);
  if (submit) {
    const object = text.slice(submit.index + submit[0].length);
    const [name = ''] = object.split(/ (?:by|on|to|via|through|before|at|no later)\b/i);
    const title = buildTitle(name) ?? buildTitle(name.split(/ (?:with|for|that|about) /)[0] ?? '');
    // A long object is not the work that was named earlier.
    if (!title && countWords(object) > MAX_LABEL_WORD_COUNT) return null;
    return { kind: 'deadline', title, dateText: HAS_DATE.test(object) ? object : text };
  }
  const request = text.slice(0, byDate?.index ?? 0);
  const verb = TASK_VERB.exec(request);
  const mentionsWork = WORK.test(request) && !RELEASE.test(request);
  if (!verb && (!mentionsWork || /^(?:before|prior)/i.test(byDate?.[0] ?? ''))) return null;
  return {
    kind: 'deadline',
    title: buildTitle(request.slice(verb?.index), 'last'),
    dateText: text.slice(request.length),
  };
}

/** Whether the first work in `name` only completes another noun or a verb: "Help with Lab 2". */
function isWorkObject(name: string): boolean {
  return PREPOSITION.test(name.slice(0, WORK.exec(name)?.index ?? 0));
}

function parseLabel(text: string, { role, isKeyDate }: ClauseContext): Statement | null {
  const name = cleanName(text);
  const release = RELEASE.exec(text);
  const title = buildTitle(release?.index ? text.slice(0, release.index) : text);
  if (!title) return null;
  const [head = ''] = name.split(/: | - |, /);
  const isListed =
    !release &&
    role !== 'other' &&
    !READING.test(name) &&
    !CONTINUED.test(text) &&
    !PREPARATION.test(text) &&
    (HAS_DATE.test(text)
      ? !/ will (?!be)/.test(text.split(HAS_DATE)[0] ?? '')
      : !SENTENCE_WORD.test(/\d/.test(head) ? head : name));
  if (isListed && role === 'due' && (WORK.test(name) || /^(?:: )?\d*[A-Z]/.test(text))) {
    return { kind: 'deadline', title, dateText: text };
  }
  const [textBeforeDate = ''] = text.split(HAS_DATE);
  const isGraded = /^\D{3,24}\d\d?$/.test(head) || /\d ?%/.test(text);
  const isLabel =
    isListed &&
    countWords(textBeforeDate) <= MAX_LABEL_WORD_COUNT &&
    (role === 'work'
      ? DELIVERABLE_LABEL.test(head) ||
        SERIES_MEMBER.test(head) ||
        (isKeyDate ? !TERM_CALENDAR.test(text) : WORK.test(head))
      : DELIVERABLE_LABEL.test(head) ||
        (HAS_DATE.test(text) && WORK.test(head) && isGraded) ||
        WEIGHTED_DATE.test(text)) &&
    !CLASSWORK.test(head) &&
    !SENTENCE_FRAGMENT.test(text) &&
    (HAS_DATE.test(text) || !isWorkObject(head));
  if (isLabel) return { kind: 'label', title, dateText: text };
  return release || WORK.test(title) || role === 'work'
    ? { kind: 'mention', title, dateText: text }
    : null;
}

/** Reads what one clause says about a piece of work. */
export function parseClause(text: string, context: ClauseContext): Statement | null {
  if (
    ARRANGEMENT.test(text) ||
    HYPOTHETICAL.test(text) ||
    EXAM_PERIOD.test(text) ||
    CANCELLATION.test(text) ||
    (ADMINISTRATION.test(text) && !WORK.test(text))
  )
    return null;
  const cue = DUE.exec(text);
  if (cue) return parseDeadline(text, cue);
  const request = parseRequest(text);
  if (request) return request;
  if (SCHEDULING.test(text)) return { kind: 'event', title: null, dateText: text };
  const label = parseLabel(text, context);
  const event = label?.kind === 'deadline' ? null : findEvent(text);
  return event ? { kind: 'event', ...event } : label;
}
