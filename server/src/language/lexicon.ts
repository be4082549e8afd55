import { MASK } from '@daylark/core';
// Word classes, as regular expression fragments.

function joinWords(words: string): string {
  return words.trim().split(/,\s*/).join('|');
}

export const CREATE_VERB = joinWords(`
  add, create, schedule, book(?! club)(?: in)?, set ?up, set aside, set, put(?: in| down)?, make, arrange,
  organi[sz]e, plan, block(?: out| off)?, pencil(?: in)?, reserve, mark(?: down)?, enter, insert,
  include, save(?! the date), note(?: down)?, jot down, write down, pop, slot in, fit in, squeeze in, log,
  hold, save the date`);

export const DELETE_VERB = joinWords(`
  delete, deleting, remove, removing, cancel, cancell?ing, erase, unschedule, unbook, call off,
  get rid of, scrap, discard, eliminate`);

/** These delete only when their object is on a calendar: compare "clear the garage". */
export const WEAK_DELETE_VERB = joinWords(`
  clear(?: out| off| up)?, wipe(?: out)?, clean(?: out| up)?, empty, drop(?! off| by| in), skip,
  ditch, kill, scratch, strike, trash, forget(?: about)?, free up, reset, dismiss, axe, nix, bin,
  take (?:off|out|away), cross (?:off|out), turn off, stop, undo, purge, disable, abort,
  unmark, decline, scrub, throw (?:out|away), do away with`);

export const MOVE_VERB = joinWords(`
  move, moving, reschedule, rescheduling, rearrange, rebook, push(?![ -]ups?), postpone, delay,
  shift, bump, defer, put off`);

/** These move only with a direction or a new time: compare "change the oil". */
export const WEAK_MOVE_VERB = 'change|switch|swap|bring|pull|put|slide|update';

/** Someone else asks for a change: "Jo wants to move the call". */
export const REPORTED_WISH = String.raw`(?<!\b(?:i|we)) (?:wants?|needs?|has|asked(?: me)?|would like) to`;

/** Precedes the time to which something has changed: "the call is now at 4". */
export const NEW_TIME_LEAD_IN =
  "(?:(?:'s| is| are) now(?: due)?| now (?:starts|due)|(?<!\\b(?:i|we)) (?:needs? to|has to|should) be)(?: at| on)?";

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
export const COMMITMENT_NOUN = joinWords(`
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

export const CALENDAR_NOUN = 'calendars?|schedules?|agenda|diary|planner|itinerary|timetable';

/** Nouns that stand for any calendar entry. */
export const ENTRY_NOUN = joinWords(`
  events?, meetings?, appointments?, reminders?, entry, entries, plans?, bookings?, engagements?,
  commitments?, activity, activities`);

export const OCCASION_NOUN = joinWords(`
  breakfast, brunch, lunch, dinner, supper, coffee, drinks, party, birthday, anniversary, wedding,
  interview, stand[ -]?up, sync, catch[ -]?up, class, lesson, lecture, exam, workshop, conference,
  session, practice, rehearsal, dentist, doctor, haircut, gym, workout, yoga, flight, trip, concert,
  holiday, vacation, date, game, demo, presentation, call, review, visit, kick-?off, seminar,
  tutorial`);

export const EVENT_NOUN = `${ENTRY_NOUN}|${OCCASION_NOUN}`;

export const FUNCTION_WORD = joinWords(`
  a, an, the, my, our, this, that, i, we, me, it, there, is, to, for, of, about, on, at, in, with`);

/** An event that exists already: "the call with Jo", "my 3pm". */
export const EVENT_REFERENCE = String.raw`(?:the|our|my|that) (?:\S+ ){0,2}(?:${ENTRY_NOUN}|${OCCASION_NOUN}|${MASK}+)(?: with \S+)?`;

export const TASK_NOUN = joinWords(`
  tasks?, to-?do(?:'?s)?, to do(?= list| item), to do'?s, chores?, errands?, deadlines?, checklist`);

export const REMINDER_NOUN = 'reminders?|alerts?|notifications?|heads[ -]up|warning';

export const PLANNER_NOUN = `${CALENDAR_NOUN}|${ENTRY_NOUN}|${TASK_NOUN}|lists?`;

export const QUESTION_WORD = 'what|when|where|which|who|how';
