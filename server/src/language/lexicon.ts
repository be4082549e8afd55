import { listPhrases, MASK } from '@daylark/core';

// Word classes. A plural name is a table of phrases, and a singular one a regular expression fragment.

function joinWords(words: string): string {
  return listPhrases(words).join('|');
}

function addPlural(noun: string): string[] {
  return [`${noun}s`, noun];
}

export const CREATE_VERB = joinWords(`
  add, create, schedule, book(?! club)(?: in)?, set ?up, set aside, set, put(?: in| down)?, make, arrange,
  organi[sz]e, plan, block(?: out| off)?, pencil(?: in)?, reserve, mark(?: down)?, enter, insert,
  include, save(?! the date), note(?: down)?, jot down, write down, pop, slot in, fit in, squeeze in, log,
  hold, save the date`);

export const DELETE_VERBS = listPhrases(`
  delete, deleting, remove, removing, cancel, canceling, cancelling, erase, unschedule, unbook, call off,
  get rid of, scrap, discard, eliminate`);
export const DELETE_VERB = DELETE_VERBS.join('|');

/** These delete only when their object is on a calendar: compare "clear the garage". */
export const WEAK_DELETE_VERB = joinWords(`
  clear(?: out| off| up)?, wipe(?: out)?, clean(?: out| up)?, empty, drop(?! off| by| in), skip,
  ditch, kill, scratch, strike, trash, forget(?: about)?, free up, reset, dismiss, axe, nix, bin,
  take (?:off|out|away), cross (?:off|out), turn off, stop, undo, purge, disable, abort,
  unmark, decline, scrub, throw (?:out|away), do away with`);

export const MOVE_VERBS = listPhrases(`
  move, moving, reschedule, rescheduling, rearrange, rebook, push, postpone, delay, shift, bump,
  defer, put off`);
export const MOVE_VERB = `(?!push[ -]ups?)(?:${MOVE_VERBS.join('|')})`;

/** These move only with a direction or a new time: compare "change the oil". */
export const WEAK_MOVE_VERBS = listPhrases('change, switch, swap, bring, pull, put, slide, update');
export const WEAK_MOVE_VERB = WEAK_MOVE_VERBS.join('|');

export const REMIND_VERBS = listPhrases('remind, alert, notify, ping, nudge, warn');

/** Someone else asks for a change: "Jo wants to move the call". */
export const REPORTED_WISH = String.raw`(?<!\b(?:i|we)) (?:wants?|needs?|has|asked(?: me)?|would like) to`;

/** Precedes the time to which something has changed: "the call is now at 4". */
export const NEW_TIME_LEAD_IN =
  "(?:(?:'s| is| are) now(?: due)?| now (?:starts|due)|(?<!\\b(?:i|we)) (?:needs? to|has to|should|will now) (?:be|start))(?: at| on)?";

export const COMMAND_VERB = [
  CREATE_VERB,
  DELETE_VERB,
  WEAK_DELETE_VERB,
  MOVE_VERB,
  WEAK_MOVE_VERB,
].join('|');

export const CHORE_VERB = joinWords(`
  buy, get, pick up, drop off, collect, pay, send, submit, finish, complete, write, read, review,
  call, phone, ring, e-?mail, reply, renew, return, clean, clear, tidy, wash, fix, repair, prepare,
  study, print, sign, file, post, mail, pack, water, feed, take, do, check, change, update, order,
  follow up, fill (?:in|out), bring, empty, mow, practi[sc]e, revise, draft, research, chase,
  work on, start(?= (?:the|on)\\b), apply, ask, proofread, upload, (?:hand|turn) in`);

/** Starting one of these is an occasion, unlike "start the essay". */
export const COMMITMENT_NOUNS = listPhrases(`
  job, role, position, internship, placement, apprenticeship, contract, course, degree, programme,
  term, semester, season, shift, class, holiday, vacation, trip`);

/** These chores can also describe an occasion: "invoice review", "edit session". */
export const WEAK_CHORE_VERB = 'invoice|register|text|message|edit';

export const PAST_CHORE_VERB = joinWords(`
  finished, completed, wrapped up, bought, picked up, dropped off, collected, paid, sent, submitted,
  (?:handed|turned) in, wrote, written, reviewed, called, phoned, rang, e-?mailed, texted, messaged,
  replied, renewed, returned, cleaned, tidied, washed, fixed, repaired, prepared, studied, printed,
  signed, filed, posted, mailed, packed, watered, fed, ordered, followed up, filled (?:in|out),
  practi[sc]ed, revised, drafted, chased, invoiced, applied, registered, edited, uploaded,
  delivered, dealt with, took care of`);

export const CALENDAR_NOUNS = listPhrases(`
  calendars, calendar, schedules, schedule, agenda, diary, planner, itinerary, timetable`);
export const CALENDAR_NOUN = CALENDAR_NOUNS.join('|');

/** Nouns that stand for any calendar entry. */
export const ENTRY_NOUNS = [
  ...listPhrases(
    'event, meeting, appointment, reminder, plan, booking, engagement, commitment',
  ).flatMap(addPlural),
  ...listPhrases('entry, entries, activity, activities'),
];
export const ENTRY_NOUN = ENTRY_NOUNS.join('|');

export const OCCASION_NOUNS = listPhrases(`
  breakfast, brunch, lunch, dinner, supper, coffee, drinks, party, birthday, anniversary, wedding,
  interview, standup, stand-up, stand up, sync, catchup, catch-up, catch up, class, lesson, lecture,
  exam, workshop, conference, session, practice, rehearsal, dentist, doctor, haircut, gym, workout,
  yoga, flight, trip, concert, holiday, vacation, date, game, demo, presentation, call, review,
  visit, kickoff, kick-off, seminar, tutorial`);
export const OCCASION_NOUN = OCCASION_NOUNS.join('|');

export const EVENT_NOUNS = [...ENTRY_NOUNS, ...OCCASION_NOUNS];

export const FUNCTION_WORDS = listPhrases(`
  a, an, the, my, our, this, that, i, we, me, it, there, is, to, for, of, about, on, at, in, with`);
export const FUNCTION_WORD = FUNCTION_WORDS.join('|');

/** An event that exists already: "the call with Jo", "my 3pm". */
export const EVENT_REFERENCE = String.raw`(?:the|our|my|that) (?:\S+ ){0,2}(?:${ENTRY_NOUN}|${OCCASION_NOUN}|${MASK}+)(?: with \S+)?`;

const PLAIN_TASK_NOUNS = [
  ...listPhrases("to-do's, todo's, to do's, to dos, checklist"),
  ...listPhrases('task, to-do, todo, chore, errand, deadline').flatMap(addPlural),
];
export const TASK_NOUNS = [...PLAIN_TASK_NOUNS, 'to do list', 'to do item'];
export const TASK_NOUN = `${PLAIN_TASK_NOUNS.join('|')}|to do(?= list| item)`;

export const REMINDER_NOUNS = [
  ...listPhrases('reminder, alert, notification').flatMap(addPlural),
  ...listPhrases('heads up, heads-up, warning'),
];
export const REMINDER_NOUN = REMINDER_NOUNS.join('|');

export const PLANNER_NOUNS = [...CALENDAR_NOUNS, ...ENTRY_NOUNS, ...TASK_NOUNS, 'lists', 'list'];
export const PLANNER_NOUN = PLANNER_NOUNS.join('|');

export const QUESTION_WORDS = listPhrases('what, when, where, which, whom, who, how');
export const QUESTION_WORD = QUESTION_WORDS.join('|');
